"""`python -m gateway` as a child process."""

import json
import socket
import subprocess
import sys
from contextlib import suppress
from functools import cache
from pathlib import Path
from typing import Any, Self

import requests
from prometheus_client.parser import text_string_to_metric_families

from gateway.media.pcm import count_bytes
from tests.support.polling import wait_until
from tests.support.ports import LOOPBACK_HOST, TEST_PORTS, reserve_port

BACKEND_DIRECTORY = Path(__file__).parents[3]
START_TIMEOUT_S = 90
# Enough for the default MAX_CALLS.
RTP_PORT_COUNT = 600


@cache
def reserve_rtp_ports() -> range:
    """Return this process's own RTP range, so that its stray packets reach no parallel test."""
    for first_port in range(10000, TEST_PORTS.start - RTP_PORT_COUNT, RTP_PORT_COUNT):
        with suppress(OSError):
            # This TCP listener is the lock of the range, and stays open until the process exits.
            socket.create_server((LOOPBACK_HOST, first_port)).detach()
            return range(first_port, first_port + RTP_PORT_COUNT)
    raise OSError(f"no range of {RTP_PORT_COUNT} RTP ports is free")


class GatewayProcess:
    """A context manager that runs a gateway on free ports; `settings` are environment variables.

    After `kill`, `start` runs it again on the same ports and spool.
    """

    process: subprocess.Popen[bytes]

    def __init__(self, api_url: str, secret: str, directory: Path, **settings: object) -> None:
        self.sip_port = reserve_port()
        self.spool_directory = directory / "spool"
        self.log_path = directory / f"gateway-{self.sip_port}.log"
        metrics_port = reserve_port()
        self.metrics_url = f"http://{LOOPBACK_HOST}:{metrics_port}/metrics"
        self._settings = {
            "API_URL": api_url,
            "TELEPHONY_SECRET": secret,
            "SIP_HOST": LOOPBACK_HOST,
            "SIP_PORT": self.sip_port,
            "RTP_PORT_MIN": reserve_rtp_ports()[0],
            "RTP_PORT_MAX": reserve_rtp_ports()[-1],
            "TRUNK_ADDRESSES": LOOPBACK_HOST,
            "SPOOL_DIRECTORY": self.spool_directory,
            "SPOOL_RETRY_INTERVAL_S": 0.5,
            # A loaded test machine must not turn a slow decision into a 503.
            "DECISION_TIMEOUT_S": 20,
            "GATEWAY_METRICS_PORT": metrics_port,
            **settings,
        }

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    def start(self) -> None:
        environment = {name: str(value) for name, value in self._settings.items()}
        with self.log_path.open("wb") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gateway"],
                cwd=BACKEND_DIRECTORY,
                env=environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        try:
            self.wait_for_log_event("gateway_started", START_TIMEOUT_S)
        except TimeoutError:
            self.kill()
            raise

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def list_log_events(self, name: str) -> list[dict[str, Any]]:
        *lines, _incomplete_line = self.log_path.read_text().split("\n")
        return [json.loads(line) for line in lines if f'"event": "{name}"' in line]

    def wait_for_log_event(self, name: str, timeout_s: float = 30) -> dict[str, Any]:
        wait_until(lambda: self.list_log_events(name) or self.process.poll() is not None, timeout_s)
        if events := self.list_log_events(name):
            return events[0]
        raise ChildProcessError(f"gateway exited before {name}:\n{self.log_path.read_text()}")

    def read_metric(self, name: str, **labels: str) -> float | None:
        """Return the sample `rispondo_gateway_<name>`, or None if it is absent."""
        text = requests.get(self.metrics_url, timeout=10).text
        for family in text_string_to_metric_families(text):
            for sample in family.samples:
                if (sample.name, sample.labels) == (f"rispondo_gateway_{name}", labels):
                    return sample.value
        return None

    def list_spool_files(self) -> list[Path]:
        """Return the files of the calls that are in progress or undelivered."""
        return list(self.spool_directory.glob("pending/*.pcm"))

    def wait_for_spooled_audio(self, duration_s: float) -> None:
        size = count_bytes(duration_s)
        wait_until(lambda: any(path.stat().st_size >= size for path in self.list_spool_files()))
