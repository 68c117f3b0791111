import pytest

from tests.support.clients import CALLER_NUMBER


@pytest.fixture
def resource_ids(subscriber, telephony, run_jobs):
    """Give `subscriber` one of each resource, and return the ids by route parameter."""

    def create_resource(path, **body):
        return subscriber.post(path, json=body).json["id"]

    call_id = telephony.place_call(subscriber)["call_id"]
    run_jobs()
    group_id = create_resource("/groups", name="Famiglia")
    members_path = f"/groups/{group_id}/members"
    subscriber.post(
        members_path, json={"members": [{"number_e164": CALLER_NUMBER, "label": "Marco"}]}
    )
    greeting_id = create_resource("/greetings", kind="group", target_group_id=group_id)
    subscriber.put(f"/greetings/{greeting_id}/text", json={"tts_text": "Ciao!", "language": "it"})
    return {
        "block_id": create_resource("/blocks", number_e164="+390255500911", reason="spam"),
        "call_id": call_id,
        "greeting_id": greeting_id,
        "group_id": group_id,
        "member_id": subscriber.get(members_path).json["items"][0]["id"],
        "message_id": subscriber.list_messages()[0]["id"],
        "prefix_id": create_resource("/blocked-prefixes", prefix="0844"),
    }
