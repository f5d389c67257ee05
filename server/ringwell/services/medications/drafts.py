"""What an order or a prescription says about a medicine. A draft never holds a schedule."""

import uuid
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import joinedload

from ringwell.access import get_owned
from ringwell.errors import ApiError
from ringwell.models.drug import Drug
from ringwell.models.medication import MAX_SUPPLY_UNITS, DoseUnit
from ringwell.models.order import Order
from ringwell.models.prescription import JOIN_DOCTOR_AND_ITEMS, Prescription
from ringwell.services.medications.matching import is_same_product, parse_pack
from ringwell.services.medications.queries import list_current_medications

# After this long, the delivered quantity is no longer a good estimate of the supply.
FRESH_DELIVERY_PERIOD = timedelta(days=3)
# A pack in mL may be dosed in drops or insulin units, so the patient chooses any other unit.
UNAMBIGUOUS_UNITS = (DoseUnit.TABLET, DoseUnit.CAPSULE, DoseUnit.PATCH)


@dataclass(frozen=True)
class MedicationDraft:
    drug_id: uuid.UUID
    prescription_id: uuid.UUID | None
    name: str
    instructions: str
    doctor_name: str | None
    unit: DoseUnit | None
    supply_units: float | None
    is_listed: bool


def get_prescription(prescription_id: uuid.UUID) -> Prescription:
    """Return the current patient's prescription, unless the doctor revoked it."""
    prescription = get_owned(Prescription, prescription_id, *JOIN_DOCTOR_AND_ITEMS)
    if prescription.revoked_at is not None:
        message = "Your doctor has withdrawn this prescription. Please ask before you take it."
        raise ApiError(409, "prescription_revoked", message)
    return prescription


def list_order_drafts(
    user_id: uuid.UUID, order_id: uuid.UUID, now: datetime
) -> list[MedicationDraft]:
    order = get_owned(Order, order_id, joinedload(Order.items))
    prescription = get_prescription(order.prescription_id) if order.prescription_id else None
    is_fresh = order.delivered_at is not None and now - order.delivered_at < FRESH_DELIVERY_PERIOD
    pack_counts = {item.drug: item.qty if is_fresh else 0 for item in order.items}
    return _build_drafts(user_id, pack_counts, prescription)


def list_prescription_drafts(
    user_id: uuid.UUID, prescription_id: uuid.UUID
) -> list[MedicationDraft]:
    prescription = get_prescription(prescription_id)
    return _build_drafts(user_id, {item.drug: 0 for item in prescription.items}, prescription)


def _build_drafts(
    user_id: uuid.UUID, pack_counts: Mapping[Drug, int], prescription: Prescription | None
) -> list[MedicationDraft]:
    medications = list_current_medications(user_id)
    doses = {item.drug_id: item.dose for item in prescription.items} if prescription else {}
    drafts = []
    for drug, pack_count in pack_counts.items():
        pack = parse_pack(drug)
        pack_size, unit = pack if pack and pack[1] in UNAMBIGUOUS_UNITS else (0, None)
        source = prescription if drug.id in doses else None
        drafts.append(
            MedicationDraft(
                drug_id=drug.id,
                prescription_id=source.id if source else None,
                name=drug.display_name,
                instructions=doses.get(drug.id, ""),
                doctor_name=source.doctor_name if source else None,
                unit=unit,
                supply_units=min(pack_size * pack_count, MAX_SUPPLY_UNITS) or None,
                is_listed=any(is_same_product(medication, drug) for medication in medications),
            )
        )
    return drafts
