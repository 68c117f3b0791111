"""A push sender that reaches no device, for the dev server and the tests."""

from collections.abc import Callable
from typing import Any

from app.core.enums import DevicePlatform
from app.integrations.push import PushNotification


class FakePushSender:
    """Passes `{token, data}` to `on_push`, unless `errors` holds an error for the token."""

    def __init__(self, on_push: Callable[[dict[str, Any]], None]) -> None:
        self._on_push = on_push
        self.errors: dict[str, Exception] = {}

    def send_notification(
        self, token: str, platform: DevicePlatform, notification: PushNotification
    ) -> None:
        if token in self.errors:
            raise self.errors[token]
        self._on_push({"token": token, "data": notification.to_data()})
