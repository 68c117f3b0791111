from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import requests
from cryptography.fernet import Fernet
from moto.server import ThreadedMotoServer
from werkzeug.utils import secure_filename

from app.integrations.storage import (
    AudioNotFoundError,
    EncryptedAudioStorage,
    StorageUnavailableError,
    generate_audio_key,
)

OLD_KEY = Fernet.generate_key().decode()
NEW_KEY = Fernet.generate_key().decode()
CONTENT = b"RIFF audio content"


def configure_s3(monkeypatch, endpoint):
    monkeypatch.setenv("AWS_ENDPOINT_URL", endpoint)
    monkeypatch.setenv("AWS_REGION", "us-east-1")
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")


@pytest.fixture(scope="module")
def s3_endpoint():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture
def s3_url(s3_endpoint, monkeypatch):
    configure_s3(monkeypatch, s3_endpoint)
    bucket = uuid4().hex
    requests.put(f"{s3_endpoint}/{bucket}", timeout=30).raise_for_status()
    return f"s3://{bucket}/audio"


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


def test_bucket_deletion_sends_one_request_for_1000_keys(httpserver, monkeypatch):
    configure_s3(monkeypatch, httpserver.url_for("").rstrip("/"))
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


def test_failing_bucket_raises_unavailable_after_two_retries(httpserver, monkeypatch):
    configure_s3(monkeypatch, httpserver.url_for("").rstrip("/"))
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
