"""Speech recognition with a NeMo transducer on sherpa-onnx."""

from collections.abc import Sequence
from functools import cached_property
from pathlib import Path
from typing import Protocol

from sherpa_onnx import OfflineRecognizer

from app.core.audio import FULL_SCALE, Audio, normalize_loudness
from app.core.audio_codec import resample_audio
from app.core.audio_segments import split_at_pauses
from app.core.transcript import TranscribedWord

TRANSCRIPTION_SAMPLE_RATE = 16_000
# The memory of the model's attention grows with the square of the input duration.
MAX_SEGMENT_DURATION_S = 20


class Transcriber(Protocol):
    def transcribe_audio(self, audio: Audio) -> list[TranscribedWord]:
        """Return the words of `audio` in order; the list is empty if it has none."""


class SherpaTranscriber:
    """Loads the model on first use, so only a process that transcribes holds it in memory."""

    def __init__(self, model_directory: Path) -> None:
        self._model_directory = model_directory

    def transcribe_audio(self, audio: Audio) -> list[TranscribedWord]:
        model_input = normalize_loudness(resample_audio(audio, TRANSCRIPTION_SAMPLE_RATE))
        words: list[TranscribedWord] = []
        offset_s = 0.0
        for segment in split_at_pauses(model_input, MAX_SEGMENT_DURATION_S):
            if not segment.is_silent:
                words += self._transcribe_segment(segment, offset_s)
            offset_s += segment.duration_s
        return words

    def _transcribe_segment(self, segment: Audio, offset_s: float) -> list[TranscribedWord]:
        stream = self._recognizer.create_stream()
        stream.accept_waveform(segment.sample_rate, segment.samples / FULL_SCALE)
        self._recognizer.decode_stream(stream)
        return _join_tokens(stream.result.tokens, stream.result.timestamps, offset_s)

    @cached_property
    def _recognizer(self) -> OfflineRecognizer:
        return OfflineRecognizer.from_transducer(
            encoder=self._get_model_path("encoder.onnx"),
            decoder=self._get_model_path("decoder.onnx"),
            joiner=self._get_model_path("joiner.onnx"),
            tokens=self._get_model_path("tokens.txt"),
            sample_rate=TRANSCRIPTION_SAMPLE_RATE,
            model_type="nemo_transducer",
        )

    def _get_model_path(self, file_name: str) -> str:
        """Return the absolute path of a model file, or raise `FileNotFoundError`."""
        return str((self._model_directory / file_name).resolve(strict=True))


def _join_tokens(
    tokens: Sequence[str], timestamps_s: Sequence[float], offset_s: float
) -> list[TranscribedWord]:
    """Join subword tokens into words. A token with a leading space starts a word."""
    words: list[TranscribedWord] = []
    for token, timestamp_s in zip(tokens, timestamps_s, strict=True):
        if token.startswith(" ") or not words:
            words.append(TranscribedWord(token.strip(), round((offset_s + timestamp_s) * 1000)))
        else:
            words[-1] = TranscribedWord(words[-1].text + token, words[-1].start_ms)
    return [word for word in words if word.text]
