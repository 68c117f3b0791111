import select
import socket
from contextlib import ExitStack
from ipaddress import IPv4Network

import pytest
from aiortp import RtpPacket

from gateway.media.aiortp_workarounds import CODECS, FlushableJitterBuffer, PolledTransport
from gateway.media.pcm import BEEP
from gateway.network import TrunkNetworks
from tests.support.gateway.audio import PCMA, PCMU, decode_g711, measure_similarity
from tests.support.polling import wait_until


@pytest.fixture
def open_socket():
    with ExitStack() as stack:

        def open_on_host(host="127.0.0.1"):
            udp_socket = stack.enter_context(socket.socket(type=socket.SOCK_DGRAM))
            udp_socket.setblocking(False)
            udp_socket.bind((host, 0))
            return udp_socket

        yield open_on_host


@pytest.fixture
def is_accepted(open_socket):
    """Send a datagram to a transport whose trunk is 127.0.0.1, and tell whether it is read."""
    rtp_socket = open_socket()
    transport = PolledTransport(rtp_socket, TrunkNetworks([IPv4Network("127.0.0.1")]))

    def send_from(sender, signalled_address=None):
        sender.sendto(b"datagram", rtp_socket.getsockname())
        select.select([rtp_socket], [], [])
        return transport.read_datagrams(signalled_address) == [b"datagram"]

    return send_from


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


def test_sender_outside_the_trunk_is_ignored(open_socket, is_accepted):
    assert not is_accepted(open_socket("127.0.0.2"))


def test_signalled_address_replaces_another_source(open_socket, is_accepted):
    signalled_sender = open_socket()
    is_accepted(open_socket())

    assert is_accepted(signalled_sender, signalled_address=signalled_sender.getsockname())


def test_second_source_is_accepted_only_after_the_first_has_stopped(open_socket, is_accepted):
    second_sender = open_socket()
    is_accepted(open_socket())

    assert not is_accepted(second_sender)
    assert wait_until(lambda: is_accepted(second_sender))
