"""Reading, marking and deleting the subscriber's messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    func,
    select,
    update,
)
from sqlalchemy.orm import Bundle

from app.core.enums import Resource, TranscriptState
from app.core.errors import NotFoundError
from app.models import Call, Message, Profile, db
from app.models.message import is_listed
from app.services.access import require_active_subscription
from app.services.callers import CallerDetails, describe_callers
from app.services.context import get_current_time, get_integrations
from app.services.message_excerpts import ExcerptSegment, build_headlines, parse_excerpt
from app.services.message_search import fetch_search_page, parse_search_terms
from app.services.pagination import Page, PageRequest, fetch_page
from app.services.transactions import commit_changes

ResultT = TypeVar("ResultT")

LISTED_COLUMNS = (
    Message.id,
    Message.call_id,
    Message.started_at,
    Message.identified_number,
    Message.audio_key,
    Message.duration_s,
    Message.transcript,
    Message.transcript_state,
    Message.read,
    # Unlike a join, a subquery is evaluated only for the rows of the page.
    select(Call.caller_withheld).where(Call.id == Message.call_id).label("caller_withheld"),
)
COUNT_UNREAD_MESSAGES = select(func.count()).where(is_listed(bindparam("user_id")), ~Message.read)


@dataclass(frozen=True)
class MessageEntry:
    message: Row[Any]
    caller: CallerDetails
    excerpt: list[ExcerptSegment] | None = None


def list_messages(
    profile: Profile, page_request: PageRequest, *, unread: bool, query: str, numbers: list[str]
) -> Page[MessageEntry]:
    terms = parse_search_terms(query, numbers)
    headlines = build_headlines(terms.text_query).label("headlines")
    statement = _select_rows(headlines).where(is_listed(profile.id))
    if unread:
        statement = statement.where(~Message.read)
    if query or numbers:
        page = fetch_search_page(statement, profile.id, terms, page_request)
    else:
        page = fetch_page(statement, Message.started_at, Message.id, page_request)

    callers = describe_callers(profile.id, page.items)
    entries = [
        MessageEntry(message, caller, parse_excerpt(message.headlines))
        for message, caller in zip(page.items, callers, strict=True)
    ]
    return Page(entries, page.next_cursor)


def get_message(profile: Profile, message_id: UUID) -> MessageEntry:
    message = _load_message(_select_rows(Message.waveform, Message.words), profile, message_id)
    [caller] = describe_callers(profile.id, [message])
    return MessageEntry(message, caller)


def load_message_audio(profile: Profile, message_id: UUID) -> bytes:
    audio_key = _load_message(select(Message.audio_key), profile, message_id)
    return get_integrations().audio_storage.load_audio(audio_key)


def find_missing_ids(profile: Profile, message_ids: Sequence[UUID]) -> list[UUID]:
    statement = select(Message.id).where(is_listed(profile.id), Message.id.in_(message_ids))
    listed_ids = set(db.session.scalars(statement))
    return [message_id for message_id in message_ids if message_id not in listed_ids]


def count_unread_messages(user_id: UUID) -> int:
    return db.session.scalars(COUNT_UNREAD_MESSAGES, {"user_id": user_id}).one()


def mark_message(profile: Profile, message_id: UUID, *, read: bool) -> None:
    mark_messages(profile, [_load_message(select(Message.id), profile, message_id)], read=read)


def mark_messages(profile: Profile, message_ids: Sequence[UUID], *, read: bool) -> None:
    """Set the read state, ignoring unknown ids. An expired account can only mark as read."""
    if not read:
        require_active_subscription(profile)
    # Rewriting an unchanged row would add an entry to every index of the table.
    _update_messages(profile, Message.id.in_(message_ids) & (Message.read != read), read=read)


def delete_message(profile: Profile, message_id: UUID) -> None:
    delete_messages(profile, [_load_message(select(Message.id), profile, message_id)])


def delete_messages(profile: Profile, message_ids: Sequence[UUID]) -> None:
    """Erase the transcripts now, ignoring unknown ids. `purge_deleted_audio` removes the rest."""
    require_active_subscription(profile)
    _update_messages(
        profile,
        Message.id.in_(message_ids),
        deleted_at=get_current_time(),
        transcript=None,
        transcript_state=TranscriptState.SKIPPED,
        words=[],
    )


def _select_rows(*extra_columns: SQLColumnExpression[Any]) -> Select[Row[Any]]:
    return select(Bundle("message", *LISTED_COLUMNS, *extra_columns))


def _load_message(statement: Select[ResultT], profile: Profile, message_id: UUID) -> ResultT:
    result = db.session.scalar(statement.where(is_listed(profile.id), Message.id == message_id))
    if result is None:
        raise NotFoundError(f"Message id={message_id} does not exist")
    return result


def _update_messages(profile: Profile, condition: ColumnElement[bool], **values: object) -> None:
    statement = update(Message).where(is_listed(profile.id), condition).values(values)
    db.session.execute(statement, execution_options={"synchronize_session": False})
    commit_changes(profile.id, Resource.MESSAGES, Resource.CALLS, Resource.ME)
