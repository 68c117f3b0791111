"""Selection of the greeting that a caller hears."""

import uuid

from sqlalchemy import ColumnElement, or_, select

from app.core.caller_identity import CallerIdentity
from app.core.enums import GreetingKind
from app.models import Greeting, GroupMember, db

KIND_PRECEDENCE = (
    GreetingKind.CALLER,
    GreetingKind.GROUP,
    GreetingKind.PRIVATE,
    GreetingKind.FOREIGN,
    GreetingKind.DEFAULT,
)


def select_greeting(user_id: uuid.UUID, caller: CallerIdentity) -> Greeting | None:
    """Return the first match in `KIND_PRECEDENCE`; among groups, the oldest greeting wins.

    The plan is not checked: only a Premium account may use the result.
    """
    greetings = db.session.scalars(
        select(Greeting)
        .where(Greeting.user_id == user_id, Greeting.audio_key.is_not(None))
        .where(or_(*_list_match_conditions(caller)))
        .order_by(Greeting.created_at, Greeting.id)
    )
    return min(greetings, key=lambda greeting: KIND_PRECEDENCE.index(greeting.kind), default=None)


def _list_match_conditions(caller: CallerIdentity) -> list[ColumnElement[bool]]:
    conditions = [Greeting.kind == GreetingKind.DEFAULT]
    if caller.is_withheld:
        conditions.append(Greeting.kind == GreetingKind.PRIVATE)
    if caller.is_foreign:
        conditions.append(Greeting.kind == GreetingKind.FOREIGN)
    if caller.number is not None:
        membership = select(GroupMember).where(
            GroupMember.group_id == Greeting.target_group_id,
            GroupMember.number_e164 == caller.number,
        )
        conditions += [Greeting.target_number == caller.number, membership.exists()]
    return conditions
