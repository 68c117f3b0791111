"""Real speech, and FFmpeg's G.711 codecs as a reference that is independent of the gateway's."""

from pathlib import Path
from typing import Literal, cast

import av
import numpy as np

from gateway.media.pcm import FRAME_BYTES, SAMPLE_RATE_HZ, SAMPLE_TYPE, count_bytes, decode_wav

PCMU = 0
PCMA = 8
FFMPEG_CODECS = {PCMU: "pcm_mulaw", PCMA: "pcm_alaw"}
# 64 s of Italian speech from Debian's package asterisk-core-sounds-it-wav.
SPEECH_PATH = Path("/usr/share/asterisk/sounds/it_IT_m_Carlo/demo-instruct.wav")


def load_speech(duration_s: float, gain_db: float = 0) -> bytes:
    pcm = decode_wav(SPEECH_PATH.read_bytes())[: count_bytes(duration_s)]
    samples = np.frombuffer(pcm, SAMPLE_TYPE) * 10 ** (gain_db / 20)
    return bytes(samples.astype(SAMPLE_TYPE))


def encode_g711(pcm: bytes, payload_type: int = PCMA) -> bytes:
    frame = av.AudioFrame.from_ndarray(np.frombuffer(pcm, np.int16).reshape(1, -1), layout="mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    return b"".join(bytes(packet) for packet in create_codec(payload_type, "w").encode(frame))


def decode_g711(payload: bytes, payload_type: int = PCMA) -> bytes:
    frames = create_codec(payload_type, "r").decode(av.Packet(payload))
    return b"".join(frame.to_ndarray().tobytes() for frame in frames)


def quantize_audio(pcm: bytes, payload_type: int = PCMA) -> bytes:
    """Return the exact samples that `pcm` has after a lossless trip over a G.711 line."""
    return decode_g711(encode_g711(pcm, payload_type), payload_type)


def find_changed_frames(expected_pcm: bytes, actual_pcm: bytes) -> set[int]:
    """Return the indexes of the frames of `expected_pcm` that `actual_pcm` alters or lacks."""
    return {
        offset // FRAME_BYTES
        for offset in range(0, len(expected_pcm), FRAME_BYTES)
        if not actual_pcm.startswith(expected_pcm[offset : offset + FRAME_BYTES], offset)
    }


def measure_similarity(expected_pcm: bytes, actual_pcm: bytes) -> float:
    """Return the best normalized correlation of `expected_pcm` with any part of `actual_pcm`."""
    expected = np.frombuffer(expected_pcm, SAMPLE_TYPE).astype(float)
    actual = np.frombuffer(actual_pcm, SAMPLE_TYPE).astype(float)
    if len(actual) < len(expected):
        return 0
    spectrum = np.fft.rfft(actual) * np.fft.rfft(expected, len(actual)).conj()
    offset = np.fft.irfft(spectrum, len(actual))[: len(actual) - len(expected) + 1].argmax()
    part = actual[offset : offset + len(expected)]
    return float(part @ expected / (np.linalg.norm(part) * np.linalg.norm(expected) or 1))


def create_codec(payload_type: int, mode: Literal["r", "w"]) -> av.AudioCodecContext:
    codec = cast(av.AudioCodecContext, av.CodecContext.create(FFMPEG_CODECS[payload_type], mode))
    codec.sample_rate = SAMPLE_RATE_HZ
    codec.layout = "mono"
    codec.format = "s16"
    return codec
