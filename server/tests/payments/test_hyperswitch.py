import socket
from uuid import uuid4

import pytest

from ringwell.gateways.hyperswitch import HyperswitchGateway
from ringwell.gateways.payment import (
    ChargeRequest,
    GatewayStatus,
    InvalidWebhookError,
    PaymentGatewayError,
)
from tests.fakes.hyperswitch import API_KEY, WEBHOOK_KEY

RETURN_URL = "https://ringwell.example/payments/return"


@pytest.fixture
def gateway(hyperswitch):
    return HyperswitchGateway(hyperswitch.url, API_KEY, WEBHOOK_KEY, RETURN_URL)


@pytest.fixture
def charge_request():
    return ChargeRequest(uuid4(), 1750, "USD", "Consultation", expires_in_seconds=1800)


def test_new_charge_is_pending_with_a_checkout_url(gateway, hyperswitch, charge_request):
    charge = gateway.create_charge(charge_request)

    assert (charge.status, charge.amount, charge.currency) == (GatewayStatus.PENDING, 1750, "USD")
    assert charge.checkout_url.startswith(hyperswitch.url)


def test_payment_reference_has_30_characters(gateway, hyperswitch, charge_request):
    gateway.create_charge(charge_request)

    assert [len(reference) for reference in hyperswitch.payments] == [30]


def test_repeated_charge_returns_the_existing_one(gateway, hyperswitch, charge_request):
    hyperswitch.complete_checkout(gateway.create_charge(charge_request).checkout_url)

    assert gateway.create_charge(charge_request).status is GatewayStatus.SUCCEEDED
    assert len(hyperswitch.payments) == 1


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("succeeded", GatewayStatus.SUCCEEDED),
        ("failed", GatewayStatus.FAILED),
        ("expired", GatewayStatus.FAILED),
        ("processing", GatewayStatus.PENDING),
        ("partially_captured", GatewayStatus.PENDING),
        ("status_of_a_later_release", GatewayStatus.PENDING),
    ],
)
def test_only_succeeded_counts_as_paid(gateway, hyperswitch, charge_request, status, expected):
    hyperswitch.complete_checkout(gateway.create_charge(charge_request).checkout_url, status)

    assert gateway.find_charge(charge_request.payment_id).status is expected


def test_checkout_url_of_a_lost_response_is_read_again(gateway, charge_request):
    checkout_url = gateway.create_charge(charge_request).checkout_url

    assert gateway.create_charge(charge_request).checkout_url == checkout_url
    assert gateway.find_charge(charge_request.payment_id).checkout_url == checkout_url


def test_unknown_charge_is_none(gateway):
    assert gateway.find_charge(uuid4()) is None


def test_cancelled_charge_has_failed(gateway, charge_request):
    gateway.create_charge(charge_request)

    gateway.cancel_charge(charge_request.payment_id)

    assert gateway.find_charge(charge_request.payment_id).status is GatewayStatus.FAILED


@pytest.mark.parametrize("amount", [1750, 500])
def test_repeated_refund_returns_the_money_once(gateway, hyperswitch, charge_request, amount):
    hyperswitch.complete_checkout(gateway.create_charge(charge_request).checkout_url)
    refund_id = uuid4()

    statuses = [
        gateway.refund_charge(charge_request.payment_id, refund_id, amount) for _ in range(2)
    ]

    assert statuses == [GatewayStatus.SUCCEEDED, GatewayStatus.SUCCEEDED]
    assert len(hyperswitch.refunds) == 1


def test_refund_under_review_is_pending(gateway, hyperswitch, charge_request):
    hyperswitch.complete_checkout(gateway.create_charge(charge_request).checkout_url)
    hyperswitch.refund_status = "review"

    assert gateway.refund_charge(charge_request.payment_id, uuid4(), 1750) is GatewayStatus.PENDING


def test_pending_refund_is_read_from_the_processor(gateway, hyperswitch, charge_request):
    hyperswitch.complete_checkout(gateway.create_charge(charge_request).checkout_url)
    arguments = (charge_request.payment_id, uuid4(), 1750)
    hyperswitch.refund_status = "pending"
    gateway.refund_charge(*arguments)
    hyperswitch.refund_status = "succeeded"

    assert gateway.refund_charge(*arguments) is GatewayStatus.SUCCEEDED


def test_refund_that_the_switch_refuses_to_create_has_failed(gateway, charge_request):
    gateway.create_charge(charge_request)

    assert gateway.refund_charge(charge_request.payment_id, uuid4(), 1750) is GatewayStatus.FAILED


def test_wrong_api_key_is_an_unknown_result(hyperswitch, charge_request):
    gateway = HyperswitchGateway(hyperswitch.url, "wrong-key", WEBHOOK_KEY, RETURN_URL)

    with pytest.raises(PaymentGatewayError, match="status 401"):
        gateway.create_charge(charge_request)


def test_timeout_is_an_unknown_result(charge_request):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        url = f"http://127.0.0.1:{unresponsive_server.getsockname()[1]}"
        gateway = HyperswitchGateway(url, API_KEY, WEBHOOK_KEY, RETURN_URL, timeout_seconds=0.05)

        with pytest.raises(PaymentGatewayError, match="Timeout"):
            gateway.create_charge(charge_request)


def test_signed_webhook_names_its_payment(gateway, hyperswitch, charge_request):
    webhook = hyperswitch.complete_checkout(gateway.create_charge(charge_request).checkout_url)

    assert gateway.parse_webhook(*webhook) == charge_request.payment_id


@pytest.mark.parametrize("reference", ["invoice-17", None])
def test_webhook_of_another_application_names_no_payment(gateway, hyperswitch, reference):
    webhook = hyperswitch.build_webhook("payment_succeeded", {"payment_id": reference})

    assert gateway.parse_webhook(*webhook) is None


@pytest.mark.parametrize(
    "headers", [{}, {"X-Webhook-Signature-512": "00" * 64}, {"X-Webhook-Signature-512": "é"}]
)
def test_webhook_without_a_valid_signature_is_rejected(gateway, hyperswitch, headers):
    body, _ = hyperswitch.build_webhook("payment_succeeded", {"payment_id": "invoice-17"})

    with pytest.raises(InvalidWebhookError):
        gateway.parse_webhook(body, headers)
