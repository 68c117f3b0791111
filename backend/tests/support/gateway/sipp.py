"""SIPp as a child process that plays the trunk."""

import re
import socket
import subprocess
import tempfile
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Self

from tests.support.gateway.scenario import AUDIO_FILE_NAME, CALLER_NUMBER, SERVICE_NUMBER
from tests.support.polling import wait_until
from tests.support.ports import LOOPBACK_HOST, reserve_port

TIMEOUT_S = 150
# Latin-1 lets a scenario send any byte.
ENCODING = "iso-8859-1"
TRACE_PATTERN = re.compile(
    r"^-{20,} ([^\n]+)\nUDP message (sent|received)[^\n]*\n\n(.*?)(?=^-{20,}|\Z)",
    re.MULTILINE | re.DOTALL,
)


@dataclass(frozen=True)
class TracedMessage:
    time: datetime
    is_received: bool
    text: str


class Sipp:
    """A context manager that runs `steps` against the gateway on `gateway_port`.

    With `gateway_port` None, the scenario waits for a request on `port` instead.
    """

    def __init__(
        self,
        gateway_port: int | None,
        steps: Sequence[str],
        *,
        called_numbers: Sequence[str] = (SERVICE_NUMBER,),
        caller_number: str = CALLER_NUMBER,
        g711_audio: bytes = b"",
        call_count: int = 1,
        calls_per_second: float = 20,
        host: str = LOOPBACK_HOST,
    ) -> None:
        self.port = reserve_port()
        self._host = host
        self._call_id_prefix = uuid.uuid4().hex
        self._temporary_directory = tempfile.TemporaryDirectory(prefix="sipp-")
        self._directory = Path(self._temporary_directory.name)
        (self._directory / AUDIO_FILE_NAME).write_bytes(g711_audio)
        (self._directory / "called.csv").write_text("\n".join(["SEQUENTIAL", *called_numbers, ""]))
        (self._directory / "messages.log").touch()
        (self._directory / "errors.log").touch()
        (self._directory / "scenario.xml").write_text(
            "\n".join(['<?xml version="1.0"?>', '<scenario name="test">', *steps, "</scenario>"]),
            ENCODING,
        )
        self._command = [
            "sipp",
            *([f"{LOOPBACK_HOST}:{gateway_port}"] if gateway_port else []),
            *("-sf", "scenario.xml", "-nostdin", "-trace_msg", "-message_file", "messages.log"),
            *("-trace_err", "-error_file", "errors.log"),
            *("-bind_local", "-i", host, "-p", str(self.port), "-mi", host, "-ci", host),
            *("-mp", str(reserve_port())),
            # The watchdog ends SIPp when a loaded machine delays its timers.
            *("-watchdog_interval", "0"),
            *("-inf", "called.csv", "-key", "caller", caller_number),
            *("-cid_str", f"{self._call_id_prefix}-%u"),
            *("-m", str(call_count), "-l", str(call_count), "-r", str(calls_per_second)),
        ]

    def __enter__(self) -> Self:
        self._process = subprocess.Popen(
            self._command, cwd=self._directory, stdout=subprocess.DEVNULL, stderr=subprocess.DEVNULL
        )
        return self

    def __exit__(self, *_exception: object) -> None:
        self._process.kill()
        self._process.wait()
        self._temporary_directory.cleanup()

    def resume_scenario(self) -> None:
        """Send SIPp the request that the step `wait_for_resume` blocks on."""
        lines = [
            "MESSAGE sip:sipp SIP/2.0",
            f"Call-ID: {self._call_id_prefix}-1",
            f"Via: SIP/2.0/UDP {self._host};branch=z9hG4bK-{uuid.uuid4().hex}",
            "To: <sip:sipp>",
            "CSeq: 1 MESSAGE",
            "Content-Length: 0",
        ]
        with socket.socket(type=socket.SOCK_DGRAM) as sender:
            sender.sendto("\r\n".join([*lines, "", ""]).encode(), (self._host, self.port))

    def wait_for_success(self) -> None:
        """Wait for the end of the scenario, and raise unless every call followed it."""
        if exit_code := self._process.wait(TIMEOUT_S):
            errors = (self._directory / "errors.log").read_text(ENCODING)
            raise ChildProcessError(f"sipp exited with code {exit_code}:\n{errors[:2000]}")

    def read_trace(self) -> list[TracedMessage]:
        trace = (self._directory / "messages.log").read_text(ENCODING)
        return [
            TracedMessage(datetime.fromisoformat(time), direction == "received", text)
            for time, direction, text in TRACE_PATTERN.findall(trace)
        ]

    def list_received_messages(self, *fragments: str) -> list[str]:
        """Return the messages from the gateway that contain all `fragments`."""
        texts = [message.text for message in self.read_trace() if message.is_received]
        return [text for text in texts if all(fragment in text for fragment in fragments)]

    def wait_for_message(self, *fragments: str) -> str:
        return wait_until(lambda: self.list_received_messages(*fragments))[0]
