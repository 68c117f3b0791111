"""What an account may read and change."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete

from app.core.errors import ErrorCode, ForbiddenError, NotFoundError
from app.models import OwnedRow, Profile, db

RowT = TypeVar("RowT", bound=OwnedRow)


def get_owned_row(model: type[RowT], profile: Profile, row_id: UUID) -> RowT:
    """Return the row, treating another account's row as missing."""
    row = db.session.get(model, row_id)
    if row is None or row.user_id != profile.id:
        raise NotFoundError(f"{model.__name__} id={row_id} does not exist")
    return row


def delete_owned_row(model: type[OwnedRow], profile: Profile, row_id: UUID) -> None:
    """Delete the row, treating another account's row as missing."""
    statement = delete(model).filter_by(id=row_id, user_id=profile.id).returning(model.id)
    if db.session.scalar(statement) is None:
        raise NotFoundError(f"{model.__name__} id={row_id} does not exist")


def require_active_subscription(profile: Profile) -> None:
    if not profile.subscription.is_active:
        raise ForbiddenError(
            ErrorCode.SUBSCRIPTION_EXPIRED, "edits require subscription status active or grace"
        )


def require_premium(profile: Profile) -> None:
    require_active_subscription(profile)
    if not profile.subscription.is_premium:
        raise ForbiddenError(
            ErrorCode.PREMIUM_REQUIRED, f"plan={profile.subscription.plan} is not a Premium plan"
        )
