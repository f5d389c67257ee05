"""Delivery addresses."""

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin

ADDRESS_FIELD_NAMES = ("recipient", "phone", "line", "city", "postcode", "delivery_note")


class AddressFieldsMixin:
    recipient: Mapped[str] = mapped_column(EncryptedText)
    phone: Mapped[str] = mapped_column(EncryptedText)
    line: Mapped[str] = mapped_column(EncryptedText)
    city: Mapped[str] = mapped_column(EncryptedText)
    postcode: Mapped[str] = mapped_column(EncryptedText, default="")
    delivery_note: Mapped[str] = mapped_column(EncryptedText, default="")


class Address(AddressFieldsMixin, OwnedMixin, Base):
    __tablename__ = "address"
    __table_args__ = (
        Index(None, "user_id"),
        Index("uq_address_default", "user_id", unique=True, postgresql_where=text("is_default")),
    )

    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
