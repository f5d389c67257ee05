"""What the payment service needs from a consultation or an order.

Lock order: profile, then the payable and its payment, then the prescription, then drugs by id.
Whoever locks both a payable and its payment holds the profile's lock first.
"""

from datetime import datetime
from typing import Protocol

from ringwell.models.payment import Payment


class Payable(Protocol):
    """A locked consultation or order. No method commits."""

    def reserve_purchase(self) -> int:
        """Hold what the payment buys and return the price in cents.

        Raises `ApiError` unless the payable is unpaid and still valid.
        """

    def release_purchase(self) -> None:
        """Undo `reserve_purchase`. The payable stays unpaid."""

    def mark_paid(self, payment: Payment, now: datetime) -> None:
        """Record the successful `payment`. The money has moved, so this must not refuse."""
