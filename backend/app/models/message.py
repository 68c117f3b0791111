import uuid
from datetime import datetime
from typing import TypedDict

from sqlalchemy import (
    BindParameter,
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    SmallInteger,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.enums import TranscriptState
from app.models.base import OwnedRow
from app.models.call import Call

# Text search configurations that the first migration creates. Both ignore accents and case.
STEMMED_SEARCH_CONFIG = "italian_unaccent"
LITERAL_SEARCH_CONFIG = "simple_unaccent"

NOT_DELETED = text("deleted_at IS NULL")


class StoredWord(TypedDict):
    text: str
    start_ms: int
    phone_number: str | None


class Message(OwnedRow):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("duration_s BETWEEN 2 AND 120", name="duration_range"),
        CheckConstraint(
            "(transcript_state = 'done') = (transcript IS NOT NULL)", name="transcript_if_done"
        ),
        Index(None, "user_id", "started_at", "id", postgresql_where=NOT_DELETED),
        Index(
            "ix_messages_unread",
            "user_id",
            "started_at",
            "id",
            postgresql_where=text("deleted_at IS NULL AND NOT read"),
        ),
        Index(None, "user_id", "identified_number", postgresql_include=["deleted_at"]),
        Index(
            None,
            "user_id",
            "search_vector",
            postgresql_using="gin",
            # Otherwise each search also scans the pending entries of all accounts.
            postgresql_with={"fastupdate": "off"},
        ),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(
            "ix_messages_untranscribed",
            "transcript_state",
            postgresql_where=text("transcript_state IN ('pending', 'failed')"),
        ),
    )

    call_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("calls.id", ondelete="CASCADE"), unique=True
    )
    # Copies of two immutable columns of the call, so that listing and search use one table.
    started_at: Mapped[datetime]
    identified_number: Mapped[str | None]

    audio_key: Mapped[str] = mapped_column(unique=True)
    duration_s: Mapped[int]
    waveform: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), deferred=True)

    transcript: Mapped[str | None]
    transcript_state: Mapped[TranscriptState] = mapped_column(default=TranscriptState.PENDING)
    words: Mapped[list[StoredWord]] = mapped_column(JSONB, default=list, deferred=True)
    # Stems match other inflections; literal words match a prefix while it is being typed.
    # `scope_lexemes` prepends the start of `user_id` to each lexeme, because the index answers a
    # prefix query by collecting every row with that prefix, whichever account owns it.
    search_vector: Mapped[str | None] = mapped_column(
        TSVECTOR,
        Computed(
            f"scope_lexemes(user_id, (to_tsvector('{STEMMED_SEARCH_CONFIG}', transcript)"
            f" || to_tsvector('{LITERAL_SEARCH_CONFIG}', transcript))::text)::tsvector",
            persisted=True,
        ),
        deferred=True,
    )

    read: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None]

    call: Mapped[Call] = relationship()


def is_listed(user_id: uuid.UUID | BindParameter[uuid.UUID]) -> ColumnElement[bool]:
    return (Message.user_id == user_id) & Message.deleted_at.is_(None)
