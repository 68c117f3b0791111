"""SIPp, the gateway, the real API and PostgreSQL together."""

import threading

import pytest
from werkzeug.serving import make_server

from app.core.audio import LINE_SAMPLE_RATE
from app.core.audio_codec import decode_audio
from gateway.media.pcm import decode_wav, encode_wav
from tests.support.gateway.audio import load_speech, measure_similarity
from tests.support.gateway.process import GatewayProcess
from tests.support.gateway.scenario import (
    CALLER_NUMBER,
    exchange_invite,
    send_bye,
)
from tests.support.gateway.speech_call import SpeechCall, place_speech_call
from tests.support.ports import LOOPBACK_HOST

MIN_AAC_SIMILARITY = 0.98
ANONYMOUS = '"Anonymous" <sip:anonymous@anonymous.invalid>;tag=1'


@pytest.fixture
def gateway(app, settings, tmp_path):
    server = make_server(LOOPBACK_HOST, 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    url = f"http://{LOOPBACK_HOST}:{server.port}"
    with GatewayProcess(url, settings.telephony_secret.get_secret_value(), tmp_path) as gateway:
        yield gateway
    server.shutdown()


@pytest.fixture
def leave_message(gateway):
    """Leave `speech` for a subscriber and return the peer that holds what the caller heard."""

    def leave(subscriber, speech, **fields):
        call = SpeechCall(speech, subscriber.service_number, **fields)
        peer = place_speech_call(gateway.sip_port, call)
        gateway.wait_for_log_event("call_delivered")
        return peer

    return leave


@pytest.fixture
def run_call(gateway, run_sipp):
    """Call a subscriber with the SIPp `steps` and return the call as the app lists it."""

    def run(subscriber, *steps, **options):
        run_sipp(gateway, *steps, called_numbers=[subscriber.service_number], **options)
        gateway.wait_for_log_event("call_delivered")
        (call,) = subscriber.list_calls()
        return call

    return run


def test_caller_hears_the_greeting_and_the_stored_audio_matches_the_speech(
    subscriber, leave_message
):
    speech = load_speech(duration_s=5)

    peer = leave_message(subscriber, speech)

    assert peer.has_received(decode_wav(subscriber.get("/greetings/system/audio").data))
    (message,) = subscriber.list_messages()
    content = subscriber.get(f"/messages/{message['id']}/audio").data
    stored_audio = decode_audio(content, LINE_SAMPLE_RATE, max_duration_s=120)
    assert measure_similarity(speech, stored_audio.samples.tobytes()) > MIN_AAC_SIMILARITY


def test_caller_hears_the_greeting_saved_for_that_caller(subscriber, leave_message):
    greeting_audio = load_speech(duration_s=3)
    rule = subscriber.post("/greetings", json={"kind": "caller", "target_number": CALLER_NUMBER})
    audio_path = f"/greetings/{rule.json['id']}/audio"
    subscriber.put(audio_path, data=encode_wav(greeting_audio), content_type="audio/wav")

    peer = leave_message(subscriber, load_speech(duration_s=0.1))

    assert measure_similarity(greeting_audio, peer.get_received_audio()) > 0.98


def test_message_is_delivered_when_diversion_names_the_service_number(subscriber, leave_message):
    headers = {"Diversion": f"<sip:{subscriber.service_number}@h>;reason=unconditional"}

    leave_message(subscriber, load_speech(duration_s=3), headers=headers)

    assert subscriber.list_outcomes() == ["message"]


def test_speech_without_a_bye_gives_one_message_and_one_push(
    subscriber, leave_message, run_jobs, pushes
):
    subscriber.register_push_token()

    leave_message(subscriber, load_speech(duration_s=5), sends_bye=False)
    run_jobs()

    assert len(subscriber.list_messages()) == 1
    assert [push["data"]["kind"] for push in pushes] == ["message"]


@pytest.mark.parametrize("phone_e164", ["+393335550100", "+390655500100"])
def test_either_number_of_a_diversion_list_passes_the_forwarding_check(
    create_subscriber, run_call, phone_e164
):
    subscriber = create_subscriber(phone_e164=phone_e164, forwarding_verified=False)
    subscriber.post("/me/forwarding-check")
    diversion = (
        '"Rossi, M"<sip:3335550100@h>;reason=USER-BUSY,<tel:+390655500100>;reason=unconditional'
    )

    run_call(subscriber, exchange_invite(headers={"Diversion": diversion}), send_bye())

    assert subscriber.get("/me/forwarding-check").json["state"] == "passed"


@pytest.mark.settings(trunk_number_format="international_without_plus")
def test_trunk_number_format_applies_to_both_numbers(gateway, subscriber, run_sipp):
    numbers = {"called_numbers": [subscriber.service_number[1:]], "caller_number": "33612345678"}

    run_sipp(gateway, exchange_invite(), send_bye(), **numbers)
    gateway.wait_for_log_event("call_delivered")

    (call,) = subscriber.list_calls()
    assert (call["caller_number"], call["is_foreign"]) == ("+33612345678", True)


@pytest.mark.parametrize(
    ("headers", "revealed_number"),
    [
        ({"Privacy": "id", "P-Asserted-Identity": f"<sip:{CALLER_NUMBER}@h>"}, CALLER_NUMBER),
        ({"Remote-Party-ID": f"<sip:{CALLER_NUMBER}@h>;privacy=full"}, CALLER_NUMBER),
        ({}, None),
    ],
    ids=["P-Asserted-Identity", "Remote-Party-ID", "no identity"],
)
def test_withheld_caller_is_revealed_if_the_trunk_asserts_a_number(
    subscriber, run_call, headers, revealed_number
):
    call = run_call(subscriber, exchange_invite(headers={"From": ANONYMOUS, **headers}), send_bye())

    assert (call["caller_withheld"], call["revealed_number"]) == (True, revealed_number)


def test_blocked_caller_is_declined(subscriber, run_call):
    subscriber.post("/blocks", json={"number_e164": "+390255500911", "reason": "spam"})

    call = run_call(subscriber, exchange_invite(status_code=603), caller_number="00390255500911")

    assert call["outcome"] == "blocked"
