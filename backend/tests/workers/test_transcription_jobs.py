import pytest

from app.services.job_scheduling import requeue_stale_jobs


def get_message(subscriber):
    [message] = subscriber.list_messages()
    return subscriber.get(f"/messages/{message['id']}").json


def test_message_is_listed_before_its_transcript(subscriber, telephony):
    telephony.place_call(subscriber)

    assert get_message(subscriber)["transcript_state"] == "pending"


def test_transcript_has_word_times_and_spoken_numbers(
    subscriber, telephony, integrations, run_jobs
):
    integrations.transcriber.text = "Chiama tre tre tre cinque cinque cinque zero uno due tre."
    telephony.place_call(subscriber)

    run_jobs()

    assert get_message(subscriber)["words"] == [
        {"text": "Chiama", "start_ms": 0, "phone_number": None},
        {"text": "333 555 0123.", "start_ms": 500, "phone_number": "+393335550123"},
    ]


def test_finished_transcript_is_announced(subscriber, telephony, integrations, run_jobs):
    telephony.place_call(subscriber)
    integrations.event_publisher.changed_resources.clear()

    run_jobs()

    assert "messages" in integrations.event_publisher.changed_resources


def test_audio_without_words_is_skipped(subscriber, telephony, integrations, run_jobs):
    integrations.transcriber.text = ""
    telephony.place_call(subscriber)

    run_jobs()

    assert get_message(subscriber)["transcript_state"] == "skipped"


def test_second_retry_can_succeed(subscriber, telephony, integrations, run_jobs):
    integrations.transcriber.failure_count = 2
    telephony.place_call(subscriber)

    run_jobs()

    assert get_message(subscriber)["transcript_state"] == "done"


def test_transcription_fails_after_two_retries_and_audio_still_plays(
    subscriber, telephony, integrations, run_jobs
):
    integrations.transcriber.failure_count = 10
    telephony.place_call(subscriber)

    run_jobs()

    message = get_message(subscriber)
    assert (message["transcript_state"], integrations.transcriber.attempt_count) == ("failed", 3)
    assert subscriber.get(f"/messages/{message['id']}/audio").status_code == 200


def test_deleted_message_is_not_transcribed(subscriber, telephony, integrations, run_jobs):
    telephony.place_call(subscriber)
    subscriber.delete(f"/messages/{get_message(subscriber)['id']}")

    run_jobs()

    assert integrations.transcriber.attempt_count == 0


def test_duplicate_delivery_runs_the_job_once(subscriber, telephony, integrations, run_jobs):
    telephony.place_call(subscriber)
    integrations.job_queue.entries *= 2

    run_jobs()

    assert integrations.transcriber.attempt_count == 1


@pytest.mark.parametrize(("elapsed_s", "expected_state"), [(5, "pending"), (20, "done")])
def test_job_that_missed_the_queue_is_requeued_once_stale(
    subscriber, telephony, integrations, clock, call_service, run_jobs, elapsed_s, expected_state
):
    integrations.job_queue.is_available = False
    telephony.place_call(subscriber)
    integrations.job_queue.is_available = True
    clock.advance_time(seconds=elapsed_s)

    call_service(requeue_stale_jobs)
    run_jobs()

    assert get_message(subscriber)["transcript_state"] == expected_state


def test_retry_command_transcribes_failed_messages(
    app, subscriber, telephony, integrations, run_jobs
):
    integrations.transcriber.failure_count = 3
    telephony.place_call(subscriber)
    run_jobs()

    result = app.test_cli_runner().invoke(args=["transcripts", "retry"])
    run_jobs()

    assert "Queued transcriptions: 1" in result.output
    assert get_message(subscriber)["transcript_state"] == "done"
