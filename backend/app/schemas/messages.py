from uuid import UUID

from pydantic import Field, StrictBool

from app.core.enums import TranscriptState
from app.schemas.calls import CallerFields, CallerNumberFilter
from app.schemas.common import PageQuery, RequestSchema, ResponseSchema, StorableText


class ExcerptSegment(ResponseSchema):
    text: str
    is_match: bool


class TranscriptWord(ResponseSchema):
    text: str
    start_ms: int
    phone_number: str | None
    """E.164, when the word is a spoken phone number."""


class Message(CallerFields):
    id: UUID
    call_id: UUID
    audio_key: str
    duration_s: int
    transcript: str | None
    transcript_state: TranscriptState
    read: bool
    excerpt: list[ExcerptSegment] | None
    """The transcript from its first match on, in search results."""


class MessageDetail(Message):
    waveform: list[int]
    """Levels from 0 to 100."""
    words: list[TranscriptWord]


class MessagePage(ResponseSchema):
    items: list[Message]
    next_cursor: str | None


class MessageQuery(PageQuery):
    unread: bool = False
    query: StorableText = Field(default="", max_length=100)
    """Words of the transcript, or digits of the caller's number."""
    number: list[CallerNumberFilter] = Field(default=[], max_length=100)
    """Messages from these numbers match too."""


class MessageUpdate(RequestSchema):
    read: StrictBool


class MessageSelection(RequestSchema):
    ids: list[UUID] = Field(min_length=1, max_length=10_000)


class MessageBulkUpdate(MessageSelection, MessageUpdate):
    pass


class MissingMessages(ResponseSchema):
    ids: list[UUID]


class CallerNumbers(ResponseSchema):
    numbers: list[str]
    labels: dict[str, str] = Field(description="The group member label of each number with one.")
