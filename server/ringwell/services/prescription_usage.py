"""How much of a prescription is left. Quantities are cumulative across orders."""

import uuid
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, func, select

from ringwell.extensions import db
from ringwell.locks import lock_row
from ringwell.models.drug import Drug
from ringwell.models.order import Order, OrderItem
from ringwell.models.prescription import JOIN_DOCTOR_AND_ITEMS, Prescription, PrescriptionItem


@dataclass(frozen=True)
class ItemBalance:
    drug: Drug
    dose: str
    qty: int
    remaining_qty: int


@dataclass(frozen=True)
class PrescriptionBalance:
    prescription: Prescription
    items: list[ItemBalance]

    def find_item(self, drug_id: uuid.UUID) -> ItemBalance | None:
        return next((item for item in self.items if item.drug.id == drug_id), None)

    def get_remaining_qty(self, drug_id: uuid.UUID) -> int:
        item = self.find_item(drug_id)
        return item.remaining_qty if item else 0


def get_used_quantities(
    prescription_ids: Collection[uuid.UUID],
) -> dict[tuple[uuid.UUID | None, uuid.UUID], int]:
    """Return the packs that paid orders and pending payments hold, by prescription and drug."""
    if not prescription_ids:
        return {}
    rows = db.session.execute(
        select(Order.prescription_id, OrderItem.drug_id, func.sum(OrderItem.qty))
        .join(Order.items)
        .where(Order.prescription_id.in_(prescription_ids), Order.is_reserved)
        .group_by(Order.prescription_id, OrderItem.drug_id)
    )
    return {(prescription_id, drug_id): qty for prescription_id, drug_id, qty in rows}


def compute_balances(prescriptions: Sequence[Prescription]) -> list[PrescriptionBalance]:
    used_quantities = get_used_quantities([prescription.id for prescription in prescriptions])

    def compute_item_balance(item: PrescriptionItem) -> ItemBalance:
        used_qty = used_quantities.get((item.prescription_id, item.drug_id), 0)
        return ItemBalance(item.drug, item.dose, item.qty, max(item.qty - used_qty, 0))

    return [
        PrescriptionBalance(prescription, [compute_item_balance(i) for i in prescription.items])
        for prescription in prescriptions
    ]


def lock_prescription(prescription_id: uuid.UUID) -> Prescription:
    """Return the reloaded prescription, locked against a revocation and other orders."""
    return lock_row(Prescription, prescription_id)


def list_usable_prescriptions(user_id: uuid.UUID, now: datetime) -> list[PrescriptionBalance]:
    """Return the valid prescriptions that have something left, the first to expire first."""
    statement = (
        select(Prescription)
        .options(*JOIN_DOCTOR_AND_ITEMS)
        .where(_is_valid_for(user_id, now))
        .order_by(Prescription.expires_at)
    )
    prescriptions = db.session.scalars(statement).unique().all()
    return [
        balance
        for balance in compute_balances(prescriptions)
        if any(item.remaining_qty for item in balance.items)
    ]


def list_prescribed_drug_ids(user_id: uuid.UUID, now: datetime) -> Sequence[uuid.UUID]:
    return db.session.scalars(
        select(PrescriptionItem.drug_id).join(Prescription).where(_is_valid_for(user_id, now))
    ).all()


def _is_valid_for(user_id: uuid.UUID, now: datetime) -> ColumnElement[bool]:
    return (
        (Prescription.user_id == user_id)
        & (Prescription.expires_at > now)
        & Prescription.revoked_at.is_(None)
    )
