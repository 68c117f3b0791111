"""Request validation and the OpenAPI description of each endpoint."""

from collections.abc import Callable, Sequence

from flask import Request, Response
from pydantic import BaseModel, ValidationError
from spectree import Response as ResponseSpec
from spectree import SpecTree

from app.core.errors import ErrorCode, FieldError, InvalidInputError
from app.schemas.common import ErrorResponse

View = Callable[..., BaseModel | tuple[BaseModel, int] | Response]
FlaskView = Callable[..., Response]

# Spectree describes only JSON. `app.openapi` adds these media types, by operation id.
binary_request_types: dict[str, Sequence[str]] = {}
binary_response_types: dict[str, str] = {}


def reject_invalid_request(
    request: Request, _response: Response | None, error: Exception | None, *_context: object
) -> None:
    """Replaces Spectree's own 422 response, which echoes the input, passwords included."""
    if isinstance(error, ValidationError):
        details = [
            FieldError(".".join(map(str, problem["loc"])) or "body", problem["msg"])
            for problem in error.errors()[:20]
        ]
        message = f"{details[0].field}: {details[0].message}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, details)


def reject_invalid_json_request(
    request: Request, response: Response | None, error: Exception | None, *_context: object
) -> None:
    # Spectree reads a malformed body as `{}` and skips validation of a form body.
    if not isinstance(request.get_json(), dict):
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "body must be a JSON object")
    reject_invalid_request(request, response, error)


spec = SpecTree(
    "flask",
    title="Rispondo API",
    version="1.0.0",
    mode="strict",
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
)


def define_endpoint(
    returns: type[BaseModel] | str | None = None, *, status: int = 200, accepts: Sequence[str] = ()
) -> Callable[[View], FlaskView]:
    """Validate a view's `json` and `query` parameters and add the view to the OpenAPI file.

    `returns` is a response schema, a binary media type, or None for 204 No Content.
    `accepts` lists the media types of a binary request body.
    """

    def decorate_view(view: View) -> FlaskView:
        responses: dict[str, type[BaseModel] | None]
        if returns is None:
            responses = {"HTTP_204": None}
        elif isinstance(returns, str):
            responses = {"HTTP_200": None}
            binary_response_types[view.__name__] = returns
        else:
            responses = {f"HTTP_{status}": returns}
        if accepts:
            binary_request_types[view.__name__] = accepts
        has_json_body = "json" in view.__annotations__
        validated_view: FlaskView = spec.validate(
            resp=ResponseSpec(**responses),
            before=reject_invalid_json_request if has_json_body else reject_invalid_request,
            operation_id=view.__name__,
        )(view)
        return validated_view

    return decorate_view
