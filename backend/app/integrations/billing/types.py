"""What the server needs from an app store, independent of which store it is."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.core.enums import Plan, SubscriptionStatus


@dataclass(frozen=True)
class StoreSubscription:
    """The current state of one subscription, as its store reports it."""

    # Stable across renewals: Apple's original transaction id or Google's purchase token.
    transaction_id: str
    plan: Plan
    status: SubscriptionStatus
    # The end of access, which in grace is the end of the grace period.
    period_end: datetime
    auto_renews: bool
    # The user id that the app attached to the purchase; absent for purchases outside the app.
    account_id: str | None = None
    # Google issues a new token for a plan change and links it to the previous one.
    replaced_transaction_id: str | None = None
    needs_acknowledgement: bool = False


class StoreError(Exception):
    """Base class of the errors that a `StoreClient` raises."""


class StoreUnavailableError(StoreError):
    """The store gave no usable answer; the same request may succeed later."""


class InvalidTransactionError(StoreError):
    """The data is unknown to the store, not signed by it, or not a subscription to this app."""


class PendingPurchaseError(StoreError):
    """The purchase exists, but its payment has not completed."""


class StoreClient(Protocol):
    def fetch_subscription(self, transaction_id: str) -> StoreSubscription:
        """Return the subscription that `transaction_id` belongs to, or raise `StoreError`."""

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Confirm delivery of a purchase whose `needs_acknowledgement` is set."""

    def verify_notification(self, signed_payload: str) -> str | None:
        """Return the transaction id of a server notification, or None if it has none."""
