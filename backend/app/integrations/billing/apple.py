"""Subscriptions from the App Store Server API and its signed notifications."""

import re
from dataclasses import dataclass, field
from datetime import UTC, datetime
from http import HTTPStatus

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from app.core.enums import Plan, SubscriptionStatus
from app.integrations.billing.types import (
    InvalidTransactionError,
    StoreError,
    StoreSubscription,
    StoreUnavailableError,
)

PLANS_BY_PRODUCT_ID = {
    "it.rispondo.app.basic_year": Plan.BASIC_YEAR,
    "it.rispondo.app.premium_month": Plan.PREMIUM_MONTH,
    "it.rispondo.app.premium_year": Plan.PREMIUM_YEAR,
}
ENTITLED_STATUSES: dict[Status | None, SubscriptionStatus] = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.GRACE,
}
UNKNOWN_TRANSACTION_ERRORS = {APIError.TRANSACTION_ID_NOT_FOUND, APIError.INVALID_TRANSACTION_ID}
TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")


@dataclass(frozen=True)
class AppleCredentials:
    bundle_id: str
    app_id: int
    issuer_id: str
    key_id: str
    private_key_pem: bytes = field(repr=False)
    root_certificate_der: bytes


class _EnvironmentClient(AppStoreServerAPIClient):
    """The API and the signature verifier of either production or the sandbox."""

    def __init__(
        self,
        credentials: AppleCredentials,
        environment: Environment,
        base_url: str,
        check_revocation: bool,
    ) -> None:
        super().__init__(
            credentials.private_key_pem,
            credentials.key_id,
            credentials.issuer_id,
            credentials.bundle_id,
            environment,
        )
        # The library has no constructor parameter for its address.
        self._base_url = base_url
        self._verifier = SignedDataVerifier(
            [credentials.root_certificate_der],
            check_revocation,
            environment,
            credentials.bundle_id,
            credentials.app_id,
        )

    def fetch_subscription(self, transaction_id: str) -> StoreSubscription:
        groups = self.get_all_subscription_statuses(transaction_id).data or []
        subscriptions = [
            self._decode_subscription(item)
            for group in groups
            for item in group.lastTransactions or []
        ]
        if not subscriptions:
            raise InvalidTransactionError("transaction_id belongs to no subscription")
        return max(subscriptions, key=lambda subscription: subscription.period_end)

    def verify_notification(self, signed_payload: str) -> str | None:
        data = self._verifier.verify_and_decode_notification(signed_payload).data
        if data is None or data.signedTransactionInfo is None:
            return None
        transaction = self._verifier.verify_and_decode_signed_transaction(
            data.signedTransactionInfo
        )
        return transaction.originalTransactionId

    def _decode_subscription(self, item: LastTransactionsItem) -> StoreSubscription:
        transaction = self._verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        renewal = self._verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        status = ENTITLED_STATUSES.get(item.status, SubscriptionStatus.EXPIRED)
        period_end_ms = (
            renewal.gracePeriodExpiresDate
            if status is SubscriptionStatus.GRACE
            else transaction.revocationDate or transaction.expiresDate
        )
        plan = PLANS_BY_PRODUCT_ID.get(transaction.productId or "")
        if plan is None or period_end_ms is None or transaction.originalTransactionId is None:
            raise InvalidTransactionError(f"productId={transaction.productId} is not a known plan")
        return StoreSubscription(
            transaction_id=transaction.originalTransactionId,
            plan=plan,
            status=status,
            period_end=datetime.fromtimestamp(period_end_ms / 1000, UTC),
            auto_renews=renewal.autoRenewStatus is AutoRenewStatus.ON,
            account_id=transaction.appAccountToken,
        )


class AppleStoreClient:
    """Tries production, then the sandbox, where App Review and TestFlight purchases are made."""

    def __init__(
        self,
        credentials: AppleCredentials,
        *,
        production_url: str,
        sandbox_url: str,
        check_revocation: bool,
    ) -> None:
        self._production = _EnvironmentClient(
            credentials, Environment.PRODUCTION, production_url, check_revocation
        )
        self._sandbox = _EnvironmentClient(
            credentials, Environment.SANDBOX, sandbox_url, check_revocation
        )

    def fetch_subscription(self, transaction_id: str) -> StoreSubscription:
        # The library inserts the id into the request path without escaping it.
        if not TRANSACTION_ID_PATTERN.fullmatch(transaction_id):
            raise InvalidTransactionError("transaction_id must consist of 1 to 32 digits")
        try:
            return self._fetch_with_sandbox_fallback(transaction_id)
        except APIException as error:
            raise _classify_api_error(error) from error
        except VerificationException as error:
            raise _classify_unverified_response(error) from error
        except requests.RequestException as error:
            raise StoreUnavailableError(
                f"App Store request failed: {type(error).__name__}"
            ) from error

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Do nothing: StoreKit finishes a transaction on the device."""

    def verify_notification(self, signed_payload: str) -> str | None:
        try:
            return self._verify_with_sandbox_fallback(signed_payload)
        except VerificationException as error:
            raise _classify_unverified_notification(error) from error

    def _fetch_with_sandbox_fallback(self, transaction_id: str) -> StoreSubscription:
        try:
            return self._production.fetch_subscription(transaction_id)
        except APIException as error:
            # Production answers 401 until the app's first release.
            is_unauthorized = error.http_status_code == HTTPStatus.UNAUTHORIZED
            if not is_unauthorized and error.api_error is not APIError.TRANSACTION_ID_NOT_FOUND:
                raise
        return self._sandbox.fetch_subscription(transaction_id)

    def _verify_with_sandbox_fallback(self, signed_payload: str) -> str | None:
        try:
            return self._production.verify_notification(signed_payload)
        except VerificationException as error:
            # A sandbox notification can lack the app id, which the verifier checks first.
            if error.status not in {
                VerificationStatus.INVALID_ENVIRONMENT,
                VerificationStatus.INVALID_APP_IDENTIFIER,
            }:
                raise
        return self._sandbox.verify_notification(signed_payload)


def _classify_api_error(error: APIException) -> StoreError:
    if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
        return InvalidTransactionError("transaction_id is unknown to the App Store")
    return StoreUnavailableError(
        f"App Store answered status_code={error.http_status_code} error_code={error.raw_api_error}"
    )


def _classify_unverified_response(error: VerificationException) -> StoreError:
    if error.status is VerificationStatus.INVALID_APP_IDENTIFIER:
        return InvalidTransactionError("transaction_id belongs to another app")
    # The cause is not the purchase but, for example, a wrong root certificate.
    return StoreUnavailableError(f"App Store response failed verification: {error.status.name}")


def _classify_unverified_notification(error: VerificationException) -> StoreError:
    if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
        return StoreUnavailableError("Apple's certificate revocation service is unreachable")
    return InvalidTransactionError(f"signed data failed verification: {error.status.name}")
