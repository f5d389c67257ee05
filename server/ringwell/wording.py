"""Numbers, durations and times as patients read them."""

import math
from datetime import datetime, time
from zoneinfo import ZoneInfo

DAY_NAMES_BY_OFFSET = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def round_half_up(value: float) -> int:
    """Round like the app's `Math.round`, so that text and statistics show the same number."""
    return math.floor(value + 0.5)


def format_number(value: float, decimal_places: int = 0) -> str:
    scale = 10**decimal_places
    return f"{round_half_up(value * scale) / scale:.{decimal_places}f}"


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_duration(minutes: float) -> str:
    """Return, for example, "7 hours 2 minutes", "7 hours" or "40 minutes"."""
    hour_count, minute_count = divmod(round_half_up(minutes), 60)
    parts = []
    if hour_count:
        parts.append(format_count(hour_count, "hour"))
    if minute_count or not hour_count:
        parts.append(format_count(minute_count, "minute"))
    return " ".join(parts)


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
