"""Conversion of Italian number words to digit strings."""

import re
import unicodedata
from collections.abc import Iterator, Sequence

from text_to_num import text2num

REPEAT_COUNTS = {"doppio": 2, "triplo": 3}
PLUS_TOKENS = {"piu", "+"}
ARTICLES = {"un", "una"}
# People dictate a phone number in groups of up to four digits; a larger value is an amount.
MAX_GROUP_VALUE = 9999
# The speech model can split a group into words: "tre cento trenta tre".
MAX_GROUP_TOKEN_COUNT = 4

DIGIT_TOKEN = re.compile(r"\+?[0-9]+([-./][0-9]+)*")
DATE_TIME_OR_AMOUNT_TOKEN = re.compile(
    r"""
    \d{1,2}[-./]\d{1,2}([-./]\d{2,4})?  # 09.30, 03/05/2027
    | \d{1,3}(\.\d{3}){3,}              # 3.335.550.123
    """,
    re.VERBOSE,
)


def normalize_token(text: str) -> str:
    """Return `text` in lower case, without accents, an elided article or outer punctuation."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    token = "".join(character for character in decomposed if not unicodedata.combining(character))
    return re.split("['’]", token.strip('.,;:!?()"'))[-1]


def is_number_token(token: str) -> bool:
    return token in REPEAT_COUNTS or _parse_group([token]) is not None


def list_digit_strings(tokens: Sequence[str]) -> Iterator[str]:
    """Yield each digit string that `tokens` can mean: "venti tre" is "23" or "203"."""
    if not tokens:
        yield ""
    for token_count in range(1, min(len(tokens), MAX_GROUP_TOKEN_COUNT) + 1):
        digits = _parse_group(tokens[:token_count])
        if digits is not None:
            for suffix in list_digit_strings(tokens[token_count:]):
                yield digits + suffix


def _parse_group(tokens: Sequence[str]) -> str | None:
    """Return the digits of `tokens` read as one group, or None if they are not one."""
    text = " ".join(tokens)
    if text in PLUS_TOKENS:
        return "+"
    if DIGIT_TOKEN.fullmatch(text):
        return None if DATE_TIME_OR_AMOUNT_TOKEN.fullmatch(text) else re.sub("[-./]", "", text)
    if len(tokens) == 2 and tokens[0] in REPEAT_COUNTS:
        digits = _parse_group(tokens[1:])
        return None if digits is None else digits * REPEAT_COUNTS[tokens[0]]
    # text2num reads "zero due" as 2, which loses the zero.
    if len(tokens) > 1 and tokens[0] == "zero":
        return None
    return _parse_cardinal(text)


def _parse_cardinal(text: str) -> str | None:
    try:
        # text2num reads "trecentoottantotto" but not the usual "trecentottantotto".
        value = text2num(text.replace("centott", "centoott"), "it")
    except ValueError:
        return None
    return str(value) if value <= MAX_GROUP_VALUE and text not in ARTICLES else None
