"""RTP packets as a trunk sends them."""

from aiortp import DtmfEvent, RtpPacket
from aiortp.dtmf import DTMF_EVENTS
from aiortp.utils import uint16_add, uint32_add

from gateway.media.pcm import FRAME_SAMPLES, SAMPLE_RATE_HZ
from tests.support.gateway.audio import PCMA, encode_g711

DTMF_PAYLOAD_TYPE = 101


class RtpPacketizer:
    def __init__(self, ssrc: int = 1) -> None:
        self._ssrc = ssrc
        # Both counters wrap around within the first second.
        self._sequence_number = 2**16 - 20
        self._timestamp = 2**32 - 30 * FRAME_SAMPLES

    def packetize_audio(
        self, pcm: bytes, payload_type: int = PCMA, packet_samples: int = FRAME_SAMPLES
    ) -> list[bytes]:
        payload = encode_g711(pcm, payload_type)
        datagrams = []
        for offset in range(0, len(payload), packet_samples):
            chunk = payload[offset : offset + packet_samples]
            datagrams.append(self._serialize_packet(payload_type, chunk))
            self._timestamp = uint32_add(self._timestamp, len(chunk))
        return datagrams

    def packetize_digit(self, digit: str, payload_type: int = DTMF_PAYLOAD_TYPE) -> list[bytes]:
        """Return one start packet and, as RFC 4733 asks, three end packets."""
        events = [DtmfEvent(DTMF_EVENTS[digit], index > 0, 10, 800) for index in range(4)]
        return [self._serialize_packet(payload_type, event.serialize()) for event in events]

    def suppress_silence(self, duration_s: float) -> None:
        self._timestamp = uint32_add(self._timestamp, round(duration_s * SAMPLE_RATE_HZ))

    def _serialize_packet(self, payload_type: int, payload: bytes) -> bytes:
        self._sequence_number = uint16_add(self._sequence_number, 1)
        return RtpPacket(
            payload_type=payload_type,
            sequence_number=self._sequence_number,
            timestamp=self._timestamp,
            ssrc=self._ssrc,
            payload=payload,
        ).serialize()
