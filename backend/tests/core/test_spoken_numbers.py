import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.core.spoken_numbers import merge_spoken_numbers
from app.core.transcript import TranscribedWord, TranscriptWord

MOBILE = "+393335550123"
LANDLINE = "+390255500911"
SPOKEN_MOBILE = "tre tre tre cinque cinque cinque zero uno due tre"


def merge_text(text):
    words = [TranscribedWord(word, index * 100) for index, word in enumerate(text.split())]
    return merge_spoken_numbers(words)


def find_phone_numbers(text):
    return [word.phone_number for word in merge_text(text) if word.phone_number]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (SPOKEN_MOBILE, MOBILE),
        ("Tre tre tre, cinque cinque cinque, zero uno, due tre.", MOBILE),
        ("Tre tre tre. Cinque cinque cinque. Zero uno due tre.", MOBILE),
        ("trecentotrentatré cinquecentocinquantacinque zero uno ventitré", MOBILE),
        ("trecentotrentatre cinquantacinque cinquanta centoventitrè", MOBILE),
        ("trecento trentatré cinquecento cinquantacinque zero cento venti tre", MOBILE),
        ("trentatré trentacinque cinquantacinque zero uno ventitré", MOBILE),
        ("triplo tre triplo cinque zero uno due tre", MOBILE),
        ("tre doppio tre cinque doppio cinque zero uno due tre", MOBILE),
        (f"più trentanove {SPOKEN_MOBILE}", MOBILE),
        (f"zero zero tre nove {SPOKEN_MOBILE}", MOBILE),
        (f"doppio zero trentanove {SPOKEN_MOBILE}", MOBILE),
        ("3335550123", MOBILE),
        ("333 555 01 23", MOBILE),
        ("333-555-0123", MOBILE),
        ("333.555.0123", MOBILE),
        ("+39 333 5550123", MOBILE),
        ("333 cinque cinque cinque 0123", MOBILE),
        (f"{SPOKEN_MOBILE} un abbraccio", MOBILE),
        (f"{SPOKEN_MOBILE} sei libero stasera?", MOBILE),
        (f"chiama il {SPOKEN_MOBILE} più tardi", MOBILE),
        (f"chiamami dopo le cinque, {SPOKEN_MOBILE}", MOBILE),
        (f"{SPOKEN_MOBILE}, mille grazie", MOBILE),
        (f"per il suo ordine richiami il {SPOKEN_MOBILE}", MOBILE),
        (f"sono un cliente, il mio numero è {SPOKEN_MOBILE}", MOBILE),
        ("zero due cinque cinque cinque zero zero nove uno uno", LANDLINE),
        ("zero due cinquantacinque cinquanta zero nove undici", LANDLINE),
        ("zero due, cinquecentocinquantacinque, doppio zero, novecentoundici", LANDLINE),
        ("02 5550 0911, sei in ufficio?", LANDLINE),
        ("02/55500911", LANDLINE),
        ("(02) 5550 0911", LANDLINE),
        ("trecentottantotto cinque cinque cinque zero uno due sei", "+393885550126"),
        ("tre quattro sette cinque cinque cinque milleduecento", "+393475551200"),
        ("tre quattro sette cinque cinque cinque zero venti tre", "+393475550203"),
        ("tre nove tre cinque cinque cinque zero uno due tre", "+393935550123"),
        ("numero verde ottocento cinque cinque cinque zero uno due", "+39800555012"),
        ("più quarantaquattro due zero sette nove quattro sei zero uno due tre", "+442079460123"),
    ],
)
def test_phone_number_is_detected(text, expected):
    assert find_phone_numbers(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "",
        "ci vediamo alle tre e trentacinque",
        "siamo aperti 08.30 12.30 15",
        "alle 09:30, 10:30 o 11:30",
        "costa trecentotrentatré euro e cinquanta",
        "tra trentatremila, trentaquattromila al massimo",
        "trecentoventi, trecentotrenta, trecentoquaranta",
        "un debito di 3335550123 euro",
        "sono 3.335.550.123 in tutto",
        "il tre marzo duemilaventisette",
        "nato il zero tre zero cinque millenovecentottanta",
        "fino al 03/05/2027 10",
        f"il numero d’ordine è {SPOKEN_MOBILE}",
        "la pratica numero 0255500911 è pronta",
        "partita IVA 02555009110",
        "codice cliente: 333 555 0123",
        "il mio numero cliente è 333 555 0123",
        "0255500911, 2345, 6789, 0123",
        "uno due tre prova",
        "tre tre tre cinque cinque cinque zero uno due",
        f"{SPOKEN_MOBILE} quattro cinque",
        "via Roma trentatré, 20121 Milano",
        "sei tu? Ne voglio uno in più",
    ],
)
def test_other_numbers_are_unchanged(text):
    assert [(word.text, word.phone_number) for word in merge_text(text)] == [
        (word, None) for word in text.split()
    ]


def test_number_with_two_valid_readings_is_not_linked():
    assert find_phone_numbers("tre tre tre cinque cinque venti tre quaranta due") == []


def test_adjacent_phone_numbers_are_separated():
    assert find_phone_numbers(f"{SPOKEN_MOBILE}, 02 5550 0911") == [MOBILE, LANDLINE]


def test_phone_word_keeps_first_start_time_and_last_punctuation():
    assert merge_text(f"al {SPOKEN_MOBILE}. Ciao") == [
        TranscriptWord("al", 0),
        TranscriptWord("333 555 0123.", 100, MOBILE),
        TranscriptWord("Ciao", 1100),
    ]


def test_phone_word_keeps_an_elided_article():
    assert merge_text("all’ottocento 555 012")[0].text == "all’800 555 012"


def test_foreign_number_is_shown_with_its_country_code():
    assert merge_text("0044 20 7946 0123")[0].text == "+44 20 7946 0123"


def test_long_run_of_ambiguous_number_words_takes_bounded_time():
    assert find_phone_numbers("tre, cento, venti, due, " * 25) == []


@settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(st.lists(st.text(min_size=1) | st.sampled_from(["più", "doppio", "tre", "0", "+", "sei"])))
def test_arbitrary_words_stay_in_order(texts):
    words = [TranscribedWord(text, index) for index, text in enumerate(texts)]

    start_times = [word.start_ms for word in merge_spoken_numbers(words)]

    assert start_times == sorted(set(start_times))
