import pytest

from app.models import Group
from app.services.row_limits import MAX_GROUP_COUNT
from tests.support.caller_rules import (
    OTHER_NUMBER,
    create_group,
    create_group_greeting,
    insert_owned_rows,
    list_items,
)
from tests.support.clients import CALLER_NUMBER, get_error


def list_group_names(subscriber, **query):
    return [group["name"] for group in list_items(subscriber, "/groups", **query)]


@pytest.mark.parametrize(
    ("name", "expected"),
    [("  Amici \n del\u00a0mare ", "Amici del mare"), ("<b>%_🎉", "<b>%_🎉"), ("è" * 40, "è" * 40)],
)
def test_name_is_stored_with_single_spaces(subscriber, name, expected):
    create_group(subscriber, name)

    assert list_group_names(subscriber) == [expected]


@pytest.mark.parametrize("name", ["", "   ", "\x1f", "a" * 41, "a\x00"])
def test_invalid_name_is_refused(subscriber, name):
    assert get_error(subscriber.post("/groups", json={"name": name})) == (422, "validation_failed")


def test_name_is_unique_ignoring_case(subscriber):
    create_group(subscriber, "Famiglia")

    response = subscriber.post("/groups", json={"name": " FAMIGLIA"})

    assert get_error(response) == (409, "duplicate_group_name")


def test_another_account_can_use_the_same_name(subscriber, create_subscriber):
    create_group(create_subscriber(), "Famiglia")

    assert subscriber.post("/groups", json={"name": "Famiglia"}).status_code == 201


@pytest.mark.parametrize("name", ["Parenti", "FAMIGLIA"])
def test_group_is_renamed(subscriber, name):
    group = create_group(subscriber, "Famiglia")

    subscriber.patch(f"/groups/{group['id']}", json={"name": name})

    assert list_group_names(subscriber) == [name]


def test_renaming_to_the_name_of_another_group_is_refused(subscriber):
    create_group(subscriber, "Famiglia")
    group = create_group(subscriber, "Clienti")

    response = subscriber.patch(f"/groups/{group['id']}", json={"name": "famiglia"})

    assert get_error(response) == (409, "duplicate_group_name")


def test_group_reports_its_member_count_and_greeting(subscriber):
    greeting = create_group_greeting(subscriber, numbers=[CALLER_NUMBER, OTHER_NUMBER])

    [group] = list_items(subscriber, "/groups")

    assert (group["member_count"], group["greeting_id"]) == (2, greeting["id"])


@pytest.mark.parametrize(("number", "expected"), [("333 555 0123", ["Famiglia"]), ("190", [])])
def test_groups_are_filtered_by_member_number(subscriber, number, expected):
    create_group(subscriber, "Famiglia", [CALLER_NUMBER, OTHER_NUMBER])
    create_group(subscriber, "Clienti", [OTHER_NUMBER])

    assert list_group_names(subscriber, number=number) == expected


def test_deleting_a_group_deletes_its_greeting(subscriber):
    greeting = create_group_greeting(subscriber)

    subscriber.delete(f"/groups/{greeting['target_group_id']}")

    assert list_group_names(subscriber) == []
    assert list_items(subscriber, "/greetings") == []


def test_group_count_is_limited(subscriber):
    insert_owned_rows(subscriber, Group, [{"name": str(index)} for index in range(MAX_GROUP_COUNT)])

    assert get_error(subscriber.post("/groups", json={"name": "Amici"})) == (409, "limit_exceeded")
