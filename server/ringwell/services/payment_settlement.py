"""Applies the gateway's result to a payment. Each function is safe to repeat."""

from datetime import datetime
from uuid import UUID

import structlog

from ringwell.extensions import db
from ringwell.gateways.payment import Charge, GatewayStatus
from ringwell.models.credit import CreditReason
from ringwell.models.payment import Payment, PaymentState
from ringwell.services.consultation_payment import lock_payable_consultation
from ringwell.services.credits import add_credit_entry
from ringwell.services.order_payment import lock_payable_order
from ringwell.services.payables import Payable
from ringwell.services.profiles import lock_profile
from ringwell.services.refunds import queue_refund

logger = structlog.get_logger()


def lock_payable(payment: Payment) -> Payable:
    lock = lock_payable_consultation if payment.consultation_id else lock_payable_order
    return lock(payment.payable_id)


def lock_payment(payment_id: UUID) -> Payment:
    """Lock the payer's profile, if it still exists, and then the payment."""
    payment = db.session.get_one(Payment, payment_id)
    if payment.user_id is not None:
        lock_profile(payment.user_id)
    db.session.refresh(payment, with_for_update={"key_share": True})
    return payment


def settle_payment(payment_id: UUID, charge: Charge, now: datetime) -> None:
    """Apply the status of `charge` to the payment, and commit."""
    payment = lock_payment(payment_id)
    is_pending = payment.state is PaymentState.PENDING

    if charge.status is GatewayStatus.PENDING:
        if is_pending:
            payment.checkout_url = charge.checkout_url or payment.checkout_url
    elif charge.status is GatewayStatus.FAILED:
        release_payment(payment, PaymentState.DECLINED)
    elif is_pending and (charge.amount, charge.currency) == (payment.amount, payment.currency):
        _complete_payment(payment, now)
    elif payment.paid_at is None:
        # The money arrived after the reservation ended, or is not the amount that was asked for.
        logger.warning("unexpected_charge_refunded", payment_id=str(payment_id))
        release_payment(payment, PaymentState.DECLINED)
        queue_refund(payment, charge.amount, now)

    if charge.status is not GatewayStatus.PENDING:
        payment.is_reconciled = True
    db.session.commit()


def release_payment(payment: Payment, final_state: PaymentState) -> None:
    """End a locked payment's reservation, if it is still pending. Does not commit."""
    if payment.state is PaymentState.PENDING:
        lock_payable(payment).release_purchase()
        payment.state = final_state
        payment.checkout_url = None


def abandon_pending_payment(payable_id: UUID) -> None:
    """Expire the payable's pending payment, if any. Needs the profile's lock; does not commit.

    The reconciliation job then closes the checkout page, or returns money that arrives anyway.
    """
    payment = db.session.scalar(Payment.select_for_payable(payable_id, [PaymentState.PENDING]))
    if payment is not None:
        release_payment(lock_payment(payment.id), PaymentState.EXPIRED)


def _complete_payment(payment: Payment, now: datetime) -> None:
    lock_payable(payment).mark_paid(payment, now)
    payment.state = PaymentState.SUCCEEDED
    payment.paid_at = now
    payment.checkout_url = None
    if payment.user_id is not None and payment.credits_used:
        reason = CreditReason.CONSULT if payment.consultation_id else CreditReason.ORDER
        add_credit_entry(
            payment.user_id,
            -payment.credits_used,
            reason,
            payment.description,
            payment.payable_kind,
            payment.payable_id,
        )
