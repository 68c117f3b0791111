"""moto's S3 server with one bucket, and switches that make it fail or stall."""

import threading
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Self
from uuid import uuid4
from wsgiref.types import StartResponse, WSGIEnvironment

from moto.core.models import DEFAULT_ACCOUNT_ID
from moto.moto_server.werkzeug_app import create_backend_app
from moto.s3.models import s3_backends
from werkzeug import Response
from werkzeug.serving import make_server

from tests.support.ports import LOOPBACK_HOST

REGION = "us-east-1"
KEY_PREFIX = "audio/"


class S3Server:
    """A context manager that listens on a free loopback port."""

    def __init__(self) -> None:
        self.stalled_request_count = 0
        self._is_available = True
        self._stalled_method: str | None = None
        self._stall_ended = threading.Event()
        self._bucket = s3_backends[DEFAULT_ACCOUNT_ID]["aws"].create_bucket(uuid4().hex, REGION)
        self.storage_url = f"s3://{self._bucket.name}/{KEY_PREFIX}"
        self._moto_app = create_backend_app("s3")
        self._server = make_server(LOOPBACK_HOST, 0, self._handle_request, threaded=True)

    def __enter__(self) -> Self:
        threading.Thread(target=self._server.serve_forever, args=[0.02], daemon=True).start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._server.shutdown()

    def create_environment(self) -> dict[str, str]:
        """Return the variables that select this server."""
        return {
            "AUDIO_STORAGE_URL": self.storage_url,
            "AWS_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{self._server.port}",
            "AWS_REGION": REGION,
            "AWS_ACCESS_KEY_ID": "test",
            "AWS_SECRET_ACCESS_KEY": "test",
        }

    def list_audio_keys(self) -> set[str]:
        return {name.removeprefix(KEY_PREFIX) for name in list(self._bucket.keys)}

    def backdate_objects(self, age: timedelta) -> None:
        for stored_object in self._bucket.keys.values():
            stored_object.last_modified -= age

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        """Answer every request with status 503."""
        self._is_available = False
        try:
            yield
        finally:
            self._is_available = True

    @contextmanager
    def stall_responses(self, method: str) -> Iterator[None]:
        """Execute the requests that use `method`, but withhold their responses until exit."""
        self.stalled_request_count = 0
        self._stall_ended.clear()
        self._stalled_method = method
        try:
            yield
        finally:
            self._stalled_method = None
            self._stall_ended.set()

    def _handle_request(
        self, environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        if not self._is_available:
            return Response(status=503)(environ, start_response)
        body = self._moto_app(environ, start_response)
        if environ["REQUEST_METHOD"] == self._stalled_method:
            self.stalled_request_count += 1
            self._stall_ended.wait()
        return body
