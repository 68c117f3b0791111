"""The declarative base, shared column types and the Flask-SQLAlchemy extension."""

import enum
import uuid
from datetime import datetime
from typing import Annotated

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    BindParameter,
    CheckConstraint,
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    SQLColumnExpression,
    String,
    Text,
    any_,
    type_coerce,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from app.core.phone_numbers import E164_PATTERN

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))]
E164Number = Annotated[str, mapped_column(String(16))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(
                enum.StrEnum, values_callable=lambda members: [member.value for member in members]
            ),
        },
    )


class OwnedRow(Base):
    """A row that belongs to one account and is deleted with it."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    user_id: Mapped[UserId] = mapped_column(sort_order=-1)


def create_e164_constraint(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"{column_name} ~ '{E164_PATTERN}'", name=f"{column_name}_format")


def is_any_of(
    column: SQLColumnExpression[str | None], values: list[str] | BindParameter[list[str]]
) -> ColumnElement[bool]:
    """Like `in_`, but with one array parameter, which is faster for hundreds of values."""
    return column == any_(type_coerce(values, ARRAY(Text)))


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
