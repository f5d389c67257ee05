"""Statistics of a measure over a calendar period, computed from per-day aggregates."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import NamedTuple

from ringwell.calendar_periods import CalendarPeriod

DECIMAL_PLACES = 2


class Aggregate(NamedTuple):
    min: float
    max: float
    total: float
    value_count: int

    @property
    def avg(self) -> float:
        return round(self.total / self.value_count, DECIMAL_PLACES)


@dataclass(frozen=True)
class DailySeries:
    """One measure by local date. A date without data has no entry."""

    aggregates: Mapping[date, Aggregate]
    # Two averages that differ by less than this are steady.
    tolerance: float

    def filter_dates(self, dates: Iterable[date]) -> dict[date, Aggregate]:
        return {day: self.aggregates[day] for day in dates if day in self.aggregates}


class Change(StrEnum):
    HIGHER = "higher"
    LOWER = "lower"
    STEADY = "steady"


@dataclass(frozen=True)
class MeasureStatistics:
    min: float
    avg: float
    max: float
    # The local dates on which `min` and `max` first occurred.
    min_date: date
    max_date: date
    # The number of readings; for sleep, the number of nights.
    count: int
    previous_avg: float | None = None
    change: Change | None = None


def aggregate_values(values: list[float]) -> Aggregate:
    return Aggregate(min(values), max(values), sum(values), len(values))


def merge_aggregates(aggregates: Iterable[Aggregate]) -> Aggregate:
    minimums, maximums, totals, value_counts = zip(*aggregates, strict=True)
    return Aggregate(min(minimums), max(maximums), sum(totals), sum(value_counts))


def compute_statistics(
    series: DailySeries, period: CalendarPeriod, *, includes_comparison: bool = True
) -> MeasureStatistics | None:
    """Return the statistics of `period`, or None without data. Every reading weighs the same."""
    days = series.filter_dates(period.dates)
    if not days:
        return None
    merged = merge_aggregates(days.values())
    previous_days = series.filter_dates(period.previous.dates) if includes_comparison else {}
    previous_avg = merge_aggregates(previous_days.values()).avg if previous_days else None
    return MeasureStatistics(
        min=round(merged.min, DECIMAL_PLACES),
        avg=merged.avg,
        max=round(merged.max, DECIMAL_PLACES),
        min_date=min(days, key=lambda day: days[day].min),
        max_date=max(days, key=lambda day: days[day].max),
        count=merged.value_count,
        previous_avg=previous_avg,
        change=_classify_change(merged.avg, previous_avg, series.tolerance),
    )


def _classify_change(avg: float, previous_avg: float | None, tolerance: float) -> Change | None:
    if previous_avg is None:
        return None
    if abs(avg - previous_avg) < tolerance:
        return Change.STEADY
    return Change.HIGHER if avg > previous_avg else Change.LOWER
