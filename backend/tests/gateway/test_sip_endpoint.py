from dataclasses import asdict

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.schemas.telephony import InboundCall
from tests.gateway.builders import DEFAULT_HEADERS, build_request
from tests.gateway.memory_trunk import MemoryTrunk
from tests.support.gateway.scenario import create_sdp

pytestmark = pytest.mark.anyio

HEADER_NAMES = [
    *DEFAULT_HEADERS,
    *("CSeq", "Content-Length", "Content-Type", "Expires", "Max-Forwards", "Record-Route"),
    *("Diversion", "History-Info", "P-Asserted-Identity", "Privacy", "Remote-Party-ID"),
    *("Authorization", "Reason", "User-Agent"),
]
SIP_TOKENS = [
    *'<>"\\@;:,=?%[] \0',
    *("<sip:", "<tel:", "@trunk>", "+393335550123", "%00", "%ff", "9" * 400),
    *(";tag=", ";rport=", ";received=", ";lr", "SIP/2.0/UDP ", "multipart/mixed;boundary="),
]
ANY_BYTES = st.text(st.characters(codec="latin-1"), max_size=8)
HEADER_VALUES = st.lists(st.sampled_from(SIP_TOKENS) | ANY_BYTES, max_size=10).map("".join)
URI_VALUES = HEADER_VALUES.map("<sip:{}@trunk>;tag=1".format)


@settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=300,
    suppress_health_check=[HealthCheck.too_slow],
)
@given(st.dictionaries(st.sampled_from(HEADER_NAMES), HEADER_VALUES | URI_VALUES, max_size=3))
async def test_no_header_value_breaks_the_gateway_or_the_api_contract(headers):
    trunk = MemoryTrunk()

    trunk.send_message(build_request(headers=headers, body=create_sdp(port=4000)))
    trunk.send_message(build_request(headers={"Call-ID": "next-call"}))

    assert trunk.dialogs[-1].identity.provider_call_id == "next-call"
    for dialog in trunk.dialogs:
        InboundCall.model_validate(asdict(dialog.identity))
        dialog.decline_call()


@pytest.mark.parametrize(
    ("request_text", "status_code"),
    [
        (build_request(headers={"Contact": None}), 400),
        (build_request(headers={"Call-ID": ""}), 400),
        (build_request("SUBSCRIBE"), 405),
        (build_request(headers={"To": "<sip:gateway>;tag=from-before-a-restart"}), 481),
    ],
    ids=["no Contact", "empty Call-ID", "unsupported method", "unknown dialog"],
)
async def test_request_that_starts_no_call_gets_an_error(request_text, status_code):
    trunk = MemoryTrunk()

    trunk.send_message(request_text)

    assert trunk.received_messages[-1].startswith(f"SIP/2.0 {status_code}")
    assert trunk.dialogs == []


async def test_response_is_never_sent_outside_the_trunk():
    trunk = MemoryTrunk()
    via = f"{DEFAULT_HEADERS['Via']};received=127.0.0.2"

    trunk.send_message(build_request("OPTIONS", {"Via": via}))

    assert trunk.received_messages == []
