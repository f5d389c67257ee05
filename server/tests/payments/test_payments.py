import uuid

import pytest

from dev.gateways.payment import PaymentMode
from ringwell.models.consultation import ConsultationState
from ringwell.models.payment import Payment
from ringwell.services.staff_accounts import set_staff_enabled
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import ConsultationFactory
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.payments import create_waiting_consultation, list_ledger_deltas, send_payment


@pytest.mark.parametrize(
    ("fee", "credits_used", "amount"), [(100, 50, 50), (101, 50, 51), (1, 0, 1), (1800, 100, 1700)]
)
def test_credits_cover_at_most_half_of_the_price(client, patient, fee, credits_used, amount):
    payment = send_payment(client, ConsultationFactory(user_id=patient.id, fee=fee)).json

    assert (payment["creditsUsed"], payment["amount"]) == (credits_used, amount)
    assert patient.credit_balance == 100 - credits_used


def test_successful_payment_sets_the_consultation_to_waiting(client, consultation, gateways):
    payment = send_payment(client, consultation).json

    assert consultation.state is ConsultationState.WAITING
    assert (str(consultation.payment_id), consultation.credits_used) == (payment["id"], 100)
    assert gateways.payment.compute_net_amount() == 1700


def test_payment_without_credits_adds_no_ledger_entry(client, patient, consultation):
    assert send_payment(client, consultation, apply_credits=False).json["amount"] == 1800
    assert list_ledger_deltas(patient) == [100]


def test_ledger_entry_names_and_links_the_consultation(client, consultation):
    send_payment(client, consultation)

    entry = client.get("/credits").json["items"][0]

    assert entry["description"] == "Consultation with Dr. Ada Okafor"
    assert (entry["refKind"], entry["refId"]) == ("consultation", str(consultation.id))


def test_declined_payment_changes_nothing(client, patient, consultation, gateways):
    gateways.payment.mode = PaymentMode.DECLINE

    assert send_payment(client, consultation).json["state"] == "declined"
    assert consultation.state is ConsultationState.UNPAID
    assert list_ledger_deltas(patient) == [100]


def test_payment_can_be_retried_after_a_decline(client, consultation, gateways):
    gateways.payment.mode = PaymentMode.DECLINE
    send_payment(client, consultation, key="first")
    gateways.payment.mode = PaymentMode.APPROVE

    payment = send_payment(client, consultation, key="second").json

    assert (payment["state"], payment["creditsUsed"]) == ("succeeded", 100)


def test_repeated_key_returns_the_first_result(client, consultation, gateways):
    gateways.payment.mode = PaymentMode.DECLINE
    first_payment = send_payment(client, consultation, key="same").json
    gateways.payment.mode = PaymentMode.APPROVE

    assert send_payment(client, consultation, key="same").json == first_payment


def test_key_with_another_body_is_refused(client, consultation):
    send_payment(client, consultation, key="same")

    response = send_payment(client, consultation, apply_credits=False, key="same")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_keys_are_scoped_to_the_user(client, consultation):
    other_patient = ProfileFactory()
    other_consultation = ConsultationFactory(user_id=other_patient.id)
    send_payment(client, consultation, key="same")

    send_payment(create_client(other_patient), other_consultation, key="same")

    assert other_consultation.state is ConsultationState.WAITING


def test_retry_after_a_lost_response_buys_once(client, patient, consultation, gateways):
    def buy_consultation():
        body = {"doctorId": str(consultation.doctor_id), "complaint": "Refill, please"}
        created = client.post("/consultations", json=body, headers={"Idempotency-Key": "open"})
        body = {"consultationId": created.json["id"], "applyCredits": True}
        return client.post("/payments", json=body, headers={"Idempotency-Key": "pay"}).json

    assert buy_consultation() == buy_consultation()
    assert len(gateways.payment.charges) == 1
    assert list_ledger_deltas(patient) == [100, -100]


def test_pending_payment_reserves_its_credits(client, patient, consultation, gateways):
    gateways.payment.mode = PaymentMode.PENDING

    payment = send_payment(client, consultation).json

    assert payment["checkoutUrl"].endswith(payment["id"])
    assert patient.credit_balance == 100
    assert client.get("/payment-quote?price=1800").json == {"usableCredits": 0}


def test_quote_applies_the_credit_cap(client):
    assert client.get("/payment-quote?price=100").json == {"usableCredits": 50}


def test_refunded_consultation_cannot_be_paid_again(client, patient):
    consultation = create_waiting_consultation(client, patient)
    client.post(f"/consultations/{consultation.id}/cancel")

    assert send_payment(client, consultation).json["code"] == "consultation_not_payable"


def test_consultation_of_a_disabled_doctor_cannot_be_paid(client, consultation):
    set_staff_enabled(consultation.doctor.staff_member, False)

    assert send_payment(client, consultation).json["code"] == "doctor_unavailable"


@pytest.mark.parametrize("extra_field", [{"amount": 1}, {"orderId": str(uuid.uuid4())}])
def test_amount_or_second_payable_is_refused(client, consultation, extra_field):
    body = {"consultationId": str(consultation.id), **extra_field}

    assert client.post("/payments", json=body).status_code == 422
    assert count_rows(Payment) == 0


def test_another_persons_consultation_cannot_be_paid(consultation):
    assert send_payment(create_client(ProfileFactory()), consultation).status_code == 404


def test_another_persons_payment_is_not_found(client, consultation):
    path = f"/payments/{send_payment(client, consultation).json['id']}"
    other_client = create_client(ProfileFactory())

    assert other_client.get(path).status_code == 404
    assert other_client.post(f"{path}/cancel").status_code == 404
