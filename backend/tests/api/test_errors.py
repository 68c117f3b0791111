import pytest

from app.factory import create_app
from tests.support.clients import get_error
from tests.support.ports import reserve_port


def test_error_envelope_names_the_field_and_the_request(client):
    response = client.post("/auth/code", json={})

    assert response.json == {
        "error": {
            "code": "validation_failed",
            "message": "email: Field required",
            "request_id": response.headers["X-Request-Id"],
            "details": [{"field": "email", "message": "Field required"}],
        }
    }


@pytest.mark.parametrize(
    ("body", "content_type", "expected_error"),
    [
        pytest.param("{", "application/json", (400, "bad_request"), id="truncated"),
        pytest.param("[" * 100_000, "application/json", (400, "bad_request"), id="deeply_nested"),
        pytest.param("[]", "application/json", (422, "validation_failed"), id="array"),
        pytest.param(
            '{"provider_call_id": "\\u0000", "called_number": "1"}',
            "application/json",
            (422, "validation_failed"),
            id="nul_character",
        ),
        pytest.param(
            '{"provider_call_id": "\\ud800", "called_number": "1"}',
            "application/json",
            (400, "bad_request"),
            id="lone_surrogate",
        ),
        pytest.param(
            "a=1", "application/x-www-form-urlencoded", (415, "unsupported_media_type"), id="form"
        ),
        pytest.param(" " * 2_000_000, "application/json", (413, "body_too_large"), id="oversized"),
    ],
)
def test_malformed_body_gets_a_stable_code(telephony, body, content_type, expected_error):
    response = telephony.post("/telephony/calls", data=body, content_type=content_type)

    assert get_error(response) == expected_error


@pytest.mark.parametrize("query", ["limit=0", "limit=101", "unread=maybe", "cursor=é", "query=%00"])
def test_malformed_query_is_refused(subscriber, query):
    assert get_error(subscriber.get(f"/messages?{query}")) == (422, "validation_failed")


def test_malformed_id_is_not_found(subscriber):
    assert get_error(subscriber.get("/messages/42")) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow


def test_health_succeeds_when_postgresql_answers(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_fails_when_postgresql_is_unreachable(settings, integrations):
    settings.database_url = f"postgresql://127.0.0.1:{reserve_port()}/rispondo"

    response = create_app(settings, integrations).test_client().get("/health")

    assert get_error(response) == (503, "service_unavailable")
