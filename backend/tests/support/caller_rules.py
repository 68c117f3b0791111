"""Requests that set up a subscriber's greetings, groups and blocks."""

from sqlalchemy import insert, update

from app.core.audio_codec import encode_wav
from app.models import Subscription, db
from app.services.context import get_current_time
from tests.support.audio import create_tone
from tests.support.clients import CALLER_NUMBER

FOREIGN_NUMBER = "+442079460123"
OTHER_NUMBER = "+393475550111"
CALLER_NUMBER_FORMS = [
    "333 555 0123",
    "0039 333-555-0123",
    "+39 (333) 5550123",
    "+39\u00a0333\u00a0555\u00a00123",
    "\u202a+39 333 555 0123\u202c",
]


def create_greeting_rule(subscriber, kind="default", **target):
    response = subscriber.post("/greetings", json={"kind": kind, **target})
    assert response.status_code == 200, response.json
    return response.json


def upload_greeting_audio(subscriber, greeting, content):
    path = f"/greetings/{greeting['id']}/audio"
    return subscriber.put(path, data=content, content_type="audio/mp4")


def save_greeting_text(subscriber, greeting, text, language="it"):
    body = {"tts_text": text, "language": language}
    return subscriber.put(f"/greetings/{greeting['id']}/text", json=body)


def create_greeting(subscriber, kind="default", **target):
    rule = create_greeting_rule(subscriber, kind, **target)
    return upload_greeting_audio(subscriber, rule, encode_wav(create_tone(1))).json


def create_group(subscriber, name="Famiglia", numbers=()):
    response = subscriber.post("/groups", json={"name": name})
    assert response.status_code == 201, response.json
    if numbers:
        assert add_members(subscriber, response.json, numbers).status_code == 201
    return response.json


def add_members(subscriber, group, numbers, label=None):
    members = [{"number_e164": number, "label": label} for number in numbers]
    return subscriber.post(f"/groups/{group['id']}/members", json={"members": members})


def create_group_greeting(subscriber, name="Famiglia", numbers=(CALLER_NUMBER,)):
    group = create_group(subscriber, name, numbers)
    return create_greeting(subscriber, "group", target_group_id=group["id"])


def block_number(subscriber, number=CALLER_NUMBER, reason="spam"):
    return subscriber.post("/blocks", json={"number_e164": number, "reason": reason})


def block_prefix(subscriber, prefix):
    return subscriber.post("/blocked-prefixes", json={"prefix": prefix})


def list_items(subscriber, path, **query):
    return subscriber.get(path, query_string=query).json["items"]


def list_members(subscriber, group_id):
    return list_items(subscriber, f"/groups/{group_id}/members")


def update_subscription(subscriber, **values):
    with subscriber.application.app_context():
        statement = update(Subscription).filter_by(user_id=subscriber.user_id).values(values)
        db.session.execute(statement)
        db.session.commit()


def insert_owned_rows(subscriber, model, rows):
    """Insert `rows` directly, to reach a limit without one request for each row."""
    with subscriber.application.app_context():
        statement = insert(model).values(user_id=subscriber.user_id, created_at=get_current_time())
        db.session.execute(statement, rows)
        db.session.commit()


def generate_numbers(number_count):
    return [f"+39320{index:07d}" for index in range(number_count)]
