"""Schedule arithmetic. Every `datetime` here is a naive local wall-clock time."""

import uuid
from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta
from itertools import product
from typing import TypedDict
from zoneinfo import ZoneInfo

from ringwell.local_time import list_dates
from ringwell.models.medication import DoseTime, Schedule

# Longer than the period of the health summary.
HISTORY_RETENTION = timedelta(days=60)


class DoseTimeRequest(TypedDict):
    time: time
    units: float


def get_wall_clock(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def is_scheduled_on(schedule: Schedule, day: date) -> bool:
    if schedule.recurrence is None:
        return day.isoweekday() in schedule.weekdays
    day_count = (day - schedule.recurrence.start_date).days
    return day_count >= 0 and day_count % schedule.recurrence.interval_days == 0


def list_dose_times(schedule: Schedule, day: date) -> list[DoseTime]:
    if not schedule.is_active or not is_scheduled_on(schedule, day):
        return []
    return [dose_time for dose_time in schedule.dose_times if dose_time.first_date <= day]


def iterate_due_doses(
    schedules: Sequence[Schedule], first_date: date, now: datetime
) -> Iterator[tuple[uuid.UUID, date]]:
    """Yield the dose time id and the date of each dose from `first_date` until `now`."""
    for day in list_dates(first_date, now.date()):
        schedule = next((s for s in reversed(schedules) if s.first_date <= day), None)
        for dose_time in list_dose_times(schedule, day) if schedule else []:
            if datetime.combine(day, dose_time.time) <= now:
                yield dose_time.id, day


def get_first_date(dose_time: time, now: datetime) -> date:
    """Return tomorrow if `dose_time` has passed, since that dose may already have been taken."""
    has_passed = dose_time < now.time().replace(second=0, microsecond=0)
    return now.date() + timedelta(days=has_passed)


def build_dose_times(
    requests: Sequence[DoseTimeRequest],
    previous: Sequence[DoseTime],
    now: datetime,
    taken_count: int = 0,
) -> list[DoseTime]:
    """Return `requests` in time order, each with the identity of the nearest `previous` dose.

    The first `taken_count` new doses start tomorrow: they stand for doses of a replaced
    medicine that were taken today.
    """
    previous_by_time = _match_nearest([request["time"] for request in requests], previous)
    dose_times = []
    for index, request in enumerate(sorted(requests, key=lambda request: request["time"])):
        if match := previous_by_time.get(request["time"]):
            dose_time_id, first_date = match.id, match.first_date
        elif index < taken_count:
            dose_time_id, first_date = uuid.uuid4(), now.date() + timedelta(days=1)
        else:
            dose_time_id, first_date = uuid.uuid4(), get_first_date(request["time"], now)
        dose_times.append(DoseTime(dose_time_id, request["time"], request["units"], first_date))
    return dose_times


def append_schedule(schedules: Sequence[Schedule], schedule: Schedule) -> list[Schedule]:
    """Return `schedules` and `schedule`, without those superseded before the retention period."""
    cutoff_date = schedule.first_date - HISTORY_RETENTION
    old_count = sum(previous.first_date < cutoff_date for previous in schedules)
    return [*schedules[max(old_count - 1, 0) :], schedule]


def _match_nearest(times: Sequence[time], previous: Sequence[DoseTime]) -> dict[time, DoseTime]:
    def get_distance(pair: tuple[time, DoseTime]) -> timedelta:
        return abs(datetime.combine(date.min, pair[0]) - datetime.combine(date.min, pair[1].time))

    matches: dict[time, DoseTime] = {}
    for new_time, dose_time in sorted(product(times, previous), key=get_distance):
        if new_time not in matches and dose_time not in matches.values():
            matches[new_time] = dose_time
    return matches
