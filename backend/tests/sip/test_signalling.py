"""Call set-up and other transactions, as trunks really perform them."""

import pytest

from tests.support.gateway.scenario import (
    CALLER_NUMBER,
    SERVICE_NUMBER,
    create_sdp,
    exchange_invite,
    receive_final_response,
    receive_response,
    send_bye,
    send_request,
    wait_for_resume,
)
from tests.support.gateway.telephony_server import TELEPHONY_SECRET
from tests.support.polling import wait_until

INVITE = send_request("INVITE", body=create_sdp())


def test_retransmitted_invite_starts_one_call(gateway, telephony_server, start_sipp):
    telephony_server.decision_allowed.clear()
    sipp = start_sipp(gateway, INVITE, receive_response(100), exchange_invite(), send_bye())
    wait_until(lambda: len(sipp.list_received_messages("100 Trying")) >= 2)

    telephony_server.decision_allowed.set()
    sipp.wait_for_success()

    assert len(telephony_server.calls) == 1


def test_answer_is_retransmitted_until_the_ack_arrives(gateway, start_sipp):
    sipp = start_sipp(gateway, INVITE, receive_final_response(200), wait_for_resume())

    assert wait_until(lambda: len(sipp.list_received_messages("200 OK")) >= 3)


def test_cancel_before_the_decision_still_reports_the_missed_call(
    gateway, telephony_server, run_sipp
):
    telephony_server.decision_allowed.clear()
    cancel = [send_request("CANCEL"), receive_response(200), receive_response(487)]

    run_sipp(gateway, INVITE, receive_response(100), *cancel, send_request("ACK"))
    telephony_server.decision_allowed.set()

    assert telephony_server.wait_for_end_event() == {"has_recording": False}
    assert gateway.read_metric("active_calls") == 0


def test_options_lists_the_supported_methods(gateway, run_sipp):
    sipp = run_sipp(gateway, send_request("OPTIONS"), receive_response(200))

    assert "UPDATE" in sipp.wait_for_message("Allow:")


def test_bye_for_an_unknown_call_gets_481(gateway, start_sipp):
    sipp = start_sipp(gateway, send_request("BYE"), receive_response(481))

    assert sipp.wait_for_message("SIP/2.0 481")


def test_call_with_a_latin_1_display_name_is_answered(gateway, run_sipp):
    headers = {"From": '"Niccolò" <sip:[caller]@[local_ip]>;tag=1'}

    sipp = run_sipp(gateway, exchange_invite(headers=headers), send_bye())

    assert "Niccolò" in sipp.wait_for_message("200 OK")


def test_called_number_can_come_from_the_to_header(start_gateway, telephony_server, run_sipp):
    gateway = start_gateway(CALLED_NUMBER_SOURCE="to")
    headers = {"To": f"<sip:{SERVICE_NUMBER}@[remote_ip]>"}

    run_sipp(gateway, exchange_invite(headers=headers), send_bye(), called_numbers=["account"])

    assert telephony_server.calls[0]["called_number"] == SERVICE_NUMBER


def test_gateway_behind_nat_advertises_its_public_address(start_gateway, run_sipp):
    gateway = start_gateway(ADVERTISED_HOST="127.0.0.9", ADVERTISED_SIP_PORT=5090)

    answer = run_sipp(gateway, exchange_invite(), send_bye()).wait_for_message("200 OK")

    assert "Contact: <sip:127.0.0.9:5090>" in answer
    assert "c=IN IP4 127.0.0.9" in answer


def test_invite_from_outside_the_trunk_gets_no_response(gateway, telephony_server, start_sipp):
    sipp = start_sipp(gateway, exchange_invite(), host="127.0.0.2")

    wait_until(lambda: gateway.read_metric("untrusted_datagrams_total", protocol="sip"))

    assert sipp.list_received_messages() == []
    assert telephony_server.calls == []


@pytest.mark.parametrize(
    ("contact", "status_code"),
    [("<sip:[caller]@[local_ip]:>", 200), ("<sip:trunk@[local_ip]:x[caller]>", 400)],
    ids=["tolerated", "malformed"],
)
def test_log_holds_no_phone_number_or_secret(gateway, run_sipp, contact, status_code):
    run_sipp(gateway, exchange_invite(headers={"Contact": contact}, status_code=status_code))

    log = gateway.log_path.read_text()
    assert CALLER_NUMBER.removeprefix("+39") not in log
    assert SERVICE_NUMBER.removeprefix("+39") not in log
    assert TELEPHONY_SECRET not in log
