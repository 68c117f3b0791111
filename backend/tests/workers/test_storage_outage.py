from datetime import timedelta

import pytest

from app.services.job_execution import MAX_STORAGE_WAIT, run_job
from app.services.transcripts import TRANSCRIPTION_HANDLER


@pytest.mark.parametrize(
    ("job_age", "expected_state"), [(timedelta(0), "pending"), (MAX_STORAGE_WAIT, "failed")]
)
def test_unreadable_audio_fails_a_transcription_only_after_the_wait_for_the_storage(
    subscriber, telephony, integrations, clock, call_service, tmp_path, job_age, expected_state
):
    telephony.place_call(subscriber)
    [(_kind, job_id, _delay_s)] = integrations.job_queue.entries
    [audio_path] = (tmp_path / "audio").iterdir()
    audio_path.write_bytes(b"not decryptable")
    clock.advance_time(seconds=job_age.total_seconds())

    for _ in range(TRANSCRIPTION_HANDLER.max_attempt_count + 1):
        call_service(run_job, job_id, TRANSCRIPTION_HANDLER)
        clock.advance_time(minutes=1)

    assert subscriber.list_messages()[0]["transcript_state"] == expected_state
