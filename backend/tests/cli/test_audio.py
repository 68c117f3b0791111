from dataclasses import replace

import pytest
from cryptography.fernet import Fernet

from app.integrations.storage import EncryptedAudioStorage

OLD_KEY, NEW_KEY, UNKNOWN_KEY = (Fernet.generate_key().decode() for _ in range(3))


@pytest.fixture
def open_storage(tmp_path):
    return lambda *keys: EncryptedAudioStorage((tmp_path / "audio").as_uri(), keys)


@pytest.fixture
def integrations(integrations, open_storage):
    return replace(integrations, audio_storage=open_storage(NEW_KEY, OLD_KEY))


def run_reencryption(app):
    return app.test_cli_runner().invoke(args=["audio", "reencrypt"])


def test_reencryption_makes_the_old_key_unnecessary(app, open_storage):
    open_storage(OLD_KEY).save_audio("first", b"content")

    result = run_reencryption(app)

    assert result.exit_code == 0
    assert open_storage(NEW_KEY).load_audio("first") == b"content"


def test_undecryptable_file_fails_the_command_without_stopping_it(app, open_storage):
    open_storage(UNKNOWN_KEY).save_audio("first", b"content")
    open_storage(OLD_KEY).save_audio("second", b"content")

    result = run_reencryption(app)

    assert (result.exit_code, result.stdout) == (1, "Re-encrypted files: 1\n")
    assert "audio_key=first" in result.stderr
