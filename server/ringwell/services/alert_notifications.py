"""Notifies the patient, her viewers and the care team of an alert. Nothing here commits."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import delete

from ringwell.access import list_viewer_ids
from ringwell.extensions import db
from ringwell.models.alert import Alert, AlertKind, AlertRecipient
from ringwell.models.care_team_notice import NoticeReason
from ringwell.models.notification import NotificationChannel
from ringwell.models.share_grant import Scope
from ringwell.schemas.alerts import AlertSchema, SharedAlertSchema
from ringwell.services.care_team_notices import notify_care_team
from ringwell.services.events import emit_to_user
from ringwell.services.notifications import notify_user

SMS_DELAY = timedelta(minutes=10)
REPEAT_INTERVAL = timedelta(hours=1)

alert_schema = AlertSchema()
shared_alert_schema = SharedAlertSchema()


def build_public_text(alert: Alert) -> tuple[str, str]:
    """Return a title and a body for lock screens and SMS, without health values."""
    title = f"Alert for {alert.patient.display_name}"
    if alert.kind == AlertKind.NO_DATA:
        return title, "The ring has sent no readings for a day. Open Ringwell to check."
    return title, "A reading needs attention. Open Ringwell to see it."


def notify_alert(alert: Alert, now: datetime) -> None:
    """Notify everyone who may see `alert`, mark it unseen and schedule its SMS."""
    alert.notified_at = now
    alert.sms_due_at = now + SMS_DELAY
    alert.has_deferred_notification = False
    db.session.execute(delete(AlertRecipient).filter_by(alert_id=alert.id))

    viewer_ids = emit_alert_event(alert, "alert:new")
    if alert.kind != AlertKind.NO_DATA:
        notify_care_team(alert.user_id, NoticeReason.NEW_ALERT)
    _notify_account(alert, alert.user_id)
    for viewer_id in viewer_ids:
        _notify_account(alert, viewer_id)


def _notify_account(alert: Alert, user_id: uuid.UUID) -> None:
    db.session.add(AlertRecipient(alert_id=alert.id, user_id=user_id))
    title, body = build_public_text(alert)
    data = {"alertId": str(alert.id)}
    is_viewer = user_id != alert.user_id
    if is_viewer:
        data["ownerId"] = str(alert.user_id)
    notify_user(
        user_id,
        kind="alert",
        channel=NotificationChannel.ALERTS,
        title=title,
        body=body,
        data=data,
        subject_id=alert.user_id if is_viewer else None,
    )


def emit_alert_event(alert: Alert, event_name: str = "alert:updated") -> list[uuid.UUID]:
    """Emit `alert` to the patient and to viewers with the alerts scope; return the viewers' ids."""
    viewer_ids = list_viewer_ids(alert.user_id, Scope.ALERTS)
    emit_to_user(alert.user_id, event_name, alert_schema.dump(alert))
    for viewer_id in viewer_ids:
        emit_to_user(viewer_id, event_name, shared_alert_schema.dump(alert))
    return viewer_ids
