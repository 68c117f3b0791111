"""Timed words of a transcript."""

from dataclasses import dataclass


@dataclass(frozen=True)
class TranscribedWord:
    """A word as the speech model emits it, with its punctuation."""

    text: str
    start_ms: int


@dataclass(frozen=True)
class TranscriptWord:
    """A word as the app shows it. A phone number is one word, with its E.164 form."""

    text: str
    start_ms: int
    phone_number: str | None = None
