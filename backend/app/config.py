"""Settings of the API and the workers. Each field is read from its upper-case variable."""

from pathlib import Path
from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode

from app.core.enums import Network, TrunkNumberFormat

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 12


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(f"must be a random value of at least {MIN_SECRET_LENGTH} characters")
    return secret


def check_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def split_commas(text: str) -> list[str]:
    return [item.strip() for item in text.split(",")]


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]
FernetKey = Annotated[StrongSecret, AfterValidator(check_fernet_key)]


class DatabaseSettings(BaseSettings):
    database_url: str = Field(pattern=r"^(postgres|postgresql|postgresql\+psycopg)://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "rispondo"
    secret_key: StrongSecret
    """Signs session tokens and keys the hashes of sign-in codes."""
    telephony_secret: StrongSecret
    trusted_proxy_count: int = Field(default=0, ge=0)
    """Number of reverse proxies in front of the API that append to X-Forwarded-For."""

    trunk_number_format: TrunkNumberFormat = TrunkNumberFormat.NATIONAL
    trunk_sends_diversion: bool = True
    reveal_withheld_numbers: bool = True
    delayed_network: Network | None = None
    job_timeout_s: int = Field(default=120, gt=0)
    """Time limit of one attempt at a transcription or a push."""

    # Shown on the legal pages.
    operator_name: str
    operator_address: str
    operator_vat_number: str
    operator_email: str


class StorageSettings(BaseSettings):
    audio_storage_url: str = Field(pattern=r"^(file:///|s3://)")
    audio_encryption_keys: Annotated[list[FernetKey], NoDecode, BeforeValidator(split_commas)]
    """The first key encrypts; every key decrypts."""


class SpeechSettings(BaseSettings):
    speech_model_directory: Path
