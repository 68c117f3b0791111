"""The Basic plan's daily quota, counted by the Europe/Rome day on which a call starts."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert

from app.core.clock import get_rome_date, get_rome_midnight
from app.core.enums import CallAction, CallOutcome, Plan
from app.models import Call, DailyUsage, Profile, db
from app.services.context import get_current_time

BASIC_DAILY_MESSAGE_LIMIT = 3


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
    message_count = _count_messages(profile.id, today)
    return Usage(
        date=today,
        resets_at=get_rome_midnight(today + timedelta(days=1)),
        # A late recording or a downgrade can leave more stored messages than the limit.
        full_messages=min(message_count, message_limit) if message_limit else message_count,
        message_limit=message_limit,
        answered_call_count=_count_calls(profile.id, today, Call.outcome != CallOutcome.BLOCKED),
    )


def has_message_slot(profile: Profile, started_at: datetime) -> bool:
    """Each recording in progress reserves a slot. The caller must hold the profile's lock."""
    message_limit = _get_message_limit(profile)
    if message_limit is None:
        return True
    day = get_rome_date(started_at)
    is_recording = Call.outcome.is_(None) & (Call.action == CallAction.RECORD)
    reserved_count = _count_calls(profile.id, day, is_recording)
    return _count_messages(profile.id, day) + reserved_count < message_limit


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


def _count_messages(user_id: UUID, day: date) -> int:
    statement = select(DailyUsage.full_messages).filter_by(user_id=user_id, date=day)
    return db.session.scalar(statement) or 0


def _count_calls(user_id: UUID, day: date, condition: ColumnElement[bool]) -> int:
    return db.session.execute(
        select(func.count()).where(
            Call.user_id == user_id,
            Call.started_at >= get_rome_midnight(day),
            Call.started_at < get_rome_midnight(day + timedelta(days=1)),
            condition,
        )
    ).scalar_one()
