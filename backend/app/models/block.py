from datetime import datetime

from sqlalchemy import Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import BlockReason
from app.models.base import E164Number, OwnedRow, create_e164_constraint


class BlockEntry(OwnedRow):
    __tablename__ = "block_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "number_e164"),
        create_e164_constraint("number_e164"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_block_entries_spam", "number_e164", postgresql_where=text("reason = 'spam'")),
    )

    number_e164: Mapped[E164Number]
    reason: Mapped[BlockReason]
    blocked_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class BlockedPrefix(OwnedRow):
    __tablename__ = "blocked_prefixes"
    __table_args__ = (UniqueConstraint("user_id", "prefix"),)

    prefix: Mapped[str] = mapped_column(String(16))
    blocked_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
