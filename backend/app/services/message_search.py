"""Search conditions and highlighted excerpts for messages."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import reduce
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, false, func, null, select
from sqlalchemy.dialects.postgresql import TSQUERY, array

from app.core.phone_numbers import format_phone_number, normalize_phone_number, remove_separators
from app.models import Call, Message, db
from app.models.base import is_any_of
from app.models.message import LITERAL_SEARCH_CONFIG, STEMMED_SEARCH_CONFIG, is_listed
from app.services.context import get_settings
from app.services.pagination import ItemT, Page, PageRequest, fetch_page, order_from_cursor

SEARCH_WINDOW_SIZE = 500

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
            is_listed(user_id),
            _restrict_to_visible(Message.identified_number.contains(fragment, autoescape=True)),
        )
        .distinct()
    )
    return [number for number in numbers if number]


def fetch_search_page(
    statement: Select[ItemT],
    user_id: UUID,
    query: str,
    numbers: list[str],
    page_request: PageRequest,
) -> Page[ItemT]:
    """Search the next `SEARCH_WINDOW_SIZE` messages, and all of them if the page is not full.

    Frequent matches are found fastest in list order, and rare ones through the search indexes.
    PostgreSQL cannot choose between the two, because it keeps no word statistics by account.
    """
    condition = _build_search_condition(user_id, query, numbers)
    sort_columns = (Message.started_at, Message.id)
    start_times = order_from_cursor(
        select(Message.started_at).where(is_listed(user_id)), *sort_columns, page_request.cursor
    )
    window_start = start_times.offset(SEARCH_WINDOW_SIZE).limit(1).scalar_subquery()
    # No index serves IS TRUE, so this statement reads only the window.
    window_statement = statement.where(Message.started_at >= window_start, condition.is_(True))
    page = fetch_page(window_statement, *sort_columns, page_request)
    if page.next_cursor:
        return page
    return fetch_page(statement.where(condition), *sort_columns, page_request)


def build_headlines(query: str) -> ColumnElement[Any]:
    """Select the transcript once for each configuration, with the matches of `query` delimited."""
    words = _split_words(query)
    if not words:
        return null()
    text_query = _build_text_query(words)
    return array(
        func.ts_headline(config, Message.transcript, text_query, HEADLINE_OPTIONS)
        for config in (STEMMED_SEARCH_CONFIG, LITERAL_SEARCH_CONFIG)
    )


def parse_excerpt(headlines: Sequence[str | None] | None) -> list[ExcerptSegment] | None:
    """Return the headline with the most matches, starting shortly before the first of them."""
    headline = max(
        filter(None, headlines or []), key=lambda text: text.count(MATCH_DELIMITER), default=""
    )
    return _parse_headline(headline) if MATCH_DELIMITER in headline else None


def _build_search_condition(user_id: UUID, query: str, numbers: list[str]) -> ColumnElement[bool]:
    """Match the words or the digits of `query`, or any of `numbers`."""
    condition: ColumnElement[bool] = false()
    if words := _split_words(query):
        scoped_query = func.scope_lexemes(user_id, cast(_build_text_query(words), Text))
        condition |= Message.search_vector.bool_op("@@")(cast(scoped_query, TSQUERY))
    if fragment := _parse_number_fragment(query):
        numbers = [*numbers, *list_caller_numbers(user_id, fragment)]
    if numbers:
        condition |= _restrict_to_visible(is_any_of(Message.identified_number, numbers))
    return condition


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
