"""What surrounds one alert: its chart, corrections, the latest reading, and who has seen it."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row, func, select

from ringwell.access import list_viewer_ids
from ringwell.extensions import db
from ringwell.models.alert import Alert, AlertCorrection, AlertEpisode, AlertKind, AlertRecipient
from ringwell.models.measurement import GlucoseUnit, MeasurementKind
from ringwell.models.profile import Profile
from ringwell.models.reading import Reading, ReadingKind
from ringwell.models.share_grant import Scope
from ringwell.schemas.vitals import ValueStatus
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.measurement_checks import get_alert_kind
from ringwell.services.measurement_series import find_latest_measurement
from ringwell.services.vitals import get_latest_values

READING_KINDS = {
    AlertKind.HR_HIGH: ReadingKind.HR,
    AlertKind.HR_LOW: ReadingKind.HR,
    AlertKind.SPO2_LOW: ReadingKind.SPO2,
}
MEASUREMENT_KINDS = {
    AlertKind.BP_HIGH: MeasurementKind.BLOOD_PRESSURE,
    AlertKind.GLUCOSE_LOW: MeasurementKind.GLUCOSE,
    AlertKind.GLUCOSE_HIGH: MeasurementKind.GLUCOSE,
}
# A ring logs SpO2 hourly, so its margin reaches one reading on each side.
CHART_MARGINS = {ReadingKind.HR: timedelta(minutes=30), ReadingKind.SPO2: timedelta(minutes=65)}
CHART_BUCKET_COUNT = 150
MAX_EARLIER_EPISODE_COUNT = 10


@dataclass(frozen=True)
class LatestReading:
    at: datetime
    is_in_range: bool
    value: float | None
    secondary_value: float | None = None


@dataclass(frozen=True)
class AlertViewer:
    id: uuid.UUID
    name: str
    phone: str
    # False for a viewer who got the alerts scope after the last notification.
    is_notified: bool
    seen_at: datetime | None


def build_alert_detail(alert: Alert, *, includes_vitals: bool = True) -> dict[str, Any]:
    """Return the alert's columns and context; other readings' values need `includes_vitals`."""
    latest = find_latest_reading(alert)
    if latest is not None and not includes_vitals:
        latest = replace(latest, value=None, secondary_value=None)
    patient_recipient = db.session.get(AlertRecipient, (alert.id, alert.user_id))
    return {
        **{column.key: getattr(alert, column.key) for column in Alert.__table__.columns},
        "points": _list_chart_points(alert) if includes_vitals else [],
        "latest": latest,
        "earlier_episodes": _list_earlier_episodes(alert),
        "corrections": _list_corrections(alert, includes_vitals=includes_vitals),
        "viewers": [viewer for viewer in list_alert_viewers(alert) if viewer.is_notified],
        "patient_seen_at": patient_recipient and patient_recipient.seen_at,
        "handled_by_name": alert.handled_by and alert.handled_by.name,
    }


def find_latest_reading(alert: Alert) -> LatestReading | None:
    """Return the patient's newest reading of the quantity that `alert` is about."""
    if alert.kind in MEASUREMENT_KINDS:
        return _describe_latest_measurement(alert.user_id, MEASUREMENT_KINDS[alert.kind])
    if alert.kind not in READING_KINDS:
        return None
    latest_values = get_latest_values(alert.user_id, get_alert_limits(alert.user_id))
    latest = latest_values.get(READING_KINDS[alert.kind])
    if latest is None:
        return None
    is_in_range = latest.status in (ValueStatus.IN_RANGE, ValueStatus.ACTIVE)
    return LatestReading(latest.at, is_in_range, latest.value)


def list_alert_viewers(alert: Alert) -> list[AlertViewer]:
    """Return the viewers who have the alerts scope now, and when each saw `alert`."""
    rows = db.session.execute(
        select(Profile, AlertRecipient.user_id.is_not(None), AlertRecipient.seen_at)
        .outerjoin(
            AlertRecipient,
            (AlertRecipient.user_id == Profile.id) & (AlertRecipient.alert_id == alert.id),
        )
        .where(Profile.id.in_(list_viewer_ids(alert.user_id, Scope.ALERTS)))
        .order_by(Profile.name, Profile.id)
    )
    return [
        AlertViewer(viewer.id, viewer.display_name, viewer.phone, is_notified, seen_at)
        for viewer, is_notified, seen_at in rows
    ]


def _describe_latest_measurement(user_id: uuid.UUID, kind: MeasurementKind) -> LatestReading | None:
    measurement = find_latest_measurement(user_id, kind)
    if measurement is None:
        return None
    is_in_range = get_alert_kind(measurement) is None
    return LatestReading(
        measurement.measured_at, is_in_range, *measurement.get_values(GlucoseUnit.MG_DL)
    )


def _list_chart_points(alert: Alert) -> Sequence[Row[datetime, Any, float, float]]:
    if alert.kind not in READING_KINDS:
        return []
    reading_kind = READING_KINDS[alert.kind]
    margin = max(CHART_MARGINS[reading_kind], (alert.end_at - alert.at) / 2)
    start_at, end_at = alert.at - margin, alert.end_at + margin
    bucket_width = (end_at - start_at) / CHART_BUCKET_COUNT
    return db.session.execute(
        select(
            func.min(Reading.start_at).label("at"),
            func.avg(Reading.value).label("value"),
            func.min(Reading.value).label("min"),
            func.max(Reading.value).label("max"),
        )
        .where(
            Reading.belongs_to(alert.user_id),
            Reading.kind == reading_kind,
            Reading.start_at.between(start_at, end_at),
        )
        .group_by(func.date_bin(bucket_width, Reading.start_at, start_at))
        .order_by("at")
    ).all()


def _list_corrections(alert: Alert, *, includes_vitals: bool) -> list[dict[str, Any]]:
    if alert.kind not in MEASUREMENT_KINDS:
        return []
    corrections = db.session.scalars(
        select(AlertCorrection).filter_by(alert_id=alert.id).order_by(AlertCorrection.corrected_at)
    )
    return [
        {
            "corrected_at": correction.corrected_at,
            "is_deletion": correction.is_deletion,
            "previous_value": correction.previous_value,
            "previous_secondary_value": correction.previous_secondary_value,
            "value": correction.value if includes_vitals else None,
            "secondary_value": correction.secondary_value if includes_vitals else None,
        }
        for correction in corrections
    ]


def _list_earlier_episodes(alert: Alert) -> Sequence[AlertEpisode]:
    return db.session.scalars(
        select(AlertEpisode)
        .where(AlertEpisode.alert_id == alert.id, AlertEpisode.end_at < alert.at)
        .order_by(AlertEpisode.end_at.desc())
        .limit(MAX_EARLIER_EPISODE_COUNT)
    ).all()
