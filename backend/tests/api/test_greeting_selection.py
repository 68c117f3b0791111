import pytest

from app.core.enums import Plan
from app.services.prompts import SystemPrompt
from tests.support.caller_rules import (
    FOREIGN_NUMBER,
    OTHER_NUMBER,
    create_greeting,
    create_greeting_rule,
    create_group,
    create_group_greeting,
    list_items,
    save_greeting_text,
    update_subscription,
)
from tests.support.clients import CALLER_NUMBER

PRECEDENCE = ["caller", "group", "private", "foreign", "default"]


@pytest.fixture
def get_prompt_key(subscriber, telephony):
    return lambda **fields: telephony.start_call(subscriber, **fields)["prompt_key"]


def test_caller_greeting_wins_over_group_greeting(subscriber, telephony, get_prompt_key):
    create_group_greeting(subscriber)
    rule = create_greeting_rule(subscriber, "caller", target_number=CALLER_NUMBER)
    save_greeting_text(subscriber, rule, "Ciao Marco, ti richiamo presto.")

    prompt = telephony.get(f"/telephony/prompts/{get_prompt_key()}")

    assert prompt.data == subscriber.get(f"/greetings/{rule['id']}/audio").data


def test_call_from_abroad_hears_english_greeting_and_is_flagged(subscriber, telephony):
    create_greeting(subscriber, "default")
    rule = create_greeting_rule(subscriber, "foreign")
    greeting = save_greeting_text(subscriber, rule, "Please leave a message.", "en").json

    decision = telephony.place_call(subscriber, caller_id=FOREIGN_NUMBER)

    [call] = subscriber.list_calls()
    assert decision["prompt_key"] == greeting["audio_key"]
    assert (call["is_foreign"], call["greeting_id"]) == (True, greeting["id"])


@pytest.mark.parametrize("expected_kind", PRECEDENCE)
def test_first_matching_kind_wins(subscriber, get_prompt_key, expected_kind):
    group = create_group(subscriber, numbers=[FOREIGN_NUMBER])
    targets = {
        "caller": {"target_number": FOREIGN_NUMBER},
        "group": {"target_group_id": group["id"]},
    }
    greetings = {
        kind: create_greeting(subscriber, kind, **targets.get(kind, {}))
        for kind in PRECEDENCE[PRECEDENCE.index(expected_kind) :]
    }

    prompt_key = get_prompt_key(caller_id=None, asserted_identity=FOREIGN_NUMBER, privacy=True)

    assert prompt_key == greetings[expected_kind]["audio_key"]


@pytest.mark.parametrize(
    ("caller_id", "expected_kind"),
    [
        ("Anonymous", "private"),
        ("restricted", "private"),
        ("", "private"),
        ("+266696687", "private"),
        ("0033612345678", "foreign"),
        pytest.param(
            "33612345678",
            "foreign",
            marks=pytest.mark.settings(trunk_number_format="international_without_plus"),
        ),
        ("33612345678", "default"),
        ("190", "default"),
        ("0844555012", "default"),
    ],
)
def test_caller_id_selects_the_greeting(subscriber, get_prompt_key, caller_id, expected_kind):
    greetings = {
        kind: create_greeting(subscriber, kind) for kind in ("default", "private", "foreign")
    }

    assert get_prompt_key(caller_id=caller_id) == greetings[expected_kind]["audio_key"]


def test_older_greeting_wins_between_two_groups(subscriber, get_prompt_key, clock):
    older_group = create_group(subscriber, "Clienti", [CALLER_NUMBER])
    older_rule = create_greeting_rule(subscriber, "group", target_group_id=older_group["id"])
    clock.advance_time(minutes=1)
    older_greeting = create_group_greeting(subscriber, "Famiglia")
    clock.advance_time(minutes=1)

    save_greeting_text(subscriber, older_rule, "Buongiorno.")

    assert get_prompt_key() == older_greeting["audio_key"]


def test_edited_group_greeting_keeps_its_precedence(subscriber, get_prompt_key, clock):
    older_greeting = create_group_greeting(subscriber, "Famiglia")
    clock.advance_time(minutes=1)
    create_group_greeting(subscriber, "Clienti")
    clock.advance_time(minutes=1)

    edited_greeting = save_greeting_text(subscriber, older_greeting, "Buongiorno.").json

    assert get_prompt_key() == edited_greeting["audio_key"]


def test_greetings_for_other_numbers_are_ignored(subscriber, get_prompt_key):
    create_greeting(subscriber, "caller", target_number=OTHER_NUMBER)
    create_group_greeting(subscriber, numbers=[OTHER_NUMBER])

    assert get_prompt_key() == SystemPrompt.GREETING.key


def test_greetings_of_another_account_are_ignored(create_subscriber, get_prompt_key):
    other_subscriber = create_subscriber()
    create_greeting(other_subscriber, "default")
    create_group_greeting(other_subscriber)

    assert get_prompt_key() == SystemPrompt.GREETING.key


def test_rule_without_audio_is_skipped(subscriber, get_prompt_key):
    greeting = create_greeting(subscriber, "default")
    create_greeting_rule(subscriber, "caller", target_number=CALLER_NUMBER)

    assert get_prompt_key() == greeting["audio_key"]


def test_downgrade_keeps_greetings_stored_and_unused(subscriber, get_prompt_key):
    greeting = create_greeting(subscriber)

    update_subscription(subscriber, plan=Plan.BASIC_YEAR)

    assert get_prompt_key() == SystemPrompt.GREETING.key
    assert list_items(subscriber, "/greetings") == [greeting]
