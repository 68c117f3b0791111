"""One attempt at a job: the lease, the attempt count and the retry."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, update

from app.integrations.storage import StorageUnavailableError
from app.models import Job, db
from app.services.context import get_current_time, get_settings
from app.services.job_scheduling import enqueue_jobs

# The lease outlasts the worker's time limit, so two attempts never overlap.
LEASE_MARGIN_S = 5
STORAGE_RETRY_DELAY_S = 10
# Until a job is this old, an attempt that finds the storage unavailable is not counted.
MAX_STORAGE_WAIT = timedelta(hours=6)

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobHandler:
    run_attempt: Callable[[Job], None]
    """Does the work. Any exception fails the attempt."""
    retry_delays_s: Sequence[int]
    """One delay for each retry."""
    record_failure: Callable[[Job], None]
    """Called after the last attempt has failed."""

    @property
    def max_attempt_count(self) -> int:
        return len(self.retry_delays_s) + 1


def run_job(job_id: UUID, handler: JobHandler) -> None:
    """Attempt the job, unless it is finished, leased to another worker or not yet due."""
    job = _claim_job(job_id)
    if job is None:
        return
    # The count exceeds the limit when the last attempt's process was killed.
    if job.attempt_count > handler.max_attempt_count:
        handler.record_failure(job)
    elif error := _attempt_job(job, handler):
        if _should_wait_for_storage(job, error):
            job.attempt_count -= 1
            _schedule_retry(job, STORAGE_RETRY_DELAY_S)
            return
        if job.attempt_count < handler.max_attempt_count:
            _schedule_retry(job, handler.retry_delays_s[job.attempt_count - 1])
            return
        handler.record_failure(job)
    db.session.execute(delete(Job).where(Job.id == job_id))
    db.session.commit()


def _claim_job(job_id: UUID) -> Job | None:
    now = get_current_time()
    lease = timedelta(seconds=get_settings().job_timeout_s + LEASE_MARGIN_S)
    job = db.session.scalar(
        update(Job)
        .where(Job.id == job_id, Job.available_at <= now)
        .values(attempt_count=Job.attempt_count + 1, available_at=now + lease)
        .returning(Job)
    )
    db.session.commit()
    # Detached, the job stays readable after a rollback and after its row is deleted.
    db.session.expunge_all()
    return job


def _attempt_job(job: Job, handler: JobHandler) -> Exception | None:
    """Return the error of a failed attempt."""
    try:
        handler.run_attempt(job)
    except Exception as error:
        logger.exception(
            "job_attempt_failed", kind=job.kind, job_id=job.id, attempt_count=job.attempt_count
        )
        db.session.rollback()
        return error
    return None


def _should_wait_for_storage(job: Job, error: Exception) -> bool:
    job_age = get_current_time() - job.created_at
    return isinstance(error, StorageUnavailableError) and job_age < MAX_STORAGE_WAIT


def _schedule_retry(job: Job, delay_s: int) -> None:
    retry_at = get_current_time() + timedelta(seconds=delay_s)
    db.session.execute(
        update(Job)
        .where(Job.id == job.id)
        .values(attempt_count=job.attempt_count, available_at=retry_at, enqueued_at=retry_at)
    )
    db.session.commit()
    enqueue_jobs([job], delay_s)
