import pytest

from app.core.errors import InvalidInputError
from app.core.phone_prefixes import get_prefix_country_name, list_foreign_countries, parse_prefix


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0844", "+390844"),
        ("0039 0843", "+390843"),
        ("(02)", "+3902"),
        ("393", "+39393"),
        ("+44", "+44"),
        ("0044 20", "+4420"),
        ("\u202a+1\u202c", "+1"),
    ],
)
def test_prefix_is_normalized(text, expected):
    assert parse_prefix(text) == expected


@pytest.mark.parametrize(
    "text", ["", "+", "00", "0", "3", "+39", "+4", "+999", "08%", "spam", "1" * 14]
)
def test_invalid_or_too_broad_prefix_is_refused(text):
    with pytest.raises(InvalidInputError):
        parse_prefix(text)


@pytest.mark.parametrize(
    ("prefix", "expected"),
    [("+4420", "Regno Unito"), ("+1", "Stati Uniti"), ("+3902", None), ("+882", None)],
)
def test_foreign_prefix_names_its_main_country(prefix, expected):
    assert get_prefix_country_name(prefix) == expected


def test_every_listed_country_can_be_blocked():
    prefixes = [country.prefix for country in list_foreign_countries()]

    assert [parse_prefix(prefix) for prefix in prefixes] == prefixes
