"""The request id, the access log and the headers of every response."""

import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def register_request_hooks(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(finish_request)


def start_request() -> None:
    g.request_id = str(uuid4())
    g.start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    logger.info(
        "request_finished",
        method=request.method,
        # The URL itself can hold a search query or a phone number.
        route=request.url_rule,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time) * 1000),
    )
    return response
