import uuid
from typing import Any

from flask import Response, request

from ringwell.access import allow_anonymous, get_current_profile, get_owned, require_patient
from ringwell.clock import get_now
from ringwell.models.consultation import Consultation
from ringwell.models.order import Order
from ringwell.models.payment import Payment
from ringwell.openapi import Blueprint
from ringwell.schemas.idempotency import IdempotencyHeaderSchema
from ringwell.schemas.payments import (
    PaymentCreateSchema,
    PaymentQuoteQuerySchema,
    PaymentQuoteSchema,
    PaymentSchema,
)
from ringwell.services import payment_reconciliation, payments

RETURN_PAGE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Ringwell</title>
<h1>You can go back to Ringwell now</h1>
<p>Close this page and open the app. It shows whether your payment went through.</p>
</html>
"""

blueprint = Blueprint("payments", __name__)


@blueprint.get("/payment-quote")
@require_patient
@blueprint.arguments(PaymentQuoteQuerySchema, location="query")
@blueprint.response(200, PaymentQuoteSchema)
def get_payment_quote(query: dict[str, int]) -> dict[str, int]:
    """Return the credits that a payment of `price` cents would use now."""
    user_id = get_current_profile().id
    return {"usable_credits": payments.compute_usable_credits(user_id, query["price"])}


@blueprint.post("/payments")
@require_patient
@blueprint.arguments(PaymentCreateSchema)
@blueprint.arguments(IdempotencyHeaderSchema, location="headers")
@blueprint.response(201, PaymentSchema)
def create_payment(body: dict[str, Any], headers: dict[str, Any]) -> Payment:
    """Pay for a consultation or an order. A refusal is a payment in the state `declined`."""
    if "consultation_id" in body:
        get_owned(Consultation, body["consultation_id"])
    else:
        get_owned(Order, body["order_id"])
    return payments.create_payment(
        get_current_profile().id,
        payments.PaymentRequest(**body),
        headers["idempotency_key"],
        get_now(),
    )


@blueprint.get("/payments/<uuid:payment_id>")
@require_patient
@blueprint.response(200, PaymentSchema)
def get_payment(payment_id: uuid.UUID) -> Payment:
    """Return a payment, after asking the gateway if its result is not known yet."""
    payment = payments.get_payment(get_current_profile().id, payment_id)
    payment_reconciliation.reconcile_payment(payment, get_now())
    return payment


@blueprint.post("/payments/<uuid:payment_id>/cancel")
@require_patient
@blueprint.response(200, PaymentSchema)
def cancel_payment(payment_id: uuid.UUID) -> Payment:
    """Give up a pending payment. One that has already succeeded stays so."""
    payment = payments.get_payment(get_current_profile().id, payment_id)
    payment_reconciliation.cancel_payment(payment, get_now())
    return payment


@blueprint.post("/payment-webhook")
@allow_anonymous
@blueprint.response(204)
def receive_payment_webhook() -> None:
    """Receive the payment switch's signed event."""
    payment_reconciliation.handle_webhook(request.get_data(), dict(request.headers), get_now())


@blueprint.get("/payment-return")
@allow_anonymous
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def show_payment_return_page() -> Response:
    """Show the page that the checkout page redirects to. A visit proves nothing."""
    return Response(RETURN_PAGE, mimetype="text/html")
