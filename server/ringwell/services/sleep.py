"""Sleep periods, assembled from sleep readings."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from ringwell.extensions import db
from ringwell.local_time import get_day_bounds, get_local_date
from ringwell.models.reading import MAX_SLEEP_DURATION, Reading, ReadingKind, SleepStage

# Segments separated by this interval or more belong to different periods.
PERIOD_SEPARATION = timedelta(minutes=60)

SELECT_SEGMENTS = select(Reading.sleep_stage, Reading.start_at, Reading.end_at).where(
    Reading.belongs_to(bindparam("user_id")),
    Reading.kind == ReadingKind.SLEEP,
    Reading.start_at >= bindparam("since"),
    Reading.start_at < bindparam("until"),
)


class SleepSegment(NamedTuple):
    stage: SleepStage
    start_at: datetime
    end_at: datetime


@dataclass
class SleepPeriod:
    """Non-overlapping segments in time order, dated by the local date on which they end."""

    segments: list[SleepSegment]
    local_date: date
    is_nap: bool = True

    @property
    def start_at(self) -> datetime:
        return self.segments[0].start_at

    @property
    def end_at(self) -> datetime:
        return self.segments[-1].end_at

    @cached_property
    def stage_minutes(self) -> dict[SleepStage, float]:
        stage_seconds = dict.fromkeys(SleepStage, 0.0)
        for stage, start_at, end_at in self.segments:
            stage_seconds[stage] += (end_at - start_at).total_seconds()
        return {stage: seconds / 60 for stage, seconds in stage_seconds.items()}

    @property
    def minutes_asleep(self) -> float:
        return sum(
            minutes for stage, minutes in self.stage_minutes.items() if stage != SleepStage.AWAKE
        )


def list_sleep_periods(
    user_id: UUID, time_zone: str, first_date: date, last_date: date
) -> list[SleepPeriod]:
    """Return the periods that end from `first_date` to `last_date` inclusive, oldest first."""
    start_at, end_at = get_day_bounds(first_date, last_date, time_zone)
    parameters = {
        "user_id": user_id,
        "since": start_at - MAX_SLEEP_DURATION,
        "until": end_at + PERIOD_SEPARATION,
    }
    rows = db.session.execute(SELECT_SEGMENTS, parameters).all()
    periods = build_sleep_periods(map(SleepSegment._make, rows), time_zone)
    return [period for period in periods if first_date <= period.local_date <= last_date]


def build_sleep_periods(segments: Iterable[SleepSegment], time_zone: str) -> list[SleepPeriod]:
    """Group `segments` into periods. The longest period of a date is its night; others are naps."""
    groups: list[list[SleepSegment]] = []
    for segment in _clip_overlaps(segments):
        if groups and segment.start_at - groups[-1][-1].end_at < PERIOD_SEPARATION:
            groups[-1].append(segment)
        else:
            groups.append([segment])

    periods = [SleepPeriod(group, get_local_date(group[-1].end_at, time_zone)) for group in groups]
    periods_by_date = defaultdict(list)
    for period in periods:
        periods_by_date[period.local_date].append(period)
    for same_date_periods in periods_by_date.values():
        max(same_date_periods, key=lambda period: period.end_at - period.start_at).is_nap = False
    return periods


def _clip_overlaps(segments: Iterable[SleepSegment]) -> Iterator[SleepSegment]:
    """Yield `segments` in time order, assigning each instant to the earliest one that covers it."""
    covered_until = None
    for segment in sorted(segments, key=lambda item: (item.start_at, item.end_at, item.stage)):
        if covered_until is None or segment.start_at >= covered_until:
            yield segment
        elif segment.end_at > covered_until:
            yield segment._replace(start_at=covered_until)
        else:
            continue
        covered_until = segment.end_at
