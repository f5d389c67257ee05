"""Random sequences of payments, failures, cancellations and jobs keep the books balanced."""

from datetime import timedelta

from hypothesis import settings, strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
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
from ringwell.models.payment import Payment, PaymentState
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import ConsultationFactory, DoctorFactory
from tests.support.clients import create_client
from tests.support.database import delete_all_rows
from tests.support.jobs import run_job
from tests.support.payments import list_ledger_deltas, send_payment, sum_kept_money


class PaymentMachine(RuleBasedStateMachine):
    consultations = Bundle("consultations")

    def __init__(self):
        super().__init__()
        self.gateway = get_gateways().payment
        self.patient = ProfileFactory()
        self.client = create_client(self.patient)
        self.doctor = DoctorFactory()

    @initialize(target=consultations)
    def open_first_consultation(self):
        return self.open_consultation(fee=120)

    @rule(target=consultations, fee=strategies.sampled_from([1, 61, 100, 1800]))
    def open_consultation(self, fee):
        return ConsultationFactory(user_id=self.patient.id, doctor=self.doctor, fee=fee)

    @rule(
        consultation=consultations,
        mode=strategies.sampled_from(PaymentMode),
        apply_credits=strategies.sampled_from([True, True, False]),
    )
    def pay_consultation(self, consultation, mode, apply_credits):
        self.gateway.mode = mode
        response = send_payment(self.client, consultation, apply_credits=apply_credits)
        assert response.status_code in (201, 409)

    @rule(status=strategies.sampled_from([GatewayStatus.SUCCEEDED, GatewayStatus.FAILED]))
    def complete_checkouts(self, status):
        for payment_id in self.gateway.charges:
            self.gateway.complete_charge(payment_id, status)

    @rule(consultation=consultations)
    def cancel_consultation(self, consultation):
        assert self.client.post(f"/consultations/{consultation.id}/cancel").status_code == 200

    @rule()
    def toggle_gateway_outage(self):
        self.gateway.is_available = not self.gateway.is_available

    @rule(minutes_later=strategies.sampled_from([0, 31]))
    def reconcile_payments(self, minutes_later):
        run_job("reconcile_payments", get_now() + timedelta(minutes=minutes_later))

    @rule()
    def refund_unanswered_consultations(self):
        run_job("refund_unanswered_consultations", get_now() + timedelta(days=1))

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
            consultation = payment.consultation
            assert consultation.state is ConsultationState.WAITING
            assert payment.amount + payment.credits_used == consultation.fee
            assert payment.credits_used <= consultation.fee // 2

    def list_payments(self, state):
        return db.session.scalars(select(Payment).filter_by(state=state)).all()

    def teardown(self):
        try:
            self.check_net_charges_once_the_jobs_have_run()
        finally:
            self.gateway.charges.clear()
            self.gateway.refunded_amounts.clear()
            delete_all_rows()


def test_ledger_and_gateway_agree_after_any_sequence(app):
    run_state_machine_as_test(
        PaymentMachine, settings=settings(max_examples=20, stateful_step_count=20)
    )
