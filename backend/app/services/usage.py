"""The Basic plan's daily quota, counted by the Europe/Rome day on which a call starts."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from app.core.clock import get_rome_date, get_rome_midnight
from app.core.enums import CallAction, CallOutcome, Plan
from app.models import Call, DailyUsage, Profile, db
from app.services.context import get_current_time

BASIC_DAILY_MESSAGE_LIMIT = 3

STORED_MESSAGE_COUNT = (
    select(DailyUsage.full_messages)
    .filter_by(user_id=bindparam("user_id"), date=bindparam("day"))
    .scalar_subquery()
)
IS_RECORDING = Call.outcome.is_(None) & (Call.action == CallAction.RECORD)
SELECT_DAILY_COUNTS = select(
    func.coalesce(STORED_MESSAGE_COUNT, 0),
    func.count().filter(IS_RECORDING),
    func.count().filter(Call.outcome != CallOutcome.BLOCKED),
).where(
    Call.user_id == bindparam("user_id"),
    Call.started_at >= bindparam("day_start"),
    Call.started_at < bindparam("day_end"),
)


@dataclass(frozen=True)
class DailyCounts:
    message_count: int
    recording_count: int
    answered_call_count: int


@dataclass(frozen=True)
class Usage:
    date: date
    resets_at: datetime
    full_messages: int
    message_limit: int | None
    answered_call_count: int


def get_usage(profile: Profile) -> Usage:
    today = get_rome_date(get_current_time())
    message_limit = _get_message_limit(profile)
    counts = _load_daily_counts(profile.id, today)
    message_count = counts.message_count
    return Usage(
        date=today,
        resets_at=get_rome_midnight(today + timedelta(days=1)),
        # A late recording or a downgrade can leave more stored messages than the limit.
        full_messages=min(message_count, message_limit) if message_limit else message_count,
        message_limit=message_limit,
        answered_call_count=counts.answered_call_count,
    )


def has_message_slot(profile: Profile, started_at: datetime) -> bool:
    """Each recording in progress reserves a slot. The caller must hold the profile's lock."""
    message_limit = _get_message_limit(profile)
    if message_limit is None:
        return True
    counts = _load_daily_counts(profile.id, get_rome_date(started_at))
    return counts.message_count + counts.recording_count < message_limit


def increment_message_count(call: Call) -> None:
    db.session.execute(
        insert(DailyUsage)
        .values(user_id=call.user_id, date=get_rome_date(call.started_at), full_messages=1)
        .on_conflict_do_update(
            index_elements=[DailyUsage.user_id, DailyUsage.date],
            set_={"full_messages": DailyUsage.full_messages + 1},
        )
    )


def _get_message_limit(profile: Profile) -> int | None:
    return BASIC_DAILY_MESSAGE_LIMIT if profile.subscription.plan is Plan.BASIC_YEAR else None


def _load_daily_counts(user_id: UUID, day: date) -> DailyCounts:
    parameters = {
        "user_id": user_id,
        "day": day,
        "day_start": get_rome_midnight(day),
        "day_end": get_rome_midnight(day + timedelta(days=1)),
    }
    return DailyCounts(*db.session.execute(SELECT_DAILY_COUNTS, parameters).one())
