import pytest

from app.core.enums import SubscriptionStatus
from app.services.prompts import SystemPrompt
from tests.support.clients import get_error

CHECK_PATH = "/me/forwarding-check"


@pytest.fixture
def subscriber(create_subscriber):
    """A subscriber whose first check has just started."""
    subscriber = create_subscriber(forwarding_verified=False)
    subscriber.post(CHECK_PATH)
    return subscriber


def forward_call(telephony, subscriber, **fields):
    diverting_numbers = ["+390655500100", subscriber.phone_e164.removeprefix("+39")]
    return telephony.place_call(subscriber, diverting_numbers=diverting_numbers, **fields)


def get_state(subscriber):
    return subscriber.get(CHECK_PATH).json["state"]


def test_check_counts_down_from_two_minutes(subscriber, clock):
    clock.advance_time(seconds=30)

    assert subscriber.get(CHECK_PATH).json == {"state": "pending", "remaining_s": 90}


@pytest.mark.parametrize(("elapsed_s", "expected_state"), [(119, "passed"), (120, "failed")])
def test_forwarded_call_passes_the_check_within_two_minutes(
    subscriber, telephony, clock, elapsed_s, expected_state
):
    clock.advance_time(seconds=elapsed_s)

    forward_call(telephony, subscriber)

    assert get_state(subscriber) == expected_state
    assert subscriber.get_me()["forwarding_verified"] is (expected_state == "passed")


def test_direct_call_to_the_service_number_does_not_pass(subscriber, telephony):
    telephony.place_call(subscriber, caller_id=subscriber.phone_e164)

    assert get_state(subscriber) == "pending"


@pytest.mark.settings(trunk_sends_diversion=False)
def test_caller_number_counts_on_a_trunk_without_diversion_data(subscriber, telephony):
    telephony.place_call(subscriber, caller_id=subscriber.phone_e164)

    assert get_state(subscriber) == "passed"


def test_own_test_call_hears_a_confirmation_and_is_not_stored(subscriber, telephony):
    decision = forward_call(telephony, subscriber, caller_id=subscriber.phone_e164)

    assert (decision["prompt_key"], decision["call_id"]) == (
        SystemPrompt.FORWARDING_CONFIRMED.key,
        None,
    )


def test_other_caller_during_the_check_leaves_a_message(subscriber, telephony):
    forward_call(telephony, subscriber)

    assert subscriber.list_outcomes() == ["message"]


def test_repeated_check_needs_a_new_call(subscriber, telephony):
    forward_call(telephony, subscriber)

    assert subscriber.post(CHECK_PATH).json == {"state": "pending", "remaining_s": 120}


def test_check_requires_a_service_number(create_subscriber):
    response = create_subscriber(service_number=None).post(CHECK_PATH)

    assert get_error(response) == (409, "line_not_ready")


def test_profile_shows_the_time_of_the_last_forwarded_call(subscriber, telephony):
    forward_call(telephony, subscriber)

    assert subscriber.get_me()["last_forwarded_call_at"] == "2027-01-15T09:00:00Z"


@pytest.mark.parametrize("status", SubscriptionStatus)
def test_deactivation_resets_the_verification(create_subscriber, status):
    subscriber = create_subscriber(status=status)

    assert subscriber.delete("/me/forwarding").json["forwarding_verified"] is False
