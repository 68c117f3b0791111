import pytest

ATTEMPT_LIMIT = 200


def attempt_sign_in(client, forwarded_for):
    body = {"email": "giulia@example.com", "code": "000000"}
    return client.post("/auth/verify", json=body, headers={"X-Forwarded-For": forwarded_for})


@pytest.fixture(autouse=True)
def exhaust_limit(client):
    for _ in range(ATTEMPT_LIMIT):
        attempt_sign_in(client, "192.0.2.1")


@pytest.mark.settings(trusted_proxy_count=1)
def test_clients_behind_the_proxy_have_separate_limits(client):
    assert attempt_sign_in(client, "192.0.2.2").status_code == 400


@pytest.mark.settings(trusted_proxy_count=1)
def test_only_the_address_appended_by_the_proxy_counts(client):
    assert attempt_sign_in(client, "192.0.2.2, 192.0.2.1").status_code == 429


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client):
    assert attempt_sign_in(client, "192.0.2.2").status_code == 429
