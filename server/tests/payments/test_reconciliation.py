"""Payments whose result is unknown: timeouts, crashes, expiry and late money."""

import uuid
from datetime import timedelta

import pytest

from dev.gateways.payment import PaymentMode
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.gateways.payment import Charge, GatewayStatus
from ringwell.models.consultation import ConsultationState
from ringwell.models.payment import Payment, PaymentState
from ringwell.services import payment_reconciliation
from ringwell.services.consultation_payment import PayableConsultation
from tests.factories.consult import ConsultationFactory
from tests.support.database import count_rows
from tests.support.jobs import run_job
from tests.support.payments import list_ledger_deltas, send_payment


def run_reconciliation(minutes_later=0):
    run_job("reconcile_payments", get_now() + timedelta(minutes=minutes_later))


@pytest.fixture
def pending_payment(client, consultation, gateways):
    gateways.payment.mode = PaymentMode.PENDING
    return db.session.get(Payment, uuid.UUID(send_payment(client, consultation).json["id"]))


def test_timeout_is_pending_until_the_job_asks_the_gateway(client, consultation, gateways):
    gateways.payment.mode = PaymentMode.TIMEOUT
    assert send_payment(client, consultation).json["state"] == "pending"

    run_reconciliation()

    assert consultation.state is ConsultationState.WAITING


def test_crash_between_the_charge_and_the_commit_is_recovered(
    client, patient, consultation, gateways, monkeypatch
):
    def raise_crash(*_):
        raise RuntimeError("The worker crashed")

    with monkeypatch.context() as patch:
        patch.setattr(PayableConsultation, "mark_paid", raise_crash)
        with pytest.raises(RuntimeError, match="crashed"):
            send_payment(client, consultation)

    run_reconciliation()

    assert consultation.state is ConsultationState.WAITING
    assert list_ledger_deltas(patient) == [100, -100]
    assert gateways.payment.compute_net_amount() == 1700


@pytest.mark.parametrize("method_name", ["create_charge", "find_charge", "refund_charge"])
def test_no_transaction_is_open_during_a_gateway_call(
    client, consultation, gateways, monkeypatch, method_name
):
    method = getattr(gateways.payment, method_name)
    transaction_flags = []

    def record_transaction(*arguments):
        transaction_flags.append(db.session().in_transaction())
        return method(*arguments)

    monkeypatch.setattr(gateways.payment, method_name, record_transaction)
    gateways.payment.mode = PaymentMode.TIMEOUT

    send_payment(client, consultation)
    run_reconciliation()
    client.post(f"/consultations/{consultation.id}/cancel")

    assert transaction_flags == [False]


def test_charge_that_may_still_arrive_keeps_its_reservation(client, consultation, gateways):
    gateways.payment.is_available = False
    payment_id = send_payment(client, consultation).json["id"]
    gateways.payment.is_available = True

    assert client.get(f"/payments/{payment_id}").json["state"] == "pending"


def test_charge_that_never_arrived_is_released_and_not_resumed(client, consultation, gateways):
    gateways.payment.is_available = False
    payment_id = send_payment(client, consultation).json["id"]
    gateways.payment.is_available = True

    run_reconciliation(minutes_later=2)

    assert client.get(f"/payments/{payment_id}").json["state"] == "expired"
    assert gateways.payment.charges == {}


def test_reading_a_payment_applies_its_completed_checkout(client, pending_payment, gateways):
    gateways.payment.complete_charge(pending_payment.id, GatewayStatus.SUCCEEDED)

    assert client.get(f"/payments/{pending_payment.id}").json["state"] == "succeeded"


@pytest.mark.parametrize(("minutes", "state"), [(29, "pending"), (30, "expired")])
def test_reservation_lasts_30_minutes(pending_payment, minutes, state):
    run_reconciliation(minutes_later=minutes)

    assert pending_payment.state == state


def test_reservation_expires_while_the_gateway_is_down(client, pending_payment, gateways):
    gateways.payment.is_available = False

    run_reconciliation(minutes_later=30)

    assert client.get("/payment-quote?price=1800").json == {"usableCredits": 100}


def test_reservations_expire_when_the_time_budget_is_spent(client, patient, gateways, monkeypatch):
    monkeypatch.setattr(payment_reconciliation, "RECONCILIATION_TIME_BUDGET", timedelta(0))
    gateways.payment.mode = PaymentMode.PENDING
    for consultation in ConsultationFactory.create_batch(3, user_id=patient.id):
        send_payment(client, consultation)

    run_reconciliation(minutes_later=30)

    assert count_rows(Payment, state=PaymentState.EXPIRED) == 3


def test_checkout_url_of_a_lost_response_is_recovered(client, pending_payment):
    checkout_url, pending_payment.checkout_url = pending_payment.checkout_url, None
    db.session.commit()

    assert client.get(f"/payments/{pending_payment.id}").json["checkoutUrl"] == checkout_url


def test_money_after_expiry_is_returned(patient, consultation, pending_payment, gateways):
    run_reconciliation(minutes_later=30)
    gateways.payment.complete_charge(pending_payment.id, GatewayStatus.SUCCEEDED)

    run_reconciliation(minutes_later=31)

    assert list(gateways.payment.refunded_amounts.values()) == [1700]
    assert consultation.state is ConsultationState.UNPAID
    assert list_ledger_deltas(patient) == [100]


@pytest.mark.parametrize(("amount", "currency"), [(5, "USD"), (1700, "EUR")])
def test_charge_of_another_amount_or_currency_is_returned(
    consultation, pending_payment, gateways, amount, currency
):
    gateways.payment.charges[pending_payment.id] = Charge(GatewayStatus.SUCCEEDED, amount, currency)

    run_reconciliation()

    assert consultation.state is ConsultationState.UNPAID
    assert list(gateways.payment.refunded_amounts.values()) == [amount]


def test_cancelling_a_payment_closes_its_checkout_page(client, pending_payment, gateways):
    assert client.post(f"/payments/{pending_payment.id}/cancel").json["state"] == "expired"
    assert gateways.payment.charges[pending_payment.id].status is GatewayStatus.FAILED


def test_cancelling_keeps_a_payment_that_has_just_succeeded(client, pending_payment, gateways):
    gateways.payment.complete_charge(pending_payment.id, GatewayStatus.SUCCEEDED)

    assert client.post(f"/payments/{pending_payment.id}/cancel").json["state"] == "succeeded"


def test_cancelling_the_consultation_ends_its_payment(client, consultation, pending_payment):
    assert client.post(f"/consultations/{consultation.id}/cancel").json["state"] == "cancelled"
    assert pending_payment.state is PaymentState.EXPIRED
