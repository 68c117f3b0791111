"""The subscriber's greetings. A rule is created first, and is in service once it has audio."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from app.core.audio import Audio
from app.core.audio_codec import encode_wav
from app.core.enums import GreetingKind, GreetingSource, Language, Resource
from app.core.errors import NotFoundError
from app.core.phone_numbers import parse_phone_number
from app.integrations.storage import generate_audio_key
from app.models import Greeting, Group, Profile, db
from app.services.access import (
    delete_owned_row,
    get_owned_row,
    require_active_subscription,
    require_premium,
)
from app.services.context import get_current_time, get_integrations
from app.services.greeting_audio import convert_recording, synthesize_greeting
from app.services.greeting_selection import is_in_service
from app.services.pagination import Page, PageRequest, fetch_page
from app.services.prompts import SystemPrompt, render_system_prompt
from app.services.row_limits import MAX_GREETING_COUNT, require_capacity
from app.services.transactions import commit_changes, lock_profile

MAX_EMPTY_RULE_AGE = timedelta(days=1)
# Groups and their members report which greeting applies to them.
CHANGED_RESOURCES = (Resource.GREETINGS, Resource.GROUPS)


@dataclass(frozen=True)
class SystemGreeting:
    text: str
    audio_key: str
    duration_s: int


def list_greetings(profile: Profile, page_request: PageRequest) -> Page[Greeting]:
    statement = select(Greeting).where(is_in_service(profile.id))
    return fetch_page(statement, Greeting.created_at, Greeting.id, page_request)


def get_system_greeting() -> SystemGreeting:
    prompt = SystemPrompt.GREETING
    return SystemGreeting(prompt.value, prompt.key, round(render_system_prompt(prompt).duration_s))


def load_greeting_audio(profile: Profile, greeting_id: UUID) -> bytes:
    greeting = get_owned_row(Greeting, profile, greeting_id)
    if greeting.audio_key is None:
        raise NotFoundError(f"Greeting id={greeting_id} has no audio")
    return get_integrations().audio_storage.load_audio(greeting.audio_key)


def get_or_create_rule(
    profile: Profile, kind: GreetingKind, target_group_id: UUID | None, target_number: str | None
) -> Greeting:
    require_premium(lock_profile(profile.id))
    if target_group_id is not None:
        get_owned_row(Group, profile, target_group_id)
    rule_key = {
        "user_id": profile.id,
        "kind": kind,
        "target_group_id": target_group_id,
        "target_number": None if target_number is None else parse_phone_number(target_number),
    }
    _delete_abandoned_rules(profile.id)
    greeting = db.session.scalar(select(Greeting).filter_by(**rule_key))
    if greeting is None:
        require_capacity(select(Greeting).filter_by(user_id=profile.id), MAX_GREETING_COUNT)
        language = Language.EN if kind is GreetingKind.FOREIGN else Language.IT
        greeting = Greeting(**rule_key, language=language, created_at=get_current_time())
        db.session.add(greeting)
    db.session.commit()
    return greeting


def save_recording(profile: Profile, greeting_id: UUID, content: bytes) -> Greeting:
    require_premium(profile)
    greeting = _replace_audio(profile, greeting_id, convert_recording(content))
    greeting.source = GreetingSource.RECORDED
    greeting.tts_text = None
    commit_changes(profile.id, *CHANGED_RESOURCES)
    return greeting


def save_text(profile: Profile, greeting_id: UUID, text: str, language: Language) -> Greeting:
    require_premium(profile)
    greeting = _replace_audio(profile, greeting_id, synthesize_greeting(text, language))
    greeting.source = GreetingSource.SYNTHETIC
    greeting.tts_text = text
    greeting.language = language
    commit_changes(profile.id, *CHANGED_RESOURCES)
    return greeting


def preview_text(profile: Profile, text: str, language: Language) -> bytes:
    require_premium(profile)
    return encode_wav(synthesize_greeting(text, language))


def delete_greeting(profile: Profile, greeting_id: UUID) -> None:
    """Needs no Premium plan, so a downgraded subscriber can still remove a recorded voice."""
    require_active_subscription(lock_profile(profile.id))
    delete_owned_row(Greeting, profile, greeting_id)
    commit_changes(profile.id, *CHANGED_RESOURCES)


def _replace_audio(profile: Profile, greeting_id: UUID, audio: Audio) -> Greeting:
    """Store `audio` under a new key. `purge_deleted_audio` removes whichever file ends unused."""
    # The upload precedes the lock, because inbound calls wait for the same lock.
    audio_key = generate_audio_key()
    get_integrations().audio_storage.save_audio(audio_key, encode_wav(audio))
    greeting = get_owned_row(Greeting, lock_profile(profile.id), greeting_id)
    if greeting.audio_key is None:
        # The oldest group greeting wins, and its age counts from when it entered service.
        greeting.created_at = get_current_time()
    greeting.audio_key = audio_key
    greeting.duration_s = max(1, round(audio.duration_s))
    return greeting


def _delete_abandoned_rules(user_id: UUID) -> None:
    """A rule without audio is unlisted, yet counts towards `MAX_GREETING_COUNT`."""
    db.session.execute(
        delete(Greeting).where(
            Greeting.user_id == user_id,
            Greeting.audio_key.is_(None),
            Greeting.created_at < get_current_time() - MAX_EMPTY_RULE_AGE,
        ),
        execution_options={"synchronize_session": False},
    )
