from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from app.services.call_completion import close_stale_calls
from tests.support.audio import concatenate_audio, create_silence, create_tone
from tests.support.clients import get_error

XML_BODY = b'<?xml version="1.0"?><Error><Code>AccessDenied</Code></Error>'


@pytest.fixture
def call_id(subscriber, telephony):
    subscriber.register_push_token()
    return telephony.start_call(subscriber)["call_id"]


@pytest.mark.parametrize(
    ("audio", "expected_outcome"),
    [
        pytest.param(create_silence(0), "hung_up", id="empty"),
        pytest.param(create_tone(1.99), "hung_up", id="under_two_seconds"),
        pytest.param(create_silence(10), "hung_up", id="digital_silence"),
        pytest.param(create_tone(3, level_dbfs=-55), "hung_up", id="line_noise"),
        pytest.param(create_tone(2), "message", id="two_seconds"),
        pytest.param(create_tone(3, level_dbfs=-42), "message", id="attenuated"),
        pytest.param(
            concatenate_audio(create_tone(0.3), create_silence(3)), "message", id="one_word"
        ),
    ],
)
def test_recording_is_kept_only_if_long_enough_and_audible(
    subscriber, telephony, call_id, audio, expected_outcome
):
    telephony.upload_recording(call_id, audio)

    assert subscriber.list_outcomes() == [expected_outcome]


def test_recording_is_truncated_at_two_minutes(subscriber, telephony, call_id):
    telephony.upload_recording(call_id, create_tone(125))

    assert subscriber.list_messages()[0]["duration_s"] == 120


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(XML_BODY, (422, "invalid_audio"), id="xml"),
        pytest.param(b"", (422, "invalid_audio"), id="empty"),
        pytest.param(
            b"RIFF\x24\x00\x00\x00WAVEfmt ", (422, "invalid_audio"), id="truncated_header"
        ),
        pytest.param(bytes(5_000_000), (413, "body_too_large"), id="oversized"),
    ],
)
def test_malformed_recording_is_refused_and_not_stored(
    telephony, call_id, integrations, content, expected_error
):
    assert get_error(telephony.upload_content(call_id, content)) == expected_error
    assert list(integrations.audio_storage.list_audio()) == []


def test_valid_recording_is_accepted_after_a_refused_one(subscriber, telephony, call_id):
    telephony.upload_content(call_id, XML_BODY)

    telephony.upload_recording(call_id)

    [message] = subscriber.list_messages()
    assert subscriber.get(f"/messages/{message['id']}/audio").status_code == 200


def test_recording_of_an_unknown_call_is_not_found(telephony):
    assert get_error(telephony.upload_recording(uuid4())) == (404, "not_found")


def test_concurrent_duplicate_uploads_count_once(subscriber, telephony, call_id, run_jobs, pushes):
    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(telephony.upload_recording, [call_id] * 2))
    run_jobs()

    assert [response.status_code for response in responses] == [204, 204]
    assert len(subscriber.list_messages()) == len(pushes) == 1
    assert subscriber.get_me()["usage"]["full_messages"] == 1


def test_end_event_may_precede_the_recording(subscriber, telephony, call_id, run_jobs, pushes):
    telephony.end_call(call_id, has_recording=True)
    run_jobs()

    telephony.upload_recording(call_id)
    run_jobs()

    assert subscriber.list_outcomes() == [push["data"]["kind"] for push in pushes] == ["message"]


def test_repeated_end_event_sends_one_push(telephony, call_id, run_jobs, pushes):
    for _ in range(2):
        telephony.end_call(call_id)
        run_jobs()

    assert len(pushes) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_outcomes"), [(4, []), (6, ["hung_up"])])
def test_call_without_an_end_event_is_closed_once_stale(
    subscriber, call_id, clock, call_service, elapsed_minutes, expected_outcomes
):
    clock.advance_time(minutes=elapsed_minutes)

    call_service(close_stale_calls)

    assert subscriber.list_outcomes() == expected_outcomes


def test_late_recording_replaces_the_missed_call_notification(
    telephony, call_id, clock, call_service, run_jobs, pushes
):
    clock.advance_time(hours=1)
    call_service(close_stale_calls)
    run_jobs()

    telephony.upload_recording(call_id)
    run_jobs()

    notifications = [(push["data"]["kind"], push["data"]["notification_id"]) for push in pushes]
    assert notifications == [("missed_call", call_id), ("message", call_id)]
