"""The audio storage, the SMTP server or FCM is unavailable for a while."""

from app.services.transcripts import TRANSCRIPTION_HANDLER
from tests.faults.calls import (
    assert_delivered_once,
    place_sip_call,
    save_greeting,
    upload_message,
    wait_for_spool_backlog,
)


def test_message_survives_a_storage_outage_at_upload(stack, subscriber):
    with stack.s3.simulate_outage():
        place_sip_call(stack, subscriber)
        wait_for_spool_backlog(stack)

    assert_delivered_once(stack, subscriber)


def test_storage_outage_does_not_use_up_the_transcription_attempts(stack, subscriber):
    attempt_count = TRANSCRIPTION_HANDLER.max_attempt_count

    with (
        stack.s3.stall_responses("GET"),
        stack.transcription_worker.expect_log('"job_attempt_failed"', attempt_count),
    ):
        upload_message(stack, subscriber)

    assert_delivered_once(stack, subscriber)


def test_caller_can_leave_a_message_when_the_greeting_cannot_be_loaded(stack, premium_subscriber):
    save_greeting(premium_subscriber)

    with stack.s3.simulate_outage():
        place_sip_call(stack, premium_subscriber)

    assert_delivered_once(stack, premium_subscriber)


def test_push_is_sent_once_after_an_fcm_outage(stack, subscriber):
    with stack.fcm.simulate_outage(503):
        upload_message(stack, subscriber)
        stack.postgres.wait_for_condition("EXISTS (SELECT FROM jobs WHERE attempt_count > 1)")

    assert_delivered_once(stack, subscriber)


def test_message_is_delivered_during_an_smtp_outage(stack, subscriber):
    with stack.smtp.simulate_outage():
        upload_message(stack, subscriber)

        assert_delivered_once(stack, subscriber)


def test_code_request_reports_an_smtp_outage(stack, phone):
    with stack.smtp.simulate_outage():
        response = phone.request_code()

    assert (response.status_code, response.json()["error"]["code"]) == (503, "mail_unavailable")


def test_retries_during_an_smtp_outage_do_not_lock_the_address(stack, phone):
    with stack.smtp.simulate_outage():
        for _ in range(6):
            phone.request_code()

    assert phone.request_code().status_code == 204
