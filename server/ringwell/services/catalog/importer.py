"""Upserts a validated catalogue file and rebuilds the search index."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from itertools import islice
from typing import Any

from sqlalchemy import select, text

from ringwell.extensions import db
from ringwell.models.drug import Drug
from ringwell.services.catalog.bulk import copy_rows
from ringwell.services.catalog.ingredients import parse_active_ingredients
from ringwell.services.catalog.reader import CatalogFile
from ringwell.services.catalog.search_index import rebuild_search_index

BATCH_SIZE = 2000

_PRODUCT_NAMESPACE = uuid.UUID("5d0c1c1e-6f0b-4f55-9a57-0c6a1f0d7b21")
_PRODUCT_ATTRIBUTES = ("name", "generic_name", "strength", "dosage_form", "rx_only")


@dataclass(frozen=True)
class ImportResult:
    added_count: int
    updated_count: int
    unpriced_count: int
    controlled_count: int


def compute_product_key(attributes: dict[str, Any]) -> uuid.UUID:
    """Return the key that all packs of one product share."""
    identity = "\n".join(str(attributes[name]).casefold() for name in _PRODUCT_ATTRIBUTES)
    return uuid.uuid5(_PRODUCT_NAMESPACE, identity)


def import_catalog(
    catalog: CatalogFile,
    default_stock: int = 0,
    report_progress: Callable[[int], None] = lambda row_count: None,
) -> ImportResult:
    """Upsert the rows of `catalog` by SKU. The caller commits.

    A row without a stock gets `default_stock` when it is new, and keeps its stock otherwise.
    """
    # Serializes imports. Searches and checkouts only read this table, so they do not wait.
    db.session.execute(text("LOCK TABLE drug_product IN EXCLUSIVE MODE"))
    known_skus = set(db.session.scalars(select(Drug.sku)))
    rows = (_add_derived_values(row) for row in catalog.rows)
    columns = list(_add_derived_values(catalog.rows[0]))
    column_list = ", ".join(columns)

    db.session.execute(
        text(f"CREATE TEMPORARY TABLE staged AS SELECT {column_list} FROM drug WITH NO DATA")
    )
    while batch := list(islice(rows, BATCH_SIZE)):
        copy_rows("staged", columns, (list(row.values()) for row in batch))
        report_progress(len(batch))
    _update_known_drugs([column for column in columns if column not in ("sku", "stock")])
    _insert_new_drugs([column for column in columns if column != "stock"], default_stock)
    db.session.execute(text("DROP TABLE staged"))
    rebuild_search_index()

    updated_count = sum(row["sku"] in known_skus for row in catalog.rows)
    return ImportResult(
        added_count=len(catalog.rows) - updated_count,
        updated_count=updated_count,
        unpriced_count=sum(row["price"] is None for row in catalog.rows),
        controlled_count=sum(row["is_controlled"] for row in catalog.rows),
    )


def _add_derived_values(row: dict[str, Any]) -> dict[str, Any]:
    return {
        "stock": None,
        **row,
        "product_key": compute_product_key(row),
        "active_ingredients": parse_active_ingredients(row["generic_name"]),
    }


def _update_known_drugs(columns: list[str]) -> None:
    """Update the rows that differ, locking them in id order as a checkout does."""
    current = ", ".join([*(f"drug.{column}" for column in columns), "drug.stock"])
    staged = ", ".join(
        [*(f"staged.{column}" for column in columns), "coalesce(staged.stock, drug.stock)"]
    )
    is_changed = f"drug.sku = staged.sku AND ({current}) IS DISTINCT FROM ({staged})"
    db.session.execute(
        text(
            f"SELECT FROM drug JOIN staged ON {is_changed} "
            "ORDER BY drug.id FOR NO KEY UPDATE OF drug"
        )
    )
    db.session.execute(
        text(
            f"UPDATE drug SET ({', '.join(columns)}, stock) = ({staged}) "
            f"FROM staged WHERE {is_changed}"
        )
    )


def _insert_new_drugs(columns: list[str], default_stock: int) -> None:
    column_list = ", ".join(columns)
    db.session.execute(
        text(
            f"INSERT INTO drug (id, {column_list}, stock) "
            f"SELECT gen_random_uuid(), {column_list}, coalesce(stock, :default_stock) "
            "FROM staged WHERE NOT EXISTS (SELECT FROM drug WHERE drug.sku = staged.sku)"
        ),
        {"default_stock": default_stock},
    )
