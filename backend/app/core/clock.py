"""The injectable clock and the Europe/Rome calendar that quotas and statistics follow."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

ROME = ZoneInfo("Europe/Rome")


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_rome_date(instant: datetime) -> date:
    return instant.astimezone(ROME).date()


def get_rome_midnight(day: date) -> datetime:
    """Return the UTC instant at which `day` starts in Rome."""
    return datetime.combine(day, time.min, ROME).astimezone(UTC)
