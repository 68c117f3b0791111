from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, E164Number, create_e164_constraint


class ServiceNumber(Base):
    """A number of the operator's pool. It is assigned while a profile refers to it."""

    __tablename__ = "service_numbers"
    __table_args__ = (create_e164_constraint("number_e164"),)

    number_e164: Mapped[E164Number] = mapped_column(primary_key=True)
    quarantined_until: Mapped[datetime | None]
