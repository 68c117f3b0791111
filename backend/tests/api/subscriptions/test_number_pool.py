from concurrent.futures import ThreadPoolExecutor

import pytest

from app.core.enums import SubscriptionStatus
from app.services.subscriptions import refresh_subscriptions
from tests.support.purchases import POOL_NUMBERS, ScriptedPurchase


def is_number_available(account):
    return account.get("/subscription/availability").json["service_number_available"]


@pytest.fixture
def deleted_subscriber(subscriber):
    assert subscriber.delete("/me?forwarding_deactivated=true").status_code == 204
    return subscriber


def test_empty_pool_has_no_available_number(account):
    assert not is_number_available(account)


def test_imported_number_is_available(account, import_numbers):
    import_numbers(POOL_NUMBERS[0])

    assert is_number_available(account)


def test_own_number_counts_as_available(create_subscriber):
    assert is_number_available(create_subscriber(status=SubscriptionStatus.EXPIRED))


def test_purchase_assigns_a_number(account, import_numbers, create_purchase):
    import_numbers(*POOL_NUMBERS)

    assert create_purchase().submit_as(account).json["service_number"] == POOL_NUMBERS[0]


def test_plan_change_keeps_the_number(subscriber, import_numbers, create_purchase):
    import_numbers(*POOL_NUMBERS)

    response = create_purchase().submit_as(subscriber)

    assert response.json["service_number"] == subscriber.service_number


def test_concurrent_purchases_share_no_number(create_account, create_purchase, import_numbers):
    import_numbers(*POOL_NUMBERS)
    accounts = [create_account() for _ in range(6)]
    purchases = [create_purchase(str(index)) for index in range(6)]

    with ThreadPoolExecutor(len(accounts)) as executor:
        responses = list(executor.map(ScriptedPurchase.submit_as, purchases, accounts))

    numbers = [response.json["service_number"] for response in responses]
    assert sorted(filter(None, numbers)) == POOL_NUMBERS


@pytest.mark.usefixtures("purchase")
def test_import_serves_the_oldest_waiting_account_first(
    account, create_account, create_purchase, import_numbers, clock
):
    clock.advance_time(minutes=1)
    newer_account = create_account()
    create_purchase("1002").submit_as(newer_account)

    import_numbers(POOL_NUMBERS[0])

    assert account.get_me()["service_number"] == POOL_NUMBERS[0]
    assert newer_account.get_me()["service_number"] is None


def test_import_assigns_nothing_to_an_unpaid_account(account, import_numbers):
    import_numbers(*POOL_NUMBERS)

    assert account.get_me()["service_number"] is None


@pytest.mark.usefixtures("deleted_subscriber")
@pytest.mark.parametrize(("elapsed_days", "expected_availability"), [(89, False), (90, True)])
def test_released_number_is_quarantined_for_90_days(
    create_account, clock, elapsed_days, expected_availability
):
    clock.advance_time(days=elapsed_days)

    assert is_number_available(create_account()) is expected_availability


def test_call_to_a_released_number_restarts_its_quarantine(
    deleted_subscriber, create_account, telephony, clock
):
    clock.advance_time(days=80)
    telephony.start_call(deleted_subscriber)

    clock.advance_time(days=80)

    assert not is_number_available(create_account())


def test_call_to_a_never_assigned_number_leaves_it_available(account, import_numbers, telephony):
    import_numbers(POOL_NUMBERS[0])

    telephony.start_call(account, called_number=POOL_NUMBERS[0])

    assert is_number_available(account)


@pytest.mark.usefixtures("deleted_subscriber", "purchase")
def test_number_owed_to_a_waiting_account_is_not_available(create_account, clock):
    clock.advance_time(days=90)

    assert not is_number_available(create_account())


def test_number_that_leaves_quarantine_goes_to_a_waiting_account(
    deleted_subscriber, create_account, create_purchase, clock, call_service
):
    clock.advance_time(days=89)
    account = create_account()
    create_purchase().submit_as(account)
    clock.advance_time(days=1)

    call_service(refresh_subscriptions)

    assert account.get_me()["service_number"] == deleted_subscriber.service_number
