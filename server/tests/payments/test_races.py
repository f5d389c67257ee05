"""Each concurrent function runs on its own thread and database connection."""

from datetime import timedelta
from functools import partial
from types import SimpleNamespace

import pytest

from ringwell.clock import get_now
from ringwell.models.consultation import ConsultationState, ConsultMessage
from ringwell.models.payment import Payment
from ringwell.services.consultation_state import lock_consultation
from tests.factories.consult import ConsultationFactory, DoctorFactory
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.jobs import run_before_commit, run_concurrently, run_job
from tests.support.payments import create_waiting_consultation, list_ledger_deltas, send_payment


def run_refund_job():
    run_job("refund_unanswered_consultations", get_now() + timedelta(days=1))


def build_payer(client, consultation, key):
    # Threads must not share the test's ORM objects.
    return partial(send_payment, client, SimpleNamespace(id=consultation.id), key=key)


@pytest.mark.parametrize("key_template", ["same-key", "key-{}"])
def test_20_payments_of_one_consultation_charge_once(
    client, patient, consultation, gateways, key_template
):
    payers = [build_payer(client, consultation, key_template.format(index)) for index in range(20)]

    responses = run_concurrently(payers)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Payment) == 1
    assert gateways.payment.compute_net_amount() == 1700
    assert list_ledger_deltas(patient) == [100, -100]


def test_payments_of_several_consultations_never_overspend(client, patient):
    doctor = DoctorFactory(fee=60)
    consultations = ConsultationFactory.create_batch(10, user_id=patient.id, doctor=doctor)

    responses = run_concurrently([build_payer(client, item, None) for item in consultations])

    credits_used = sorted(response.json["creditsUsed"] for response in responses)
    assert credits_used == [0] * 6 + [10, 30, 30, 30]
    assert patient.credit_balance == 0


@pytest.mark.parametrize("round_index", range(5))
def test_reply_racing_the_refund_job_has_one_outcome(client, patient, gateways, round_index):
    consultation = create_waiting_consultation(client, patient)
    doctor_client = create_client(consultation.doctor.staff_member)
    path = f"/staff/consultations/{consultation.id}/messages"

    run_concurrently([partial(doctor_client.post, path, json={"text": "Hello"}), run_refund_job])

    outcome = (
        consultation.state,
        count_rows(ConsultMessage),
        patient.credit_balance,
        gateways.payment.compute_net_amount(),
    )
    assert outcome in [("active", 1, 0, 1700), ("refunded", 0, 100, 0)]


def test_refund_job_that_waited_for_a_reply_refunds_nothing(client, patient, gateways):
    consultation = create_waiting_consultation(client, patient)
    lock_consultation(consultation.id).state = ConsultationState.ACTIVE

    run_before_commit(run_refund_job)

    assert (consultation.state, gateways.payment.compute_net_amount()) == ("active", 1700)


def test_refund_jobs_and_a_cancellation_refund_once(client, patient, gateways):
    consultation = create_waiting_consultation(client, patient)
    cancel = partial(client.post, f"/consultations/{consultation.id}/cancel")

    run_concurrently([run_refund_job, run_refund_job, cancel, partial(run_job, "retry_refunds")])

    assert list_ledger_deltas(patient) == [100, -100, 100]
    assert list(gateways.payment.refunded_amounts.values()) == [1700]
