"""The numbers in a group."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, delete, insert, select
from sqlalchemy.orm import Bundle

from app.core.enums import Resource
from app.core.errors import ConflictError, ErrorCode, FieldError, InvalidInputError, NotFoundError
from app.core.phone_numbers import normalize_phone_number
from app.models import Greeting, Group, GroupMember, Profile, db
from app.services.access import get_owned_row, require_active_subscription
from app.services.context import get_current_time
from app.services.greeting_selection import load_number_greetings
from app.services.pagination import Page, PageRequest, fetch_page
from app.services.row_limits import MAX_GROUP_MEMBER_COUNT, require_capacity
from app.services.transactions import commit_changes, lock_profile

# Messages and calls show the member's label.
RESOURCES_WITH_MEMBERS = (Resource.GROUPS, Resource.MESSAGES, Resource.CALLS)

LISTED_COLUMNS: Bundle[Row[Any]] = Bundle(
    "member", GroupMember.id, GroupMember.number_e164, GroupMember.label, GroupMember.created_at
)


@dataclass(frozen=True)
class MemberEntry:
    id: UUID
    group_id: UUID
    number_e164: str
    label: str | None
    greetings: Sequence[Greeting]


@dataclass(frozen=True)
class NewMember:
    phone_number: str
    label: str | None


@dataclass(frozen=True)
class AddedMembers:
    added_count: int
    duplicate_count: int


def list_members(profile: Profile, group_id: UUID, page_request: PageRequest) -> Page[MemberEntry]:
    group = get_owned_row(Group, profile, group_id)
    statement = select(LISTED_COLUMNS).where(GroupMember.group_id == group.id)
    page = fetch_page(statement, GroupMember.created_at, GroupMember.id, page_request)
    greetings = load_number_greetings(profile.id, [row.number_e164 for row in page.items])
    entries = [
        MemberEntry(row.id, group_id, row.number_e164, row.label, greetings[row.number_e164])
        for row in page.items
    ]
    return Page(entries, page.next_cursor)


def add_members(profile: Profile, group_id: UUID, members: Sequence[NewMember]) -> AddedMembers:
    """Add the numbers that the group lacks. The request is refused if there is none."""
    require_active_subscription(profile)
    labels_by_number = _normalize_members(members)
    group = get_owned_row(Group, lock_profile(profile.id), group_id)
    existing_numbers = select(GroupMember.number_e164).where(
        GroupMember.group_id == group.id, GroupMember.number_e164.in_(list(labels_by_number))
    )
    for number in db.session.scalars(existing_numbers):
        del labels_by_number[number]
    added_count = len(labels_by_number)
    if added_count == 0:
        raise ConflictError(
            ErrorCode.DUPLICATE_NUMBER, f"Group id={group.id} already has every number of members"
        )
    account_members = select(GroupMember).join(Group).where(Group.user_id == profile.id)
    require_capacity(account_members, MAX_GROUP_MEMBER_COUNT, added_count)
    _insert_members(group.id, labels_by_number)
    commit_changes(profile.id, *RESOURCES_WITH_MEMBERS)
    return AddedMembers(added_count, duplicate_count=len(members) - added_count)


def remove_member(profile: Profile, group_id: UUID, member_id: UUID) -> None:
    require_active_subscription(lock_profile(profile.id))
    group = get_owned_row(Group, profile, group_id)
    statement = delete(GroupMember).filter_by(id=member_id, group_id=group.id)
    if db.session.scalar(statement.returning(GroupMember.id)) is None:
        raise NotFoundError(f"GroupMember id={member_id} does not exist")
    commit_changes(profile.id, *RESOURCES_WITH_MEMBERS)


def _normalize_members(members: Sequence[NewMember]) -> dict[str, str | None]:
    """Map each E.164 number to its first label, or name every entry that is not a number."""
    labels_by_number: dict[str, str | None] = {}
    errors = []
    for index, member in enumerate(members):
        if number_e164 := normalize_phone_number(member.phone_number):
            labels_by_number.setdefault(number_e164, member.label or None)
        else:
            errors.append(FieldError(f"members.{index}.number_e164", "not a phone number"))
    if errors:
        message = f"{len(errors)} of members cannot be normalized to E.164"
        raise InvalidInputError(ErrorCode.INVALID_PHONE_NUMBER, message, errors)
    return labels_by_number


def _insert_members(group_id: UUID, labels_by_number: dict[str, str | None]) -> None:
    # Rows of equal `created_at` are listed by descending id, so this keeps the request's order.
    member_ids = sorted((uuid4() for _ in labels_by_number), reverse=True)
    db.session.execute(
        insert(GroupMember).values(group_id=group_id, created_at=get_current_time()),
        [
            {"id": member_id, "number_e164": number, "label": label}
            for member_id, (number, label) in zip(member_ids, labels_by_number.items(), strict=True)
        ],
        # Without it, each change between a label and None starts a new batch.
        execution_options={"render_nulls": True},
    )
