"""The RTP stream of one call, in both directions."""

import asyncio
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from aiortp import PayloadType
from aiortp.sender import RtpSender
from aiortp.utils import random32, uint32_add

from gateway.media.aiortp_workarounds import CODECS, PolledTransport
from gateway.media.decoder import RtpDecoder
from gateway.media.pcm import FRAME_BYTES, FRAME_SAMPLES
from gateway.network import Address, TrunkNetworks

# A tick lasts one frame. Nobody listens live, so inbound packets wait in the socket for 500 ms.
TICKS_PER_POLL = 25
# Trunks drop a call that sends no RTP. One silent frame a second prevents that.
TICKS_PER_KEEP_ALIVE = 50
SILENT_PAYLOADS = {
    payload_type: codec.encode(bytes(FRAME_BYTES)) for payload_type, codec in CODECS.items()
}


@dataclass(frozen=True)
class RemoteMedia:
    """The trunk's side of the stream, as negotiated in SDP."""

    address: Address
    payload_type: int
    dtmf_payload_type: int | None
    accepts_audio: bool


class Playback:
    def __init__(self, pcm: bytes) -> None:
        self.finished: asyncio.Future[None] = asyncio.Future()
        self._pcm = pcm + bytes(-len(pcm) % FRAME_BYTES)
        self._payloads: dict[int, bytes] = {}
        self._offset = 0

    def read_frame(self, payload_type: int) -> bytes:
        """Return the next frame, empty at the end. A re-INVITE can change `payload_type`."""
        if payload_type not in self._payloads:
            self._payloads[payload_type] = CODECS[payload_type].encode(self._pcm)
        self._offset += FRAME_SAMPLES
        return self._payloads[payload_type][self._offset - FRAME_SAMPLES : self._offset]


@dataclass(frozen=True)
class Capture:
    decoder: RtpDecoder
    on_audio: Callable[[bytes], None]


class MediaStream:
    def __init__(self, rtp_socket: socket.socket, trunk: TrunkNetworks) -> None:
        self.port: int = rtp_socket.getsockname()[1]
        self._trunk = trunk
        self._transport = PolledTransport(rtp_socket, trunk)
        self._sender = RtpSender(self._transport, PayloadType.PCMA, enable_history=False)
        self._initial_timestamp = random32()
        self._remote: RemoteMedia | None = None
        self._signalled_address: Address | None = None
        self._playback: Playback | None = None
        self._capture: Capture | None = None
        self._tick_count = 0
        self._last_send_tick = -1

    def set_remote(self, remote: RemoteMedia) -> None:
        self._remote = remote
        # A trunk behind NAT signals a private address. Audio then goes to the source of its own.
        self._signalled_address = remote.address if remote.address in self._trunk else None

    def play_audio(self, pcm: bytes) -> asyncio.Future[None]:
        """Send `pcm` in real time. The result is done once its last frame has played."""
        self._playback = Playback(pcm)
        return self._playback.finished

    @contextmanager
    def capture_audio(
        self, on_audio: Callable[[bytes], None], on_digit: Callable[[str], None]
    ) -> Iterator[None]:
        """Pass on what the caller sends. `on_audio` runs at each poll, even with no audio."""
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
        follows_pause = self._tick_count - self._last_send_tick > 1
        self._last_send_tick = self._tick_count
        if remote.accepts_audio:
            self._sender.send_raw(
                remote.payload_type,
                payload,
                timestamp=uint32_add(self._initial_timestamp, self._tick_count * FRAME_SAMPLES),
                marker=follows_pause,
                addr=self._signalled_address or self._transport.source,
            )

    def _poll_socket(self) -> None:
        datagrams = self._transport.read_datagrams(self._signalled_address)
        if self._capture and self._remote:
            pcm = self._capture.decoder.decode_datagrams(datagrams, self._remote.dtmf_payload_type)
            self._capture.on_audio(pcm)
