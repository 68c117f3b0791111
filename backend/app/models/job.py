import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import JobKind
from app.models.base import OwnedRow


class Job(OwnedRow):
    """Background work that has not finished. Redis carries only the id of this row."""

    __tablename__ = "jobs"
    __table_args__ = (Index(None, "user_id"),)

    kind: Mapped[JobKind]
    call_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("calls.id", ondelete="CASCADE"), index=True
    )
    push_token_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("push_tokens.id", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    available_at: Mapped[datetime] = mapped_column(index=True)
    """Earliest start of the next attempt: the end of the current lease or of the retry delay."""
    enqueued_at: Mapped[datetime]
