"""Device tokens and push jobs. Each device has its own job, so a retry repeats no delivery."""

from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from app.core.enums import CallOutcome, DevicePlatform, JobKind
from app.core.errors import UnauthorizedError
from app.integrations.push import PermanentPushError, PushNotification, UnregisteredTokenError
from app.models import AuthSession, Call, Job, Profile, PushToken, Subscription, db
from app.services.context import get_current_time, get_integrations
from app.services.job_execution import JobHandler
from app.services.job_scheduling import create_job
from app.services.push_content import compose_call_notification, compose_expiry_notification
from app.services.transactions import lock_profile

# The retries span about eight hours.
PUSH_RETRY_DELAYS_S = (2, 5, 15, 30, 60, 120, 300, 900, 1800, 3600, 7200, 14400)

logger = structlog.get_logger()


def register_push_token(
    session: AuthSession, token: str, device: str, platform: DevicePlatform
) -> None:
    """Make `token` the only token of `session`, taking it from any session that had it."""
    lock_profile(session.user_id)
    if db.session.scalar(select(AuthSession.id).filter_by(id=session.id).with_for_update()) is None:
        raise UnauthorizedError(f"AuthSession id={session.id} was revoked during the request")
    values = {
        "user_id": session.user_id,
        "session_id": session.id,
        "device": device,
        "platform": platform,
    }
    db.session.execute(
        delete(PushToken).where(PushToken.session_id == session.id, PushToken.token != token)
    )
    db.session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )
    db.session.commit()


def queue_call_notification(call: Call) -> None:
    """Add the push jobs for the outcome of an answered `call` to the current transaction."""
    profile = db.session.get_one(Profile, call.user_id)
    # A late recording turns a missed call into a message, which supersedes its unsent alert.
    db.session.execute(delete(Job).where(Job.kind == JobKind.PUSH, Job.call_id == call.id))
    is_message = call.outcome is CallOutcome.MESSAGE
    is_enabled = profile.notify_messages if is_message else profile.notify_missed_calls
    if is_enabled:
        _create_push_jobs(call.user_id, call.id)


def queue_expiry_notification(user_id: UUID) -> None:
    _create_push_jobs(user_id, call_id=None)


def send_push(job: Job) -> None:
    push_token = db.session.get(PushToken, job.push_token_id)
    # Another account may have signed in on the device since the job was created.
    if push_token is None or push_token.user_id != job.user_id:
        return
    notification = _compose_notification(job)
    # Release the connection during the request.
    db.session.commit()
    if notification is None:
        return
    try:
        get_integrations().push_sender.send_notification(
            push_token.token, push_token.platform, notification
        )
    except UnregisteredTokenError:
        db.session.execute(delete(PushToken).where(PushToken.id == push_token.id))
    except PermanentPushError as error:
        logger.error("push_refused", job_id=job.id, reason=str(error))
        record_push_failure(job)


def record_push_failure(job: Job) -> None:
    db.session.execute(
        update(PushToken)
        .where(PushToken.id == job.push_token_id)
        .values(failed_at=get_current_time())
    )


PUSH_HANDLER = JobHandler(
    run_attempt=send_push, retry_delays_s=PUSH_RETRY_DELAYS_S, record_failure=record_push_failure
)


def _create_push_jobs(user_id: UUID, call_id: UUID | None) -> None:
    push_token_ids = db.session.scalars(
        select(PushToken.id)
        .where(PushToken.user_id == user_id)
        # A concurrent sign-out must not delete a token before its job is inserted.
        .with_for_update(read=True, key_share=True)
    ).all()
    for push_token_id in push_token_ids:
        create_job(JobKind.PUSH, user_id, call_id=call_id, push_token_id=push_token_id)


def _compose_notification(job: Job) -> PushNotification | None:
    if job.call_id is None:
        return compose_expiry_notification(db.session.get_one(Subscription, job.user_id))
    return compose_call_notification(db.session.get_one(Call, job.call_id))
