import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from app.core.enums import BlockRule, CallOutcome
from app.core.phone_numbers import normalize_phone_number
from app.schemas.common import PageQuery, PhoneNumberInput, ResponseSchema

# A caller id such as 190 is stored as it arrived, so it is matched as it is.
CallerNumberFilter = Annotated[
    PhoneNumberInput, AfterValidator(lambda text: normalize_phone_number(text) or text)
]


class CallerFields(ResponseSchema):
    caller_number: str | None
    """E.164, or a caller id such as 190 as it arrived. Null when withheld."""
    caller_withheld: bool
    revealed_number: str | None
    is_foreign: bool
    caller_label: str | None
    """The label of a group member with this number."""
    caller_country: str | None
    """The Italian name of a foreign caller's country."""
    started_at: dt.datetime


class CallMessage(ResponseSchema):
    id: UUID
    duration_s: int
    transcript: str | None
    read: bool


class Call(CallerFields):
    id: UUID
    outcome: CallOutcome
    greeting_id: UUID | None
    block_rule: BlockRule | None
    block_prefix: str | None
    block_attempt: int | None
    """The blocked_count of the matching entry after this call."""
    message: CallMessage | None
    """Null also when the message has been deleted."""


class CallPage(ResponseSchema):
    items: list[Call]
    next_cursor: str | None


class CallQuery(PageQuery):
    outcome: CallOutcome | None = None
    number: CallerNumberFilter | None = None


class DailyCallCounts(ResponseSchema):
    date: dt.date
    answered_count: int
    blocked_count: int


class CallStatistics(ResponseSchema):
    days: list[DailyCallCounts]
