"""A patient's orders: listing, cancelling, and what account deletion does to them."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import joinedload

from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.drug import LABEL_COLUMNS, Drug
from ringwell.models.order import Order, OrderAddress, OrderItem, OrderState
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.catalog.drugs import load_drugs
from ringwell.services.order_state import lock_order, release_reservation, set_order_state
from ringwell.services.payment_settlement import abandon_pending_payment
from ringwell.services.profiles import lock_profile
from ringwell.services.refunds import refund_payment

UNPAID_ORDER_LIFETIME = timedelta(hours=24)
REORDER_HISTORY_LENGTH = 10
REORDER_DRUG_COUNT = 5

SELECT_ORDER_SUMMARIES = select(Order).options(
    joinedload(Order.items).joinedload(OrderItem.drug, innerjoin=False).load_only(*LABEL_COLUMNS)
)


def list_orders(user_id: uuid.UUID, query: PageQuery) -> Page[Order]:
    statement = SELECT_ORDER_SUMMARIES.filter_by(user_id=user_id)
    return fetch_page(statement, query, (Order.created_at, Order.id))


def list_ordered_drugs(user_id: uuid.UUID) -> Sequence[Drug]:
    """Return what the patient has had delivered and can buy again, most recent first."""
    orders = db.session.scalars(
        select(Order)
        .filter_by(user_id=user_id, state=OrderState.DELIVERED)
        .order_by(Order.created_at.desc())
        .limit(REORDER_HISTORY_LENGTH)
    )
    drugs = dict.fromkeys(item.drug for order in orders for item in order.items)
    return [drug for drug in drugs if drug.is_for_sale][:REORDER_DRUG_COUNT]


def lock_order_with_owner(order: Order) -> Order:
    if order.user_id is not None:
        lock_profile(order.user_id)
    return lock_order(order.id)


def cancel_order(order: Order, now: datetime) -> Order:
    """Cancel for the patient, with a refund if the order is paid. A repeat changes nothing."""
    order = lock_order_with_owner(order)
    if order.can_cancel:
        close_order(order, now)
    elif order.cancelled_at is None:
        message = "This order has already been packed, so it can no longer be cancelled."
        raise ApiError(409, "order_already_packed", message)
    db.session.commit()
    return order


def close_order(order: Order, now: datetime) -> None:
    """End the locked order and refund its payment and release its reservation. Does not commit."""
    if order.state is OrderState.UNPAID:
        abandon_pending_payment(order.id)
        set_order_state(order, OrderState.CANCELLED, now)
    else:
        refund_payment(order.payment_id, now)
        release_reservation(order)
        set_order_state(order, OrderState.REFUNDED, now)


def cancel_stale_orders(now: datetime) -> None:
    """Cancel the orders left unpaid for a day, so that their prices cannot be kept forever."""

    def cancel_if_unpaid(order_id: uuid.UUID) -> None:
        order = lock_order_with_owner(db.session.get_one(Order, order_id))
        if order.state is OrderState.UNPAID and not order.is_reserved:
            close_order(order, now)

    stale_ids = db.session.scalars(
        select(Order.id).where(
            Order.state == OrderState.UNPAID, Order.created_at < now - UNPAID_ORDER_LIFETIME
        )
    )
    process_rows(stale_ids, cancel_if_unpaid)


def has_order_in_transit(user_id: uuid.UUID) -> bool:
    """A packed or shipped order blocks account deletion. Call this with the profile locked."""
    is_in_transit = Order.state.in_((OrderState.PACKED, OrderState.SHIPPED))
    return bool(db.session.scalar(select(exists().where(Order.user_id == user_id, is_in_transit))))


def anonymize_orders(user_id: uuid.UUID, now: datetime) -> None:
    """Refund the unpacked orders, and strip every order of what identifies its buyer.

    Needs the profile's lock, and does not commit.
    """
    is_owned = Order.user_id == user_id
    open_order_ids = db.session.scalars(
        select(Order.id).where(is_owned, Order.state.in_((OrderState.UNPAID, OrderState.PAID)))
    )
    open_orders = [lock_order(order_id) for order_id in open_order_ids.all()]
    # One statement takes all the drug locks, so that they are in id order across the orders.
    load_drugs([item.drug_id for order in open_orders for item in order.items], for_update=True)
    for order in open_orders:
        close_order(order, now)

    db.session.execute(
        delete(OrderAddress).where(OrderAddress.order_id.in_(select(Order.id).where(is_owned)))
    )
    db.session.execute(
        update(Order)
        .where(is_owned)
        .values(user_id=None, address_id=None, prescription_id=None, cancellation_reason=None)
    )
