"""The catalogue's search index. Each import rebuilds these tables from `drug`."""

import uuid

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base

# A GIN pending list would make every search after an import scan it.
_GIN_OPTIONS = {"fastupdate": "off"}


class DrugProduct(Base):
    """All packs with one name, strength and form."""

    __tablename__ = "drug_product"
    __table_args__ = (
        Index(None, "category", "sort_index"),
        Index(None, "words", postgresql_using="gin", postgresql_with=_GIN_OPTIONS),
    )

    # The position among equally good matches, and when browsing.
    sort_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    product_key: Mapped[uuid.UUID]
    category: Mapped[str]
    first_word: Mapped[str]
    words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    amounts: Mapped[list[str]] = mapped_column(ARRAY(Text))


class DrugWord(Base):
    """The vocabulary against which a query is completed and corrected."""

    __tablename__ = "drug_word"
    __table_args__ = (
        Index(
            None,
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
            postgresql_with=_GIN_OPTIONS,
        ),
    )

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    product_count: Mapped[int]
    # The first word of an active ingredient: "aspirin", and not "baby" or "hydrochloride".
    is_ingredient: Mapped[bool]


class DrugCategory(Base):
    __tablename__ = "drug_category"

    name: Mapped[str] = mapped_column(primary_key=True)
    product_count: Mapped[int]
