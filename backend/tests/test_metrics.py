import pytest
from prometheus_client import CollectorRegistry

from app.integrations.push import PermanentPushError
from app.metrics import DatabaseCollector
from app.services.service_numbers import import_numbers
from app.services.subscriptions import refresh_subscriptions
from tests.support.audio import create_silence
from tests.support.purchases import NEW_ACCOUNT, POOL_NUMBERS, ScriptedPurchase


@pytest.fixture
def read_metric(app):
    registry = CollectorRegistry()
    registry.register(DatabaseCollector(app))
    return lambda name, **labels: registry.get_sample_value(f"rispondo_{name}", labels)


@pytest.mark.parametrize(("outcome", "expected"), [("message", 2), ("hung_up", 1), ("blocked", 0)])
def test_recent_calls_are_counted_by_outcome(subscriber, telephony, read_metric, outcome, expected):
    for audio in (None, None, create_silence(3)):
        telephony.place_call(subscriber, audio)

    assert read_metric("recent_calls", outcome=outcome) == expected


def test_call_is_no_longer_recent_after_an_hour(subscriber, telephony, clock, read_metric):
    telephony.place_call(subscriber)

    clock.advance_time(minutes=61)

    assert read_metric("recent_calls", outcome="message") == 0


@pytest.mark.usefixtures("subscriber")
def test_free_numbers_exclude_the_assigned_ones(call_service, read_metric):
    call_service(import_numbers, POOL_NUMBERS)

    assert read_metric("free_service_numbers") == len(POOL_NUMBERS)


def test_paying_account_without_a_number_is_waiting(create_subscriber, read_metric):
    create_subscriber(service_number=None, forwarding_verified=False)

    assert read_metric("waiting_accounts") == 1


def test_subscription_is_stale_until_its_store_confirms_it(
    create_subscriber, integrations, clock, call_service, read_metric
):
    ScriptedPurchase(integrations).submit_as(create_subscriber(**NEW_ACCOUNT))
    clock.advance_time(hours=49)
    assert read_metric("stale_subscriptions") == 1

    call_service(refresh_subscriptions)

    assert read_metric("stale_subscriptions") == 0


def test_transcription_is_pending_until_its_job_runs(subscriber, telephony, run_jobs, read_metric):
    telephony.place_call(subscriber)
    assert read_metric("transcriptions", state="pending") == 1

    run_jobs()

    assert read_metric("transcriptions", state="pending") == 0


def test_failed_transcription_is_counted(
    subscriber, telephony, integrations, run_jobs, read_metric
):
    integrations.transcriber.failure_count = 3
    telephony.place_call(subscriber)

    run_jobs()

    assert read_metric("transcriptions", state="failed") == 1


def test_refused_push_is_counted(subscriber, telephony, integrations, run_jobs, read_metric):
    integrations.push_sender.errors["token"] = PermanentPushError()
    subscriber.register_push_token("token")
    telephony.place_call(subscriber)

    run_jobs()

    assert read_metric("recent_push_failures") == 1


@pytest.mark.parametrize(("kind", "expected"), [("transcription", 90), ("push", 0)])
def test_job_age_is_that_of_the_oldest_job_of_its_kind(
    subscriber, telephony, clock, read_metric, kind, expected
):
    telephony.place_call(subscriber)
    clock.advance_time(seconds=90)
    telephony.place_call(subscriber)

    assert read_metric("oldest_job_age_seconds", kind=kind) == expected


def test_deletion_age_grows_until_the_purge(subscriber, telephony, clock, read_metric):
    telephony.place_call(subscriber)
    subscriber.delete(f"/messages/{subscriber.list_messages()[0]['id']}")

    clock.advance_time(hours=1)

    assert read_metric("oldest_deletion_age_seconds") == 3600
