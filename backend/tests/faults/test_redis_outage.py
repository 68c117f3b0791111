"""Redis is flushed, refuses connections, or accepts them and never answers."""

import time
from statistics import median

import pytest

from app.integrations.redis_options import REDIS_TIMEOUT_OPTIONS
from tests.faults.calls import (
    RECOVERY_TIMEOUT_S,
    assert_delivered_once,
    place_sip_call,
    upload_message,
)
from tests.support.polling import wait_until
from tests.support.production.clients import GatewayClient


@pytest.fixture(params=["refusing", "hanging"])
def redis_outage(request, stack):
    is_refusing = request.param == "refusing"
    return stack.redis.simulate_crash() if is_refusing else stack.redis.simulate_hang()


def test_queued_job_survives_a_flush(stack, subscriber):
    with stack.transcription_worker.simulate_hang(), stack.redis.connect() as redis:
        # The suspended worker's last blocking read would otherwise take the job.
        redis.client_kill_filter(_type="normal")
        upload_message(stack, subscriber)
        wait_until(lambda: redis.llen("rispondotranscription"), RECOVERY_TIMEOUT_S)

        redis.flushall()

    assert_delivered_once(stack, subscriber)


def test_call_is_answered_and_its_message_survives(stack, subscriber, redis_outage):
    with redis_outage:
        place_sip_call(stack, subscriber)
        wait_until(subscriber.list_messages)

    assert_delivered_once(stack, subscriber)


def test_decisions_do_not_wait_for_a_hanging_redis(stack, subscriber):
    gateway = GatewayClient(stack)
    durations_s = []

    with stack.redis.simulate_hang():
        for _ in range(5):
            start_time = time.monotonic()
            gateway.start_call(subscriber.service_number)
            durations_s.append(time.monotonic() - start_time)

    assert median(durations_s) < REDIS_TIMEOUT_OPTIONS["socket_timeout"]


@pytest.mark.usefixtures("restart_api")
def test_sign_in_works(phone, redis_outage):
    with redis_outage:
        phone.sign_in()

        assert phone.call_endpoint("GET", "/me")["email"] == phone.email


@pytest.mark.usefixtures("restart_api")
def test_code_requests_stay_limited(phone, redis_outage):
    with redis_outage:
        status_codes = [phone.request_code().status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_open_socket_learns_of_a_change_made_during_the_outage(stack, subscriber, redis_outage):
    block = {"number_e164": "+390255500911", "reason": "spam"}

    with subscriber.listen_for_changes() as resources:
        with redis_outage, stack.realtime.expect_log("event_subscription_lost"):
            subscriber.call_endpoint("POST", "/blocks", json=block)

        assert wait_until(lambda: "blocks" in resources)
