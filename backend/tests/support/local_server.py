"""Base class of the HTTP servers that stand in for Apple and Google."""

import json
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Self

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric.types import PrivateKeyTypes
from pytest_httpserver import HTTPServer
from werkzeug import Request, Response

RouteHandler = Callable[..., Response]


def create_json_response(body: object, status_code: int = 200) -> Response:
    return Response(json.dumps(body), status_code, content_type="application/json")


def serialize_private_key(private_key: PrivateKeyTypes) -> bytes:
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


class _ShortPollServer(HTTPServer):
    def thread_target(self) -> None:
        assert self.server is not None
        # Shutdown waits for one poll interval, which is 0.5 s by default.
        self.server.serve_forever(poll_interval=0.02)


class LocalServer:
    """A context manager that listens on a free loopback port.

    While `outage_status_code` is set, every route answers with that status.
    """

    def __init__(self) -> None:
        self.outage_status_code: int | None = None
        self._server = _ShortPollServer(host="127.0.0.1", threaded=True)

    def __enter__(self) -> Self:
        self._server.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop_listening()

    @property
    def url(self) -> str:
        return f"http://{self._server.host}:{self._server.port}"

    def stop_listening(self) -> None:
        if self._server.is_running():
            self._server.stop()

    @contextmanager
    def simulate_outage(self, status_code: int) -> Iterator[None]:
        self.outage_status_code = status_code
        try:
            yield
        finally:
            self.outage_status_code = None

    def add_route(self, method: str, path_pattern: str, handler: RouteHandler) -> None:
        """Call `handler(request, *groups)` for each request whose path matches `path_pattern`."""
        pattern = re.compile(f"{path_pattern}$")

        def handle_request(request: Request) -> Response:
            if self.outage_status_code:
                return Response("outage", self.outage_status_code)
            match = pattern.match(request.path)
            assert match is not None
            return handler(request, *match.groups())

        self._server.expect_request(pattern, method=method).respond_with_handler(handle_request)
