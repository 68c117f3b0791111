import io
import logging

import pytest
import structlog
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from app.core.logging import configure_logging, redact_text
from app.models import Message, db
from tests.support.clients import CALLER_NUMBER


@pytest.fixture
def read_log(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    configure_logging()
    output = io.StringIO()
    logging.root.handlers[0].setStream(output)
    yield output.getvalue
    logging.root.setLevel(logging.WARNING)
    structlog.reset_defaults()


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("from +393335550123 to 0255500142", "from [number] to [number]"),
        ("<sip:3335550123@trunk>", "<sip:[number]@trunk>"),
        ("code=123456", "code=[number]"),
        ("Authorization: Bearer secret", "Authorization: Bearer [token]"),
        ("token eyJhbGciOiJIUzI1NiJ9.e30.c2ln", "token [token]"),
        ("550 giulia.rossi@example.com unknown", "550 [email] unknown"),
        ("id=12345678-1234-4234-8234-123456789012", "id=12345678-1234-4234-8234-123456789012"),
    ],
)
def test_sensitive_values_are_redacted(text, expected_text):
    assert redact_text(text) == expected_text


def test_request_log_holds_no_private_value(client, subscriber, telephony, run_jobs, read_log):
    client.post("/auth/code", json={"email": subscriber.email})
    telephony.place_call(subscriber)
    run_jobs()
    subscriber.list_messages(query="richiamami", number=CALLER_NUMBER)

    log = read_log()

    private_values = (
        subscriber.token,
        telephony.token,
        subscriber.email,
        CALLER_NUMBER[3:],
        "richiamami",
    )
    assert '"route": "/messages"' in log
    assert [value for value in private_values if value in log] == []


def test_logged_database_error_holds_no_transcript(app, subscriber, telephony, read_log):
    telephony.place_call(subscriber)
    transcript = "Il cancello si apre con la chiave rossa."

    with app.app_context(), pytest.raises(IntegrityError) as error_info:
        db.session.execute(update(Message).values(transcript=transcript))
    app.logger.error("request failed", exc_info=error_info.value)

    assert "transcript_if_done" in read_log()
    assert transcript not in read_log()
