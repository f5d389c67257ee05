"""Follows up on alerts by SMS, since a notification cannot wake a suspended phone."""

import uuid
from collections.abc import Callable
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select

from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.alert import Alert, AlertState
from ringwell.services.alert_details import find_latest_reading, list_alert_viewers
from ringwell.services.alert_notifications import REPEAT_INTERVAL, build_public_text, notify_alert
from ringwell.services.alerts import lock_alerts
from ringwell.services.sms import send_sms

MAX_EPISODE_AGE = timedelta(hours=24)


def escalate_alerts(now: datetime) -> None:
    """Decide once for each notification, ten minutes after it, whether it goes by SMS."""

    def escalate_alert(alert: Alert) -> None:
        alert.sms_due_at = None
        if _needs_sms(alert, now):
            _send_alert_sms(alert)

    _process_alerts(Alert.sms_due_at <= now, escalate_alert)


def send_deferred_notifications(now: datetime) -> None:
    """Notify the new episodes that the hourly limit held back."""
    is_due = (
        (Alert.state == AlertState.OPEN)
        & Alert.has_deferred_notification
        & (Alert.notified_at <= now - REPEAT_INTERVAL)
    )
    _process_alerts(is_due, lambda alert: notify_alert(alert, now))


def _process_alerts(condition: ColumnElement[bool], process_alert: Callable[[Alert], None]) -> None:
    """Call `process_alert` for each alert that still meets `condition` under its lock."""

    def process_patient(user_id: uuid.UUID) -> None:
        lock_alerts(user_id)
        for alert in db.session.scalars(
            select(Alert).filter_by(user_id=user_id).where(condition)
        ).all():
            process_alert(alert)

    process_rows(
        db.session.scalars(select(Alert.user_id).where(condition).distinct()), process_patient
    )


def _needs_sms(alert: Alert, now: datetime) -> bool:
    if alert.state == AlertState.HANDLED or now - alert.end_at > MAX_EPISODE_AGE:
        return False
    if alert.state == AlertState.ACKNOWLEDGED:
        latest = find_latest_reading(alert)
        return latest is None or not latest.is_in_range
    return True


def _send_alert_sms(alert: Alert) -> None:
    title, body = build_public_text(alert)
    viewer_phones = [viewer.phone for viewer in list_alert_viewers(alert) if not viewer.seen_at]
    for phone in filter(None, [alert.patient.current_phone, *viewer_phones]):
        send_sms(phone, f"{title}. {body}", user_id=alert.user_id)
