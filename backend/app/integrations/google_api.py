"""Authenticated requests to Google APIs, shared by Play Billing and FCM."""

from collections.abc import Mapping
from pathlib import Path

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials


class GoogleTransportError(Exception):
    """The API or its token endpoint did not answer the request."""


class GoogleApiClient:
    def __init__(self, service_account_file: Path, scope: str, timeout_s: float) -> None:
        credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_file, scopes=[scope]
        )
        self.project_id: str = credentials.project_id
        self._session: requests.Session = AuthorizedSession(credentials)  # type: ignore[no-untyped-call]
        self._timeout_s = timeout_s

    def send_request(
        self, method: str, url: str, body: Mapping[str, object] | None = None
    ) -> requests.Response:
        try:
            return self._session.request(method, url, json=body, timeout=self._timeout_s)
        except (requests.RequestException, GoogleAuthError) as error:
            # The original message quotes the URL, which can contain a purchase token.
            raise GoogleTransportError(type(error).__name__) from None
