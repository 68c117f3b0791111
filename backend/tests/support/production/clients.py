"""Clients that use the stack as the app and the gateway do."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import requests
import socketio

from tests.support.gateway.scenario import CALLER_NUMBER
from tests.support.google_servers import build_play_line_item, build_play_purchase
from tests.support.production.stack import ProductionStack

REQUEST_TIMEOUT_S = 60


class HttpClient:
    def __init__(self, base_url: str) -> None:
        self._base_url = base_url
        self._session = requests.Session()
        # The developer's proxy and certificate variables must not apply to loopback servers.
        self._session.trust_env = False
        self.token = ""

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        self._session.headers["Authorization"] = f"Bearer {self.token}"
        url = self._base_url + path
        return self._session.request(method, url, timeout=REQUEST_TIMEOUT_S, **options)

    def call_endpoint(self, method: str, path: str, **options: Any) -> Any:
        """Return the JSON body, if there is one. An error status raises."""
        response = self.send_request(method, path, **options)
        response.raise_for_status()
        return response.json() if response.content else None


class AppClient(HttpClient):
    """A phone with a new e-mail address. Its HTTP requests go through the proxy."""

    service_number: str

    def __init__(self, stack: ProductionStack) -> None:
        super().__init__(stack.proxy.url)
        self.email = f"{uuid4().hex}@example.com"
        self._stack = stack
        self._push_token = uuid4().hex
        self._session.verify = str(stack.proxy.authority_path)
        self.socket = socketio.Client(
            reconnection=False, handle_sigint=False, http_session=self._session
        )

    def request_code(self) -> requests.Response:
        return self.send_request("POST", "/auth/code", json={"email": self.email})

    def sign_in(self) -> None:
        self.request_code().raise_for_status()
        body = {"email": self.email, "code": self._stack.smtp.get_latest_code(self.email)}
        self.token = self.call_endpoint("POST", "/auth/verify", json=body)["access_token"]

    def activate_line(self, product_id: str) -> None:
        """Buy a year of `product_id` and enable push. The pool must have a free number."""
        self.call_endpoint(
            "PUT", "/me/line", json={"phone_e164": "+393495550100", "network": "tim"}
        )
        purchase_token = uuid4().hex
        self._stack.google_play.purchases[purchase_token] = build_play_purchase(
            lineItems=[build_play_line_item(product_id, "yearly")]
        )
        purchase = {"store": "google", "transaction_id": purchase_token}
        profile = self.call_endpoint("POST", "/subscription/purchases", json=purchase)
        self.service_number = profile["service_number"]
        device = {"token": self._push_token, "device": "Pixel 9", "platform": "android"}
        self.call_endpoint("PUT", "/push-tokens", json=device)

    def list_messages(self) -> Any:
        return self.call_endpoint("GET", "/messages")["items"]

    def list_push_kinds(self) -> list[str]:
        messages = [delivery.message for delivery in self._stack.fcm.deliveries]
        return [item["data"]["kind"] for item in messages if item["token"] == self._push_token]

    def connect_socket(self) -> None:
        # This client reads and writes from two threads, which intermittently breaks a TLS socket.
        self.socket.connect(
            self._stack.realtime.url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=REQUEST_TIMEOUT_S,
        )

    @contextmanager
    def listen_for_changes(self) -> Iterator[list[str]]:
        """Connect `socket` and yield a list that collects the resources of its live events."""
        resources: list[str] = []
        self.socket.on("changed", lambda event: resources.extend(event["resources"]))
        self.connect_socket()
        try:
            yield resources
        finally:
            self.socket.disconnect()


def create_subscriber(stack: ProductionStack, product_id: str) -> AppClient:
    subscriber = AppClient(stack)
    subscriber.sign_in()
    subscriber.activate_line(product_id)
    return subscriber


class GatewayClient(HttpClient):
    """Sends the gateway's requests without the real-time audio of a SIP call."""

    def __init__(self, stack: ProductionStack) -> None:
        super().__init__(stack.telephony.url)
        self.token = stack.telephony_secret

    def start_call(self, service_number: str) -> Any:
        """Return the decision."""
        body = {
            "provider_call_id": uuid4().hex,
            "called_number": service_number,
            "caller_id": CALLER_NUMBER,
        }
        return self.call_endpoint("POST", "/telephony/calls", json=body)

    def leave_message(self, service_number: str, wav: bytes) -> None:
        path = f"/telephony/calls/{self.start_call(service_number)['call_id']}"
        headers = {"Content-Type": "audio/wav"}
        self.call_endpoint("PUT", f"{path}/recording", data=wav, headers=headers)
        self.call_endpoint("POST", f"{path}/end", json={"has_recording": True})
