"""Selection of the greeting that a caller hears."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select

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


def is_in_service(user_id: UUID) -> ColumnElement[bool]:
    return (Greeting.user_id == user_id) & Greeting.audio_key.is_not(None)


def select_greeting(user_id: UUID, caller: CallerIdentity) -> Greeting | None:
    """Return the matching greeting of highest precedence, without checking the plan."""
    if caller.number and (greetings := load_number_greetings(user_id, [caller.number])):
        return greetings[caller.number][0]
    kinds = [GreetingKind.DEFAULT]
    if caller.is_withheld:
        kinds.append(GreetingKind.PRIVATE)
    if caller.is_foreign:
        kinds.append(GreetingKind.FOREIGN)
    statement = select(Greeting).where(is_in_service(user_id), Greeting.kind.in_(kinds))
    return next(iter(_sort_by_precedence(db.session.scalars(statement))), None)


def load_number_greetings(user_id: UUID, numbers: Sequence[str]) -> dict[str, list[Greeting]]:
    """Map each of `numbers` that has caller or group greetings to them, in order of precedence."""
    is_member = is_any_of(GroupMember.number_e164, numbers)
    rows = db.session.execute(
        select(func.coalesce(GroupMember.number_e164, Greeting.target_number), Greeting)
        .select_from(Greeting)
        .outerjoin(GroupMember, (GroupMember.group_id == Greeting.target_group_id) & is_member)
        .where(is_in_service(user_id))
        .where(or_(GroupMember.id.is_not(None), is_any_of(Greeting.target_number, numbers)))
    )
    matches: dict[str, list[Greeting]] = {}
    for number, greeting in rows:
        matches.setdefault(number, []).append(greeting)
    return {number: _sort_by_precedence(greetings) for number, greetings in matches.items()}


def _sort_by_precedence(greetings: Iterable[Greeting]) -> list[Greeting]:
    """Sort by `KIND_PRECEDENCE`; among group greetings, the oldest comes first."""
    return sorted(
        greetings, key=lambda item: (KIND_PRECEDENCE.index(item.kind), item.created_at, item.id)
    )
