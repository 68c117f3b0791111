"""Excerpts of transcripts, with the matches of a search highlighted."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, func, null
from sqlalchemy.dialects.postgresql import array

from app.models import Message
from app.models.message import LITERAL_SEARCH_CONFIG, STEMMED_SEARCH_CONFIG

# A private-use character, which no transcript contains.
MATCH_DELIMITER = "\ue000"
HEADLINE_OPTIONS = f"HighlightAll=true, StartSel={MATCH_DELIMITER}, StopSel={MATCH_DELIMITER}"
EXCERPT_LEADING_WORD_COUNT = 2


@dataclass(frozen=True)
class ExcerptSegment:
    text: str
    is_match: bool


def build_headlines(text_query: ColumnElement[str] | None) -> ColumnElement[Any]:
    """Select the transcript once for each search configuration, with its matches delimited."""
    if text_query is None:
        return null()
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


def _parse_headline(headline: str) -> list[ExcerptSegment]:
    parts = headline.split(MATCH_DELIMITER)
    leading_words = parts[0].split(" ")
    if len(leading_words) > EXCERPT_LEADING_WORD_COUNT + 1:
        parts[0] = "…" + " ".join(leading_words[-EXCERPT_LEADING_WORD_COUNT - 1 :])
    return [
        ExcerptSegment(text, is_match=index % 2 == 1) for index, text in enumerate(parts) if text
    ]
