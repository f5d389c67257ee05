"""The pharmacist's side of an order: pack, ship, deliver, or cancel with a refund."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import lazyload

from ringwell.errors import ApiError, NotFoundError
from ringwell.extensions import db
from ringwell.models.audit import AuditAction, AuditResource
from ringwell.models.order import OPEN_STATES, Order, OrderState
from ringwell.models.prescription import Prescription
from ringwell.models.profile import Profile
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.audit import add_audit_entry, record_list_read, record_read
from ringwell.services.medications.deliveries import top_up_supplies
from ringwell.services.notifications import notify_user
from ringwell.services.order_state import set_order_state
from ringwell.services.orders import close_order, lock_order_with_owner
from ringwell.services.prescription_usage import lock_prescription
from ringwell.services.shared_ingredients import (
    SharedIngredient,
    find_shared_ingredients,
    list_current_medicines,
)


@dataclass(frozen=True)
class DispensingRecord:
    order: Order
    prescription: Prescription | None
    allergies: list[str]
    current_medicine_names: list[str]
    shared_ingredients: list[SharedIngredient]


def list_open_orders(state: OrderState | None, query: PageQuery) -> Page[Order]:
    """Return the open orders, or those in `state`, the first paid first."""
    states = [state] if state else OPEN_STATES
    statement = select(Order).options(lazyload(Order.items)).where(Order.state.in_(states))
    page = fetch_page(statement, query, (Order.paid_at, Order.id), is_descending=False)
    record_list_read([order.user_id for order in page.items], AuditResource.ORDER)
    return page


def read_dispensing_record(order_id: uuid.UUID) -> DispensingRecord:
    order = _get_paid_order(order_id)
    if order.user_id is None:
        return DispensingRecord(order, None, [], [], [])
    record_read(order.user_id, AuditResource.ORDER, order.id)
    medicines = list_current_medicines(order.user_id)
    return DispensingRecord(
        order,
        db.session.get(Prescription, order.prescription_id) if order.prescription_id else None,
        db.session.get_one(Profile, order.user_id).allergies,
        [medicine.name for medicine in medicines],
        find_shared_ingredients([item.drug for item in order.items], medicines),
    )


def pack_order(order_id: uuid.UUID, now: datetime) -> Order:
    order = _lock_order_for_change(order_id, (OrderState.PAID,))
    _refuse_revoked_prescription(order)
    set_order_state(order, OrderState.PACKED, now)
    db.session.commit()
    return order


def ship_order(order_id: uuid.UUID, now: datetime) -> Order:
    order = _lock_order_for_change(order_id, (OrderState.PACKED,))
    _refuse_revoked_prescription(order)
    set_order_state(order, OrderState.SHIPPED, now)
    _notify_patient(order, "Your order is on its way", "It has left the pharmacy.")
    db.session.commit()
    return order


def deliver_order(order_id: uuid.UUID, now: datetime) -> Order:
    order = _lock_order_for_change(order_id, (OrderState.SHIPPED,))
    set_order_state(order, OrderState.DELIVERED, now)
    top_up_supplies(order, now)
    _notify_patient(order, "Your order has arrived", "Open Ringwell to set your dose reminders.")
    db.session.commit()
    return order


def refund_order(order_id: uuid.UUID, reason: str, now: datetime) -> Order:
    """Cancel an undelivered order. The patient reads `reason`."""
    order = _lock_order_for_change(order_id, OPEN_STATES)
    close_order(order, now)
    order.cancellation_reason = reason
    _notify_patient(order, "Your order was cancelled", "You get a full refund. Tap to see why.")
    db.session.commit()
    return order


def _get_paid_order(order_id: uuid.UUID) -> Order:
    order = db.session.get(Order, order_id)
    if order is None or order.paid_at is None:
        raise NotFoundError
    return order


def _lock_order_for_change(order_id: uuid.UUID, expected_states: tuple[OrderState, ...]) -> Order:
    order = lock_order_with_owner(_get_paid_order(order_id))
    if order.state not in expected_states:
        message = f"This order is {order.state}. It must be {' or '.join(expected_states)}."
        raise ApiError(409, "wrong_order_state", message, {"state": order.state.value})
    if order.user_id is not None:
        add_audit_entry(order.user_id, AuditAction.CHANGE, AuditResource.ORDER, order.id)
    return order


def _refuse_revoked_prescription(order: Order) -> None:
    if order.prescription_id and lock_prescription(order.prescription_id).revoked_at:
        message = "The doctor revoked this order's prescription. Cancel the order."
        raise ApiError(409, "prescription_revoked", message)


def _notify_patient(order: Order, title: str, body: str) -> None:
    if order.user_id is not None:
        data = {"orderId": str(order.id)}
        notify_user(order.user_id, kind="order", title=title, body=body, data=data)
