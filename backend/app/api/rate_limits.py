"""The rate limiter and its keys.

Place `limiter.limit` below `define_endpoint`, so that it runs after authentication and validation.
"""

from flask import Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from app.api.authentication import get_current_profile
from app.schemas.auth import normalize_email

# While Redis is down, each process counts in its own memory.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def get_email_key() -> str:
    return normalize_email(request.get_json()["email"])


def get_account_key() -> str:
    return str(get_current_profile().id)


def is_refused_attempt(response: Response) -> bool:
    return response.status_code == 400


def is_successful(response: Response) -> bool:
    return response.status_code < 400
