"""Controls the fake payment gateway, and serves its checkout page."""

import uuid
from typing import cast

from flask import Blueprint, redirect, render_template_string, request
from werkzeug import Response

from dev.gateways.payment import FakePaymentGateway, PaymentMode
from ringwell.errors import NotFoundError
from ringwell.gateways import get_gateways
from ringwell.gateways.payment import GatewayStatus

CHECKOUT_PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title>
<h1>Test checkout: {{ "%.2f" | format(charge.amount / 100) }} {{ charge.currency }}</h1>
<p>No money moves.</p>
<form method="post">
  <button name="status" value="succeeded">Approve</button>
  <button name="status" value="failed">Decline</button>
</form>
"""

blueprint = Blueprint("payments", __name__)


def get_fake_gateway() -> FakePaymentGateway:
    return cast(FakePaymentGateway, get_gateways().payment)


@blueprint.get("/payment-gateway")
def get_payment_mode() -> dict[str, str]:
    return {"mode": get_fake_gateway().mode}


@blueprint.post("/payment-gateway")
def set_payment_mode() -> dict[str, str]:
    """Set `{mode}` for new charges: of the optional patient `{userId}`, or of everyone."""
    body = request.get_json()
    mode = PaymentMode(body["mode"])
    if body.get("userId"):
        get_fake_gateway().mode_by_user[uuid.UUID(body["userId"])] = mode
    else:
        get_fake_gateway().mode = mode
    return {"mode": mode}


@blueprint.get("/checkout/<uuid:payment_id>")
def show_checkout_page(payment_id: uuid.UUID) -> str:
    charge = get_fake_gateway().find_charge(payment_id)
    if charge is None:
        raise NotFoundError
    return render_template_string(CHECKOUT_PAGE, charge=charge)


@blueprint.post("/checkout/<uuid:payment_id>")
def complete_checkout(payment_id: uuid.UUID) -> Response:
    get_fake_gateway().complete_charge(payment_id, GatewayStatus(request.form["status"]))
    return redirect("/payment-return")
