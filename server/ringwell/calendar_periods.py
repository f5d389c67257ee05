"""The calendar days, weeks (Monday to Sunday) and months that trends and reports cover."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from ringwell.local_time import list_dates

ONE_DAY = timedelta(days=1)


class PeriodKind(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class CalendarPeriod:
    kind: PeriodKind
    first_date: date
    last_date: date

    @property
    def dates(self) -> list[date]:
        return list_dates(self.first_date, self.last_date)

    @property
    def previous(self) -> "CalendarPeriod":
        return get_period(self.kind, self.first_date - ONE_DAY)


def get_period(kind: PeriodKind, local_date: date) -> CalendarPeriod:
    """Return the period of `kind` that contains `local_date`."""
    match kind:
        case PeriodKind.DAY:
            return CalendarPeriod(kind, local_date, local_date)
        case PeriodKind.WEEK:
            monday = local_date - timedelta(days=local_date.weekday())
            return CalendarPeriod(kind, monday, monday + timedelta(days=6))
        case PeriodKind.MONTH:
            _, day_count = calendar.monthrange(local_date.year, local_date.month)
            return CalendarPeriod(
                kind, local_date.replace(day=1), local_date.replace(day=day_count)
            )


def list_periods_ending_between(first_date: date, last_date: date) -> list[CalendarPeriod]:
    """Return the periods that end in the inclusive range, by last date, shortest first."""
    return [
        period
        for local_date in list_dates(first_date, last_date)
        for kind in PeriodKind
        if (period := get_period(kind, local_date)).last_date == local_date
    ]
