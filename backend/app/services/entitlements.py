"""Which account a store purchase belongs to, and what its state changes on that account."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from app.core.enums import Resource, Store, SubscriptionStatus
from app.core.errors import ConflictError, ErrorCode
from app.integrations.billing.types import StoreSubscription
from app.models import Profile, RetiredTransaction, Subscription, db
from app.services.context import get_current_time
from app.services.notifications import queue_expiry_notification
from app.services.service_numbers import acquire_provisioning_lock, assign_free_number
from app.services.transactions import commit_changes, lock_profile

SHORT_REFRESH_INTERVAL = timedelta(hours=1)
LONG_REFRESH_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed payment within this time.
PAYMENT_RECOVERY_PERIOD = timedelta(days=60)


@dataclass(frozen=True)
class StoreSnapshot:
    store: Store
    fetched_at: datetime
    state: StoreSubscription


def save_snapshot(snapshot: StoreSnapshot, claimant_id: UUID | None) -> bool:
    """Commit `snapshot` to the account that owns it, and return whether it was stored.

    `claimant_id` is the account that submitted the purchase, or None for a notification or a poll.
    """
    acquire_provisioning_lock()
    retired = db.session.get(RetiredTransaction, (snapshot.store, snapshot.state.transaction_id))
    holder = _find_holder(snapshot)
    known_use = retired or holder
    owner_id = _find_purchaser_id(snapshot) or (known_use.user_id if known_use else claimant_id)
    if claimant_id is not None and claimant_id != owner_id:
        raise ConflictError(
            ErrorCode.TRANSACTION_IN_USE, "transaction_id belongs to another account"
        )
    if owner_id is None or retired or _is_outdated(snapshot, holder):
        db.session.commit()
        return False

    if holder and holder.user_id != owner_id:
        # The same store account has since paid for another account of ours.
        revoke_subscription(holder.user_id)
    owner = lock_profile(owner_id)
    is_stored = holder is owner.subscription or _replaces_subscription(
        snapshot.state, owner.subscription, is_submitted=claimant_id is not None
    )
    if is_stored:
        _update_subscription(owner, snapshot)
    commit_changes(owner_id, Resource.ME)
    return is_stored


def revoke_subscription(user_id: UUID) -> None:
    """Expire the subscription and detach it from its purchase. Requires the provisioning lock."""
    subscription = lock_profile(user_id).subscription
    now = get_current_time()
    _set_status(subscription, SubscriptionStatus.EXPIRED)
    subscription.period_end = min(subscription.period_end or now, now)
    subscription.auto_renews = False
    subscription.source_transaction_id = None
    subscription.next_refresh_at = None
    # Frees the unique transaction id before another row takes it.
    db.session.flush()


def _find_holder(snapshot: StoreSnapshot) -> Subscription | None:
    """Return the row that holds the purchase, else the row that holds the one it replaces."""
    state = snapshot.state
    for transaction_id in filter(None, (state.transaction_id, state.replaced_transaction_id)):
        holder = db.session.scalar(
            select(Subscription)
            .filter_by(store=snapshot.store, source_transaction_id=transaction_id)
            .execution_options(populate_existing=True)
        )
        if holder is not None:
            return holder
    return None


def _find_purchaser_id(snapshot: StoreSnapshot) -> UUID | None:
    """Return the account that the purchase names, unless that account has been deleted."""
    try:
        user_id = UUID(snapshot.state.account_id or "")
    except ValueError:
        return None
    return db.session.scalar(select(Profile.id).where(Profile.id == user_id))


def _is_outdated(snapshot: StoreSnapshot, holder: Subscription | None) -> bool:
    """True when a later request about the same purchase has been answered and saved first."""
    if holder is None or holder.source_transaction_id != snapshot.state.transaction_id:
        return False
    return holder.fetched_at is not None and holder.fetched_at > snapshot.fetched_at


def _replaces_subscription(
    state: StoreSubscription, subscription: Subscription, *, is_submitted: bool
) -> bool:
    """Decide for a purchase that is unrelated to the one that `subscription` holds."""
    if state.status is SubscriptionStatus.EXPIRED:
        return False
    return is_submitted or not subscription.is_active


def _update_subscription(profile: Profile, snapshot: StoreSnapshot) -> None:
    subscription, state = profile.subscription, snapshot.state
    _set_status(subscription, state.status)
    subscription.plan = state.plan
    subscription.period_end = state.period_end
    subscription.auto_renews = state.auto_renews
    subscription.store = snapshot.store
    subscription.source_transaction_id = state.transaction_id
    subscription.fetched_at = snapshot.fetched_at
    subscription.next_refresh_at = _compute_next_refresh(state)
    if state.replaced_transaction_id:
        db.session.merge(
            RetiredTransaction(
                store=snapshot.store,
                transaction_id=state.replaced_transaction_id,
                user_id=profile.id,
            )
        )
    if subscription.is_active:
        assign_free_number(profile)


def _set_status(subscription: Subscription, status: SubscriptionStatus) -> None:
    if subscription.is_active and status is SubscriptionStatus.EXPIRED:
        queue_expiry_notification(subscription.user_id)
    subscription.status = status


def _compute_next_refresh(state: StoreSubscription) -> datetime | None:
    now = get_current_time()
    is_expired = state.status is SubscriptionStatus.EXPIRED
    if is_expired and now - state.period_end > PAYMENT_RECOVERY_PERIOD:
        return None
    if state.needs_acknowledgement or abs(state.period_end - now) <= LONG_REFRESH_INTERVAL:
        return now + SHORT_REFRESH_INTERVAL
    return now + LONG_REFRESH_INTERVAL
