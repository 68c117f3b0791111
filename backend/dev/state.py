"""What the dev panel shows and controls. It is in Redis because the API and worker share it."""

import json
from typing import Any, Literal

from dev.local_servers import connect_to_redis
from dev.settings import settings

MAX_OUTBOX_LENGTH = 50
KEY_PREFIX = f"{settings.redis_key_prefix}:dev"

Outbox = Literal["emails", "pushes"]

redis_client = connect_to_redis(settings.redis_url)


def add_to_outbox(outbox: Outbox, item: dict[str, Any]) -> None:
    redis_client.lpush(f"{KEY_PREFIX}:{outbox}", json.dumps(item))
    redis_client.ltrim(f"{KEY_PREFIX}:{outbox}", 0, MAX_OUTBOX_LENGTH - 1)


def list_outbox(outbox: Outbox) -> list[dict[str, Any]]:
    """Return the items, newest first."""
    return [json.loads(item) for item in redis_client.lrange(f"{KEY_PREFIX}:{outbox}", 0, -1)]


def set_transcription_fails(fails: bool) -> None:
    redis_client.set(f"{KEY_PREFIX}:transcription_fails", int(fails))


def get_transcription_fails() -> bool:
    return redis_client.get(f"{KEY_PREFIX}:transcription_fails") == "1"
