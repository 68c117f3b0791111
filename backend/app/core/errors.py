"""Stable error codes of the API and the exception that carries them."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    INVALID_CREDENTIALS = auto()
    MAIL_UNAVAILABLE = auto()

    INVALID_PHONE_NUMBER = auto()
    NOT_A_MOBILE_NUMBER = auto()
    LINE_NOT_READY = auto()
    FORWARDING_NOT_DEACTIVATED = auto()

    SUBSCRIPTION_EXPIRED = auto()
    PREMIUM_REQUIRED = auto()
    INVALID_TRANSACTION = auto()
    TRANSACTION_PENDING = auto()
    TRANSACTION_IN_USE = auto()
    STORE_UNAVAILABLE = auto()

    INVALID_AUDIO = auto()
    AUDIO_EMPTY = auto()
    AUDIO_TOO_LONG = auto()
    AUDIO_TOO_LARGE = auto()
    UNSPEAKABLE_TEXT = auto()
    RECORDING_NOT_ALLOWED = auto()

    DUPLICATE_NUMBER = auto()
    DUPLICATE_GROUP_NAME = auto()
    DUPLICATE_PREFIX = auto()
    INVALID_PREFIX = auto()
    LIMIT_EXCEEDED = auto()


@dataclass(frozen=True)
class FieldError:
    field: str
    message: str


class ApiError(Exception):
    """A failure that the API reports with `status`, `code` and a technical `message`."""

    status = 400

    def __init__(self, code: ErrorCode, message: str, details: Sequence[FieldError] = ()) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status = 401

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, message)


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    status = 409


class ContentTooLargeError(ApiError):
    status = 413


class InvalidInputError(ApiError):
    status = 422


class UnavailableError(ApiError):
    status = 503
