"""The gateway's only audio format: 8 kHz mono signed 16-bit little-endian PCM."""

import io
import wave

import numpy as np

SAMPLE_RATE_HZ = 8000
SAMPLE_BYTES = 2
SAMPLE_TYPE = np.dtype("<i2")
FULL_SCALE = 32768
FRAME_DURATION_S = 0.02
FRAME_SAMPLES = round(SAMPLE_RATE_HZ * FRAME_DURATION_S)
FRAME_BYTES = FRAME_SAMPLES * SAMPLE_BYTES


class InvalidWavError(Exception):
    """The data is not a WAV file in the gateway's format."""


def count_bytes(duration_s: float) -> int:
    return round(duration_s * SAMPLE_RATE_HZ) * SAMPLE_BYTES


def convert_to_amplitude(level_dbfs: float) -> int:
    return round(FULL_SCALE * 10 ** (level_dbfs / 20))


def measure_peak(pcm: bytes) -> int:
    if not pcm:
        return 0
    samples = np.frombuffer(pcm, SAMPLE_TYPE)
    # On short arrays, argmax and argmin have less overhead than max and min.
    return max(samples.item(samples.argmax()), -samples.item(samples.argmin()))


def generate_silence(duration_s: float) -> bytes:
    return bytes(count_bytes(duration_s))


def generate_tone(frequency_hz: float, duration_s: float, level_dbfs: float) -> bytes:
    times_s = np.arange(round(duration_s * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ
    samples = convert_to_amplitude(level_dbfs) * np.sin(2 * np.pi * frequency_hz * times_s)
    return bytes(samples.astype(SAMPLE_TYPE))


def encode_wav(pcm: bytes) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_BYTES)
        writer.setframerate(SAMPLE_RATE_HZ)
        writer.writeframes(pcm)
    return buffer.getvalue()


def decode_wav(wav: bytes) -> bytes:
    try:
        with wave.open(io.BytesIO(wav), "rb") as reader:
            audio_format = (reader.getnchannels(), reader.getsampwidth(), reader.getframerate())
            pcm = reader.readframes(reader.getnframes())
    except (wave.Error, EOFError) as error:
        raise InvalidWavError("data is not a PCM WAV file") from error
    expected_format = (1, SAMPLE_BYTES, SAMPLE_RATE_HZ)
    if audio_format != expected_format:
        raise InvalidWavError(
            f"(channels, sample bytes, sample rate) is {audio_format}, expected {expected_format}"
        )
    return pcm


BEEP = generate_tone(frequency_hz=1000, duration_s=0.3, level_dbfs=-14)
