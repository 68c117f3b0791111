"""Live events, published through Redis to whichever process holds a device's socket."""

from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

import socketio

from app.core.enums import Resource
from app.integrations.redis_options import REDIS_TIMEOUT_OPTIONS


class EventPublisher(Protocol):
    def publish_change(self, session_ids: Sequence[UUID], resources: Sequence[Resource]) -> None:
        """Tell each of `session_ids` to refetch `resources`. A failure is only logged."""


def get_event_channel(redis_key_prefix: str) -> str:
    return f"{redis_key_prefix}:events"


class SocketIoEventPublisher:
    def __init__(self, redis_url: str, redis_key_prefix: str) -> None:
        self._manager = socketio.RedisManager(
            redis_url,
            channel=get_event_channel(redis_key_prefix),
            write_only=True,
            redis_options=dict(REDIS_TIMEOUT_OPTIONS),
        )

    def publish_change(self, session_ids: Sequence[UUID], resources: Sequence[Resource]) -> None:
        # Socket.IO treats an empty list of rooms as a broadcast to every client.
        if rooms := [str(session_id) for session_id in session_ids]:
            self._manager.emit("changed", {"resources": list(resources)}, room=rooms)
