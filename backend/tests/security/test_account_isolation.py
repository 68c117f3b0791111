import pytest

from app.core.audio_codec import encode_wav
from tests.security.routes import SUBSCRIBER_ROUTES
from tests.support.audio import create_tone
from tests.support.clients import CALLER_NUMBER, get_error

READ_ROUTES = [route for route in SUBSCRIBER_ROUTES if route.method == "GET"]
RESOURCE_ROUTES = [route for route in SUBSCRIBER_ROUTES if "<" in route.rule]


@pytest.fixture
def other_subscriber(create_subscriber):
    return create_subscriber()


def send_request(client, route, resource_ids):
    """Request `route` with the given resources in its path and in its body."""
    path = route.build_path(resource_ids)
    if route.rule.endswith("/audio"):
        return client.open(path, method=route.method, data=encode_wav(create_tone(1)))
    body = {
        "ids": [resource_ids["message_id"]],
        "kind": "group",
        "language": "it",
        "members": [{"number_e164": "+393335550199"}],
        "name": "Clienti",
        "read": True,
        "target_group_id": resource_ids["group_id"],
        "tts_text": "Pronto?",
    }
    return client.open(path, method=route.method, json=body)


def read_account(client, resource_ids):
    return {str(route): send_request(client, route, resource_ids).data for route in READ_ROUTES}


@pytest.mark.parametrize("route", RESOURCE_ROUTES, ids=str)
def test_resource_exists_only_for_its_owner(subscriber, other_subscriber, resource_ids, route):
    assert get_error(send_request(other_subscriber, route, resource_ids)) == (404, "not_found")
    assert send_request(subscriber, route, resource_ids).status_code < 300


def test_no_route_shows_data_of_another_account(subscriber, other_subscriber, resource_ids):
    private_values = [*resource_ids.values(), subscriber.email, CALLER_NUMBER]

    content = b"".join(read_account(other_subscriber, dict.fromkeys(resource_ids, "0")).values())

    assert [value for value in private_values if value.encode() in content] == []


def test_no_route_changes_data_of_another_account(subscriber, create_subscriber, resource_ids):
    expected_data = read_account(subscriber, resource_ids)

    for route in SUBSCRIBER_ROUTES:
        send_request(create_subscriber(), route, resource_ids)

    assert read_account(subscriber, resource_ids) == expected_data


def test_member_is_not_reachable_through_another_group(other_subscriber, resource_ids):
    group_id = other_subscriber.post("/groups", json={"name": "Amici"}).json["id"]

    response = other_subscriber.delete(f"/groups/{group_id}/members/{resource_ids['member_id']}")

    assert get_error(response) == (404, "not_found")


def test_caller_label_of_another_account_is_not_used(other_subscriber, telephony, resource_ids):
    telephony.place_call(other_subscriber)

    assert other_subscriber.list_calls()[0]["caller_label"] is None
