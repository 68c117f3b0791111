"""Search conditions and highlighted excerpts for messages."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import reduce
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select

from app.core.phone_numbers import format_phone_number, normalize_phone_number, remove_separators
from app.models import Call, Message, db
from app.models.base import is_any_of
from app.models.message import LITERAL_SEARCH_CONFIG, STEMMED_SEARCH_CONFIG
from app.services.context import get_settings

# A private-use character, which no transcript contains.
MATCH_DELIMITER = "\ue000"
HEADLINE_OPTIONS = f"HighlightAll=true, StartSel={MATCH_DELIMITER}, StopSel={MATCH_DELIMITER}"
EXCERPT_LEADING_WORD_COUNT = 2
# An article or a preposition before an apostrophe, as in "dell'officina".
ELIDED_WORD = re.compile(r"\w+['’](?=\w{2})")


@dataclass(frozen=True)
class ExcerptSegment:
    text: str
    is_match: bool


def list_caller_numbers(user_id: UUID, fragment: str = "") -> list[str]:
    """Return the numbers that have left a message and contain `fragment`."""
    numbers = db.session.scalars(
        select(Message.identified_number)
        .where(
            Message.user_id == user_id,
            Message.deleted_at.is_(None),
            _restrict_to_visible(Message.identified_number.contains(fragment, autoescape=True)),
        )
        .distinct()
    )
    return [number for number in numbers if number]


def build_search_condition(
    user_id: UUID, query: str, numbers: Sequence[str]
) -> ColumnElement[bool]:
    """Match the words or the digits of `query`, or any of `numbers`."""
    condition: ColumnElement[bool] = false()
    if words := _split_words(query):
        condition |= Message.search_vector.bool_op("@@")(_build_text_query(words))
    if fragment := _parse_number_fragment(query):
        numbers = [*numbers, *list_caller_numbers(user_id, fragment)]
    if numbers:
        condition |= _restrict_to_visible(is_any_of(Message.identified_number, numbers))
    return condition


def load_excerpts(message_ids: Sequence[UUID], query: str) -> dict[UUID, list[ExcerptSegment]]:
    """Return the transcripts that match `query`, each starting shortly before its first match."""
    words = _split_words(query)
    if not words or not message_ids:
        return {}
    text_query = _build_text_query(words)
    rows = db.session.execute(
        select(
            Message.id,
            func.ts_headline(
                STEMMED_SEARCH_CONFIG, Message.transcript, text_query, HEADLINE_OPTIONS
            ),
            func.ts_headline(
                LITERAL_SEARCH_CONFIG, Message.transcript, text_query, HEADLINE_OPTIONS
            ),
        ).where(Message.id.in_(message_ids), Message.transcript.is_not(None))
    )
    excerpts = {}
    for message_id, *headlines in rows:
        headline = max(headlines, key=lambda text: text.count(MATCH_DELIMITER))
        if MATCH_DELIMITER in headline:
            excerpts[message_id] = _parse_headline(headline)
    return excerpts


def _restrict_to_visible(number_condition: ColumnElement[bool]) -> ColumnElement[bool]:
    if get_settings().reveal_withheld_numbers:
        return number_condition
    return number_condition & Message.call.has(~Call.caller_withheld)


def _split_words(query: str) -> list[str]:
    """Keep letters and digits only, so that no tsquery operator survives."""
    # Transcripts hold a spoken phone number in this format.
    if number := normalize_phone_number(query):
        query = format_phone_number(number)
    return re.findall(r"[^\W_]+", ELIDED_WORD.sub("", unicodedata.normalize("NFKC", query)))


def _parse_number_fragment(query: str) -> str | None:
    fragment = remove_separators(query)
    if not re.fullmatch(r"\+?[0-9]+", fragment):
        return None
    # Up to four digits that start with 00 may be the end of a number rather than a country code.
    return re.sub(r"^00(?=[1-9][0-9]{2})", "+", fragment)


def _build_text_query(words: Sequence[str]) -> ColumnElement[str]:
    """Require every word, either as a stem or as the start of a word."""
    word_queries: list[ColumnElement[str]] = [
        func.to_tsquery(STEMMED_SEARCH_CONFIG, word).op("||")(
            func.to_tsquery(LITERAL_SEARCH_CONFIG, f"{word}:*")
        )
        for word in words
    ]
    return reduce(func.tsquery_and, word_queries)


def _parse_headline(headline: str) -> list[ExcerptSegment]:
    parts = headline.split(MATCH_DELIMITER)
    leading_words = parts[0].split(" ")
    if len(leading_words) > EXCERPT_LEADING_WORD_COUNT + 1:
        parts[0] = "…" + " ".join(leading_words[-EXCERPT_LEADING_WORD_COUNT - 1 :])
    return [
        ExcerptSegment(text, is_match=index % 2 == 1) for index, text in enumerate(parts) if text
    ]
