import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import GreetingKind, GreetingSource, Language
from app.models.base import E164Number, OwnedRow, create_e164_constraint

MAX_GREETING_TEXT_LENGTH = 500


class Greeting(OwnedRow):
    """A greeting rule. It is in service once it has an `audio_key`."""

    __tablename__ = "greetings"
    __table_args__ = (
        CheckConstraint("(kind = 'group') = (target_group_id IS NOT NULL)", name="group_target"),
        CheckConstraint("(kind = 'caller') = (target_number IS NOT NULL)", name="caller_target"),
        CheckConstraint("(source = 'synthetic') = (tts_text IS NOT NULL)", name="synthetic_text"),
        create_e164_constraint("target_number"),
        UniqueConstraint("user_id", "target_number"),
        Index(
            None,
            "user_id",
            "kind",
            unique=True,
            postgresql_where=text("kind IN ('default', 'private', 'foreign')"),
        ),
    )

    kind: Mapped[GreetingKind]
    target_group_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), unique=True
    )
    target_number: Mapped[E164Number | None]
    source: Mapped[GreetingSource] = mapped_column(default=GreetingSource.RECORDED)
    audio_key: Mapped[str | None] = mapped_column(unique=True)
    duration_s: Mapped[int | None]
    tts_text: Mapped[str | None] = mapped_column(String(MAX_GREETING_TEXT_LENGTH))
    language: Mapped[Language] = mapped_column(default=Language.IT)
    created_at: Mapped[datetime]
