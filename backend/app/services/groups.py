"""The subscriber's groups of callers."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from app.core.enums import Resource
from app.core.errors import ConflictError, ErrorCode
from app.core.phone_numbers import normalize_phone_number
from app.models import Greeting, Group, GroupMember, Profile, db
from app.services.access import delete_owned_row, get_owned_row, require_active_subscription
from app.services.context import get_current_time
from app.services.greeting_selection import is_in_service
from app.services.group_members import RESOURCES_WITH_MEMBERS
from app.services.pagination import Page, PageRequest, fetch_page
from app.services.row_limits import MAX_GROUP_COUNT, require_capacity
from app.services.transactions import commit_changes, lock_profile

SELECT_GROUP_DETAILS = select(
    Group.id,
    select(func.count()).where(GroupMember.group_id == Group.id).scalar_subquery(),
    select(Greeting.id)
    .where(is_in_service(Group.user_id), Greeting.target_group_id == Group.id)
    .scalar_subquery(),
).where(Group.id.in_(bindparam("ids")))


@dataclass(frozen=True)
class GroupEntry:
    group: Group
    member_count: int
    greeting_id: UUID | None


def list_groups(profile: Profile, page_request: PageRequest, *, number: str) -> Page[GroupEntry]:
    statement = select(Group).filter_by(user_id=profile.id)
    if number:
        statement = statement.join(GroupMember).where(
            GroupMember.number_e164 == normalize_phone_number(number)
        )
    page = fetch_page(statement, Group.created_at, Group.id, page_request)
    return Page(_describe_groups(page.items), page.next_cursor)


def create_group(profile: Profile, name: str) -> GroupEntry:
    require_active_subscription(lock_profile(profile.id))
    require_capacity(select(Group).filter_by(user_id=profile.id), MAX_GROUP_COUNT)
    group = Group(user_id=profile.id, created_at=get_current_time())
    _set_name(group, name)
    db.session.add(group)
    commit_changes(profile.id, Resource.GROUPS)
    return GroupEntry(group, member_count=0, greeting_id=None)


def rename_group(profile: Profile, group_id: UUID, name: str) -> GroupEntry:
    require_active_subscription(lock_profile(profile.id))
    group = get_owned_row(Group, profile, group_id)
    _set_name(group, name)
    [entry] = _describe_groups([group])
    commit_changes(profile.id, Resource.GROUPS)
    return entry


def delete_group(profile: Profile, group_id: UUID) -> None:
    """The database deletes the group's members and its greeting with it."""
    require_active_subscription(lock_profile(profile.id))
    delete_owned_row(Group, profile, group_id)
    commit_changes(profile.id, Resource.GREETINGS, *RESOURCES_WITH_MEMBERS)


def _set_name(group: Group, name: str) -> None:
    existing_id = db.session.scalar(
        select(Group.id).where(
            Group.user_id == group.user_id, func.lower(Group.name) == func.lower(name)
        )
    )
    if existing_id not in (None, group.id):
        raise ConflictError(
            ErrorCode.DUPLICATE_GROUP_NAME, f"Group id={existing_id} has the same name"
        )
    group.name = name


def _describe_groups(groups: Sequence[Group]) -> list[GroupEntry]:
    """Omits any of `groups` that another transaction has deleted since it was loaded."""
    rows = db.session.execute(SELECT_GROUP_DETAILS, {"ids": [group.id for group in groups]})
    details = {group_id: (count, greeting_id) for group_id, count, greeting_id in rows}
    return [GroupEntry(group, *details[group.id]) for group in groups if group.id in details]
