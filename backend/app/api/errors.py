"""Turns every exception into the API's error envelope."""

import structlog
from flask import Flask, Response, g
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from app.core.errors import ApiError, ErrorCode, NotFoundError, UnavailableError
from app.integrations.storage import AudioNotFoundError, StorageUnavailableError
from app.schemas.common import ErrorBody, ErrorResponse

CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}

logger = structlog.get_logger()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    # Flask logs an unhandled exception and passes it on as an HTTPException with status 500.
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(AudioNotFoundError, render_missing_audio)
    for error_type in (OperationalError, PoolTimeoutError, StorageUnavailableError):
        app.register_error_handler(error_type, render_outage)


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(error=ErrorBody.from_sources(error, request_id=g.request_id))
    return Response(body.model_dump_json(), error.status, mimetype="application/json")


def render_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    response = render_api_error(ApiError(code, f"{error.name}: {error.description}"))
    response.status_code = status
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def render_missing_audio(error: AudioNotFoundError) -> Response:
    logger.error("stored_audio_missing", reason=str(error))
    return render_api_error(NotFoundError("audio is missing from the storage"))


def render_outage(error: Exception) -> Response:
    logger.error("dependency_unavailable", reason=repr(error))
    return render_api_error(
        UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "database or audio storage is unavailable")
    )
