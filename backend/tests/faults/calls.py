"""Ways to leave a message, and the state that must follow whatever has failed in between."""

from contextlib import contextmanager

from app.core.audio import LINE_SAMPLE_RATE
from app.core.audio_codec import decode_audio
from gateway.media.pcm import encode_wav
from tests.support.gateway.audio import load_speech, measure_similarity
from tests.support.gateway.speech_call import SpeechCall, place_speech_call, start_speech_call
from tests.support.polling import wait_until
from tests.support.production.clients import GatewayClient

SPEECH_DURATION_S = 3
SPEECH = load_speech(SPEECH_DURATION_S)
MIN_AAC_SIMILARITY = 0.98
RECOVERY_TIMEOUT_S = 120
# GET /me reports only today's usage, which is 0 if a test crosses midnight in Rome.
USAGE_QUERY = "SELECT full_messages FROM daily_usage JOIN profiles ON id = user_id WHERE email = %s"


def save_greeting(subscriber):
    """Record a default greeting and return the path of its audio."""
    rule = subscriber.call_endpoint("POST", "/greetings", json={"kind": "default"})
    audio_path = f"/greetings/{rule['id']}/audio"
    subscriber.call_endpoint("PUT", audio_path, data=encode_wav(SPEECH))
    return audio_path


def start_sip_call(stack, subscriber, speech=SPEECH):
    """Return a context manager that is entered after the beep."""
    return start_speech_call(stack.gateway.sip_port, SpeechCall(speech, subscriber.service_number))


def place_sip_call(stack, subscriber):
    place_speech_call(stack.gateway.sip_port, SpeechCall(SPEECH, subscriber.service_number))


def upload_message(stack, subscriber):
    """Leave a message at once, for faults that do not involve the gateway."""
    GatewayClient(stack).leave_message(subscriber.service_number, encode_wav(SPEECH))


@contextmanager
def stall_transcription(stack, subscriber):
    """Leave a message, and enter while a worker holds its job and waits for its audio."""
    with stack.s3.stall_responses("GET"):
        upload_message(stack, subscriber)
        wait_until(lambda: stack.s3.stalled_request_count, RECOVERY_TIMEOUT_S)
        yield


def wait_for_spool_backlog(stack):
    wait_until(lambda: stack.gateway.read_metric("spool_backlog"), RECOVERY_TIMEOUT_S)


def wait_until_idle(stack):
    """Wait until no spool file and no job is left that could still produce a duplicate."""
    wait_until(lambda: not stack.gateway.list_spool_files(), RECOVERY_TIMEOUT_S)
    stack.postgres.wait_for_condition("NOT EXISTS (SELECT FROM jobs)")


def assert_delivered_once(stack, subscriber):
    wait_until_idle(stack)

    messages = subscriber.list_messages()
    calls = subscriber.call_endpoint("GET", "/calls")["items"]
    assert [message["transcript_state"] for message in messages] == ["done"]
    assert [call["outcome"] for call in calls] == ["message"]
    assert stack.postgres.fetch_rows(USAGE_QUERY, subscriber.email) == [(1,)]
    assert subscriber.list_push_kinds() == ["message"]

    content = subscriber.send_request("GET", f"/messages/{messages[0]['id']}/audio").content
    audio = decode_audio(content, LINE_SAMPLE_RATE, max_duration_s=120)
    assert measure_similarity(SPEECH, audio.samples.tobytes()) > MIN_AAC_SIMILARITY
