"""Places a call through the telephony endpoints, as the SIP gateway would."""

from enum import StrEnum, auto
from typing import Any
from uuid import uuid4

import requests

from app.core.audio_codec import encode_wav
from app.core.caller_identity import CallerIdentity
from app.core.enums import CallAction
from app.core.errors import ConflictError, ErrorCode
from app.models import Profile
from app.schemas.telephony import CallDecision, InboundCall
from dev import sample_calls
from dev.scripts import Script, synthesize_script
from dev.settings import settings

REQUEST_TIMEOUT_S = 30


class Scenario(StrEnum):
    KNOWN = auto()
    WITHHELD = auto()
    REVEALED = auto()
    ABROAD = auto()
    HANG_UP = auto()
    SETUP_TEST = auto()


def simulate_call(profile: Profile, scenario: Scenario, caller_number: str | None) -> CallDecision:
    """`caller_number` replaces the number of the scenario's caller."""
    if profile.service_number is None:
        raise ConflictError(ErrorCode.LINE_NOT_READY, "the account has no service_number")
    caller, script = {
        Scenario.KNOWN: (sample_calls.MARCO, Script.GARAGE),
        Scenario.WITHHELD: (sample_calls.WITHHELD, Script.COURIER),
        Scenario.REVEALED: (sample_calls.REVEALED, Script.DENTIST),
        Scenario.ABROAD: (sample_calls.EMILY, Script.LONDON_VISIT),
        Scenario.HANG_UP: (sample_calls.SARA, None),
        Scenario.SETUP_TEST: (CallerIdentity(profile.phone_e164), None),
    }[scenario]
    inbound_call = InboundCall(
        provider_call_id=f"simulated-{uuid4()}",
        called_number=profile.service_number,
        caller_id=caller_number or caller.number,
        privacy=caller.is_withheld,
        diverting_numbers=[profile.phone_e164 or ""],
    )
    response = _send_request("POST", "/calls", json=inbound_call.model_dump())
    decision = CallDecision.model_validate_json(response.content)
    if decision.call_id:
        _finish_call(decision, script if decision.action is CallAction.RECORD else None)
    return decision


def _finish_call(decision: CallDecision, script: Script | None) -> None:
    call_path = f"/calls/{decision.call_id}"
    if script:
        _send_request("PUT", f"{call_path}/recording", data=encode_wav(synthesize_script(script)))
    _send_request("POST", f"{call_path}/end", json={"has_recording": script is not None})


def _send_request(method: str, path: str, **body: Any) -> requests.Response:
    response = requests.request(
        method,
        f"{settings.api_url}/telephony{path}",
        headers={"Authorization": f"Bearer {settings.telephony_secret.get_secret_value()}"},
        timeout=REQUEST_TIMEOUT_S,
        **body,
    )
    response.raise_for_status()
    return response
