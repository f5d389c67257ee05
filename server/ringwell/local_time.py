"""Conversions between UTC instants and the calendar of an IANA time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_local_instant(local_date: date, local_time: time, time_zone: str) -> datetime:
    """Return the UTC instant of a wall-clock time.

    A repeated time resolves to its first occurrence, and a skipped time moves forward by the
    length of the transition.
    """
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_start(local_date: date, time_zone: str) -> datetime:
    return get_local_instant(local_date, time.min, time_zone)


def get_day_bounds(first_date: date, last_date: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval that covers `first_date` to `last_date` inclusive."""
    return (
        get_day_start(first_date, time_zone),
        get_day_start(last_date + timedelta(days=1), time_zone),
    )


def list_dates(first_date: date, last_date: date) -> list[date]:
    """Return every date from `first_date` to `last_date` inclusive."""
    day_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]
