"""The rules that reject a call. Nothing here commits the transaction."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select, update

from app.core.caller_identity import CallerIdentity
from app.core.enums import BlockReason, BlockRule, SubscriptionStatus
from app.core.phone_numbers import normalize_phone_number
from app.models import (
    BlockedPrefix,
    BlockEntry,
    Greeting,
    Group,
    GroupMember,
    Profile,
    Subscription,
    db,
)
from app.services.greeting_selection import is_in_service

MIN_SPAM_REPORT_COUNT = 5


@dataclass(frozen=True)
class BlockMatch:
    rule: BlockRule
    prefix: str | None = None
    attempt_number: int | None = None
    """The matched entry's `blocked_count`, this call included; None for a rule without entries."""


def screen_call(profile: Profile, caller: CallerIdentity) -> BlockMatch | None:
    """Return the rule that rejects `caller`, if any, and count the attempt on its entry."""
    number = caller.number
    # A caller id that is not a phone number, such as 190, matches no entry.
    if number is not None and normalize_phone_number(number) == number:
        if match := _match_blocked_number(profile.id, number):
            return match
        if _is_known_caller(profile.id, number):
            return None
        if match := _match_blocked_prefix(profile.id, number):
            return match
        if profile.reject_known_spam and _is_known_spam(number):
            return BlockMatch(BlockRule.KNOWN_SPAM)
    if profile.reject_withheld and caller.is_withheld:
        return BlockMatch(BlockRule.WITHHELD)
    return None


def _match_blocked_number(user_id: UUID, number: str) -> BlockMatch | None:
    blocked_count = db.session.scalar(
        update(BlockEntry)
        .where(BlockEntry.user_id == user_id, BlockEntry.number_e164 == number)
        .values(blocked_count=BlockEntry.blocked_count + 1)
        .returning(BlockEntry.blocked_count)
    )
    return BlockMatch(BlockRule.NUMBER, attempt_number=blocked_count) if blocked_count else None


def _match_blocked_prefix(user_id: UUID, number: str) -> BlockMatch | None:
    number_prefixes = [number[:length] for length in range(1, len(number) + 1)]
    longest_prefix = select(func.max(BlockedPrefix.prefix)).where(
        BlockedPrefix.user_id == user_id, BlockedPrefix.prefix.in_(number_prefixes)
    )
    entry = db.session.scalar(
        update(BlockedPrefix)
        .where(BlockedPrefix.user_id == user_id)
        .where(BlockedPrefix.prefix == longest_prefix.scalar_subquery())
        .values(blocked_count=BlockedPrefix.blocked_count + 1)
        .returning(BlockedPrefix)
    )
    return BlockMatch(BlockRule.PREFIX, entry.prefix, entry.blocked_count) if entry else None


def _is_known_caller(user_id: UUID, number: str) -> bool:
    """Return whether `number` is a group member or has its own greeting."""
    membership = (
        select(GroupMember)
        .join(Group)
        .where(Group.user_id == user_id, GroupMember.number_e164 == number)
    )
    greeting = select(Greeting).where(is_in_service(user_id), Greeting.target_number == number)
    return db.session.scalars(select(or_(membership.exists(), greeting.exists()))).one()


def _is_known_spam(number: str) -> bool:
    # Only verified, paying accounts count, which makes false reports expensive. The limit stops
    # the scan of ix_block_entries_spam early for a number that many accounts block.
    report_ids = db.session.scalars(
        select(BlockEntry.id)
        .join(Profile)
        .join(Subscription)
        .where(BlockEntry.number_e164 == number, BlockEntry.reason == BlockReason.SPAM)
        .where(Profile.forwarding_verified, Subscription.status != SubscriptionStatus.EXPIRED)
        .limit(MIN_SPAM_REPORT_COUNT)
    ).all()
    return len(report_ids) == MIN_SPAM_REPORT_COUNT
