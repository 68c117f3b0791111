"""Endpoints for the SIP gateway. All accept repeated, late and reordered requests."""

from uuid import UUID

from flask import Blueprint, Response, request

from app.api.authentication import authenticate_gateway
from app.api.responses import create_audio_response, create_empty_response
from app.api.spec import define_endpoint
from app.schemas.telephony import CallDecision, CallEnd, InboundCall
from app.services import call_completion, call_routing, prompts
from app.services.call_completion import MAX_RECORDING_DURATION_S

# Twice the size of the longest recording, so an overrun is truncated rather than refused.
MAX_RECORDING_BYTES = 4 * 1024 * 1024

blueprint = Blueprint("telephony", __name__)
blueprint.before_request(authenticate_gateway)


@blueprint.post("/telephony/calls")
@define_endpoint(CallDecision)
def route_call(json: InboundCall) -> CallDecision:
    """Decide how to answer a call."""
    decision = call_routing.route_call(call_routing.InboundCall(**json.model_dump()))
    return CallDecision.from_sources(decision, max_duration_s=MAX_RECORDING_DURATION_S)


@blueprint.get("/telephony/prompts/<prompt_key>")
@define_endpoint("audio/wav")
def get_prompt_audio(prompt_key: str) -> Response:
    """Return a prompt as 8 kHz mono PCM. The audio of a key never changes."""
    return create_audio_response(prompts.load_prompt_audio(prompt_key), "audio/wav")


@blueprint.put("/telephony/calls/<uuid:call_id>/recording")
@define_endpoint(accepts=["audio/wav"])
def save_recording(call_id: UUID) -> Response:
    """Store a call's recording. Success means that the audio and its row are durable."""
    request.max_content_length = MAX_RECORDING_BYTES
    call_completion.save_recording(call_id, request.get_data())
    return create_empty_response()


@blueprint.post("/telephony/calls/<uuid:call_id>/end")
@define_endpoint()
def end_call(call_id: UUID, json: CallEnd) -> Response:
    """Report the end of a call."""
    call_completion.end_call(call_id, has_recording=json.has_recording)
    return create_empty_response()
