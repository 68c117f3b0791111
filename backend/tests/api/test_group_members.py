import pytest

from app.services.row_limits import MAX_GROUP_MEMBER_COUNT
from tests.support.caller_rules import (
    CALLER_NUMBER_FORMS,
    OTHER_NUMBER,
    add_members,
    create_greeting,
    create_group,
    create_group_greeting,
    generate_numbers,
    list_members,
)
from tests.support.clients import CALLER_NUMBER, get_error


@pytest.fixture
def group(subscriber):
    return create_group(subscriber)


def list_numbers(subscriber, group):
    return [member["number_e164"] for member in list_members(subscriber, group["id"])]


@pytest.mark.parametrize("number", CALLER_NUMBER_FORMS)
def test_member_number_is_normalized(subscriber, group, number):
    add_members(subscriber, group, [number])

    assert list_numbers(subscriber, group) == [CALLER_NUMBER]


@pytest.mark.parametrize("number", CALLER_NUMBER_FORMS)
def test_second_form_of_a_member_number_is_refused(subscriber, group, number):
    add_members(subscriber, group, [CALLER_NUMBER])

    assert get_error(add_members(subscriber, group, [number])) == (409, "duplicate_number")


def test_selection_with_new_numbers_skips_its_duplicates(subscriber, group):
    add_members(subscriber, group, [CALLER_NUMBER])

    response = add_members(subscriber, group, [CALLER_NUMBER, OTHER_NUMBER, OTHER_NUMBER])

    assert response.json == {"added_count": 1, "duplicate_count": 2}


def test_invalid_number_refuses_the_whole_selection(subscriber, group):
    response = add_members(subscriber, group, [CALLER_NUMBER, "*123#"])

    assert get_error(response) == (422, "invalid_phone_number")
    assert list_numbers(subscriber, group) == []


def test_error_names_each_invalid_number(subscriber, group):
    response = add_members(subscriber, group, ["190", CALLER_NUMBER, ""])

    fields = [detail["field"] for detail in response.json["error"]["details"]]
    assert fields == ["members.0.number_e164", "members.2.number_e164"]


@pytest.mark.parametrize(("label", "expected"), [(" Papà ", "Papà"), (" ", None), (None, None)])
def test_label_is_trimmed(subscriber, group, label, expected):
    add_members(subscriber, group, [CALLER_NUMBER], label)

    assert list_members(subscriber, group["id"])[0]["label"] == expected


def test_five_thousand_contacts_are_added_in_one_request(subscriber, group):
    response = add_members(subscriber, group, generate_numbers(5000), "Maria Grazia D’Alessandro")

    assert response.json == {"added_count": 5000, "duplicate_count": 0}


def test_pages_keep_the_order_of_the_selection(subscriber, group):
    numbers = generate_numbers(250)
    add_members(subscriber, group, numbers)
    path = f"/groups/{group['id']}/members"

    first_page = subscriber.get(path).json
    second_page = subscriber.get(path, query_string={"cursor": first_page["next_cursor"]}).json

    assert [item["number_e164"] for item in first_page["items"] + second_page["items"]] == numbers


def test_member_count_is_limited_across_groups(subscriber, group):
    for name in ("Clienti", "Fornitori"):
        create_group(subscriber, name, generate_numbers(MAX_GROUP_MEMBER_COUNT // 2))

    assert get_error(add_members(subscriber, group, [CALLER_NUMBER])) == (409, "limit_exceeded")


def test_member_lists_its_greetings_in_order_of_precedence(subscriber, clock):
    older_greeting = create_group_greeting(subscriber, "Famiglia")
    clock.advance_time(minutes=1)
    newer_greeting = create_group_greeting(subscriber, "Clienti", [CALLER_NUMBER, OTHER_NUMBER])
    caller_greeting = create_greeting(subscriber, "caller", target_number=CALLER_NUMBER)

    members = list_members(subscriber, newer_greeting["target_group_id"])

    assert [[greeting["id"] for greeting in member["greetings"]] for member in members] == [
        [caller_greeting["id"], older_greeting["id"], newer_greeting["id"]],
        [newer_greeting["id"]],
    ]


def test_member_is_removed(subscriber, group):
    add_members(subscriber, group, [CALLER_NUMBER, OTHER_NUMBER])
    member = list_members(subscriber, group["id"])[0]

    subscriber.delete(f"/groups/{group['id']}/members/{member['id']}")

    assert list_numbers(subscriber, group) == [OTHER_NUMBER]


def test_member_cannot_be_removed_through_another_group(subscriber, group, create_subscriber):
    owner = create_subscriber()
    [member] = list_members(owner, create_group(owner, numbers=[CALLER_NUMBER])["id"])

    response = subscriber.delete(f"/groups/{group['id']}/members/{member['id']}")

    assert get_error(response) == (404, "not_found")
