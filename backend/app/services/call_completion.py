"""Gives an answered call its outcome, from requests that may be repeated, late or reordered."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from app.core.audio import LINE_SAMPLE_RATE, Audio, compute_waveform
from app.core.audio_codec import InvalidAudioError, decode_audio, encode_m4a
from app.core.enums import CallAction, CallOutcome, JobKind, Resource
from app.core.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from app.integrations.storage import generate_audio_key
from app.models import Call, Message, db
from app.services.context import get_current_time, get_integrations
from app.services.job_scheduling import create_job
from app.services.notifications import queue_call_notification
from app.services.transactions import commit_changes, lock_profile
from app.services.usage import increment_message_count

MIN_RECORDING_DURATION_S = 2
MAX_RECORDING_DURATION_S = 120
# Longer than the longest greeting plus the longest recording.
STALE_CALL_AGE = timedelta(minutes=5)


def save_recording(call_id: UUID, content: bytes) -> None:
    call = _get_call(call_id)
    if call.action is not CallAction.RECORD:
        raise ConflictError(
            ErrorCode.RECORDING_NOT_ALLOWED, f"call_id={call_id} has action={call.action}"
        )
    if call.outcome is CallOutcome.MESSAGE:
        return
    # Release the connection while the audio is encoded and stored.
    db.session.commit()

    try:
        audio = decode_audio(content, LINE_SAMPLE_RATE, MAX_RECORDING_DURATION_S)
    except InvalidAudioError as error:
        raise InvalidInputError(ErrorCode.INVALID_AUDIO, str(error)) from error
    if audio.duration_s < MIN_RECORDING_DURATION_S or audio.is_silent:
        _finish_without_message(call)
    else:
        _finish_with_message(call, audio)


def end_call(call_id: UUID, *, has_recording: bool) -> None:
    """A call with a recording stays in progress until `save_recording` receives it."""
    call = _get_call(call_id)
    if not (has_recording and call.action is CallAction.RECORD):
        _finish_without_message(call)


def close_stale_calls() -> None:
    """Finish the calls whose end was never reported, which releases their quota slots."""
    stale_calls = db.session.scalars(
        select(Call).where(
            Call.outcome.is_(None), Call.started_at < get_current_time() - STALE_CALL_AGE
        )
    ).all()
    for call in stale_calls:
        _finish_without_message(call)


def add_message(call: Call, audio_key: str, audio: Audio) -> Message:
    """Add the message of `call` to the current transaction, and count it towards the quota."""
    message = Message(
        user_id=call.user_id,
        call_id=call.id,
        started_at=call.started_at,
        identified_number=call.identified_number,
        audio_key=audio_key,
        duration_s=round(audio.duration_s),
        waveform=compute_waveform(audio),
    )
    db.session.add(message)
    increment_message_count(call)
    return message


def _get_call(call_id: UUID) -> Call:
    call = db.session.get(Call, call_id)
    if call is None:
        raise NotFoundError(f"Call id={call_id} does not exist")
    return call


def _lock_call(call: Call) -> None:
    lock_profile(call.user_id)
    db.session.refresh(call)


def _finish_without_message(call: Call) -> None:
    _lock_call(call)
    if call.outcome is not None:
        db.session.commit()
    elif call.action is CallAction.RECORD:
        _commit_outcome(call, CallOutcome.HUNG_UP)
    else:
        _commit_outcome(call, CallOutcome.ALERT_ONLY)


def _finish_with_message(call: Call, audio: Audio) -> None:
    # The audio is durable before its row exists. `purge_deleted_audio` removes it if none follows.
    audio_key = generate_audio_key()
    get_integrations().audio_storage.save_audio(audio_key, encode_m4a(audio))

    _lock_call(call)
    if call.outcome is CallOutcome.MESSAGE:
        db.session.commit()
        return
    add_message(call, audio_key, audio)
    create_job(JobKind.TRANSCRIPTION, call.user_id, call_id=call.id)
    _commit_outcome(call, CallOutcome.MESSAGE)


def _commit_outcome(call: Call, outcome: CallOutcome) -> None:
    call.outcome = outcome
    queue_call_notification(call)
    commit_changes(call.user_id, Resource.CALLS, Resource.MESSAGES, Resource.ME)
