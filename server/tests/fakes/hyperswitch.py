"""A local fake of the parts of Hyperswitch's v1 HTTP API that the adapter calls."""

import hashlib
import hmac
import json
from uuid import uuid4

from flask import Flask, request

API_KEY = "hyperswitch-test-api-key"
WEBHOOK_KEY = "hyperswitch-test-webhook-key"
CANCELLABLE_STATUSES = {
    "requires_payment_method",
    "requires_confirmation",
    "requires_customer_action",
    "requires_capture",
}


def build_error(status, code, message):
    return {"error": {"type": "invalid_request", "message": message, "code": code}}, status


class FakeHyperswitch:
    """`payments` and `refunds` hold the response objects by id; tests may edit them."""

    def __init__(self):
        self.url = None
        self.payments = {}
        self.refunds = {}
        self.refund_status = "succeeded"
        self.app = Flask(__name__)
        self.app.before_request(self._authenticate_request)
        self.app.post("/payments")(self._create_payment)
        self.app.get("/payments/<payment_id>")(self._get_payment)
        self.app.post("/payments/<payment_id>/cancel")(self._cancel_payment)
        self.app.post("/refunds")(self._create_refund)
        self.app.get("/refunds/<refund_id>")(self._get_refund)

    def complete_checkout(self, checkout_url, status="succeeded"):
        """Act as the customer on the checkout page. Returns the webhook's body and headers."""
        payment = self.payments[checkout_url.rsplit("/", 1)[-1]]
        payment["status"] = status
        payment["amount_received"] = payment["amount"] if status == "succeeded" else None
        return self.build_webhook(f"payment_{status}", payment)

    def build_webhook(self, event_type, payment):
        event = {
            "merchant_id": "ringwell",
            "event_id": f"evt_{uuid4().hex}",
            "event_type": event_type,
            "content": {"type": "payment_details", "object": payment},
        }
        body = json.dumps(event).encode()
        signature = hmac.new(WEBHOOK_KEY.encode(), body, hashlib.sha512).hexdigest()
        return body, {"X-Webhook-Signature-512": signature, "Content-Type": "application/json"}

    def _authenticate_request(self):
        if request.headers.get("api-key") != API_KEY:
            return build_error(401, "IR_01", "API key not provided or invalid API key used")
        return None

    def _create_payment(self):
        body = request.get_json()
        payment_id = body["payment_id"]
        if not body.get("return_url") or body.get("confirm") or body["session_expiry"] < 60:
            return build_error(400, "IR_06", "Invalid payment link request")
        payment = {
            "payment_id": payment_id,
            "status": "requires_payment_method",
            "amount": body["amount"],
            "amount_received": None,
            "currency": body["currency"],
            "payment_link": {"link": f"{self.url}/payment_link/ringwell/{payment_id}"},
        }
        if self.payments.setdefault(payment_id, payment) is not payment:
            return build_error(400, "HE_01", "The payment already exists in our records")
        return payment

    def _get_payment(self, payment_id):
        return self.payments.get(payment_id) or build_error(404, "HE_02", "Payment does not exist")

    def _cancel_payment(self, payment_id):
        payment = self.payments[payment_id]
        if payment["status"] not in CANCELLABLE_STATUSES:
            return build_error(400, "IR_16", "You cannot cancel this payment")
        payment["status"] = "cancelled"
        return payment

    def _create_refund(self):
        body = request.get_json()
        payment = self.payments[body["payment_id"]]
        refunded_amount = sum(
            refund["amount"]
            for refund in self.refunds.values()
            if refund["payment_id"] == body["payment_id"] and refund["status"] != "failed"
        )
        if refunded_amount + body["amount"] > (payment["amount_received"] or 0):
            return build_error(400, "IR_13", "The refund amount exceeds the amount captured")
        if body["refund_id"] in self.refunds:
            return build_error(400, "HE_01", "Duplicate refund request")
        self.refunds[body["refund_id"]] = {**body, "status": self.refund_status}
        return self.refunds[body["refund_id"]]

    def _get_refund(self, refund_id):
        refund = self.refunds.get(refund_id)
        if refund is None:
            return build_error(404, "HE_02", "Refund does not exist")
        if request.args.get("force_sync") == "true" and refund["status"] == "pending":
            refund["status"] = self.refund_status
        return refund
