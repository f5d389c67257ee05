"""Returns money and credits exactly once, and retries until the gateway confirms."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import func, select, update
from sqlalchemy.orm import joinedload

from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.gateways.payment import GatewayStatus, PaymentGatewayError
from ringwell.jobs import enqueue_task, process_rows
from ringwell.models.credit import CreditReason
from ringwell.models.payment import Payment, PaymentState, Refund
from ringwell.services.credits import add_credit_entry

FAILED_REFUND_RETRY_DELAY = timedelta(hours=6)
RETRY_TIME_BUDGET = timedelta(seconds=15)

logger = structlog.get_logger()


def refund_payment(payment_id: uuid.UUID | None, now: datetime) -> None:
    """Restore a successful payment's credits and queue the return of its money.

    Needs the payer's profile lock, and does not commit. A second call changes nothing.
    """
    payment = db.session.get_one(
        Payment, payment_id, populate_existing=True, with_for_update={"key_share": True}
    )
    if payment.state is not PaymentState.SUCCEEDED:
        return
    payment.state = PaymentState.REFUNDED
    if payment.user_id is not None and payment.credits_used:
        add_credit_entry(
            payment.user_id,
            payment.credits_used,
            CreditReason.REFUND,
            f"Refund: {payment.description}",
            payment.payable_kind,
            payment.payable_id,
        )
    queue_refund(payment, payment.amount, now)


def queue_refund(payment: Payment, amount: int, now: datetime) -> None:
    """Record that `amount` is owed for the locked `payment`, and send it after the commit."""
    if db.session.get(Refund, payment.id) is None:
        db.session.add(Refund(payment_id=payment.id, amount=amount, next_attempt_at=now))
        enqueue_task("send_refund", str(payment.id))


def send_refund(payment_id: uuid.UUID, now: datetime) -> None:
    """Ask the gateway for the refund. Concurrent calls share one `attempt_id`, so one is paid."""
    refund = db.session.get_one(Refund, payment_id, populate_existing=True)
    db.session.commit()
    if refund.confirmed_at is not None:
        return
    try:
        status = get_gateways().payment.refund_charge(payment_id, refund.attempt_id, refund.amount)
    except PaymentGatewayError as error:
        logger.warning("refund_result_unknown", payment_id=str(payment_id), error=str(error))
        return

    update_attempt = update(Refund).filter_by(payment_id=payment_id, attempt_id=refund.attempt_id)
    if status is GatewayStatus.SUCCEEDED:
        db.session.execute(update_attempt.values(confirmed_at=now))
    elif status is GatewayStatus.FAILED:
        logger.error("refund_failed", payment_id=str(payment_id))
        db.session.execute(
            update_attempt.values(
                attempt_id=uuid.uuid4(),
                failure_count=Refund.failure_count + 1,
                next_attempt_at=now + FAILED_REFUND_RETRY_DELAY,
            )
        )
    db.session.commit()


def send_unconfirmed_refunds(now: datetime) -> None:
    payment_ids = db.session.scalars(
        select(Refund.payment_id)
        .where(Refund.confirmed_at.is_(None), Refund.next_attempt_at <= now)
        # In a fixed order, a few slow refunds could spend the budget of every run.
        .order_by(func.random())
    )
    process_rows(payment_ids, lambda payment_id: send_refund(payment_id, now), RETRY_TIME_BUDGET)


def list_unconfirmed_refunds() -> Sequence[Refund]:
    return db.session.scalars(
        select(Refund)
        .options(joinedload(Refund.payment))
        .filter_by(confirmed_at=None)
        .order_by(Refund.created_at)
    ).all()


def confirm_refund(payment_id: uuid.UUID, now: datetime) -> bool:
    """Record a refund that was paid outside the gateway. Return whether one was unconfirmed."""
    confirmed_id = db.session.scalar(
        update(Refund)
        .filter_by(payment_id=payment_id, confirmed_at=None)
        .values(confirmed_at=now)
        .returning(Refund.payment_id)
    )
    db.session.commit()
    return confirmed_id is not None
