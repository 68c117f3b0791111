"""Fills an account with sample groups, greetings, blocks, calls and messages."""

from datetime import datetime, time, timedelta
from functools import cache
from uuid import uuid4

from app.core.audio_codec import encode_m4a
from app.core.clock import ROME, get_rome_date, get_rome_midnight
from app.core.enums import (
    BlockReason,
    BlockRule,
    CallAction,
    CallOutcome,
    GreetingKind,
    Language,
    TranscriptState,
)
from app.core.spoken_numbers import merge_spoken_numbers
from app.integrations.storage import generate_audio_key
from app.models import BlockEntry, Call, Profile, db
from app.models.message import StoredWord
from app.services import blocks, greetings, group_members, groups
from app.services.call_completion import add_message
from app.services.context import get_integrations
from dev import sample_calls
from dev.sample_calls import SampleCall
from dev.scripts import Script, estimate_word_times, synthesize_script

SAMPLE_GROUPS = {
    "Famiglia": {"Mamma": sample_calls.MOTHER, "Papà": sample_calls.FATHER},
    "Amici": {"Sara Conti": sample_calls.SARA, "Emily Clarke": sample_calls.EMILY},
    "Lavoro": {"Luca Ferrari": sample_calls.LUCA, "Marco Bianchi": sample_calls.MARCO},
}
DEFAULT_GREETING = "Ciao, sono l’assistente di Giulia. Lascia un messaggio dopo il bip."
FAMILY_GREETING = "Ciao! Giulia ora non può rispondere, ma ti richiama appena si libera."
ACTIONS_BY_OUTCOME = {
    CallOutcome.MESSAGE: CallAction.RECORD,
    CallOutcome.HUNG_UP: CallAction.RECORD,
    CallOutcome.ALERT_ONLY: CallAction.PLAY,
    CallOutcome.BLOCKED: CallAction.REJECT,
}


def load_sample_data(profile: Profile, end_time: datetime) -> None:
    """Give the subscribed `profile` the week of calls that precedes `end_time`."""
    _create_groups_and_greetings(profile)
    block_entry = blocks.block_number(
        profile, str(sample_calls.TELEMARKETER.number), BlockReason.SPAM
    )
    for sample in sample_calls.SAMPLE_CALLS:
        if sample.outcome is CallOutcome.ALERT_ONLY and profile.subscription.is_premium:
            continue
        call = _create_call(sample, _get_start_time(sample, end_time), block_entry)
        if sample.script:
            _create_message(call, sample.script, read=sample.days_ago > 0)
    db.session.commit()


def _create_groups_and_greetings(profile: Profile) -> None:
    group_ids = {}
    for name, callers in SAMPLE_GROUPS.items():
        group_ids[name] = groups.create_group(profile, name).group.id
        members = [
            group_members.NewMember(str(caller.number), label) for label, caller in callers.items()
        ]
        group_members.add_members(profile, group_ids[name], members)
    if not profile.subscription.is_premium:
        return
    for kind, group_id, text in (
        (GreetingKind.DEFAULT, None, DEFAULT_GREETING),
        (GreetingKind.GROUP, group_ids["Famiglia"], FAMILY_GREETING),
    ):
        rule = greetings.get_or_create_rule(profile, kind, group_id, None)
        greetings.save_text(profile, rule.id, text, Language.IT)


def _get_start_time(sample: SampleCall, end_time: datetime) -> datetime:
    day = get_rome_date(end_time) - timedelta(days=sample.days_ago)
    start_time = datetime.combine(day, time.fromisoformat(sample.time), ROME)
    if sample.days_ago > 0:
        return start_time
    # Scale the last day, so that none of its calls is later than `end_time`.
    midnight = get_rome_midnight(day)
    reference_time = datetime.combine(day, time.fromisoformat(sample_calls.REFERENCE_TIME), ROME)
    return midnight + (end_time - midnight) * (
        (start_time - midnight) / (reference_time - midnight)
    )


def _create_call(sample: SampleCall, started_at: datetime, block_entry: BlockEntry) -> Call:
    call = Call(
        user_id=block_entry.user_id,
        provider_call_id=f"sample-{uuid4()}",
        started_at=started_at,
        caller_number=sample.caller.caller_number,
        caller_withheld=sample.caller.is_withheld,
        revealed_number=sample.caller.revealed_number,
        is_foreign=sample.caller.is_foreign,
        action=ACTIONS_BY_OUTCOME[sample.outcome],
        outcome=sample.outcome,
    )
    if sample.outcome is CallOutcome.BLOCKED:
        block_entry.blocked_count += 1
        call.block_rule = BlockRule.NUMBER
        call.block_attempt = block_entry.blocked_count
    db.session.add(call)
    db.session.flush()
    return call


def _create_message(call: Call, script: Script, *, read: bool) -> None:
    audio = synthesize_script(script)
    audio_key = generate_audio_key()
    get_integrations().audio_storage.save_audio(audio_key, _encode_script(script))
    words = merge_spoken_numbers(estimate_word_times(script.value, audio.duration_s))
    message = add_message(call, audio_key, audio)
    message.transcript = " ".join(word.text for word in words)
    message.transcript_state = TranscriptState.DONE
    message.words = [
        StoredWord(text=word.text, start_ms=word.start_ms, phone_number=word.phone_number)
        for word in words
    ]
    message.read = read


@cache
def _encode_script(script: Script) -> bytes:
    return encode_m4a(synthesize_script(script))
