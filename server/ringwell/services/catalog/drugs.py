"""Reads and changes single catalogue items."""

import uuid
from collections.abc import Collection, Sequence
from itertools import groupby
from typing import Any

from sqlalchemy import select

from ringwell.errors import InvalidInputError, require_found
from ringwell.extensions import db
from ringwell.models.drug import MAX_STOCK, Drug
from ringwell.models.drug_index import DrugCategory
from ringwell.services.catalog.tokens import parse_amounts


def get_drug(drug_id: uuid.UUID) -> Drug:
    return require_found(db.session.get(Drug, drug_id))


def load_drugs(
    drug_ids: Collection[uuid.UUID], *, for_update: bool = False
) -> dict[uuid.UUID, Drug]:
    """Return the drugs that exist among `drug_ids`. Locks are taken in id order."""
    statement = select(Drug).where(Drug.id.in_(drug_ids)).order_by(Drug.id)
    if for_update:
        statement = statement.with_for_update(key_share=True)
    drugs = db.session.scalars(statement.execution_options(populate_existing=True))
    return {drug.id: drug for drug in drugs}


def list_product_items(drug: Drug) -> list[Drug]:
    """Return every item of `drug`'s product: smallest pack first, then the best offer first."""
    items = db.session.scalars(
        select(Drug)
        .where(Drug.product_key == drug.product_key)
        .order_by(Drug.price.is_(None), Drug.stock == 0, Drug.price, Drug.sku)
    )
    return sorted(items, key=lambda item: (parse_amounts(item.pack), item.pack))


def list_packs(drug: Drug, preferred_drug_ids: Collection[uuid.UUID]) -> list[Drug]:
    """Return one item per pack size: `drug` itself, else a preferred one, else the best offer."""
    return [
        min(items, key=lambda item: (item is not drug, item.id not in preferred_drug_ids))
        for _, items in groupby(list_product_items(drug), key=lambda item: item.pack)
    ]


def list_categories() -> Sequence[DrugCategory]:
    return db.session.scalars(select(DrugCategory).order_by(DrugCategory.name)).all()


def update_drug(drug_id: uuid.UUID, changes: dict[str, Any]) -> Drug:
    """Apply `price`, and `stock` or `stock_delta`, from `changes`."""
    drug = require_found(load_drugs([drug_id], for_update=True).get(drug_id))
    stock = changes.get("stock", drug.stock) + changes.get("stock_delta", 0)
    if not 0 <= stock <= MAX_STOCK:
        message = f"The stock is {drug.stock}, and must stay from 0 to {MAX_STOCK}."
        raise InvalidInputError({"stockDelta": message})
    drug.stock = stock
    drug.price = changes.get("price", drug.price)
    db.session.commit()
    return drug
