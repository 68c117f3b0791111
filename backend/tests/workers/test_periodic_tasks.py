from app.workers.celery_app import create_celery


def test_every_periodic_task_expires_after_ten_minutes(app, settings):
    entries = create_celery(app, settings).conf.beat_schedule.values()

    assert {entry["options"].get("expires") for entry in entries} == {600}
