from uuid import uuid4

import pytest

from app.models import Greeting
from app.services.row_limits import MAX_GREETING_COUNT
from tests.support.caller_rules import (
    CALLER_NUMBER_FORMS,
    create_greeting,
    create_greeting_rule,
    generate_numbers,
    insert_owned_rows,
    list_items,
)
from tests.support.clients import CALLER_NUMBER, get_error


@pytest.fixture
def subscriber_at_limit(subscriber):
    numbers = generate_numbers(MAX_GREETING_COUNT)
    rules = [{"kind": "caller", "target_number": number} for number in numbers]
    insert_owned_rows(subscriber, Greeting, rules)
    return subscriber


def test_only_greetings_with_audio_are_listed(subscriber):
    greeting = create_greeting(subscriber, "default")
    create_greeting_rule(subscriber, "private")

    assert list_items(subscriber, "/greetings") == [greeting]


def test_rule_without_audio_has_nothing_to_play(subscriber):
    rule = create_greeting_rule(subscriber)

    assert get_error(subscriber.get(f"/greetings/{rule['id']}/audio")) == (404, "not_found")


def test_creating_a_rule_again_keeps_its_audio(subscriber):
    greeting = create_greeting(subscriber)

    create_greeting_rule(subscriber)

    assert list_items(subscriber, "/greetings") == [greeting]


@pytest.mark.parametrize("number", CALLER_NUMBER_FORMS)
def test_every_form_of_a_number_selects_the_same_rule(subscriber, number):
    rule = create_greeting_rule(subscriber, "caller", target_number=CALLER_NUMBER)

    assert create_greeting_rule(subscriber, "caller", target_number=number) == rule


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"kind": "group"}, "validation_failed"),
        ({"kind": "caller"}, "validation_failed"),
        ({"kind": "default", "target_number": CALLER_NUMBER}, "validation_failed"),
        ({"kind": "private", "target_group_id": str(uuid4())}, "validation_failed"),
        ({"kind": "caller", "target_number": "Marco"}, "invalid_phone_number"),
        ({"kind": "caller", "target_number": ""}, "invalid_phone_number"),
    ],
)
def test_invalid_target_is_refused(subscriber, body, expected_code):
    assert get_error(subscriber.post("/greetings", json=body)) == (422, expected_code)


def test_foreign_greeting_is_english_by_default(subscriber):
    assert create_greeting(subscriber, "foreign")["language"] == "en"


def test_deleted_greeting_is_unlisted(subscriber):
    greeting = create_greeting(subscriber)

    subscriber.delete(f"/greetings/{greeting['id']}")

    assert list_items(subscriber, "/greetings") == []


def test_deleting_a_greeting_keeps_the_calls_that_played_it(subscriber, telephony):
    greeting = create_greeting(subscriber)
    telephony.place_call(subscriber)

    subscriber.delete(f"/greetings/{greeting['id']}")

    assert [call["greeting_id"] for call in subscriber.list_calls()] == [None]


def test_system_greeting_is_what_callers_hear_by_default(subscriber, telephony):
    prompt_key = telephony.start_call(subscriber)["prompt_key"]
    prompt = telephony.get(f"/telephony/prompts/{prompt_key}")

    assert subscriber.get("/greetings/system").json["audio_key"] == prompt_key
    assert subscriber.get("/greetings/system/audio").data == prompt.data


def test_greeting_count_is_limited(subscriber_at_limit):
    response = subscriber_at_limit.post("/greetings", json={"kind": "default"})

    assert get_error(response) == (409, "limit_exceeded")


def test_rules_without_audio_stop_counting_after_a_day(subscriber_at_limit, clock):
    clock.advance_time(hours=25)

    assert subscriber_at_limit.post("/greetings", json={"kind": "default"}).status_code == 200
