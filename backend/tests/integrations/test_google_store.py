import os
from datetime import UTC, datetime
from unittest.mock import patch

import pytest

from app.core.enums import Plan, SubscriptionStatus
from app.integrations.billing.types import (
    InvalidTransactionError,
    PendingPurchaseError,
    StoreSubscription,
    StoreUnavailableError,
)
from app.integrations.store_settings import create_google_client
from tests.support.google_servers import GooglePlayServer, build_play_line_item, build_play_purchase

PURCHASE_TOKEN = "opaque.AO-J1O_" + "x" * 500
PAST_TIME = "2020-01-01T00:00:00Z"


@pytest.fixture
def play_server():
    with GooglePlayServer() as server:
        yield server


@pytest.fixture
def play_client(play_server, tmp_path):
    with patch.dict(os.environ, play_server.create_environment(tmp_path)):
        return create_google_client()


@pytest.fixture
def fetch_subscription(play_server, play_client):
    def store_and_fetch(**fields):
        play_server.purchases[PURCHASE_TOKEN] = build_play_purchase(**fields)
        return play_client.fetch_subscription(PURCHASE_TOKEN)

    return store_and_fetch


def test_purchase_is_converted(fetch_subscription):
    subscription = fetch_subscription(
        externalAccountIdentifiers={"obfuscatedExternalAccountId": "user-id"},
        linkedPurchaseToken="previous-token",
    )

    assert subscription == StoreSubscription(
        transaction_id=PURCHASE_TOKEN,
        plan=Plan.PREMIUM_MONTH,
        status=SubscriptionStatus.ACTIVE,
        period_end=datetime(2100, 1, 1, tzinfo=UTC),
        auto_renews=True,
        account_id="user-id",
        replaced_transaction_id="previous-token",
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize(
    ("product_id", "base_plan_id", "expected_plan"),
    [
        ("basic", "yearly", Plan.BASIC_YEAR),
        ("premium", "monthly", Plan.PREMIUM_MONTH),
        ("premium", "yearly", Plan.PREMIUM_YEAR),
    ],
)
def test_base_plan_selects_the_plan(fetch_subscription, product_id, base_plan_id, expected_plan):
    line_item = build_play_line_item(product_id, base_plan_id)

    assert fetch_subscription(lineItems=[line_item]).plan is expected_plan


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", SubscriptionStatus.ACTIVE),
        ("CANCELED", SubscriptionStatus.ACTIVE),
        ("IN_GRACE_PERIOD", SubscriptionStatus.GRACE),
        ("ON_HOLD", SubscriptionStatus.EXPIRED),
        ("PAUSED", SubscriptionStatus.EXPIRED),
        ("EXPIRED", SubscriptionStatus.EXPIRED),
    ],
)
def test_state_is_converted(fetch_subscription, state, expected_status):
    assert fetch_subscription(state=state).status is expected_status


def test_cancelled_subscription_expires_with_its_period(fetch_subscription):
    line_item = build_play_line_item(expiry_time=PAST_TIME)

    subscription = fetch_subscription(state="CANCELED", lineItems=[line_item])

    assert subscription.status is SubscriptionStatus.EXPIRED


def test_omitted_auto_renew_flag_means_false(fetch_subscription):
    line_item = build_play_line_item() | {"autoRenewingPlan": {}}

    assert not fetch_subscription(lineItems=[line_item]).auto_renews


def test_deferred_downgrade_keeps_the_current_plan(fetch_subscription):
    line_items = [build_play_line_item("basic", "yearly", None), build_play_line_item()]

    assert fetch_subscription(lineItems=line_items).plan is Plan.PREMIUM_MONTH


def test_deferred_downgrade_applies_after_the_renewal(fetch_subscription):
    line_items = [
        build_play_line_item(expiry_time=PAST_TIME),
        build_play_line_item("basic", "yearly"),
    ]

    assert fetch_subscription(lineItems=line_items).plan is Plan.BASIC_YEAR


def test_unpaid_purchase_is_pending(fetch_subscription):
    with pytest.raises(PendingPurchaseError):
        fetch_subscription(state="PENDING")


def test_cancelled_pending_purchase_is_invalid(fetch_subscription):
    with pytest.raises(InvalidTransactionError):
        fetch_subscription(state="PENDING_PURCHASE_CANCELED")


def test_purchase_of_another_product_is_invalid(fetch_subscription):
    with pytest.raises(InvalidTransactionError):
        fetch_subscription(lineItems=[build_play_line_item("coins")])


@pytest.mark.parametrize("token", ["unknown", "known?alt=json", "known#copy", "other/../known"])
def test_only_the_exact_token_is_valid(play_server, play_client, token):
    play_server.purchases["known"] = build_play_purchase()

    with pytest.raises(InvalidTransactionError):
        play_client.fetch_subscription(token)


def test_acknowledgement_reaches_the_store(play_client, fetch_subscription):
    play_client.acknowledge_purchase(fetch_subscription())

    assert not play_client.fetch_subscription(PURCHASE_TOKEN).needs_acknowledgement


@pytest.mark.parametrize("status_code", [200, 403, 429, 503])
def test_unusable_answer_is_reported_as_unavailable(play_server, fetch_subscription, status_code):
    fetch_subscription()  # Obtains the access token before the outage.
    play_server.outage_status_code = status_code

    with pytest.raises(StoreUnavailableError):
        fetch_subscription()


def test_refused_credentials_are_reported_as_unavailable(play_server, fetch_subscription):
    play_server.outage_status_code = 400

    with pytest.raises(StoreUnavailableError):
        fetch_subscription()


def test_connection_error_does_not_disclose_the_token(play_server, fetch_subscription):
    fetch_subscription()
    play_server.stop_listening()

    with pytest.raises(StoreUnavailableError) as raised:
        fetch_subscription()

    assert PURCHASE_TOKEN not in str(raised.value)
