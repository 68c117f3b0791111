"""Generated audio for tests."""

import io

import av
import numpy as np

from app.core.audio import FULL_SCALE, LINE_SAMPLE_RATE, Audio, convert_db_to_ratio


def create_tone(
    duration_s: float,
    level_dbfs: float = -12,
    frequency: float = 440,
    sample_rate: int = LINE_SAMPLE_RATE,
) -> Audio:
    times = np.arange(round(duration_s * sample_rate)) / sample_rate
    amplitude = (FULL_SCALE - 1) * convert_db_to_ratio(level_dbfs)
    return Audio((amplitude * np.sin(2 * np.pi * frequency * times)).astype(np.int16), sample_rate)


def create_silence(duration_s: float) -> Audio:
    return Audio(np.zeros(round(duration_s * LINE_SAMPLE_RATE), np.int16), LINE_SAMPLE_RATE)


def concatenate_audio(*parts: Audio) -> Audio:
    return Audio(np.concatenate([part.samples for part in parts]), parts[0].sample_rate)


def get_dominant_frequency(audio: Audio) -> float:
    return int(np.abs(np.fft.rfft(audio.samples)).argmax()) / audio.duration_s


def encode_recording(audio: Audio, container_format: str = "ipod", codec: str = "aac") -> bytes:
    """Encode `audio` in 48 kHz stereo, as phones and browsers record it."""
    frame = av.AudioFrame.from_ndarray(audio.samples.reshape(1, -1), format="s16", layout="mono")
    frame.sample_rate = audio.sample_rate
    frame.pts = 0
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=48_000, layout="stereo")
        assert isinstance(stream, av.AudioStream)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
