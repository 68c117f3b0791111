import pytest
from aiortp import RtpPacket
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from gateway.media.decoder import RtpDecoder
from gateway.media.pcm import SAMPLE_BYTES, count_bytes, generate_tone
from tests.support.gateway.audio import PCMA, PCMU, find_changed_frames, quantize_audio
from tests.support.gateway.rtp import DTMF_PAYLOAD_TYPE, RtpPacketizer

COMFORT_NOISE = 13
# At this frequency no two frames are equal.
TONE = generate_tone(frequency_hz=437.3, duration_s=2, level_dbfs=-10)
EXPECTED_AUDIO = quantize_audio(TONE)
ANY_PACKET = st.builds(
    RtpPacket,
    payload_type=st.sampled_from([PCMA, PCMU, COMFORT_NOISE, DTMF_PAYLOAD_TYPE]),
    sequence_number=st.integers(0, 2**16 - 1),
    timestamp=st.integers(0, 2**32 - 1),
    ssrc=st.integers(1, 2),
    payload=st.binary(),
).map(RtpPacket.serialize)


def decode_stream(datagrams):
    digits = []
    decoder = RtpDecoder(digits.append)
    return decoder.decode_datagrams(datagrams, DTMF_PAYLOAD_TYPE) + decoder.flush_audio(), digits


@pytest.mark.parametrize("packet_samples", [80, 160, 240])
def test_audio_is_exact_at_any_packet_size(packet_samples):
    audio, _ = decode_stream(RtpPacketizer().packetize_audio(TONE, packet_samples=packet_samples))

    assert audio == EXPECTED_AUDIO


@pytest.mark.parametrize("duplicate_count", [1, 10])
def test_duplicate_packets_are_dropped(duplicate_count):
    datagrams = RtpPacketizer().packetize_audio(TONE)

    audio, _ = decode_stream(datagrams[:50] + datagrams[50 - duplicate_count :])

    assert audio == EXPECTED_AUDIO


@pytest.mark.parametrize("index", [1, 18, 19, 95], ids=["second", "before wrap", "at wrap", "end"])
def test_packet_that_is_80_ms_late_is_put_back_in_order(index):
    datagrams = RtpPacketizer().packetize_audio(TONE)
    datagrams.insert(index + 4, datagrams.pop(index))

    audio, _ = decode_stream(datagrams)

    assert audio == EXPECTED_AUDIO


def test_loss_of_one_second_keeps_the_surrounding_audio_in_place():
    datagrams = RtpPacketizer().packetize_audio(TONE)

    audio, _ = decode_stream(datagrams[:10] + datagrams[60:])

    assert find_changed_frames(EXPECTED_AUDIO, audio) == set(range(10, 60))


def test_suppressed_silence_keeps_its_duration():
    rtp = RtpPacketizer()
    datagrams = rtp.packetize_audio(TONE)
    rtp.suppress_silence(duration_s=3)

    audio, _ = decode_stream(datagrams + rtp.packetize_audio(TONE))

    assert audio.rindex(EXPECTED_AUDIO) == count_bytes(duration_s=5)


def test_timestamp_jump_inserts_no_silence():
    rtp = RtpPacketizer()
    datagrams = rtp.packetize_audio(TONE)
    rtp.suppress_silence(duration_s=3600)

    audio, _ = decode_stream(datagrams + rtp.packetize_audio(TONE))

    assert audio == EXPECTED_AUDIO * 2


@pytest.mark.parametrize("swap_distance", [0, 2], ids=["in order", "reordered"])
def test_audio_is_exact_when_the_timestamp_never_advances(swap_distance):
    packets = [RtpPacket.parse(datagram) for datagram in RtpPacketizer().packetize_audio(TONE * 2)]
    for packet in packets:
        packet.timestamp = 0
    packets[10], packets[10 + swap_distance] = packets[10 + swap_distance], packets[10]

    audio, _ = decode_stream([packet.serialize() for packet in packets])

    assert audio == EXPECTED_AUDIO * 2


def test_new_source_continues_the_audio():
    first, second = (RtpPacketizer(ssrc).packetize_audio(TONE) for ssrc in (1, 2))

    audio, _ = decode_stream(first + second)

    assert audio == EXPECTED_AUDIO * 2


def test_digit_is_reported_once_and_adds_no_audio():
    rtp = RtpPacketizer()
    datagrams = rtp.packetize_audio(TONE) + rtp.packetize_digit("5") + rtp.packetize_audio(TONE)

    assert decode_stream(datagrams) == (EXPECTED_AUDIO * 2, ["5"])


@settings(
    derandomize=True, database=None, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
@given(st.lists(ANY_PACKET | st.binary(), max_size=30))
def test_any_datagrams_decode_to_whole_samples(datagrams):
    audio, _ = decode_stream(datagrams)

    assert len(audio) % SAMPLE_BYTES == 0
