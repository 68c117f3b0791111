from sqlalchemy import select

from app.models import db


def check_database() -> None:
    """Raise `OperationalError` unless PostgreSQL answers."""
    db.session.execute(select(1))
