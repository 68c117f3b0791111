import pytest

from dev.accounts import TEST_LOGINS, create_missing_test_logins
from tests.support.clients import BearerClient


@pytest.fixture
def sign_in(app, client, call_service):
    def create_client(email):
        call_service(create_missing_test_logins)
        [login] = [login for login in TEST_LOGINS if login.email == email]
        response = client.post("/auth/password", json=login.model_dump())
        return BearerClient(app, response.json["access_token"])

    return create_client


def test_premium_test_login_has_transcribed_messages(sign_in):
    messages = sign_in("premium@example.com").get("/messages").json["items"]

    assert {message["transcript_state"] for message in messages} == {"done"}


@pytest.mark.parametrize("current_time", ["2027-01-16T00:00:01+01:00", "2027-03-28T23:59+02:00"])
def test_basic_test_login_has_two_messages_today_at_any_time(sign_in, clock, current_time):
    clock.set_time(current_time)

    assert sign_in("basic@example.com").get("/me").json["usage"]["full_messages"] == 2
