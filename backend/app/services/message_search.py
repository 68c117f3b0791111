"""Search of messages by the words of the transcript and by the caller's number."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import reduce
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, false, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from app.core.phone_numbers import format_phone_number, normalize_phone_number, remove_separators
from app.models import Call, Message, db
from app.models.base import is_any_of
from app.models.message import LITERAL_SEARCH_CONFIG, STEMMED_SEARCH_CONFIG, is_listed
from app.services.context import get_settings
from app.services.pagination import ItemT, Page, PageRequest, fetch_page, order_from_cursor

SEARCH_WINDOW_SIZE = 500
# A number fragment of this length seldom matches enough callers to fill a page from the window.
MIN_SELECTIVE_FRAGMENT_LENGTH = 4

# An article or a preposition before an apostrophe, as in "dell'officina".
ELIDED_WORD = re.compile(r"\w+['’](?=\w{2})")


@dataclass(frozen=True)
class SearchTerms:
    """A message matches if it matches any of the three."""

    text_query: ColumnElement[str] | None
    number_fragment: str
    numbers: list[str]


def parse_search_terms(query: str, numbers: list[str]) -> SearchTerms:
    words = _split_words(query)
    text_query = _build_text_query(words) if words else None
    return SearchTerms(text_query, _parse_number_fragment(query), numbers)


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
    statement: Select[ItemT], user_id: UUID, terms: SearchTerms, page_request: PageRequest
) -> Page[ItemT]:
    """Search the next `SEARCH_WINDOW_SIZE` messages, and all of them if the page is not full.

    Frequent matches are found fastest in list order, and rare ones through the search indexes.
    PostgreSQL cannot choose between the two, because it keeps no word statistics by account.
    """
    condition = _build_search_condition(user_id, terms)
    if len(terms.number_fragment) < MIN_SELECTIVE_FRAGMENT_LENGTH:
        # No index serves IS TRUE, so this statement reads only the window.
        window = statement.where(_is_in_window(user_id, page_request.cursor), condition.is_(True))
        page = fetch_page(window, Message.started_at, Message.id, page_request)
        if page.next_cursor:
            return page
    return fetch_page(statement.where(condition), Message.started_at, Message.id, page_request)


def _is_in_window(user_id: UUID, cursor: str) -> ColumnElement[bool]:
    """Matches nothing unless more than `SEARCH_WINDOW_SIZE` messages follow `cursor`."""
    start_times = order_from_cursor(
        select(Message.started_at).where(is_listed(user_id)), Message.started_at, Message.id, cursor
    )
    return Message.started_at >= start_times.offset(SEARCH_WINDOW_SIZE).limit(1).scalar_subquery()


def _build_search_condition(user_id: UUID, terms: SearchTerms) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = false()
    if terms.text_query is not None:
        scoped_query = func.scope_lexemes(user_id, cast(terms.text_query, Text))
        condition |= Message.search_vector.bool_op("@@")(cast(scoped_query, TSQUERY))
    numbers = terms.numbers
    if terms.number_fragment:
        numbers = [*numbers, *list_caller_numbers(user_id, terms.number_fragment)]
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


def _parse_number_fragment(query: str) -> str:
    fragment = remove_separators(query)
    if not re.fullmatch(r"\+?[0-9]+", fragment):
        return ""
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
