"""The pool of service numbers: import, assignment, release and quarantine."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from app.core.enums import Resource, SubscriptionStatus
from app.models import Profile, ServiceNumber, Subscription, db
from app.services.context import get_current_time
from app.services.forwarding_check import reset_verification
from app.services.transactions import commit_changes, lock_profile

# The previous subscriber's forwarding may still be on, and their calls must reach nobody else.
QUARANTINE_DURATION = timedelta(days=90)
# Longer than the 60 days in which a store can still recover a failed payment.
MIN_EXPIRED_DAYS = 90
PROVISIONING_LOCK_KEY = (1, 0)

IS_WAITING = Profile.service_number.is_(None) & (Subscription.status != SubscriptionStatus.EXPIRED)


class NumberState(StrEnum):
    FREE = auto()
    ASSIGNED = auto()
    QUARANTINED = auto()


@dataclass(frozen=True)
class PoolEntry:
    number_e164: str
    state: NumberState
    email: str | None = None
    quarantined_until: datetime | None = None


def acquire_provisioning_lock() -> None:
    """Serialize the transactions that move a number or a store purchase between accounts.

    Call it before `lock_profile`, and make no network request until the commit.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(*PROVISIONING_LOCK_KEY)))


def count_free_numbers() -> int:
    statement = select(func.count()).select_from(ServiceNumber).where(_is_free())
    return db.session.execute(statement).scalar_one()


def count_waiting_accounts() -> int:
    """Count the accounts that paid while the pool was empty."""
    statement = select(func.count()).select_from(Profile).join(Subscription).where(IS_WAITING)
    return db.session.execute(statement).scalar_one()


def is_number_available(profile: Profile) -> bool:
    return profile.service_number is not None or count_free_numbers() > count_waiting_accounts()


def assign_free_number(profile: Profile) -> None:
    """Requires the provisioning lock. With an empty pool, `profile` is left waiting."""
    if profile.service_number is not None:
        return
    number = db.session.scalar(
        select(ServiceNumber).where(_is_free()).order_by(ServiceNumber.number_e164).limit(1)
    )
    if number is not None:
        number.is_assigned = True
        profile.service_number = number.number_e164


def assign_waiting_accounts() -> int:
    """Give free numbers to waiting accounts, oldest first, and return how many got one."""
    oldest_waiting_id = (
        select(Profile.id)
        .join(Subscription)
        .where(IS_WAITING)
        .order_by(Profile.created_at)
        .limit(1)
    )
    assigned_count = 0
    while True:
        acquire_provisioning_lock()
        user_id = db.session.scalar(oldest_waiting_id)
        if user_id is None or count_free_numbers() == 0:
            db.session.commit()
            return assigned_count
        assign_free_number(lock_profile(user_id))
        commit_changes(user_id, Resource.ME)
        assigned_count += 1


def import_numbers(numbers_e164: Sequence[str]) -> int:
    """Add the numbers that the pool lacks and return their count."""
    added_numbers = db.session.scalars(
        insert(ServiceNumber).on_conflict_do_nothing().returning(ServiceNumber.number_e164),
        [{"number_e164": number} for number in numbers_e164],
    ).all()
    db.session.commit()
    return len(added_numbers)


def list_numbers() -> list[PoolEntry]:
    rows = db.session.execute(
        select(ServiceNumber, Profile.email).outerjoin(Profile).order_by(ServiceNumber.number_e164)
    )
    return [_describe_number(number, email) for number, email in rows]


def release_number(profile: Profile) -> None:
    """Move the number of the locked `profile`, if it has one, into quarantine."""
    if profile.service_number is None:
        return
    number = db.session.get_one(ServiceNumber, profile.service_number)
    number.is_assigned = False
    number.quarantined_until = get_current_time() + QUARANTINE_DURATION
    profile.service_number = None
    reset_verification(profile)


def find_long_expired_profiles(expired_days: int) -> Sequence[Profile]:
    """Return the accounts that still have a number `expired_days` after their expiry."""
    return db.session.scalars(
        select(Profile)
        .join(Subscription)
        .where(
            Profile.service_number.is_not(None),
            Subscription.status == SubscriptionStatus.EXPIRED,
            Subscription.period_end < get_current_time() - timedelta(days=expired_days),
        )
        .order_by(Profile.service_number)
    ).all()


def release_expired_numbers(expired_days: int) -> int:
    """Release the numbers of `find_long_expired_profiles` and return their count."""
    acquire_provisioning_lock()
    profiles = find_long_expired_profiles(expired_days)
    for profile in profiles:
        release_number(lock_profile(profile.id))
    db.session.commit()
    return len(profiles)


def extend_quarantine(number_e164: str) -> None:
    """Restart the quarantine after a call. A number that was never assigned stays free."""
    db.session.execute(
        update(ServiceNumber)
        .where(
            ServiceNumber.number_e164 == number_e164, ServiceNumber.quarantined_until.is_not(None)
        )
        .values(quarantined_until=get_current_time() + QUARANTINE_DURATION)
    )


def _is_free() -> ColumnElement[bool]:
    return ~ServiceNumber.is_assigned & or_(
        ServiceNumber.quarantined_until.is_(None),
        ServiceNumber.quarantined_until <= get_current_time(),
    )


def _describe_number(number: ServiceNumber, email: str | None) -> PoolEntry:
    if email is not None:
        return PoolEntry(number.number_e164, NumberState.ASSIGNED, email=email)
    if number.quarantined_until and number.quarantined_until > get_current_time():
        return PoolEntry(
            number.number_e164, NumberState.QUARANTINED, quarantined_until=number.quarantined_until
        )
    return PoolEntry(number.number_e164, NumberState.FREE)
