"""The simulated pharmacist."""

import uuid
from datetime import timedelta

from sqlalchemy import func, select

from dev.simulation import StaffClient, care_team_action, create_staff_client
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.order import OPEN_STATES, Order, OrderState
from ringwell.models.staff import StaffRole

# Each step waits long enough to try cancelling. Older orders are samples, and stay as they are.
MIN_AUTOMATIC_STEP_AGE = timedelta(seconds=20)
MAX_AUTOMATIC_STEP_AGE = timedelta(minutes=30)
NEXT_STEPS = {OrderState.PAID: "pack", OrderState.PACKED: "ship", OrderState.SHIPPED: "deliver"}


@care_team_action(is_automatic=True)
def advance_orders(user_id: uuid.UUID | None) -> None:
    """Move each open order one step: all of `user_id`'s, or else those that are due."""
    orders = _list_open_orders(user_id) if user_id else _list_due_orders()
    if not orders:
        return
    client = create_staff_client(StaffRole.PHARMACIST)
    for order in orders:
        prescription = client.send_request("GET", f"/staff/orders/{order.id}")["prescription"]
        is_revoked = prescription is not None and prescription["status"] == "revoked"
        if is_revoked and order.state is not OrderState.SHIPPED:
            _cancel_order(client, order, "Your doctor withdrew the prescription.")
        else:
            client.send_request("POST", f"/staff/orders/{order.id}/{NEXT_STEPS[order.state]}")


@care_team_action(is_automatic=False)
def cancel_orders(user_id: uuid.UUID | None) -> None:
    """Cancel the open orders with a refund."""
    client = create_staff_client(StaffRole.PHARMACIST)
    for order in _list_open_orders(user_id):
        _cancel_order(client, order, "The last pack was damaged. We are sorry.")


def _cancel_order(client: StaffClient, order: Order, reason: str) -> None:
    client.send_request("POST", f"/staff/orders/{order.id}/cancel", {"reason": reason})


def _list_open_orders(user_id: uuid.UUID | None) -> list[Order]:
    statement = select(Order).where(Order.state.in_(OPEN_STATES))
    return list(db.session.scalars(statement.filter_by(user_id=user_id) if user_id else statement))


def _list_due_orders() -> list[Order]:
    now = get_now()
    last_step_at = func.greatest(Order.paid_at, Order.packed_at, Order.shipped_at)
    is_due = last_step_at.between(now - MAX_AUTOMATIC_STEP_AGE, now - MIN_AUTOMATIC_STEP_AGE)
    return list(db.session.scalars(select(Order).where(Order.state.in_(OPEN_STATES), is_due)))
