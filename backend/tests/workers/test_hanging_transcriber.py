import os
import subprocess
import sys
from dataclasses import replace

import pytest
from cryptography.fernet import Fernet

from app.core.clock import SystemClock
from app.integrations.job_queue import CeleryJobQueue
from app.integrations.storage import EncryptedAudioStorage
from tests.support.polling import wait_until

ENCRYPTION_KEY = Fernet.generate_key().decode()


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def integrations(integrations, settings, tmp_path):
    return replace(
        integrations,
        audio_storage=EncryptedAudioStorage((tmp_path / "audio").as_uri(), [ENCRYPTION_KEY]),
        job_queue=CeleryJobQueue(settings.redis_url, settings.redis_key_prefix),
    )


@pytest.fixture(autouse=True)
def run_worker(app, settings, tmp_path):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "DEV_DATA_DIRECTORY": str(tmp_path),
        "DEV_AUDIO_ENCRYPTION_KEY": ENCRYPTION_KEY,
        # Enough to reach the transcriber under load, and below the interval of requeue_stale_jobs.
        "JOB_TIMEOUT_S": "9",
    }
    arguments = "celery --app tests.workers.hanging_worker:celery worker --concurrency 2 --beat"
    command = [sys.executable, "-m", *arguments.split(), "--schedule", tmp_path / "schedule"]
    with subprocess.Popen(command, env=environment) as process:
        yield
        process.terminate()


def get_transcript_state(subscriber):
    return subscriber.list_messages()[0]["transcript_state"]


def count_attempts(data_directory):
    return len(list(data_directory.glob("attempt-*")))


def test_push_does_not_wait_for_a_hanging_transcriber(subscriber, telephony, tmp_path):
    subscriber.register_push_token()

    telephony.place_call(subscriber)
    wait_until((tmp_path / "push-message").exists, timeout_s=90)

    assert get_transcript_state(subscriber) == "pending"


def test_hanging_transcription_fails_after_three_attempts(subscriber, telephony, tmp_path):
    telephony.place_call(subscriber)

    wait_until(lambda: count_attempts(tmp_path) >= 3, timeout_s=140)
    wait_until(lambda: get_transcript_state(subscriber) == "failed")

    assert count_attempts(tmp_path) == 3
