"""Subscriptions from the Google Play Developer API."""

from collections.abc import Mapping
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from urllib.parse import quote

from pydantic import AliasPath, AwareDatetime, BaseModel, Field, ValidationError

from app.core.enums import Plan, SubscriptionStatus
from app.integrations.billing.types import (
    InvalidTransactionError,
    PendingPurchaseError,
    StoreSubscription,
    StoreUnavailableError,
)
from app.integrations.google_api import GoogleApiClient, GoogleTransportError

PLAY_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# Keyed by product id and base plan id.
PLANS_BY_OFFER = {
    ("basic", "yearly"): Plan.BASIC_YEAR,
    ("premium", "monthly"): Plan.PREMIUM_MONTH,
    ("premium", "yearly"): Plan.PREMIUM_YEAR,
}
PRODUCT_IDS_BY_PLAN = {plan: product_id for (product_id, _), plan in PLANS_BY_OFFER.items()}
# 410 is the answer for a token that expired more than 60 days ago.
UNKNOWN_TOKEN_STATUS_CODES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class _LineItem(BaseModel):
    product_id: str = Field(validation_alias="productId")
    base_plan_id: str = Field("", validation_alias=AliasPath("offerDetails", "basePlanId"))
    expiry_time: AwareDatetime | None = Field(None, validation_alias="expiryTime")
    auto_renews: bool = Field(
        False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class _Purchase(BaseModel):
    """The fields of Google's SubscriptionPurchaseV2 that determine the entitlement."""

    state: str = Field(validation_alias="subscriptionState")
    line_items: list[_LineItem] = Field([], validation_alias="lineItems")
    acknowledgement_state: str = Field("", validation_alias="acknowledgementState")
    linked_purchase_token: str | None = Field(None, validation_alias="linkedPurchaseToken")
    account_id: str | None = Field(
        None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )


class GoogleStoreClient:
    def __init__(
        self, *, service_account_file: Path, package_name: str, base_url: str, timeout_s: float = 10
    ) -> None:
        self._api = GoogleApiClient(service_account_file, PLAY_SCOPE, timeout_s)
        self._purchases_url = (
            f"{base_url}/androidpublisher/v3/applications/{package_name}/purchases"
        )

    def fetch_subscription(self, transaction_id: str) -> StoreSubscription:
        path = f"subscriptionsv2/tokens/{quote(transaction_id, safe='')}"
        try:
            purchase = _Purchase.model_validate_json(self._send_request("GET", path))
        except ValidationError as error:
            raise StoreUnavailableError("Google Play returned a malformed purchase") from error
        return _convert_purchase(transaction_id, purchase)

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        product_id = PRODUCT_IDS_BY_PLAN[subscription.plan]
        token = quote(subscription.transaction_id, safe="")
        self._send_request("POST", f"subscriptions/{product_id}/tokens/{token}:acknowledge", {})

    def verify_notification(self, signed_payload: str) -> str | None:
        raise InvalidTransactionError("Google Play sends no signed notifications")

    def _send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> bytes:
        try:
            response = self._api.send_request(method, f"{self._purchases_url}/{path}", body)
        except GoogleTransportError as error:
            raise StoreUnavailableError(f"Google Play request failed: {error}") from error
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidTransactionError("transaction_id is unknown to Google Play")
        if not response.ok:
            raise StoreUnavailableError(f"Google Play answered status_code={response.status_code}")
        return response.content


def _convert_purchase(token: str, purchase: _Purchase) -> StoreSubscription:
    if purchase.state == "SUBSCRIPTION_STATE_PENDING":
        raise PendingPurchaseError("the payment for transaction_id has not completed")
    # After a deferred plan change both plans are listed, and the one that has not started has
    # no expiry time.
    periods = [
        (item.expiry_time, plan)
        for item in purchase.line_items
        if item.expiry_time and (plan := PLANS_BY_OFFER.get((item.product_id, item.base_plan_id)))
    ]
    if not periods or purchase.state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
        raise InvalidTransactionError("transaction_id has no paid period of a known plan")
    period_end, current_plan = max(periods)
    status = _convert_state(purchase.state, period_end)
    return StoreSubscription(
        transaction_id=token,
        plan=current_plan,
        status=status,
        period_end=period_end,
        auto_renews=any(item.auto_renews for item in purchase.line_items),
        account_id=purchase.account_id,
        replaced_transaction_id=purchase.linked_purchase_token,
        needs_acknowledgement=(
            status is not SubscriptionStatus.EXPIRED
            and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )


def _convert_state(state: str, period_end: datetime) -> SubscriptionStatus:
    match state:
        case "SUBSCRIPTION_STATE_ACTIVE":
            return SubscriptionStatus.ACTIVE
        case "SUBSCRIPTION_STATE_CANCELED" if period_end > datetime.now(UTC):
            return SubscriptionStatus.ACTIVE
        case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
            return SubscriptionStatus.GRACE
        case _:
            return SubscriptionStatus.EXPIRED
