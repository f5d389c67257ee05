"""Issuing, revoking and reissuing prescriptions."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypedDict

from sqlalchemy import select
from sqlalchemy.orm import defaultload

from ringwell.errors import ApiError, InvalidInputError
from ringwell.extensions import db
from ringwell.models.consultation import Consultation, ConsultationState
from ringwell.models.drug import LABEL_COLUMNS, Drug
from ringwell.models.prescription import (
    JOIN_DOCTOR_AND_ITEMS,
    Prescription,
    PrescriptionItem,
    PrescriptionStatus,
)
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.consultation_state import (
    announce_doctor_update,
    check_state,
    lock_consultation,
)
from ringwell.services.events import emit_to_user
from ringwell.services.idempotency import create_once
from ringwell.services.prescription_usage import get_used_quantities, lock_prescription

PRESCRIPTION_VALIDITY = timedelta(days=3)

SELECT_LISTED_PRESCRIPTIONS = select(Prescription).options(
    *JOIN_DOCTOR_AND_ITEMS,
    defaultload(Prescription.items)
    .joinedload(PrescriptionItem.drug, innerjoin=False)
    .load_only(*LABEL_COLUMNS),
)


class ItemRequest(TypedDict):
    drug_id: uuid.UUID
    dose: str
    qty: int


def list_prescriptions(user_id: uuid.UUID, query: PageQuery) -> Page[Prescription]:
    statement = SELECT_LISTED_PRESCRIPTIONS.filter_by(user_id=user_id)
    return fetch_page(statement, query, (Prescription.issued_at, Prescription.id))


def issue_prescription(
    consultation: Consultation,
    items: Sequence[ItemRequest],
    idempotency_key: str | None,
    now: datetime,
) -> Prescription:
    def build_prescription() -> Prescription:
        check_state(lock_consultation(consultation.id), ConsultationState.ACTIVE)
        return _build_prescription(consultation, items, now)

    request = {"consultation_id": consultation.id, "items": items}
    prescription = create_once(
        Prescription, consultation.user_id, idempotency_key, request, build_prescription
    )
    db.session.commit()
    return prescription


def revoke_prescription(prescription: Prescription, now: datetime) -> None:
    """Stop further orders and the packing of paid ones. A repeat changes nothing."""
    consultation = _lock_with_consultation(prescription)
    if prescription.revoked_at is None:
        prescription.revoked_at = now
        title = f"{consultation.doctor.name} has withdrawn a prescription"
        announce_doctor_update(consultation, title, now)
        emit_to_user(prescription.user_id, "medication:update", {})
    db.session.commit()


def reissue_prescription(prescription: Prescription, now: datetime) -> Prescription:
    """Issue a copy of an unused, expired prescription, once and without a fee."""
    consultation = _lock_with_consultation(prescription)
    if prescription.get_status(now) is not PrescriptionStatus.EXPIRED:
        raise ApiError(409, "not_expired", "Only an expired prescription can be reissued.")
    if prescription.reissued_at is not None:
        raise ApiError(409, "already_reissued", "This prescription has already been reissued.")
    if any(get_used_quantities([prescription.id]).values()):
        raise ApiError(409, "prescription_used", "This prescription has been used for an order.")

    items = [
        ItemRequest(drug_id=item.drug_id, dose=item.dose, qty=item.qty)
        for item in prescription.items
    ]
    new_prescription = _build_prescription(consultation, items, now)
    prescription.reissued_at = now
    db.session.add(new_prescription)
    db.session.commit()
    return new_prescription


def _lock_with_consultation(prescription: Prescription) -> Consultation:
    """Lock the prescription's consultation and then the prescription. Returns the former."""
    consultation = lock_consultation(prescription.consultation_id)
    lock_prescription(prescription.id)
    return consultation


def _build_prescription(
    consultation: Consultation, items: Sequence[ItemRequest], now: datetime
) -> Prescription:
    drugs = db.session.scalars(select(Drug).where(Drug.id.in_(item["drug_id"] for item in items)))
    drugs_by_id = {drug.id: drug for drug in drugs if drug.is_for_sale}
    for index, item in enumerate(items):
        if item["drug_id"] not in drugs_by_id:
            raise InvalidInputError({f"items.{index}.drugId": "This medicine is not for sale."})

    announce_doctor_update(consultation, f"New prescription from {consultation.doctor.name}", now)
    return Prescription(
        user_id=consultation.user_id,
        consultation_id=consultation.id,
        doctor=consultation.doctor,
        issued_at=now,
        expires_at=now + PRESCRIPTION_VALIDITY,
        items=[
            PrescriptionItem(**item, line_index=index, drug=drugs_by_id[item["drug_id"]])
            for index, item in enumerate(items)
        ],
    )
