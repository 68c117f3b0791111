"""Loopback ports for the processes that tests start."""

import fcntl
import socket
import tempfile
from contextlib import suppress
from pathlib import Path

LOOPBACK_HOST = "127.0.0.1"
# Above the gateway's RTP range and below the ephemeral range, from which the kernel could assign a
# port before a child process binds it. The step is 4 because SIPp also binds its media port + 2.
TEST_PORTS = range(20000, 32000, 4)

_candidate_ports = iter(TEST_PORTS)
_lock_file = Path(tempfile.gettempdir(), "rispondo-test-ports.lock").open("ab")  # noqa: SIM115


def reserve_port() -> int:
    """Return a free TCP and UDP port that no other test receives until this process exits."""
    for port in _candidate_ports:
        with suppress(OSError):
            # Byte `port` of the file is the lock of that port among parallel test processes.
            fcntl.lockf(_lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB, 1, port)
            for socket_type in (socket.SOCK_STREAM, socket.SOCK_DGRAM):
                with socket.socket(type=socket_type) as probe:
                    probe.bind((LOOPBACK_HOST, port))
            return port
    raise OSError(f"no port of {TEST_PORTS} is free")
