"""Removal of an account with its rows and its audio."""

from uuid import UUID

import structlog
from sqlalchemy import delete, select

from app.core.enums import Plan
from app.core.errors import ConflictError, ErrorCode
from app.integrations.storage import StorageUnavailableError
from app.models import Greeting, Message, Profile, SignInCode, db
from app.services.context import get_integrations
from app.services.service_numbers import acquire_provisioning_lock, release_number
from app.services.transactions import lock_profile

logger = structlog.get_logger()


def delete_account(user_id: UUID, *, forwarding_deactivated: bool) -> None:
    acquire_provisioning_lock()
    profile = lock_profile(user_id)
    # Only the carrier knows whether forwarding is on: it can be unverified or outlive the number.
    if profile.subscription.plan is not Plan.NONE and not forwarding_deactivated:
        raise ConflictError(
            ErrorCode.FORWARDING_NOT_DEACTIVATED,
            "an account that has ever subscribed requires forwarding_deactivated=true",
        )
    audio_keys = _list_audio_keys(user_id)
    release_number(profile)
    db.session.execute(delete(SignInCode).where(SignInCode.email == profile.email))
    # Foreign keys cascade to every other row of the account.
    db.session.execute(delete(Profile).where(Profile.id == user_id))
    db.session.commit()

    try:
        get_integrations().audio_storage.delete_audio(audio_keys)
    except StorageUnavailableError as error:
        # No row refers to the files any more, so `purge_deleted_audio` removes them.
        logger.warning("account_audio_deletion_deferred", reason=str(error))


def _list_audio_keys(user_id: UUID) -> list[str]:
    message_keys = db.session.scalars(select(Message.audio_key).filter_by(user_id=user_id))
    greeting_keys = db.session.scalars(select(Greeting.audio_key).filter_by(user_id=user_id))
    return [*message_keys, *filter(None, greeting_keys)]
