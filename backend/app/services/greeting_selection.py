"""Selection of the greeting that a caller hears."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, or_, select

from app.core.caller_identity import CallerIdentity
from app.core.enums import GreetingKind
from app.models import Greeting, GroupMember, db
from app.models.base import is_any_of

KIND_PRECEDENCE = (
    GreetingKind.CALLER,
    GreetingKind.GROUP,
    GreetingKind.PRIVATE,
    GreetingKind.FOREIGN,
    GreetingKind.DEFAULT,
)


def is_in_service(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return (Greeting.user_id == user_id) & Greeting.audio_key.is_not(None)


IS_LISTED_MEMBER = is_any_of(GroupMember.number_e164, bindparam("numbers"))
# The greetings of `numbers`, each with its matching number, and the greetings of `kinds`.
SELECT_MATCHING_GREETINGS = (
    select(Greeting, func.coalesce(GroupMember.number_e164, Greeting.target_number))
    .outerjoin(GroupMember, (GroupMember.group_id == Greeting.target_group_id) & IS_LISTED_MEMBER)
    .where(
        is_in_service(bindparam("user_id")),
        or_(
            GroupMember.id.is_not(None),
            is_any_of(Greeting.target_number, bindparam("numbers")),
            Greeting.kind.in_(bindparam("kinds")),
        ),
    )
)


def select_greeting(user_id: UUID, caller: CallerIdentity) -> Greeting | None:
    """Return the matching greeting of highest precedence, without checking the plan."""
    numbers = [caller.number] if caller.number else []
    kinds = [GreetingKind.DEFAULT]
    if caller.is_withheld:
        kinds.append(GreetingKind.PRIVATE)
    if caller.is_foreign:
        kinds.append(GreetingKind.FOREIGN)
    greetings = db.session.scalars(
        SELECT_MATCHING_GREETINGS, {"user_id": user_id, "numbers": numbers, "kinds": kinds}
    )
    return min(greetings, key=_get_precedence, default=None)


def load_number_greetings(user_id: UUID, numbers: list[str]) -> dict[str, list[Greeting]]:
    """Map each of `numbers` to its caller and group greetings, in order of precedence."""
    rows = db.session.execute(
        SELECT_MATCHING_GREETINGS, {"user_id": user_id, "numbers": numbers, "kinds": []}
    )
    matches: dict[str, list[Greeting]] = {number: [] for number in numbers}
    for greeting, number in sorted(rows, key=lambda row: _get_precedence(row.Greeting)):
        matches[number].append(greeting)
    return matches


def _get_precedence(greeting: Greeting) -> tuple[int, datetime, UUID]:
    """The lowest value wins: first by `KIND_PRECEDENCE`, then the oldest group greeting."""
    return KIND_PRECEDENCE.index(greeting.kind), greeting.created_at, greeting.id
