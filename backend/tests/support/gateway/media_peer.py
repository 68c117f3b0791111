"""The trunk's RTP socket, for what SIPp cannot do: listen, and send packets that a test chooses."""

import itertools
import socket
import socketserver
import threading
import time
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Self

from aiortp import RtpPacket

from gateway.media.pcm import BEEP, FRAME_DURATION_S
from gateway.media.polled_socket import RECORDING_BUFFER_BYTES
from gateway.network import Address
from tests.support.gateway.audio import decode_g711, measure_similarity
from tests.support.polling import wait_until
from tests.support.ports import LOOPBACK_HOST, reserve_port

MIN_G711_SIMILARITY = 0.999
# Only one packet a second follows the beep, so it stays among the newest for over half a minute.
BEEP_SEARCH_PACKETS = 50


@dataclass(frozen=True)
class ReceivedPacket:
    packet: RtpPacket
    source: Address
    received_at: float


class MediaPeer(socketserver.UDPServer):
    """A context manager that collects what the gateway sends to `port`."""

    def __init__(self, host: str = LOOPBACK_HOST) -> None:
        self.port = reserve_port()
        super().__init__((host, self.port), socketserver.BaseRequestHandler)
        # The receiving thread can fall seconds behind on a loaded machine.
        self.socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, RECORDING_BUFFER_BYTES)
        self.received: list[ReceivedPacket] = []

    def __enter__(self) -> Self:
        threading.Thread(target=self.serve_forever, args=[FRAME_DURATION_S]).start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.shutdown()
        self.server_close()

    def finish_request(self, request: Any, client_address: Address) -> None:
        packet = RtpPacket.parse(request[0])
        self.received.append(ReceivedPacket(packet, client_address, time.monotonic()))

    def get_received_audio(self) -> bytes:
        return decode_packets(self.received)

    def has_received(self, pcm: bytes) -> bool:
        return contains_audio(self.received, pcm)

    def wait_for_beep(self) -> None:
        """Wait for the beep and for the keep-alive after it, which proves that recording began."""
        wait_until(lambda: contains_audio(self.received[-BEEP_SEARCH_PACKETS:], BEEP), timeout_s=90)
        packet_count = len(self.received)
        wait_until(lambda: len(self.received) > packet_count)

    def send_datagrams(
        self, datagrams: Iterable[bytes], destination: Address | None = None
    ) -> None:
        """Send one datagram each frame, by default to the source of the received audio."""
        for datagram in datagrams:
            self.socket.sendto(datagram, destination or self.received[0].source)
            time.sleep(FRAME_DURATION_S)


def decode_packets(received: list[ReceivedPacket]) -> bytes:
    packets = [item.packet for item in received]
    return b"".join(
        decode_g711(b"".join(packet.payload for packet in group), payload_type)
        for payload_type, group in itertools.groupby(packets, lambda packet: packet.payload_type)
    )


def contains_audio(received: list[ReceivedPacket], pcm: bytes) -> bool:
    return measure_similarity(pcm, decode_packets(received)) > MIN_G711_SIMILARITY
