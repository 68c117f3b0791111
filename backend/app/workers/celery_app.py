"""The Celery application: one task for each kind of job, and the periodic tasks."""

from collections.abc import Callable
from uuid import UUID

from celery import Celery, signals
from celery.schedules import BaseSchedule, crontab, schedule
from flask import Flask
from kombu import Queue

from app.config import Settings
from app.core.enums import JobKind
from app.core.logging import configure_logging
from app.services.audio_purge import purge_deleted_audio
from app.services.call_completion import close_stale_calls
from app.services.job_execution import JobHandler, run_job
from app.services.job_scheduling import requeue_stale_jobs
from app.services.notifications import PUSH_HANDLER
from app.services.sessions import delete_expired_sessions
from app.services.sign_in_codes import delete_expired_codes
from app.services.subscriptions import refresh_subscriptions
from app.services.transcripts import TRANSCRIPTION_HANDLER

MAINTENANCE_QUEUE = "maintenance"
BROKER_TIMEOUT_S = 10
# A worker that returns from an outage discards the older runs instead of executing each one.
PERIODIC_TASK_EXPIRY_S = 600

JOB_HANDLERS = {JobKind.TRANSCRIPTION: TRANSCRIPTION_HANDLER, JobKind.PUSH: PUSH_HANDLER}

# Long intervals use the wall clock, so that restarts of the scheduler cannot postpone them.
PERIODIC_TASKS: dict[Callable[[], object], BaseSchedule] = {
    requeue_stale_jobs: schedule(10),
    close_stale_calls: schedule(60),
    refresh_subscriptions: crontab(minute="*/5"),
    purge_deleted_audio: crontab(minute="10", hour="*/4"),
    delete_expired_codes: crontab(minute="20"),
    delete_expired_sessions: crontab(minute="30"),
}


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery("rispondo", broker=settings.redis_url)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            # By default a worker or the scheduler waits forever for a Redis that does not answer.
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "socket_timeout": BROKER_TIMEOUT_S,
        },
        task_default_queue=MAINTENANCE_QUEUE,
        task_queues=[Queue(name) for name in (MAINTENANCE_QUEUE, *map(str, JobKind))],
        worker_prefetch_multiplier=1,
    )
    for kind, handler in JOB_HANDLERS.items():
        _register_job_task(celery, app, kind, handler, settings.job_timeout_s)
    for function, task_schedule in PERIODIC_TASKS.items():
        _register_periodic_task(celery, app, function, task_schedule)
    return celery


def _register_job_task(
    celery: Celery, app: Flask, kind: JobKind, handler: JobHandler, timeout_s: int
) -> None:
    # The time limit kills the process, which also stops a model that hangs in native code.
    @celery.task(name=kind.value, time_limit=timeout_s, shared=False)
    def run_job_task(job_id: str) -> None:
        with app.app_context():
            run_job(UUID(job_id), handler)


def _register_periodic_task(
    celery: Celery, app: Flask, function: Callable[[], object], task_schedule: BaseSchedule
) -> None:
    @celery.task(name=function.__name__, shared=False)
    def run_periodic_task() -> None:
        with app.app_context():
            function()

    celery.add_periodic_task(
        task_schedule, run_periodic_task.s(), name=function.__name__, expires=PERIODIC_TASK_EXPIRY_S
    )


@signals.setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging()
