"""Changes in the store reach the account alike by Apple's notification and by polling."""

from datetime import UTC, datetime

import pytest

from app.core.enums import Plan, SubscriptionStatus
from app.services.subscriptions import refresh_subscriptions
from tests.support.purchases import get_entitlement


@pytest.fixture(params=["notification", "poll"])
def report_change(request, purchase, client, clock, call_service):
    def report(**fields):
        purchase.update_state(**fields)
        clock.advance_time(days=1)
        if request.param == "notification":
            assert purchase.send_notification(client).status_code == 204
        else:
            call_service(refresh_subscriptions)

    return report


def test_renewal_extends_the_period(account, report_change):
    report_change(period_end=datetime(2027, 3, 15, tzinfo=UTC))

    assert account.get_me()["subscription"]["period_end"] == "2027-03-15T00:00:00Z"


def test_cancellation_disables_auto_renewal(account, report_change):
    report_change(auto_renews=False)

    assert account.get_me()["subscription"]["auto_renews"] is False


@pytest.mark.parametrize("plan", [Plan.PREMIUM_YEAR, Plan.BASIC_YEAR], ids=["upgrade", "downgrade"])
def test_plan_change_is_applied(account, report_change, plan):
    report_change(plan=plan)

    assert get_entitlement(account) == (plan, "active")


def test_failed_payment_starts_the_grace_period(account, report_change):
    report_change(status=SubscriptionStatus.GRACE)

    assert get_entitlement(account) == ("premium_month", "grace")


def test_refund_expires_the_subscription_before_its_period_ends(account, report_change):
    report_change(status=SubscriptionStatus.EXPIRED)

    assert get_entitlement(account) == ("premium_month", "expired")


def test_recovered_payment_reactivates_the_subscription(account, report_change):
    report_change(status=SubscriptionStatus.EXPIRED)

    report_change(status=SubscriptionStatus.ACTIVE)

    assert get_entitlement(account) == ("premium_month", "active")


def test_expiry_sends_one_push(account, report_change, run_jobs, pushes):
    account.register_push_token()

    report_change(status=SubscriptionStatus.GRACE)
    report_change(status=SubscriptionStatus.EXPIRED)
    report_change(status=SubscriptionStatus.EXPIRED)
    run_jobs()

    assert [push["data"]["kind"] for push in pushes] == ["subscription_expired"]


def test_renewal_cancels_an_unsent_expiry_push(account, report_change, run_jobs, pushes):
    account.register_push_token()
    report_change(status=SubscriptionStatus.EXPIRED)

    report_change(status=SubscriptionStatus.ACTIVE)
    run_jobs()

    assert pushes == []
