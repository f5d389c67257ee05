"""Asks the gateway about payments whose result is not known yet."""

import uuid
from collections.abc import Mapping
from datetime import datetime, timedelta

import structlog
from sqlalchemy import func, select

from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.gateways.payment import GatewayStatus, InvalidWebhookError, PaymentGatewayError
from ringwell.jobs import process_rows
from ringwell.models.payment import Payment, PaymentState
from ringwell.services.payment_settlement import lock_payment, release_payment, settle_payment

# Longer than any gateway call, so a charge that is still missing after it was never created.
CHARGE_CREATION_TIMEOUT = timedelta(minutes=1)
RECONCILIATION_TIME_BUDGET = timedelta(seconds=15)

logger = structlog.get_logger()


def reconcile_payment(payment: Payment, now: datetime) -> None:
    """Read the charge from the gateway and apply it. An unreachable gateway changes nothing."""
    # Ends the caller's transaction, so that no connection is held during the call.
    db.session.commit()
    if payment.is_reconciled:
        return
    try:
        _synchronize_charge(payment, now)
    except PaymentGatewayError as error:
        logger.warning("charge_result_unknown", payment_id=str(payment.id), error=str(error))


def reconcile_payments(now: datetime) -> None:
    """Ask the gateway for a limited time, then expire the overdue payments whatever it said."""
    is_overdue = (Payment.state == PaymentState.PENDING) & (Payment.expires_at <= now)
    unreconciled = select(Payment.id).where(~Payment.is_reconciled)
    process_rows(
        # In a fixed order, a few slow charges could spend the budget of every run.
        db.session.scalars(unreconciled.order_by(~is_overdue, func.random())),
        lambda payment_id: reconcile_payment(db.session.get_one(Payment, payment_id), now),
        RECONCILIATION_TIME_BUDGET,
    )
    process_rows(db.session.scalars(unreconciled.where(is_overdue)), _expire_payment)


def cancel_payment(payment: Payment, now: datetime) -> None:
    """End a pending payment at the payer's request, unless it turns out to have succeeded."""
    reconcile_payment(payment, now)
    _expire_payment(payment.id)
    reconcile_payment(payment, now)


def handle_webhook(body: bytes, headers: Mapping[str, str], now: datetime) -> None:
    """Treat a verified webhook as a signal to read the charge, so that a repeat is harmless."""
    try:
        payment_id = get_gateways().payment.parse_webhook(body, headers)
    except InvalidWebhookError as error:
        logger.warning("webhook_rejected", error=str(error))
        raise ApiError(400, "invalid_webhook", "The webhook could not be verified.") from error
    payment = db.session.get(Payment, payment_id) if payment_id else None
    if payment is not None:
        # A processor can report a success after a failure, which the job no longer polls for.
        payment.is_reconciled = payment.paid_at is not None
        reconcile_payment(payment, now)


def _synchronize_charge(payment: Payment, now: datetime) -> None:
    gateway = get_gateways().payment
    charge = gateway.find_charge(payment.id)
    if charge is not None:
        settle_payment(payment.id, charge, now)
        if charge.status is GatewayStatus.PENDING and payment.state is PaymentState.EXPIRED:
            gateway.cancel_charge(payment.id)
    elif now >= payment.created_at + CHARGE_CREATION_TIMEOUT:
        _expire_payment(payment.id)
        # A repeated request may be creating the charge right now, so polling continues.
        payment.is_reconciled = now >= payment.expires_at + CHARGE_CREATION_TIMEOUT
        db.session.commit()


def _expire_payment(payment_id: uuid.UUID) -> None:
    release_payment(lock_payment(payment_id), PaymentState.EXPIRED)
    db.session.commit()
