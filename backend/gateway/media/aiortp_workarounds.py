"""Every place where the gateway departs from the behaviour of aiortp 0.8.

The gateway composes aiortp's public parts instead of using `RTPSession`, which runs a timer for
each call and wakes the event loop for each packet.
"""

import socket
import time
from contextlib import suppress

from aiortp import Codec, JitterBuffer, JitterFrame, PayloadType, RtpPacket, RtpTransport
from aiortp.codecs import PcmaCodec, PcmuCodec
from aiortp.jitterbuffer import MAX_MISORDER
from aiortp.utils import uint16_add

from gateway.metrics import UNTRUSTED_DATAGRAMS
from gateway.network import Address, TrunkNetworks

MAX_DATAGRAM_BYTES = 2048
# Holds 25 s of audio while the process is stalled, or 10 s where net.core.rmem_max is 208 KiB.
RECEIVE_BUFFER_BYTES = 512 * 1024
# Enough to empty that buffer, yet a flood cannot block the event loop.
MAX_DATAGRAMS_PER_POLL = 1500
SOURCE_TIMEOUT_S = 1
JITTER_BUFFER_CAPACITY = 128
REORDER_DEPTH = 4
TIMESTAMP_MODULUS = 2**32
SIGN_INVERSION_TABLE = bytes(value ^ 0x80 for value in range(256))


class StandardPcmaCodec(PcmaCodec):
    """aiortp sets the A-law sign bit on negative samples; G.711 sets it on positive ones."""

    def encode(self, pcm: bytes) -> bytes:
        return super().encode(pcm).translate(SIGN_INVERSION_TABLE)

    def decode(self, payload: bytes) -> bytes:
        return super().decode(payload.translate(SIGN_INVERSION_TABLE))


CODECS: dict[int, Codec] = {PayloadType.PCMA: StandardPcmaCodec(), PayloadType.PCMU: PcmuCodec()}


class FlushableJitterBuffer:
    """aiortp's buffer never releases the last frames of a stream, which clips the last word."""

    def __init__(self) -> None:
        self._buffer = JitterBuffer(JITTER_BUFFER_CAPACITY, REORDER_DEPTH, skip_audio_gaps=True)
        self._highest_sequence_number: int | None = None

    def add_packet(self, packet: RtpPacket) -> JitterFrame | None:
        """Store `packet` and return the next frame in sequence, once it is due."""
        highest = self._highest_sequence_number
        if highest is None or not 0 < uint16_add(highest, -packet.sequence_number) < MAX_MISORDER:
            self._highest_sequence_number = packet.sequence_number
        # aiortp ends a frame only at a new timestamp, and some senders never advance theirs.
        # Inside the buffer, the sequence number makes each timestamp unique.
        packet.timestamp += packet.sequence_number * TIMESTAMP_MODULUS
        if frame := self._buffer.add(packet)[1]:
            frame.timestamp %= TIMESTAMP_MODULUS
        return frame

    def flush_frames(self) -> list[JitterFrame]:
        """Push the remaining frames out with empty packets, and reset for a new stream."""
        highest = self._highest_sequence_number
        if highest is None:
            return []
        frames = [
            self.add_packet(RtpPacket(sequence_number=uint16_add(highest, step)))
            for step in range(1, 2 * REORDER_DEPTH + 1)
        ]
        self._buffer.reset()
        self._highest_sequence_number = None
        return [frame for frame in frames if frame and frame.data]


class PolledTransport(RtpTransport):
    """Reads its socket in batches, and only from one trunk address at a time.

    aiortp's own transport accepts any sender and answers STUN requests from anywhere.
    """

    def __init__(self, rtp_socket: socket.socket, trunk: TrunkNetworks) -> None:
        self.source: Address | None = None
        self._source_expires_at = 0.0
        self._socket = rtp_socket
        self._socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, RECEIVE_BUFFER_BYTES)
        self._trunk = trunk

    def send(self, data: bytes, addr: Address | None = None) -> None:
        if addr:
            # A datagram that cannot be sent is ordinary packet loss.
            with suppress(OSError):
                self._socket.sendto(data, addr)

    def read_datagrams(self, signalled_address: Address | None) -> list[bytes]:
        """Return the RTP datagrams that arrived since the last call.

        The current source is replaced by `signalled_address` at any time, and by another trunk
        address only after SOURCE_TIMEOUT_S, so that a stray stream cannot mix into a message.
        """
        now = time.monotonic()
        datagrams = []
        for _ in range(MAX_DATAGRAMS_PER_POLL):
            try:
                datagram, source = self._socket.recvfrom(MAX_DATAGRAM_BYTES)
            except BlockingIOError:
                break
            if source != self.source:
                if source not in self._trunk:
                    UNTRUSTED_DATAGRAMS.labels("rtp").inc()
                    continue
                if source != signalled_address and now < self._source_expires_at:
                    continue
                self.source = source
            self._source_expires_at = now + SOURCE_TIMEOUT_S
            datagrams.append(datagram)
        return datagrams
