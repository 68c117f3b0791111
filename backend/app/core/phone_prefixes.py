"""Leading parts of E.164 numbers: country codes, area codes and number ranges."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import phonenumbers

from app.core.errors import ErrorCode, InvalidInputError
from app.core.phone_numbers import (
    ITALIAN_LOCALE,
    ITALIAN_PREFIX,
    is_foreign_number,
    remove_separators,
)

COUNTRY_CODES = phonenumbers.supported_calling_codes()
# "+39", "+390" and "+393" would reject all Italian numbers, all landlines or all mobiles.
MIN_ITALIAN_PREFIX_LENGTH = len(ITALIAN_PREFIX) + 2


@dataclass(frozen=True)
class Country:
    region: str
    name: str
    prefix: str


def parse_prefix(text: str) -> str:
    """Return the E.164 form of a prefix as it is dialled from Italy: "0844" is "+390844"."""
    match = re.fullmatch(r"(\+|00)?([0-9]{0,13})", remove_separators(text))
    if match is None:
        raise InvalidInputError(ErrorCode.INVALID_PREFIX, "prefix must consist of up to 13 digits")
    exit_code, digits = match.groups()
    prefix = f"+{digits}" if exit_code else f"{ITALIAN_PREFIX}{digits}"
    if _find_country_code(prefix) is None:
        raise InvalidInputError(ErrorCode.INVALID_PREFIX, f"prefix={prefix} has no country code")
    if not is_foreign_number(prefix) and len(prefix) < MIN_ITALIAN_PREFIX_LENGTH:
        raise InvalidInputError(
            ErrorCode.INVALID_PREFIX, f"prefix={prefix} needs 2 digits after {ITALIAN_PREFIX}"
        )
    return prefix


def get_prefix_country_name(prefix: str) -> str | None:
    """Return the Italian name of the main country of a foreign `prefix`."""
    country_code = _find_country_code(prefix)
    if country_code is None or not is_foreign_number(prefix):
        return None
    region = phonenumbers.region_code_for_country_code(country_code)
    if region == phonenumbers.REGION_CODE_FOR_NON_GEO_ENTITY:
        return None
    country_name: str | None = ITALIAN_LOCALE.territories.get(region)
    return country_name


@cache
def list_foreign_countries() -> Sequence[Country]:
    countries = [
        Country(region, ITALIAN_LOCALE.territories[region], prefix)
        for region in phonenumbers.SUPPORTED_REGIONS
        if is_foreign_number(prefix := f"+{phonenumbers.country_code_for_region(region)}")
    ]
    return sorted(countries, key=lambda country: country.name)


def _find_country_code(prefix: str) -> int | None:
    return next((code for code in COUNTRY_CODES if prefix.startswith(f"+{code}")), None)
