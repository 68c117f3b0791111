import select

import pytest

from gateway.media.polled_socket import SOURCE_TIMEOUT_S, PolledSocket
from tests.gateway.builders import TRUNK_NETWORKS


class Receiver:
    """A polled socket on a simulated clock."""

    def __init__(self, rtp_socket):
        self.time_s = 0
        self.polled_socket = PolledSocket(rtp_socket, TRUNK_NETWORKS, lambda: self.time_s)
        self._rtp_socket = rtp_socket

    def accepts_sender(self, sender):
        sender.sendto(b"datagram", self._rtp_socket.getsockname())
        select.select([self._rtp_socket], [], [])
        return self.polled_socket.read_datagrams() == [b"datagram"]


@pytest.fixture
def receiver(open_socket):
    return Receiver(open_socket())


def test_sender_outside_the_trunk_is_ignored(open_socket, receiver):
    assert not receiver.accepts_sender(open_socket("127.0.0.2"))


def test_signalled_address_replaces_another_source(open_socket, receiver):
    signalled_sender = open_socket()
    receiver.polled_socket.set_signalled_address(signalled_sender.getsockname())
    receiver.accepts_sender(open_socket())

    assert receiver.accepts_sender(signalled_sender)


@pytest.mark.parametrize(("pause_s", "is_accepted"), [(0, False), (SOURCE_TIMEOUT_S, True)])
def test_second_source_is_accepted_only_after_the_first_has_stopped(
    open_socket, receiver, pause_s, is_accepted
):
    receiver.accepts_sender(open_socket())

    receiver.time_s += pause_s

    assert receiver.accepts_sender(open_socket()) is is_accepted
