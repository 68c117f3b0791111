from datetime import timedelta

import pytest

from app.core.enums import Plan, Store, SubscriptionStatus
from app.integrations.billing.types import InvalidTransactionError, StoreUnavailableError
from app.services.entitlements import StoreSnapshot, save_snapshot
from app.services.subscriptions import refresh_subscriptions
from tests.support.purchases import get_entitlement


@pytest.fixture
def poll_after(clock, call_service):
    def poll(**duration):
        clock.advance_time(**duration)
        call_service(refresh_subscriptions)

    return poll


@pytest.mark.parametrize(
    ("day_of_period", "elapsed_hours", "expected_status"),
    [(1, 23, "active"), (1, 24, "grace"), (31, 1, "grace")],
)
def test_polling_is_hourly_around_the_period_end_and_daily_otherwise(
    account, purchase, poll_after, day_of_period, elapsed_hours, expected_status
):
    poll_after(days=day_of_period)
    purchase.update_state(status=SubscriptionStatus.GRACE)

    poll_after(hours=elapsed_hours)

    assert get_entitlement(account) == ("premium_month", expected_status)


def test_polling_stops_60_days_after_the_expiry(account, purchase, poll_after, clock):
    period_end = clock.get_current_time() - timedelta(days=60)
    purchase.update_state(status=SubscriptionStatus.EXPIRED, period_end=period_end)
    poll_after(days=1)
    purchase.update_state(status=SubscriptionStatus.ACTIVE)

    poll_after(days=2)

    assert get_entitlement(account) == ("premium_month", "expired")


def test_store_outage_does_not_expire_a_subscription(account, purchase, poll_after):
    purchase.set_error(StoreUnavailableError())

    poll_after(days=32)

    assert get_entitlement(account) == ("premium_month", "active")


def test_failed_poll_is_retried_after_an_hour(account, purchase, poll_after):
    purchase.set_error(StoreUnavailableError())
    poll_after(days=1)
    purchase.update_state(plan=Plan.PREMIUM_YEAR)

    poll_after(hours=1)

    assert get_entitlement(account) == ("premium_year", "active")


def test_failed_poll_does_not_delay_other_accounts(
    purchase, subscriber, create_purchase, poll_after, clock
):
    clock.advance_time(minutes=1)
    later_purchase = create_purchase("1002")
    later_purchase.submit_as(subscriber)
    purchase.set_error(StoreUnavailableError())
    later_purchase.update_state(plan=Plan.BASIC_YEAR)

    poll_after(days=1)

    assert get_entitlement(subscriber) == ("basic_year", "active")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(30, "active"), (32, "expired")])
def test_purchase_unknown_to_the_store_lasts_until_its_period_end(
    account, purchase, poll_after, elapsed_days, expected_status
):
    purchase.set_error(InvalidTransactionError())

    poll_after(days=elapsed_days)

    assert get_entitlement(account) == ("premium_month", expected_status)


def test_failed_acknowledgement_is_retried_after_an_hour(account, create_purchase, poll_after):
    purchase = create_purchase("token", Store.GOOGLE, needs_acknowledgement=True)
    purchase.store_client.acknowledgement_error = StoreUnavailableError()
    assert purchase.submit_as(account).status_code == 200
    purchase.store_client.acknowledgement_error = None

    poll_after(hours=1)

    assert purchase.store_client.acknowledged_transaction_ids == ["token"]


def test_slow_poll_does_not_overwrite_a_newer_state(account, purchase, clock, call_service):
    old_state = purchase.store_client.fetch_subscription(purchase.transaction_id)
    old_snapshot = StoreSnapshot(purchase.store, clock.get_current_time(), old_state)
    clock.advance_time(seconds=1)
    purchase.update_state(plan=Plan.PREMIUM_YEAR)
    purchase.submit_as(account)

    call_service(save_snapshot, old_snapshot, None)

    assert get_entitlement(account) == ("premium_year", "active")
