"""Manual readings as daily series and summaries."""

import uuid
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import select

from ringwell.extensions import db
from ringwell.local_time import get_day_bounds, get_local_date
from ringwell.measure_statistics import Aggregate, DailySeries, aggregate_values, merge_aggregates
from ringwell.models.measurement import GlucoseUnit, Measurement, MeasurementKind, convert_glucose
from ringwell.models.profile import Profile

BLOOD_PRESSURE_TOLERANCE_MMHG = 5
GLUCOSE_TOLERANCE_MG_DL = 10
SUMMARY_DAY_COUNT = 30


@dataclass(frozen=True)
class MeasurementSummary:
    """`primary` is systolic pressure or glucose, and `secondary` is diastolic pressure.

    Both cover the last `SUMMARY_DAY_COUNT` days, and are None without readings in that time.
    """

    latest: Measurement
    unit: str
    primary: Aggregate | None
    secondary: Aggregate | None


def load_measurements(
    profile: Profile, kind: MeasurementKind, first_date: date, last_date: date
) -> Sequence[Measurement]:
    """Return the readings from `first_date` to `last_date` inclusive, oldest first."""
    start_at, end_at = get_day_bounds(first_date, last_date, profile.time_zone)
    return db.session.scalars(
        select(Measurement)
        .filter_by(user_id=profile.id, kind=kind)
        .where(Measurement.measured_at >= start_at, Measurement.measured_at < end_at)
        .order_by(Measurement.measured_at)
    ).all()


def find_latest_measurement(user_id: uuid.UUID, kind: MeasurementKind) -> Measurement | None:
    return db.session.scalar(
        select(Measurement)
        .filter_by(user_id=user_id, kind=kind)
        .order_by(Measurement.measured_at.desc())
        .limit(1)
    )


def get_glucose_unit(measurements: Sequence[Measurement]) -> GlucoseUnit:
    """Return the unit of the last of `measurements`, in which all of them are presented."""
    return (measurements[-1].glucose_unit if measurements else None) or GlucoseUnit.MG_DL


def build_daily_series(
    measurements: Iterable[Measurement], time_zone: str, glucose_unit: GlucoseUnit
) -> tuple[DailySeries, DailySeries]:
    """Return the systolic and diastolic series, or the glucose series and an empty one."""
    primary_values, secondary_values = defaultdict(list), defaultdict(list)
    for measurement in measurements:
        local_date = get_local_date(measurement.measured_at, time_zone)
        value, secondary_value = measurement.get_values(glucose_unit)
        primary_values[local_date].append(value)
        if secondary_value is not None:
            secondary_values[local_date].append(secondary_value)
    tolerance = (
        BLOOD_PRESSURE_TOLERANCE_MMHG
        if secondary_values
        else convert_glucose(GLUCOSE_TOLERANCE_MG_DL, GlucoseUnit.MG_DL, glucose_unit)
    )
    return _build_series(primary_values, tolerance), _build_series(secondary_values, tolerance)


def summarize_measurements(
    profile: Profile, kind: MeasurementKind, now: datetime
) -> MeasurementSummary | None:
    """Return the latest reading of `kind` with recent statistics, or None without any reading."""
    latest = find_latest_measurement(profile.id, kind)
    if latest is None:
        return None
    today = get_local_date(now, profile.time_zone)
    recent = load_measurements(profile, kind, today - timedelta(SUMMARY_DAY_COUNT - 1), today)
    primary, secondary = (
        merge_aggregates(series.aggregates.values()) if series.aggregates else None
        for series in build_daily_series(recent, profile.time_zone, get_glucose_unit([latest]))
    )
    return MeasurementSummary(latest, latest.glucose_unit or "mmHg", primary, secondary)


def _build_series(values_by_date: dict[date, list[float]], tolerance: float) -> DailySeries:
    aggregates = {day: aggregate_values(values) for day, values in values_by_date.items()}
    return DailySeries(aggregates, tolerance)
