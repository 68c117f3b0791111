from uuid import UUID

from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.rate_limits import get_account_key, limiter
from app.api.responses import create_audio_response, create_empty_response
from app.api.spec import define_endpoint
from app.core.errors import ContentTooLargeError, ErrorCode
from app.schemas.collections import CollectionQuery
from app.schemas.greetings import (
    Greeting,
    GreetingPage,
    GreetingRule,
    GreetingTarget,
    GreetingText,
    SystemGreeting,
)
from app.services import greetings
from app.services.prompts import SystemPrompt, load_prompt_audio

# Holds one minute of uncompressed 48 kHz stereo.
MAX_GREETING_BYTES = 12 * 1024 * 1024

blueprint = create_subscriber_blueprint("greetings")
limit_audio_processing = limiter.shared_limit(
    "30/minute; 500/day", scope="greeting_audio", key_func=get_account_key
)


@blueprint.get("/greetings")
@define_endpoint(GreetingPage)
def list_greetings(query: CollectionQuery) -> GreetingPage:
    """List the greetings that have audio, newest first. Callers hear them only on Premium."""
    page = greetings.list_greetings(get_current_profile(), query.to_page_request())
    return GreetingPage.model_validate(page)


@blueprint.post("/greetings")
@define_endpoint(GreetingRule)
def create_greeting_rule(json: GreetingTarget) -> GreetingRule:
    """Return the rule for a target, creating it if needed. Its audio is not changed."""
    rule = greetings.get_or_create_rule(
        get_current_profile(), json.kind, json.target_group_id, json.target_number
    )
    return GreetingRule.model_validate(rule)


@blueprint.get("/greetings/system")
@define_endpoint(SystemGreeting)
def get_system_greeting() -> SystemGreeting:
    """Describe the greeting that plays when no custom greeting applies."""
    return SystemGreeting.model_validate(greetings.get_system_greeting())


@blueprint.get("/greetings/system/audio")
@define_endpoint("audio/wav")
def get_system_greeting_audio() -> Response:
    """Return the system greeting as callers hear it."""
    return create_audio_response(load_prompt_audio(SystemPrompt.GREETING.key), "audio/wav")


@blueprint.post("/greetings/preview")
@define_endpoint("audio/wav")
@limit_audio_processing
def preview_greeting_text(json: GreetingText) -> Response:
    """Synthesize a text without saving it."""
    content = greetings.preview_text(get_current_profile(), json.tts_text, json.language)
    return create_audio_response(content, "audio/wav")


@blueprint.get("/greetings/<uuid:greeting_id>/audio")
@define_endpoint("audio/wav")
def get_greeting_audio(greeting_id: UUID) -> Response:
    """Return a greeting as callers hear it."""
    content = greetings.load_greeting_audio(get_current_profile(), greeting_id)
    return create_audio_response(content, "audio/wav")


@blueprint.put("/greetings/<uuid:greeting_id>/audio")
@define_endpoint(Greeting, accepts=["audio/mp4", "audio/wav", "audio/webm", "audio/ogg"])
@limit_audio_processing
def save_greeting_recording(greeting_id: UUID) -> Greeting:
    """Replace a greeting's audio with a recording of up to 60 seconds."""
    greeting = greetings.save_recording(get_current_profile(), greeting_id, read_recording_body())
    return Greeting.model_validate(greeting)


@blueprint.put("/greetings/<uuid:greeting_id>/text")
@define_endpoint(Greeting)
@limit_audio_processing
def save_greeting_text(greeting_id: UUID, json: GreetingText) -> Greeting:
    """Replace a greeting's audio with a synthesized text."""
    greeting = greetings.save_text(get_current_profile(), greeting_id, json.tts_text, json.language)
    return Greeting.model_validate(greeting)


@blueprint.delete("/greetings/<uuid:greeting_id>")
@define_endpoint()
def delete_greeting(greeting_id: UUID) -> Response:
    """Delete a greeting. Its audio is purged within 24 hours."""
    greetings.delete_greeting(get_current_profile(), greeting_id)
    return create_empty_response()


def read_recording_body() -> bytes:
    request.max_content_length = MAX_GREETING_BYTES
    try:
        return request.get_data()
    except RequestEntityTooLarge as error:
        raise ContentTooLargeError(
            ErrorCode.AUDIO_TOO_LARGE, f"request body exceeds limit {MAX_GREETING_BYTES} bytes"
        ) from error
