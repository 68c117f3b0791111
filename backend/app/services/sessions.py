"""Sessions. An access token is a JWT whose subject is the id of a session row."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, delete, select, update

from app.models import AuthSession, db
from app.services.context import get_current_time

SESSION_LIFETIME = timedelta(days=90)

IS_UNEXPIRED = AuthSession.expires_at > bindparam("now")
SELECT_SESSION = select(AuthSession).where(AuthSession.id == bindparam("id"), IS_UNEXPIRED)
SELECT_SESSION_IDS = select(AuthSession.id).where(
    AuthSession.user_id == bindparam("user_id"), IS_UNEXPIRED
)


def start_session(user_id: UUID) -> str:
    """Commit a new session for `user_id` and return its access token."""
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(AuthSession(id=session_id, user_id=user_id, expires_at=expires_at))
    db.session.commit()
    return _create_token(session_id)


def find_session(session_id: UUID) -> AuthSession | None:
    return db.session.scalar(SELECT_SESSION, {"id": session_id, "now": get_current_time()})


def list_session_ids(user_id: UUID) -> Sequence[UUID]:
    parameters = {"user_id": user_id, "now": get_current_time()}
    return db.session.scalars(SELECT_SESSION_IDS, parameters).all()


def renew_session(session_id: UUID) -> str:
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )
    db.session.commit()
    return _create_token(session_id)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()


def replace_sessions(user_id: UUID) -> str:
    """Revoke every session of `user_id` and return the access token of a new one."""
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    return start_session(user_id)


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))
    db.session.commit()


def _create_token(session_id: UUID) -> str:
    access_token: str = create_access_token(str(session_id), expires_delta=SESSION_LIFETIME)
    return access_token
