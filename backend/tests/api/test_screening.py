import pytest

from app.core.enums import SubscriptionStatus
from tests.support.caller_rules import (
    FOREIGN_NUMBER,
    block_number,
    block_prefix,
    create_greeting,
    create_greeting_rule,
    create_group,
    list_items,
    update_subscription,
)
from tests.support.clients import CALLER_NUMBER

WITHHELD = {"caller_id": "anonymous"}
REVEALED = {"caller_id": "anonymous", "asserted_identity": CALLER_NUMBER, "privacy": True}


@pytest.fixture
def get_block_rule(subscriber, telephony):
    """Place the subscriber's only call and return the rule that rejected it, if any."""

    def place_call(**fields):
        telephony.place_call(subscriber, **fields)
        [call] = subscriber.list_calls()
        return call["block_rule"]

    return place_call


@pytest.fixture
def report_spam(create_subscriber):
    def report(report_count):
        for _ in range(report_count):
            block_number(create_subscriber(), CALLER_NUMBER, "spam")

    return report


@pytest.fixture
def all_rules_match(subscriber, report_spam):
    """Make the withheld, prefix and known-spam rules match a `REVEALED` call."""
    enable_preferences(subscriber, "reject_withheld", "reject_known_spam")
    block_prefix(subscriber, "333")
    report_spam(5)


def enable_preferences(subscriber, *names):
    subscriber.patch("/me/preferences", json=dict.fromkeys(names, True))


def list_blocked_counts(subscriber):
    return [entry["blocked_count"] for entry in list_items(subscriber, "/blocks")]


@pytest.mark.parametrize(
    ("blocked_number", "caller_id"),
    [
        ("02 5550 0911", "00390255500911"),
        ("3935550123", "393935550123"),
        ("0844 555012", "0844555012"),
    ],
)
def test_blocked_call_is_logged_and_counted_without_a_push(
    subscriber, telephony, run_jobs, pushes, blocked_number, caller_id
):
    assert subscriber.register_push_token().status_code == 204
    block_number(subscriber, blocked_number)

    decision = telephony.place_call(subscriber, caller_id=caller_id)
    run_jobs()

    assert decision["action"] == "reject"
    assert subscriber.list_outcomes() == ["blocked"]
    assert list_blocked_counts(subscriber) == [1]
    assert pushes == []


def test_each_blocked_call_records_its_attempt_number(subscriber, telephony, clock):
    block_number(subscriber)
    telephony.place_call(subscriber)
    clock.advance_time(minutes=1)

    telephony.place_call(subscriber)

    assert [call["block_attempt"] for call in subscriber.list_calls()] == [2, 1]


def test_repeated_request_counts_one_attempt(subscriber, telephony):
    block_number(subscriber)

    telephony.start_call(subscriber, provider_call_id="repeated")
    telephony.start_call(subscriber, provider_call_id="repeated")

    assert list_blocked_counts(subscriber) == [1]


def test_block_matches_the_revealed_number(subscriber, get_block_rule):
    block_number(subscriber)

    assert get_block_rule(**REVEALED) == "number"


def test_unblocked_number_passes(subscriber, get_block_rule):
    entry = block_number(subscriber).json

    subscriber.delete(f"/blocks/{entry['id']}")

    assert get_block_rule() is None


def test_screening_rules_are_off_by_default(report_spam, get_block_rule):
    report_spam(5)

    assert get_block_rule(**REVEALED) is None


@pytest.mark.parametrize(
    ("fields", "expected_rule"),
    [(WITHHELD, "withheld"), (REVEALED, "withheld"), ({}, None), ({"caller_id": "190"}, None)],
)
def test_withheld_rule_rejects_withheld_calls(subscriber, get_block_rule, fields, expected_rule):
    enable_preferences(subscriber, "reject_withheld")

    assert get_block_rule(**fields) == expected_rule


