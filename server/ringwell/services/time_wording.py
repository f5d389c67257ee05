"""Instants as patients read them."""

from datetime import datetime, time
from zoneinfo import ZoneInfo

DAY_NAMES_BY_OFFSET = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def format_time(local: time) -> str:
    """Return, for example, "3:05 am"."""
    return f"{local.hour % 12 or 12}:{local:%M} {'am' if local.hour < 12 else 'pm'}"


def format_clock_time(instant: datetime, zone: ZoneInfo) -> str:
    return format_time(instant.astimezone(zone).time())


def format_day_and_time(instant: datetime, zone: ZoneInfo, now: datetime) -> str:
    """Return, for example, "today at 3:05 am" or "on Monday 11 January at 9:00 am"."""
    day = instant.astimezone(zone).date()
    day_offset = (day - now.astimezone(zone).date()).days
    day_name = DAY_NAMES_BY_OFFSET.get(day_offset, f"on {day:%A} {day.day} {day:%B}")
    return f"{day_name} at {format_clock_time(instant, zone)}"
