"""Random sequences of payments, failures, cancellations and jobs keep the books balanced."""

from datetime import timedelta

from hypothesis import settings, strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from dev.gateways.payment import PaymentMode
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.gateways.payment import GatewayStatus
from ringwell.models.consultation import ConsultationState
from ringwell.models.order import Order, OrderState
from ringwell.models.payment import LIVE_PAYMENT_STATES, Payment, PaymentState
from ringwell.services.prescription_usage import get_used_quantities
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import ConsultationFactory, PrescriptionFactory
from tests.factories.pharmacy import DrugFactory
from tests.support.database import delete_all_rows
from tests.support.jobs import run_job
from tests.support.payments import list_ledger_deltas, sum_kept_money
from tests.support.shopper import Shopper

INITIAL_STOCK = 4
PRESCRIBED_QTY = 3


class PaymentMachine(RuleBasedStateMachine):
    # Each payable is a pair of its id's key in a payment request, and its id.
    payables = Bundle("payables")

    def __init__(self):
        super().__init__()
        self.gateway = get_gateways().payment
        self.patient = ProfileFactory()
        self.shopper = Shopper(self.patient)
        self.drug = DrugFactory(price=61, stock=INITIAL_STOCK)
        self.prescription = PrescriptionFactory(
            user_id=self.patient.id, drug=self.drug, qty=PRESCRIBED_QTY
        )

    @initialize(target=payables)
    def create_first_payables(self):
        return multiple(
            self.create_order(qty=2), self.create_order(qty=2), self.open_consultation(fee=120)
        )

    @rule(target=payables, fee=strategies.sampled_from([1, 61, 100, 1800]))
    def open_consultation(self, fee):
        doctor = self.prescription.doctor
        consultation = ConsultationFactory(user_id=self.patient.id, doctor=doctor, fee=fee)
        return "consultationId", str(consultation.id)

    @rule(target=payables, qty=strategies.integers(1, 2))
    def create_order(self, qty):
        response = self.shopper.post_order({self.drug: qty})
        assert response.status_code in (201, 409)
        return ("orderId", response.json["id"]) if response.status_code == 201 else multiple()

    @rule(
        payable=payables,
        mode=strategies.sampled_from(PaymentMode),
        apply_credits=strategies.sampled_from([True, True, False]),
    )
    def send_payment(self, payable, mode, apply_credits):
        self.gateway.mode = mode
        body = dict([payable], applyCredits=apply_credits)
        assert self.shopper.client.post("/payments", json=body).status_code in (201, 409)

    @rule(status=strategies.sampled_from([GatewayStatus.SUCCEEDED, GatewayStatus.FAILED]))
    def complete_checkouts(self, status):
        for payment_id in self.gateway.charges:
            self.gateway.complete_charge(payment_id, status)

    @rule(payable=payables)
    def cancel_payable(self, payable):
        id_key, payable_id = payable
        path = f"/{id_key.removesuffix('Id')}s/{payable_id}/cancel"
        assert self.shopper.client.post(path).status_code == 200

    @rule()
    def toggle_gateway_outage(self):
        self.gateway.is_available = not self.gateway.is_available

    @rule(minutes_later=strategies.sampled_from([0, 31]))
    def reconcile_payments(self, minutes_later):
        run_job("reconcile_payments", get_now() + timedelta(minutes=minutes_later))

    @rule(
        job_name=strategies.sampled_from(["refund_unanswered_consultations", "cancel_stale_orders"])
    )
    def run_job_a_day_later(self, job_name):
        run_job(job_name, get_now() + timedelta(days=1))

    @rule()
    def check_net_charges_once_the_jobs_have_run(self):
        self.gateway.is_available = True
        run_job("reconcile_payments")
        run_job("retry_refunds", get_now() + timedelta(days=2))
        assert self.gateway.compute_net_amount() == sum_kept_money()

    @invariant()
    def check_ledger(self):
        spent = sum(payment.credits_used for payment in self.list_payments(PaymentState.SUCCEEDED))
        reserved = sum(payment.credits_used for payment in self.list_payments(PaymentState.PENDING))
        assert self.patient.credit_balance == sum(list_ledger_deltas(self.patient)) == 100 - spent
        assert reserved <= self.patient.credit_balance

    @invariant()
    def check_successful_payments(self):
        for payment in self.list_payments(PaymentState.SUCCEEDED):
            if payment.order_id:
                order = db.session.get_one(Order, payment.order_id)
                assert order.state is OrderState.PAID
                price = order.subtotal
            else:
                assert payment.consultation.state is ConsultationState.WAITING
                price = payment.consultation.fee
            assert payment.amount + payment.credits_used == price
            assert payment.credits_used <= price // 2

    @invariant()
    def check_stock_and_prescription(self):
        held_qty = sum(
            db.session.get_one(Order, payment.order_id).items[0].qty
            for payment in self.list_payments(*LIVE_PAYMENT_STATES)
            if payment.order_id
        )
        assert self.drug.stock == INITIAL_STOCK - held_qty
        assert sum(get_used_quantities([self.prescription.id]).values()) == held_qty
        assert held_qty <= PRESCRIBED_QTY

    def list_payments(self, *states):
        return db.session.scalars(select(Payment).where(Payment.state.in_(states))).all()

    def teardown(self):
        try:
            self.check_net_charges_once_the_jobs_have_run()
        finally:
            self.gateway.charges.clear()
            self.gateway.refunded_amounts.clear()
            delete_all_rows()


def test_ledger_and_gateway_agree_after_any_sequence(app):
    run_state_machine_as_test(
        PaymentMachine, settings=settings(max_examples=15, stateful_step_count=20)
    )
