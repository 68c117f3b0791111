"""A store that takes no payment, for the dev server and the tests."""

from datetime import UTC, datetime, timedelta

from app.core.enums import Plan, SubscriptionStatus
from app.integrations.billing.types import InvalidTransactionError, StoreError, StoreSubscription

BILLING_PERIODS = {
    Plan.BASIC_YEAR: timedelta(days=365),
    Plan.PREMIUM_MONTH: timedelta(days=30),
    Plan.PREMIUM_YEAR: timedelta(days=365),
}


class FakeStoreClient:
    """Accepts every `dev:<plan>:<unique text>` transaction id and refuses all others.

    The answer depends on the id alone, so the API and worker processes agree. A test overrides
    the answer for an id through `results`.
    """

    def __init__(self) -> None:
        self.results: dict[str, StoreSubscription | StoreError] = {}
        self.acknowledgement_error: StoreError | None = None
        self.acknowledged_transaction_ids: list[str] = []

    def fetch_subscription(self, transaction_id: str) -> StoreSubscription:
        result = self.results.get(transaction_id) or _parse_transaction_id(transaction_id)
        if isinstance(result, StoreError):
            raise result
        return result

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        if self.acknowledgement_error:
            raise self.acknowledgement_error
        self.acknowledged_transaction_ids.append(subscription.transaction_id)

    def verify_notification(self, signed_payload: str) -> str | None:
        """Treat a known transaction id as the signed notification about it."""
        return self.fetch_subscription(signed_payload).transaction_id


def _parse_transaction_id(transaction_id: str) -> StoreSubscription:
    for plan, billing_period in BILLING_PERIODS.items():
        if transaction_id.startswith(f"dev:{plan}:"):
            return StoreSubscription(
                transaction_id=transaction_id,
                plan=plan,
                status=SubscriptionStatus.ACTIVE,
                period_end=datetime.now(UTC) + billing_period,
                auto_renews=True,
            )
    raise InvalidTransactionError("transaction_id must have the form dev:<plan>:<unique text>")
