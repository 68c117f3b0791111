import shutil
from datetime import UTC, datetime

import pytest

from app.integrations.storage import StorageUnavailableError
from app.services.audio_purge import purge_deleted_audio
from app.services.monitoring import get_oldest_deletion_age_s
from app.workers.celery_app import create_celery


@pytest.fixture(autouse=True)
def use_file_system_time(clock):
    """The purge compares the clock with the modification times of files."""
    clock.current_time = datetime.now(UTC)


@pytest.fixture
def purge_after(clock, call_service, integrations):
    """Run the purge after the given time, and return the keys that remain."""

    def purge(**duration):
        clock.advance_time(**duration)
        call_service(purge_deleted_audio)
        return [audio.audio_key for audio in integrations.audio_storage.list_audio()]

    return purge


@pytest.fixture
def deleted_message(subscriber, telephony):
    telephony.place_call(subscriber)
    [message] = subscriber.list_messages()
    subscriber.delete(f"/messages/{message['id']}")
    return message


def test_only_the_audio_of_deleted_messages_is_purged(subscriber, telephony, purge_after):
    for _ in range(2):
        telephony.place_call(subscriber)
    deleted_message, kept_message = subscriber.list_messages()

    subscriber.delete(f"/messages/{deleted_message['id']}")

    assert purge_after(hours=2) == [kept_message["audio_key"]]


def test_audio_without_a_row_is_purged(integrations, purge_after):
    integrations.audio_storage.save_audio("orphan", b"audio")

    assert purge_after(hours=2) == []


def test_audio_of_an_upload_in_progress_is_kept(integrations, purge_after):
    integrations.audio_storage.save_audio("uploading", b"audio")

    assert purge_after(minutes=5) == ["uploading"]


@pytest.mark.usefixtures("deleted_message")
def test_purge_resets_the_deletion_age(purge_after, call_service):
    purge_after(hours=2)

    assert call_service(get_oldest_deletion_age_s) == 0


@pytest.mark.usefixtures("deleted_message")
def test_failed_purge_keeps_the_deletion_age(purge_after, call_service, tmp_path):
    shutil.rmtree(tmp_path)
    tmp_path.touch()

    with pytest.raises(StorageUnavailableError):
        purge_after(hours=2)

    assert call_service(get_oldest_deletion_age_s) == 2 * 3600


def test_repeated_upload_does_not_restore_a_purged_message(
    subscriber, telephony, deleted_message, purge_after
):
    purge_after(hours=2)

    telephony.upload_recording(deleted_message["call_id"])

    assert subscriber.list_messages() == []


def test_purge_is_scheduled_several_times_a_day(app, settings):
    schedule = create_celery(app, settings).conf.beat_schedule["purge_deleted_audio"]["schedule"]

    assert len(schedule.hour) > 1
