"""The supply counts down with the schedule, so it warns a patient who records no doses too."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta

from ringwell.local_time import list_dates
from ringwell.models.medication import MAX_SUPPLY_UNITS, Medication, Schedule
from ringwell.services.medications.schedules import get_wall_clock, list_dose_times

LOW_SUPPLY_PERIOD = timedelta(days=7)
WEEK = timedelta(weeks=1)
# Keeps the forecast of a very large supply within the range of `date`.
MAX_CYCLE_COUNT = 10_000


def compute_supply(medication: Medication, time_zone: str, now: datetime) -> float | None:
    """Return the units left at `now`, or None when the supply was never counted."""
    if medication.counted_units is None:
        return None
    schedule = medication.schedules[-1]
    start = _skip_to_first_cycle(schedule, get_wall_clock(medication.counted_at, time_zone))
    end = get_wall_clock(now, time_zone)
    period, cycle_units = _measure_cycle(schedule)
    cycle_count = max((end - start) // period, 0)
    used_units = cycle_count * cycle_units + sum(
        units for _, units in _iterate_doses(schedule, start + cycle_count * period, end)
    )
    return max(round(medication.counted_units - used_units, 2), 0)


def set_supply(medication: Medication, units: float | None, time_zone: str, now: datetime) -> None:
    """Count `units` at `now`. Call it after every change of the schedule."""
    wall_clock = get_wall_clock(now, time_zone)
    medication.counted_units = None if units is None else min(units, MAX_SUPPLY_UNITS)
    medication.counted_at = now
    runs_out_on = _find_run_out_date(medication.schedules[-1], medication.counted_units, wall_clock)
    medication.runs_out_on = runs_out_on
    if runs_out_on is None or runs_out_on - wall_clock.date() > LOW_SUPPLY_PERIOD:
        medication.low_supply_notified_at = None


def _find_run_out_date(schedule: Schedule, units: float | None, now: datetime) -> date | None:
    period, cycle_units = _measure_cycle(schedule)
    if units is None or cycle_units == 0:
        return None
    cycle_count, remaining_units = divmod(units, cycle_units)
    start = _skip_to_first_cycle(schedule, now) + min(int(cycle_count), MAX_CYCLE_COUNT) * period
    for day, dose_units in _iterate_doses(schedule, start, start + 3 * period):
        remaining_units = round(remaining_units - dose_units, 2)
        if remaining_units < 0:
            return day
    return None


def _measure_cycle(schedule: Schedule) -> tuple[timedelta, float]:
    """Return the period after which `schedule` repeats, and the units that one period uses."""
    daily_units = sum(dose.units for dose in schedule.dose_times) if schedule.is_active else 0
    if schedule.recurrence is None:
        return WEEK, daily_units * len(schedule.weekdays)
    return timedelta(days=schedule.recurrence.interval_days), daily_units


def _skip_to_first_cycle(schedule: Schedule, start: datetime) -> datetime:
    """Return `start`, or the last instant before the recurrence begins if that is later."""
    if schedule.recurrence is None:
        return start
    eve = schedule.recurrence.start_date - timedelta(days=1)
    return max(start, datetime.combine(eve, time.max))


def _iterate_doses(
    schedule: Schedule, start: datetime, end: datetime
) -> Iterator[tuple[date, float]]:
    for day in list_dates(start.date(), end.date()):
        for dose_time in list_dose_times(schedule, day):
            if start < datetime.combine(day, dose_time.time) <= end:
                yield day, dose_time.units
