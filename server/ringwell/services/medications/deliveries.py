"""Adds a delivery to the supply, once."""

from datetime import datetime

from sqlalchemy import select

from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.models.medication import Medication, MedicationState
from ringwell.models.order import Order, OrderItem, OrderState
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
            if not item.is_counted:
                _add_packs(medication, item, time_zone, now)
            if order.prescription_id is not None:
                _copy_instructions(
                    medication, db.session.get_one(Prescription, order.prescription_id), item
                )
    emit_to_user(order.user_id, "medication:update", {})


def mark_counted_deliveries(medication: Medication, includes_delivery: bool | None) -> None:
    """Record whether a manual count includes the shipped packs of `medication`.

    A parcel can arrive before it is marked delivered. Without `includes_delivery`, ask with 409.
    The caller holds the profile's lock and commits.
    """
    shipped_items = db.session.scalars(
        select(OrderItem)
        .join(Order)
        .where(Order.user_id == medication.user_id, Order.state == OrderState.SHIPPED)
    )
    items = [item for item in shipped_items if is_same_product(medication, item.drug)]
    if includes_delivery is not None:
        for item in items:
            item.is_counted = includes_delivery
    elif not all(item.is_counted for item in items):
        message = "An order of this medicine is on its way to you. Is it in your count?"
        raise ApiError(409, "delivery_in_transit", message)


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
