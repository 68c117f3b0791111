import pytest

CLIENT_LIMIT = 200


def attempt_sign_in(client, forwarded_for):
    body = {"email": "giulia@example.com", "code": "000000"}
    return client.post("/auth/verify", json=body, headers={"X-Forwarded-For": forwarded_for})


def request_code(client, forwarded_for, email="giulia@example.com"):
    headers = {"X-Forwarded-For": forwarded_for}
    return client.post("/auth/code", json={"email": email}, headers=headers)


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 400), ("192.0.2.2, 192.0.2.1", 429)]
)
@pytest.mark.settings(trusted_proxy_count=1)
def test_limit_applies_to_the_address_appended_by_the_proxy(client, forwarded_for, expected_status):
    for _ in range(CLIENT_LIMIT):
        attempt_sign_in(client, "192.0.2.1")

    assert attempt_sign_in(client, forwarded_for).status_code == expected_status


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client):
    for _ in range(CLIENT_LIMIT):
        attempt_sign_in(client, "192.0.2.1")

    assert attempt_sign_in(client, "192.0.2.2").status_code == 429


@pytest.mark.settings(trusted_proxy_count=1)
def test_rate_limited_client_does_not_use_up_the_limit_of_an_email(client):
    for index in range(CLIENT_LIMIT):
        request_code(client, "192.0.2.1", f"user{index}@example.com")
    for _ in range(5):
        assert request_code(client, "192.0.2.1").status_code == 429

    assert request_code(client, "192.0.2.2").status_code == 204
