"""Alerts, the episodes that they cover, their corrections, and who has seen them."""

import enum
import uuid
from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, OwnedMixin, UuidKey, create_profile_foreign_key
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffMember


class AlertKind(enum.StrEnum):
    HR_HIGH = "hr_high"
    HR_LOW = "hr_low"
    SPO2_LOW = "spo2_low"
    NO_DATA = "no_data"
    BP_HIGH = "bp_high"
    GLUCOSE_LOW = "glucose_low"
    GLUCOSE_HIGH = "glucose_high"

    @property
    def is_lower_worse(self) -> bool:
        return self in (AlertKind.HR_LOW, AlertKind.SPO2_LOW, AlertKind.GLUCOSE_LOW)

    def get_excess(self, value: float, reference: float) -> float:
        """Return how much worse `value` is than `reference`; negative when it is better."""
        return reference - value if self.is_lower_worse else value - reference

    def get_extreme(self, values: Iterable[float]) -> float:
        return min(values) if self.is_lower_worse else max(values)


class AlertState(enum.StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    HANDLED = "handled"


class Alert(OwnedMixin, Base):
    """`value`, `secondary_value`, `at` and `end_at` describe the alert's most recent episode."""

    __tablename__ = "alert"
    __table_args__ = (
        Index(None, "user_id", "notified_at", "id"),
        Index(
            "uq_alert_open", "user_id", "kind", unique=True, postgresql_where=text("state = 'open'")
        ),
        Index("ix_alert_unhandled", "notified_at", postgresql_where=text("state <> 'handled'")),
        Index(None, "sms_due_at", postgresql_where=text("sms_due_at IS NOT NULL")),
    )

    kind: Mapped[AlertKind]
    state: Mapped[AlertState] = mapped_column(default=AlertState.OPEN)
    # The most extreme reading. For `bp_high` it is systolic, and for `no_data` it counts hours.
    value: Mapped[float]
    # The diastolic pressure of `bp_high`.
    secondary_value: Mapped[float | None]
    # The patient's limit when a ring reading raised the alert.
    limit: Mapped[int | None]
    at: Mapped[datetime]
    end_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
    notified_at: Mapped[CreatedAt]
    # True while the hourly notification limit holds back the notification of a new episode.
    has_deferred_notification: Mapped[bool] = mapped_column(default=False)
    sms_due_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    handled_at: Mapped[datetime | None]
    handled_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("staff_member.id", ondelete="SET NULL")
    )
    # Set when the patient has corrected or deleted every measurement of the alert.
    withdrawn_at: Mapped[datetime | None]

    patient: Mapped[Profile] = relationship()
    handled_by: Mapped[StaffMember | None] = relationship()


class AlertEpisode(Base):
    """An episode that has been alerted. A run that overlaps it is the same episode."""

    __tablename__ = "alert_episode"
    __table_args__ = (Index(None, "alert_id", "end_at"),)

    id: Mapped[UuidKey]
    alert_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("alert.id", ondelete="CASCADE"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    value: Mapped[float]
    secondary_value: Mapped[float | None]
    # `value` when the alert left the open state: the baseline for reopening.
    acknowledged_value: Mapped[float | None]
    # The one reading of a blood pressure or glucose episode.
    measurement_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("measurement.id", ondelete="SET NULL"), index=True
    )

    alert: Mapped[Alert] = relationship()


class AlertCorrection(Base):
    """An edit or deletion of a measurement that was part of the alert."""

    __tablename__ = "alert_correction"

    id: Mapped[UuidKey]
    alert_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("alert.id", ondelete="CASCADE"), index=True
    )
    corrected_at: Mapped[CreatedAt]
    previous_value: Mapped[float]
    previous_secondary_value: Mapped[float | None]
    # None for a deletion.
    value: Mapped[float | None]
    secondary_value: Mapped[float | None]

    @property
    def is_deletion(self) -> bool:
        return self.value is None


class AlertRecipient(Base):
    """An account that received the alert's last notification, or has opened the alert since."""

    __tablename__ = "alert_recipient"

    alert_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("alert.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[uuid.UUID] = mapped_column(
        create_profile_foreign_key(), primary_key=True, index=True
    )
    seen_at: Mapped[datetime | None]
