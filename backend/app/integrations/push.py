"""Push notifications through Firebase Cloud Messaging, which relays to APNs for iOS."""

from collections.abc import Mapping
from dataclasses import asdict, dataclass
from enum import StrEnum
from http import HTTPStatus
from pathlib import Path
from typing import Protocol

import requests

from app.core.enums import DevicePlatform
from app.integrations.google_api import GoogleApiClient, GoogleTransportError

FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


class PushKind(StrEnum):
    MESSAGE = "message"
    MISSED_CALL = "missed_call"
    SUBSCRIPTION_EXPIRED = "subscription_expired"


@dataclass(frozen=True)
class PushNotification:
    kind: PushKind
    # A notification replaces a displayed one that has the same id.
    notification_id: str
    title: str
    body: str
    unread_count: int
    message_id: str | None = None
    caller_number: str | None = None

    def to_data(self) -> dict[str, str]:
        """Return the payload that the app receives. FCM accepts only string values."""
        return {name: str(value) for name, value in asdict(self).items() if value is not None}


class RetryablePushError(Exception):
    """The push service is unreachable or overloaded; a later attempt may succeed."""


class PermanentPushError(Exception):
    """The push service refused the request and would refuse it again."""


class UnregisteredTokenError(PermanentPushError):
    """The token no longer addresses an installation of the app."""


class PushSender(Protocol):
    def send_notification(
        self, token: str, platform: DevicePlatform, notification: PushNotification
    ) -> None:
        """Deliver to one device, or raise `RetryablePushError` or `PermanentPushError`."""


class FcmPushSender:
    def __init__(self, *, service_account_file: Path, base_url: str, timeout_s: float = 10) -> None:
        self._api = GoogleApiClient(service_account_file, FCM_SCOPE, timeout_s)
        self._send_url = f"{base_url}/v1/projects/{self._api.project_id}/messages:send"

    def send_notification(
        self, token: str, platform: DevicePlatform, notification: PushNotification
    ) -> None:
        message = {
            "token": token,
            "data": notification.to_data(),
            **_build_platform_options(platform, notification),
        }
        try:
            response = self._api.send_request("POST", self._send_url, {"message": message})
        except GoogleTransportError as error:
            raise RetryablePushError(f"FCM request failed: {error}") from error
        if not response.ok:
            raise _classify_failure(response)


def _build_platform_options(
    platform: DevicePlatform, notification: PushNotification
) -> Mapping[str, object]:
    if platform is DevicePlatform.ANDROID:
        # FCM keeps only the newest `notification` payload while a phone is off, but every data
        # message. The app therefore displays the notification itself.
        return {"android": {"priority": "HIGH"}}
    return {
        "apns": {
            "headers": {
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-collapse-id": notification.notification_id,
            },
            "payload": {
                "aps": {
                    "alert": {"title": notification.title, "body": notification.body},
                    "badge": notification.unread_count,
                    "sound": "default",
                    "thread-id": notification.kind,
                }
            },
        }
    }


def _classify_failure(response: requests.Response) -> Exception:
    status_code = response.status_code
    description = f"FCM answered status_code={status_code}"
    if status_code == HTTPStatus.TOO_MANY_REQUESTS or status_code >= 500:
        return RetryablePushError(description)
    # The status alone is not enough: a wrong project id or base URL is a 404 too.
    error_code = _parse_error_code(response)
    error_type = UnregisteredTokenError if error_code == "UNREGISTERED" else PermanentPushError
    return error_type(f"{description} error_code={error_code}")


def _parse_error_code(response: requests.Response) -> str | None:
    try:
        details = response.json()["error"]["details"]
    except (ValueError, KeyError, TypeError):
        return None
    return next((detail["errorCode"] for detail in details if "errorCode" in detail), None)
