from concurrent.futures import ThreadPoolExecutor

import pytest

from app.factory import create_app
from app.models import SignInCode, db
from app.services.sign_in_codes import delete_expired_codes
from tests.support.clients import BearerClient, get_error
from tests.support.ports import reserve_port

EMAIL = "giulia@example.com"


@pytest.fixture
def request_code(client, integrations):
    def request(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        return integrations.mailer.get_latest_code()

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_signed_in_profile(app, response):
    return BearerClient(app, response.json["access_token"]).get("/me").json


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_verified_code_creates_an_account_without_a_plan(app, client, request_code):
    me = get_signed_in_profile(app, verify_code(client, request_code()))

    assert (me["email"], me["service_number"], me["subscription"]["plan"]) == (EMAIL, None, "none")


def test_email_is_trimmed_and_case_insensitive(app, client, request_code, create_subscriber):
    subscriber = create_subscriber(email=EMAIL)
    code = request_code("  Giulia@Example.COM ")

    response = verify_code(client, code, "GIULIA@example.com")

    assert get_signed_in_profile(app, response)["id"] == str(subscriber.user_id)


def test_code_may_contain_spaces(client, request_code):
    code = request_code()

    assert verify_code(client, f" {code[:3]} {code[3:]} ").status_code == 200


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(client, request_code, clock, elapsed_s, expected_status):
    code = request_code()
    clock.advance_time(seconds=elapsed_s)

    assert verify_code(client, code).status_code == expected_status


def test_wrong_code_is_refused(client, request_code):
    response = verify_code(client, create_wrong_code(request_code()))

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(client, create_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_code_is_bound_to_its_email(client, request_code):
    assert verify_code(client, request_code(), "marco@example.com").status_code == 400


def test_code_is_stored_hashed(app, request_code):
    code = request_code()

    with app.app_context():
        assert code not in db.session.get(SignInCode, EMAIL).code_hash


def test_cleanup_deletes_only_expired_codes(app, request_code, clock, call_service):
    request_code("marco@example.com")
    clock.advance_time(minutes=10)
    request_code()

    call_service(delete_expired_codes)

    with app.app_context():
        assert db.session.query(SignInCode).one().email == EMAIL


def test_code_that_cannot_be_stored_is_not_sent(settings, integrations):
    settings.database_url = f"postgresql://127.0.0.1:{reserve_port()}/rispondo"
    client = create_app(settings, integrations).test_client()

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, integrations.mailer.emails) == (503, [])


def test_mail_outage_is_reported(client, integrations):
    integrations.mailer.is_available = False

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == (503, "mail_unavailable")


def test_mail_outage_keeps_the_previous_code_valid(client, request_code, integrations):
    code = request_code()
    integrations.mailer.is_available = False
    client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(client, code).status_code == 200


def test_requests_during_a_mail_outage_do_not_use_up_the_rate_limit(client, integrations):
    integrations.mailer.is_available = False
    for _ in range(5):
        client.post("/auth/code", json={"email": EMAIL})
    integrations.mailer.is_available = True

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 204


def test_sixth_code_for_one_email_is_rate_limited(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/code", json={"email": EMAIL.upper()})

    assert get_error(response) == (429, "rate_limited")


def test_concurrent_code_requests_do_not_exceed_the_rate_limit(client, integrations):
    with ThreadPoolExecutor(10) as executor:
        for _ in range(10):
            executor.submit(client.post, "/auth/code", json={"email": EMAIL})

    assert len(integrations.mailer.emails) == 5


@pytest.mark.parametrize("email", ["", "giulia", "giulia@", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_email_is_refused(client, email):
    response = client.post("/auth/code", json={"email": email})

    assert get_error(response) == (422, "validation_failed")
