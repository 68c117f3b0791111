import pytest
from cryptography.fernet import Fernet

from app.config import Settings, SpeechSettings, StorageSettings
from app.core.settings import load_settings
from app.integrations.mail import MailSettings
from app.integrations.store_settings import AppleSettings
from tests.support.settings import TEST_SETTINGS

SECRET_VARIABLES = [
    (Settings, "SECRET_KEY"),
    (Settings, "TELEPHONY_SECRET"),
    (StorageSettings, "AUDIO_ENCRYPTION_KEYS"),
]


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    values = TEST_SETTINGS | {
        "database_url": "postgresql://localhost/rispondo",
        "audio_storage_url": "s3://audio",
        "audio_encryption_keys": Fernet.generate_key().decode(),
    }
    for name, value in values.items():
        monkeypatch.setenv(name.upper(), value)


@pytest.mark.parametrize(("settings_class", "variable"), SECRET_VARIABLES)
def test_missing_secret_stops_start_up_with_its_name(monkeypatch, settings_class, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        load_settings(settings_class)


@pytest.mark.parametrize(
    ("settings_class", "variable"),
    [
        (AppleSettings, "APPLE_KEY_ID"),
        (MailSettings, "MAIL_SERVER"),
        (Settings, "OPERATOR_NAME"),
        (SpeechSettings, "SPEECH_MODEL_DIRECTORY"),
    ],
)
def test_empty_variable_counts_as_missing(monkeypatch, settings_class, variable):
    monkeypatch.setenv(variable, "")

    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        load_settings(settings_class)


@pytest.mark.parametrize(("settings_class", "variable"), SECRET_VARIABLES)
@pytest.mark.parametrize("secret", ["hunter2", "changeme" * 5, "A" * 43 + "="])
def test_weak_secret_is_refused_without_being_printed(
    monkeypatch, settings_class, variable, secret
):
    monkeypatch.setenv(variable, secret)

    with pytest.raises(SystemExit, match=variable) as exit_info:
        load_settings(settings_class)

    assert secret not in str(exit_info.value)


def test_encryption_keys_are_a_comma_separated_list(monkeypatch):
    expected_keys = [Fernet.generate_key().decode() for _ in range(2)]
    monkeypatch.setenv("AUDIO_ENCRYPTION_KEYS", ", ".join(expected_keys))

    keys = load_settings(StorageSettings).audio_encryption_keys

    assert [key.get_secret_value() for key in keys] == expected_keys


def test_database_url_may_use_the_postgres_scheme(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://localhost/rispondo")

    assert load_settings(Settings).database_url == "postgres://localhost/rispondo"


def test_relative_audio_directory_stops_start_up_with_its_name(monkeypatch):
    monkeypatch.setenv("AUDIO_STORAGE_URL", "file://audio")

    with pytest.raises(SystemExit, match="AUDIO_STORAGE_URL"):
        load_settings(StorageSettings)
