"""The Socket.IO server. Clients only listen; each joins the room of its own session."""

from typing import Literal
from uuid import UUID

from flask import Flask
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from app.config import Settings
from app.core.errors import ErrorCode
from app.integrations.events import EventSubscriber
from app.models import AuthSession
from app.services.sessions import find_session

MAX_PACKET_BYTES = 4096


def create_socket_server(
    app: Flask, settings: Settings, async_mode: Literal["gevent", "threading"]
) -> SocketIO:
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=async_mode,
        client_manager=EventSubscriber(settings.redis_url, settings.redis_key_prefix),
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # Phones send arbitrary origins. The token authenticates, and no cookie does.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
    )
    socket_server.on_event("connect", accept_connection)
    return socket_server


def accept_connection(auth: object = None) -> None:
    try:
        session = _authenticate_socket(auth)
    except SQLAlchemyError as error:
        # Any other exception leaves the client without an answer, and it would never retry.
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from error
    if session is None:
        raise SocketRefusedError(ErrorCode.UNAUTHORIZED.value)
    join_room(str(session.id))


def _authenticate_socket(auth: object) -> AuthSession | None:
    if not isinstance(auth, dict):
        return None
    try:
        claims = decode_token(str(auth.get("token")))
    except (JWTExtendedException, PyJWTError):
        return None
    return find_session(UUID(claims["sub"]))
