"""SDP offers and answers, at the start of a call and during it."""

import pytest

from tests.support.gateway.audio import PCMU, load_speech, quantize_audio
from tests.support.gateway.media_peer import MediaPeer
from tests.support.gateway.rtp import RtpPacketizer
from tests.support.gateway.scenario import (
    create_sdp,
    exchange_invite,
    receive_bye,
    receive_response,
    send_bye,
    send_request,
    wait_for_resume,
)
from tests.support.gateway.telephony_server import PROMPT
from tests.support.polling import wait_until

G729 = 18


def exchange_update(offer=""):
    return send_request("UPDATE", 2, offer) + receive_response(200)


def test_offer_without_g711_gets_488_and_stores_no_call(gateway, telephony_server, run_sipp):
    run_sipp(gateway, exchange_invite(create_sdp(payload_types=[G729]), status_code=488))

    assert telephony_server.calls == []
    assert gateway.read_metric("refused_calls_total", reason="unsupported_media") == 1


def test_invite_without_sdp_is_negotiated_in_the_ack(gateway, start_sipp, peer):
    answer = create_sdp(peer.port, [PCMU])

    sipp = start_sipp(gateway, exchange_invite(offer="", answer=answer), receive_bye())
    peer.wait_for_beep()

    assert "RTP/AVP 8 0 101" in sipp.wait_for_message("200 OK")
    assert peer.has_received(PROMPT)
    assert {item.packet.payload_type for item in peer.received} == {PCMU}


@pytest.mark.parametrize("answer", ["", create_sdp(payload_types=[G729])], ids=["none", "G729"])
def test_ack_without_a_usable_answer_ends_the_call(gateway, telephony_server, run_sipp, answer):
    run_sipp(gateway, exchange_invite(offer="", answer=answer), receive_bye())

    assert gateway.list_log_events("answer_unsupported")
    assert telephony_server.wait_for_end_event() == {"has_recording": False}


@pytest.mark.parametrize(
    "renegotiate",
    [
        lambda sdp: exchange_invite(sdp, sequence_number=2),
        lambda sdp: exchange_invite(offer="", answer=sdp, sequence_number=2),
        exchange_update,
    ],
    ids=["re-INVITE", "re-INVITE without SDP", "UPDATE"],
)
def test_message_survives_a_change_of_address_and_codec(
    gateway, telephony_server, start_sipp, peer, exit_stack, renegotiate
):
    speech = load_speech(duration_s=1)
    new_peer = exit_stack.enter_context(MediaPeer())
    update = renegotiate(create_sdp(new_peer.port, [PCMU]))
    invite = exchange_invite(create_sdp(peer.port))
    sipp = start_sipp(gateway, invite, wait_for_resume(), update, receive_bye())
    peer.wait_for_beep()
    peer.send_datagrams(RtpPacketizer().packetize_audio(speech))

    sipp.resume_scenario()
    wait_until(lambda: new_peer.received)
    rtp = RtpPacketizer(ssrc=2)
    new_peer.send_datagrams(rtp.packetize_audio(speech, PCMU) + rtp.packetize_digit("#"))

    expected_audio = quantize_audio(speech) + quantize_audio(speech, PCMU)
    assert telephony_server.wait_for_recording().startswith(expected_audio)
    assert new_peer.received[0].packet.payload_type == PCMU


def test_update_without_sdp_refreshes_the_session(gateway, run_sipp):
    sipp = run_sipp(gateway, exchange_invite(), exchange_update(), send_bye(3))

    assert "Content-Length: 0" in sipp.wait_for_message("CSeq: 2 UPDATE")


@pytest.mark.parametrize(
    "refused_request",
    [
        exchange_invite(create_sdp(payload_types=[G729]), status_code=488, sequence_number=2),
        send_request("REFER", 2, headers={"Refer-To": "<sip:a@[local_ip]>"})
        + receive_response(501),
    ],
    ids=["re-INVITE without G.711", "REFER"],
)
def test_refused_request_leaves_the_call_running(gateway, run_sipp, peer, refused_request):
    run_sipp(gateway, exchange_invite(create_sdp(peer.port)), refused_request)

    peer.wait_for_beep()

    assert peer.has_received(PROMPT)
