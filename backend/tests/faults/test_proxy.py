"""nginx/nginx.conf in front of the production stack."""

import json
import ssl
from contextlib import closing
from http.client import HTTPSConnection

import pytest

from app.api.greetings import MAX_GREETING_BYTES
from tests.support.polling import wait_until
from tests.support.ports import LOOPBACK_HOST

CLIENT_HOST = "127.0.0.2"
FORGED_HOST = "127.0.0.3"


@pytest.mark.parametrize("path", ["/telephony/calls", "//telephony/calls", "/telephony%2Fcalls"])
def test_telephony_routes_are_not_public_even_with_their_secret(stack, phone, path):
    phone.token = stack.telephony_secret

    response = phone.send_request(
        "POST", path, json={"provider_call_id": "1", "called_number": "1"}
    )

    assert response.status_code == 404


def test_metrics_are_not_public(phone):
    assert phone.send_request("GET", "/metrics").status_code == 404


def test_oversized_greeting_gets_the_error_code_of_the_api(premium_subscriber):
    rule = premium_subscriber.call_endpoint("POST", "/greetings", json={"kind": "default"})

    response = premium_subscriber.send_request(
        "PUT", f"/greetings/{rule['id']}/audio", data=bytes(MAX_GREETING_BYTES + 1)
    )

    assert response.json()["error"]["code"] == "audio_too_large"


@pytest.mark.usefixtures("restart_api")
def test_rate_limits_count_the_address_of_the_client(stack, phone):
    tls_context = ssl.create_default_context(cafile=stack.proxy.authority_path)
    connection = HTTPSConnection(
        LOOPBACK_HOST, stack.proxy.port, source_address=(CLIENT_HOST, 0), context=tls_context
    )
    headers = {"Content-Type": "application/json", "X-Forwarded-For": FORGED_HOST}

    with closing(connection):
        connection.request("POST", "/auth/code", json.dumps({"email": phone.email}), headers)
        connection.getresponse()

    with stack.redis.connect() as redis:
        assert redis.keys(f"*/{CLIENT_HOST}/*")


def test_log_omits_query_strings(stack, subscriber):
    response = subscriber.send_request("GET", "/messages?query=avvocato")

    wait_until(lambda: response.headers["X-Request-Id"] in stack.proxy.read_log())
    assert "avvocato" not in stack.proxy.read_log()


def test_log_omits_query_strings_when_the_api_is_down(stack, phone):
    with stack.api.simulate_crash():
        response = phone.send_request("GET", "/messages?query=notaio")

    assert response.status_code == 502
    assert "notaio" not in stack.proxy.read_log()
