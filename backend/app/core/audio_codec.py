"""Decoding, resampling and encoding of audio files."""

import io
import tempfile
import wave
from collections.abc import Iterable
from itertools import chain
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer

from app.core.audio import Audio

# Playlist demuxers such as hls and concat open the files and URLs that their input names.
ALLOWED_DEMUXERS = "wav,mp4,webm,ogg"
# The lower bound also limits how many samples one frame of an upload can be resampled to.
ALLOWED_SAMPLE_RATES = range(8000, 192_001)

M4A_SAMPLE_RATE = 16_000
M4A_BIT_RATE = 32_000


class InvalidAudioError(ValueError):
    """The content is not decodable audio in one of `ALLOWED_DEMUXERS`."""


def decode_audio(content: bytes, sample_rate: int, max_duration_s: float) -> Audio:
    """Decode at most the first `max_duration_s` of `content` to mono at `sample_rate`."""
    options = {"format_whitelist": ALLOWED_DEMUXERS}
    try:
        with av.open(io.BytesIO(content), "r", container_options=options) as container:
            frames = container.decode(_select_audio_stream(container))
            return _resample_frames(frames, sample_rate, max_duration_s)
    # The resampler raises ValueError when the frame format changes within a stream.
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError(f"content is not valid audio: {error}") from error


def resample_audio(audio: Audio, sample_rate: int) -> Audio:
    if audio.sample_rate == sample_rate or not audio.samples.size:
        return Audio(audio.samples, sample_rate)
    return _resample_frames([_create_frame(audio)], sample_rate, audio.duration_s)


def encode_wav(audio: Audio) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(audio.samples.itemsize)
        writer.setframerate(audio.sample_rate)
        writer.writeframes(audio.samples.tobytes())
    return output.getvalue()


def encode_m4a(audio: Audio) -> bytes:
    """Encode non-empty `audio` as AAC-LC, with the index before the media data."""
    frame = _create_frame(resample_audio(audio, M4A_SAMPLE_RATE))
    # The faststart pass reopens the output by path, so it cannot write to a buffer.
    with tempfile.TemporaryDirectory() as output_directory:
        path = Path(output_directory) / "audio.m4a"
        with av.open(path, "w", container_options={"movflags": "faststart"}) as container:
            stream = container.add_stream(
                "aac", rate=M4A_SAMPLE_RATE, layout="mono", options={"aac_coder": "fast"}
            )
            stream.codec_context.bit_rate = M4A_BIT_RATE
            container.mux(stream.encode(frame))
            container.mux(stream.encode(None))
        return path.read_bytes()


def _select_audio_stream(container: InputContainer) -> av.AudioStream:
    if not container.streams.audio:
        raise InvalidAudioError("the container has no audio stream")
    stream = container.streams.audio[0]
    if stream.codec_context is None:
        raise InvalidAudioError("the audio stream has an unknown codec")
    if stream.codec_context.sample_rate not in ALLOWED_SAMPLE_RATES:
        raise InvalidAudioError(f"sample_rate={stream.codec_context.sample_rate} is not supported")
    return stream


def _create_frame(audio: Audio) -> av.AudioFrame:
    frame = av.AudioFrame.from_ndarray(audio.samples.reshape(1, -1), format="s16", layout="mono")
    frame.sample_rate = audio.sample_rate
    frame.pts = 0
    return frame


def _resample_frames(
    frames: Iterable[av.AudioFrame], sample_rate: int, max_duration_s: float
) -> Audio:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=sample_rate)
    pcm = bytearray()
    sample_count = 0
    # None flushes the samples that the resampler has buffered.
    for frame in chain(frames, [None]):
        for resampled_frame in resampler.resample(frame):
            pcm += resampled_frame.to_ndarray().tobytes()
            sample_count += resampled_frame.samples
        if sample_count >= max_duration_s * sample_rate:
            break
    return Audio(np.frombuffer(pcm, dtype=np.int16), sample_rate).truncate(max_duration_s)
