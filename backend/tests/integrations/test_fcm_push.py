import os
from dataclasses import replace
from unittest.mock import patch

import pytest

from app.core.enums import DevicePlatform
from app.integrations.push import (
    PermanentPushError,
    PushKind,
    PushNotification,
    RetryablePushError,
    UnregisteredTokenError,
)
from app.integrations.store_settings import create_push_sender
from tests.support.google_servers import FcmServer

DEVICE_TOKEN = "device-token"
NOTIFICATION = PushNotification(
    kind=PushKind.MESSAGE,
    notification_id="call-id",
    title="Papà",
    body="Ti ha lasciato un messaggio.",
    unread_count=2,
    message_id="message-id",
)


@pytest.fixture
def fcm_server():
    with FcmServer() as server:
        yield server


@pytest.fixture
def send_notification(fcm_server, tmp_path):
    with patch.dict(os.environ, fcm_server.create_environment(tmp_path)):
        sender = create_push_sender()

    def send_and_capture(platform=DevicePlatform.ANDROID, notification=NOTIFICATION):
        sender.send_notification(DEVICE_TOKEN, platform, notification)
        return fcm_server.deliveries[-1].message

    return send_and_capture


def test_android_receives_a_high_priority_data_message(send_notification):
    assert send_notification(DevicePlatform.ANDROID) == {
        "token": DEVICE_TOKEN,
        "android": {"priority": "HIGH"},
        "data": {
            "kind": "message",
            "notification_id": "call-id",
            "title": "Papà",
            "body": "Ti ha lasciato un messaggio.",
            "unread_count": "2",
            "message_id": "message-id",
        },
    }


def test_ios_receives_an_alert_with_the_unread_badge(send_notification):
    assert send_notification(DevicePlatform.IOS)["apns"]["payload"]["aps"] == {
        "alert": {"title": "Papà", "body": "Ti ha lasciato un messaggio."},
        "badge": 2,
        "sound": "default",
        "thread-id": "message",
    }


def test_ios_alert_replaces_the_previous_one_for_the_same_call(send_notification):
    headers = send_notification(DevicePlatform.IOS)["apns"]["headers"]

    assert headers["apns-collapse-id"] == "call-id"


def test_unregistered_token_has_its_own_error(fcm_server, send_notification):
    fcm_server.unregistered_tokens.add(DEVICE_TOKEN)

    with pytest.raises(UnregisteredTokenError):
        send_notification()


def test_oversized_payload_is_a_permanent_error(send_notification):
    with pytest.raises(PermanentPushError, match="INVALID_ARGUMENT"):
        send_notification(notification=replace(NOTIFICATION, body="x" * 5000))


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (403, PermanentPushError),
        (404, PermanentPushError),
        (429, RetryablePushError),
        (500, RetryablePushError),
        (503, RetryablePushError),
    ],
)
def test_status_code_selects_the_error(fcm_server, send_notification, status_code, expected_error):
    send_notification()  # Obtains the access token before the outage.
    fcm_server.outage_status_code = status_code

    with pytest.raises(expected_error) as raised:
        send_notification()

    assert raised.type is expected_error


def test_refused_connection_is_retryable(fcm_server, send_notification):
    fcm_server.stop_listening()

    with pytest.raises(RetryablePushError):
        send_notification()
