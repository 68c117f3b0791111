"""A local App Store Server API with a production and a sandbox environment."""

from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

import jwt
from appstoreserverlibrary.api_client import APIError
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec
from werkzeug import Request, Response

from app.integrations.store_settings import APPLICATION_ID
from tests.support.apple_signing import AppleSigner
from tests.support.local_server import LocalServer, create_json_response, serialize_private_key

APP_ID = 6400000001
ISSUER_ID = "test-issuer"


@dataclass(frozen=True)
class AppleSubscription:
    original_transaction_id: str = "2000000001"
    transaction_id: str = "2000000002"
    product_id: str = "it.rispondo.app.premium_month"
    status: Status = Status.ACTIVE
    expires_at: datetime = datetime(2100, 1, 1, tzinfo=UTC)
    grace_expires_at: datetime | None = None
    revoked_at: datetime | None = None
    auto_renews: bool = True
    account_id: str | None = None
    environment: str = "Production"
    bundle_id: str = APPLICATION_ID


def _convert_to_milliseconds(timestamp: datetime | None) -> int | None:
    return int(timestamp.timestamp() * 1000) if timestamp else None


class AppleServer(LocalServer):
    """Serves the entries of `subscriptions` to clients that use its generated key."""

    def __init__(self) -> None:
        super().__init__()
        self.subscriptions: list[AppleSubscription] = []
        self.is_app_released = True
        self.signer = AppleSigner()
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        self.add_route("GET", r"/(\w+)/inApps/v1/subscriptions/(\d+)", self._get_statuses)

    def create_environment(self, credentials_directory: Path) -> dict[str, str]:
        """Write the credential files and return the variables that select this server."""
        private_key_file = credentials_directory / "apple-key.p8"
        private_key_file.write_bytes(serialize_private_key(self._api_key))
        root_certificate_file = credentials_directory / "apple-root.cer"
        root_certificate_file.write_bytes(self.signer.root_certificate_der)
        return {
            "APPLE_APP_ID": str(APP_ID),
            "APPLE_ISSUER_ID": ISSUER_ID,
            "APPLE_KEY_ID": "test-key",
            "APPLE_PRIVATE_KEY_FILE": str(private_key_file),
            "APPLE_ROOT_CERTIFICATE_FILE": str(root_certificate_file),
            # The generated chain has no OCSP responder.
            "APPLE_CHECK_REVOCATION": "false",
            "APPLE_PRODUCTION_URL": f"{self.url}/Production",
            "APPLE_SANDBOX_URL": f"{self.url}/Sandbox",
        }

    def sign_notification(
        self, subscription: AppleSubscription, notification_type: str = "DID_RENEW"
    ) -> str:
        data: dict[str, object] = {
            "bundleId": subscription.bundle_id,
            "environment": subscription.environment,
        }
        if subscription.environment == "Production":
            data["appAppleId"] = APP_ID
        if notification_type != "TEST":
            data |= self._sign_subscription(subscription)
        return self.signer.sign_payload({"notificationType": notification_type, "data": data})

    def _get_statuses(self, request: Request, environment: str, transaction_id: str) -> Response:
        jwt.decode(
            request.headers["Authorization"].removeprefix("Bearer "),
            jwt.Key.load(self._api_key.public_key(), "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer=ISSUER_ID,
        )
        if environment == "Production" and not self.is_app_released:
            return Response("Unauthenticated", 401)
        for subscription in self.subscriptions:
            transaction_ids = {subscription.transaction_id, subscription.original_transaction_id}
            if subscription.environment == environment and transaction_id in transaction_ids:
                group = {"lastTransactions": [self._sign_subscription(subscription)]}
                return create_json_response({"environment": environment, "data": [group]})
        error = {"errorCode": APIError.TRANSACTION_ID_NOT_FOUND, "errorMessage": "Not found."}
        return create_json_response(error, 404)

    def _sign_subscription(self, subscription: AppleSubscription) -> dict[str, object]:
        shared_claims = {
            "originalTransactionId": subscription.original_transaction_id,
            "productId": subscription.product_id,
            "environment": subscription.environment,
        }
        transaction = shared_claims | {
            "transactionId": subscription.transaction_id,
            "bundleId": subscription.bundle_id,
            "expiresDate": _convert_to_milliseconds(subscription.expires_at),
            "revocationDate": _convert_to_milliseconds(subscription.revoked_at),
            "appAccountToken": subscription.account_id,
        }
        renewal = shared_claims | {
            "autoRenewStatus": int(subscription.auto_renews),
            "gracePeriodExpiresDate": _convert_to_milliseconds(subscription.grace_expires_at),
        }
        return {
            "status": subscription.status,
            "signedTransactionInfo": self.signer.sign_payload(transaction),
            "signedRenewalInfo": self.signer.sign_payload(renewal),
        }
