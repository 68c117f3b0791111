"""Digest registration, with SIPp as the registrar."""

import pytest

from tests.support.gateway.scenario import receive_request, send_response
from tests.support.gateway.sipp import Sipp
from tests.support.ports import LOOPBACK_HOST

USERNAME = "rispondo"
PASSWORD = "trunk-password"
CHALLENGE = 'Digest realm="trunk", nonce="4f2a", qop="auth", algorithm=MD5'
REGISTRAR_CHALLENGE = send_response("401 Unauthorized", f"WWW-Authenticate: {CHALLENGE}")
PROXY_CHALLENGE = send_response("407 Proxy Challenge", f"Proxy-Authenticate: {CHALLENGE}")
RECEIVE_REGISTER = receive_request("REGISTER")
VERIFY_CREDENTIALS = [
    RECEIVE_REGISTER,
    REGISTRAR_CHALLENGE,
    receive_request(
        "REGISTER", f'<verifyauth assign_to="valid" username="{USERNAME}" password="{PASSWORD}"/>'
    ),
    '<nop test="valid" next="accept"/>',
    send_response("403 Forbidden"),
    '<nop next="end"/><label id="accept"/>',
    send_response("200 OK"),
    '<label id="end"/><nop/>',
]


@pytest.fixture
def start_registration(exit_stack, start_gateway):
    def start(*steps, password=PASSWORD):
        registrar = exit_stack.enter_context(Sipp(None, steps))
        gateway = start_gateway(
            REGISTRAR_HOST=LOOPBACK_HOST,
            REGISTRAR_PORT=registrar.port,
            REGISTRATION_USERNAME=USERNAME,
            REGISTRATION_PASSWORD=password,
            ADVERTISED_HOST="127.0.0.9",
            ADVERTISED_SIP_PORT=5090,
        )
        return registrar, gateway

    return start


def test_registrar_accepts_the_digest(start_registration):
    _, gateway = start_registration(*VERIFY_CREDENTIALS)

    gateway.wait_for_log_event("registration_succeeded")

    assert gateway.read_metric("trunk_registered", registrar=LOOPBACK_HOST) == 1


def test_wrong_password_is_reported_without_being_logged(start_registration):
    _, gateway = start_registration(*VERIFY_CREDENTIALS, password="wrong-password")

    assert "403" in gateway.wait_for_log_event("registration_failed")["error"]
    assert gateway.read_metric("trunk_registered", registrar=LOOPBACK_HOST) == 0
    assert "wrong-password" not in gateway.log_path.read_text()


def test_proxy_challenge_is_answered_in_proxy_authorization(start_registration):
    registrar, _ = start_registration(RECEIVE_REGISTER, PROXY_CHALLENGE, RECEIVE_REGISTER)

    assert "\nProxy-Authorization: Digest" in registrar.wait_for_message("CSeq: 2")


def test_binding_is_refreshed_before_its_own_expiry(start_registration):
    contacts = f"<sip:a@127.0.0.8>;expires=300, <sip:{USERNAME}@127.0.0.9:5090>;expires=10"
    grant = send_response("200 OK", f"Contact: {contacts}")
    registrar, _ = start_registration(RECEIVE_REGISTER, grant, RECEIVE_REGISTER)

    registrar.wait_for_success()

    # The trace can also hold retransmissions.
    response = next(message for message in registrar.read_trace() if "200 OK" in message.text)
    refresh = next(message for message in registrar.read_trace() if "CSeq: 2" in message.text)
    assert 2 < (refresh.time - response.time).total_seconds() < 10


def test_interval_too_brief_is_retried_with_the_minimum(start_registration):
    refusal = send_response("423 Interval Too Brief", "Min-Expires: 1800")
    registrar, _ = start_registration(RECEIVE_REGISTER, refusal, RECEIVE_REGISTER)

    assert "\nExpires: 1800" in registrar.wait_for_message("CSeq: 2")
