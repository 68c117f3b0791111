"""Live events, published through Redis to whichever process holds a device's socket."""

import time
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol
from uuid import UUID

import socketio
import structlog
from redis import Redis, RedisError

from app.core.enums import Resource
from app.integrations.redis_options import REDIS_TIMEOUT_OPTIONS

EVENT_NAME = "changed"
PUBLISHER_THREAD_COUNT = 4
# Older events are dropped, which bounds the publisher's queue while Redis does not answer.
MAX_EVENT_AGE_S = 10
CONNECTION_CHECK_INTERVAL_S = 1

logger = structlog.get_logger()


class EventPublisher(Protocol):
    def publish_change(self, session_ids: Sequence[UUID], resources: Sequence[Resource]) -> None:
        """Tell each of `session_ids` to refetch `resources`. A failure is only logged."""


def get_event_channel(redis_key_prefix: str) -> str:
    return f"{redis_key_prefix}:events"


class SocketIoEventPublisher:
    """Publishes in the background, so that no call waits for a Redis that does not answer."""

    def __init__(self, redis_url: str, redis_key_prefix: str) -> None:
        self._executor = ThreadPoolExecutor(PUBLISHER_THREAD_COUNT)
        self._manager = socketio.RedisManager(
            redis_url,
            channel=get_event_channel(redis_key_prefix),
            write_only=True,
            redis_options=dict(REDIS_TIMEOUT_OPTIONS),
        )

    def publish_change(self, session_ids: Sequence[UUID], resources: Sequence[Resource]) -> None:
        # Socket.IO treats an empty list of rooms as a broadcast to every client.
        if rooms := [str(session_id) for session_id in session_ids]:
            deadline = time.monotonic() + MAX_EVENT_AGE_S
            self._executor.submit(self._emit_event, rooms, list(resources), deadline)

    def _emit_event(self, rooms: list[str], resources: list[Resource], deadline: float) -> None:
        if time.monotonic() < deadline:
            self._manager.emit(EVENT_NAME, {"resources": resources}, room=rooms)


class EventSubscriber(socketio.RedisManager):  # type: ignore[misc]  # The library is untyped.
    """The socket server's client manager.

    Redis replays no event, so after an interruption the clients are told to refetch everything.
    """

    def __init__(self, redis_url: str, redis_key_prefix: str) -> None:
        super().__init__(redis_url, channel=get_event_channel(redis_key_prefix))
        self._was_interrupted = False

    def _listen(self) -> Iterator[bytes]:
        """Yield the published messages. Each Socket.IO pub/sub backend implements this method."""
        while True:
            try:
                yield from self._receive_messages()
            except RedisError as error:
                logger.warning("event_subscription_lost", reason=str(error))
                self._was_interrupted = True
                self.server.sleep(CONNECTION_CHECK_INTERVAL_S)

    def _receive_messages(self) -> Iterator[bytes]:
        with Redis.from_url(self.redis_url) as client, client.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=CONNECTION_CHECK_INTERVAL_S)
                if message is None:
                    # Distinguishes an idle channel from a Redis that does not answer.
                    client.ping()
                elif message["type"] == "message":
                    yield message["data"]
                elif message["type"] == "subscribe" and self._was_interrupted:
                    self.server.emit(EVENT_NAME, {"resources": list(Resource)}, ignore_queue=True)
