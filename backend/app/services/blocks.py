"""The subscriber's blocked numbers and blocked prefixes."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Bundle

from app.core.enums import BlockReason, Resource
from app.core.errors import ConflictError, ErrorCode
from app.core.phone_numbers import normalize_phone_number, parse_phone_number
from app.core.phone_prefixes import parse_prefix
from app.models import BlockedPrefix, BlockEntry, Profile, db
from app.services.access import delete_owned_row, require_active_subscription
from app.services.context import get_current_time
from app.services.pagination import Page, PageRequest, fetch_page
from app.services.row_limits import MAX_BLOCK_COUNT, MAX_BLOCKED_PREFIX_COUNT, require_capacity
from app.services.transactions import commit_changes, lock_profile

LISTED_COLUMNS: Bundle[Row[Any]] = Bundle(
    "entry",
    BlockEntry.id,
    BlockEntry.number_e164,
    BlockEntry.reason,
    BlockEntry.blocked_count,
    BlockEntry.created_at,
)


def list_blocks(profile: Profile, page_request: PageRequest, *, number: str) -> Page[Row[Any]]:
    statement = select(LISTED_COLUMNS).where(BlockEntry.user_id == profile.id)
    if number:
        statement = statement.where(BlockEntry.number_e164 == normalize_phone_number(number))
    return fetch_page(statement, BlockEntry.created_at, BlockEntry.id, page_request)


def block_number(profile: Profile, phone_number: str, reason: BlockReason) -> BlockEntry:
    require_active_subscription(lock_profile(profile.id))
    number_e164 = parse_phone_number(phone_number)
    entries = select(BlockEntry).filter_by(user_id=profile.id)
    if db.session.scalar(entries.filter_by(number_e164=number_e164)):
        raise ConflictError(ErrorCode.DUPLICATE_NUMBER, "number_e164 is already blocked")
    require_capacity(entries, MAX_BLOCK_COUNT)
    entry = BlockEntry(
        user_id=profile.id, number_e164=number_e164, reason=reason, created_at=get_current_time()
    )
    db.session.add(entry)
    commit_changes(profile.id, Resource.BLOCKS)
    return entry


def unblock_number(profile: Profile, block_id: UUID) -> None:
    _delete_entry(BlockEntry, profile, block_id)


def list_blocked_prefixes(profile: Profile, page_request: PageRequest) -> Page[BlockedPrefix]:
    statement = select(BlockedPrefix).filter_by(user_id=profile.id)
    return fetch_page(statement, BlockedPrefix.created_at, BlockedPrefix.id, page_request)


def block_prefix(profile: Profile, prefix_text: str) -> BlockedPrefix:
    require_active_subscription(lock_profile(profile.id))
    prefix = parse_prefix(prefix_text)
    entries = select(BlockedPrefix).filter_by(user_id=profile.id)
    if db.session.scalar(entries.filter_by(prefix=prefix)):
        raise ConflictError(ErrorCode.DUPLICATE_PREFIX, f"prefix={prefix} is already blocked")
    require_capacity(entries, MAX_BLOCKED_PREFIX_COUNT)
    entry = BlockedPrefix(user_id=profile.id, prefix=prefix, created_at=get_current_time())
    db.session.add(entry)
    commit_changes(profile.id, Resource.BLOCKS)
    return entry


def unblock_prefix(profile: Profile, prefix_id: UUID) -> None:
    _delete_entry(BlockedPrefix, profile, prefix_id)


def _delete_entry(model: type[BlockEntry | BlockedPrefix], profile: Profile, row_id: UUID) -> None:
    require_active_subscription(lock_profile(profile.id))
    delete_owned_row(model, profile, row_id)
    commit_changes(profile.id, Resource.BLOCKS)
