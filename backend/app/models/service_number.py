from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, E164Number, create_e164_constraint


class ServiceNumber(Base):
    """A number of the operator's pool."""

    __tablename__ = "service_numbers"
    __table_args__ = (
        create_e164_constraint("number_e164"),
        Index(
            "ix_service_numbers_unassigned", "number_e164", postgresql_where=text("NOT is_assigned")
        ),
    )

    number_e164: Mapped[E164Number] = mapped_column(primary_key=True)
    is_assigned: Mapped[bool] = mapped_column(default=False)
    """True while a profile refers to the number, so that finding a free one needs no join."""
    quarantined_until: Mapped[datetime | None]
