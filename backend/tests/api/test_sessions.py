import jwt
import pytest

from app.models import AuthSession, db
from app.services.sessions import delete_expired_sessions, start_session
from tests.support.clients import BearerClient, get_error


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (90, 401)])
def test_session_lasts_ninety_days(subscriber, clock, elapsed_days, expected_status):
    clock.advance_time(days=elapsed_days)

    assert subscriber.get("/me").status_code == expected_status


def test_renewal_extends_the_session(app, subscriber, clock):
    clock.advance_time(days=80)
    access_token = subscriber.post("/auth/refresh").json["access_token"]
    clock.advance_time(days=80)

    assert BearerClient(app, access_token).get("/me").status_code == 200


def test_sign_out_revokes_the_token(subscriber):
    subscriber.delete("/auth/session")

    assert get_error(subscriber.get("/me")) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(app, subscriber, call_service):
    other_device = BearerClient(app, call_service(start_session, subscriber.user_id))

    subscriber.delete("/auth/session")

    assert other_device.get("/me").status_code == 200


def test_token_signed_with_another_key_is_refused(app, subscriber):
    claims = jwt.decode(subscriber.token, options={"verify_signature": False})
    client = BearerClient(app, jwt.encode(claims, "another-key-0123456789-abcdefghijklmnop"))

    assert get_error(client.get("/me")) == (401, "unauthorized")


def test_cleanup_deletes_only_expired_sessions(app, create_subscriber, clock, call_service):
    create_subscriber()
    clock.advance_time(days=90)
    current_subscriber = create_subscriber()

    call_service(delete_expired_sessions)

    with app.app_context():
        assert db.session.query(AuthSession).one().user_id == current_subscriber.user_id
