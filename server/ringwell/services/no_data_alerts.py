"""The `no_data` alert: a paired ring with no sync, or no new reading, for 24 hours."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import func, select, update

from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.alert import Alert, AlertKind, AlertState
from ringwell.models.device import Device
from ringwell.services.alert_notifications import notify_alert
from ringwell.services.alerts import lock_alerts, mark_alert_handled

NO_DATA_THRESHOLD = timedelta(hours=24)

# A ring uploads readings from before it was paired, and the 24 hours start at pairing regardless.
LAST_DATA_AT = func.least(
    func.greatest(Device.last_sync_at, Device.paired_at),
    func.greatest(Device.last_reading_at, Device.paired_at),
)


def raise_no_data_alerts(now: datetime) -> None:
    """Raise one alert for each ring whose outage has none yet, committing after each."""
    is_due = (
        Device.unpaired_at.is_(None)
        & ~Device.has_no_data_alert
        & (now - NO_DATA_THRESHOLD >= LAST_DATA_AT)
    )

    def process_device(device_id: uuid.UUID) -> None:
        # The UPDATE waits for a concurrent upload and then evaluates `is_due` again.
        row = db.session.execute(
            update(Device)
            .where(Device.id == device_id, is_due)
            .values(has_no_data_alert=True)
            .returning(Device.user_id, LAST_DATA_AT)
        ).one_or_none()
        if row is not None:
            _raise_no_data_alert(*row, now=now)

    process_rows(db.session.scalars(select(Device.id).where(is_due)), process_device)


def _raise_no_data_alert(user_id: uuid.UUID, last_data_at: datetime, *, now: datetime) -> None:
    lock_alerts(user_id)
    hour_count = (now - last_data_at) // timedelta(hours=1)
    alert = Alert(
        user_id=user_id, kind=AlertKind.NO_DATA, value=hour_count, at=last_data_at, end_at=now
    )
    db.session.add(alert)
    db.session.flush()
    notify_alert(alert, now)


def resolve_no_data_alert(user_id: uuid.UUID, device_id: uuid.UUID) -> None:
    """Mark the outage of `device_id` as over, in the caller's transaction."""
    db.session.execute(update(Device).filter_by(id=device_id).values(has_no_data_alert=False))
    alerts = db.session.scalars(
        select(Alert).where(
            Alert.user_id == user_id,
            Alert.kind == AlertKind.NO_DATA,
            Alert.state != AlertState.HANDLED,
        )
    )
    for alert in alerts.all():
        mark_alert_handled(alert, staff_member=None)
