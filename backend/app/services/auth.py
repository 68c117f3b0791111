"""Account creation, sign-in by code or password, and password changes."""

import secrets
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import select

from app.core.errors import ApiError, ErrorCode
from app.models import Profile, Subscription, db
from app.services.context import get_current_time
from app.services.sessions import replace_sessions, start_session
from app.services.sign_in_codes import consume_code
from app.services.transactions import lock_profile

password_hasher = PasswordHasher()


def sign_in_with_code(email: str, code: str) -> str:
    consume_code(email, code)
    profile = find_profile_by_email(email) or create_profile(email)
    return start_session(profile.id)


def sign_in_with_password(email: str, password: str) -> str:
    profile = find_profile_by_email(email)
    password_hash = profile.password_hash if profile else None
    # Verifying a hash in every case keeps the response time from revealing the account.
    is_match = _verify_password(password_hash or _get_random_hash(), password)
    # A password change during the verification would not revoke the new session.
    if profile is None or not is_match or lock_profile(profile.id).password_hash != password_hash:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")
    return start_session(profile.id)


def set_password(profile: Profile, code: str, password: str) -> str:
    consume_code(profile.email, code)
    profile.password_hash = password_hasher.hash(password)
    return replace_sessions(profile.id)


def find_profile_by_email(email: str) -> Profile | None:
    return db.session.scalar(select(Profile).where(Profile.email == email))


def create_profile(email: str) -> Profile:
    profile = Profile(email=email, created_at=get_current_time(), subscription=Subscription())
    db.session.add(profile)
    db.session.flush()
    return profile


def _verify_password(password_hash: str, password: str) -> bool:
    try:
        return password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False


@cache
def _get_random_hash() -> str:
    return password_hasher.hash(secrets.token_hex())
