import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, E164Number, OwnedRow, UuidPrimaryKey, create_e164_constraint

MAX_GROUP_NAME_LENGTH = 40


class Group(OwnedRow):
    __tablename__ = "groups"
    __table_args__ = (Index("ix_groups_name", "user_id", text("lower(name)"), unique=True),)

    name: Mapped[str] = mapped_column(String(MAX_GROUP_NAME_LENGTH))
    created_at: Mapped[datetime]


class GroupMember(Base):
    __tablename__ = "group_members"
    __table_args__ = (
        UniqueConstraint("group_id", "number_e164"),
        create_e164_constraint("number_e164"),
    )

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    number_e164: Mapped[E164Number]
    label: Mapped[str | None]
    created_at: Mapped[datetime]
