from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from app.models import Profile
from tests.support.clients import BearerClient, get_error
from tests.support.races import commit_during_request

PASSWORD = "cavallo batteria 7"


@pytest.fixture
def set_password(client, subscriber, integrations):
    def submit(password=PASSWORD):
        client.post("/auth/code", json={"email": subscriber.email})
        body = {"code": integrations.mailer.get_latest_code(), "password": password}
        return subscriber.put("/me/password", json=body)

    return submit


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/password", json={"email": email, "password": password})


def test_password_signs_in_once_it_is_set(app, client, subscriber, set_password):
    set_password()

    access_token = sign_in(client, subscriber.email).json["access_token"]

    assert BearerClient(app, access_token).get("/me").json["has_password"] is True


def test_wrong_password_is_refused(client, subscriber, set_password):
    set_password()

    assert get_error(sign_in(client, subscriber.email, "wrong")) == (400, "invalid_credentials")


def test_unknown_email_is_refused_like_a_wrong_password(client):
    assert get_error(sign_in(client, "unknown@example.com")) == (400, "invalid_credentials")


def test_account_without_password_is_refused_like_a_wrong_password(client, subscriber):
    assert get_error(sign_in(client, subscriber.email)) == (400, "invalid_credentials")


def test_setting_a_password_requires_a_fresh_code(subscriber):
    response = subscriber.put("/me/password", json={"code": "123456", "password": PASSWORD})

    assert get_error(response) == (400, "code_expired")


def test_setting_a_password_revokes_earlier_sessions(subscriber, set_password):
    set_password()

    assert get_error(subscriber.get("/me")) == (401, "unauthorized")


def test_previous_password_is_refused_during_a_password_change(
    app, client, subscriber, set_password
):
    set_password()
    password_change = update(Profile).values(password_hash="another hash")

    response = commit_during_request(
        app, password_change, lambda: sign_in(client, subscriber.email)
    )

    assert get_error(response) == (400, "invalid_credentials")


def test_setting_a_password_starts_a_new_session(app, set_password):
    access_token = set_password().json["access_token"]

    assert BearerClient(app, access_token).get("/me").status_code == 200


def test_short_password_is_refused_without_being_echoed(set_password):
    response = set_password("segreto")

    assert get_error(response) == (422, "validation_failed")
    assert "segreto" not in response.text


def test_sign_in_is_rate_limited_after_ten_failures(client, subscriber, set_password):
    set_password()
    for _ in range(10):
        sign_in(client, subscriber.email, "wrong")

    assert get_error(sign_in(client, subscriber.email)) == (429, "rate_limited")


def test_concurrent_failures_do_not_exceed_the_rate_limit(client, subscriber):
    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(sign_in, [client] * 12, [subscriber.email] * 12))

    assert sorted(response.status_code for response in responses) == [400] * 10 + [429] * 2


def test_successful_sign_ins_are_not_rate_limited(client, subscriber, set_password):
    set_password()

    assert {sign_in(client, subscriber.email).status_code for _ in range(11)} == {200}
