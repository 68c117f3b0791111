"""Creation of durable jobs and their hand-over to the queue."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from app.core.enums import JobKind
from app.integrations.job_queue import QueueUnavailableError
from app.models import Job, db
from app.services.context import get_current_time, get_integrations

# A due job that no worker has claimed within this time is presumed lost by Redis.
REQUEUE_TIMEOUT = timedelta(seconds=15)
REQUEUE_BATCH_SIZE = 200

logger = structlog.get_logger()


def create_job(
    kind: JobKind, user_id: UUID, *, call_id: UUID | None, push_token_id: UUID | None = None
) -> None:
    """Add a job to the current transaction. `commit_changes` enqueues it."""
    now = get_current_time()
    job = Job(
        kind=kind,
        user_id=user_id,
        call_id=call_id,
        push_token_id=push_token_id,
        created_at=now,
        available_at=now,
        enqueued_at=now,
    )
    db.session.add(job)
    db.session.info.setdefault("new_jobs", []).append(job)


def enqueue_new_jobs() -> None:
    enqueue_jobs(db.session.info.pop("new_jobs", []))


def enqueue_jobs(jobs: Iterable[Job], delay_s: float = 0) -> None:
    """Enqueue committed `jobs`. After a failure, `requeue_stale_jobs` enqueues the rest."""
    try:
        for job in jobs:
            get_integrations().job_queue.enqueue_job(job.kind, job.id, delay_s)
    except QueueUnavailableError as error:
        logger.warning("job_enqueue_failed", reason=str(error))


def requeue_stale_jobs() -> None:
    now = get_current_time()
    jobs = db.session.scalars(
        select(Job)
        .where(Job.available_at <= now, Job.enqueued_at <= now - REQUEUE_TIMEOUT)
        .order_by(Job.enqueued_at)
        .limit(REQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for job in jobs:
        job.enqueued_at = now
    db.session.commit()
    enqueue_jobs(jobs)
