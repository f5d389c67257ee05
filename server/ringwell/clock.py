"""The current time."""

from datetime import UTC, datetime, timedelta

# How far in the future a timestamp from a phone or a ring may be.
MAX_CLOCK_SKEW = timedelta(minutes=10)


def get_now() -> datetime:
    return datetime.now(UTC)
