import os
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
from appstoreserverlibrary.models.Status import Status

from app.core.enums import Plan, SubscriptionStatus
from app.integrations.billing.types import (
    InvalidTransactionError,
    StoreSubscription,
    StoreUnavailableError,
)
from app.integrations.store_settings import create_apple_client
from tests.support.apple_server import AppleServer, AppleSubscription
from tests.support.apple_signing import AppleSigner

TRANSACTION_ID = AppleSubscription.transaction_id
ORIGINAL_TRANSACTION_ID = AppleSubscription.original_transaction_id
PERIOD_END = datetime(2027, 3, 1, tzinfo=UTC)


@pytest.fixture
def apple_server():
    with AppleServer() as server:
        yield server


@pytest.fixture
def apple_client(apple_server, tmp_path):
    with patch.dict(os.environ, apple_server.create_environment(tmp_path)):
        return create_apple_client()


@pytest.fixture
def fetch_subscription(apple_server, apple_client):
    def store_and_fetch(**fields):
        apple_server.subscriptions.append(AppleSubscription(**fields))
        return apple_client.fetch_subscription(TRANSACTION_ID)

    return store_and_fetch


def test_renewal_resolves_to_its_original_transaction(fetch_subscription):
    subscription = fetch_subscription(expires_at=PERIOD_END, account_id="user-id")

    assert subscription == StoreSubscription(
        transaction_id=ORIGINAL_TRANSACTION_ID,
        plan=Plan.PREMIUM_MONTH,
        status=SubscriptionStatus.ACTIVE,
        period_end=PERIOD_END,
        auto_renews=True,
        account_id="user-id",
    )


@pytest.mark.parametrize("plan", [Plan.BASIC_YEAR, Plan.PREMIUM_MONTH, Plan.PREMIUM_YEAR])
def test_product_id_selects_the_plan(fetch_subscription, plan):
    assert fetch_subscription(product_id=f"it.rispondo.app.{plan}").plan is plan


@pytest.mark.parametrize(
    ("apple_status", "expected_status"),
    [
        (Status.ACTIVE, SubscriptionStatus.ACTIVE),
        (Status.BILLING_GRACE_PERIOD, SubscriptionStatus.GRACE),
        (Status.EXPIRED, SubscriptionStatus.EXPIRED),
        (Status.BILLING_RETRY, SubscriptionStatus.EXPIRED),
        (Status.REVOKED, SubscriptionStatus.EXPIRED),
    ],
)
def test_status_is_converted(fetch_subscription, apple_status, expected_status):
    subscription = fetch_subscription(status=apple_status, grace_expires_at=PERIOD_END)

    assert subscription.status is expected_status


def test_grace_extends_the_period(fetch_subscription):
    subscription = fetch_subscription(
        status=Status.BILLING_GRACE_PERIOD, grace_expires_at=PERIOD_END
    )

    assert subscription.period_end == PERIOD_END


def test_refund_ends_the_period_at_the_revocation(fetch_subscription):
    assert fetch_subscription(status=Status.REVOKED, revoked_at=PERIOD_END).period_end == PERIOD_END


def test_cancellation_disables_auto_renewal(fetch_subscription):
    assert not fetch_subscription(auto_renews=False).auto_renews


@pytest.mark.parametrize("is_app_released", [True, False])
def test_app_review_purchase_is_found_in_the_sandbox(
    apple_server, fetch_subscription, is_app_released
):
    apple_server.is_app_released = is_app_released

    assert fetch_subscription(environment="Sandbox").status is SubscriptionStatus.ACTIVE


@pytest.mark.parametrize("transaction_id", ["999", "", "abc", f"{TRANSACTION_ID}?status=1"])
def test_unknown_transaction_id_is_invalid(apple_server, apple_client, transaction_id):
    apple_server.subscriptions.append(AppleSubscription())

    with pytest.raises(InvalidTransactionError):
        apple_client.fetch_subscription(transaction_id)


@pytest.mark.parametrize("fields", [{"bundle_id": "com.example.other"}, {"product_id": "coins"}])
def test_purchase_of_another_product_is_invalid(fetch_subscription, fields):
    with pytest.raises(InvalidTransactionError):
        fetch_subscription(**fields)


def test_untrusted_signer_is_reported_as_unavailable(apple_server, fetch_subscription):
    apple_server.signer = AppleSigner()

    with pytest.raises(StoreUnavailableError):
        fetch_subscription()


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_api_error_is_reported_as_unavailable(apple_server, fetch_subscription, status_code):
    apple_server.outage_status_code = status_code

    with pytest.raises(StoreUnavailableError):
        fetch_subscription()


def test_refused_connection_is_reported_as_unavailable(apple_server, fetch_subscription):
    apple_server.stop_listening()

    with pytest.raises(StoreUnavailableError):
        fetch_subscription()


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_notification_yields_the_original_transaction_id(apple_server, apple_client, environment):
    payload = apple_server.sign_notification(AppleSubscription(environment=environment))

    assert apple_client.verify_notification(payload) == ORIGINAL_TRANSACTION_ID


def test_notification_without_a_transaction_yields_none(apple_server, apple_client):
    payload = apple_server.sign_notification(AppleSubscription(), "TEST")

    assert apple_client.verify_notification(payload) is None


@pytest.mark.parametrize(
    "fields", [{"bundle_id": "com.example.other"}, {"environment": "LocalTesting"}]
)
def test_notification_for_another_app_or_environment_is_invalid(apple_server, apple_client, fields):
    payload = apple_server.sign_notification(AppleSubscription(**fields))

    with pytest.raises(InvalidTransactionError):
        apple_client.verify_notification(payload)


def test_notification_from_an_untrusted_signer_is_invalid(apple_server, apple_client):
    apple_server.signer = AppleSigner()
    payload = apple_server.sign_notification(AppleSubscription())

    with pytest.raises(InvalidTransactionError):
        apple_client.verify_notification(payload)


def test_malformed_notification_is_invalid(apple_client):
    with pytest.raises(InvalidTransactionError):
        apple_client.verify_notification("not a JWS")
