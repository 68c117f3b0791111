"""Derives who is calling from the identity fields that the trunk supplies."""

import re
from dataclasses import dataclass

from app.core.enums import TrunkNumberFormat
from app.core.phone_numbers import is_e164, is_foreign_number, normalize_phone_number

MAX_CALLER_ID_LENGTH = 32
WITHHELD_CALLER_ID = re.compile(
    """
    anonymous | blocked | restricted | unavailable | unknown
    | 266696687 | 2562533 | 7378742833 | 86282452253 | 8656696  # The same words on a keypad.
    | private | withheld | anonimo | privato | riservato | sconosciuto
    | 0*  # Empty, or only zeros.
    """,
    re.IGNORECASE | re.VERBOSE,
)


@dataclass(frozen=True)
class CallerIdentity:
    caller_number: str | None
    """The presented number in E.164, or a caller id such as `190` as it arrived."""
    is_withheld: bool = False
    revealed_number: str | None = None

    @property
    def number(self) -> str | None:
        """The number that blocks and greeting rules match."""
        return self.caller_number or self.revealed_number

    @property
    def is_foreign(self) -> bool:
        return self.number is not None and is_foreign_number(self.number) and is_e164(self.number)


def normalize_trunk_number(text: str | None, number_format: TrunkNumberFormat) -> str | None:
    if text is None or is_withheld_caller_id(text):
        return None
    lacks_plus = number_format is TrunkNumberFormat.INTERNATIONAL_WITHOUT_PLUS
    if lacks_plus and re.match(r"\s*[1-9]", text):
        text = f"+{text}"
    return normalize_phone_number(text)


def is_withheld_caller_id(caller_id: str) -> bool:
    # Some trunks prepend the country code to every caller id, placeholders included.
    unprefixed_id = re.sub(r"^\+(39)?", "", caller_id.strip())
    return WITHHELD_CALLER_ID.fullmatch(unprefixed_id) is not None


def identify_caller(
    *,
    caller_id: str | None,
    asserted_identity: str | None,
    privacy: bool,
    number_format: TrunkNumberFormat,
    reveal_withheld_numbers: bool,
) -> CallerIdentity:
    presented_number = normalize_trunk_number(caller_id, number_format)
    if caller_id is not None and not privacy and not is_withheld_caller_id(caller_id):
        return CallerIdentity(presented_number or caller_id.strip()[:MAX_CALLER_ID_LENGTH])
    if not reveal_withheld_numbers:
        return CallerIdentity(None, is_withheld=True)
    revealed_number = normalize_trunk_number(asserted_identity, number_format) or presented_number
    return CallerIdentity(None, is_withheld=True, revealed_number=revealed_number)
