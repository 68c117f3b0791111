"""The start and the end of a transaction that changes an account's data."""

from uuid import UUID

from sqlalchemy import select

from app.core.enums import Resource
from app.core.errors import NotFoundError
from app.models import AuthSession, Profile, db
from app.services.context import get_current_time, get_integrations
from app.services.job_scheduling import enqueue_new_jobs


def lock_profile(user_id: UUID) -> Profile:
    """Serialize this transaction with the others of `user_id`, and reload the profile."""
    db.session.execute(
        select(Profile.id).where(Profile.id == user_id).with_for_update(key_share=True)
    )
    # A separate statement, because its snapshot must be taken after the lock is granted.
    profile = db.session.get(Profile, user_id, populate_existing=True)
    if profile is None:
        raise NotFoundError(f"Profile id={user_id} does not exist")
    return profile


def commit_changes(user_id: UUID, *resources: Resource) -> None:
    """Commit, enqueue the new jobs, and tell the devices of `user_id` to refetch `resources`."""
    # Events are addressed to sessions, so the socket of a revoked session receives none.
    session_ids = db.session.scalars(
        select(AuthSession.id).where(
            AuthSession.user_id == user_id, AuthSession.expires_at > get_current_time()
        )
    ).all()
    db.session.commit()
    enqueue_new_jobs()
    get_integrations().event_publisher.publish_change(session_ids, resources)
