"""One-time codes that prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from app.core.errors import ApiError, ErrorCode, UnavailableError
from app.integrations.mail import Email, MailUnavailableError
from app.models import SignInCode, db
from app.services.context import get_current_time, get_integrations, get_settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5

logger = structlog.get_logger()


def send_code(email: str) -> None:
    """Send a new code to `email`. If delivery fails, the previous code stays valid."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    values = {
        "code_hash": _hash_code(email, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    # The row stays locked, so of two concurrent requests the later e-mail has the valid code.
    try:
        get_integrations().mailer.send_email(_compose_email(email, code))
    except MailUnavailableError as error:
        logger.error("code_delivery_failed", reason=str(error))
        raise UnavailableError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete the code in the caller's transaction, or commit a failed attempt and raise."""
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_CODE_ATTEMPT_COUNT
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no usable code; request a new one")
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the one sent to email")
    db.session.delete(stored_code)


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    db.session.commit()


def _hash_code(email: str, code: str) -> str:
    # Keyed, because six digits are trivial to recover from a plain hash.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{email}:{code}".encode(), "sha256").hex()


def _compose_email(email: str, code: str) -> Email:
    return Email(
        recipient=email,
        subject=f"{code} è il tuo codice Rispondo",
        text=(
            f"Ciao,\n\necco il tuo codice per Rispondo:\n\n{code}\n\n"
            f"Vale {CODE_LIFETIME_MINUTES} minuti e funziona una volta sola. "
            "Non darlo a nessuno.\n\nSe non l’hai chiesto tu, ignora questa e-mail.\n"
        ),
    )
