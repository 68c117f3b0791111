"""Removal of stored audio that no message or greeting refers to."""

from datetime import timedelta
from itertools import islice

from sqlalchemy import CompoundSelect, delete, select, union_all

from app.models import Greeting, Message, db
from app.services.context import get_current_time, get_integrations

# Audio is stored before its row is committed, so newer files are not purged.
MIN_PURGE_AGE = timedelta(hours=1)
PURGE_BATCH_SIZE = 1000


def purge_deleted_audio() -> None:
    """Covers deleted messages and accounts, replaced greetings and interrupted uploads."""
    storage = get_integrations().audio_storage
    cutoff = get_current_time() - MIN_PURGE_AGE
    audio_keys = (audio.audio_key for audio in storage.list_audio() if audio.modified_at < cutoff)
    while batch := set(islice(audio_keys, PURGE_BATCH_SIZE)):
        storage.delete_audio(list(batch - _find_referenced_keys(batch)))

    # The rows are deleted last, because the metrics report a failed purge by their age.
    db.session.execute(delete(Message).where(Message.deleted_at < cutoff))
    db.session.commit()


def _find_referenced_keys(audio_keys: set[str]) -> set[str]:
    statement: CompoundSelect[str] = union_all(
        select(Message.audio_key).where(
            Message.audio_key.in_(audio_keys), Message.deleted_at.is_(None)
        ),
        select(Greeting.audio_key).where(Greeting.audio_key.in_(audio_keys)),
    )
    return set(db.session.scalars(statement))
