"""The interface to the payment switch."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class PaymentGatewayError(Exception):
    """The call failed or timed out. Its result is unknown, which is not a refusal."""


class InvalidWebhookError(Exception):
    """The webhook's signature is missing or wrong, or its body is malformed."""


class GatewayStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


@dataclass(frozen=True)
class ChargeRequest:
    payment_id: UUID
    amount: int
    currency: str
    description: str
    expires_in_seconds: int


@dataclass(frozen=True)
class Charge:
    """The gateway's record of one payment."""

    status: GatewayStatus
    amount: int
    currency: str
    checkout_url: str | None = None


class PaymentGateway(Protocol):
    """Amounts are in cents. Every network call may raise `PaymentGatewayError`."""

    def create_charge(self, request: ChargeRequest) -> Charge:
        """Start a charge. A repeated `payment_id` returns the existing charge."""

    def find_charge(self, payment_id: UUID) -> Charge | None:
        """Return the current charge, or None if the gateway never received `payment_id`."""

    def cancel_charge(self, payment_id: UUID) -> None:
        """Close the checkout page of a pending charge."""

    def refund_charge(self, payment_id: UUID, refund_id: UUID, amount: int) -> GatewayStatus:
        """Refund `amount`. A repeated `refund_id` returns the existing refund's status."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> UUID | None:
        """Verify a webhook and return the id of its payment, or None if it names none of ours.

        Raises `InvalidWebhookError`.
        """
