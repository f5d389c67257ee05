"""Payments and refunds. Both outlive the payer's account, without a link to it."""

import enum
import uuid
from collections.abc import Collection
from datetime import datetime
from typing import Self

from sqlalchemy import CheckConstraint, ForeignKey, Index, Select, or_, select, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, UuidKey
from ringwell.models.consultation import Consultation
from ringwell.models.credit import CreditRefKind


class PaymentState(enum.StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    EXPIRED = "expired"
    REFUNDED = "refunded"


# A consultation or an order has at most one payment in these states.
LIVE_PAYMENT_STATES = (PaymentState.PENDING, PaymentState.SUCCEEDED)
IS_LIVE = text("state IN ('pending', 'succeeded')")


class Payment(Base):
    __tablename__ = "payment"
    __table_args__ = (
        CheckConstraint("credits_used BETWEEN 0 AND amount", name="credits_at_most_half"),
        CheckConstraint("consultation_id IS NULL OR order_id IS NULL", name="one_payable"),
        Index("uq_payment_consultation", "consultation_id", unique=True, postgresql_where=IS_LIVE),
        Index("uq_payment_order", "order_id", unique=True, postgresql_where=IS_LIVE),
        Index("ix_payment_unreconciled", "expires_at", postgresql_where=text("NOT is_reconciled")),
    )

    id: Mapped[UuidKey]
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    consultation_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("consultation.id", ondelete="SET NULL"), index=True
    )
    order_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("order.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[PaymentState]
    # The money charged, in cents. The price is `amount + credits_used`.
    amount: Mapped[int]
    credits_used: Mapped[int]
    currency: Mapped[str]
    checkout_url: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    # The gateway has given its final answer. An expired payment can still lack it.
    is_reconciled: Mapped[bool] = mapped_column(default=False)

    consultation: Mapped[Consultation | None] = relationship()

    @classmethod
    def select_for_payable(
        cls, payable_id: uuid.UUID, states: Collection[PaymentState]
    ) -> Select[Self]:
        is_for_payable = or_(cls.consultation_id == payable_id, cls.order_id == payable_id)
        return select(cls).where(is_for_payable, cls.state.in_(states))

    @property
    def payable_id(self) -> uuid.UUID:
        payable_id = self.consultation_id or self.order_id
        if payable_id is None:
            raise LookupError(f"Payment {self.id} has neither consultation_id nor order_id")
        return payable_id

    @property
    def payable_kind(self) -> CreditRefKind:
        return CreditRefKind.ORDER if self.order_id else CreditRefKind.CONSULTATION

    @property
    def description(self) -> str:
        """What the credits ledger calls this purchase."""
        if self.consultation is not None:
            return f"Consultation with {self.consultation.doctor.name}"
        return "Medicine order"


class Refund(Base):
    """The amount owed for one payment, until the gateway confirms that it was returned."""

    __tablename__ = "refund"
    __table_args__ = (
        Index(
            "ix_refund_unconfirmed",
            "next_attempt_at",
            postgresql_where=text("confirmed_at IS NULL"),
        ),
    )

    payment_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("payment.id"), primary_key=True)
    amount: Mapped[int]
    # The gateway's id of the current attempt. It changes only after a definite failure.
    attempt_id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    failure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    next_attempt_at: Mapped[datetime]
    confirmed_at: Mapped[datetime | None]

    payment: Mapped[Payment] = relationship()
