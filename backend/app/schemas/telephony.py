from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from app.core.enums import CallAction
from app.schemas.common import RequestSchema, ResponseSchema, StorableText

TrunkNumber = Annotated[StorableText, Field(max_length=128)]


class InboundCall(RequestSchema):
    provider_call_id: StorableText = Field(min_length=1, max_length=255)
    called_number: TrunkNumber
    caller_id: TrunkNumber | None = None
    asserted_identity: TrunkNumber | None = None
    privacy: StrictBool = False
    diverting_numbers: list[TrunkNumber] = Field(default=[], max_length=20)


class CallDecision(ResponseSchema):
    call_id: UUID | None
    """Null when the call is not stored; its end is then not reported."""
    action: CallAction
    prompt_key: str | None
    fallback_prompt_key: str | None
    """The prompt to play if `prompt_key` cannot be downloaded."""
    max_duration_s: int


class CallEnd(RequestSchema):
    has_recording: StrictBool
