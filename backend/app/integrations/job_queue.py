"""Delivery of job ids to the Celery workers."""

from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from app.core.enums import JobKind
from app.integrations.redis_options import REDIS_TIMEOUT_OPTIONS


class QueueUnavailableError(Exception):
    """The broker is unreachable."""


class JobQueue(Protocol):
    def enqueue_job(self, kind: JobKind, job_id: UUID, delay_s: float) -> None: ...


class CeleryJobQueue:
    """Each kind of job has a task and a queue of the same name."""

    def __init__(self, redis_url: str, redis_key_prefix: str) -> None:
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.broker_transport_options = {
            "global_keyprefix": redis_key_prefix,
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        }

    def enqueue_job(self, kind: JobKind, job_id: UUID, delay_s: float) -> None:
        try:
            self._celery.send_task(
                kind.value, [str(job_id)], queue=kind.value, countdown=delay_s, retry=False
            )
        except OperationalError as error:
            raise QueueUnavailableError(f"cannot enqueue job_id={job_id}: {error}") from error
