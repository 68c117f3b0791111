from concurrent.futures import ThreadPoolExecutor

import pytest

from app.core.enums import Plan, SubscriptionStatus
from app.services.call_completion import close_stale_calls
from app.services.prompts import SystemPrompt
from tests.support.audio import create_silence
from tests.support.clients import get_error


@pytest.fixture
def subscriber(create_subscriber):
    return create_subscriber(Plan.BASIC_YEAR)


@pytest.fixture
def use_quota(subscriber, telephony, run_jobs):
    """Store `message_count` messages, then register the device that receives later pushes."""

    def use(message_count):
        for _ in range(message_count):
            telephony.place_call(subscriber)
        run_jobs()
        subscriber.register_push_token()

    return use


def get_message_count(subscriber):
    return subscriber.get_me()["usage"]["full_messages"]


def test_third_basic_call_becomes_a_full_message(
    subscriber, telephony, use_quota, run_jobs, pushes
):
    use_quota(2)

    decision = telephony.place_call(subscriber)
    run_jobs()

    [message] = [
        item for item in subscriber.list_messages() if item["call_id"] == decision["call_id"]
    ]
    assert message["transcript"] == "Ciao, richiamami appena puoi."
    assert subscriber.get(f"/messages/{message['id']}/audio").status_code == 200
    assert get_message_count(subscriber) == subscriber.get_me()["usage"]["message_limit"] == 3
    assert [push["data"]["message_id"] for push in pushes] == [message["id"]]


def test_fourth_basic_call_is_alert_only(
    subscriber, telephony, use_quota, run_jobs, pushes, integrations
):
    use_quota(3)

    decision = telephony.place_call(subscriber)
    run_jobs()

    assert (decision["action"], decision["prompt_key"]) == ("play", SystemPrompt.ALERT_ONLY.key)
    assert [call["id"] for call in subscriber.list_calls(outcome="alert_only")] == [
        decision["call_id"]
    ]
    assert len(list(integrations.audio_storage.list_audio())) == 3
    assert [push["data"]["kind"] for push in pushes] == ["missed_call"]


def test_recording_of_an_alert_only_call_is_refused(subscriber, telephony, use_quota):
    use_quota(3)
    call_id = telephony.start_call(subscriber)["call_id"]

    assert get_error(telephony.upload_recording(call_id)) == (409, "recording_not_allowed")


@pytest.mark.parametrize(
    ("before_midnight", "after_midnight"),
    [
        ("2027-01-15T23:59+01:00", "2027-01-16T00:01+01:00"),
        ("2027-03-28T21:59Z", "2027-03-28T22:01Z"),
        ("2027-10-31T22:30Z", "2027-10-31T23:01Z"),
    ],
)
def test_quota_resets_at_midnight_in_rome(
    create_subscriber, telephony, clock, before_midnight, after_midnight
):
    clock.set_time(before_midnight)
    clock.advance_time(hours=-20)
    subscriber = create_subscriber(Plan.BASIC_YEAR)
    for _ in range(3):
        telephony.place_call(subscriber)

    for call_time in (before_midnight, after_midnight):
        clock.set_time(call_time)
        telephony.place_call(subscriber)

    assert subscriber.list_outcomes()[:2] == ["message", "alert_only"]


def test_call_across_midnight_counts_for_the_day_it_started(subscriber, telephony, clock):
    clock.set_time("2027-01-15T23:59+01:00")
    call_id = telephony.start_call(subscriber)["call_id"]
    clock.advance_time(minutes=2)

    telephony.upload_recording(call_id)

    assert get_message_count(subscriber) == 0


def test_simultaneous_calls_share_the_last_slot(subscriber, telephony, use_quota):
    use_quota(2)

    with ThreadPoolExecutor(10) as executor:
        list(executor.map(telephony.place_call, [subscriber] * 10))

    assert sorted(subscriber.list_outcomes()) == ["alert_only"] * 9 + ["message"] * 3


def test_hang_up_during_the_greeting_sends_an_alert_and_uses_no_quota(
    subscriber, telephony, use_quota, run_jobs, pushes
):
    use_quota(2)

    telephony.end_call(telephony.start_call(subscriber)["call_id"])
    run_jobs()

    assert len(subscriber.list_calls(outcome="hung_up")) == 1
    assert get_message_count(subscriber) == 2
    assert [push["data"]["kind"] for push in pushes] == ["missed_call"]


def test_silent_recording_releases_its_slot(subscriber, telephony, use_quota):
    use_quota(2)

    telephony.place_call(subscriber, create_silence(10))

    assert telephony.start_call(subscriber)["action"] == "record"


def test_deleting_a_message_returns_no_slot(subscriber, telephony, use_quota):
    use_quota(3)

    subscriber.delete(f"/messages/{subscriber.list_messages()[0]['id']}")

    assert telephony.start_call(subscriber)["action"] == "play"


def test_late_fourth_recording_is_kept_and_the_counter_stays_at_three(
    subscriber, telephony, use_quota, clock, call_service
):
    late_call_id = telephony.start_call(subscriber)["call_id"]
    clock.advance_time(minutes=10)
    call_service(close_stale_calls)
    use_quota(3)

    telephony.upload_recording(late_call_id)

    assert (len(subscriber.list_messages()), get_message_count(subscriber)) == (4, 3)


@pytest.mark.parametrize("status", [SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE])
def test_premium_has_no_daily_limit(create_subscriber, telephony, status):
    subscriber = create_subscriber(Plan.PREMIUM_MONTH, status)

    for _ in range(4):
        telephony.place_call(subscriber)

    assert subscriber.list_outcomes() == ["message"] * 4
