"""Loopback ports for the processes that tests start."""

import socket

LOOPBACK_HOST = "127.0.0.1"


def find_free_port(socket_type: socket.SocketKind = socket.SOCK_STREAM) -> int:
    with socket.socket(type=socket_type) as probe:
        probe.bind((LOOPBACK_HOST, 0))
        return int(probe.getsockname()[1])
