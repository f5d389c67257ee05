"""The payment behind a sample consultation or order."""

import uuid
from datetime import datetime

from ringwell.config import get_settings
from ringwell.extensions import db
from ringwell.models.consultation import Consultation
from ringwell.models.order import Order
from ringwell.models.payment import Payment, PaymentState


def add_sample_payment(payable: Consultation | Order, amount: int, paid_at: datetime) -> Payment:
    """Add a successful payment without credits for the flushed `payable`."""
    payment = Payment(
        id=uuid.uuid4(),
        user_id=payable.user_id,
        consultation_id=payable.id if isinstance(payable, Consultation) else None,
        order_id=payable.id if isinstance(payable, Order) else None,
        state=PaymentState.SUCCEEDED,
        amount=amount,
        credits_used=0,
        currency=get_settings().currency,
        created_at=paid_at,
        expires_at=paid_at,
        paid_at=paid_at,
        is_reconciled=True,
    )
    payable.payment_id = payment.id
    payable.paid_at = paid_at
    db.session.add(payment)
    db.session.flush()
    return payment
