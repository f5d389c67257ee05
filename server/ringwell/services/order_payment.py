"""An order as the payment service sees it."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from ringwell.clock import get_now
from ringwell.errors import ApiError
from ringwell.models.order import Order, OrderState
from ringwell.models.payment import Payment
from ringwell.services.cart_rules import CartLine, review_cart
from ringwell.services.catalog.drugs import load_drugs
from ringwell.services.order_state import lock_order, release_reservation, set_order_state
from ringwell.services.payables import Payable
from ringwell.services.prescription_usage import compute_balances, lock_prescription


@dataclass(frozen=True)
class PayableOrder:
    order: Order

    def reserve_purchase(self) -> int:
        """Check the prescription and the stock again, under their locks, and take them."""
        order = self.order
        if order.state is not OrderState.UNPAID:
            raise ApiError(409, "order_not_payable", "This order can no longer be paid.")
        prescriptions = [lock_prescription(order.prescription_id)] if order.prescription_id else []
        drugs = load_drugs([item.drug_id for item in order.items], for_update=True)
        lines = [CartLine(drugs[item.drug_id], item.qty) for item in order.items]
        review_cart(lines, compute_balances(prescriptions), get_now()).raise_if_blocked()

        for line in lines:
            line.drug.stock -= line.qty
        order.is_reserved = True
        return order.subtotal

    def release_purchase(self) -> None:
        release_reservation(self.order)

    def mark_paid(self, payment: Payment, now: datetime) -> None:
        self.order.payment_id = payment.id
        self.order.credits_used = payment.credits_used
        self.order.total = payment.amount
        set_order_state(self.order, OrderState.PAID, now)


def lock_payable_order(order_id: uuid.UUID) -> Payable:
    return PayableOrder(lock_order(order_id))
