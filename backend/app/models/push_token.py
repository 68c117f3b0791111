import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import DevicePlatform
from app.models.base import OwnedRow


class PushToken(OwnedRow):
    """A device's FCM token. It is deleted with the session that registered it."""

    __tablename__ = "push_tokens"
    __table_args__ = (Index(None, "user_id"),)

    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    device: Mapped[str]
    platform: Mapped[DevicePlatform]
    failed_at: Mapped[datetime | None]
    """When a push to this device was last abandoned, for monitoring."""
