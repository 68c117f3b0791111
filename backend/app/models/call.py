import datetime as dt
import uuid
from typing import TYPE_CHECKING

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.caller_identity import MAX_CALLER_ID_LENGTH
from app.core.enums import BlockRule, CallAction, CallOutcome
from app.models.base import Base, E164Number, OwnedRow, UserId

if TYPE_CHECKING:
    from app.models.message import Message


class Call(OwnedRow):
    __tablename__ = "calls"
    __table_args__ = (
        CheckConstraint("caller_withheld = (caller_number IS NULL)", name="number_or_withheld"),
        CheckConstraint("caller_withheld OR revealed_number IS NULL", name="revealed_if_withheld"),
        CheckConstraint("(action = 'reject') = (block_rule IS NOT NULL)", name="rule_if_rejected"),
        Index(None, "user_id", "started_at", "id"),
        Index(None, "user_id", "outcome", "started_at", "id"),
        Index(None, "user_id", "identified_number", "started_at", "id"),
        Index(None, "started_at", postgresql_using="brin"),
        Index("ix_calls_in_progress", "user_id", postgresql_where=text("outcome IS NULL")),
        Index(None, "greeting_id", postgresql_where=text("greeting_id IS NOT NULL")),
    )

    provider_call_id: Mapped[str] = mapped_column(String(255), unique=True)
    started_at: Mapped[dt.datetime]

    caller_number: Mapped[str | None] = mapped_column(String(MAX_CALLER_ID_LENGTH))
    caller_withheld: Mapped[bool]
    revealed_number: Mapped[E164Number | None]
    identified_number: Mapped[str | None] = mapped_column(
        Computed("coalesce(caller_number, revealed_number)", persisted=True)
    )
    is_foreign: Mapped[bool]

    # The decision is stored so that a repeated request gets the same answer.
    action: Mapped[CallAction]
    prompt_key: Mapped[str | None]
    greeting_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("greetings.id", ondelete="SET NULL")
    )
    block_rule: Mapped[BlockRule | None]
    block_prefix: Mapped[str | None]
    block_attempt: Mapped[int | None]

    outcome: Mapped[CallOutcome | None]
    """None while the call is in progress."""

    message: Mapped["Message | None"] = relationship(
        primaryjoin="and_(Message.call_id == Call.id, Message.deleted_at.is_(None))", viewonly=True
    )


class DailyUsage(Base):
    """Number of messages stored from the calls that started on one Europe/Rome day."""

    __tablename__ = "daily_usage"
    __table_args__ = (CheckConstraint("full_messages >= 0", name="full_messages_not_negative"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    full_messages: Mapped[int]
