"""When the gateway answers 503, so that the trunk fails over, and how it starts and stops."""

import pytest

from tests.support.gateway.audio import load_speech, quantize_audio
from tests.support.gateway.scenario import exchange_invite, receive_response, send_bye, send_request
from tests.support.gateway.speech_call import SpeechCall, start_speech_call

REFUSED_INVITE = exchange_invite(status_code=503)


def test_call_gets_503_when_the_api_is_unreachable(gateway, telephony_server, run_sipp):
    telephony_server.stop_listening()

    run_sipp(gateway, REFUSED_INVITE)

    assert gateway.read_metric("refused_calls_total", reason="api_unavailable") == 1


def test_call_gets_503_when_the_decision_times_out(start_gateway, telephony_server, run_sipp):
    gateway = start_gateway(DECISION_TIMEOUT_S=0.2)
    telephony_server.decision_allowed.clear()

    run_sipp(gateway, REFUSED_INVITE)

    assert gateway.read_metric("refused_calls_total", reason="api_unavailable") == 1


def test_call_with_an_unusable_prompt_gets_503_and_is_ended(gateway, telephony_server, run_sipp):
    telephony_server.prompts["greeting"] = b"<html/>"

    run_sipp(gateway, REFUSED_INVITE)

    assert telephony_server.wait_for_end_event() == {"has_recording": False}


def test_call_gets_503_when_the_spool_is_unwritable(gateway, run_sipp):
    (gateway.spool_directory / "pending").rmdir()

    run_sipp(gateway, REFUSED_INVITE)

    assert gateway.read_metric("refused_calls_total", reason="resource_unavailable") == 1


@pytest.mark.usefixtures("long_greeting")
def test_call_gets_503_at_the_call_limit(start_gateway, run_sipp):
    gateway = start_gateway(MAX_CALLS=1)
    run_sipp(gateway, exchange_invite())

    run_sipp(gateway, REFUSED_INVITE)

    assert gateway.read_metric("refused_calls_total", reason="call_limit") == 1


@pytest.mark.usefixtures("long_greeting")
def test_ended_call_no_longer_counts_towards_the_limit(start_gateway, telephony_server, run_sipp):
    gateway = start_gateway(MAX_CALLS=1)
    run_sipp(gateway, exchange_invite(), send_bye())
    telephony_server.wait_for_end_event()

    run_sipp(gateway, exchange_invite())

    assert gateway.read_metric("active_calls") == 1


def test_sigterm_finishes_the_call_in_progress(gateway, telephony_server):
    speech = load_speech(duration_s=3)

    with start_speech_call(gateway.sip_port, SpeechCall(speech)) as (sipp, _peer):
        gateway.process.terminate()
        sipp.wait_for_success()

    assert gateway.process.wait() == 0
    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))


@pytest.mark.usefixtures("long_greeting")
@pytest.mark.parametrize(
    "steps",
    [REFUSED_INVITE, send_request("OPTIONS") + receive_response(503)],
    ids=["INVITE", "OPTIONS"],
)
def test_draining_gateway_answers_503(gateway, run_sipp, steps):
    run_sipp(gateway, exchange_invite())
    gateway.process.terminate()
    gateway.wait_for_log_event("gateway_draining")

    sipp = run_sipp(gateway, steps)

    assert sipp.list_received_messages("503 Service Unavailable")


def test_port_in_use_stops_start_up_with_the_name_of_the_setting(gateway, start_gateway):
    with pytest.raises(ChildProcessError, match=f"SIP_PORT={gateway.sip_port}"):
        start_gateway(SIP_PORT=gateway.sip_port)
