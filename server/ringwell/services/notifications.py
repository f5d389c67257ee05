"""Notifications: sent live over the socket, and kept for phones that were not connected."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import delete, select

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.auth import AuthSession
from ringwell.models.notification import Notification, NotificationChannel, NotificationKind
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.schemas.notification import NotificationSchema
from ringwell.services.events import emit_to_user

RETENTION = timedelta(days=3)

notification_schema = NotificationSchema()


def notify_user(
    user_id: uuid.UUID,
    *,
    kind: NotificationKind,
    title: str,
    body: str,
    data: dict[str, str] | None = None,
    channel: NotificationChannel = NotificationChannel.MESSAGES,
    subject_id: uuid.UUID | None = None,
) -> None:
    """Notify the account's phones when the caller commits.

    `title` and `body` appear on the lock screen, so they carry no health values. `data` holds
    the camelCase parameters of the screen that `kind` opens. `subject_id` names the other
    person whom the notification is about: ending a grant or that account removes it.
    """
    notification = Notification(
        id=uuid.uuid4(),
        user_id=user_id,
        subject_id=subject_id,
        kind=kind,
        channel=channel,
        title=title,
        body=body,
        data=data or {},
        created_at=get_now(),
    )
    db.session.add(notification)
    emit_to_user(user_id, "notification:new", notification_schema.dump(notification))


def list_notifications(auth_session: AuthSession, query: PageQuery) -> Page[Notification]:
    """Return the recent notifications since this phone signed in, newest first."""
    statement = select(Notification).where(
        Notification.user_id == auth_session.user_id,
        Notification.created_at >= max(auth_session.created_at, get_now() - RETENTION),
    )
    return fetch_page(statement, query, (Notification.created_at, Notification.id))


def delete_old_notifications(now: datetime) -> None:
    db.session.execute(delete(Notification).where(Notification.created_at < now - RETENTION))
    db.session.commit()
