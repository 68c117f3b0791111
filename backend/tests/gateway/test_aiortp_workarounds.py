import pytest
from aiortp import RtpPacket

from gateway.media.aiortp_workarounds import CODECS, FlushableJitterBuffer
from gateway.media.pcm import BEEP
from tests.support.gateway.audio import PCMA, PCMU, decode_g711, measure_similarity


@pytest.mark.parametrize("payload_type", [PCMA, PCMU])
def test_decoder_agrees_with_ffmpeg_on_every_code(payload_type):
    payload = bytes(range(256))

    assert CODECS[payload_type].decode(payload) == decode_g711(payload, payload_type)


@pytest.mark.parametrize("payload_type", [PCMA, PCMU])
def test_encoder_keeps_the_polarity(payload_type):
    decoded = decode_g711(CODECS[payload_type].encode(BEEP), payload_type)

    assert measure_similarity(BEEP, decoded) > 0.999


@pytest.mark.parametrize(
    "sequence_numbers", [[], [1], [1, 2, 3], [1, 2, 3, 4, 5, 6, 8, 7], [1, 2, 3, 4, 5, 60]]
)
def test_flush_releases_the_last_frames(sequence_numbers):
    buffer = FlushableJitterBuffer()
    packets = [
        RtpPacket(sequence_number=number, timestamp=number, payload=b"audio")
        for number in sequence_numbers
    ]

    frames = [*filter(None, map(buffer.add_packet, packets)), *buffer.flush_frames()]

    assert [frame.timestamp for frame in frames] == sorted(sequence_numbers)
