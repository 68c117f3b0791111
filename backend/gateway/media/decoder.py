"""Turns the RTP datagrams of one call into continuous PCM and DTMF digits."""

from collections.abc import Callable, Iterable

from aiortp import DtmfReceiver, JitterFrame, PcmConcealer, RtpPacket
from aiortp.utils import uint32_add

from gateway.media.aiortp_workarounds import CODECS, FlushableJitterBuffer
from gateway.media.pcm import SAMPLE_BYTES, SAMPLE_RATE_HZ

# A longer jump is a restart of the sender's clock, since a recording stops in a shorter pause.
MAX_GAP_SAMPLES = 10 * SAMPLE_RATE_HZ


class RtpDecoder:
    def __init__(self, on_digit: Callable[[str], None]) -> None:
        self._dtmf_receiver = DtmfReceiver(lambda digit, _duration: on_digit(digit))
        self._jitter_buffer = FlushableJitterBuffer()
        self._ssrc: int | None = None
        self._previous_frame: JitterFrame | None = None

    def decode_datagrams(self, datagrams: Iterable[bytes], dtmf_payload_type: int | None) -> bytes:
        """Return the audio that is complete; the newest frames wait for reordered packets."""
        chunks = []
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
            if packet.ssrc != self._ssrc:
                chunks.append(self.flush_audio())
                self._ssrc = packet.ssrc
            # Decoding precedes buffering because a re-INVITE can change the codec mid-stream.
            packet.payload = codec.decode(packet.payload)
            if frame := self._jitter_buffer.add_packet(packet):
                chunks.append(self._render_frame(frame))
        return b"".join(chunks)

    def flush_audio(self) -> bytes:
        """Return the audio that is still buffered, at the end of a stream."""
        pcm = b"".join(self._render_frame(frame) for frame in self._jitter_buffer.flush_frames())
        self._previous_frame = None
        return pcm

    def _render_frame(self, frame: JitterFrame) -> bytes:
        """Return the audio of `frame`, after filling a gap left by loss or silence suppression."""
        previous, self._previous_frame = self._previous_frame, frame
        if previous is None:
            return frame.data
        expected_timestamp = previous.timestamp + len(previous.data) // SAMPLE_BYTES
        gap_samples = uint32_add(frame.timestamp, -expected_timestamp)
        if not 0 < gap_samples <= MAX_GAP_SAMPLES:
            return frame.data
        concealer = PcmConcealer(SAMPLE_RATE_HZ)
        concealer.update(previous.data)
        return concealer.conceal(gap_samples) + frame.data
