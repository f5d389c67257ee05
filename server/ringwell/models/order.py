"""A pharmacy order, with its own copy of the prices and the address."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.address import AddressFieldsMixin
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin
from ringwell.models.drug import Drug
from ringwell.models.payment import Payment

MAX_LINE_COUNT = 30
MAX_LINE_QTY = 99
MAX_SUBTOTAL = 10_000_000


class OrderState(enum.StrEnum):
    UNPAID = "unpaid"
    PAID = "paid"
    PACKED = "packed"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


OPEN_STATES = (OrderState.PAID, OrderState.PACKED, OrderState.SHIPPED)


class OrderItem(Base):
    __tablename__ = "order_item"
    __table_args__ = (CheckConstraint("qty > 0", name="qty_positive"),)

    order_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("order.id", ondelete="CASCADE"), primary_key=True
    )
    drug_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("drug.id"), primary_key=True)
    line_index: Mapped[int]
    qty: Mapped[int]
    # Of one pack, when the order was created.
    price: Mapped[int]
    # The patient included these packs in a supply count before the order was marked delivered.
    is_counted: Mapped[bool] = mapped_column(server_default=false())

    drug: Mapped[Drug] = relationship(lazy="joined", innerjoin=True)


class OrderAddress(AddressFieldsMixin, Base):
    __tablename__ = "order_address"

    order_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("order.id", ondelete="CASCADE"), primary_key=True
    )


class Order(OwnedMixin, Base):
    __tablename__ = "order"
    __table_args__ = (
        CheckConstraint("total = subtotal - credits_used", name="total_matches"),
        Index(None, "user_id", "created_at", "id"),
        Index(
            "ix_order_queue",
            "paid_at",
            "id",
            postgresql_where=text("state IN ('paid', 'packed', 'shipped')"),
        ),
        Index("ix_order_unpaid", "created_at", postgresql_where=text("state = 'unpaid'")),
    )

    # An order outlives its account, anonymized.
    user_id: Mapped[uuid.UUID | None] = mapped_column(  # type: ignore[assignment]
        ForeignKey("profile.id", ondelete="SET NULL")
    )
    prescription_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("prescription.id", ondelete="SET NULL"), index=True
    )
    address_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("address.id", ondelete="SET NULL"), index=True
    )
    # No foreign key: the payment has one to the order.
    payment_id: Mapped[uuid.UUID | None]
    state: Mapped[OrderState] = mapped_column(default=OrderState.UNPAID)
    # True while the order holds stock and prescription quantities: from the start of a
    # payment until that payment fails or is refunded.
    is_reserved: Mapped[bool] = mapped_column(default=False)
    subtotal: Mapped[int]
    credits_used: Mapped[int] = mapped_column(default=0)
    total: Mapped[int]
    cancellation_reason: Mapped[str | None] = mapped_column(EncryptedText)
    created_at: Mapped[CreatedAt]
    paid_at: Mapped[datetime | None]
    packed_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]

    items: Mapped[list[OrderItem]] = relationship(
        lazy="selectin", order_by=OrderItem.line_index, cascade="all, delete-orphan"
    )
    address: Mapped[OrderAddress | None] = relationship(cascade="all, delete-orphan")
    pending_payment: Mapped[Payment | None] = relationship(
        primaryjoin="and_(Payment.order_id == Order.id, Payment.state == 'pending')", viewonly=True
    )

    @property
    def can_cancel(self) -> bool:
        return self.state in (OrderState.UNPAID, OrderState.PAID)
