import pytest

from app.core.number_lists import NumberListError, parse_number_list


@pytest.mark.parametrize(
    "line",
    [
        "+390255500100\r\n",
        " 02 5550 0100 ",
        "0039 02-5550.0100",
        "(02)\u00a055500100",
        "390255500100",
        '"+39 02 5550 0100","Milano"',
        '="0255500100"',
        "17;Milano;02/55500100;1,50",
        "Milano\t0255500100",
        "0255500100;05/01/2027",
    ],
)
def test_number_is_read_in_any_notation_and_column(line):
    assert parse_number_list([line]).numbers == ["+390255500100"]


def test_titles_and_headers_are_reported_as_skipped():
    number_list = parse_number_list(
        ["Esportato il;05.01.2027", "", "numero;città", "0255500100;Milano", ";"]
    )

    assert number_list.skipped_line_numbers == [1, 3]


@pytest.mark.parametrize(
    "line",
    ["02 5550 O100", "255500100", "331555010", "3,90256E+11", "0255500100;0255500199"],
)
def test_damaged_or_ambiguous_line_is_refused_with_its_line_number(line):
    with pytest.raises(NumberListError, match="line 2"):
        parse_number_list(["0255500101", line])


@pytest.mark.parametrize("line", ["0255500100/9", "02 5550 0100-9", "Milano;02 5550100/99"])
def test_range_is_refused_rather_than_read_as_one_number(line):
    with pytest.raises(NumberListError, match="range"):
        parse_number_list([line])
