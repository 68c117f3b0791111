"""Search in an account with more messages than `SEARCH_WINDOW_SIZE`."""

from datetime import timedelta

import pytest

from app.core.enums import CallAction, CallOutcome, TranscriptState
from app.models import Call, Message, db
from app.services.message_search import SEARCH_WINDOW_SIZE
from tests.support.clients import CALLER_NUMBER


@pytest.fixture
def store_messages(app, subscriber, clock):
    """Store one message for each transcript, newest first."""

    def store(transcripts):
        with app.app_context():
            for index, transcript in enumerate(transcripts):
                started_at = clock.get_current_time() - timedelta(minutes=index)
                db.session.add(build_message(subscriber.user_id, started_at, transcript))
            db.session.commit()

    return store


def build_message(user_id, started_at, transcript):
    call = Call(
        user_id=user_id,
        provider_call_id=started_at.isoformat(),
        started_at=started_at,
        caller_number=CALLER_NUMBER,
        caller_withheld=False,
        is_foreign=False,
        action=CallAction.RECORD,
        outcome=CallOutcome.MESSAGE,
    )
    return Message(
        user_id=user_id,
        call=call,
        started_at=started_at,
        identified_number=CALLER_NUMBER,
        audio_key=started_at.isoformat(),
        duration_s=3,
        waveform=[],
        transcript=transcript,
        transcript_state=TranscriptState.DONE,
    )


def search_all_pages(subscriber, query):
    transcripts, cursor = [], ""
    while cursor is not None:
        page = subscriber.get("/messages", query_string={"query": query, "cursor": cursor}).json
        transcripts += [message["transcript"] for message in page["items"]]
        cursor = page["next_cursor"]
    return transcripts


def test_rare_word_is_found_inside_and_beyond_the_window(subscriber, store_messages):
    store_messages(["Il pacco nuovo", *["Richiamami"] * SEARCH_WINDOW_SIZE, "Il pacco vecchio"])

    assert search_all_pages(subscriber, "pacco") == ["Il pacco nuovo", "Il pacco vecchio"]


def test_pages_of_a_frequent_word_hold_every_match_in_order(subscriber, store_messages):
    matches = [f"Il pacco {index}" for index in range(SEARCH_WINDOW_SIZE // 2 + 50)]
    store_messages(text for match in matches for text in (match, "Richiamami"))

    assert search_all_pages(subscriber, "pacco") == matches
