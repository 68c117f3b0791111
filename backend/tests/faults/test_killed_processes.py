"""A process gets SIGKILL while it holds a message."""

from datetime import timedelta

from tests.faults.calls import (
    RECOVERY_TIMEOUT_S,
    SPEECH_DURATION_S,
    assert_delivered_once,
    place_sip_call,
    stall_transcription,
    start_sip_call,
)
from tests.support.gateway.audio import load_speech
from tests.support.polling import wait_until


def kill_api_between_storage_and_commit(stack, subscriber):
    with stack.s3.stall_responses("PUT"):
        place_sip_call(stack, subscriber)
        wait_until(lambda: stack.s3.stalled_request_count)
        stack.telephony.kill()
    stack.telephony.restart()


def test_message_survives_a_gateway_killed_mid_recording(stack, subscriber):
    with start_sip_call(stack, subscriber, load_speech(duration_s=60)):
        stack.gateway.wait_for_spooled_audio(SPEECH_DURATION_S)
        stack.gateway.kill()

    stack.gateway.start()

    assert_delivered_once(stack, subscriber)


def test_message_survives_an_api_killed_mid_upload(stack, subscriber):
    kill_api_between_storage_and_commit(stack, subscriber)

    assert_delivered_once(stack, subscriber)


def test_purge_removes_only_the_audio_that_a_killed_api_left_without_a_row(stack, subscriber):
    earlier_keys = stack.s3.list_audio_keys()
    kill_api_between_storage_and_commit(stack, subscriber)
    [message] = wait_until(subscriber.list_messages, RECOVERY_TIMEOUT_S)
    orphan_keys = stack.s3.list_audio_keys() - earlier_keys - {message["audio_key"]}
    assert orphan_keys
    stack.s3.backdate_objects(timedelta(hours=2))

    stack.release.run_module("celery", "--app", "app.worker:celery", "call", "purge_deleted_audio")

    wait_until(lambda: orphan_keys.isdisjoint(stack.s3.list_audio_keys()))
    assert message["audio_key"] in stack.s3.list_audio_keys()


def test_message_survives_a_worker_killed_mid_transcription(stack, subscriber):
    with stall_transcription(stack, subscriber):
        stack.transcription_worker.kill()

    stack.transcription_worker.restart()

    assert_delivered_once(stack, subscriber)


def test_message_survives_a_pool_process_killed_mid_transcription(stack, subscriber):
    with stall_transcription(stack, subscriber):
        stack.transcription_worker.kill_children()

    assert_delivered_once(stack, subscriber)
