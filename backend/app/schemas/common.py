"""Base classes and field types shared by the request and response schemas."""

from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, Field, StringConstraints

from app.core.errors import ErrorCode
from app.services.pagination import PageRequest

# PostgreSQL cannot store NUL.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
PhoneNumberInput = Annotated[
    StorableText, Field(max_length=64, description="E.164, or any form dialled from Italy")
]


class RequestSchema(BaseModel):
    model_config = ConfigDict(use_attribute_docstrings=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )

    @classmethod
    def from_sources(cls, *sources: object, **values: object) -> Self:
        """Take each field from `values`, else from the first of `sources` with that attribute."""
        for source in sources:
            for name in cls.model_fields:
                if name not in values and hasattr(source, name):
                    values[name] = getattr(source, name)
        return cls.model_validate(values)


class PageQuery(RequestSchema):
    cursor: str = Field(default="", max_length=200)
    """The `next_cursor` of the previous page."""
    limit: int = Field(default=30, ge=1, le=100)

    def to_page_request(self) -> PageRequest:
        return PageRequest(self.cursor, self.limit)


class FieldError(ResponseSchema):
    field: str
    message: str


class ErrorBody(ResponseSchema):
    code: ErrorCode
    message: str
    request_id: str
    details: list[FieldError]


class ErrorResponse(ResponseSchema):
    error: ErrorBody
