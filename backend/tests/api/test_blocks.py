from concurrent.futures import ThreadPoolExecutor

import pytest

from app.models import BlockedPrefix, BlockEntry
from app.services.row_limits import MAX_BLOCK_COUNT, MAX_BLOCKED_PREFIX_COUNT
from tests.support.caller_rules import (
    CALLER_NUMBER_FORMS,
    OTHER_NUMBER,
    block_number,
    block_prefix,
    generate_numbers,
    insert_owned_rows,
    list_items,
)
from tests.support.clients import CALLER_NUMBER, get_error


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        *[(number, CALLER_NUMBER) for number in CALLER_NUMBER_FORMS],
        ("02 5550 0911", "+390255500911"),
        ("3935550123", "+393935550123"),
        ("0844555012", "+390844555012"),
    ],
)
def test_blocked_number_is_stored_in_e164(subscriber, number, expected):
    block_number(subscriber, number)

    assert [entry["number_e164"] for entry in list_items(subscriber, "/blocks")] == [expected]


@pytest.mark.parametrize("number", CALLER_NUMBER_FORMS)
def test_second_form_of_a_blocked_number_is_refused(subscriber, number):
    block_number(subscriber, CALLER_NUMBER)

    assert get_error(block_number(subscriber, number)) == (409, "duplicate_number")


def test_concurrent_requests_create_one_entry(subscriber):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(block_number, [subscriber] * 4))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("number", ["", "190", "Marco", "+39"])
def test_invalid_number_is_refused(subscriber, number):
    assert get_error(block_number(subscriber, number)) == (422, "invalid_phone_number")


def test_blocks_are_listed_newest_first(subscriber, clock):
    older_entry = block_number(subscriber, CALLER_NUMBER).json
    clock.advance_time(minutes=1)
    newer_entry = block_number(subscriber, OTHER_NUMBER, "harassment").json

    assert list_items(subscriber, "/blocks") == [newer_entry, older_entry]


def test_blocks_are_filtered_by_number(subscriber):
    entry = block_number(subscriber, CALLER_NUMBER).json
    block_number(subscriber, OTHER_NUMBER)

    assert list_items(subscriber, "/blocks", number=CALLER_NUMBER) == [entry]


def test_block_count_is_limited(subscriber):
    numbers = generate_numbers(MAX_BLOCK_COUNT)
    entries = [{"number_e164": number, "reason": "spam"} for number in numbers]
    insert_owned_rows(subscriber, BlockEntry, entries)

    assert get_error(block_number(subscriber)) == (409, "limit_exceeded")


@pytest.mark.parametrize(
    ("text", "expected"), [("0844", ("+390844", None)), ("0044", ("+44", "Regno Unito"))]
)
def test_blocked_prefix_is_listed_with_its_country(subscriber, text, expected):
    block_prefix(subscriber, text)

    [entry] = list_items(subscriber, "/blocked-prefixes")
    assert (entry["prefix"], entry["country_name"]) == expected


def test_second_form_of_a_prefix_is_refused(subscriber):
    block_prefix(subscriber, "0844")

    assert get_error(block_prefix(subscriber, "+39 0844")) == (409, "duplicate_prefix")


def test_prefix_of_all_italian_numbers_is_refused(subscriber):
    assert get_error(block_prefix(subscriber, "+39")) == (422, "invalid_prefix")


def test_prefix_is_unblocked(subscriber):
    entry = block_prefix(subscriber, "0844").json

    subscriber.delete(f"/blocked-prefixes/{entry['id']}")

    assert list_items(subscriber, "/blocked-prefixes") == []


def test_prefix_count_is_limited(subscriber):
    entries = [{"prefix": f"+44{index}"} for index in range(MAX_BLOCKED_PREFIX_COUNT)]
    insert_owned_rows(subscriber, BlockedPrefix, entries)

    assert get_error(block_prefix(subscriber, "0844")) == (409, "limit_exceeded")


def test_countries_have_italian_names(subscriber):
    countries = subscriber.get("/countries").json["countries"]

    assert {"region": "DE", "name": "Germania", "prefix": "+49"} in countries
