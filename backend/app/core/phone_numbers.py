"""Normalization of phone numbers to E.164, with Italy as the default region."""

import re
import unicodedata

import phonenumbers
from babel import Locale
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from app.core.errors import ErrorCode, InvalidInputError

DEFAULT_REGION = "IT"
ITALIAN_PREFIX = "+39"
ITALIAN_LOCALE = Locale("it")
E164_PATTERN = r"^\+[1-9][0-9]{6,14}$"
# Telemarketing ranges (0843, 0844) and spoofed caller ids are outside libphonenumber's numbering
# plan, yet must be blockable. From this length on, a number of possible length is accepted.
MIN_UNLISTED_NUMBER_LENGTH = 9
MOBILE_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)
# Spaces, invisible formatting marks and dashes.
SEPARATOR_CATEGORIES = ("Zs", "Cf", "Pd")


def remove_separators(text: str) -> str:
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text.strip())
        if character not in "()./" and unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )


def normalize_phone_number(text: str) -> str | None:
    """Return `text` in E.164, or None when it is not a phone number."""
    compact_text = remove_separators(text)
    if not re.fullmatch(r"\+?[0-9]+", compact_text):
        return None
    try:
        number = phonenumbers.parse(compact_text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    is_plausible = (
        phonenumbers.is_possible_number(number)
        and len(phonenumbers.national_significant_number(number)) >= MIN_UNLISTED_NUMBER_LENGTH
    )
    number_e164 = phonenumbers.format_number(number, PhoneNumberFormat.E164)
    if (is_plausible or phonenumbers.is_valid_number(number)) and is_e164(number_e164):
        return number_e164
    return None


def parse_phone_number(text: str) -> str:
    number_e164 = normalize_phone_number(text)
    if number_e164 is None:
        raise InvalidInputError(
            ErrorCode.INVALID_PHONE_NUMBER, "phone number cannot be normalized to E.164"
        )
    return number_e164


def parse_mobile_number(text: str) -> str:
    number_e164 = parse_phone_number(text)
    if phonenumbers.number_type(phonenumbers.parse(number_e164)) not in MOBILE_TYPES:
        raise InvalidInputError(
            ErrorCode.NOT_A_MOBILE_NUMBER, "phone number is not in a mobile range"
        )
    return number_e164


def is_e164(text: str) -> bool:
    return re.fullmatch(E164_PATTERN, text) is not None


def is_foreign_number(number: str) -> bool:
    """Test the country code rather than the region: the Vatican shares +39 with Italy."""
    return number.startswith("+") and not number.startswith(ITALIAN_PREFIX)


def format_phone_number(number: str) -> str:
    """Format an E.164 `number` for an Italian reader. Any other caller id is left as it is."""
    if normalize_phone_number(number) != number:
        return number
    number_format = (
        PhoneNumberFormat.INTERNATIONAL if is_foreign_number(number) else PhoneNumberFormat.NATIONAL
    )
    return phonenumbers.format_number(phonenumbers.parse(number), number_format)


def get_country_name(number: str) -> str | None:
    """Return the Italian name of the country that owns the country code of `number`."""
    if normalize_phone_number(number) != number:
        return None
    parsed_number = phonenumbers.parse(number)
    region = phonenumbers.region_code_for_number(
        parsed_number
    ) or phonenumbers.region_code_for_country_code(parsed_number.country_code or 0)
    country_name: str | None = ITALIAN_LOCALE.territories.get(region)
    return country_name
