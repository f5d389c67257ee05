"""The summary's sections about ring readings, manual measurements and alerts."""

from collections import defaultdict
from collections.abc import Callable
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import func, select

from ringwell.extensions import db
from ringwell.local_time import get_day_start, get_local_date
from ringwell.measure_statistics import Aggregate, DailySeries, merge_aggregates
from ringwell.models.alert import Alert, AlertEpisode, AlertKind
from ringwell.models.measurement import GlucoseUnit, MeasurementKind
from ringwell.models.profile import Profile
from ringwell.models.reading import ReadingKind
from ringwell.services.health_summary.document import Entry, Section, format_date
from ringwell.services.measurement_series import MeasurementSummary, summarize_measurements
from ringwell.services.reading_series import build_sleep_series, load_daily_series
from ringwell.services.sleep import list_sleep_periods
from ringwell.wording import format_count, format_duration, format_number

MEASUREMENT_LABELS = {
    MeasurementKind.BLOOD_PRESSURE: "Blood pressure",
    MeasurementKind.GLUCOSE: "Blood glucose",
}

# The label, and the template of the most extreme value.
ALERT_WORDING = {
    AlertKind.SPO2_LOW: ("Low blood oxygen", "Lowest {}%"),
    AlertKind.HR_HIGH: ("High resting heart rate", "Highest {} bpm"),
    AlertKind.HR_LOW: ("Low heart rate", "Lowest {} bpm"),
    AlertKind.BP_HIGH: ("Very high blood pressure", "Highest {} mmHg"),
    AlertKind.GLUCOSE_LOW: ("Very low blood glucose", "Lowest {} mg/dL"),
    AlertKind.GLUCOSE_HIGH: ("Very high blood glucose", "Highest {} mg/dL"),
}


class Episode(NamedTuple):
    value: float
    secondary_value: float | None
    end_at: datetime


def build_ring_section(profile: Profile, first_date: date, now: datetime) -> Section:
    last_date = get_local_date(now, profile.time_zone)
    heart_rate = load_daily_series(profile, ReadingKind.HR, first_date, last_date)
    oxygen = load_daily_series(profile, ReadingKind.SPO2, first_date, last_date)
    sleep_periods = list_sleep_periods(profile.id, profile.time_zone, first_date, last_date)
    entries = [
        _describe_series("Heart rate", heart_rate, "day", lambda bpm: f"{format_number(bpm)} bpm"),
        _describe_series("Blood oxygen", oxygen, "day", lambda spo2: f"{format_number(spo2)}%"),
        _describe_series("Sleep", build_sleep_series(sleep_periods), "night", format_duration),
    ]
    return Section("ring", "Ring readings", list(filter(None, entries)), "No ring readings")


def build_measurements_section(profile: Profile, first_date: date, now: datetime) -> Section:
    entries = [
        _describe_measurements(label, summary, profile.time_zone)
        for kind, label in MEASUREMENT_LABELS.items()
        if (summary := summarize_measurements(profile, kind, now))
    ]
    return Section("measurements", "Home measurements", entries, "No measurements")


def build_alerts_section(profile: Profile, first_date: date, now: datetime) -> Section:
    end_at = func.coalesce(AlertEpisode.end_at, Alert.end_at)
    rows = db.session.execute(
        select(
            Alert.kind,
            func.coalesce(AlertEpisode.value, Alert.value),
            func.coalesce(AlertEpisode.secondary_value, Alert.secondary_value),
            end_at,
        )
        .outerjoin(AlertEpisode)
        .where(
            Alert.user_id == profile.id,
            Alert.withdrawn_at.is_(None),
            end_at >= get_day_start(first_date, profile.time_zone),
        )
    )
    episodes_by_kind = defaultdict(list)
    for kind, *episode in rows:
        episodes_by_kind[kind].append(Episode._make(episode))
    entries = [
        _describe_episodes(kind, episodes_by_kind[kind], profile.time_zone)
        for kind in ALERT_WORDING
        if kind in episodes_by_kind
    ]
    return Section("alerts", "Alerts", entries, "No alerts")


def _describe_series(
    label: str, series: DailySeries, day_noun: str, format_value: Callable[[float], str]
) -> Entry | None:
    if not series.aggregates:
        return None
    merged = merge_aggregates(series.aggregates.values())
    detail = (
        f"{format_value(merged.min)} to {format_value(merged.max)}, "
        f"over {format_count(len(series.aggregates), day_noun)}"
    )
    return Entry(label, f"Average {format_value(merged.avg)}", detail)


def _format_values(*values: float | None, decimal_places: int = 0) -> str:
    """Return "128", or "128/82" when there is a second value."""
    return "/".join(format_number(value, decimal_places) for value in values if value is not None)


def _describe_measurements(label: str, summary: MeasurementSummary, time_zone: str) -> Entry:
    decimal_places = 1 if summary.unit == GlucoseUnit.MMOL_L else 0
    aggregates: list[Aggregate] = list(filter(None, [summary.primary, summary.secondary]))

    def format_values(values: list[float | None]) -> str:
        return _format_values(*values, decimal_places=decimal_places)

    latest = summary.latest
    latest_values = format_values([latest.systolic, latest.diastolic, latest.glucose])
    latest_date = format_date(get_local_date(latest.measured_at, time_zone))
    latest_text = f"Latest {latest_values} {summary.unit}, on {latest_date}"
    if not aggregates:
        return Entry(label, "None in these 30 days", latest_text)

    average = format_values([aggregate.avg for aggregate in aggregates])
    ranges = " over ".join(
        f"{format_values([aggregate.min])}–{format_values([aggregate.max])}"
        for aggregate in aggregates
    )
    count = format_count(aggregates[0].value_count, "reading")
    return Entry(label, f"Average {average} {summary.unit}", f"{ranges}, in {count}\n{latest_text}")


def _describe_episodes(kind: AlertKind, episodes: list[Episode], time_zone: str) -> Entry:
    label, template = ALERT_WORDING[kind]
    extreme = max(episodes, key=lambda episode: kind.get_excess(episode.value, 0))
    last_date = get_local_date(max(episode.end_at for episode in episodes), time_zone)
    extreme_text = template.format(_format_values(extreme.value, extreme.secondary_value))
    detail = f"{extreme_text}. Last on {format_date(last_date)}"
    return Entry(label, format_count(len(episodes), "episode"), detail)
