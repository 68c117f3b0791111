"""PostgreSQL crashes, refuses connections for a while, and recovers from its log."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.faults.calls import (
    assert_delivered_once,
    stall_transcription,
    start_sip_call,
    wait_for_spool_backlog,
)
from tests.support.gateway.scenario import exchange_invite
from tests.support.gateway.sipp import Sipp


def test_message_survives_an_outage_that_starts_after_the_beep(stack, subscriber):
    with start_sip_call(stack, subscriber) as (sipp, _peer), stack.postgres.simulate_crash():
        sipp.wait_for_success()
        wait_for_spool_backlog(stack)

    assert_delivered_once(stack, subscriber)


def test_message_survives_an_outage_that_starts_mid_transcription(stack, subscriber):
    with (
        stack.transcription_worker.expect_log("OperationalError"),
        stall_transcription(stack, subscriber),
    ):
        stack.postgres.wait_for_condition("NOT EXISTS (SELECT FROM jobs WHERE kind = 'push')")
        stack.postgres.kill()

    stack.postgres.restart()

    assert_delivered_once(stack, subscriber)


def test_new_call_gets_503_so_that_the_trunk_fails_over(stack, subscriber):
    steps = [exchange_invite(status_code=503)]

    with (
        stack.postgres.simulate_crash(),
        Sipp(stack.gateway.sip_port, steps, called_numbers=[subscriber.service_number]) as sipp,
    ):
        assert sipp.wait_for_message("503 Service Unavailable")


def test_app_gets_a_retryable_error_and_stays_signed_in(stack, subscriber):
    with stack.postgres.simulate_crash():
        response = subscriber.send_request("GET", "/me")

    assert (response.status_code, response.json()["error"]["code"]) == (503, "service_unavailable")
    assert subscriber.send_request("GET", "/me").status_code == 200


def test_new_socket_is_refused_so_that_the_app_retries(stack, subscriber):
    refusals = []
    subscriber.socket.on("connect_error", refusals.append)

    with stack.postgres.simulate_crash(), pytest.raises(SocketConnectionError):
        subscriber.connect_socket()

    assert refusals == [{"message": "service_unavailable"}]
