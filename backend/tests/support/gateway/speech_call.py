"""A caller who listens to the greeting, speaks Italian after the beep and hangs up.

From a shell: `python -m tests.support.gateway.speech_call SIP_PORT SERVICE_NUMBER`.
"""

import argparse
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from gateway.media.pcm import count_bytes
from tests.support.gateway import scenario
from tests.support.gateway.audio import PCMA, encode_g711, load_speech
from tests.support.gateway.media_peer import MediaPeer
from tests.support.gateway.sipp import Sipp

# SIPp streams from a thread that can lag behind its scenario on a loaded machine.
HANG_UP_DELAY_S = 1


@dataclass(frozen=True)
class SpeechCall:
    speech: bytes
    called_number: str = scenario.SERVICE_NUMBER
    caller_number: str = scenario.CALLER_NUMBER
    headers: dict[str, str] | None = None
    payload_type: int = PCMA
    sends_bye: bool = True


def create_speech_steps(call: SpeechCall) -> str:
    if not call.sends_bye:
        return scenario.stream_audio(0, call.payload_type) + scenario.receive_bye()
    duration_s = len(call.speech) / count_bytes(duration_s=1) + HANG_UP_DELAY_S
    return scenario.stream_audio(duration_s, call.payload_type) + scenario.send_bye()


@contextmanager
def start_speech_call(gateway_port: int, call: SpeechCall) -> Iterator[tuple[Sipp, MediaPeer]]:
    """Yield once the caller has heard the beep and begun to speak. Exit sends no BYE."""
    with MediaPeer() as peer:
        offer = scenario.create_sdp(peer.port, [call.payload_type])
        steps = [
            scenario.exchange_invite(offer, headers=call.headers),
            scenario.wait_for_resume(),
            create_speech_steps(call),
        ]
        with Sipp(
            gateway_port,
            steps,
            called_numbers=[call.called_number],
            caller_number=call.caller_number,
            g711_audio=encode_g711(call.speech, call.payload_type),
        ) as sipp:
            peer.wait_for_beep()
            sipp.resume_scenario()
            yield sipp, peer


def place_speech_call(gateway_port: int, call: SpeechCall) -> MediaPeer:
    """Run the whole call and return the peer that holds what the caller heard."""
    with start_speech_call(gateway_port, call) as (sipp, peer):
        sipp.wait_for_success()
    return peer


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Leave a message through a gateway on loopback.")
    parser.add_argument("sip_port", type=int)
    parser.add_argument("called_number")
    parser.add_argument("--caller-number", default=scenario.CALLER_NUMBER)
    parser.add_argument("--duration-s", type=float, default=5)
    arguments = parser.parse_args()
    speech = load_speech(arguments.duration_s)
    place_speech_call(
        arguments.sip_port, SpeechCall(speech, arguments.called_number, arguments.caller_number)
    )