@pytest.mark.parametrize(
    ("prefix", "caller_id", "expected_rule"),
    [
        ("0844", "0844555012", "prefix"),
        ("0843", "+390843555012", "prefix"),
        ("+44", FOREIGN_NUMBER, "prefix"),
        ("0844", "+393330844123", None),
        ("+33", CALLER_NUMBER, None),
        ("19", "190", None),
    ],
)
def test_prefix_matches_the_start_of_the_number(
    subscriber, get_block_rule, prefix, caller_id, expected_rule
):
    block_prefix(subscriber, prefix)

    assert get_block_rule(caller_id=caller_id) == expected_rule


def test_attempt_is_attributed_to_the_longest_prefix(subscriber, telephony):
    block_prefix(subscriber, "+44")
    block_prefix(subscriber, "+4420")

    telephony.place_call(subscriber, caller_id=FOREIGN_NUMBER)

    entries = list_items(subscriber, "/blocked-prefixes")
    assert {entry["prefix"]: entry["blocked_count"] for entry in entries} == {"+44": 0, "+4420": 1}
    assert subscriber.list_calls()[0]["block_prefix"] == "+4420"


def test_caller_id_that_is_not_a_number_is_never_rejected(subscriber, get_block_rule):
    block_prefix(subscriber, "+44")

    assert get_block_rule(caller_id="+4412") is None


def test_prefix_of_another_account_is_ignored(create_subscriber, get_block_rule):
    block_prefix(create_subscriber(), "333")

    assert get_block_rule() is None


@pytest.mark.parametrize(
    ("report_count", "expected_rule"), [(4, None), (5, "known_spam"), (6, "known_spam")]
)
def test_known_spam_needs_five_reports(
    subscriber, report_spam, get_block_rule, report_count, expected_rule
):
    enable_preferences(subscriber, "reject_known_spam")

    report_spam(report_count)

    assert get_block_rule() == expected_rule


@pytest.mark.parametrize(
    ("reason", "is_verified", "status", "expected_rule"),
    [
        ("spam", True, SubscriptionStatus.GRACE, "known_spam"),
        ("spam", True, SubscriptionStatus.EXPIRED, None),
        ("spam", False, SubscriptionStatus.ACTIVE, None),
        ("harassment", True, SubscriptionStatus.ACTIVE, None),
    ],
)
def test_only_spam_blocks_of_verified_paying_accounts_are_reports(
    subscriber,
    create_subscriber,
    report_spam,
    get_block_rule,
    reason,
    is_verified,
    status,
    expected_rule,
):
    enable_preferences(subscriber, "reject_known_spam")
    report_spam(4)
    reporter = create_subscriber(forwarding_verified=is_verified)
    block_number(reporter, reason=reason)
    update_subscription(reporter, status=status)

    assert get_block_rule() == expected_rule


def test_known_spam_rejection_leaves_the_reporters_entries_unchanged(
    subscriber, create_subscriber, report_spam, get_block_rule
):
    enable_preferences(subscriber, "reject_known_spam")
    report_spam(4)
    reporter = create_subscriber()
    block_number(reporter)

    assert get_block_rule() == "known_spam"
    assert list_blocked_counts(reporter) == [0]


@pytest.mark.usefixtures("all_rules_match")
class TestKnownCallers:
    def test_group_member_passes(self, subscriber, get_block_rule):
        create_group(subscriber, numbers=[CALLER_NUMBER])

        assert get_block_rule(**REVEALED) is None

    def test_caller_with_a_greeting_passes(self, subscriber, get_block_rule):
        create_greeting(subscriber, "caller", target_number=CALLER_NUMBER)

        assert get_block_rule(**REVEALED) is None

    def test_rule_without_audio_gives_no_exemption(self, subscriber, get_block_rule):
        create_greeting_rule(subscriber, "caller", target_number=CALLER_NUMBER)

        assert get_block_rule(**REVEALED) == "prefix"

    def test_group_of_another_account_gives_no_exemption(self, create_subscriber, get_block_rule):
        create_group(create_subscriber(), numbers=[CALLER_NUMBER])

        assert get_block_rule(**REVEALED) == "prefix"

    def test_explicit_block_wins(self, subscriber, get_block_rule):
        create_group(subscriber, numbers=[CALLER_NUMBER])
        block_number(subscriber)

        assert get_block_rule(**REVEALED) == "number"
