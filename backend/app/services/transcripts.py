"""The transcription job."""

from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import ColumnElement, select, update

from app.core.audio_codec import decode_audio
from app.core.enums import JobKind, Resource, TranscriptState
from app.core.spoken_numbers import merge_spoken_numbers
from app.core.transcript import TranscriptWord
from app.integrations.transcription import TRANSCRIPTION_SAMPLE_RATE
from app.models import Job, Message, db
from app.services.call_completion import MAX_RECORDING_DURATION_S
from app.services.context import get_integrations
from app.services.job_execution import JobHandler
from app.services.job_scheduling import create_job
from app.services.transactions import commit_changes


def transcribe_recording(content: bytes) -> list[TranscriptWord]:
    audio = decode_audio(content, TRANSCRIPTION_SAMPLE_RATE, MAX_RECORDING_DURATION_S)
    return merge_spoken_numbers(get_integrations().transcriber.transcribe_audio(audio))


def transcribe_message(job: Job) -> None:
    audio_key = db.session.scalar(select(Message.audio_key).where(_is_pending(job)))
    # Release the connection while the model runs.
    db.session.commit()
    if audio_key is None:
        return
    words = transcribe_recording(get_integrations().audio_storage.load_audio(audio_key))
    _save_transcript(job, TranscriptState.DONE if words else TranscriptState.SKIPPED, words)


def mark_transcript_failed(job: Job) -> None:
    _save_transcript(job, TranscriptState.FAILED, words=[])


TRANSCRIPTION_HANDLER = JobHandler(
    run_attempt=transcribe_message, retry_delays_s=(2, 10), record_failure=mark_transcript_failed
)


def retry_failed_transcriptions() -> int:
    """Queue every failed transcription again and return their count."""
    is_failed = Message.transcript_state == TranscriptState.FAILED
    retry_count = 0
    for user_id in db.session.scalars(select(Message.user_id).where(is_failed).distinct()).all():
        call_ids = db.session.scalars(
            update(Message)
            .where(Message.user_id == user_id, is_failed)
            .values(transcript_state=TranscriptState.PENDING)
            .returning(Message.call_id)
        ).all()
        for call_id in call_ids:
            create_job(JobKind.TRANSCRIPTION, user_id, call_id=call_id)
        commit_changes(user_id, Resource.MESSAGES)
        retry_count += len(call_ids)
    return retry_count


def _is_pending(job: Job) -> ColumnElement[bool]:
    """False once the message is deleted, so a late result cannot restore its text."""
    return (Message.call_id == job.call_id) & (Message.transcript_state == TranscriptState.PENDING)


def _save_transcript(job: Job, state: TranscriptState, words: Sequence[TranscriptWord]) -> None:
    db.session.execute(
        update(Message)
        .where(_is_pending(job))
        .values(
            transcript_state=state,
            transcript=" ".join(word.text for word in words) or None,
            words=[asdict(word) for word in words],
        )
    )
    commit_changes(job.user_id, Resource.MESSAGES, Resource.CALLS)
