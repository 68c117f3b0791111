from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete

from app.core.audio import LINE_SAMPLE_RATE
from app.core.audio_codec import decode_audio
from app.core.enums import SubscriptionStatus
from app.models import Profile
from app.services.prompts import SystemPrompt
from tests.support.clients import get_error
from tests.support.races import commit_during_request

NOT_AVAILABLE = {
    "call_id": None,
    "action": "play",
    "prompt_key": SystemPrompt.NOT_AVAILABLE.key,
    "fallback_prompt_key": None,
    "max_duration_s": 120,
}


def test_call_is_recorded_after_the_system_greeting(subscriber, telephony):
    decision = telephony.start_call(subscriber)

    assert (decision["action"], decision["prompt_key"]) == ("record", SystemPrompt.GREETING.key)


def test_call_in_progress_is_not_listed(subscriber, telephony):
    telephony.start_call(subscriber)

    assert subscriber.list_calls() == []


def test_expired_line_plays_not_available_and_stores_no_call(create_subscriber, telephony):
    subscriber = create_subscriber(status=SubscriptionStatus.EXPIRED)

    assert telephony.start_call(subscriber) == NOT_AVAILABLE


@pytest.mark.parametrize("called_number", ["+390255509999", "s", ""])
def test_unassigned_number_plays_not_available(subscriber, telephony, called_number):
    assert telephony.start_call(subscriber, called_number=called_number) == NOT_AVAILABLE


def test_call_during_an_account_deletion_plays_not_available(app, subscriber, telephony):
    decision = commit_during_request(app, delete(Profile), lambda: telephony.start_call(subscriber))

    assert decision == NOT_AVAILABLE


def test_call_is_routed_by_called_number_only(subscriber, create_subscriber, telephony):
    impostor = create_subscriber(phone_e164=subscriber.phone_e164)

    telephony.place_call(subscriber, diverting_numbers=[subscriber.phone_e164])

    assert (subscriber.list_outcomes(), impostor.list_outcomes()) == (["message"], [])


def test_concurrent_duplicate_requests_get_one_decision(subscriber, telephony):
    def start_call(_index):
        return telephony.start_call(subscriber, provider_call_id="duplicate")

    with ThreadPoolExecutor(4) as executor:
        decisions = list(executor.map(start_call, range(4)))

    assert decisions == [decisions[0]] * 4


@pytest.mark.parametrize("prompt", SystemPrompt)
def test_system_prompt_is_audible_speech(telephony, prompt):
    content = telephony.get(f"/telephony/prompts/{prompt.key}").data

    audio = decode_audio(content, LINE_SAMPLE_RATE, 60)
    assert audio.duration_s > 2
    assert not audio.is_silent


def test_message_audio_is_not_served_as_a_prompt(subscriber, telephony):
    telephony.place_call(subscriber)
    [message] = subscriber.list_messages()

    response = telephony.get(f"/telephony/prompts/{message['audio_key']}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("prompt_key", ["unknown", "..", "%00", "..%5Csecret"])
def test_unknown_prompt_key_is_not_found(telephony, prompt_key):
    assert get_error(telephony.get(f"/telephony/prompts/{prompt_key}")) == (404, "not_found")
