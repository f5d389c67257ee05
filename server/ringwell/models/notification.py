"""Something that a phone shows once as a local notification."""

import enum
import uuid
from typing import Literal

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin, create_profile_foreign_key

# The app needs a notification target for each kind; its tests read this list from openapi.json.
NotificationKind = Literal[
    "alert",
    "alert_limits",
    "consultation",
    "encouragement",
    "follow_up",
    "grant_accepted",
    "grant_left",
    "low_supply",
    "manager_message",
    "order",
    "prescription_expiry",
    "record_summary",
    "report",
]


class NotificationChannel(enum.StrEnum):
    ALERTS = "alerts"
    MESSAGES = "messages"
    REMINDERS = "reminders"


class Notification(OwnedMixin, Base):
    __tablename__ = "notification"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    # The other person whom the notification is about, if there is one.
    subject_id: Mapped[uuid.UUID | None] = mapped_column(create_profile_foreign_key(), index=True)
    kind: Mapped[str]
    channel: Mapped[NotificationChannel]
    title: Mapped[str] = mapped_column(EncryptedText)
    body: Mapped[str] = mapped_column(EncryptedText)
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
