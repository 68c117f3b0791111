"""The UDP socket of one call, read in batches and from one trunk address at a time.

aiortp's own transport wakes the event loop for each packet, accepts any sender, and answers STUN
requests from anywhere.
"""

import socket
import time
from collections.abc import Callable

from gateway.metrics import UNTRUSTED_DATAGRAMS
from gateway.network import Address, TrunkNetworks

MAX_DATAGRAM_BYTES = 2048
# Audio before the beep is not recorded. This buffer keeps the few datagrams that identify their
# source, and the kernel drops the others, which spares a system call for each.
INITIAL_BUFFER_BYTES = 2048
# Holds 25 s of audio while the process is stalled, or 10 s where net.core.rmem_max is 208 KiB.
RECORDING_BUFFER_BYTES = 512 * 1024
# Enough to empty that buffer, yet a flood cannot block the event loop.
MAX_DATAGRAMS_PER_POLL = 1500
SOURCE_TIMEOUT_S = 1


class PolledSocket:
    def __init__(
        self,
        rtp_socket: socket.socket,
        trunk: TrunkNetworks,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self.port: int = rtp_socket.getsockname()[1]
        self._socket = rtp_socket
        self._socket.setblocking(False)
        self._socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, INITIAL_BUFFER_BYTES)
        self._trunk = trunk
        self._get_time = get_time
        self._signalled_address: Address | None = None
        self._source: Address | None = None
        self._source_expires_at = 0.0

    def set_signalled_address(self, address: Address) -> None:
        # A trunk behind NAT signals a private address. Audio then goes to the source of its own.
        self._signalled_address = address if address in self._trunk else None

    def enlarge_receive_buffer(self) -> None:
        self._socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, RECORDING_BUFFER_BYTES)

    def send_datagram(self, datagram: bytes) -> None:
        if destination := self._signalled_address or self._source:
            try:
                self._socket.sendto(datagram, destination)
            except OSError:
                # A datagram that cannot be sent is ordinary packet loss.
                return

    def read_datagrams(self) -> list[bytes]:
        """Return the RTP datagrams that arrived since the last call.

        The current source is replaced by the signalled address at any time, and by another trunk
        address only after SOURCE_TIMEOUT_S, so that a stray stream cannot mix into a message.
        """
        now = self._get_time()
        datagrams = []
        for _ in range(MAX_DATAGRAMS_PER_POLL):
            try:
                datagram, source = self._socket.recvfrom(MAX_DATAGRAM_BYTES)
            except BlockingIOError:
                break
            if source != self._source:
                if source not in self._trunk:
                    UNTRUSTED_DATAGRAMS.labels("rtp").inc()
                    continue
                if source != self._signalled_address and now < self._source_expires_at:
                    continue
                self._source = source
            self._source_expires_at = now + SOURCE_TIMEOUT_S
            datagrams.append(datagram)
        return datagrams
