from dev.accounts import TEST_LOGINS, create_missing_test_logins
from tests.support.clients import BearerClient


def test_premium_test_login_has_transcribed_messages(app, client, call_service):
    call_service(create_missing_test_logins)
    response = client.post("/auth/password", json=TEST_LOGINS[0].model_dump())

    messages = BearerClient(app, response.json["access_token"]).get("/messages").json["items"]

    assert {message["transcript_state"] for message in messages} == {"done"}
