import pytest
from sqlalchemy import delete, select

from app.integrations.push import PermanentPushError, RetryablePushError, UnregisteredTokenError
from app.models import AuthSession, Profile, PushToken, db
from app.services.job_execution import run_job
from app.services.notifications import PUSH_HANDLER
from app.services.sessions import start_session
from tests.support.clients import SubscriberClient, get_error
from tests.support.races import commit_during_request


@pytest.fixture
def add_device(app, subscriber):
    """Sign `subscriber` in on another device and register its token."""

    def add(token):
        with app.app_context():
            profile = db.session.get(Profile, subscriber.user_id)
            device = SubscriberClient(app, start_session(profile.id), profile)
        assert device.register_push_token(token).status_code == 204
        return device

    return add


@pytest.fixture
def place_missed_call(subscriber, telephony, integrations, call_service):
    """Hang up on `subscriber` and run the first attempt of each push job."""

    def place():
        telephony.end_call(telephony.start_call(subscriber)["call_id"])
        entries, integrations.job_queue.entries = integrations.job_queue.entries, []
        for _kind, job_id, _delay_s in entries:
            call_service(run_job, job_id, PUSH_HANDLER)

    return place


def get_tokens(pushes):
    return sorted(push["token"] for push in pushes)


def test_every_device_is_notified(add_device, place_missed_call, pushes):
    add_device("first")
    add_device("second")

    place_missed_call()

    assert get_tokens(pushes) == ["first", "second"]


@pytest.mark.parametrize("latest_token", ["first", "refreshed"])
def test_device_keeps_only_its_latest_token(add_device, place_missed_call, pushes, latest_token):
    add_device("first").register_push_token(latest_token)

    place_missed_call()

    assert get_tokens(pushes) == [latest_token]


def test_token_moves_to_the_account_that_signed_in_last(
    create_subscriber, add_device, place_missed_call, pushes
):
    create_subscriber().register_push_token("shared")
    add_device("shared")

    place_missed_call()

    assert get_tokens(pushes) == ["shared"]


def test_unsent_push_does_not_reach_the_next_account_on_the_device(
    subscriber, create_subscriber, telephony, run_jobs, pushes
):
    subscriber.register_push_token("shared")
    telephony.place_call(subscriber)

    create_subscriber().register_push_token("shared")
    run_jobs()

    assert pushes == []


def test_signed_out_device_is_not_notified(add_device, place_missed_call, pushes):
    add_device("first").delete("/auth/session")
    add_device("second")

    place_missed_call()

    assert get_tokens(pushes) == ["second"]


def test_retry_notifies_no_device_twice(
    add_device, place_missed_call, integrations, run_jobs, pushes
):
    add_device("first")
    add_device("second")
    integrations.push_sender.errors["second"] = RetryablePushError()
    place_missed_call()
    integrations.push_sender.errors.clear()

    run_jobs()

    assert get_tokens(pushes) == ["first", "second"]


def test_permanent_error_is_not_retried(add_device, place_missed_call, integrations):
    add_device("token")
    integrations.push_sender.errors["token"] = PermanentPushError()

    place_missed_call()

    assert integrations.job_queue.entries == []


@pytest.mark.parametrize(
    ("error", "expected_tokens"),
    [(UnregisteredTokenError(), []), (PermanentPushError(), ["token"])],
)
def test_only_an_unregistered_token_is_removed(
    add_device, place_missed_call, integrations, pushes, error, expected_tokens
):
    add_device("token")
    integrations.push_sender.errors["token"] = error
    place_missed_call()
    integrations.push_sender.errors.clear()

    place_missed_call()

    assert get_tokens(pushes) == expected_tokens


@pytest.mark.parametrize("error", [RetryablePushError(), PermanentPushError()])
def test_abandoned_push_is_recorded_for_monitoring(
    app, add_device, place_missed_call, integrations, run_jobs, clock, error
):
    add_device("token")
    integrations.push_sender.errors["token"] = error

    place_missed_call()
    run_jobs()

    with app.app_context():
        assert db.session.scalar(select(PushToken.failed_at)) == clock.get_current_time()


@pytest.mark.parametrize("fields", [{"token": ""}, {"token": "x" * 2049}, {"platform": "web"}])
def test_malformed_registration_is_refused(subscriber, fields):
    assert get_error(subscriber.register_push_token(**fields)) == (422, "validation_failed")


def test_registration_during_a_sign_out_is_unauthorized(app, subscriber):
    response = commit_during_request(app, delete(AuthSession), subscriber.register_push_token)

    assert get_error(response) == (401, "unauthorized")
