from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.enums import Network
from app.models.base import Base, E164Number, UuidPrimaryKey, create_e164_constraint
from app.models.subscription import Subscription


class Profile(Base):
    """An account: its credentials, its line and its preferences."""

    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lower_case"),
        create_e164_constraint("phone_e164"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    locale: Mapped[str] = mapped_column(String(10), default="it-IT")
    created_at: Mapped[datetime]

    # Not unique: a number is unproven, and claiming it must not lock its real owner out.
    phone_e164: Mapped[E164Number | None]
    network: Mapped[Network | None]
    service_number: Mapped[E164Number | None] = mapped_column(
        ForeignKey("service_numbers.number_e164"), unique=True
    )
    forwarding_verified: Mapped[bool] = mapped_column(default=False)
    forwarding_check_deadline: Mapped[datetime | None]
    forwarding_check_passed: Mapped[bool] = mapped_column(default=False)
    last_forwarded_call_at: Mapped[datetime | None]

    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_missed_calls: Mapped[bool] = mapped_column(default=True)
    reject_withheld: Mapped[bool] = mapped_column(default=False)
    reject_known_spam: Mapped[bool] = mapped_column(default=False)

    subscription: Mapped[Subscription] = relationship(
        lazy="joined", innerjoin=True, cascade="all, delete-orphan"
    )
