"""The supply counts down with the schedule, so it warns a patient who records no doses too."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from ringwell.local_time import list_dates
from ringwell.models.medication import MAX_SUPPLY_UNITS, Medication, Schedule
from ringwell.services.medications.schedules import get_wall_clock, list_dose_times

LOW_SUPPLY_PERIOD = timedelta(days=7)
WEEK = timedelta(weeks=1)


def compute_supply(medication: Medication, time_zone: str, now: datetime) -> float | None:
    """Return the units left at `now`, or None when the supply was never counted."""
    if medication.counted_units is None:
        return None
    schedule = medication.schedules[-1]
    start, end = get_wall_clock(medication.counted_at, time_zone), get_wall_clock(now, time_zone)
    week_count = max((end - start) // WEEK, 0)
    used_units = week_count * _sum_weekly_units(schedule) + sum(
        units for _, units in _iterate_doses(schedule, start + week_count * WEEK, end)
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
    weekly_units = _sum_weekly_units(schedule)
    if units is None or weekly_units == 0:
        return None
    week_count, remaining_units = divmod(units, weekly_units)
    start = now + int(week_count) * WEEK
    for day, dose_units in _iterate_doses(schedule, start, start + 3 * WEEK):
        remaining_units = round(remaining_units - dose_units, 2)
        if remaining_units < 0:
            return day
    return None


def _sum_weekly_units(schedule: Schedule) -> float:
    daily_units = sum(dose_time.units for dose_time in schedule.dose_times)
    return daily_units * len(schedule.weekdays) if schedule.is_active else 0


def _iterate_doses(
    schedule: Schedule, start: datetime, end: datetime
) -> Iterator[tuple[date, float]]:
    for day in list_dates(start.date(), end.date()):
        for dose_time in list_dose_times(schedule, day):
            if start < datetime.combine(day, dose_time.time) <= end:
                yield day, dose_time.units
