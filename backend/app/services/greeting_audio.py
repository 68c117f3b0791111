"""Conversion of a recording or a text to audio that is ready for the telephone line."""

from app.core.audio import LINE_SAMPLE_RATE, Audio, normalize_loudness
from app.core.audio_codec import InvalidAudioError, decode_audio, resample_audio
from app.core.enums import Language
from app.core.errors import ErrorCode, InvalidInputError
from app.integrations.synthesis import UnspeakableTextError
from app.services.context import get_integrations

MIN_GREETING_DURATION_S = 0.5
MAX_GREETING_DURATION_S = 60
# The app stops its recorder from a timer, so a full-length recording overruns slightly.
RECORDER_OVERRUN_S = 1


def convert_recording(content: bytes) -> Audio:
    refused_duration_s = MAX_GREETING_DURATION_S + RECORDER_OVERRUN_S
    if not content:
        raise InvalidInputError(ErrorCode.AUDIO_EMPTY, "request body is empty")
    try:
        recording = decode_audio(content, LINE_SAMPLE_RATE, refused_duration_s)
    except InvalidAudioError as error:
        raise InvalidInputError(ErrorCode.INVALID_AUDIO, str(error)) from error
    if recording.duration_s >= refused_duration_s:
        raise _create_too_long_error()
    audio = recording.truncate(MAX_GREETING_DURATION_S)
    if audio.is_silent or audio.duration_s < MIN_GREETING_DURATION_S:
        raise InvalidInputError(
            ErrorCode.AUDIO_EMPTY, f"audio is silent or shorter than {MIN_GREETING_DURATION_S} s"
        )
    return normalize_loudness(audio)


def synthesize_greeting(text: str, language: Language) -> Audio:
    try:
        speech = get_integrations().synthesizer.synthesize_speech(text, language)
    except UnspeakableTextError as error:
        raise InvalidInputError(ErrorCode.UNSPEAKABLE_TEXT, str(error)) from error
    if speech.duration_s > MAX_GREETING_DURATION_S:
        raise _create_too_long_error()
    return normalize_loudness(resample_audio(speech, LINE_SAMPLE_RATE))


def _create_too_long_error() -> InvalidInputError:
    return InvalidInputError(
        ErrorCode.AUDIO_TOO_LONG, f"duration_s exceeds limit {MAX_GREETING_DURATION_S}"
    )
