"""Plan checks, ownership and live events of the greeting, group and block endpoints."""

import pytest

from app.core.audio_codec import encode_wav
from app.core.enums import Plan, SubscriptionStatus
from tests.support.audio import create_tone
from tests.support.caller_rules import (
    OTHER_NUMBER,
    block_number,
    block_prefix,
    create_group_greeting,
    list_items,
    list_members,
    update_subscription,
)
from tests.support.clients import get_error

TEXT_BODY = {"json": {"tts_text": "Ciao", "language": "it"}}
PREMIUM_EDITS = {
    "POST /greetings": {"json": {"kind": "default"}},
    "POST /greetings/preview": TEXT_BODY,
    "PUT /greetings/{greeting}/text": TEXT_BODY,
    "PUT /greetings/{greeting}/audio": {"data": encode_wav(create_tone(1))},
}
BASIC_EDITS = {
    "DELETE /greetings/{greeting}": {},
    "POST /groups": {"json": {"name": "Amici"}},
    "PATCH /groups/{group}": {"json": {"name": "Amici"}},
    "DELETE /groups/{group}": {},
    "POST /groups/{group}/members": {"json": {"members": [{"number_e164": OTHER_NUMBER}]}},
    "DELETE /groups/{group}/members/{member}": {},
    "POST /blocks": {"json": {"number_e164": OTHER_NUMBER, "reason": "other"}},
    "DELETE /blocks/{block}": {},
    "POST /blocked-prefixes": {"json": {"prefix": "0843"}},
    "DELETE /blocked-prefixes/{prefix}": {},
}
EDITS = PREMIUM_EDITS | BASIC_EDITS
ROW_READS = ["GET /greetings/{greeting}/audio", "GET /groups/{group}/members"]
LIST_PATHS = ["/greetings", "/groups", "/blocks", "/blocked-prefixes"]


@pytest.fixture
def row_ids(subscriber):
    greeting = create_group_greeting(subscriber)
    return {
        "greeting": greeting["id"],
        "group": greeting["target_group_id"],
        "member": list_members(subscriber, greeting["target_group_id"])[0]["id"],
        "block": block_number(subscriber).json["id"],
        "prefix": block_prefix(subscriber, "0844").json["id"],
    }


def send_request(client, endpoint, row_ids):
    method, path = endpoint.format(**row_ids).split()
    return client.open(path, method=method, **EDITS.get(endpoint, {}))


@pytest.mark.parametrize("endpoint", PREMIUM_EDITS)
def test_basic_plan_cannot_edit_greetings(subscriber, row_ids, endpoint):
    update_subscription(subscriber, plan=Plan.BASIC_YEAR)

    assert get_error(send_request(subscriber, endpoint, row_ids)) == (403, "premium_required")


@pytest.mark.parametrize("endpoint", BASIC_EDITS)
def test_basic_plan_in_grace_can_make_every_other_edit(subscriber, row_ids, endpoint):
    update_subscription(subscriber, plan=Plan.BASIC_YEAR, status=SubscriptionStatus.GRACE)

    assert send_request(subscriber, endpoint, row_ids).status_code in (200, 201, 204)


@pytest.mark.parametrize("endpoint", EDITS)
def test_expired_account_cannot_edit(subscriber, row_ids, endpoint):
    update_subscription(subscriber, status=SubscriptionStatus.EXPIRED)

    assert get_error(send_request(subscriber, endpoint, row_ids)) == (403, "subscription_expired")


@pytest.mark.parametrize("endpoint", [*ROW_READS, *(f"GET {path}" for path in LIST_PATHS)])
def test_expired_account_can_read(subscriber, row_ids, endpoint):
    update_subscription(subscriber, status=SubscriptionStatus.EXPIRED)

    assert send_request(subscriber, endpoint, row_ids).status_code == 200


@pytest.mark.parametrize("endpoint", [*ROW_READS, *(edit for edit in EDITS if "{" in edit)])
def test_row_of_another_account_is_not_found(create_subscriber, row_ids, endpoint):
    assert get_error(send_request(create_subscriber(), endpoint, row_ids)) == (404, "not_found")


@pytest.mark.usefixtures("row_ids")
@pytest.mark.parametrize("path", LIST_PATHS)
def test_rows_of_another_account_are_unlisted(create_subscriber, path):
    assert list_items(create_subscriber(), path) == []


@pytest.mark.parametrize(
    ("endpoint", "expected_resources"),
    [
        ("PUT /greetings/{greeting}/text", {"greetings", "groups"}),
        ("PUT /greetings/{greeting}/audio", {"greetings", "groups"}),
        ("DELETE /greetings/{greeting}", {"greetings", "groups"}),
        ("POST /groups", {"groups"}),
        ("PATCH /groups/{group}", {"groups"}),
        ("DELETE /groups/{group}", {"groups", "greetings", "messages", "calls"}),
        ("POST /groups/{group}/members", {"groups", "messages", "calls"}),
        ("DELETE /groups/{group}/members/{member}", {"groups", "messages", "calls"}),
        ("POST /blocks", {"blocks"}),
        ("DELETE /blocks/{block}", {"blocks"}),
        ("POST /blocked-prefixes", {"blocks"}),
        ("DELETE /blocked-prefixes/{prefix}", {"blocks"}),
    ],
)
def test_edit_publishes_a_change(subscriber, row_ids, integrations, endpoint, expected_resources):
    changed_resources = integrations.event_publisher.changed_resources
    changed_resources.clear()

    send_request(subscriber, endpoint, row_ids)

    assert set(changed_resources) == expected_resources
