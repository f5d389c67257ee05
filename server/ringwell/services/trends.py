"""One measure over one calendar period, in the patient's time zone."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from statistics import median
from typing import NamedTuple

from sqlalchemy import select

from ringwell.calendar_periods import CalendarPeriod, PeriodKind, get_period
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.local_time import get_day_bounds, get_local_date, get_local_instant, list_dates
from ringwell.measure_statistics import (
    DECIMAL_PLACES,
    Aggregate,
    DailySeries,
    MeasureStatistics,
    aggregate_values,
    compute_statistics,
)
from ringwell.models.device import Device
from ringwell.models.measurement import GlucoseUnit, MeasurementKind, convert_glucose
from ringwell.models.profile import Profile
from ringwell.models.reading import READING_UNITS, Reading, ReadingKind
from ringwell.schemas.trends import TrendKind
from ringwell.services import measurement_checks, measurement_series, reading_series
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.sleep import SleepPeriod, list_sleep_periods
from ringwell.usual_sleep import USUAL_SLEEP_WINDOW, compute_usual_sleep

MAX_POINT_COUNT = 300
DAY_BUCKET_DURATION = timedelta(minutes=15)
USUAL_RANGE_WINDOW = timedelta(days=27)
USUAL_RANGE_MIN_DAY_COUNT = 7


class TrendPoint(NamedTuple):
    at: datetime
    min: float
    avg: float
    max: float
    secondary_avg: float | None


class UsualRange(NamedTuple):
    min: float
    max: float


class TrendLimits(NamedTuple):
    low: float | None
    high: float | None
    set_by_name: str | None = None


@dataclass
class Trend:
    kind: TrendKind
    period: CalendarPeriod
    time_zone: str
    start_at: datetime
    end_at: datetime
    unit: str = ""
    points: list[TrendPoint] = field(default_factory=list)
    stats: MeasureStatistics | None = None
    secondary_stats: MeasureStatistics | None = None
    usual_range: UsualRange | None = None
    limits: TrendLimits | None = None
    sleep_periods: list[SleepPeriod] = field(default_factory=list)
    latest_date: date | None = None


def build_trend(
    profile: Profile, kind: TrendKind, period_kind: PeriodKind, local_date: date | None
) -> Trend:
    today = get_local_date(get_now(), profile.time_zone)
    period = get_period(period_kind, local_date or today)
    bounds = get_day_bounds(period.first_date, period.last_date, profile.time_zone)
    trend = Trend(kind, period, profile.time_zone, *bounds)

    window_end = min(period.last_date, max(today, period.first_date))
    usual_dates = list_dates(window_end - USUAL_RANGE_WINDOW, window_end)
    if kind in (TrendKind.BLOOD_PRESSURE, TrendKind.GLUCOSE):
        _add_measurements(trend, profile)
    elif kind == TrendKind.SLEEP:
        _add_sleep(trend, profile, window_end)
    else:
        _add_spot_samples(trend, profile, usual_dates)

    if not trend.points and (latest_at := _find_latest_instant(profile, kind)):
        trend.latest_date = get_local_date(latest_at, profile.time_zone)
    return trend


def _add_spot_samples(trend: Trend, profile: Profile, usual_dates: list[date]) -> None:
    kind, period = ReadingKind(trend.kind), trend.period
    first_date = min(period.previous.first_date, usual_dates[0])
    series = reading_series.load_daily_series(profile, kind, first_date, period.last_date)
    trend.stats = compute_statistics(series, period)

    if period.kind == PeriodKind.DAY:
        bucket_count = (trend.end_at - trend.start_at) // DAY_BUCKET_DURATION
        edges = [trend.start_at + index * DAY_BUCKET_DURATION for index in range(bucket_count + 1)]
        trend.points = [
            _create_point(bucket.first_reading_at, bucket.aggregate)
            for bucket in reading_series.load_buckets(profile.id, kind, edges)
        ]
    else:
        trend.points = _list_daily_points(trend, series)

    days = series.filter_dates(usual_dates).values()
    if len(days) >= USUAL_RANGE_MIN_DAY_COUNT:
        trend.usual_range = UsualRange(
            median(day.min for day in days), median(day.max for day in days)
        )

    limits = get_alert_limits(profile.id)
    set_by_name = limits.set_by.name if limits.set_by else None
    trend.unit = READING_UNITS[kind]
    if kind == ReadingKind.HR:
        trend.limits = TrendLimits(limits.hr_low, limits.hr_high, set_by_name)
    else:
        trend.limits = TrendLimits(limits.spo2_low, None, set_by_name)


def _add_sleep(trend: Trend, profile: Profile, window_end: date) -> None:
    period = trend.period
    first_date = min(period.previous.first_date, window_end - USUAL_SLEEP_WINDOW)
    sleep_periods = list_sleep_periods(profile.id, profile.time_zone, first_date, period.last_date)
    series = reading_series.build_sleep_series(sleep_periods)
    trend.unit = READING_UNITS[ReadingKind.SLEEP]
    trend.stats = compute_statistics(series, period)
    trend.points = _list_daily_points(trend, series)
    if period.kind == PeriodKind.DAY:
        trend.sleep_periods = [
            item for item in sleep_periods if item.local_date == period.last_date
        ]

    minutes_by_date = {night_date: night.avg for night_date, night in series.aggregates.items()}
    if usual_sleep := compute_usual_sleep(minutes_by_date, window_end):
        trend.usual_range = UsualRange(usual_sleep.min, usual_sleep.max)


def _add_measurements(trend: Trend, profile: Profile) -> None:
    kind, period = MeasurementKind(trend.kind), trend.period
    measurements = measurement_series.load_measurements(
        profile, kind, period.previous.first_date, period.last_date
    )
    unit = measurement_series.get_glucose_unit(measurements)
    primary, secondary = measurement_series.build_daily_series(measurements, trend.time_zone, unit)
    trend.stats = compute_statistics(primary, period)
    trend.secondary_stats = compute_statistics(secondary, period)

    if period.kind == PeriodKind.DAY:
        for measurement in measurements[-MAX_POINT_COUNT:]:
            if measurement.measured_at >= trend.start_at:
                value, secondary_value = measurement.get_values(unit)
                trend.points.append(
                    _create_point(
                        measurement.measured_at, aggregate_values([value]), secondary_value
                    )
                )
    else:
        trend.points = _list_daily_points(trend, primary, secondary)

    if kind == MeasurementKind.BLOOD_PRESSURE:
        trend.unit = "mmHg"
        trend.limits = TrendLimits(None, measurement_checks.SYSTOLIC_ALERT_LIMIT)
    else:
        low, high = (
            round(convert_glucose(limit, GlucoseUnit.MG_DL, unit), 1)
            for limit in (
                measurement_checks.GLUCOSE_LOW_LIMIT_MG_DL,
                measurement_checks.GLUCOSE_HIGH_LIMIT_MG_DL,
            )
        )
        trend.unit, trend.limits = unit, TrendLimits(low, high)


def _list_daily_points(
    trend: Trend, series: DailySeries, secondary_series: DailySeries | None = None
) -> list[TrendPoint]:
    secondary_days = secondary_series.aggregates if secondary_series else {}
    return [
        _create_point(
            get_local_instant(day, time(12), trend.time_zone),
            aggregate,
            secondary_days[day].avg if day in secondary_days else None,
        )
        for day, aggregate in series.filter_dates(trend.period.dates).items()
    ]


def _create_point(
    at: datetime, aggregate: Aggregate, secondary_avg: float | None = None
) -> TrendPoint:
    minimum, maximum = round(aggregate.min, DECIMAL_PLACES), round(aggregate.max, DECIMAL_PLACES)
    return TrendPoint(at, minimum, aggregate.avg, maximum, secondary_avg)


def _find_latest_instant(profile: Profile, kind: TrendKind) -> datetime | None:
    if kind in (TrendKind.BLOOD_PRESSURE, TrendKind.GLUCOSE):
        latest = measurement_series.find_latest_measurement(profile.id, MeasurementKind(kind))
        return latest.measured_at if latest else None
    # One backward index probe per ring, however long its history is. A night is dated by its end.
    latest_of_device = (
        select(Reading.end_at if kind == TrendKind.SLEEP else Reading.start_at)
        .where(Reading.device_id == Device.id, Reading.kind == ReadingKind(kind))
        .order_by(Reading.start_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    instants = db.session.scalars(select(latest_of_device).where(Device.user_id == profile.id))
    return max(filter(None, instants), default=None)
