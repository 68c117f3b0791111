"""A Celery entry point whose transcriber never returns and whose clock runs ten times as fast."""

import os
import threading
from dataclasses import replace
from datetime import UTC, datetime

from app.factory import create_app
from app.workers.celery_app import create_celery
from dev.application import create_integrations
from dev.settings import settings

START_TIME = datetime.now(UTC)


class AcceleratedClock:
    def get_current_time(self):
        return START_TIME + (datetime.now(UTC) - START_TIME) * 10


class HangingTranscriber:
    def transcribe_audio(self, audio):
        (settings.dev_data_directory / f"attempt-{os.getpid()}").touch()
        threading.Event().wait()


class FilePushSender:
    def send_notification(self, token, platform, notification):
        (settings.dev_data_directory / f"push-{notification.kind}").touch()


integrations = replace(
    create_integrations(),
    clock=AcceleratedClock(),
    push_sender=FilePushSender(),
    transcriber=HangingTranscriber(),
)
celery = create_celery(create_app(settings, integrations), settings)
