"""What a patient takes, when she takes it, and the doses that she recorded."""

import datetime as dt
import enum
import uuid
from typing import Any

import msgspec
from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, exists, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin, create_profile_foreign_key
from ringwell.models.doctor import Doctor
from ringwell.models.drug import Drug
from ringwell.models.prescription import Prescription

MAX_MEDICATION_COUNT = 40
MAX_DOSE_TIME_COUNT = 8
MIN_DOSE_UNITS = 0.1
MAX_DOSE_UNITS = 200
MAX_SUPPLY_UNITS = 9999
MAX_INTERVAL_DAY_COUNT = 30


class MedicationState(enum.StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    STOPPED = "stopped"


class DoseUnit(enum.StrEnum):
    TABLET = "tablet"
    CAPSULE = "capsule"
    PUFF = "puff"
    DROP = "drop"
    MILLILITRE = "ml"
    UNIT = "unit"
    PATCH = "patch"
    DOSE = "dose"


class DoseStatus(enum.StrEnum):
    TAKEN = "taken"
    SKIPPED = "skipped"
    UNDONE = "undone"


class DoseTime(msgspec.Struct, frozen=True):
    """One dose of the day. `id` survives a change of `time`, so a moved dose stays one dose."""

    id: uuid.UUID
    time: dt.time
    units: float
    first_date: dt.date


class Recurrence(msgspec.Struct, frozen=True):
    """`start_date`, and every `interval_days` after it."""

    interval_days: int
    start_date: dt.date


class Schedule(msgspec.Struct, frozen=True):
    """The plan from `first_date` until the next schedule. `weekdays` are ISO: Monday is 1."""

    first_date: dt.date
    is_active: bool
    weekdays: list[int]
    dose_times: list[DoseTime]
    # Replaces `weekdays`.
    recurrence: Recurrence | None = None


class Medication(OwnedMixin, Base):
    __tablename__ = "medication"
    __table_args__ = (
        CheckConstraint("counted_units >= 0", name="counted_units_not_negative"),
        Index(None, "user_id", "created_at"),
        Index(
            "ix_medication_running_out",
            "runs_out_on",
            postgresql_where=text("low_supply_notified_at IS NULL"),
        ),
    )

    drug_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("drug.id"))
    # Set when `instructions` are this doctor's words, which the patient cannot edit.
    doctor_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("doctor.id"))
    # The prescription that `instructions` were copied from.
    prescription_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("prescription.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str] = mapped_column(EncryptedText)
    active_ingredients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    instructions: Mapped[str] = mapped_column(EncryptedText, default="")
    # A delivery brought different instructions, and the schedule has not been saved since.
    needs_review: Mapped[bool] = mapped_column(default=False)
    unit: Mapped[DoseUnit]
    state: Mapped[MedicationState] = mapped_column(default=MedicationState.ACTIVE)
    schedule_history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The supply at `counted_at`, or NULL when unknown. The schedule is constant since then.
    counted_units: Mapped[float | None]
    counted_at: Mapped[dt.datetime]
    runs_out_on: Mapped[dt.date | None]
    low_supply_notified_at: Mapped[dt.datetime | None]
    created_at: Mapped[CreatedAt]
    stopped_at: Mapped[dt.datetime | None]

    is_prescription_revoked: Mapped[bool] = column_property(
        exists()
        .where(Prescription.id == prescription_id, Prescription.revoked_at.is_not(None))
        .correlate_except(Prescription)
    )

    drug: Mapped[Drug | None] = relationship()
    doctor: Mapped[Doctor | None] = relationship(lazy="joined")

    @property
    def schedules(self) -> list[Schedule]:
        """Return the schedules, oldest first. The last one is current."""
        return msgspec.convert(self.schedule_history, list[Schedule])

    @schedules.setter
    def schedules(self, schedules: list[Schedule]) -> None:
        self.schedule_history = msgspec.to_builtins(schedules)


class DoseRecord(Base):
    """The latest answer for one dose. An undo is a row too, so a delayed request cannot win."""

    __tablename__ = "dose_record"
    __table_args__ = (Index(None, "user_id", "date"),)

    medication_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("medication.id", ondelete="CASCADE"), primary_key=True
    )
    dose_time_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key())
    time: Mapped[dt.time]
    units: Mapped[float]
    status: Mapped[DoseStatus]
    recorded_at: Mapped[dt.datetime]
    # Earlier than `recorded_at` for a dose that was logged afterwards.
    taken_at: Mapped[dt.datetime | None]
