"""The workarounds that need a real call are tested in tests/sip/test_negotiation.py."""

import asyncio
import re

import pytest
from sippy.CCEvents import CCEventConnect
from sippy.Time.Timeout import Timeout

from gateway.sip.sippy_workarounds import run_timers
from tests.gateway.builders import DEFAULT_HEADERS, build_request
from tests.gateway.memory_trunk import MemoryTrunk
from tests.support.gateway.scenario import CALLER_NUMBER, SERVICE_NUMBER, create_sdp

pytestmark = pytest.mark.anyio


@pytest.fixture
def trunk():
    return MemoryTrunk()


def connect_call(trunk, headers=None):
    trunk.send_message(build_request(headers=headers))
    (dialog,) = trunk.dialogs
    dialog.user_agent.recvEvent(CCEventConnect((200, "OK", None)))
    return dialog


@pytest.mark.parametrize("name", ["Niccolò".encode("latin-1"), "Åsa Città 😅".encode()])
async def test_display_name_in_any_encoding_is_echoed_byte_for_byte(trunk, name):
    from_header = f'"{name.decode("latin-1")}, M" <sip:190@trunk>;tag=1'

    connect_call(trunk, {"From": from_header})

    assert f"From: {from_header}\r\n" in trunk.received_messages[-1]


@pytest.mark.parametrize(
    ("content_type", "preamble"),
    [
        ("multipart/mixed;boundary=part", ""),
        ("multipart/mixed; boundary=part", ""),
        ('multipart/mixed;boundary="part"', ""),
        ("multipart/mixed;boundary=part", "\r\n"),
    ],
    ids=["plain", "space", "quoted boundary", "preamble"],
)
async def test_sdp_is_found_beside_a_binary_isup_part(trunk, content_type, preamble):
    body = (
        f"{preamble}--part\r\nContent-Type: application/isup\r\n\r\n\x01\x85\xff\x00\r\n"
        f"--part\r\nContent-Type: application/sdp\r\n\r\n{create_sdp(port=4000)}\r\n--part--\r\n"
    )

    trunk.send_message(build_request(headers={"Content-Type": content_type}, body=body))

    assert len(trunk.dialogs) == 1


async def test_tel_request_uri_with_a_flag_parameter_gives_the_called_number(trunk):
    request_uri = f"tel:{SERVICE_NUMBER};npdi"

    trunk.send_message(build_request().replace(f"sip:{SERVICE_NUMBER}@gateway", request_uri, 1))

    assert [dialog.identity.called_number for dialog in trunk.dialogs] == [SERVICE_NUMBER]


@pytest.mark.parametrize(
    ("header_name", "value", "expected_value"),
    [
        ("From", "<tel:190;phone-context=+39>;tag=1", "<tel:190;phone-context=+39>;tag=1"),
        ("From", f"tel:{CALLER_NUMBER};tag=1", f"<tel:{CALLER_NUMBER}>;tag=1"),
        ("To", f"<tel:{SERVICE_NUMBER};npdi>", f"<tel:{SERVICE_NUMBER};npdi>"),
        ("To", f"tel:{SERVICE_NUMBER}", f"<tel:{SERVICE_NUMBER}>"),
    ],
)
async def test_answer_echoes_a_tel_uri(trunk, header_name, value, expected_value):
    connect_call(trunk, {header_name: value})

    assert f"{header_name}: {expected_value}" in trunk.received_messages[-1]


@pytest.mark.parametrize("separator", [",", "\r\nVia: "], ids=["one header", "two headers"])
async def test_answer_echoes_via_entries_with_a_quoted_comma(trunk, separator):
    entries = [f'{DEFAULT_HEADERS["Via"]}-{index};oc;oc-algo="loss,rate"' for index in range(2)]

    connect_call(trunk, {"Via": separator.join(entries)})

    assert re.findall(r"Via: (.*)\r\n", trunk.received_messages[-1]) == entries


async def test_contact_has_no_display_name(trunk):
    connect_call(trunk)

    assert "Contact: <sip:127.0.0.1>\r\n" in trunk.received_messages[-1]


@pytest.mark.parametrize("contact", ["<sip:127.0.0.1;transport=UDP>", "<sip:sbc.invalid>"])
async def test_bye_goes_to_the_sender_of_the_invite(trunk, contact):
    dialog = connect_call(trunk, {"Contact": contact})

    dialog.hang_up()

    assert trunk.received_messages[-1].startswith(f"BYE {contact.strip('<>')} SIP/2.0")


@pytest.mark.parametrize(
    "headers", [{"Via": None}, {"From": f"<sip:{CALLER_NUMBER}@trunk:>;tag=1"}]
)
async def test_parser_diagnostics_quote_no_phone_number(trunk, capfd, headers):
    trunk.send_message(build_request(headers=headers))

    assert CALLER_NUMBER not in "".join(capfd.readouterr())


async def test_timers_run_on_the_asyncio_loop():
    has_fired = asyncio.Event()
    Timeout(has_fired.set, 0.01)

    timers = asyncio.create_task(run_timers())

    assert await asyncio.wait_for(has_fired.wait(), timeout=30)
    timers.cancel()
