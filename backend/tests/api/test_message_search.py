import pytest

from tests.support.caller_rules import add_members, create_group

GARAGE_NUMBER = "+393335550123"
DENTIST_NUMBER = "+390255500177"
TRANSCRIPTS = {
    GARAGE_NUMBER: "Sono Niccolò dell'officina, la macchina è pronta da giovedì.",
    DENTIST_NUMBER: "Buongiorno, la chiamo dallo studio per l’appuntamento di domani.",
}


@pytest.fixture(autouse=True)
def leave_messages(subscriber, telephony, integrations, run_jobs):
    for number, transcript in TRANSCRIPTS.items():
        integrations.transcriber.text = transcript
        telephony.place_call(subscriber, caller_id=number)
        run_jobs()


def search_callers(subscriber, **query):
    return {message["caller_number"] for message in subscriber.list_messages(**query)}


@pytest.mark.parametrize(
    ("query", "expected_matches"),
    [
        ("  MACCHINA ", ["macchina"]),
        ("macchine", ["macchina"]),
        ("giovedi", ["giovedì"]),
        ("giovedi\u0300", ["giovedì"]),
        ("NICCOLÓ", ["Niccolò"]),
        ("officina", ["officina"]),
        ("appuntamenti", ["appuntamento"]),
        ("appuntam", ["appuntamento"]),
        ("l'appuntamento", ["appuntamento"]),
        ("all’officina", ["officina"]),
        ("pronta macch", ["macchina", "pronta"]),
    ],
)
def test_search_highlights_the_matching_words(subscriber, query, expected_matches):
    [message] = subscriber.list_messages(query=query)

    assert [part["text"] for part in message["excerpt"] if part["is_match"]] == expected_matches


def test_excerpt_starts_shortly_before_the_match(subscriber):
    [message] = subscriber.list_messages(query="studio")

    excerpt = "".join(part["text"] for part in message["excerpt"])
    assert excerpt == "…chiamo dallo studio per l’appuntamento di domani."


def test_search_requires_every_word(subscriber):
    assert search_callers(subscriber, query="macchina domani") == set()


@pytest.mark.parametrize("query", ["333 555", "0123", "0039 333-555-0123", "+39 (333) 555"])
def test_search_finds_a_number_as_typed(subscriber, query):
    assert search_callers(subscriber, query=query) == {GARAGE_NUMBER}


@pytest.mark.parametrize("query", ["3475550198", "+39 347 5550198"])
def test_search_finds_a_number_spoken_in_a_message(
    subscriber, telephony, integrations, run_jobs, query
):
    integrations.transcriber.text = (
        "Chiama tre quattro sette cinque cinque cinque zero uno nove otto"
    )
    telephony.place_call(subscriber, caller_id="190")
    run_jobs()

    assert search_callers(subscriber, query=query) == {"190"}


def test_numbers_of_matching_contacts_extend_the_results(subscriber):
    callers = search_callers(subscriber, query="domani", number=[GARAGE_NUMBER])

    assert callers == {GARAGE_NUMBER, DENTIST_NUMBER}


@pytest.mark.parametrize(
    "query", ["%", "_", "!zzz", "' OR 1=1 --", "macchina | domani", "🙂", "\\"]
)
def test_query_syntax_is_plain_text(subscriber, query):
    assert search_callers(subscriber, query=query) == set()


def test_callers_are_the_numbers_with_a_listed_message(subscriber):
    [message] = subscriber.list_messages(number=GARAGE_NUMBER)

    subscriber.delete(f"/messages/{message['id']}")

    assert subscriber.get("/callers").json["numbers"] == [DENTIST_NUMBER]


def test_callers_have_the_labels_of_members_that_left_a_message(subscriber):
    add_members(subscriber, create_group(subscriber), [GARAGE_NUMBER, "+390655500177"], "Officina")

    assert subscriber.get("/callers").json["labels"] == {GARAGE_NUMBER: "Officina"}
