"""Lists alerts and changes their state."""

import uuid
from collections.abc import Sequence

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from ringwell.clock import get_now
from ringwell.errors import require_found
from ringwell.extensions import db
from ringwell.locks import acquire_advisory_lock
from ringwell.models.alert import Alert, AlertEpisode, AlertRecipient, AlertState
from ringwell.models.staff import StaffMember
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.alert_notifications import emit_alert_event

SELECT_OPEN_ALERTS = (
    select(Alert)
    .where(Alert.user_id == bindparam("user_id"), Alert.state == AlertState.OPEN)
    .order_by(Alert.notified_at.desc())
)


class AlertQuery(PageQuery):
    state: AlertState | None


def lock_alerts(user_id: uuid.UUID) -> None:
    """Serialise changes to the patient's alerts until the transaction ends.

    The lock is advisory because a first alert has no row to lock. Take it after any device lock.
    """
    acquire_advisory_lock(f"alerts:{user_id}")


def lock_alert(alert: Alert) -> None:
    """Take the patient's alert lock and reload `alert`."""
    lock_alerts(alert.user_id)
    db.session.refresh(alert)


def get_alert(user_id: uuid.UUID, alert_id: uuid.UUID) -> Alert:
    return require_found(db.session.scalar(select(Alert).filter_by(id=alert_id, user_id=user_id)))


def list_alerts(user_id: uuid.UUID, query: AlertQuery) -> Page[Alert]:
    statement = select(Alert).filter_by(user_id=user_id)
    if query["state"] is not None:
        statement = statement.filter_by(state=query["state"])
    return fetch_page(statement, query, (Alert.notified_at, Alert.id))


def list_open_alerts(user_id: uuid.UUID) -> Sequence[Alert]:
    return db.session.scalars(SELECT_OPEN_ALERTS, {"user_id": user_id}).all()


def acknowledge_alert(alert: Alert) -> Alert:
    """Acknowledge an open `alert` and commit. In any other state it is left unchanged."""
    lock_alert(alert)
    if alert.state == AlertState.OPEN:
        alert.acknowledged_at = get_now()
        _change_state(alert, AlertState.ACKNOWLEDGED)
    db.session.commit()
    return alert


def handle_alert(alert: Alert, staff_member: StaffMember) -> Alert:
    mark_alert_handled(alert, staff_member)
    db.session.commit()
    return alert


def mark_alert_handled(alert: Alert, staff_member: StaffMember | None) -> None:
    """Mark `alert` handled in the caller's transaction; `staff_member` is None for the system."""
    lock_alert(alert)
    if alert.state != AlertState.HANDLED:
        alert.handled_at = get_now()
        alert.handled_by = staff_member
        _change_state(alert, AlertState.HANDLED)


def withdraw_alert(alert: Alert) -> None:
    """Mark `alert` void under `lock_alerts`. It stays in the staff queue until it is handled."""
    alert.withdrawn_at = get_now()
    alert.sms_due_at = None
    is_open = alert.state == AlertState.OPEN
    _change_state(alert, AlertState.ACKNOWLEDGED if is_open else alert.state)


def mark_alert_seen(alert: Alert, user_id: uuid.UUID) -> None:
    """Record the first view by `user_id` since the last notification, and commit."""
    lock_alert(alert)
    now = get_now()
    is_first_view = db.session.scalar(
        insert(AlertRecipient)
        .values(alert_id=alert.id, user_id=user_id, seen_at=now)
        .on_conflict_do_update(
            index_elements=[AlertRecipient.alert_id, AlertRecipient.user_id],
            set_={"seen_at": now},
            where=AlertRecipient.seen_at.is_(None),
        )
        .returning(AlertRecipient.seen_at)
    )
    if is_first_view:
        emit_alert_event(alert)
    db.session.commit()


def _change_state(alert: Alert, state: AlertState) -> None:
    if alert.state == AlertState.OPEN:
        db.session.execute(
            update(AlertEpisode)
            .filter_by(alert_id=alert.id)
            .values(acknowledged_value=AlertEpisode.value)
        )
    alert.state = state
    alert.has_deferred_notification = False
    emit_alert_event(alert)
