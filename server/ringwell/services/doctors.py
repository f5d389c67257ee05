"""The doctors whom patients can consult."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from ringwell.errors import ApiError, require_found
from ringwell.extensions import db
from ringwell.models.doctor import ConditionArea, Doctor
from ringwell.models.staff import StaffMember
from ringwell.pagination import Page, PageQuery, fetch_page


def list_doctors(area: ConditionArea | None, query: PageQuery) -> Page[Doctor]:
    """Return the enabled doctors of `area`, those online first."""
    statement = (
        select(Doctor)
        .join(Doctor.staff_member)
        .options(contains_eager(Doctor.staff_member))
        .where(StaffMember.is_enabled)
    )
    if area is not None:
        statement = statement.where(Doctor.areas.contains([area]))
    return fetch_page(statement, query, (Doctor.online, Doctor.fee, Doctor.id))


def list_all_doctors() -> Sequence[Doctor]:
    return db.session.scalars(select(Doctor).order_by(Doctor.title, Doctor.id)).all()


def find_doctor(doctor_id: uuid.UUID) -> Doctor | None:
    return db.session.get(Doctor, doctor_id)


def get_doctor(doctor_id: uuid.UUID) -> Doctor:
    return require_found(find_doctor(doctor_id))


def check_doctor_available(doctor: Doctor) -> None:
    if not doctor.is_available:
        raise ApiError(
            409,
            "doctor_unavailable",
            f"{doctor.name} is no longer taking consultations. Please choose another doctor.",
        )


def save_doctor(staff_member: StaffMember, title: str, areas: Sequence[str], fee: int) -> Doctor:
    """Create or update the listing. Existing consultations keep the fee that they opened with."""
    doctor = find_doctor(staff_member.id) or Doctor(staff_member=staff_member)
    doctor.title = title
    doctor.areas = list(dict.fromkeys(areas))
    doctor.fee = fee
    db.session.add(doctor)
    db.session.commit()
    return doctor


def set_online(doctor: Doctor, online: bool) -> None:
    doctor.online = online
    db.session.commit()
