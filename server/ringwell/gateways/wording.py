"""Numbers and durations as patients read them."""

import math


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
