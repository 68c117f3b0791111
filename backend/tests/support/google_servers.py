"""Local Google Play Developer API and FCM servers, each with its own OAuth token endpoint."""

import json
import secrets
import time
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from werkzeug import Request, Response

from app.integrations.store_settings import APPLICATION_ID
from tests.support.local_server import (
    LocalServer,
    RouteHandler,
    create_json_response,
    serialize_private_key,
)

PROJECT_ID = "rispondo-test"
MAX_FCM_PAYLOAD_BYTES = 4096


@cache
def _get_private_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_play_line_item(
    product_id: str = "premium",
    base_plan_id: str = "monthly",
    expiry_time: str | None = "2100-01-01T00:00:00.000Z",
) -> dict[str, object]:
    return {
        "productId": product_id,
        "offerDetails": {"basePlanId": base_plan_id},
        "autoRenewingPlan": {"autoRenewEnabled": True},
        **({"expiryTime": expiry_time} if expiry_time else {}),
    }


def build_play_purchase(state: str = "ACTIVE", **fields: object) -> dict[str, object]:
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "lineItems": [build_play_line_item()],
        **fields,
    }


class _GoogleServer(LocalServer):
    def __init__(self, scope: str) -> None:
        super().__init__()
        self._scope = f"https://www.googleapis.com/auth/{scope}"
        self._access_token = secrets.token_urlsafe()
        self.add_route("POST", "/token", self._issue_access_token)

    def _write_service_account(self, path: Path) -> str:
        service_account = {
            "type": "service_account",
            "project_id": PROJECT_ID,
            "client_email": "server@example.com",
            "private_key": serialize_private_key(_get_private_key()).decode(),
            "token_uri": f"{self.url}/token",
        }
        path.write_text(json.dumps(service_account))
        return str(path)

    def _add_authenticated_route(
        self, method: str, path_pattern: str, handler: RouteHandler
    ) -> None:
        def handle_request(request: Request, *groups: str) -> Response:
            if request.headers.get("Authorization") != f"Bearer {self._access_token}":
                return Response(status=401)
            return handler(request, *groups)

        self.add_route(method, path_pattern, handle_request)

    def _issue_access_token(self, request: Request) -> Response:
        claims = jwt.decode(
            request.form["assertion"],
            jwt.Key.load(_get_private_key().public_key(), "RS256"),
            ["RS256"],
            options={"verify_aud": False},
        )
        if claims["scope"] != self._scope:
            return create_json_response({"error": "invalid_scope"}, 400)
        return create_json_response({"access_token": self._access_token, "expires_in": 3600})


class GooglePlayServer(_GoogleServer):
    """Serves `purchases`, a mapping from purchase token to `build_play_purchase` result."""

    def __init__(self) -> None:
        super().__init__("androidpublisher")
        self.purchases: dict[str, dict[str, object]] = {}
        prefix = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        self._add_authenticated_route(
            "GET", f"{prefix}/subscriptionsv2/tokens/(.+)", self._get_purchase
        )
        self._add_authenticated_route(
            "POST",
            rf"{prefix}/subscriptions/\w+/tokens/(.+):acknowledge",
            self._acknowledge_purchase,
        )

    def create_environment(self, credentials_directory: Path) -> dict[str, str]:
        """Write the credential file and return the variables that select this server."""
        path = self._write_service_account(credentials_directory / "google-play.json")
        return {"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": path, "GOOGLE_PLAY_URL": self.url}

    def _get_purchase(self, _request: Request, token: str) -> Response:
        if token not in self.purchases:
            return create_json_response({"error": {"code": 400, "message": "Invalid Value"}}, 400)
        return create_json_response(self.purchases[token])

    def _acknowledge_purchase(self, _request: Request, token: str) -> Response:
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status=204)


@dataclass(frozen=True)
class FcmDelivery:
    message: dict[str, Any]
    # A `time.monotonic()` reading.
    received_at_s: float


class FcmServer(_GoogleServer):
    """Appends each accepted message to `deliveries`."""

    def __init__(self) -> None:
        super().__init__("firebase.messaging")
        self.deliveries: list[FcmDelivery] = []
        self.unregistered_tokens: set[str] = set()
        self._add_authenticated_route(
            "POST", f"/v1/projects/{PROJECT_ID}/messages:send", self._accept_message
        )

    def create_environment(self, credentials_directory: Path) -> dict[str, str]:
        """Write the credential file and return the variables that select this server."""
        path = self._write_service_account(credentials_directory / "fcm.json")
        return {"FCM_SERVICE_ACCOUNT_FILE": path, "FCM_URL": self.url}

    def _accept_message(self, request: Request) -> Response:
        message = request.get_json()["message"]
        has_only_strings = all(isinstance(value, str) for value in message["data"].values())
        if not has_only_strings or len(request.data) > MAX_FCM_PAYLOAD_BYTES:
            return _create_fcm_error(400, "INVALID_ARGUMENT")
        if message["token"] in self.unregistered_tokens:
            return _create_fcm_error(404, "UNREGISTERED")
        self.deliveries.append(FcmDelivery(message, time.monotonic()))
        return create_json_response({"name": f"projects/{PROJECT_ID}/messages/1"})


def _create_fcm_error(status_code: int, error_code: str) -> Response:
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    return create_json_response({"error": {"code": status_code, "details": [detail]}}, status_code)
