"""What reaches a recording, and what stops it."""

import itertools
import re
import signal
import time

import pytest

from gateway.media.pcm import count_bytes, generate_silence
from tests.support.gateway.audio import (
    encode_g711,
    find_changed_frames,
    load_speech,
    quantize_audio,
)
from tests.support.gateway.media_peer import MediaPeer
from tests.support.gateway.rtp import RtpPacketizer
from tests.support.gateway.scenario import (
    create_sdp,
    exchange_invite,
    receive_bye,
    receive_response,
    send_request,
    stream_audio,
    wait_for_resume,
)
from tests.support.gateway.speech_call import SpeechCall, place_speech_call
from tests.support.polling import wait_until
from tests.support.ports import LOOPBACK_HOST


def test_60_s_message_is_complete_on_a_trunk_that_requires_return_rtp(gateway, telephony_server):
    speech = load_speech(duration_s=60)

    peer = place_speech_call(gateway.sip_port, SpeechCall(speech))

    times = [*(item.received_at for item in peer.received), time.monotonic()]
    assert max(later - earlier for earlier, later in itertools.pairwise(times)) < 10
    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))


def test_speech_attenuated_by_30_db_is_not_cut(gateway, telephony_server):
    speech = load_speech(duration_s=13, gain_db=-30)

    place_speech_call(gateway.sip_port, SpeechCall(speech))

    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))


@pytest.mark.parametrize("silence_s", [30, 0], ids=["silence", "no more RTP"])
def test_recording_stops_when_speech_ends_without_a_bye(gateway, telephony_server, silence_s):
    speech = load_speech(duration_s=5)
    call = SpeechCall(speech + generate_silence(silence_s), sends_bye=False)

    place_speech_call(gateway.sip_port, call)

    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))
    assert gateway.read_metric("recordings_total", stop_reason="silence") == 1


def test_recording_stops_at_the_maximum_duration(gateway, telephony_server, run_sipp):
    telephony_server.decision["max_duration_s"] = 3
    g711_audio = encode_g711(load_speech(duration_s=30))

    run_sipp(gateway, exchange_invite(), stream_audio(0), receive_bye(), g711_audio=g711_audio)

    assert len(telephony_server.wait_for_recording()) == count_bytes(duration_s=3)


def test_pound_key_stops_the_recording_on_the_negotiated_payload_type(gateway, start_sipp, peer):
    offer = create_sdp(peer.port, dtmf_payload_type=96)
    sipp = start_sipp(gateway, exchange_invite(offer), receive_bye())
    peer.wait_for_beep()

    peer.send_datagrams(RtpPacketizer().packetize_digit("#", payload_type=96))
    sipp.wait_for_success()

    assert gateway.read_metric("recordings_total", stop_reason="digit") == 1


@pytest.mark.parametrize("signal", ["#", "11"])
def test_pound_key_in_sip_info_stops_the_recording(gateway, start_sipp, peer, signal):
    headers = {"Content-Type": "application/dtmf-relay"}
    info = send_request("INFO", 2, f"Signal={signal}\nDuration=160", headers) + receive_response(
        200
    )
    invite = exchange_invite(create_sdp(peer.port))
    sipp = start_sipp(gateway, invite, wait_for_resume(), info, receive_bye())
    peer.wait_for_beep()

    sipp.resume_scenario()
    sipp.wait_for_success()

    assert gateway.read_metric("recordings_total", stop_reason="digit") == 1


@pytest.mark.usefixtures("recording_call")
def test_reordered_packets_are_stored_in_order(telephony_server, peer):
    speech = load_speech(duration_s=2)
    rtp = RtpPacketizer()
    datagrams = rtp.packetize_audio(speech)
    for index in range(5, len(datagrams) - 2, 5):
        datagrams[index], datagrams[index + 2] = datagrams[index + 2], datagrams[index]

    peer.send_datagrams(datagrams + rtp.packetize_digit("#"))

    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))


@pytest.mark.usefixtures("recording_call")
def test_lost_packets_change_only_their_own_frames(telephony_server, peer):
    speech = load_speech(duration_s=2)
    rtp = RtpPacketizer()
    lost_indexes = {20, 35, 36, 37, 60}
    datagrams = rtp.packetize_audio(speech)
    datagrams = [item for index, item in enumerate(datagrams) if index not in lost_indexes]

    peer.send_datagrams(datagrams + rtp.packetize_digit("#"))

    recording = telephony_server.wait_for_recording()
    assert find_changed_frames(quantize_audio(speech), recording) == lost_indexes


@pytest.mark.usefixtures("recording_call")
def test_audio_survives_a_stall_of_the_process(gateway, telephony_server, peer):
    speech = load_speech(duration_s=6)
    rtp = RtpPacketizer()

    gateway.process.send_signal(signal.SIGSTOP)
    peer.send_datagrams(rtp.packetize_audio(speech) + rtp.packetize_digit("#"))
    gateway.process.send_signal(signal.SIGCONT)

    assert telephony_server.wait_for_recording().startswith(quantize_audio(speech))


@pytest.mark.usefixtures("recording_call")
def test_rtp_from_outside_the_trunk_is_not_recorded(telephony_server, peer, exit_stack):
    outside_peer = exit_stack.enter_context(MediaPeer(host="127.0.0.2"))
    rtp = RtpPacketizer()

    outside_peer.send_datagrams(rtp.packetize_audio(load_speech(1)), peer.received[0].source)
    peer.send_datagrams(rtp.packetize_digit("#"))

    assert telephony_server.wait_for_end_event() == {"has_recording": False}
    assert outside_peer.received == []


def test_trunk_behind_nat_hears_audio_at_the_source_of_its_own(gateway, start_sipp, peer):
    offer = create_sdp(peer.port, host="127.0.0.2")
    answer = start_sipp(gateway, exchange_invite(offer), receive_bye()).wait_for_message("m=audio")
    gateway_address = (LOOPBACK_HOST, int(re.search(r"m=audio (\d+)", answer)[1]))

    peer.send_datagrams(RtpPacketizer().packetize_audio(load_speech(0.1)), gateway_address)

    assert wait_until(lambda: peer.received)[0].source == gateway_address
