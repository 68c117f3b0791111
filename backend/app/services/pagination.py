"""Keyset pagination on a timestamp and an id, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from app.core.errors import ErrorCode, InvalidInputError
from app.models import db

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class PageRequest:
    cursor: str
    limit: int


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def fetch_page(
    statement: Select[ItemT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    page_request: PageRequest,
) -> Page[ItemT]:
    statement = order_from_cursor(statement, time_column, id_column, page_request.cursor)
    rows = db.session.scalars(statement.limit(page_request.limit + 1)).all()
    if len(rows) <= page_request.limit:
        return Page(rows, None)
    last_item = rows[page_request.limit - 1]
    cursor = _encode_cursor(getattr(last_item, time_column.key), getattr(last_item, id_column.key))
    return Page(rows[: page_request.limit], cursor)


def order_from_cursor(
    statement: Select[ItemT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str,
) -> Select[ItemT]:
    if cursor:
        statement = statement.where(tuple_(time_column, id_column) < _decode_cursor(cursor))
    return statement.order_by(time_column.desc(), id_column.desc())


def _encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(f"{timestamp.isoformat()} {row_id}".encode()).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = urlsafe_b64decode(cursor).decode().split()
        return datetime.fromisoformat(timestamp).astimezone(UTC), UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, "cursor is not a next_cursor value of this API"
        ) from error
