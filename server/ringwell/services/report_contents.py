"""Computes what reports contain, from one load of a patient's data."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import msgspec

from ringwell.calendar_periods import CalendarPeriod
from ringwell.local_time import get_day_bounds
from ringwell.measure_statistics import compute_statistics
from ringwell.models.measurement import GlucoseUnit, MeasurementKind
from ringwell.models.profile import Profile
from ringwell.models.reading import ReadingKind
from ringwell.models.report import MIN_WEAR_MINUTES
from ringwell.services import measurement_series, reading_series
from ringwell.services.sleep import list_sleep_periods


@dataclass(frozen=True)
class ReportContent:
    wear_minutes: int
    stats: dict[str, Any]
    glucose_unit: GlucoseUnit | None

    @property
    def has_data(self) -> bool:
        return self.wear_minutes > 0 or any(self.stats.values())


class ReportSource:
    """The data of `periods` and of the periods before them, loaded with six SQL statements."""

    def __init__(self, profile: Profile, periods: Sequence[CalendarPeriod]) -> None:
        dates = (
            min(period.previous.first_date for period in periods),
            max(period.last_date for period in periods),
        )
        self._time_zone = profile.time_zone
        self._wear = reading_series.load_daily_wear(profile, *dates)
        self._ring_series = {
            "hr": reading_series.load_daily_series(profile, ReadingKind.HR, *dates),
            "spo2": reading_series.load_daily_series(profile, ReadingKind.SPO2, *dates),
            "sleep": reading_series.build_sleep_series(
                list_sleep_periods(profile.id, profile.time_zone, *dates)
            ),
        }
        self._systolic, self._diastolic = measurement_series.build_daily_series(
            measurement_series.load_measurements(profile, MeasurementKind.BLOOD_PRESSURE, *dates),
            profile.time_zone,
            GlucoseUnit.MG_DL,
        )
        self._glucose_measurements = measurement_series.load_measurements(
            profile, MeasurementKind.GLUCOSE, *dates
        )

    def compute_content(self, period: CalendarPeriod) -> ReportContent:
        """Ring statistics need enough wear time, in the previous period too for a comparison."""
        wear_minutes = self._sum_wear_minutes(period)
        is_comparable = self._sum_wear_minutes(period.previous) >= MIN_WEAR_MINUTES
        stats = {
            name: compute_statistics(series, period, includes_comparison=is_comparable)
            if wear_minutes >= MIN_WEAR_MINUTES
            else None
            for name, series in self._ring_series.items()
        }
        stats["systolic"] = compute_statistics(self._systolic, period)
        stats["diastolic"] = compute_statistics(self._diastolic, period)

        start_at, end_at = get_day_bounds(
            period.previous.first_date, period.last_date, self._time_zone
        )
        glucose_measurements = [
            item for item in self._glucose_measurements if start_at <= item.measured_at < end_at
        ]
        unit = measurement_series.get_glucose_unit(glucose_measurements)
        glucose, _ = measurement_series.build_daily_series(
            glucose_measurements, self._time_zone, unit
        )
        stats["glucose"] = compute_statistics(glucose, period)
        return ReportContent(
            wear_minutes, msgspec.to_builtins(stats), unit if stats["glucose"] else None
        )

    def _sum_wear_minutes(self, period: CalendarPeriod) -> int:
        wear = sum((self._wear[day] for day in period.dates), timedelta())
        return wear // timedelta(minutes=1)
