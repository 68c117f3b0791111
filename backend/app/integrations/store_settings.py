"""Settings of the app stores and FCM, and the production adapters built from them."""

from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_der_x509_certificate
from google.oauth2.service_account import Credentials
from pydantic import AfterValidator, FilePath
from pydantic_settings import BaseSettings

from app.core.enums import Store
from app.core.settings import load_settings
from app.integrations.billing.apple import AppleCredentials, AppleStoreClient
from app.integrations.billing.google import GoogleStoreClient
from app.integrations.billing.types import StoreClient
from app.integrations.push import FcmPushSender, PushSender

APPLICATION_ID = "it.rispondo.app"


def check_private_key(path: Path) -> Path:
    load_pem_private_key(path.read_bytes(), password=None)
    return path


def check_der_certificate(path: Path) -> Path:
    try:
        load_der_x509_certificate(path.read_bytes())
    except ValueError as error:
        raise ValueError("must be a certificate in DER format") from error
    return path


def check_service_account(path: Path) -> Path:
    Credentials.from_service_account_file(path)  # type: ignore[no-untyped-call]
    return path


ServiceAccountFile = Annotated[FilePath, AfterValidator(check_service_account)]


class AppleSettings(BaseSettings):
    apple_app_id: int
    apple_issuer_id: str
    apple_key_id: str
    apple_private_key_file: Annotated[FilePath, AfterValidator(check_private_key)]
    apple_root_certificate_file: Annotated[FilePath, AfterValidator(check_der_certificate)]
    apple_check_revocation: bool = True
    apple_production_url: str = "https://api.storekit.apple.com"
    apple_sandbox_url: str = "https://api.storekit-sandbox.apple.com"


class GooglePlaySettings(BaseSettings):
    google_play_service_account_file: ServiceAccountFile
    google_play_url: str = "https://androidpublisher.googleapis.com"


class FcmSettings(BaseSettings):
    fcm_service_account_file: ServiceAccountFile
    fcm_url: str = "https://fcm.googleapis.com"


def create_store_clients() -> dict[Store, StoreClient]:
    return {Store.APPLE: create_apple_client(), Store.GOOGLE: create_google_client()}


def create_apple_client() -> StoreClient:
    settings = load_settings(AppleSettings)
    credentials = AppleCredentials(
        bundle_id=APPLICATION_ID,
        app_id=settings.apple_app_id,
        issuer_id=settings.apple_issuer_id,
        key_id=settings.apple_key_id,
        private_key_pem=settings.apple_private_key_file.read_bytes(),
        root_certificate_der=settings.apple_root_certificate_file.read_bytes(),
    )
    return AppleStoreClient(
        credentials,
        production_url=settings.apple_production_url,
        sandbox_url=settings.apple_sandbox_url,
        check_revocation=settings.apple_check_revocation,
    )


def create_google_client() -> StoreClient:
    settings = load_settings(GooglePlaySettings)
    return GoogleStoreClient(
        service_account_file=settings.google_play_service_account_file,
        package_name=APPLICATION_ID,
        base_url=settings.google_play_url,
    )


def create_push_sender() -> PushSender:
    settings = load_settings(FcmSettings)
    return FcmPushSender(
        service_account_file=settings.fcm_service_account_file, base_url=settings.fcm_url
    )
