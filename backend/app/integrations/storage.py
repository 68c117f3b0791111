"""Encrypted audio storage in a local directory or an S3-compatible bucket."""

import os
import secrets
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from typing import Protocol

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from obstore.exceptions import BaseError
from obstore.store import LocalStore, S3Store

# An API thread waits for each request, and every caller has its own retry.
S3_CONNECT_TIMEOUT = timedelta(seconds=2)
S3_REQUEST_TIMEOUT = timedelta(seconds=5)
S3_MAX_RETRIES = 2


class StorageUnavailableError(Exception):
    """The store failed or is misconfigured; the operation can be retried."""


class AudioNotFoundError(Exception):
    """No audio is stored under the requested key."""


@dataclass(frozen=True)
class StoredAudio:
    audio_key: str
    modified_at: datetime


class AudioStorage(Protocol):
    def save_audio(self, audio_key: str, content: bytes) -> None:
        """Store `content`; it is durable when the method returns."""

    def load_audio(self, audio_key: str) -> bytes:
        """Return the stored content, or raise `AudioNotFoundError`."""

    def delete_audio(self, audio_keys: Sequence[str]) -> None:
        """Delete the audio of `audio_keys`, ignoring missing keys."""

    def list_audio(self) -> Iterator[StoredAudio]:
        """Yield every stored audio, in no particular order."""

    def reencrypt_audio(self, audio_key: str) -> None:
        """Encrypt the stored content again with the current encryption key."""


def generate_audio_key() -> str:
    return secrets.token_hex(16)


class EncryptedAudioStorage:
    """Encrypts with the first of `encryption_keys` and decrypts with any of them.

    `url` is `file:///directory` or `s3://bucket/prefix`. The S3 endpoint, region and
    credentials come from the standard `AWS_*` environment variables.
    """

    def __init__(self, url: str, encryption_keys: Sequence[str]) -> None:
        self._cipher = MultiFernet([Fernet(key) for key in encryption_keys])
        self._store = _open_store(url)

    def save_audio(self, audio_key: str, content: bytes) -> None:
        with _translate_store_errors():
            self._store.put(audio_key, self._cipher.encrypt(content), use_multipart=False)
            # LocalStore renames the file into position but leaves it in the page cache.
            if isinstance(self._store, LocalStore) and self._store.prefix:
                _sync_path(self._store.prefix / audio_key)
                _sync_path(self._store.prefix)

    def load_audio(self, audio_key: str) -> bytes:
        with _translate_store_errors():
            try:
                return self._cipher.decrypt(bytes(self._store.get(audio_key).bytes()))
            except FileNotFoundError as error:
                raise AudioNotFoundError(f"audio_key={audio_key} is not stored") from error
            except InvalidToken as error:
                raise StorageUnavailableError(
                    f"none of encryption_keys decrypts audio_key={audio_key}"
                ) from error

    def delete_audio(self, audio_keys: Sequence[str]) -> None:
        # A bulk delete on LocalStore stops at the first missing key.
        is_local = isinstance(self._store, LocalStore)
        batches = [[audio_key] for audio_key in audio_keys] if is_local else [list(audio_keys)]
        for batch in batches:
            with _translate_store_errors(), suppress(FileNotFoundError):
                self._store.delete(batch)

    def list_audio(self) -> Iterator[StoredAudio]:
        with _translate_store_errors():
            for batch in self._store.list():
                for metadata in batch:
                    yield StoredAudio(metadata["path"], metadata["last_modified"])

    def reencrypt_audio(self, audio_key: str) -> None:
        self.save_audio(audio_key, self.load_audio(audio_key))


def _open_store(url: str) -> LocalStore | S3Store:
    if url.startswith("file://"):
        return LocalStore.from_url(url, mkdir=True)
    if url.startswith("s3://"):
        return S3Store.from_url(
            url,
            client_options={
                # The scheme of AWS_ENDPOINT_URL decides; the default endpoint uses HTTPS.
                "allow_http": True,
                "connect_timeout": S3_CONNECT_TIMEOUT,
                "timeout": S3_REQUEST_TIMEOUT,
            },
            retry_config={"max_retries": S3_MAX_RETRIES, "retry_timeout": S3_REQUEST_TIMEOUT},
        )
    raise ValueError(f"url={url!r} must start with file:// or s3://")


@contextmanager
def _translate_store_errors() -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        raise StorageUnavailableError(f"audio store request failed: {error}") from error


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
