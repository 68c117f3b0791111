"""The RTP stream of one call, in both directions."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import lru_cache

from aiortp.utils import random32
from rtpsynth.RtpSynth import RtpSynth, set_randfunc

from gateway.media.aiortp_workarounds import CODECS
from gateway.media.decoder import RtpDecoder
from gateway.media.pcm import FRAME_BYTES, FRAME_DURATION_S, FRAME_SAMPLES, SAMPLE_RATE_HZ
from gateway.media.polled_socket import PolledSocket
from gateway.network import Address

# A tick lasts one frame. Nobody listens live, so inbound packets wait in the socket for 500 ms.
TICKS_PER_POLL = 25
# Trunks drop a call that sends no RTP. One silent frame a second prevents that.
TICKS_PER_KEEP_ALIVE = 50
# Most calls hear one of the few system prompts.
MAX_ENCODED_PROMPTS = 8
SILENT_PAYLOADS = {
    payload_type: codec.encode(bytes(FRAME_BYTES)) for payload_type, codec in CODECS.items()
}

# rtpsynth's own generator is unseeded, so every process would choose the same SSRCs.
set_randfunc(random32)


@dataclass(frozen=True)
class RemoteMedia:
    """The trunk's side of the stream, as negotiated in SDP."""

    address: Address
    payload_type: int
    dtmf_payload_type: int | None
    accepts_audio: bool


@lru_cache(maxsize=MAX_ENCODED_PROMPTS)
def encode_frames(pcm: bytes, payload_type: int) -> list[bytes]:
    payload = CODECS[payload_type].encode(pcm + bytes(-len(pcm) % FRAME_BYTES))
    offsets = range(0, len(payload), FRAME_SAMPLES)
    return [payload[offset : offset + FRAME_SAMPLES] for offset in offsets]


class Playback:
    def __init__(self, pcm: bytes) -> None:
        self.finished: asyncio.Future[None] = asyncio.Future()
        self._pcm = pcm
        self._payload_type: int | None = None
        self._frames: list[bytes] = []
        self._frame_index = -1

    def read_frame(self, payload_type: int) -> bytes | None:
        """Return the next frame, or None at the end. A re-INVITE can change `payload_type`."""
        if payload_type != self._payload_type:
            self._payload_type = payload_type
            self._frames = encode_frames(self._pcm, payload_type)
        self._frame_index += 1
        return self._frames[self._frame_index] if self._frame_index < len(self._frames) else None


@dataclass(frozen=True)
class Capture:
    decoder: RtpDecoder
    on_audio: Callable[[bytes], None]


class MediaStream:
    def __init__(self, polled_socket: PolledSocket) -> None:
        self.port = polled_socket.port
        self._socket = polled_socket
        # sippy's packetizer is written in C, and several times faster than aiortp's `RtpSender`.
        self._packetizer = RtpSynth(SAMPLE_RATE_HZ, round(FRAME_DURATION_S * 1000))
        self._remote: RemoteMedia | None = None
        self._playback: Playback | None = None
        self._capture: Capture | None = None
        self._tick_count = 0
        self._last_send_tick = 0

    def set_remote(self, remote: RemoteMedia) -> None:
        self._remote = remote
        self._socket.set_signalled_address(remote.address)

    def play_audio(self, pcm: bytes) -> asyncio.Future[None]:
        """Send `pcm` in real time. The result is done once its last frame has played."""
        self._playback = Playback(pcm)
        return self._playback.finished

    @contextmanager
    def capture_audio(
        self, on_audio: Callable[[bytes], None], on_digit: Callable[[str], None]
    ) -> Iterator[None]:
        """Pass on what the caller sends. `on_audio` runs at each poll, even with no audio."""
        self._socket.enlarge_receive_buffer()
        # This poll discards what arrived before the capture.
        self._poll_socket()
        decoder = RtpDecoder(on_digit)
        self._capture = Capture(decoder, on_audio)
        try:
            yield
        finally:
            self._poll_socket()
            self._capture = None
            on_audio(decoder.flush_audio())

    def handle_tick(self) -> None:
        if self._remote is None:
            return
        self._tick_count += 1
        if self._playback:
            self._advance_playback(self._playback, self._remote)
        elif self._tick_count - self._last_send_tick >= TICKS_PER_KEEP_ALIVE:
            self._send_payload(SILENT_PAYLOADS[self._remote.payload_type], self._remote)
        if self._tick_count % TICKS_PER_POLL == 0:
            self._poll_socket()

    def _advance_playback(self, playback: Playback, remote: RemoteMedia) -> None:
        if payload := playback.read_frame(remote.payload_type):
            self._send_payload(payload, remote)
        else:
            self._playback = None
            playback.finished.set_result(None)

    def _send_payload(self, payload: bytes, remote: RemoteMedia) -> None:
        if not remote.accepts_audio:
            return
        if skipped_frame_count := self._tick_count - self._last_send_tick - 1:
            # After a pause the timestamp jumps and the marker bit is set (RFC 3551, section 4.1).
            self._packetizer.skip(skipped_frame_count)
            self._packetizer.set_mbt(True)
        self._last_send_tick = self._tick_count
        datagram = self._packetizer.next_pkt(len(payload), remote.payload_type, payload)
        self._socket.send_datagram(datagram)

    def _poll_socket(self) -> None:
        datagrams = self._socket.read_datagrams()
        if self._capture and self._remote:
            pcm = self._capture.decoder.decode_datagrams(datagrams, self._remote.dtmf_payload_type)
            self._capture.on_audio(pcm)
