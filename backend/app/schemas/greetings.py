from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.enums import GreetingKind, GreetingSource, Language
from app.models.greeting import MAX_GREETING_TEXT_LENGTH
from app.schemas.common import PhoneNumberInput, RequestSchema, ResponseSchema, StorableText


class GreetingRule(ResponseSchema):
    """Which callers a greeting is for."""

    id: UUID
    kind: GreetingKind
    target_group_id: UUID | None
    target_number: str | None


class Greeting(GreetingRule):
    source: GreetingSource
    audio_key: str
    duration_s: int
    tts_text: str | None
    language: Language
    created_at: datetime


class GreetingPage(ResponseSchema):
    items: list[Greeting]
    next_cursor: str | None


class SystemGreeting(ResponseSchema):
    text: str
    audio_key: str
    duration_s: int


class GreetingTarget(RequestSchema):
    kind: GreetingKind
    target_group_id: UUID | None = None
    target_number: PhoneNumberInput | None = None

    @model_validator(mode="after")
    def check_target_matches_kind(self) -> Self:
        if (self.kind is GreetingKind.GROUP) != (self.target_group_id is not None):
            raise ValueError("target_group_id must be set if and only if kind is group")
        if (self.kind is GreetingKind.CALLER) != (self.target_number is not None):
            raise ValueError("target_number must be set if and only if kind is caller")
        return self


class GreetingText(RequestSchema):
    tts_text: StorableText = Field(min_length=1, max_length=MAX_GREETING_TEXT_LENGTH)
    language: Language
