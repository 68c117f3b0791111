from contextlib import ExitStack

import pytest

from gateway.media.pcm import encode_wav
from tests.support.gateway.audio import load_speech
from tests.support.gateway.media_peer import MediaPeer
from tests.support.gateway.process import GatewayProcess
from tests.support.gateway.scenario import create_sdp, exchange_invite, receive_bye
from tests.support.gateway.sipp import Sipp
from tests.support.gateway.telephony_server import TELEPHONY_SECRET, TelephonyServer


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def telephony_server(exit_stack):
    return exit_stack.enter_context(TelephonyServer())


@pytest.fixture
def long_greeting(telephony_server):
    """Keep a silent call in progress for the whole test, even on a slow machine."""
    telephony_server.prompts["greeting"] = encode_wav(load_speech(duration_s=60))


@pytest.fixture
def start_gateway(exit_stack, telephony_server, tmp_path):
    """Start gateways with extra settings. An exception in their logs fails the test."""
    gateways = []

    def start(**settings):
        gateways.append(
            GatewayProcess(telephony_server.url, TELEPHONY_SECRET, tmp_path, **settings)
        )
        return exit_stack.enter_context(gateways[-1])

    yield start
    for gateway in gateways:
        assert "Traceback" not in gateway.log_path.read_text()


@pytest.fixture
def gateway(start_gateway):
    return start_gateway()


@pytest.fixture
def start_sipp(exit_stack):
    def start(gateway, *steps, **options):
        return exit_stack.enter_context(Sipp(gateway.sip_port, steps, **options))

    return start


@pytest.fixture
def run_sipp(start_sipp):
    """Run a scenario to its end. Any message that it does not expect fails the test."""

    def run(gateway, *steps, **options):
        sipp = start_sipp(gateway, *steps, **options)
        sipp.wait_for_success()
        return sipp

    return run


@pytest.fixture
def peer(exit_stack):
    return exit_stack.enter_context(MediaPeer())


@pytest.fixture
def recording_call(gateway, start_sipp, peer):
    """A call that is past the beep and waits for the gateway to hang up."""
    sipp = start_sipp(gateway, exchange_invite(create_sdp(peer.port)), receive_bye())
    peer.wait_for_beep()
    return sipp
