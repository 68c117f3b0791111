"""Upper bounds on the rows of one account. They are far above real use."""

from typing import Any

from sqlalchemy import Select, func

from app.core.errors import ConflictError, ErrorCode
from app.models import db

MAX_GREETING_COUNT = 200
MAX_GROUP_COUNT = 100
MAX_GROUP_MEMBER_COUNT = 20_000
MAX_BLOCK_COUNT = 5000
MAX_BLOCKED_PREFIX_COUNT = 200


def require_capacity(rows: Select[Any], max_count: int, added_count: int = 1) -> None:
    """Refuse to grow `rows` beyond `max_count`. The caller holds the profile's lock."""
    statement = rows.with_only_columns(func.count(), maintain_column_froms=True)
    row_count = db.session.scalars(statement).one()
    if row_count + added_count > max_count:
        raise ConflictError(
            ErrorCode.LIMIT_EXCEEDED,
            f"row_count={row_count} plus added_count={added_count} exceeds limit {max_count}",
        )
