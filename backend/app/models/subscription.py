from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import Plan, Store, SubscriptionStatus
from app.models.base import Base, UserId


class Subscription(Base):
    """Every account has one row; before the first purchase its plan is `none`."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "source_transaction_id"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    plan: Mapped[Plan] = mapped_column(default=Plan.NONE)
    status: Mapped[SubscriptionStatus] = mapped_column(default=SubscriptionStatus.EXPIRED)
    period_end: Mapped[datetime | None]
    auto_renews: Mapped[bool] = mapped_column(default=False)
    store: Mapped[Store | None]
    source_transaction_id: Mapped[str | None]
    fetched_at: Mapped[datetime | None]
    """When the store was asked for the stored state."""
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)
    """None when the store is not polled."""

    @property
    def is_active(self) -> bool:
        """True in the grace period too, which has the same rights."""
        return self.status is not SubscriptionStatus.EXPIRED

    @property
    def is_premium(self) -> bool:
        return self.is_active and self.plan in (Plan.PREMIUM_MONTH, Plan.PREMIUM_YEAR)


class RetiredTransaction(Base):
    """A purchase token that a plan change replaced. The store may still report it as active."""

    __tablename__ = "retired_transactions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
