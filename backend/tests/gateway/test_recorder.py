import errno
import io

import pytest

from gateway.media.pcm import count_bytes, generate_silence, generate_tone
from gateway.media.recorder import Recorder, StopReason

pytestmark = pytest.mark.anyio

# Each constant is what arrives in one second.
SOUND = generate_tone(frequency_hz=440, duration_s=1, level_dbfs=-20)
QUIET_SOUND = generate_tone(frequency_hz=440, duration_s=1, level_dbfs=-45)
LINE_NOISE = generate_tone(frequency_hz=50, duration_s=1, level_dbfs=-55)
NO_RTP = b""


class RecordingSession:
    """A recorder on a simulated clock."""

    def __init__(self, file):
        self._time_s = 0
        self.recorder = Recorder(file, max_duration_s=30, get_time=lambda: self._time_s)

    def receive_seconds(self, seconds):
        for pcm in seconds:
            self._time_s += 1
            self.recorder.append_audio(pcm)


class FullDiskFile(io.BytesIO):
    def write(self, _data):
        raise OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def path(tmp_path):
    return tmp_path / "recording.pcm"


@pytest.fixture
async def recording(path):
    with path.open("wb", buffering=0) as file:
        yield RecordingSession(file)


@pytest.mark.parametrize("silence", [LINE_NOISE, NO_RTP], ids=["line noise", "no RTP"])
async def test_recording_stops_after_10_s_of_silence(recording, silence):
    recording.receive_seconds([SOUND] + [silence] * 10)

    assert recording.recorder.stopped.result() == StopReason.SILENCE


async def test_quiet_sound_restarts_the_silence_timeout(recording):
    recording.receive_seconds([LINE_NOISE] * 9 + [QUIET_SOUND] + [LINE_NOISE] * 9)

    assert not recording.recorder.stopped.done()


async def test_recording_never_exceeds_the_maximum_duration(recording, path):
    recording.receive_seconds([SOUND] * 31)

    assert recording.recorder.finish_recording() == StopReason.MAX_DURATION
    assert path.stat().st_size == count_bytes(duration_s=30)


@pytest.mark.parametrize(("digit", "is_stopped"), [("#", True), ("*", False), ("5", False)])
async def test_only_the_pound_key_stops_the_recording(recording, digit, is_stopped):
    recording.recorder.handle_digit(digit)

    assert recording.recorder.stopped.done() is is_stopped


@pytest.mark.parametrize(
    ("seconds", "expected_audio"),
    [
        ([SOUND], SOUND),
        ([SOUND] + [LINE_NOISE] * 10, SOUND + LINE_NOISE * 2),
        ([SOUND] + [NO_RTP] * 3, SOUND + generate_silence(duration_s=2)),
        ([NO_RTP] * 3, b""),
    ],
    ids=["no pause", "long pause", "suppressed pause", "no audio"],
)
async def test_file_ends_with_at_most_2_s_of_the_final_pause(
    recording, path, seconds, expected_audio
):
    recording.receive_seconds(seconds)

    recording.recorder.finish_recording()

    assert path.read_bytes() == expected_audio


async def test_full_disk_stops_the_recording():
    recording = RecordingSession(FullDiskFile())

    recording.receive_seconds([SOUND])

    assert recording.recorder.finish_recording() == StopReason.WRITE_ERROR
