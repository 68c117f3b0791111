"""The production settings with a default for each, and the options of the dev server."""

from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from app.config import Settings
from app.core.enums import Network
from app.core.settings import load_settings
from dev.local_servers import DATABASE_URL, REDIS_URL


class DevSettings(Settings):
    database_url: str = DATABASE_URL
    redis_url: str = REDIS_URL
    secret_key: SecretStr = SecretStr("dev-secret-key-that-is-public-0123456789")
    telephony_secret: SecretStr = SecretStr("dev-telephony-secret-that-is-public-0123456789")
    delayed_network: Network | None = Network.ILIAD
    operator_name: str = "Esempio Telefonia S.r.l."
    operator_address: str = "Via Esempio 1, 20100 Milano"
    operator_vat_number: str = "IT00000000000"
    operator_email: str = "assistenza@example.com"

    dev_host: Literal["127.0.0.1", "0.0.0.0"] = "127.0.0.1"
    """0.0.0.0 exposes the API, dev routes included, to a phone on the local network."""
    api_port: int = 8000
    sip_port: int = 5060
    dev_data_directory: Path = Path(__file__).parents[1] / ".data" / "dev"
    dev_audio_encryption_key: str = "ZGV2LWF1ZGlvLWtleS10aGF0LWlzLXB1YmxpYy0wMTI="
    speech_model_directory: Path | None = None

    @property
    def api_url(self) -> str:
        return f"http://127.0.0.1:{self.api_port}"


settings = load_settings(DevSettings)
