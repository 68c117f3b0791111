"""Detection of phone numbers in an Italian transcript."""

import re
from collections.abc import Sequence
from itertools import groupby

import phonenumbers

from app.core.number_words import is_number_token, list_digit_strings, normalize_token
from app.core.phone_numbers import format_phone_number, is_foreign_number, normalize_phone_number
from app.core.transcript import TranscribedWord, TranscriptWord

# One word each for "00" and the 15 digits of E.164. It also bounds the readings to enumerate.
MAX_NUMBER_WORD_COUNT = 17
USUAL_ITALIAN_NUMBER = re.compile(r"\+39\d{10}")
# Shorter numbers exist, but 8 digits are more often a date, and 9 digits that start with 3 are
# more often a mobile number of which the speech model missed a digit.
PLAUSIBLE_ITALIAN_NUMBER = re.compile(r"\+39(3\d{9}|[^3]\d{8,})")

TRAILING_PUNCTUATION = ".,;:!?…"
# These also mean "you are", "a", "more" and "double".
HOMOGRAPHS = {"sei", "uno", "piu", "doppio"}
UNITS = {"euro", "€", "centesimi", "dollari", "sterline", "lire", "chilometri", "km", "metri"}
CONTEXT_WORD_COUNT = 5
PHONE_KEYWORD = re.compile(
    r"al|allo|cellulare|fisso|mio|nostro|recapito|(ri)?(chiam|contatt|telefon)\w+"
)
IDENTIFIER_KEYWORD = re.compile(
    "carta|cliente|codice|conto|contratto|fattura|iban|iva|matricola|ordine|pin|polizza|pratica"
    "|prenotazione|protocollo|ricetta|seriale|spedizione|tessera|ticket|tracking"
)


def merge_spoken_numbers(words: Sequence[TranscribedWord]) -> list[TranscriptWord]:
    """Replace the words of each phone number with one word that holds its digits."""
    tokens = [normalize_token(word.text) for word in words]
    transcript: list[TranscriptWord] = []
    end = 0
    for is_number, run_tokens in groupby(tokens, is_number_token):
        start, end = end, end + len(list(run_tokens))
        run = words[start:end]
        is_amount = end < len(tokens) and tokens[end] in UNITS
        if is_number and not is_amount and not _introduces_identifier(tokens[:start]):
            transcript += _merge_run(run)
        else:
            transcript += _copy_words(run)
    return transcript


def _introduces_identifier(preceding_tokens: Sequence[str]) -> bool:
    """Return whether the nearest keyword announces an order number, an IBAN or the like."""
    for token in reversed(preceding_tokens[-CONTEXT_WORD_COUNT:]):
        if PHONE_KEYWORD.fullmatch(token):
            return False
        if IDENTIFIER_KEYWORD.fullmatch(token):
            return True
    return False


def _merge_run(run: Sequence[TranscribedWord]) -> list[TranscriptWord]:
    transcript: list[TranscriptWord] = []
    for part in _split_run(run):
        number = _parse_phone_number(part)
        transcript += [_create_phone_word(part, number)] if number else _copy_words(part)
    return transcript


def _split_run(run: Sequence[TranscribedWord]) -> list[Sequence[TranscribedWord]]:
    """Separate a phone number from an adjacent number word or from a second phone number."""
    if normalize_token(run[-1].text) in HOMOGRAPHS and _is_usual_phone_number(run[:-1]):
        return [run[:-1], run[-1:]]
    if _parse_phone_number(run) is None:
        for index in range(1, len(run)):
            parts = [run[:index], run[index:]]
            if _get_trailing_punctuation(run[index - 1]) and all(
                len(part) == 1 or _is_usual_phone_number(part) for part in parts
            ):
                return parts
    return [run]


def _is_usual_phone_number(words: Sequence[TranscribedWord]) -> bool:
    return USUAL_ITALIAN_NUMBER.fullmatch(_parse_phone_number(words) or "") is not None


def _parse_phone_number(words: Sequence[TranscribedWord]) -> str | None:
    """Return the E.164 number that all of `words` spell, unless it is ambiguous."""
    if len(words) > MAX_NUMBER_WORD_COUNT:
        return None
    digit_strings = set(list_digit_strings([normalize_token(word.text) for word in words]))
    numbers = {normalize_phone_number(digits) for digits in digit_strings}
    plausible_numbers = [number for number in numbers if number and _is_plausible(number)]
    candidates = (
        list(filter(USUAL_ITALIAN_NUMBER.fullmatch, plausible_numbers)) or plausible_numbers
    )
    return candidates[0] if len(candidates) == 1 else None


def _is_plausible(number_e164: str) -> bool:
    if not (is_foreign_number(number_e164) or PLAUSIBLE_ITALIAN_NUMBER.fullmatch(number_e164)):
        return False
    return phonenumbers.is_valid_number(phonenumbers.parse(number_e164))


def _create_phone_word(words: Sequence[TranscribedWord], number_e164: str) -> TranscriptWord:
    elided_article = re.sub("[^'’]*$", "", words[0].text)
    text = elided_article + format_phone_number(number_e164) + _get_trailing_punctuation(words[-1])
    return TranscriptWord(text, words[0].start_ms, number_e164)


def _get_trailing_punctuation(word: TranscribedWord) -> str:
    return word.text.removeprefix(word.text.rstrip(TRAILING_PUNCTUATION))


def _copy_words(words: Sequence[TranscribedWord]) -> list[TranscriptWord]:
    return [TranscriptWord(word.text, word.start_ms) for word in words]
