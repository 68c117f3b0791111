"""Writes a caller's audio to a file as it arrives and detects the end of the message."""

import asyncio
import time
from collections.abc import Callable
from enum import StrEnum, auto
from typing import BinaryIO

import structlog

from gateway.media.pcm import convert_to_amplitude, count_bytes, measure_peak

STOP_DIGIT = "#"
SILENCE_TIMEOUT_S = 10
# Speech attenuated by 30 dB still peaks about 15 dB above this level.
SILENCE_PEAK = convert_to_amplitude(level_dbfs=-50)
MAX_TRAILING_SILENCE_S = 2

logger = structlog.get_logger()


class StopReason(StrEnum):
    DIGIT = auto()
    HANG_UP = auto()
    MAX_DURATION = auto()
    SILENCE = auto()
    WRITE_ERROR = auto()


class Recorder:
    def __init__(
        self, file: BinaryIO, max_duration_s: float, get_time: Callable[[], float] = time.monotonic
    ) -> None:
        self.stopped: asyncio.Future[StopReason] = asyncio.Future()
        self._file = file
        self._max_size = count_bytes(max_duration_s)
        self._get_time = get_time
        self._started_at = self._last_sound_at = get_time()
        self._written_size = 0
        self._size_at_last_sound = 0

    def append_audio(self, pcm: bytes) -> None:
        """Write `pcm` and check the limits. Empty `pcm` means that no RTP has arrived."""
        pcm = pcm[: self._max_size - self._written_size]
        try:
            self._written_size += self._file.write(pcm)
        except OSError as error:
            logger.error("recording_write_failed", error=str(error))
            self._request_stop(StopReason.WRITE_ERROR)
        now = self._get_time()
        if measure_peak(pcm) >= SILENCE_PEAK:
            self._last_sound_at = now
            self._size_at_last_sound = self._written_size
        if self._get_elapsed_size() >= self._max_size:
            self._request_stop(StopReason.MAX_DURATION)
        elif now - self._last_sound_at >= SILENCE_TIMEOUT_S:
            self._request_stop(StopReason.SILENCE)

    def handle_digit(self, digit: str) -> None:
        if digit == STOP_DIGIT:
            self._request_stop(StopReason.DIGIT)

    def finish_recording(self) -> StopReason:
        """End the file with the caller's final pause, cut to MAX_TRAILING_SILENCE_S.

        `truncate` also extends a file, which restores a pause during which the trunk sent no RTP.
        Without that pause, the API would drop a message of one word as too short.
        """
        self._request_stop(StopReason.HANG_UP)
        if self._written_size:
            trimmed_size = self._size_at_last_sound + count_bytes(MAX_TRAILING_SILENCE_S)
            self._file.truncate(min(self._get_elapsed_size(), trimmed_size, self._max_size))
        return self.stopped.result()

    def _get_elapsed_size(self) -> int:
        return max(self._written_size, count_bytes(self._get_time() - self._started_at))

    def _request_stop(self, reason: StopReason) -> None:
        if not self.stopped.done():
            self.stopped.set_result(reason)
