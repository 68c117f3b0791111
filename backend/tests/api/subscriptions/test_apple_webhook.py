"""The webhook with the real Apple adapter, against the local App Store server."""

import os
from dataclasses import replace
from unittest.mock import patch

import pytest
from appstoreserverlibrary.models.Status import Status

from app.core.enums import Plan, Store
from app.integrations.store_settings import create_apple_client
from tests.support.apple_server import AppleServer, AppleSubscription
from tests.support.apple_signing import AppleSigner
from tests.support.clients import get_error
from tests.support.purchases import get_entitlement


@pytest.fixture
def apple_server(integrations, account, tmp_path):
    """Knows one subscription, which `account` bought and has not submitted."""
    with AppleServer() as server, patch.dict(os.environ, server.create_environment(tmp_path)):
        integrations.store_clients[Store.APPLE] = create_apple_client()
        server.subscriptions = [AppleSubscription(account_id=str(account.user_id))]
        yield server


@pytest.fixture
def send_notification(apple_server, client):
    def send(notification_type, **fields):
        subscription = replace(apple_server.subscriptions[0], **fields)
        payload = apple_server.sign_notification(subscription, notification_type)
        return client.post("/webhooks/apple", json={"signedPayload": payload})

    return send


def test_notification_completes_a_purchase_that_the_app_never_sent(account, send_notification):
    send_notification("SUBSCRIBED")

    assert get_entitlement(account) == ("premium_month", "active")


def test_late_notification_does_not_override_the_current_state(account, send_notification):
    send_notification("DID_RENEW")

    send_notification("EXPIRED", status=Status.EXPIRED)

    assert get_entitlement(account) == ("premium_month", "active")


def test_notification_does_not_replace_an_active_google_subscription(
    account, create_purchase, send_notification
):
    create_purchase("token", Store.GOOGLE, plan=Plan.BASIC_YEAR).submit_as(account)

    send_notification("DID_CHANGE_RENEWAL_STATUS")

    assert get_entitlement(account) == ("basic_year", "active")


def test_notification_for_a_deleted_account_is_accepted(account, send_notification):
    account.delete("/me")

    assert send_notification("DID_RENEW").status_code == 204


def test_notification_without_a_transaction_is_accepted(send_notification):
    assert send_notification("TEST").status_code == 204


def test_forged_notification_is_refused(apple_server, send_notification):
    apple_server.signer = AppleSigner()

    assert get_error(send_notification("SUBSCRIBED")) == (422, "invalid_transaction")


def test_store_outage_makes_apple_send_the_notification_again(apple_server, send_notification):
    apple_server.outage_status_code = 500

    assert get_error(send_notification("SUBSCRIBED")) == (503, "store_unavailable")
