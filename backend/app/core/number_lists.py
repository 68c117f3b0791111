"""Parsing of the number lists that trunk providers supply, as plain text or CSV."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field

import phonenumbers

from app.core.phone_numbers import ITALIAN_PREFIX, normalize_phone_number, remove_separators

CELL_DELIMITERS = re.compile(r"""[,;|\t"'=]""")
# Without its separators, 05/01/2027 is a valid landline number.
DATE_CELL = re.compile(r"\d{1,2}[./-]\d{1,2}[./-](20)?\d{2}")
# Without its separator, the range 0255500100/9 is a valid landline number too.
RANGE_CELL = re.compile(r"[+\d][\d ]{7,}[/-] ?\d{1,2}")
NUMERIC_CELL_START = re.compile(r"\+?\d")


class NumberListError(ValueError):
    """A line of the list cannot be read as exactly one phone number."""


@dataclass
class NumberList:
    numbers: list[str] = field(default_factory=list)
    skipped_line_numbers: list[int] = field(default_factory=list)
    """Lines of text, such as titles and column headers."""


def parse_number_list(lines: Iterable[str]) -> NumberList:
    """Read one E.164 number from each line, in whichever column it is."""
    number_list = NumberList()
    for line_number, line in enumerate(lines, start=1):
        raw_cells = [cell.strip() for cell in CELL_DELIMITERS.split(line)]
        if any(map(RANGE_CELL.fullmatch, raw_cells)):
            raise NumberListError(
                f"line {line_number}: {line.strip()!r} has a range; expected one number a line"
            )
        cells = [remove_separators(cell) for cell in raw_cells if not DATE_CELL.fullmatch(cell)]
        numbers = {number for cell in cells if (number := _parse_cell(cell))}
        if len(numbers) == 1:
            number_list.numbers.extend(numbers)
        elif any(NUMERIC_CELL_START.match(cell) for cell in cells):
            raise NumberListError(
                f"line {line_number}: {line.strip()!r} has {len(numbers)} valid phone numbers;"
                " expected exactly 1, with its leading + or 0"
            )
        elif any(cells):
            number_list.skipped_line_numbers.append(line_number)
    return number_list


def _parse_cell(cell: str) -> str | None:
    number = normalize_phone_number(cell)
    if number is None or not phonenumbers.is_valid_number(phonenumbers.parse(number)):
        return None
    # A spreadsheet drops a leading zero, which turns the landline 0331... into a mobile number.
    is_unambiguous = cell.startswith(("+", "0")) or number.startswith(f"{ITALIAN_PREFIX}0")
    return number if is_unambiguous else None
