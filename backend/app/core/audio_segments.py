"""Splitting of long audio at pauses in speech."""

from collections.abc import Iterator
from itertools import groupby

import webrtcvad

from app.core.audio import Audio

VAD_FRAME_DURATION_S = 0.03
# The highest of the modes 0 to 3, which classifies line noise as a pause most readily.
VAD_AGGRESSIVENESS = 3
MIN_SEGMENT_DURATION_S = 1


def split_at_pauses(audio: Audio, max_duration_s: float) -> Iterator[Audio]:
    """Yield consecutive segments of at most `max_duration_s` that add up to `audio`."""
    remainder = audio
    while remainder.duration_s > max_duration_s:
        window_duration_s = min(max_duration_s, remainder.duration_s - MIN_SEGMENT_DURATION_S)
        split_index = _find_split_index(remainder.truncate(window_duration_s))
        yield Audio(remainder.samples[:split_index], audio.sample_rate)
        remainder = Audio(remainder.samples[split_index:], audio.sample_rate)
    yield remainder


def _find_split_index(window: Audio) -> int:
    """Return the middle of the longest pause in the second half of `window`, else its end."""
    detector = webrtcvad.Vad(VAD_AGGRESSIVENESS)
    sample_count = len(window.samples)
    frame_length = round(VAD_FRAME_DURATION_S * window.sample_rate)

    def is_speech(start_index: int) -> bool:
        frame = window.samples[start_index : start_index + frame_length]
        return bool(detector.is_speech(frame.tobytes(), window.sample_rate))

    start_indexes = range(sample_count // 2, sample_count - frame_length + 1, frame_length)
    pauses = [list(run) for has_speech, run in groupby(start_indexes, is_speech) if not has_speech]
    if not pauses:
        return sample_count
    longest_pause = max(pauses, key=len)
    return longest_pause[len(longest_pause) // 2]
