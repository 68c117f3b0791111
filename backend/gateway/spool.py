"""The spool: one file for each call whose end the API has yet to acknowledge.

A file holds the raw PCM recorded so far, so it is valid wherever a crash cuts it, and it is empty
for a call without a recording. The process that records or delivers a file holds its `flock`.
The kernel releases the lock when that process dies, so an unlocked file is always ready for
delivery, and several gateways on one host can share the directory.
"""

import errno
import fcntl
import os
import secrets
import shutil
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

ENTRY_SUFFIX = ".pcm"
OWNER_ONLY_MODE = 0o700
# A recording of 120 s takes 1.92 MB.
MAX_ENTRY_MB = 2


@dataclass(frozen=True)
class SpoolEntry:
    """An open spool file, locked until `file` is closed."""

    path: Path
    file: BinaryIO

    @property
    def call_id(self) -> str:
        return self.path.name.partition(".")[0]


class Spool:
    def __init__(self, directory: Path) -> None:
        self._pending_directory = directory / "pending"
        self._refused_directory = directory / "refused"
        for subdirectory in (self._pending_directory, self._refused_directory):
            subdirectory.mkdir(mode=OWNER_ONLY_MODE, parents=True, exist_ok=True)

    def check_free_space(self, call_count: int) -> None:
        """Raise OSError unless the disk can hold the longest recording of `call_count` calls."""
        free_mb = shutil.disk_usage(self._pending_directory).free // 1_000_000
        if free_mb < call_count * MAX_ENTRY_MB:
            raise OSError(errno.ENOSPC, f"spool has free_mb={free_mb} for call_count={call_count}")

    def create_entry(self, call_id: UUID) -> SpoolEntry:
        # A trunk that repeats a failed call gets the same call_id, hence the random part.
        path = self._pending_directory / f"{call_id}.{secrets.token_hex(4)}{ENTRY_SUFFIX}"
        # The file gets its final name once locked, so that no other process can claim it first.
        temporary_path = path.with_suffix(".tmp")
        file = temporary_path.open("xb", buffering=0)
        fcntl.flock(file, fcntl.LOCK_EX)
        temporary_path.rename(path)
        return SpoolEntry(path, file)

    def claim_entry(self, path: Path) -> SpoolEntry | None:
        """Lock the entry at `path`, or return None if it is in use or already delivered."""
        try:
            file = path.open("rb")
        except FileNotFoundError:
            return None
        try:
            fcntl.flock(file, fcntl.LOCK_EX | fcntl.LOCK_NB)
            # Its previous owner may have deleted it between open and flock.
            path.stat()
        except (BlockingIOError, FileNotFoundError):
            file.close()
            return None
        return SpoolEntry(path, file)

    def list_backlog(self) -> list[Path]:
        """Return the paths of the entries that no process is recording or delivering."""
        backlog = []
        for path in self._pending_directory.glob(f"*{ENTRY_SUFFIX}"):
            if entry := self.claim_entry(path):
                entry.file.close()
                backlog.append(path)
        return backlog

    def save_refused_recording(self, entry: SpoolEntry, wav: bytes) -> None:
        with (self._refused_directory / f"{entry.path.stem}.wav").open("wb") as file:
            file.write(wav)
            file.flush()
            os.fsync(file)

    def count_refused_recordings(self) -> int:
        return len(list(self._refused_directory.glob("*.wav")))
