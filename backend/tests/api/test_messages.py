from uuid import uuid4

import pytest

from app.core.audio import LINE_SAMPLE_RATE
from app.core.audio_codec import decode_audio
from app.core.enums import SubscriptionStatus
from app.models import Message, Subscription, db
from tests.support.audio import (
    concatenate_audio,
    create_silence,
    create_tone,
    get_dominant_frequency,
)
from tests.support.clients import CALLER_NUMBER, get_error


@pytest.fixture
def leave_message(subscriber, telephony, clock):
    def leave(audio=None):
        clock.advance_time(minutes=1)
        telephony.place_call(subscriber, audio)
        return subscriber.list_messages()[0]["id"]

    return leave


@pytest.fixture
def expired_message_path(app, subscriber, leave_message):
    message_id = leave_message()
    with app.app_context():
        db.session.get(Subscription, subscriber.user_id).status = SubscriptionStatus.EXPIRED
        db.session.commit()
    return f"/messages/{message_id}"


def list_ids(subscriber, **query):
    return [message["id"] for message in subscriber.list_messages(**query)]


def test_messages_are_listed_newest_first(subscriber, leave_message):
    message_ids = [leave_message() for _ in range(3)]

    assert list_ids(subscriber) == message_ids[::-1]


def test_pages_cover_messages_with_equal_times_once(subscriber, telephony):
    for _ in range(3):
        telephony.place_call(subscriber)

    first_page = subscriber.get("/messages?limit=2").json
    last_page = subscriber.get("/messages", query_string={"cursor": first_page["next_cursor"]}).json

    assert first_page["items"] + last_page["items"] == subscriber.list_messages()
    assert last_page["next_cursor"] is None


def test_message_carries_the_label_of_its_group_member(subscriber, leave_message):
    group_id = subscriber.post("/groups", json={"name": "Lavoro"}).json["id"]
    members = [{"number_e164": CALLER_NUMBER, "label": "Marco"}]
    subscriber.post(f"/groups/{group_id}/members", json={"members": members})

    leave_message()

    assert subscriber.list_messages()[0]["caller_label"] == "Marco"


def test_read_message_leaves_the_unread_list_and_count(subscriber, leave_message):
    read_id, unread_id = leave_message(), leave_message()

    subscriber.patch(f"/messages/{read_id}", json={"read": True})

    assert list_ids(subscriber, unread=True) == [unread_id]
    assert subscriber.get_me()["unread_message_count"] == 1


def test_bulk_update_marks_only_the_selection(subscriber, leave_message):
    *selected_ids, other_id = [leave_message() for _ in range(3)]

    subscriber.post("/messages/bulk-update", json={"ids": selected_ids, "read": True})

    assert list_ids(subscriber, unread=True) == [other_id]


def test_bulk_delete_ignores_unknown_ids(subscriber, leave_message):
    deleted_id, other_id = leave_message(), leave_message()

    subscriber.post("/messages/bulk-delete", json={"ids": [deleted_id, str(uuid4())]})

    assert list_ids(subscriber) == [other_id]


def test_waveform_follows_the_recording(subscriber, leave_message):
    message_id = leave_message(concatenate_audio(create_silence(2), create_tone(2)))

    waveform = subscriber.get(f"/messages/{message_id}").json["waveform"]

    assert max(waveform[:20]) == 0
    assert min(waveform[-20:]) > 90


def test_audio_is_the_recording(subscriber, leave_message):
    message_id = leave_message(create_tone(3, frequency=700))

    content = subscriber.get(f"/messages/{message_id}/audio").data

    audio = decode_audio(content, LINE_SAMPLE_RATE, 120)
    assert get_dominant_frequency(audio) == pytest.approx(700, abs=2)


def test_audio_supports_range_requests(subscriber, leave_message):
    response = subscriber.get(f"/messages/{leave_message()}/audio", headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.mimetype, len(response.data)) == (206, "audio/mp4", 2)


@pytest.mark.parametrize("suffix", ["", "/audio"])
def test_deleted_message_is_not_found(subscriber, leave_message, suffix):
    path = f"/messages/{leave_message()}"

    subscriber.delete(path)

    assert get_error(subscriber.get(path + suffix)) == (404, "not_found")


def test_deletion_erases_the_transcript_immediately(app, subscriber, leave_message, run_jobs):
    message_id = leave_message()
    run_jobs()

    subscriber.delete(f"/messages/{message_id}")

    with app.app_context():
        assert db.session.query(Message.transcript, Message.words).one() == (None, [])


def test_expired_account_can_play_a_message(subscriber, expired_message_path):
    assert subscriber.get(f"{expired_message_path}/audio").status_code == 200


def test_expired_account_can_mark_a_message_as_read(subscriber, expired_message_path):
    assert subscriber.patch(expired_message_path, json={"read": True}).status_code == 204


def test_expired_account_cannot_mark_a_message_as_unread(subscriber, expired_message_path):
    response = subscriber.patch(expired_message_path, json={"read": False})

    assert get_error(response) == (403, "subscription_expired")


def test_expired_account_cannot_delete_a_message(subscriber, expired_message_path):
    assert get_error(subscriber.delete(expired_message_path)) == (403, "subscription_expired")


def test_deleted_and_unknown_ids_are_reported_as_missing(subscriber, leave_message):
    deleted_id, listed_id, unknown_id = leave_message(), leave_message(), str(uuid4())
    subscriber.delete(f"/messages/{deleted_id}")

    response = subscriber.post(
        "/messages/find-missing", json={"ids": [deleted_id, listed_id, unknown_id]}
    )

    assert response.json == {"ids": [deleted_id, unknown_id]}
