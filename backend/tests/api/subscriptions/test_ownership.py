from concurrent.futures import ThreadPoolExecutor

import pytest

from app.core.enums import Store
from tests.support.clients import get_error
from tests.support.purchases import get_entitlement


def test_transaction_of_another_account_is_refused(purchase, create_account):
    other_account = create_account()

    assert get_error(purchase.submit_as(other_account)) == (409, "transaction_in_use")
    assert get_entitlement(other_account) == ("none", "expired")


def test_transaction_is_reserved_for_the_account_that_it_names(
    account, create_account, create_purchase
):
    purchase = create_purchase(account_id=str(account.user_id).upper())

    assert get_error(purchase.submit_as(create_account())) == (409, "transaction_in_use")


@pytest.mark.parametrize(("owned_token", "other_token"), [("old", "new"), ("new", "old")])
def test_linked_tokens_belong_to_one_account(
    account, create_account, create_purchase, owned_token, other_token
):
    purchases = {
        "old": create_purchase("old", Store.GOOGLE),
        "new": create_purchase("new", Store.GOOGLE, replaced_transaction_id="old"),
    }
    purchases[owned_token].submit_as(account)

    response = purchases[other_token].submit_as(create_account())

    assert get_error(response) == (409, "transaction_in_use")


def test_concurrent_claims_give_a_transaction_to_one_account(create_account, create_purchase):
    accounts = [create_account() for _ in range(8)]

    with ThreadPoolExecutor(len(accounts)) as executor:
        responses = list(executor.map(create_purchase().submit_as, accounts))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_restore_claims_the_subscription_of_a_deleted_account(account, purchase, create_account):
    purchase.update_state(account_id=str(account.user_id))
    account.delete("/me?forwarding_deactivated=true")
    new_account = create_account()

    purchase.submit_as(new_account)

    assert get_entitlement(new_account) == ("premium_month", "active")


def test_subscription_moves_to_the_account_that_paid_last(account, purchase, create_account):
    new_account = create_account()
    purchase.update_state(account_id=str(new_account.user_id))

    purchase.submit_as(new_account)

    assert get_entitlement(new_account) == ("premium_month", "active")
    assert get_entitlement(account) == ("premium_month", "expired")
