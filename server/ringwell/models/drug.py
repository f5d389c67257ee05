"""One pack of one medicine in the catalogue."""

import enum
import re
import uuid

from sqlalchemy import CheckConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import UuidKey

MAX_PRICE = 10_000_000
MAX_STOCK = 10_000_000

_EXTENDED_RELEASE_NAME = re.compile(r"\b(?:ER|XR|XL|SR|CR|CD|LA|extended)\b", re.IGNORECASE)


class Availability(enum.StrEnum):
    IN_STOCK = "in_stock"
    OUT_OF_STOCK = "out_of_stock"
    UNAVAILABLE = "unavailable"
    CONTROLLED = "controlled"


class Drug(Base):
    __tablename__ = "drug"
    __table_args__ = (
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        CheckConstraint("price > 0", name="price_positive"),
    )

    id: Mapped[UuidKey]
    sku: Mapped[str] = mapped_column(unique=True)
    # Shared by all packs of one product.
    product_key: Mapped[uuid.UUID] = mapped_column(index=True)
    name: Mapped[str]
    generic_name: Mapped[str]
    brand_name: Mapped[str | None]
    # Without salts: ["metoprolol"] for both the tartrate and the succinate.
    active_ingredients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    strength: Mapped[str]
    dosage_form: Mapped[str]
    route: Mapped[str] = mapped_column(server_default="")
    pack: Mapped[str]
    rx_only: Mapped[bool]
    is_controlled: Mapped[bool]
    category: Mapped[str]
    label_set_id: Mapped[str | None]
    label_summary: Mapped[str] = mapped_column(server_default="")
    labeler: Mapped[str] = mapped_column(server_default="")
    price: Mapped[int | None]
    # Packs available to sell. Packs that an order holds are already subtracted.
    stock: Mapped[int]

    @property
    def display_name(self) -> str:
        """Return "Metformin 500 mg", or "Metformin ER 500 mg" for its extended-release form."""
        needs_release_suffix = (
            self.brand_name is None
            and "extended release" in self.dosage_form
            and not _EXTENDED_RELEASE_NAME.search(self.name)
        )
        return f"{self.name}{' ER' if needs_release_suffix else ''} {self.strength}".strip()

    @property
    def pack_label(self) -> str:
        """Return the pack, and what it leaves unsaid about the form: "30 tablets, chewable"."""
        form_parts = [part for part in self.dosage_form.split(", ") if part not in self.pack]
        return ", ".join([self.pack, *form_parts])

    @property
    def is_for_sale(self) -> bool:
        return self.price is not None and not self.is_controlled

    @property
    def availability(self) -> Availability:
        if self.is_controlled:
            return Availability.CONTROLLED
        if self.price is None:
            return Availability.UNAVAILABLE
        return Availability.IN_STOCK if self.stock else Availability.OUT_OF_STOCK


# What `display_name` and `pack_label` read.
LABEL_COLUMNS = (Drug.name, Drug.brand_name, Drug.strength, Drug.dosage_form, Drug.pack)
