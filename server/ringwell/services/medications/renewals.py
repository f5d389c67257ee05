"""The next step towards more of a medicine."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.consultation import Consultation, ConsultationState
from ringwell.models.doctor import Doctor
from ringwell.models.drug import Availability, Drug
from ringwell.models.medication import Medication
from ringwell.models.order import OPEN_STATES, Order
from ringwell.models.prescription import Prescription, PrescriptionItem
from ringwell.services.catalog.drugs import list_product_items
from ringwell.services.medications.matching import is_same_product
from ringwell.services.prescription_usage import list_usable_prescriptions


@dataclass(frozen=True)
class Renewal:
    kind: str
    order_id: uuid.UUID | None = None
    drug: Drug | None = None
    qty: int = 1
    consultation_id: uuid.UUID | None = None
    doctor: Doctor | None = None
    complaint: str | None = None


def plan_renewal(medication: Medication, now: datetime) -> Renewal:
    """Return the first step that applies, so that a patient never pays twice for one refill."""
    if order := find_open_order(medication):
        return Renewal("ordered", order_id=order.id)
    for balance in list_usable_prescriptions(medication.user_id, now):
        for item in balance.items:
            if item.remaining_qty and is_same_product(medication, item.drug):
                return Renewal("cart", drug=item.drug, qty=item.remaining_qty)
    drug = medication.drug
    if drug is None:
        return Renewal("search")
    if not drug.rx_only:
        packs = [drug, *list_product_items(drug)]
        in_stock = (pack for pack in packs if pack.availability is Availability.IN_STOCK)
        return Renewal("cart", drug=next(in_stock, drug))
    return _plan_consultation(medication, drug)


def find_open_order(medication: Medication) -> Order | None:
    orders = db.session.scalars(
        select(Order).where(Order.user_id == medication.user_id, Order.state.in_(OPEN_STATES))
    )
    return next(
        (
            order
            for order in orders
            if any(is_same_product(medication, i.drug) for i in order.items)
        ),
        None,
    )


def _plan_consultation(medication: Medication, drug: Drug) -> Renewal:
    doctor = _find_last_prescriber(medication.user_id, drug) or medication.doctor
    if doctor is None or not doctor.is_available:
        return Renewal("doctors")
    consultation_id = db.session.scalar(
        select(Consultation.id)
        .filter_by(user_id=medication.user_id, doctor_id=doctor.id)
        .where(Consultation.state.in_([ConsultationState.WAITING, ConsultationState.ACTIVE]))
        .limit(1)
    )
    if consultation_id is not None:
        return Renewal("consulting", consultation_id=consultation_id, doctor=doctor)
    complaint = f"I would like to renew my prescription for {medication.name}."
    if medication.doctor is not None:
        complaint += f" My last prescription says: “{medication.instructions}”"
    if medication.is_prescription_revoked:
        complaint += " That prescription was withdrawn."
    return Renewal("consultation", doctor=doctor, complaint=complaint)


def _find_last_prescriber(user_id: uuid.UUID, drug: Drug) -> Doctor | None:
    return db.session.scalar(
        select(Doctor)
        .join(Prescription, Prescription.doctor_id == Doctor.id)
        .join(Prescription.items)
        .join(PrescriptionItem.drug)
        .where(Prescription.user_id == user_id, Drug.product_key == drug.product_key)
        .order_by(Prescription.issued_at.desc())
        .limit(1)
    )
