import pytest

from app.models import Call, db

HIDDEN_NUMBER = "+393475550198"


@pytest.fixture
def receive_call(subscriber, telephony):
    def receive(**fields):
        telephony.place_call(subscriber, **fields)
        [call] = subscriber.list_calls()
        return call

    return receive


@pytest.mark.parametrize(
    ("caller_id", "expected_number"),
    [
        ("3335550123", "+393335550123"),
        ("00390255500911", "+390255500911"),
        ("3935550123", "+393935550123"),
        ("393935550123", "+393935550123"),
        ("0844555012", "+390844555012"),
        ("+390669812345", "+390669812345"),
        ("190", "190"),
        ("+190", "+190"),
        ("+0255500911", "+0255500911"),
        ("centralino", "centralino"),
    ],
)
def test_domestic_caller_id_is_normalized_or_kept(receive_call, caller_id, expected_number):
    call = receive_call(caller_id=caller_id)

    assert (call["caller_number"], call["is_foreign"], call["outcome"]) == (
        expected_number,
        False,
        "message",
    )


@pytest.mark.parametrize("caller_id", ["+442079460123", "00442079460123"])
def test_foreign_caller_is_flagged_with_its_country(receive_call, caller_id):
    call = receive_call(caller_id=caller_id)

    assert (call["is_foreign"], call["caller_country"]) == (True, "Regno Unito")


@pytest.mark.settings(trunk_number_format="international_without_plus")
@pytest.mark.parametrize(
    ("caller_id", "expected_number", "expected_country"),
    [
        ("33612345678", "+33612345678", "Francia"),
        ("393935550123", "+393935550123", None),
        ("190", "190", None),
    ],
)
def test_trunk_format_without_plus_is_read_as_international(
    receive_call, caller_id, expected_number, expected_country
):
    call = receive_call(caller_id=caller_id)

    assert (call["caller_number"], call["caller_country"]) == (expected_number, expected_country)


@pytest.mark.parametrize(
    "caller_id",
    ["Anonymous", "restricted", "", None, "+266696687", "+39anonymous", "+390000000000"],
)
def test_placeholder_caller_id_is_withheld_and_hears_the_private_greeting(
    subscriber, receive_call, caller_id
):
    greeting_id = subscriber.post("/greetings", json={"kind": "private"}).json["id"]
    subscriber.put(
        f"/greetings/{greeting_id}/text", json={"tts_text": "Chi parla?", "language": "it"}
    )

    call = receive_call(caller_id=caller_id)

    assert (call["caller_withheld"], call["is_foreign"]) == (True, False)
    assert (call["caller_number"], call["revealed_number"]) == (None, None)
    assert call["greeting_id"] == greeting_id


@pytest.mark.parametrize("caller_id", ["Sconosciuto", "+7378742833", "0000000000"])
@pytest.mark.parametrize("privacy", [False, True])
def test_placeholder_caller_id_is_not_shown_as_a_number(receive_call, caller_id, privacy):
    call = receive_call(caller_id=caller_id, privacy=privacy)

    assert (call["caller_number"], call["revealed_number"]) == (None, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"caller_id": "anonymous", "asserted_identity": HIDDEN_NUMBER, "privacy": True},
        {"caller_id": "anonymous", "asserted_identity": "3475550198"},
        {"caller_id": HIDDEN_NUMBER, "privacy": True},
    ],
)
def test_withheld_number_is_revealed_when_the_trunk_supplies_it(receive_call, fields):
    call = receive_call(**fields)

    assert (call["caller_withheld"], call["revealed_number"]) == (True, HIDDEN_NUMBER)


def test_presented_number_wins_over_the_asserted_identity(receive_call):
    call = receive_call(caller_id="+393335550123", asserted_identity=HIDDEN_NUMBER)

    assert (call["caller_number"], call["revealed_number"]) == ("+393335550123", None)


@pytest.mark.settings(reveal_withheld_numbers=False)
def test_withheld_number_is_not_stored_when_revealing_is_off(app, receive_call):
    receive_call(caller_id=HIDDEN_NUMBER, asserted_identity=HIDDEN_NUMBER, privacy=True)

    with app.app_context():
        assert db.session.query(Call).one().identified_number is None


@pytest.mark.parametrize("path", ["/calls", "/messages", "/callers"])
def test_earlier_revealed_number_is_hidden_once_revealing_is_off(
    subscriber, receive_call, settings, path
):
    receive_call(caller_id=HIDDEN_NUMBER, privacy=True)

    settings.reveal_withheld_numbers = False

    assert HIDDEN_NUMBER not in subscriber.get(path).text


@pytest.mark.parametrize(
    ("path", "parameter"), [("/calls", "number"), ("/messages", "number"), ("/messages", "query")]
)
def test_earlier_revealed_number_is_not_searchable_once_revealing_is_off(
    subscriber, receive_call, settings, path, parameter
):
    receive_call(caller_id=HIDDEN_NUMBER, privacy=True)

    settings.reveal_withheld_numbers = False

    assert subscriber.get(path, query_string={parameter: HIDDEN_NUMBER}).json["items"] == []
