"""The rules that reject a call. Nothing here commits the transaction."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import String, Uuid, bindparam, or_, select, update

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

EntryT = TypeVar("EntryT", BlockEntry, BlockedPrefix)

MIN_SPAM_REPORT_COUNT = 5

USER_ID = bindparam("user_id", type_=Uuid())
NUMBER = bindparam("number", type_=String())
SELECT_MATCHING_ENTRIES = select(
    select(BlockEntry.id).filter_by(user_id=USER_ID, number_e164=NUMBER).label("block_id"),
    select(BlockedPrefix.id)
    .where(BlockedPrefix.user_id == USER_ID, NUMBER.startswith(BlockedPrefix.prefix))
    .order_by(BlockedPrefix.prefix.desc())
    .limit(1)
    .label("longest_prefix_id"),
    or_(
        select(GroupMember)
        .join(Group)
        .where(Group.user_id == USER_ID, GroupMember.number_e164 == NUMBER)
        .exists(),
        select(Greeting).where(is_in_service(USER_ID), Greeting.target_number == NUMBER).exists(),
    ).label("is_known_caller"),
)


@dataclass(frozen=True)
class BlockMatch:
    rule: BlockRule
    prefix: str | None = None
    attempt_number: int | None = None
    """The matched entry's `blocked_count`, this call included; None for a rule without entries."""


def screen_call(profile: Profile, caller: CallerIdentity) -> BlockMatch | None:
    """Return the rule that rejects `caller`, if any, and count the attempt on its entry.

    The transaction must hold the lock of `profile`, so that the matched entry cannot be deleted.
    """
    number = caller.number
    # A caller id that is not a phone number, such as 190, matches no entry.
    if number is not None and normalize_phone_number(number) == number:
        parameters = {"user_id": profile.id, "number": number}
        matches = db.session.execute(SELECT_MATCHING_ENTRIES, parameters).one()
        if matches.block_id:
            block = _count_attempt(BlockEntry, matches.block_id)
            return BlockMatch(BlockRule.NUMBER, attempt_number=block.blocked_count)
        if matches.is_known_caller:
            return None
        if matches.longest_prefix_id:
            entry = _count_attempt(BlockedPrefix, matches.longest_prefix_id)
            return BlockMatch(BlockRule.PREFIX, entry.prefix, entry.blocked_count)
        if profile.reject_known_spam and _is_known_spam(number):
            return BlockMatch(BlockRule.KNOWN_SPAM)
    if profile.reject_withheld and caller.is_withheld:
        return BlockMatch(BlockRule.WITHHELD)
    return None


def _count_attempt(model: type[EntryT], entry_id: UUID) -> EntryT:
    statement = update(model).filter_by(id=entry_id).values(blocked_count=model.blocked_count + 1)
    return db.session.scalars(statement.returning(model)).one()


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
