"""How the caller of a stored call is presented to the subscriber."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.dialects.postgresql import distinct_on

from app.core.caller_identity import CallerIdentity
from app.core.phone_numbers import get_country_name
from app.models import Call, Group, GroupMember, db
from app.models.base import is_any_of
from app.services.context import get_settings

SELECT_LABELS = (
    select(GroupMember.number_e164, GroupMember.label)
    .join(Group)
    .where(
        Group.user_id == bindparam("user_id"),
        is_any_of(GroupMember.number_e164, bindparam("numbers")),
        GroupMember.label.is_not(None),
    )
    # A number in several groups gets its newest label.
    .ext(distinct_on(GroupMember.number_e164))
    .order_by(GroupMember.number_e164, GroupMember.created_at.desc())
)


@dataclass(frozen=True)
class CallerDetails:
    caller_number: str | None
    caller_withheld: bool
    revealed_number: str | None
    is_foreign: bool
    caller_label: str | None
    caller_country: str | None


def describe_callers(user_id: UUID, calls: Sequence[Call | Row[Any]]) -> list[CallerDetails]:
    """Return an entry for each of `calls`, from its `identified_number` and `caller_withheld`."""
    reveals_numbers = get_settings().reveal_withheld_numbers
    callers = [_get_visible_identity(call, reveals_numbers) for call in calls]
    labels = load_labels(user_id, {caller.number for caller in callers if caller.number})
    return [_describe_caller(caller, labels) for caller in callers]


def load_labels(user_id: UUID, numbers: Collection[str]) -> dict[str, str]:
    """Return the group member label of each of `numbers` that has one."""
    if not numbers:
        return {}
    rows = db.session.execute(SELECT_LABELS, {"user_id": user_id, "numbers": list(numbers)})
    return {row.number_e164: row.label for row in rows}


def _get_visible_identity(call: Call | Row[Any], reveals_numbers: bool) -> CallerIdentity:
    """Without `reveals_numbers`, numbers that were revealed earlier are hidden too."""
    if not call.caller_withheld:
        return CallerIdentity(call.identified_number)
    revealed_number = call.identified_number if reveals_numbers else None
    return CallerIdentity(None, is_withheld=True, revealed_number=revealed_number)


def _describe_caller(caller: CallerIdentity, labels: dict[str, str]) -> CallerDetails:
    number, is_foreign = caller.number, caller.is_foreign
    return CallerDetails(
        caller_number=caller.caller_number,
        caller_withheld=caller.is_withheld,
        revealed_number=caller.revealed_number,
        is_foreign=is_foreign,
        caller_label=labels.get(number) if number else None,
        caller_country=get_country_name(number) if number and is_foreign else None,
    )
