"""Allocates RTP ports and drives every stream from one clock."""

import errno
import itertools
import random
import socket
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from aiortp import MediaClock

from gateway.media.pcm import FRAME_DURATION_S
from gateway.media.polled_socket import PolledSocket
from gateway.media.stream import MediaStream
from gateway.network import TrunkNetworks


class MediaEngine:
    def __init__(self, host: str, ports: Sequence[int], trunk: TrunkNetworks) -> None:
        self._host = host
        self._port_count = len(ports)
        # Rotation delays the reuse of a port, so that one call's late packets reach no other.
        self._ports = itertools.cycle(random.sample(ports, len(ports)))
        self._trunk = trunk
        self._streams: set[MediaStream] = set()
        self._clock = MediaClock(FRAME_DURATION_S, self._handle_tick)
        self._clock.start()

    async def aclose(self) -> None:
        await self._clock.stop()

    @contextmanager
    def open_stream(self) -> Iterator[MediaStream]:
        """Raise OSError if no port or file descriptor is free."""
        with socket.socket(socket.AF_INET, socket.SOCK_DGRAM) as rtp_socket:
            self._bind_free_port(rtp_socket)
            stream = MediaStream(PolledSocket(rtp_socket, self._trunk))
            self._streams.add(stream)
            try:
                yield stream
            finally:
                self._streams.remove(stream)

    def _bind_free_port(self, rtp_socket: socket.socket) -> None:
        for port in itertools.islice(self._ports, self._port_count):
            try:
                return rtp_socket.bind((self._host, port))
            except OSError as error:
                if error.errno != errno.EADDRINUSE:
                    raise
        raise OSError(errno.EADDRINUSE, f"all {self._port_count} RTP ports are in use")

    def _handle_tick(self) -> None:
        for stream in self._streams:
            stream.handle_tick()
