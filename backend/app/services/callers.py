"""How the caller of a stored call is presented to the subscriber."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from app.core.phone_numbers import get_country_name
from app.models import Call, Group, GroupMember, db
from app.models.base import is_any_of
from app.services.context import get_settings


@dataclass(frozen=True)
class CallerDetails:
    caller_number: str | None
    caller_withheld: bool
    revealed_number: str | None
    is_foreign: bool
    caller_label: str | None
    caller_country: str | None
    started_at: datetime


def describe_callers(user_id: UUID, calls: Sequence[Call]) -> list[CallerDetails]:
    """Return one entry for each of `calls`, in the same order."""
    numbers = [get_visible_number(call) for call in calls]
    labels = load_labels(user_id, {number for number in numbers if number})
    return [
        CallerDetails(
            caller_number=call.caller_number,
            caller_withheld=call.caller_withheld,
            revealed_number=number if call.caller_withheld else None,
            is_foreign=number is not None and call.is_foreign,
            caller_label=labels.get(number) if number else None,
            caller_country=get_country_name(number) if number and call.is_foreign else None,
            started_at=call.started_at,
        )
        for call, number in zip(calls, numbers, strict=True)
    ]


def get_visible_number(call: Call) -> str | None:
    """With `reveal_withheld_numbers` off, numbers that were revealed earlier are hidden too."""
    return call.identified_number if get_settings().reveal_withheld_numbers else call.caller_number


def load_labels(user_id: UUID, numbers: Collection[str]) -> dict[str, str]:
    """Return the group member label of each of `numbers` that has one."""
    rows = db.session.execute(
        select(GroupMember.number_e164, GroupMember.label)
        .join(Group)
        .where(
            Group.user_id == user_id,
            is_any_of(GroupMember.number_e164, numbers),
            GroupMember.label.is_not(None),
        )
        # For a number in several groups, the newest label overwrites the others.
        .order_by(GroupMember.created_at)
    )
    return {row.number_e164: row.label for row in rows}
