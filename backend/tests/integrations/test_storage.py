from datetime import UTC, datetime, timedelta

import pytest
from cryptography.fernet import Fernet
from werkzeug.utils import secure_filename

from app.integrations.storage import (
    AudioNotFoundError,
    EncryptedAudioStorage,
    StorageUnavailableError,
    generate_audio_key,
)
from tests.support.s3_server import S3Server

OLD_KEY = Fernet.generate_key().decode()
NEW_KEY = Fernet.generate_key().decode()
CONTENT = b"RIFF audio content"


@pytest.fixture
def s3_server(monkeypatch):
    with S3Server() as server:
        for name, value in server.create_environment().items():
            monkeypatch.setenv(name, value)
        yield server


@pytest.fixture
def s3_url(s3_server):
    return s3_server.storage_url


@pytest.fixture
def httpserver(httpserver, s3_server, monkeypatch):
    """A scripted S3 endpoint that replaces `s3_server`."""
    monkeypatch.setenv("AWS_ENDPOINT_URL", httpserver.url_for("").rstrip("/"))
    return httpserver


@pytest.fixture
def file_url(tmp_path):
    return (tmp_path / "audio").as_uri()


@pytest.fixture(params=["file_url", "s3_url"])
def url(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def storage(url):
    return EncryptedAudioStorage(url, [OLD_KEY])


def test_saved_audio_is_loaded(storage):
    storage.save_audio("first", CONTENT)

    assert storage.load_audio("first") == CONTENT


def test_loading_a_missing_key_raises_not_found(storage):
    with pytest.raises(AudioNotFoundError):
        storage.load_audio("missing")


def test_deletion_removes_the_given_keys_and_ignores_missing_ones(storage):
    storage.save_audio("first", CONTENT)
    storage.save_audio("second", CONTENT)

    storage.delete_audio(["missing", "first"])

    assert [audio.audio_key for audio in storage.list_audio()] == ["second"]


def test_deletion_accepts_an_empty_list(storage):
    storage.save_audio("first", CONTENT)

    storage.delete_audio([])

    assert storage.load_audio("first") == CONTENT


def test_bucket_deletion_sends_one_request_for_1000_keys(httpserver):
    audio_keys = [generate_audio_key() for _ in range(1000)]
    entries = "".join(f"<Deleted><Key>{audio_key}</Key></Deleted>" for audio_key in audio_keys)
    httpserver.expect_request("/bucket").respond_with_data(
        f"<DeleteResult>{entries}</DeleteResult>"
    )

    EncryptedAudioStorage("s3://bucket", [OLD_KEY]).delete_audio(audio_keys)

    assert len(httpserver.log) == 1


def test_listing_reports_the_modification_time(storage):
    storage.save_audio("first", CONTENT)

    [audio] = storage.list_audio()

    assert abs(datetime.now(UTC) - audio.modified_at) < timedelta(minutes=1)


def test_previous_encryption_key_still_decrypts(storage, url):
    storage.save_audio("first", CONTENT)

    assert EncryptedAudioStorage(url, [NEW_KEY, OLD_KEY]).load_audio("first") == CONTENT


def test_reencrypted_audio_needs_only_the_current_key(storage, url):
    storage.save_audio("first", CONTENT)

    EncryptedAudioStorage(url, [NEW_KEY, OLD_KEY]).reencrypt_audio("first")

    assert EncryptedAudioStorage(url, [NEW_KEY]).load_audio("first") == CONTENT


def test_wrong_encryption_key_is_reported(storage, url):
    storage.save_audio("first", CONTENT)

    with pytest.raises(StorageUnavailableError, match="encryption_keys"):
        EncryptedAudioStorage(url, [NEW_KEY]).load_audio("first")


def test_stored_file_is_encrypted(file_url, tmp_path):
    EncryptedAudioStorage(file_url, [OLD_KEY]).save_audio("first", CONTENT)

    assert Fernet(OLD_KEY).decrypt((tmp_path / "audio" / "first").read_bytes()) == CONTENT


def test_unwritable_directory_raises_unavailable(file_url, tmp_path):
    storage = EncryptedAudioStorage(file_url, [OLD_KEY])
    (tmp_path / "audio").rmdir()
    (tmp_path / "audio").touch()

    with pytest.raises(StorageUnavailableError):
        storage.save_audio("first", CONTENT)


def test_failing_bucket_raises_unavailable_after_two_retries(httpserver):
    httpserver.expect_request("/bucket/first").respond_with_data(status=503)

    with pytest.raises(StorageUnavailableError):
        EncryptedAudioStorage("s3://bucket", [OLD_KEY]).save_audio("first", CONTENT)

    assert len(httpserver.log) == 3


def test_unsupported_url_scheme_is_refused():
    with pytest.raises(ValueError, match="file:// or s3://"):
        EncryptedAudioStorage("memory:///", [OLD_KEY])


def test_generated_key_is_a_secure_filename():
    audio_key = generate_audio_key()

    assert secure_filename(audio_key) == audio_key
