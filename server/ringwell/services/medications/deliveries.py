"""Adds a delivery to the supply."""

from datetime import datetime

from ringwell.extensions import db
from ringwell.models.medication import Medication, MedicationState
from ringwell.models.order import Order, OrderItem
from ringwell.models.prescription import Prescription
from ringwell.models.profile import Profile
from ringwell.services.events import emit_to_user
from ringwell.services.medications.matching import is_same_product, parse_pack
from ringwell.services.medications.queries import list_current_medications
from ringwell.services.medications.supply import compute_supply, set_supply


def top_up_supplies(order: Order, now: datetime) -> None:
    """Add each item to one current medicine. The caller holds the profile's lock and commits."""
    if order.user_id is None:
        return
    time_zone = db.session.get_one(Profile, order.user_id).time_zone
    medications = sorted(
        list_current_medications(order.user_id),
        key=lambda medication: medication.state is not MedicationState.ACTIVE,
    )
    for item in order.items:
        medication = next((m for m in medications if is_same_product(m, item.drug)), None)
        if medication is not None:
            medication.drug = item.drug
            _add_packs(medication, item, time_zone, now)
            if order.prescription_id is not None:
                _copy_instructions(
                    medication, db.session.get_one(Prescription, order.prescription_id), item
                )
    emit_to_user(order.user_id, "medication:update", {})


def _add_packs(medication: Medication, item: OrderItem, time_zone: str, now: datetime) -> None:
    """A pack that is not counted in the medicine's unit makes the supply unknown."""
    pack_size, unit = parse_pack(item.drug) or (0, None)
    units = (compute_supply(medication, time_zone, now) or 0) + pack_size * item.qty
    set_supply(medication, units if unit is medication.unit else None, time_zone, now)


def _copy_instructions(medication: Medication, prescription: Prescription, item: OrderItem) -> None:
    for prescribed_item in prescription.items:
        if prescribed_item.drug_id == item.drug_id:
            medication.needs_review |= prescribed_item.dose != medication.instructions
            medication.instructions = prescribed_item.dose
            medication.doctor = prescription.doctor
            medication.prescription_id = prescription.id
