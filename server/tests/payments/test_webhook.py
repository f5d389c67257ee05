"""The payment service with the real adapter, against the fake Hyperswitch."""

from dataclasses import replace

import pytest

from ringwell.gateways.hyperswitch import HyperswitchGateway
from ringwell.models.consultation import ConsultationState
from tests.fakes.hyperswitch import API_KEY, WEBHOOK_KEY
from tests.support.payments import list_ledger_deltas, send_payment


@pytest.fixture
def checkout_url(app, gateways, hyperswitch, client, consultation):
    gateway = HyperswitchGateway(hyperswitch.url, API_KEY, WEBHOOK_KEY, "https://ringwell.example")
    app.extensions["gateways"] = replace(gateways, payment=gateway)
    return send_payment(client, consultation).json["checkoutUrl"]


@pytest.fixture
def send_webhook(anonymous_client):
    return lambda body, headers: anonymous_client.post(
        "/payment-webhook", data=body, headers=headers
    )


def test_repeated_webhook_pays_once(patient, consultation, hyperswitch, checkout_url, send_webhook):
    webhook = hyperswitch.complete_checkout(checkout_url)

    statuses = [send_webhook(*webhook).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert consultation.state is ConsultationState.WAITING
    assert list_ledger_deltas(patient) == [100, -100]


def test_forged_webhook_changes_nothing(consultation, hyperswitch, checkout_url, send_webhook):
    body, _ = hyperswitch.complete_checkout(checkout_url)

    assert send_webhook(body, {"X-Webhook-Signature-512": "0" * 128}).status_code == 400
    assert consultation.state is ConsultationState.UNPAID


def test_status_comes_from_the_gateway_not_the_webhook(
    consultation, hyperswitch, checkout_url, send_webhook
):
    (payment,) = hyperswitch.payments.values()

    send_webhook(*hyperswitch.build_webhook("payment_succeeded", payment | {"status": "succeeded"}))

    assert consultation.state is ConsultationState.UNPAID


def test_webhook_replayed_after_a_refund_changes_nothing(
    client, patient, consultation, hyperswitch, checkout_url, send_webhook
):
    webhook = hyperswitch.complete_checkout(checkout_url)
    send_webhook(*webhook)
    client.post(f"/consultations/{consultation.id}/cancel")

    send_webhook(*webhook)

    assert consultation.state is ConsultationState.REFUNDED
    assert [refund["amount"] for refund in hyperswitch.refunds.values()] == [1700]
    assert list_ledger_deltas(patient) == [100, -100, 100]


def test_success_reported_after_a_failure_is_refunded(hyperswitch, checkout_url, send_webhook):
    send_webhook(*hyperswitch.complete_checkout(checkout_url, "failed"))

    send_webhook(*hyperswitch.complete_checkout(checkout_url, "succeeded"))

    assert [refund["amount"] for refund in hyperswitch.refunds.values()] == [1700]
