"""After the beep, a message arrives exactly once."""

from gateway.media.pcm import count_bytes
from tests.support.gateway.audio import load_speech, quantize_audio
from tests.support.gateway.speech_call import SpeechCall, place_speech_call, start_speech_call
from tests.support.polling import wait_until


def test_restart_delivers_the_audio_recorded_before_sigkill(gateway, telephony_server):
    speech = load_speech(duration_s=30)
    with start_speech_call(gateway.sip_port, SpeechCall(speech)):
        gateway.wait_for_spooled_audio(duration_s=3)
        gateway.kill()

    gateway.start()

    recording = telephony_server.wait_for_recording()
    assert len(recording) >= count_bytes(duration_s=3)
    assert quantize_audio(speech).startswith(recording)


def test_upload_is_retried_until_the_api_accepts_it(gateway, telephony_server):
    speech = load_speech(duration_s=1)
    telephony_server.upload_status_code = 503
    place_speech_call(gateway.sip_port, SpeechCall(speech))
    wait_until(lambda: gateway.read_metric("spool_backlog") == 1)

    telephony_server.upload_status_code = 204

    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))
    assert wait_until(lambda: gateway.read_metric("spool_backlog") == 0)


def test_gateway_on_the_same_spool_leaves_a_call_in_progress_alone(start_gateway, telephony_server):
    gateway = start_gateway()
    start_gateway()
    speech = load_speech(duration_s=3)

    place_speech_call(gateway.sip_port, SpeechCall(speech))

    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))
    assert telephony_server.end_events == [{"has_recording": True}]
