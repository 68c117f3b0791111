"""Mono PCM audio and its levels."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

LINE_SAMPLE_RATE = 8000
FULL_SCALE = 32768
SILENCE_THRESHOLD_DBFS = -50
WAVEFORM_LENGTH = 48

TARGET_LOUDNESS_DBFS = -20
MAX_PEAK_DBFS = -1
# A higher gain would turn the noise floor of a faint recording into audible hiss.
MAX_GAIN_DB = 30
LOUDNESS_FRAME_DURATION_S = 0.02
# Frames this far below the loudest frame are pauses and do not count towards loudness.
LOUDNESS_GATE_DB = -25


@dataclass(frozen=True, eq=False)
class Audio:
    samples: NDArray[np.int16]
    sample_rate: int

    @property
    def duration_s(self) -> float:
        return len(self.samples) / self.sample_rate

    @property
    def peak(self) -> float:
        """Largest sample magnitude, as a fraction of full scale."""
        highest, lowest = self.samples.max(initial=0), self.samples.min(initial=0)
        return max(int(highest), -int(lowest)) / FULL_SCALE

    @property
    def is_silent(self) -> bool:
        return self.peak < convert_db_to_ratio(SILENCE_THRESHOLD_DBFS)

    def truncate(self, max_duration_s: float) -> "Audio":
        return Audio(self.samples[: round(max_duration_s * self.sample_rate)], self.sample_rate)


def convert_db_to_ratio(level_db: float) -> float:
    return float(10 ** (level_db / 20))


def compute_waveform(audio: Audio) -> list[int]:
    """Return `WAVEFORM_LENGTH` RMS levels from 0 to 100, relative to the highest of them."""
    if audio.is_silent:
        return [0] * WAVEFORM_LENGTH
    levels = _compute_rms_levels(audio, WAVEFORM_LENGTH)
    return [round(level) for level in 100 * levels / levels.max()]


def normalize_loudness(audio: Audio) -> Audio:
    """Apply one gain that brings speech to `TARGET_LOUDNESS_DBFS` without clipping."""
    if audio.is_silent:
        return audio
    frame_count = max(1, round(audio.duration_s / LOUDNESS_FRAME_DURATION_S))
    levels = _compute_rms_levels(audio, frame_count)
    speech_levels = levels[levels >= levels.max() * convert_db_to_ratio(LOUDNESS_GATE_DB)]
    loudness = float(np.sqrt(np.mean(speech_levels**2)))
    gain = min(
        convert_db_to_ratio(TARGET_LOUDNESS_DBFS) / loudness,
        convert_db_to_ratio(MAX_PEAK_DBFS) / audio.peak,
        convert_db_to_ratio(MAX_GAIN_DB),
    )
    return Audio(np.rint(audio.samples * gain).astype(np.int16), audio.sample_rate)


def _compute_rms_levels(audio: Audio, frame_count: int) -> NDArray[np.float64]:
    """Return the RMS of `frame_count` consecutive frames, as fractions of full scale."""
    frames = np.array_split((audio.samples / FULL_SCALE) ** 2, frame_count)
    return np.sqrt([frame.mean() if frame.size else 0.0 for frame in frames])
