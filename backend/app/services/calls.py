"""The subscriber's call log and its statistics."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Date, Row, cast, func, select
from sqlalchemy.orm import Bundle

from app.core.clock import ROME, get_rome_date, get_rome_midnight
from app.core.enums import CallOutcome
from app.models import Call, Message, Profile, db
from app.services.callers import CallerDetails, describe_callers
from app.services.context import get_current_time, get_settings
from app.services.pagination import Page, PageRequest, fetch_page

STATISTICS_DAY_COUNT = 7

LISTED_COLUMNS: Bundle[Row[Any]] = Bundle(
    "call",
    Call.id,
    Call.started_at,
    Call.identified_number,
    Call.caller_withheld,
    Call.outcome,
    Call.greeting_id,
    Call.block_rule,
    Call.block_prefix,
    Call.block_attempt,
    Bundle("message", Message.id, Message.duration_s, Message.transcript, Message.read),
)


@dataclass(frozen=True)
class CallEntry:
    call: Row[Any]
    caller: CallerDetails

    @property
    def message(self) -> Row[Any] | None:
        return self.call.message if self.call.message.id else None


@dataclass(frozen=True)
class DailyCallCounts:
    date: date
    answered_count: int = 0
    blocked_count: int = 0


def list_calls(
    profile: Profile, page_request: PageRequest, *, outcome: CallOutcome | None, number: str | None
) -> Page[CallEntry]:
    statement = (
        select(LISTED_COLUMNS)
        .outerjoin(Call.message)
        .where(Call.user_id == profile.id, Call.outcome.is_not(None))
    )
    if outcome:
        statement = statement.where(Call.outcome == outcome)
    if number:
        statement = statement.where(Call.identified_number == number)
        if not get_settings().reveal_withheld_numbers:
            statement = statement.where(~Call.caller_withheld)
    page = fetch_page(statement, Call.started_at, Call.id, page_request)

    callers = describe_callers(profile.id, page.items)
    entries = [CallEntry(call, caller) for call, caller in zip(page.items, callers, strict=True)]
    return Page(entries, page.next_cursor)


def count_calls_by_day(profile: Profile) -> list[DailyCallCounts]:
    """Return the last seven Europe/Rome days, oldest first."""
    today = get_rome_date(get_current_time())
    days = [today - timedelta(days=offset) for offset in reversed(range(STATISTICS_DAY_COUNT))]
    call_day = cast(func.timezone(ROME.key, Call.started_at), Date).label("call_day")
    rows = db.session.execute(
        select(
            call_day,
            func.count().filter(Call.outcome != CallOutcome.BLOCKED),
            func.count().filter(Call.outcome == CallOutcome.BLOCKED),
        )
        .where(Call.user_id == profile.id, Call.started_at >= get_rome_midnight(days[0]))
        .group_by(call_day)
    )
    counts_by_day = {row.call_day: DailyCallCounts(*row) for row in rows}
    return [counts_by_day.get(day, DailyCallCounts(day)) for day in days]
