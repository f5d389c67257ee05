"""A payment gateway that keeps its charges in memory and moves no money."""

import enum
import threading
import uuid
from collections.abc import Mapping
from dataclasses import replace

from flask import g

from ringwell.gateways.payment import (
    Charge,
    ChargeRequest,
    GatewayStatus,
    InvalidWebhookError,
    PaymentGatewayError,
)


class PaymentMode(enum.StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"
    # The charge succeeds, but the response is lost.
    TIMEOUT = "timeout"
    # The charge waits on its checkout page.
    PENDING = "pending"


CHARGE_STATUSES = {
    PaymentMode.APPROVE: GatewayStatus.SUCCEEDED,
    PaymentMode.DECLINE: GatewayStatus.FAILED,
    PaymentMode.TIMEOUT: GatewayStatus.SUCCEEDED,
    PaymentMode.PENDING: GatewayStatus.PENDING,
}


class FakePaymentGateway:
    def __init__(self, public_url: str) -> None:
        self.mode = PaymentMode.APPROVE
        # Overrides `mode` for one payer, so that parallel end-to-end tests do not interfere.
        self.mode_by_user: dict[uuid.UUID, PaymentMode] = {}
        self.is_available = True
        self.refund_status = GatewayStatus.SUCCEEDED
        self.charges: dict[uuid.UUID, Charge] = {}
        self.refunded_amounts: dict[uuid.UUID, int] = {}
        self._public_url = public_url
        self._lock = threading.Lock()

    def create_charge(self, request: ChargeRequest) -> Charge:
        self._check_available()
        mode = self._get_payer_mode()
        checkout_url = f"{self._public_url}/dev/checkout/{request.payment_id}"
        charge = self.charges.setdefault(
            request.payment_id,
            Charge(CHARGE_STATUSES[mode], request.amount, request.currency, checkout_url),
        )
        if mode is PaymentMode.TIMEOUT:
            raise PaymentGatewayError("FakePaymentGateway.mode is timeout")
        return charge

    def find_charge(self, payment_id: uuid.UUID) -> Charge | None:
        self._check_available()
        return self.charges.get(payment_id)

    def cancel_charge(self, payment_id: uuid.UUID) -> None:
        self._check_available()
        self.complete_charge(payment_id, GatewayStatus.FAILED)

    def refund_charge(
        self, payment_id: uuid.UUID, refund_id: uuid.UUID, amount: int
    ) -> GatewayStatus:
        self._check_available()
        if self.refund_status is GatewayStatus.SUCCEEDED:
            self.refunded_amounts.setdefault(refund_id, amount)
        return self.refund_status

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> uuid.UUID | None:
        raise InvalidWebhookError("FakePaymentGateway sends no webhooks")

    def complete_charge(self, payment_id: uuid.UUID, status: GatewayStatus) -> None:
        """End a pending charge, as the customer does on the checkout page."""
        with self._lock:
            charge = self.charges[payment_id]
            if charge.status is GatewayStatus.PENDING:
                self.charges[payment_id] = replace(charge, status=status)

    def compute_net_amount(self) -> int:
        """Return the cents charged and not refunded."""
        charges = self.charges.values()
        total = sum(charge.amount for charge in charges if charge.status is GatewayStatus.SUCCEEDED)
        return total - sum(self.refunded_amounts.values())

    def _get_payer_mode(self) -> PaymentMode:
        auth_session = g.get("auth_session")
        return self.mode_by_user.get(auth_session.user_id, self.mode) if auth_session else self.mode

    def _check_available(self) -> None:
        if not self.is_available:
            raise PaymentGatewayError("FakePaymentGateway.is_available is False")
