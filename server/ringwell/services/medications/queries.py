"""Reads a patient's medicines."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import joinedload

from ringwell.extensions import db
from ringwell.local_time import get_local_date
from ringwell.models.medication import DoseRecord, Medication, Schedule
from ringwell.models.profile import Profile
from ringwell.services.medications.supply import compute_supply

# The seven-day view, and one more day for a phone in a zone behind the profile's.
RECENT_PERIOD = timedelta(days=7)

SELECT_RECENT_MEDICATIONS = (
    select(Medication)
    .where(
        Medication.user_id == bindparam("user_id"),
        Medication.stopped_at.is_(None) | (Medication.stopped_at > bindparam("stopped_after")),
    )
    .order_by(Medication.created_at, Medication.id)
)
SELECT_CURRENT_MEDICATIONS = (
    select(Medication)
    .options(joinedload(Medication.drug))
    .filter_by(user_id=bindparam("user_id"), stopped_at=None)
    .order_by(Medication.created_at, Medication.id)
)
SELECT_DOSE_RECORDS = (
    select(*(column for column in DoseRecord.__table__.c if column.name != "user_id"))
    .where(DoseRecord.user_id == bindparam("user_id"), DoseRecord.date >= bindparam("first_date"))
    .order_by(DoseRecord.date, DoseRecord.time)
)


@dataclass(frozen=True)
class MedicationView:
    medication: Medication
    doctor_name: str | None
    schedules: list[Schedule]
    supply_units: float | None


@dataclass(frozen=True)
class MedicationList:
    items: list[MedicationView]
    dose_records: Sequence[Row[Any]]


def build_view(medication: Medication, time_zone: str, now: datetime) -> MedicationView:
    return MedicationView(
        medication,
        medication.doctor.name if medication.doctor else None,
        medication.schedules,
        compute_supply(medication, time_zone, now),
    )


def build_medication_list(profile: Profile, now: datetime) -> MedicationList:
    """Return the current and recently stopped medicines, and their recent dose records."""
    parameters = {"user_id": profile.id, "stopped_after": now - RECENT_PERIOD}
    medications = db.session.scalars(SELECT_RECENT_MEDICATIONS, parameters)
    return MedicationList(
        [build_view(medication, profile.time_zone, now) for medication in medications],
        list_dose_records(profile.id, get_local_date(now, profile.time_zone) - RECENT_PERIOD),
    )


def list_dose_records(user_id: uuid.UUID, first_date: date) -> Sequence[Row[Any]]:
    parameters = {"user_id": user_id, "first_date": first_date}
    return db.session.execute(SELECT_DOSE_RECORDS, parameters).all()


def list_current_medications(user_id: uuid.UUID) -> Sequence[Medication]:
    """Return the active and paused medicines, oldest first."""
    return db.session.scalars(SELECT_CURRENT_MEDICATIONS, {"user_id": user_id}).all()
