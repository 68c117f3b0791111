"""The start and the end of a transaction that changes an account's data."""

from uuid import UUID

from sqlalchemy import bindparam, select

from app.core.enums import Resource
from app.core.errors import NotFoundError
from app.models import Profile, db
from app.services.context import get_integrations
from app.services.job_scheduling import enqueue_new_jobs
from app.services.sessions import list_session_ids

LOCK_PROFILE = select(Profile.id).filter_by(id=bindparam("id")).with_for_update(key_share=True)
RELOAD_PROFILE = (
    select(Profile).filter_by(id=bindparam("id")).execution_options(populate_existing=True)
)


def lock_profile(user_id: UUID) -> Profile:
    """Serialize this transaction with the others of `user_id`, and reload the profile."""
    db.session.execute(LOCK_PROFILE, {"id": user_id})
    return reload_profile(user_id)


def reload_profile(user_id: UUID) -> Profile:
    """Call it after taking the lock: the snapshot of the locking statement predates its wait."""
    profile = db.session.scalar(RELOAD_PROFILE, {"id": user_id})
    if profile is None:
        raise NotFoundError(f"Profile id={user_id} does not exist")
    return profile


def commit_changes(user_id: UUID, *resources: Resource) -> None:
    """Commit, enqueue the new jobs, and tell the devices of `user_id` to refetch `resources`."""
    # Events are addressed to sessions, so the socket of a revoked session receives none.
    session_ids = list_session_ids(user_id)
    db.session.commit()
    enqueue_new_jobs()
    get_integrations().event_publisher.publish_change(session_ids, resources)
