from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import Base, OwnedRow
from app.models.profile import Profile


class SignInCode(Base):
    """The latest one-time code sent to an address, which may have no account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class AuthSession(OwnedRow):
    """A signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"
    __table_args__ = (Index(None, "user_id"),)

    expires_at: Mapped[datetime]

    profile: Mapped[Profile] = relationship(lazy="joined", innerjoin=True)
