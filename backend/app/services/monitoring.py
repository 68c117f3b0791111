"""Figures across all accounts, for the operator's metrics."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from app.core.enums import CallOutcome, JobKind, SubscriptionStatus, TranscriptState
from app.models import Call, Job, Message, PushToken, Subscription, db
from app.services.context import get_current_time
from app.services.entitlements import LONG_REFRESH_INTERVAL

RECENT_PERIOD = timedelta(hours=1)


def count_recent_calls() -> dict[str, int]:
    """Return a count for each outcome."""
    counts = db.session.execute(
        select(*(func.count().filter(Call.outcome == outcome) for outcome in CallOutcome)).where(
            Call.started_at >= get_current_time() - RECENT_PERIOD
        )
    ).one()
    return dict(zip(CallOutcome, counts, strict=True))


def count_untranscribed_messages() -> dict[str, int]:
    return {
        state: db.session.execute(
            select(func.count()).where(Message.transcript_state == state)
        ).scalar_one()
        for state in (TranscriptState.PENDING, TranscriptState.FAILED)
    }


def count_recent_push_failures() -> int:
    has_failed = PushToken.failed_at >= get_current_time() - RECENT_PERIOD
    return db.session.execute(select(func.count()).where(has_failed)).scalar_one()


def count_stale_subscriptions() -> int:
    statement = select(func.count()).where(
        Subscription.status != SubscriptionStatus.EXPIRED,
        Subscription.fetched_at < get_current_time() - 2 * LONG_REFRESH_INTERVAL,
    )
    return db.session.execute(statement).scalar_one()


def get_oldest_job_ages_s() -> dict[str, float]:
    """Return an age for each kind of job."""
    oldest_creation = select(func.min(Job.created_at))
    return {
        kind: _get_age_s(db.session.scalar(oldest_creation.where(Job.kind == kind)))
        for kind in JobKind
    }


def get_oldest_deletion_age_s() -> float:
    return _get_age_s(db.session.scalar(select(func.min(Message.deleted_at))))


def _get_age_s(timestamp: datetime | None) -> float:
    return (get_current_time() - timestamp).total_seconds() if timestamp else 0
