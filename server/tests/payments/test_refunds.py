from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from dev.gateways.payment import PaymentMode
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.gateways.payment import GatewayStatus
from ringwell.models.consultation import ConsultationState
from ringwell.models.payment import Payment
from ringwell.services.payments import has_pending_payment
from tests.support.database import count_rows
from tests.support.jobs import run_job
from tests.support.payments import create_waiting_consultation, list_ledger_deltas, send_payment


@pytest.fixture
def waiting(client, patient):
    return create_waiting_consultation(client, patient)


def test_consultation_unanswered_for_24_hours_is_refunded(patient, waiting, gateways):
    run_job("refund_unanswered_consultations", waiting.paid_at + timedelta(hours=24))

    assert waiting.state is ConsultationState.REFUNDED
    assert patient.credit_balance == 100
    assert gateways.payment.compute_net_amount() == 0


def test_24_hours_count_from_the_payment(client, patient):
    opened_at = get_now() - timedelta(days=2)
    consultation = create_waiting_consultation(client, patient, opened_at=opened_at)

    run_job("refund_unanswered_consultations", get_now() + timedelta(hours=23, minutes=59))

    assert consultation.state is ConsultationState.WAITING


def test_patient_is_notified_of_the_automatic_refund(client, waiting):
    run_job("refund_unanswered_consultations", get_now() + timedelta(days=1))

    (notification,) = client.get("/notifications").json["items"]
    assert notification["data"] == {"consultationId": str(waiting.id)}


def test_cancelling_twice_refunds_once(client, patient, waiting, gateways):
    states = [client.post(f"/consultations/{waiting.id}/cancel").json["state"] for _ in range(2)]

    assert states == ["refunded", "refunded"]
    assert list_ledger_deltas(patient) == [100, -100, 100]
    assert gateways.payment.compute_net_amount() == 0


def test_refund_is_retried_until_the_gateway_confirms(client, waiting, gateways):
    gateways.payment.is_available = False
    refund = client.post(f"/consultations/{waiting.id}/cancel").json["refund"]
    assert refund == {"amount": 1700, "confirmedAt": None}
    gateways.payment.is_available = True

    run_job("retry_refunds")

    assert client.get(f"/consultations/{waiting.id}").json["refund"]["confirmedAt"] is not None
    assert gateways.payment.compute_net_amount() == 0


@pytest.mark.parametrize(("hours_later", "net_amount"), [(5, 1700), (6, 0)])
def test_failed_refund_is_retried_after_six_hours(
    client, waiting, gateways, hours_later, net_amount
):
    gateways.payment.refund_status = GatewayStatus.FAILED
    client.post(f"/consultations/{waiting.id}/cancel")
    gateways.payment.refund_status = GatewayStatus.SUCCEEDED

    run_job("retry_refunds", get_now() + timedelta(hours=hours_later))

    assert gateways.payment.compute_net_amount() == net_amount


@pytest.mark.parametrize(
    ("status", "expected_id_count"), [(GatewayStatus.PENDING, 1), (GatewayStatus.FAILED, 2)]
)
def test_retry_takes_a_new_refund_id_only_after_a_failure(
    client, waiting, gateways, monkeypatch, status, expected_id_count
):
    refund_charge = Mock(return_value=status)
    monkeypatch.setattr(gateways.payment, "refund_charge", refund_charge)
    client.post(f"/consultations/{waiting.id}/cancel")

    run_job("retry_refunds", get_now() + timedelta(hours=6))

    refund_ids = [call.args[1] for call in refund_charge.call_args_list]
    assert (len(refund_ids), len(set(refund_ids))) == (2, expected_id_count)


@pytest.fixture
def failed_payment_id(client, waiting, gateways):
    gateways.payment.refund_status = GatewayStatus.FAILED
    return client.post(f"/consultations/{waiting.id}/cancel").json["paymentId"]


def test_operator_sees_a_refund_that_keeps_failing(app, failed_payment_id):
    run_job("retry_refunds", get_now() + timedelta(hours=6))

    cells = app.test_cli_runner().invoke(args=["refunds", "list"]).output.strip().split("\t")

    assert (cells[0], cells[2], cells[4]) == (failed_payment_id, "1700 USD", "2")


def test_refund_that_an_operator_confirmed_is_not_sent_again(app, failed_payment_id, gateways):
    app.test_cli_runner().invoke(args=["refunds", "confirm", failed_payment_id])
    gateways.payment.refund_status = GatewayStatus.SUCCEEDED

    run_job("retry_refunds", get_now() + timedelta(hours=6))

    assert gateways.payment.refunded_amounts == {}


def test_unreadable_consultation_does_not_block_the_other_refunds(
    client, patient, waiting, suppressed_errors
):
    other = create_waiting_consultation(client, patient)
    db.session.execute(
        text("UPDATE consultation SET complaint = 'corrupt' WHERE id = :id"), {"id": waiting.id}
    )
    db.session.commit()

    run_job("refund_unanswered_consultations", get_now() + timedelta(days=1))

    assert other.state is ConsultationState.REFUNDED
    assert suppressed_errors.pop().args == ("job_row_failed",)


def test_refund_completes_after_the_account_is_deleted(client, waiting, gateways):
    gateways.payment.is_available = False
    client.post("/me/deletion-code")
    client.delete("/me", json={"code": gateways.sms.messages[-1].text[:6]})
    gateways.payment.is_available = True

    run_job("retry_refunds")

    assert count_rows(Payment, user_id=None, consultation_id=None) == 1
    assert gateways.payment.compute_net_amount() == 0


@pytest.mark.parametrize(
    ("mode", "expected"), [(PaymentMode.PENDING, True), (PaymentMode.APPROVE, False)]
)
def test_only_a_pending_payment_counts_as_pending(
    client, patient, consultation, gateways, mode, expected
):
    gateways.payment.mode = mode
    send_payment(client, consultation)

    assert has_pending_payment(patient.id) is expected
