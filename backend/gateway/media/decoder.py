"""Turns the RTP datagrams of one call into continuous PCM and DTMF digits."""

from collections.abc import Callable, Iterable

from aiortp import DtmfReceiver, JitterFrame, PayloadType, PcmConcealer, RtpPacket
from aiortp.utils import uint32_add

from gateway.media.aiortp_workarounds import CODECS, FlushableJitterBuffer
from gateway.media.pcm import SAMPLE_RATE_HZ

# A longer jump is a restart of the sender's clock, since a recording stops in a shorter pause.
MAX_GAP_SAMPLES = 10 * SAMPLE_RATE_HZ


class RtpDecoder:
    def __init__(self, on_digit: Callable[[str], None]) -> None:
        self._dtmf_receiver = DtmfReceiver(lambda digit, _duration: on_digit(digit))
        self._jitter_buffer = FlushableJitterBuffer()
        self._ssrc: int | None = None
        self._codec = CODECS[PayloadType.PCMA]
        self._previous_frame: JitterFrame | None = None
        # Frames in their final order, kept encoded so that a batch needs one codec call.
        self._payload = bytearray()

    def decode_datagrams(self, datagrams: Iterable[bytes], dtmf_payload_type: int | None) -> bytes:
        """Return the audio that is complete; the newest frames wait for reordered packets."""
        pcm = b""
        for datagram in datagrams:
            try:
                packet = RtpPacket.parse(datagram)
                if packet.payload_type == dtmf_payload_type:
                    self._dtmf_receiver.handle_packet(packet)
            except ValueError:
                continue
            codec = CODECS.get(packet.payload_type)
            if codec is None:
                continue
            if packet.ssrc != self._ssrc or codec is not self._codec:
                pcm += self.flush_audio()
                self._ssrc, self._codec = packet.ssrc, codec
            if frame := self._jitter_buffer.add_packet(packet):
                self._append_frame(frame)
        return pcm + self._decode_payload()

    def flush_audio(self) -> bytes:
        """Return the audio that is still buffered, at the end of a stream."""
        for frame in self._jitter_buffer.flush_frames():
            self._append_frame(frame)
        self._previous_frame = None
        return self._decode_payload()

    def _append_frame(self, frame: JitterFrame) -> None:
        """Append `frame`, after filling any gap left by loss or silence suppression."""
        if previous := self._previous_frame:
            # G.711 has one byte for each sample and timestamp unit.
            gap_samples = uint32_add(frame.timestamp, -previous.timestamp - len(previous.data))
            if 0 < gap_samples <= MAX_GAP_SAMPLES:
                concealer = PcmConcealer(SAMPLE_RATE_HZ)
                concealer.update(self._codec.decode(previous.data))
                self._payload += self._codec.encode(concealer.conceal(gap_samples))
        self._payload += frame.data
        self._previous_frame = frame

    def _decode_payload(self) -> bytes:
        pcm = self._codec.decode(bytes(self._payload))
        self._payload.clear()
        return pcm
