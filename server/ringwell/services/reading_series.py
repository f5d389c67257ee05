"""Ring readings aggregated by time bucket and by local date."""

import uuid
from bisect import bisect_right
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import DateTime, case, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from ringwell.calendar_periods import ONE_DAY
from ringwell.extensions import db
from ringwell.local_time import get_day_start, list_dates
from ringwell.measure_statistics import Aggregate, DailySeries, aggregate_values
from ringwell.models.profile import Profile
from ringwell.models.reading import MAX_SLEEP_DURATION, Reading, ReadingKind
from ringwell.services.sleep import SleepPeriod

SPOT_SAMPLE_DURATION = timedelta(minutes=5)
TOLERANCES = {ReadingKind.HR: 3, ReadingKind.SPO2: 2, ReadingKind.SLEEP: 15}


class Bucket(NamedTuple):
    edge_index: int
    first_reading_at: datetime
    aggregate: Aggregate


def load_buckets(user_id: uuid.UUID, kind: ReadingKind, edges: list[datetime]) -> list[Bucket]:
    """Return the non-empty buckets between consecutive `edges`, in time order."""
    edge_array = literal(edges, ARRAY(DateTime(timezone=True)))
    bucket_number = func.width_bucket(Reading.start_at, edge_array).label("bucket_number")
    rows = db.session.execute(
        select(
            bucket_number,
            func.min(Reading.start_at),
            func.min(Reading.value),
            func.max(Reading.value),
            func.sum(Reading.value),
            func.count(),
        )
        .where(
            Reading.belongs_to(user_id),
            Reading.kind == kind,
            Reading.start_at >= edges[0],
            Reading.start_at < edges[-1],
        )
        .group_by("bucket_number")
    )
    return sorted(
        Bucket(number - 1, first_reading_at, Aggregate(minimum, maximum, total, value_count))
        for number, first_reading_at, minimum, maximum, total, value_count in rows
    )


def load_daily_series(
    profile: Profile, kind: ReadingKind, first_date: date, last_date: date
) -> DailySeries:
    """Return heart rate or SpO2 from `first_date` to `last_date` inclusive."""
    edges = _list_day_edges(first_date, last_date, profile.time_zone)
    aggregates = {
        first_date + timedelta(days=bucket.edge_index): bucket.aggregate
        for bucket in load_buckets(profile.id, kind, edges)
    }
    return DailySeries(aggregates, TOLERANCES[kind])


def build_sleep_series(periods: Iterable[SleepPeriod]) -> DailySeries:
    """Return the minutes asleep of each night. Naps do not count."""
    aggregates = {
        period.local_date: aggregate_values([period.minutes_asleep])
        for period in periods
        if not period.is_nap
    }
    return DailySeries(aggregates, TOLERANCES[ReadingKind.SLEEP])


def load_daily_wear(profile: Profile, first_date: date, last_date: date) -> dict[date, timedelta]:
    """Return how much of each date the union of the readings' intervals covers."""
    edges = _list_day_edges(first_date, last_date, profile.time_zone)
    end_at = case(
        (Reading.end_at > Reading.start_at, Reading.end_at),
        else_=Reading.start_at + SPOT_SAMPLE_DURATION,
    )
    union = (
        select(func.unnest(func.range_agg(func.tstzrange(Reading.start_at, end_at))).label("span"))
        .where(
            Reading.belongs_to(profile.id),
            # Naming the kinds lets the primary key serve the condition on start_at.
            Reading.kind.in_(list(ReadingKind)),
            Reading.start_at >= edges[0] - MAX_SLEEP_DURATION,
            Reading.start_at < edges[-1],
        )
        .subquery()
    )
    dates = list_dates(first_date, last_date)
    wear = dict.fromkeys(dates, timedelta())
    for span_start, span_end in db.session.execute(
        select(func.lower(union.c.span), func.upper(union.c.span))
    ):
        index = max(bisect_right(edges, span_start) - 1, 0)
        while index < len(dates) and edges[index] < span_end:
            wear[dates[index]] += min(span_end, edges[index + 1]) - max(span_start, edges[index])
            index += 1
    return wear


def _list_day_edges(first_date: date, last_date: date, time_zone: str) -> list[datetime]:
    return [get_day_start(day, time_zone) for day in list_dates(first_date, last_date + ONE_DAY)]
