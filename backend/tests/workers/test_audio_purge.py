from datetime import UTC, datetime

import pytest

from app.services.audio_purge import purge_deleted_audio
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


def test_repeated_upload_does_not_restore_a_purged_message(subscriber, telephony, purge_after):
    call_id = telephony.place_call(subscriber)["call_id"]
    subscriber.delete(f"/messages/{subscriber.list_messages()[0]['id']}")
    purge_after(hours=2)

    telephony.upload_recording(call_id)

    assert subscriber.list_messages() == []


def test_purge_is_scheduled_several_times_a_day(app, settings):
    schedule = create_celery(app, settings).conf.beat_schedule["purge_deleted_audio"]["schedule"]

    assert len(schedule.hour) > 1
