import pytest

from gateway.sip.identity import CallIdentity
from tests.gateway.builders import build_request
from tests.gateway.memory_trunk import MemoryTrunk
from tests.support.gateway.scenario import CALLER_NUMBER, SERVICE_NUMBER

pytestmark = pytest.mark.anyio


def read_identity(headers):
    trunk = MemoryTrunk()
    trunk.send_message(build_request(headers=headers))
    return trunk.dialogs[0].identity


async def test_plain_invite_has_only_a_caller_and_a_called_number():
    assert read_identity({}) == CallIdentity(
        provider_call_id="call-1@trunk",
        called_number=SERVICE_NUMBER,
        caller_id=CALLER_NUMBER,
        asserted_identity=None,
        privacy=False,
        diverting_numbers=[],
    )


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ('"Anonymous" <sip:Anonymous@anonymous.invalid>', "Anonymous"),
        ("<sip:trunk.example>", None),
        ("sip:190@trunk", "190"),
        ("<tel:+393335550123>", "+393335550123"),
        ('"Rossi, M" <sip:%2B393335550123;cpc=ordinary@trunk;user=phone>', "+393335550123"),
        ("<sip:333%00555@trunk>", "333555"),
        (f"<sip:{'1' * 200}@trunk>", "1" * 128),
    ],
)
async def test_caller_id_is_the_user_of_the_from_header(address, expected):
    assert read_identity({"From": f"{address};tag=1"}).caller_id == expected


@pytest.mark.parametrize(
    "headers",
    [
        {"P-Asserted-Identity": "<sip:+393475550111@trunk;user=phone>"},
        {"P-Asserted-Identity": "tel:+393475550111;npdi"},
        {"P-Asserted-Identity": '"Rossi, M" <sip:rossi@trunk>, <tel:+393475550111>'},
        {"P-Asserted-Identity": '"<tel:+390000>" <tel:+393475550111>'},
        {"Remote-Party-ID": "<sip:+393475550111@trunk>;party=calling"},
        {"Remote-Party-ID": "<sip:190@trunk>;party=called, <sip:+393475550111@trunk>"},
        {"Remote-Party-ID": "<sip:190@trunk>", "P-Asserted-Identity": "<tel:+393475550111>"},
    ],
)
async def test_asserted_identity_is_the_number_that_the_network_supplies(headers):
    assert read_identity(headers).asserted_identity == "+393475550111"


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({"Privacy": "id"}, True),
        ({"privacy": "critical; ID"}, True),
        ({"Privacy": "user"}, True),
        ({"Privacy": "none"}, False),
        ({"Privacy": "history"}, False),
        ({"Remote-Party-ID": "<sip:3475550111@trunk>;screen=yes;privacy=full"}, True),
        ({"Remote-Party-ID": '"M" <sip:3475550111@trunk>;privacy="uri"'}, True),
        ({"Remote-Party-ID": "<sip:3475550111@trunk>;privacy=off"}, False),
        ({"Remote-Party-ID": "<sip:3475550111@trunk>;privacy=name"}, False),
        ({"Diversion": "<sip:3335550100@trunk>;privacy=full"}, False),
    ],
)
async def test_privacy_means_that_the_callers_number_is_restricted(headers, expected):
    assert read_identity(headers).privacy is expected


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        (
            {
                "Diversion": '"Rossi, M"<sip:3335550100@h>;reason=USER-BUSY,'
                "<tel:+390655500100>;reason=unconditional"
            },
            ["3335550100", "+390655500100"],
        ),
        ({"Diversion": "<sip:1@h>", "diversion": "<sip:2@h>"}, ["1", "2"]),
        ({"Diversion": "<broken, <sip:h>, <sip:2@h>"}, ["2"]),
        (
            {"History-Info": "<sip:1@h?Reason=SIP%3Bcause%3D486>;index=1, <sip:2@h>;index=1.1"},
            ["2", "1"],
        ),
        ({"Diversion": "<sip:1@h>", "History-Info": "<sip:1@h>;index=1"}, ["1"]),
        (
            {"Diversion": ",".join(f"<tel:{number}>" for number in range(30))},
            [str(number) for number in range(20)],
        ),
    ],
)
async def test_diverting_numbers_are_listed_newest_first(headers, expected):
    assert read_identity(headers).diverting_numbers == expected


async def test_call_ids_beyond_the_api_limit_stay_distinct():
    first, second = (read_identity({"Call-ID": "x" * 300 + suffix}) for suffix in "12")

    assert first.provider_call_id != second.provider_call_id
    assert len(first.provider_call_id) <= 255
