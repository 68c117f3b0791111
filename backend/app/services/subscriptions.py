"""The three reasons to read a subscription from its store: a purchase, a notification, a poll."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from app.core.enums import Resource, Store
from app.core.errors import ConflictError, ErrorCode, InvalidInputError, UnavailableError
from app.integrations.billing.types import (
    InvalidTransactionError,
    PendingPurchaseError,
    StoreError,
    StoreUnavailableError,
)
from app.models import Profile, Subscription, db
from app.services.context import get_current_time, get_integrations
from app.services.entitlements import (
    SHORT_REFRESH_INTERVAL,
    StoreSnapshot,
    revoke_subscription,
    save_snapshot,
)
from app.services.service_numbers import acquire_provisioning_lock, assign_waiting_accounts
from app.services.transactions import commit_changes

# A slow store must not occupy the maintenance worker. The next run continues with the rest.
REFRESH_TIME_LIMIT = timedelta(minutes=2)

logger = structlog.get_logger()


def register_purchase(profile: Profile, store: Store, transaction_id: str) -> None:
    # Release the connection during the request to the store.
    db.session.commit()
    with _convert_store_errors():
        _synchronize_subscription(store, transaction_id, claimant_id=profile.id)


def handle_apple_notification(signed_payload: str) -> None:
    """Notifications arrive late, twice or out of order, so one only triggers a fresh read."""
    with _convert_store_errors():
        client = get_integrations().store_clients[Store.APPLE]
        if transaction_id := client.verify_notification(signed_payload):
            _synchronize_subscription(Store.APPLE, transaction_id)


def refresh_subscriptions() -> None:
    """Poll the subscriptions that are due, and assign the numbers that have left quarantine."""
    assign_waiting_accounts()
    deadline = get_current_time() + REFRESH_TIME_LIMIT
    while get_current_time() < deadline and (purchase := _claim_due_purchase()):
        store, transaction_id = purchase
        try:
            _synchronize_subscription(store, transaction_id)
        except StoreError as error:
            logger.warning("subscription_refresh_failed", store=store, reason=str(error))
            if isinstance(error, InvalidTransactionError):
                _revoke_lapsed_purchase(store, transaction_id)


def _synchronize_subscription(
    store: Store, transaction_id: str, claimant_id: UUID | None = None
) -> None:
    client = get_integrations().store_clients[store]
    fetched_at = get_current_time()
    state = client.fetch_subscription(transaction_id)
    is_stored = save_snapshot(StoreSnapshot(store, fetched_at, state), claimant_id)
    if is_stored and state.needs_acknowledgement:
        try:
            client.acknowledge_purchase(state)
        except StoreError as error:
            # The purchase is saved, and it is polled hourly until it is acknowledged.
            logger.warning("purchase_acknowledgement_failed", store=store, reason=str(error))


def _claim_due_purchase() -> tuple[Store, str] | None:
    """Postpone the most overdue poll, which also schedules its retry, and return its purchase."""
    now = get_current_time()
    subscription = db.session.scalar(
        select(Subscription)
        .where(Subscription.next_refresh_at <= now, Subscription.source_transaction_id.is_not(None))
        .order_by(Subscription.next_refresh_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if not (subscription and subscription.store and subscription.source_transaction_id):
        return None
    subscription.next_refresh_at = now + SHORT_REFRESH_INTERVAL
    db.session.commit()
    return subscription.store, subscription.source_transaction_id


def _revoke_lapsed_purchase(store: Store, transaction_id: str) -> None:
    """A purchase that its store no longer knows stays valid until the end of the paid period."""
    acquire_provisioning_lock()
    user_id = db.session.scalar(
        select(Subscription.user_id)
        .filter_by(store=store, source_transaction_id=transaction_id)
        .where(Subscription.period_end <= get_current_time())
    )
    if user_id is None:
        db.session.commit()
        return
    revoke_subscription(user_id)
    commit_changes(user_id, Resource.ME)


@contextmanager
def _convert_store_errors() -> Iterator[None]:
    try:
        yield
    except InvalidTransactionError as error:
        raise InvalidInputError(ErrorCode.INVALID_TRANSACTION, str(error)) from error
    except PendingPurchaseError as error:
        raise ConflictError(ErrorCode.TRANSACTION_PENDING, str(error)) from error
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", reason=str(error))
        raise UnavailableError(ErrorCode.STORE_UNAVAILABLE, str(error)) from error
