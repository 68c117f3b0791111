import pytest
from sqlalchemy import delete

from app.core.enums import Plan, SubscriptionStatus
from app.models import Profile
from tests.support.clients import get_error
from tests.support.races import commit_during_request


def update_line(subscriber, phone_number, network="tim"):
    return subscriber.put("/me/line", json={"phone_e164": phone_number, "network": network})


def test_usage_names_the_rome_day_and_its_end(subscriber, clock):
    clock.set_time("2027-03-27T23:30Z")

    usage = subscriber.get_me()["usage"]

    assert (usage["date"], usage["resets_at"]) == ("2027-03-28", "2027-03-28T22:00:00Z")


def test_usage_counts_the_calls_answered_today(subscriber, telephony, clock):
    telephony.place_call(subscriber)
    clock.advance_time(days=1)

    telephony.place_call(subscriber)
    telephony.end_call(telephony.start_call(subscriber)["call_id"])

    assert subscriber.get_me()["usage"]["answered_call_count"] == 2


@pytest.mark.settings(delayed_network="iliad")
def test_profile_names_the_delayed_network(subscriber):
    assert subscriber.get_me()["delayed_network"] == "iliad"


@pytest.mark.parametrize(
    "phone_number",
    [
        "333 555 0123",
        "0039 333-555-0123",
        "+39 (333) 5550123",
        "\u202a+39\xa0333\u2011555\u202f0123\u202c",
    ],
)
def test_mobile_number_is_normalized(subscriber, phone_number):
    assert update_line(subscriber, phone_number).json["phone_e164"] == "+393335550123"


@pytest.mark.parametrize(
    ("phone_number", "expected_code"),
    [
        ("333 555", "invalid_phone_number"),
        ("333 555 01ab", "invalid_phone_number"),
        ("02 5550 0911", "not_a_mobile_number"),
    ],
)
def test_unusable_mobile_number_is_refused(subscriber, phone_number, expected_code):
    assert get_error(update_line(subscriber, phone_number)) == (422, expected_code)


def test_new_mobile_number_resets_the_verification(subscriber):
    assert update_line(subscriber, "333 555 0123").json["forwarding_verified"] is False


def test_unchanged_line_stays_verified(subscriber):
    assert update_line(subscriber, subscriber.phone_e164).json["forwarding_verified"] is True


def test_line_can_be_set_before_the_first_purchase(create_subscriber):
    subscriber = create_subscriber(Plan.NONE, SubscriptionStatus.EXPIRED, service_number=None)

    assert update_line(subscriber, "333 555 0123", "iliad").json["network"] == "iliad"


def test_expired_account_cannot_change_its_line(create_subscriber):
    subscriber = create_subscriber(status=SubscriptionStatus.EXPIRED)

    assert get_error(update_line(subscriber, "333 555 0123")) == (403, "subscription_expired")


def test_preference_update_keeps_the_other_defaults(subscriber):
    subscriber.patch("/me/preferences", json={"notify_missed_calls": False})

    assert subscriber.get_me()["preferences"] == {
        "notify_messages": True,
        "notify_missed_calls": False,
        "reject_withheld": False,
        "reject_known_spam": False,
    }


def test_preference_update_cannot_set_other_profile_fields(subscriber):
    response = subscriber.patch("/me/preferences", json={"forwarding_verified": True})

    assert get_error(response) == (422, "validation_failed")


def test_preference_change_during_an_account_deletion_is_not_found(app, subscriber):
    response = commit_during_request(
        app,
        delete(Profile),
        lambda: subscriber.patch("/me/preferences", json={"reject_withheld": True}),
    )

    assert get_error(response) == (404, "not_found")
