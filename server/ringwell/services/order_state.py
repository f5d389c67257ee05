"""Locks an order, changes its state, and releases its reservation."""

import uuid
from datetime import datetime

from ringwell.locks import lock_row
from ringwell.models.order import Order, OrderState
from ringwell.services.catalog.drugs import load_drugs
from ringwell.services.events import emit_to_user

_TIMESTAMP_ATTRIBUTES = {
    OrderState.PAID: "paid_at",
    OrderState.PACKED: "packed_at",
    OrderState.SHIPPED: "shipped_at",
    OrderState.DELIVERED: "delivered_at",
    OrderState.CANCELLED: "cancelled_at",
    OrderState.REFUNDED: "cancelled_at",
}


def lock_order(order_id: uuid.UUID) -> Order:
    """Return the reloaded, locked order. Lock its owner's profile first."""
    return lock_row(Order, order_id)


def set_order_state(order: Order, state: OrderState, now: datetime) -> None:
    """Record the change, and emit `order:state` when the caller commits."""
    order.state = state
    setattr(order, _TIMESTAMP_ATTRIBUTES[state], now)
    if order.user_id is not None:
        emit_to_user(order.user_id, "order:state", {"orderId": str(order.id), "state": state.value})


def release_reservation(order: Order) -> None:
    """Release the prescription quantities, and the stock unless it has left the pharmacy."""
    if not order.is_reserved:
        return
    order.is_reserved = False
    if order.shipped_at is None:
        drugs = load_drugs([item.drug_id for item in order.items], for_update=True)
        for item in order.items:
            drugs[item.drug_id].stock += item.qty
