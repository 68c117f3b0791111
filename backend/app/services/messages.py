"""Reading, marking and deleting the subscriber's messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import selectinload

from app.core.enums import Resource, TranscriptState
from app.core.errors import NotFoundError
from app.models import Message, Profile, db
from app.services.access import require_active_subscription
from app.services.callers import CallerDetails, describe_callers
from app.services.context import get_current_time, get_integrations
from app.services.message_search import ExcerptSegment, build_search_condition, load_excerpts
from app.services.pagination import Page, PageRequest, fetch_page
from app.services.transactions import commit_changes


@dataclass(frozen=True)
class MessageEntry:
    message: Message
    caller: CallerDetails
    excerpt: list[ExcerptSegment] | None = None


def list_messages(
    profile: Profile, page_request: PageRequest, *, unread: bool, query: str, numbers: Sequence[str]
) -> Page[MessageEntry]:
    statement = select(Message).where(_is_listed(profile.id)).options(selectinload(Message.call))
    if unread:
        statement = statement.where(~Message.read)
    if query or numbers:
        statement = statement.where(build_search_condition(profile.id, query, numbers))
    page = fetch_page(statement, Message.started_at, Message.id, page_request)

    callers = describe_callers(profile.id, [message.call for message in page.items])
    excerpts = load_excerpts([message.id for message in page.items], query)
    entries = [
        MessageEntry(message, caller, excerpts.get(message.id))
        for message, caller in zip(page.items, callers, strict=True)
    ]
    return Page(entries, page.next_cursor)


def get_message(profile: Profile, message_id: UUID) -> MessageEntry:
    message = _get_listed_message(profile, message_id)
    [caller] = describe_callers(profile.id, [message.call])
    return MessageEntry(message, caller)


def load_message_audio(profile: Profile, message_id: UUID) -> bytes:
    message = _get_listed_message(profile, message_id)
    return get_integrations().audio_storage.load_audio(message.audio_key)


def find_missing_ids(profile: Profile, message_ids: Sequence[UUID]) -> list[UUID]:
    statement = select(Message.id).where(_is_listed(profile.id), Message.id.in_(message_ids))
    listed_ids = set(db.session.scalars(statement))
    return [message_id for message_id in message_ids if message_id not in listed_ids]


def count_unread_messages(user_id: UUID) -> int:
    statement = select(func.count()).where(_is_listed(user_id), ~Message.read)
    return db.session.execute(statement).scalar_one()


def mark_message(profile: Profile, message_id: UUID, *, read: bool) -> None:
    mark_messages(profile, [_get_listed_message(profile, message_id).id], read=read)


def mark_messages(profile: Profile, message_ids: Sequence[UUID], *, read: bool) -> None:
    """Set the read state, ignoring unknown ids. An expired account can only mark as read."""
    if not read:
        require_active_subscription(profile)
    _update_messages(profile, message_ids, read=read)


def delete_message(profile: Profile, message_id: UUID) -> None:
    delete_messages(profile, [_get_listed_message(profile, message_id).id])


def delete_messages(profile: Profile, message_ids: Sequence[UUID]) -> None:
    """Erase the transcripts now, ignoring unknown ids. `purge_deleted_audio` removes the rest."""
    require_active_subscription(profile)
    _update_messages(
        profile,
        message_ids,
        deleted_at=get_current_time(),
        transcript=None,
        transcript_state=TranscriptState.SKIPPED,
        words=[],
    )


def _is_listed(user_id: UUID) -> ColumnElement[bool]:
    return (Message.user_id == user_id) & Message.deleted_at.is_(None)


def _get_listed_message(profile: Profile, message_id: UUID) -> Message:
    statement = select(Message).where(_is_listed(profile.id), Message.id == message_id)
    message = db.session.scalar(statement)
    if message is None:
        raise NotFoundError(f"Message id={message_id} does not exist")
    return message


def _update_messages(profile: Profile, message_ids: Sequence[UUID], **values: object) -> None:
    db.session.execute(
        update(Message).where(_is_listed(profile.id), Message.id.in_(message_ids)).values(values)
    )
    commit_changes(profile.id, Resource.MESSAGES, Resource.CALLS, Resource.ME)
