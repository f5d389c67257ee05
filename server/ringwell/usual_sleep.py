"""The definition of usual sleep that Home, the trends and the manager chat share."""

from dataclasses import dataclass
from datetime import date, timedelta
from statistics import median

USUAL_SLEEP_WINDOW = timedelta(days=9)
USUAL_SLEEP_MIN_NIGHT_COUNT = 7
USUAL_SLEEP_TOLERANCE_MINUTES = 45


@dataclass(frozen=True)
class UsualSleep:
    """A night of `min` to `max` minutes, both included, counts as usual."""

    median_minutes: int

    @property
    def min(self) -> int:
        return max(0, self.median_minutes - USUAL_SLEEP_TOLERANCE_MINUTES)

    @property
    def max(self) -> int:
        return self.median_minutes + USUAL_SLEEP_TOLERANCE_MINUTES


def compute_usual_sleep(minutes_by_date: dict[date, float], last_date: date) -> UsualSleep | None:
    """Return the usual sleep of the ten dates up to `last_date`, or None with too few nights."""
    nights = [
        minutes
        for night_date, minutes in minutes_by_date.items()
        if last_date - USUAL_SLEEP_WINDOW <= night_date <= last_date
    ]
    if len(nights) < USUAL_SLEEP_MIN_NIGHT_COUNT:
        return None
    return UsualSleep(round(median(nights)))
