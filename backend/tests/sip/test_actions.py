"""The three decisions of the API: reject, play and record."""

import pytest

from gateway.calls import PROMPT_PADDING
from gateway.media.pcm import BEEP, generate_silence
from tests.support.gateway.audio import PCMA, PCMU, encode_g711, load_speech, quantize_audio
from tests.support.gateway.scenario import (
    create_sdp,
    exchange_invite,
    receive_bye,
    send_bye,
    stream_audio,
)
from tests.support.gateway.speech_call import SpeechCall, place_speech_call
from tests.support.gateway.telephony_server import PROMPT
from tests.support.polling import wait_until


def test_rejected_call_is_declined_without_an_answer(gateway, telephony_server, run_sipp):
    telephony_server.decision = {"action": "reject", "prompt_key": None, "max_duration_s": 0}

    run_sipp(gateway, exchange_invite(status_code=603))

    assert telephony_server.wait_for_end_event() == {"has_recording": False}


def test_play_sends_the_prompt_without_a_beep_and_hangs_up(
    gateway, telephony_server, run_sipp, peer
):
    telephony_server.decision["action"] = "play"

    run_sipp(gateway, exchange_invite(create_sdp(peer.port)), receive_bye())

    assert telephony_server.wait_for_end_event() == {"has_recording": False}
    assert wait_until(lambda: peer.has_received(PROMPT + PROMPT_PADDING))
    assert not peer.has_received(BEEP)


def test_fallback_replaces_an_unavailable_prompt(gateway, telephony_server, run_sipp, peer):
    keys = {"prompt_key": "unavailable", "fallback_prompt_key": "greeting"}
    telephony_server.decision |= {"action": "play", **keys}

    run_sipp(gateway, exchange_invite(create_sdp(peer.port)), receive_bye())

    assert wait_until(lambda: peer.has_received(PROMPT))


def test_call_that_the_api_did_not_store_has_no_end_event(gateway, telephony_server, run_sipp):
    telephony_server.decision |= {"action": "play", "call_id": None}

    run_sipp(gateway, exchange_invite(), receive_bye())
    gateway.process.terminate()
    gateway.process.wait()

    assert telephony_server.end_events == []


@pytest.mark.parametrize("payload_type", [PCMA, PCMU], ids=["PCMA", "PCMU"])
def test_record_plays_prompt_and_beep_then_stores_the_exact_samples(
    gateway, telephony_server, payload_type
):
    speech = load_speech(duration_s=3)

    peer = place_speech_call(gateway.sip_port, SpeechCall(speech, payload_type=payload_type))

    assert {item.packet.payload_type for item in peer.received} == {payload_type}
    assert peer.has_received(PROMPT + generate_silence(duration_s=0.2) + BEEP)
    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech, payload_type))
    assert telephony_server.end_events == [{"has_recording": True}]


@pytest.mark.usefixtures("long_greeting")
def test_hang_up_during_the_greeting_leaves_no_recording(gateway, telephony_server, run_sipp):
    g711_audio = encode_g711(load_speech(duration_s=1))

    run_sipp(gateway, exchange_invite(), stream_audio(1), send_bye(), g711_audio=g711_audio)

    assert telephony_server.wait_for_end_event() == {"has_recording": False}
    assert telephony_server.recordings == []
