"""Starts the payment of a consultation or an order."""

from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import exists, func, select, update

from ringwell.config import get_settings
from ringwell.errors import require_found
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.gateways.payment import ChargeRequest, PaymentGatewayError
from ringwell.models.payment import LIVE_PAYMENT_STATES, Payment, PaymentState
from ringwell.models.profile import Profile
from ringwell.services.idempotency import create_once
from ringwell.services.payment_settlement import lock_payable, settle_payment

RESERVATION_DURATION = timedelta(minutes=30)

logger = structlog.get_logger()


@dataclass(frozen=True)
class PaymentRequest:
    """Exactly one id is set. The caller has checked that it belongs to the payer."""

    consultation_id: UUID | None = None
    order_id: UUID | None = None
    apply_credits: bool = False


def compute_usable_credits(user_id: UUID, price: int) -> int:
    """Return the credits that a payment of `price` may use: at most half, and none reserved."""
    reserved_credits = (
        select(func.coalesce(func.sum(Payment.credits_used), 0))
        .where(Payment.user_id == user_id, Payment.state == PaymentState.PENDING)
        .scalar_subquery()
    )
    available_credits: int = db.session.execute(
        select(Profile.credit_balance - reserved_credits).where(Profile.id == user_id)
    ).scalar_one()
    return min(available_credits, price // 2)


def create_payment(
    user_id: UUID, request: PaymentRequest, idempotency_key: str | None, now: datetime
) -> Payment:
    """Reserve and commit, then charge with no lock held.

    When the payable already has a pending or successful payment, that one is returned.
    """
    payment = create_once(
        Payment,
        user_id,
        idempotency_key,
        asdict(request),
        create=lambda: _reserve_payment(user_id, request, now),
    )
    db.session.commit()

    if payment.state is PaymentState.PENDING and payment.checkout_url is None:
        try:
            charge = get_gateways().payment.create_charge(_build_charge_request(payment))
        except PaymentGatewayError as error:
            logger.warning("charge_result_unknown", payment_id=str(payment.id), error=str(error))
        else:
            settle_payment(payment.id, charge, now)
    return payment


def get_payment(user_id: UUID, payment_id: UUID) -> Payment:
    return require_found(
        db.session.scalar(select(Payment).filter_by(id=payment_id, user_id=user_id))
    )


def find_pending_payment(payable_id: UUID) -> Payment | None:
    return db.session.scalar(Payment.select_for_payable(payable_id, [PaymentState.PENDING]))


def has_pending_payment(user_id: UUID) -> bool:
    """A pending payment blocks account deletion. Call this with the profile locked."""
    is_pending = exists().where(Payment.user_id == user_id, Payment.state == PaymentState.PENDING)
    return bool(db.session.scalar(select(is_pending)))


def anonymize_payments(user_id: UUID) -> None:
    """Detach the payments from the account and its consultations. Does not commit.

    The two ON DELETE SET NULL actions cannot do this: PostgreSQL may check one key of a row that
    this transaction has updated before it has cleared the other.
    """
    db.session.execute(
        update(Payment).filter_by(user_id=user_id).values(user_id=None, consultation_id=None)
    )


def _reserve_payment(user_id: UUID, request: PaymentRequest, now: datetime) -> Payment:
    payment = Payment(
        user_id=user_id,
        consultation_id=request.consultation_id,
        order_id=request.order_id,
        currency=get_settings().currency,
        state=PaymentState.PENDING,
        created_at=now,
        expires_at=now + RESERVATION_DURATION,
    )
    payable = lock_payable(payment)
    live_payment = db.session.scalar(
        Payment.select_for_payable(payment.payable_id, LIVE_PAYMENT_STATES)
    )
    if live_payment is not None:
        return live_payment

    price = payable.reserve_purchase()
    payment.credits_used = compute_usable_credits(user_id, price) if request.apply_credits else 0
    payment.amount = price - payment.credits_used
    return payment


def _build_charge_request(payment: Payment) -> ChargeRequest:
    return ChargeRequest(
        payment_id=payment.id,
        amount=payment.amount,
        currency=payment.currency,
        description="Ringwell consultation" if payment.consultation_id else "Ringwell order",
        expires_in_seconds=int(RESERVATION_DURATION.total_seconds()),
    )
