"""The rate limiter and its keys.

Place `limiter.limit` below `define_endpoint`, so that it runs after authentication and validation.
"""

from contextlib import suppress

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from redis import RedisError

from app.api.authentication import get_current_profile
from app.schemas.auth import normalize_email

# While Redis is down, each process counts in its own memory.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def get_email_key() -> str:
    return normalize_email(request.get_json()["email"])


def get_account_key() -> str:
    return str(get_current_profile().id)


def refund_request(key: str) -> None:
    """Undo the current request's deduction from the limits of `key`.

    Flask-Limiter's `deduct_when` deducts after the response, so concurrent requests exceed a limit.
    """
    for limit in limiter.current_limits:
        if key in limit.request_args and not limit.breached:
            with suppress(RedisError):
                limiter.limiter.hit(limit.limit, *limit.request_args, cost=-1)
