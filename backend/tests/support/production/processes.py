"""Servers that run as child processes and can be killed, suspended and started again."""

import subprocess
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Self

import psutil

from tests.support.polling import wait_until

START_TIMEOUT_S = 240
LOG_TIMEOUT_S = 120


class ServerProcess:
    """A context manager that runs `command`. The server is ready when it logs `ready_text`."""

    process: subprocess.Popen[bytes]

    def __init__(
        self,
        command: Sequence[str | Path],
        *,
        ready_text: str,
        log_path: Path,
        working_directory: Path,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self._command = command
        self._ready_text = ready_text
        self._log_path = log_path
        self._log_offset = 0
        self._working_directory = working_directory
        self._environment = environment
        self._user = user

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    def start(self) -> None:
        """Return at once, so that several servers can start in parallel."""
        with self._log_path.open("ab") as log_file:
            self._log_offset = log_file.tell()
            self.process = subprocess.Popen(
                self._command,
                cwd=self._working_directory,
                env=self._environment,
                user=self._user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def restart(self) -> None:
        """Kill the server if it runs, start it on the same port and data, and wait for it."""
        self.kill()
        self.start()
        self.wait_until_ready()

    def is_ready(self) -> bool:
        return self._ready_text in self.read_log()

    def wait_until_ready(self) -> None:
        wait_until(lambda: self.is_ready() or self.process.poll() is not None, START_TIMEOUT_S)
        if self.process.poll() is not None:
            raise ChildProcessError(f"command={self._command} exited:\n{self.read_log()}")

    def read_log(self) -> str:
        """Return the output since the latest start."""
        return self._log_path.read_bytes()[self._log_offset :].decode(errors="replace")

    @contextmanager
    def expect_log(self, text: str, count: int = 1) -> Iterator[None]:
        """On exit, wait until the server has logged `text` `count` times since entry."""
        offset = len(self.read_log())
        yield
        wait_until(lambda: self.read_log().count(text, offset) >= count, LOG_TIMEOUT_S)

    def list_children(self) -> list[psutil.Process]:
        return psutil.Process(self.process.pid).children(recursive=True)

    def kill_children(self) -> None:
        for child in self.list_children():
            with suppress(psutil.NoSuchProcess):
                child.kill()

    def kill(self) -> None:
        """Send SIGKILL to the process and to its children."""
        if self.process.poll() is None:
            # A suspended parent cannot replace the children.
            psutil.Process(self.process.pid).suspend()
            self.kill_children()
            self.process.kill()
            self.process.wait()

    @contextmanager
    def simulate_crash(self) -> Iterator[None]:
        """Kill the server on entry and start it again on exit."""
        self.kill()
        try:
            yield
        finally:
            self.restart()

    @contextmanager
    def simulate_hang(self) -> Iterator[None]:
        """Suspend the main process. The kernel still accepts its connections."""
        process = psutil.Process(self.process.pid)
        process.suspend()
        try:
            yield
        finally:
            process.resume()


def run_command(
    command: Sequence[str | Path],
    working_directory: Path,
    environment: Mapping[str, str] | None = None,
    user: str | None = None,
) -> str:
    """Return the standard output of `command`, or raise with all of its output."""
    result = subprocess.run(
        command, cwd=working_directory, env=environment, user=user, capture_output=True, text=True
    )
    if result.returncode:
        raise ChildProcessError(f"command={command} failed:\n{result.stdout}{result.stderr}")
    return result.stdout
