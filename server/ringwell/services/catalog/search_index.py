"""Derives the product, word and category tables from the drug table."""

from collections import Counter
from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import delete, select, text
from sqlalchemy.dialects.postgresql import distinct_on

from ringwell.extensions import db
from ringwell.models.drug import Drug
from ringwell.models.drug_index import DrugCategory, DrugProduct, DrugWord
from ringwell.services.catalog import tokens
from ringwell.services.catalog.bulk import copy_rows

_PRODUCT_COLUMNS = ("product_key", "sort_index", "category", "first_word", "words", "amounts")

_extract_words = lru_cache(maxsize=4096)(tokens.extract_words)
_extract_amounts = lru_cache(maxsize=4096)(tokens.extract_amounts)
_parse_amounts = lru_cache(maxsize=4096)(tokens.parse_amounts)


def rebuild_search_index() -> None:
    """Replace the index. Searches keep reading the old one until the caller commits."""
    products = sorted(_load_products(), key=_get_sort_key)
    product_counts: Counter[str] = Counter()
    product_rows = []
    for sort_index, product in enumerate(products):
        name_words = _extract_words(
            f"{product.name} {product.generic_name} {product.brand_name or ''}"
        )
        form_words = _extract_words(f"{product.dosage_form} {product.route}")
        # Form words are searchable, and never preferred as the completion of a prefix.
        product_counts.update({**dict.fromkeys(form_words, 0), **dict.fromkeys(name_words, 1)})
        product_rows.append(
            (
                product.product_key,
                sort_index,
                product.category,
                name_words[0] if name_words else "",
                list(dict.fromkeys(name_words + form_words)),
                _extract_amounts(f"{product.strength}; {product.name}"),
            )
        )
    ingredient_words = {
        ingredient.split()[0] for product in products for ingredient in product.active_ingredients
    }
    word_rows = [(word, count, word in ingredient_words) for word, count in product_counts.items()]
    category_counts = Counter(product.category for product in products)

    for model in (DrugProduct, DrugWord, DrugCategory):
        db.session.execute(delete(model))
    copy_rows("drug_product", _PRODUCT_COLUMNS, product_rows)
    copy_rows("drug_word", ("word", "product_count", "is_ingredient"), word_rows)
    copy_rows("drug_category", ("name", "product_count"), category_counts.items())


def analyze_catalog() -> None:
    """Refresh the planner's statistics, which searches need right after a large import."""
    db.session.execute(text("ANALYZE drug, drug_product, drug_word"))


def _load_products() -> Sequence[Any]:
    """Return one pack of each product: one that is for sale, if there is any."""
    is_not_for_sale = (Drug.is_controlled | Drug.price.is_(None)).label("is_not_for_sale")
    statement = (
        select(
            Drug.product_key,
            Drug.name,
            Drug.generic_name,
            Drug.brand_name,
            Drug.strength,
            Drug.dosage_form,
            Drug.route,
            Drug.category,
            Drug.active_ingredients,
            is_not_for_sale,
        )
        .ext(distinct_on(Drug.product_key))
        .order_by(Drug.product_key, is_not_for_sale, Drug.sku)
    )
    return db.session.execute(statement).all()


def _get_sort_key(product: Any) -> tuple[Any, ...]:
    """Order equally good matches: the plain generic tablet first, by rising strength."""
    return (
        len(product.active_ingredients),
        product.is_not_for_sale,
        product.brand_name is not None,
        product.name.casefold().split()[0],
        not product.dosage_form.startswith(("tablet", "capsule")),
        "extended" in product.dosage_form,
        _parse_amounts(product.strength),
        product.name.casefold(),
        product.dosage_form,
        product.product_key,
    )
