import pytest

from app.core.enums import Plan
from tests.support.clients import CALLER_NUMBER

REVEALED_CALLER = {"caller_id": "anonymous", "privacy": True, "asserted_identity": CALLER_NUMBER}


@pytest.fixture
def subscriber(subscriber):
    subscriber.register_push_token()
    return subscriber


@pytest.fixture
def collect_pushes(run_jobs, pushes):
    def collect():
        run_jobs()
        return [push["data"] for push in pushes]

    return collect


def test_message_push_carries_ids_and_the_caller_but_no_transcript(
    subscriber, telephony, collect_pushes
):
    decision = telephony.place_call(subscriber)

    assert collect_pushes() == [
        {
            "kind": "message",
            "notification_id": decision["call_id"],
            "title": "333 555 0123",
            "body": "Ti ha lasciato un messaggio (0:03).",
            "unread_count": "1",
            "message_id": subscriber.list_messages()[0]["id"],
            "caller_number": CALLER_NUMBER,
        }
    ]


def test_hang_up_is_announced_as_a_missed_call(subscriber, telephony, collect_pushes):
    telephony.end_call(telephony.start_call(subscriber)["call_id"])

    [push] = collect_pushes()

    assert push["kind"] == "missed_call"
    assert push["body"] == "Chiamata persa: non ha lasciato un messaggio."


def test_fourth_basic_call_is_announced_as_a_missed_call(
    create_subscriber, telephony, collect_pushes
):
    subscriber = create_subscriber(Plan.BASIC_YEAR)
    subscriber.register_push_token()
    for _ in range(4):
        telephony.place_call(subscriber)

    push = collect_pushes()[-1]

    assert push["kind"] == "missed_call"
    assert push["body"] == "Chiamata persa: hai esaurito i messaggi di oggi."


@pytest.mark.parametrize(
    ("caller", "expected_title"),
    [
        ({"caller_id": "+442079460123"}, "+44 20 7946 0123"),
        ({"caller_id": "190"}, "190"),
        ({"caller_id": "anonymous"}, "Numero privato"),
        (REVEALED_CALLER, "333 555 0123"),
    ],
)
def test_title_is_the_caller(subscriber, telephony, collect_pushes, caller, expected_title):
    telephony.place_call(subscriber, **caller)

    assert collect_pushes()[0]["title"] == expected_title


def test_title_prefers_the_label_of_a_group_member(subscriber, telephony, collect_pushes):
    group_id = subscriber.post("/groups", json={"name": "Famiglia"}).json["id"]
    member = {"number_e164": CALLER_NUMBER, "label": "Papà"}
    subscriber.post(f"/groups/{group_id}/members", json={"members": [member]})

    telephony.place_call(subscriber)

    assert collect_pushes()[0]["title"] == "Papà"


def test_body_reports_that_a_number_was_revealed(subscriber, telephony, collect_pushes):
    telephony.place_call(subscriber, **REVEALED_CALLER)

    assert collect_pushes()[0]["body"].endswith("Ho svelato il suo numero privato.")


def test_badge_counts_only_unread_messages(subscriber, telephony, collect_pushes):
    for _ in range(3):
        telephony.place_call(subscriber)
    subscriber.patch(f"/messages/{subscriber.list_messages()[0]['id']}", json={"read": True})

    assert collect_pushes()[-1]["unread_count"] == "2"


@pytest.mark.parametrize(
    ("disabled_toggle", "expected_kinds"),
    [("notify_messages", ["missed_call"]), ("notify_missed_calls", ["message"])],
)
def test_toggle_disables_only_its_kind_of_push(
    subscriber, telephony, collect_pushes, disabled_toggle, expected_kinds
):
    subscriber.patch("/me/preferences", json={disabled_toggle: False})

    telephony.place_call(subscriber)
    telephony.end_call(telephony.start_call(subscriber)["call_id"])

    assert [push["kind"] for push in collect_pushes()] == expected_kinds


def test_late_recording_supersedes_an_unsent_missed_call_push(
    subscriber, telephony, collect_pushes
):
    call_id = telephony.start_call(subscriber)["call_id"]
    telephony.end_call(call_id)

    telephony.upload_recording(call_id)

    assert [push["kind"] for push in collect_pushes()] == ["message"]


def test_deleted_message_is_not_announced(subscriber, telephony, collect_pushes):
    telephony.place_call(subscriber)

    subscriber.delete(f"/messages/{subscriber.list_messages()[0]['id']}")

    assert collect_pushes() == []
