import pytest

from app.core.enums import Plan, Resource, Store, SubscriptionStatus
from app.integrations.billing.types import (
    InvalidTransactionError,
    PendingPurchaseError,
    StoreUnavailableError,
)
from tests.support.clients import get_error
from tests.support.purchases import get_entitlement


def test_purchase_activates_the_plan(account, create_purchase):
    response = create_purchase(store=Store.GOOGLE, plan=Plan.BASIC_YEAR).submit_as(account)

    assert response.json["subscription"] == {
        "plan": "basic_year",
        "status": "active",
        "period_end": "2027-02-15T09:00:00Z",
        "store": "google",
        "auto_renews": True,
    }


def test_purchase_publishes_a_live_event(account, create_purchase, integrations):
    create_purchase().submit_as(account)

    assert integrations.event_publisher.changed_resources == [Resource.ME]


@pytest.mark.parametrize(
    ("store_error", "expected_error"),
    [
        (InvalidTransactionError(), (422, "invalid_transaction")),
        (PendingPurchaseError(), (409, "transaction_pending")),
        (StoreUnavailableError(), (503, "store_unavailable")),
    ],
)
def test_unconfirmed_transaction_leaves_the_plan_unchanged(
    subscriber, create_purchase, store_error, expected_error
):
    purchase = create_purchase()
    purchase.set_error(store_error)

    assert get_error(purchase.submit_as(subscriber)) == expected_error
    assert get_entitlement(subscriber) == ("premium_year", "active")


@pytest.mark.parametrize("transaction_id", ["", "a b", "a\x00", "è", "1" * 2049], ids=len)
def test_malformed_transaction_id_is_refused(account, create_purchase, transaction_id):
    response = create_purchase(transaction_id).submit_as(account)

    assert get_error(response) == (422, "validation_failed")


def test_own_transaction_can_be_sent_again(account, purchase):
    assert purchase.submit_as(account).json["subscription"]["status"] == "active"


def test_expired_account_can_renew(create_subscriber, create_purchase):
    subscriber = create_subscriber(status=SubscriptionStatus.EXPIRED)

    create_purchase().submit_as(subscriber)

    assert get_entitlement(subscriber) == ("premium_month", "active")


@pytest.mark.usefixtures("purchase")
def test_old_expired_transaction_does_not_replace_an_active_one(account, create_purchase):
    old_purchase = create_purchase("900", plan=Plan.BASIC_YEAR, status=SubscriptionStatus.EXPIRED)

    assert old_purchase.submit_as(account).status_code == 200
    assert get_entitlement(account) == ("premium_month", "active")


@pytest.mark.usefixtures("purchase")
def test_purchase_in_the_other_store_replaces_the_subscription(account, create_purchase):
    response = create_purchase("token", Store.GOOGLE).submit_as(account)

    assert response.json["subscription"]["store"] == "google"


def test_replaced_token_does_not_undo_an_upgrade(account, create_purchase):
    basic_purchase = create_purchase("basic", Store.GOOGLE, plan=Plan.BASIC_YEAR)
    basic_purchase.submit_as(account)
    create_purchase("premium", Store.GOOGLE, replaced_transaction_id="basic").submit_as(account)

    assert basic_purchase.submit_as(account).status_code == 200
    assert get_entitlement(account) == ("premium_month", "active")


def test_stored_purchase_is_acknowledged(account, create_purchase):
    purchase = create_purchase("token", Store.GOOGLE, needs_acknowledgement=True)

    purchase.submit_as(account)

    assert purchase.store_client.acknowledged_transaction_ids == ["token"]


def test_purchases_are_rate_limited(account, create_purchase):
    purchase = create_purchase()

    status_codes = [purchase.submit_as(account).status_code for _ in range(31)]

    assert status_codes == [200] * 30 + [429]
