"""Corrections to the parts of aiortp 0.8 that the gateway uses.

The gateway composes aiortp's public parts instead of using `RTPSession`, which runs a timer for
each call and wakes the event loop for each packet.
"""

from aiortp import Codec, JitterBuffer, JitterFrame, PayloadType, RtpPacket
from aiortp.codecs import PcmaCodec, PcmuCodec
from aiortp.jitterbuffer import MAX_MISORDER
from aiortp.utils import uint16_add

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
    """aiortp's buffer never releases the last frames of a stream, which clips the last word.

    It also takes half of the decoding time, so packets bypass it until one is out of sequence.
    """

    def __init__(self) -> None:
        self._buffer: JitterBuffer | None = None
        self._highest_sequence_number: int | None = None

    def add_packet(self, packet: RtpPacket) -> JitterFrame | None:
        """Store `packet` and return the next frame in sequence, once it is due."""
        sequence_number, highest = packet.sequence_number, self._highest_sequence_number
        if highest is None or (not self._buffer and sequence_number == uint16_add(highest, 1)):
            self._highest_sequence_number = sequence_number
            return JitterFrame(packet.payload, packet.timestamp)
        self._buffer = self._buffer or create_jitter_buffer(last_sequence_number=highest)
        if not 0 < uint16_add(highest, -sequence_number) < MAX_MISORDER:
            self._highest_sequence_number = sequence_number
        # aiortp ends a frame only at a new timestamp, and some senders never advance theirs.
        # Inside the buffer, the sequence number makes each timestamp unique.
        packet.timestamp += sequence_number * TIMESTAMP_MODULUS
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
        self._buffer = self._highest_sequence_number = None
        return [frame for frame in frames if frame and frame.data]


def create_jitter_buffer(last_sequence_number: int) -> JitterBuffer:
    """Return an empty buffer that expects the packet after `last_sequence_number`."""
    buffer = JitterBuffer(JITTER_BUFFER_CAPACITY, REORDER_DEPTH, skip_audio_gaps=True)
    buffer.mark_non_media(last_sequence_number)
    buffer.remove(1)
    return buffer
