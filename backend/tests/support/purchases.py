"""Scripted store purchases, submitted as the app submits them."""

from dataclasses import replace
from datetime import UTC, datetime

from app.core.enums import Plan, Store, SubscriptionStatus
from app.integrations.billing.types import StoreSubscription

# One month after the start time of `FakeClock`.
PERIOD_END = datetime(2027, 2, 15, 9, 0, tzinfo=UTC)
POOL_NUMBERS = ["+390255500100", "+390255500101"]
# Arguments of the `create_subscriber` fixture for an account that has never paid.
NEW_ACCOUNT = {
    "plan": Plan.NONE,
    "status": SubscriptionStatus.EXPIRED,
    "service_number": None,
    "forwarding_verified": False,
}


class ScriptedPurchase:
    """A subscription in the fake store: active and Premium monthly, unless `fields` differ."""

    def __init__(self, integrations, transaction_id="1001", store=Store.APPLE, **fields):
        self.store = store
        self.store_client = integrations.store_clients[store]
        self.transaction_id = transaction_id
        self._state = StoreSubscription(
            transaction_id=transaction_id,
            plan=Plan.PREMIUM_MONTH,
            status=SubscriptionStatus.ACTIVE,
            period_end=PERIOD_END,
            auto_renews=True,
        )
        self.update_state(**fields)

    def update_state(self, **fields):
        self._state = replace(self._state, **fields)
        self.store_client.results[self.transaction_id] = self._state

    def set_error(self, error):
        self.store_client.results[self.transaction_id] = error

    def submit_as(self, subscriber):
        body = {"store": self.store, "transaction_id": self.transaction_id}
        return subscriber.post("/subscription/purchases", json=body)

    def send_notification(self, client):
        return client.post("/webhooks/apple", json={"signedPayload": self.transaction_id})


def get_entitlement(subscriber):
    """Return the plan and the status that the app sees."""
    subscription = subscriber.get_me()["subscription"]
    return subscription["plan"], subscription["status"]
