"""The RTP packets that the trunk receives."""

from dataclasses import replace

import pytest
from aiortp import RtpPacket
from aiortp.utils import uint16_add, uint32_add

from gateway.media.aiortp_workarounds import CODECS
from gateway.media.pcm import BEEP, FRAME_BYTES, FRAME_SAMPLES, SAMPLE_RATE_HZ
from gateway.media.polled_socket import MAX_DATAGRAM_BYTES, PolledSocket
from gateway.media.stream import TICKS_PER_KEEP_ALIVE, MediaStream, RemoteMedia
from tests.gateway.builders import TRUNK_NETWORKS
from tests.support.gateway.audio import PCMA, PCMU

pytestmark = pytest.mark.anyio


@pytest.fixture
def trunk_socket(open_socket):
    return open_socket()


@pytest.fixture
def remote(trunk_socket):
    return RemoteMedia(trunk_socket.getsockname(), PCMA, dtmf_payload_type=None, accepts_audio=True)


@pytest.fixture
def stream(open_socket, remote):
    stream = MediaStream(PolledSocket(open_socket(), TRUNK_NETWORKS))
    stream.set_remote(remote)
    return stream


def run_ticks(stream, tick_count):
    for _ in range(tick_count):
        stream.handle_tick()


def receive_packet(trunk_socket):
    return RtpPacket.parse(trunk_socket.recv(MAX_DATAGRAM_BYTES))


def compare_next_packets(trunk_socket):
    first, second = receive_packet(trunk_socket), receive_packet(trunk_socket)
    return {
        "sequence_step": uint16_add(second.sequence_number, -first.sequence_number),
        "timestamp_step": uint32_add(second.timestamp, -first.timestamp),
        "markers": [first.marker, second.marker],
    }


async def test_prompt_is_sent_as_consecutive_frames(stream, trunk_socket):
    stream.play_audio(BEEP)

    run_ticks(stream, 2)

    expected = {"sequence_step": 1, "timestamp_step": FRAME_SAMPLES, "markers": [1, 0]}
    assert compare_next_packets(trunk_socket) == expected


async def test_keep_alive_timestamps_are_one_second_apart(stream, trunk_socket):
    run_ticks(stream, 2 * TICKS_PER_KEEP_ALIVE)

    expected = {"sequence_step": 1, "timestamp_step": SAMPLE_RATE_HZ, "markers": [1, 1]}
    assert compare_next_packets(trunk_socket) == expected


async def test_hold_skips_frames_without_a_sequence_gap(stream, trunk_socket, remote):
    stream.play_audio(BEEP)

    for accepts_audio in (True, False, False, True):
        stream.set_remote(replace(remote, accepts_audio=accepts_audio))
        stream.handle_tick()

    expected = {"sequence_step": 1, "timestamp_step": 3 * FRAME_SAMPLES, "markers": [1, 1]}
    assert compare_next_packets(trunk_socket) == expected


async def test_prompt_continues_at_its_position_after_a_change_of_codec(
    stream, trunk_socket, remote
):
    second_frame = BEEP[:FRAME_BYTES]
    stream.play_audio(bytes(FRAME_BYTES) + second_frame)
    stream.handle_tick()
    receive_packet(trunk_socket)

    stream.set_remote(replace(remote, payload_type=PCMU))
    stream.handle_tick()

    packet = receive_packet(trunk_socket)
    assert (packet.payload_type, packet.payload) == (PCMU, CODECS[PCMU].encode(second_frame))
