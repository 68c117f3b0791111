"""Decides what the gateway does with an inbound call."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from app.core.caller_identity import CallerIdentity, identify_caller, normalize_trunk_number
from app.core.enums import CallAction, CallOutcome, Resource
from app.models import Call, Profile, db
from app.services import forwarding_check
from app.services.context import get_current_time, get_settings
from app.services.greeting_selection import select_greeting
from app.services.prompts import SystemPrompt
from app.services.screening import screen_call
from app.services.service_numbers import extend_quarantine
from app.services.transactions import commit_changes, reload_profile
from app.services.usage import has_message_slot

LOCK_CALL = select(func.pg_advisory_xact_lock(func.hashtext(bindparam("provider_call_id"))))
SELECT_CALL = select(Call).filter_by(provider_call_id=bindparam("provider_call_id"))
LOCK_CALLED_PROFILE = (
    select(Profile.id)
    .filter_by(service_number=bindparam("service_number"))
    # Waits for a concurrent deletion or release, and then finds no row.
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class InboundCall:
    """The numbers are as the trunk wrote them."""

    provider_call_id: str
    called_number: str
    caller_id: str | None
    asserted_identity: str | None
    privacy: bool
    diverting_numbers: Sequence[str]


@dataclass(frozen=True)
class CallDecision:
    action: CallAction
    prompt_key: str | None
    call_id: UUID | None = None
    """None when the call is not stored."""
    fallback_prompt_key: str | None = None


NOT_AVAILABLE = CallDecision(CallAction.PLAY, SystemPrompt.NOT_AVAILABLE.key)
FORWARDING_CONFIRMED = CallDecision(CallAction.PLAY, SystemPrompt.FORWARDING_CONFIRMED.key)


def route_call(inbound_call: InboundCall) -> CallDecision:
    if stored_call := _find_stored_call(inbound_call.provider_call_id):
        return _get_decision(stored_call)

    profile = _lock_called_profile(inbound_call.called_number)
    if profile is None:
        db.session.commit()
        return NOT_AVAILABLE

    caller = _identify_caller(inbound_call)
    forwarding_check.record_forwarded_call(profile, caller, _get_diverting_numbers(inbound_call))
    if not profile.subscription.is_active:
        decision = NOT_AVAILABLE
    elif forwarding_check.is_test_call(profile, caller):
        decision = FORWARDING_CONFIRMED
    else:
        decision = _get_decision(_create_call(inbound_call.provider_call_id, profile, caller))

    if decision.action is CallAction.REJECT:
        commit_changes(profile.id, Resource.ME, Resource.CALLS, Resource.BLOCKS)
    else:
        commit_changes(profile.id, Resource.ME)
    return decision


def _find_stored_call(provider_call_id: str) -> Call | None:
    # Concurrent requests for one call wait here, and then find the row of the first.
    db.session.execute(LOCK_CALL, {"provider_call_id": provider_call_id})
    return db.session.scalar(SELECT_CALL, {"provider_call_id": provider_call_id})


def _lock_called_profile(called_number: str) -> Profile | None:
    service_number = normalize_trunk_number(called_number, get_settings().trunk_number_format)
    if service_number is None:
        return None
    user_id = db.session.scalar(LOCK_CALLED_PROFILE, {"service_number": service_number})
    if user_id is None:
        extend_quarantine(service_number)
        return None
    return reload_profile(user_id)


def _identify_caller(inbound_call: InboundCall) -> CallerIdentity:
    settings = get_settings()
    return identify_caller(
        caller_id=inbound_call.caller_id,
        asserted_identity=inbound_call.asserted_identity,
        privacy=inbound_call.privacy,
        number_format=settings.trunk_number_format,
        reveal_withheld_numbers=settings.reveal_withheld_numbers,
    )


def _get_diverting_numbers(inbound_call: InboundCall) -> list[str]:
    number_format = get_settings().trunk_number_format
    numbers = (
        normalize_trunk_number(text, number_format) for text in inbound_call.diverting_numbers
    )
    return [number for number in numbers if number]


def _create_call(provider_call_id: str, profile: Profile, caller: CallerIdentity) -> Call:
    call = Call(
        user_id=profile.id,
        provider_call_id=provider_call_id,
        started_at=get_current_time(),
        caller_number=caller.caller_number,
        caller_withheld=caller.is_withheld,
        revealed_number=caller.revealed_number,
        is_foreign=caller.is_foreign,
    )
    if block_match := screen_call(profile, caller):
        call.action = CallAction.REJECT
        call.outcome = CallOutcome.BLOCKED
        call.block_rule = block_match.rule
        call.block_prefix = block_match.prefix
        call.block_attempt = block_match.attempt_number
    elif not has_message_slot(profile, call.started_at):
        call.action = CallAction.PLAY
        call.prompt_key = SystemPrompt.ALERT_ONLY.key
    else:
        greeting = select_greeting(profile.id, caller) if profile.subscription.is_premium else None
        call.action = CallAction.RECORD
        call.prompt_key = greeting.audio_key if greeting else SystemPrompt.GREETING.key
        call.greeting_id = greeting.id if greeting else None
    db.session.add(call)
    db.session.flush()
    return call


def _get_decision(call: Call) -> CallDecision:
    # The system greeting needs no storage, so callers can leave messages during its outage.
    fallback_prompt_key = SystemPrompt.GREETING.key if call.greeting_id else None
    return CallDecision(call.action, call.prompt_key, call.id, fallback_prompt_key)
