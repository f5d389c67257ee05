"""Searches and browses the catalogue: one row per product, in a total order."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import Executable, select, text

from ringwell.extensions import db
from ringwell.models.drug import Drug
from ringwell.models.drug_index import DrugWord
from ringwell.services.catalog.terms import Term, resolve_terms
from ringwell.services.catalog.tokens import parse_query

# The pack that stands for a product: the prescribed one, else the cheapest that can be bought.
_PAGE_SQL = """
    SELECT pack.* FROM (
        SELECT product_key, sort_index, {score} AS score FROM drug_product WHERE {condition}
        ORDER BY {order} LIMIT :limit OFFSET :offset
    ) AS product, LATERAL (
        SELECT {columns} FROM drug WHERE drug.product_key = product.product_key
        ORDER BY id = ANY(CAST(:preferred_ids AS uuid[])) DESC,
            price IS NULL, stock = 0, price, sku
        LIMIT 1
    ) AS pack
    ORDER BY {order}
"""
# Each weight exceeds the sum of those below it.
_MATCH_SCORE = "64 * (words && CAST(:candidates_{index} AS text[]))::int"
_BEST_CANDIDATE_SCORE = "4 * (CAST(:best_{index} AS text) = ANY(words))::int"
_AMOUNT_SCORE = "2 * (amounts @> CAST(:amounts AS text[]))::int"
_FIRST_WORD_SCORE = "(first_word = ANY(CAST(:candidates_0 AS text[])))::int"


@dataclass(frozen=True)
class SearchResult:
    items: Sequence[Drug]
    next_cursor: str | None = None
    corrected_query: str | None = None
    is_partial_match: bool = False


def search_drugs(
    query: str = "",
    *,
    category: str | None = None,
    offset: int = 0,
    limit: int = 20,
    preferred_drug_ids: Sequence[uuid.UUID] = (),
) -> SearchResult:
    """Return one page of the products that match `query`; all of them for a blank query."""
    parsed_query = parse_query(query)
    all_terms = resolve_terms(parsed_query.words) if parsed_query.words else []
    terms = [term for term in all_terms if term.candidates]
    is_amount_only = bool(parsed_query.amounts) and not all_terms
    if query.strip() and not terms and not is_amount_only:
        return SearchResult([])

    required_indexes = _select_required_indexes(terms)
    parameters: dict[str, Any] = {
        "amounts": parsed_query.amounts,
        "category": category,
        "preferred_ids": list(preferred_drug_ids),
        "limit": limit + 1,
        "offset": offset,
    }
    for index, term in enumerate(terms):
        parameters |= {f"candidates_{index}": term.candidates, f"best_{index}": term.candidates[0]}
    statement = _build_page_statement(
        len(terms), required_indexes, is_amount_only, category is not None
    )
    drugs = db.session.scalars(statement, parameters).all()

    return SearchResult(
        items=drugs[:limit],
        next_cursor=str(offset + limit) if len(drugs) > limit else None,
        corrected_query=_format_correction(terms),
        is_partial_match=len(required_indexes) < len(all_terms),
    )


def _select_required_indexes(terms: list[Term]) -> tuple[int, ...]:
    """Require every term if some product has them all, else only the most specific one."""
    indexes = tuple(range(len(terms)))
    if len(terms) < 2:
        return indexes
    statement = text(
        f"SELECT count(*) FROM drug_product WHERE {' AND '.join(map(_format_filter, indexes))}"
    )
    parameters = {f"candidates_{index}": term.candidates for index, term in enumerate(terms)}
    if db.session.scalar(statement, parameters):
        return indexes
    ingredient_words = db.session.scalars(
        select(DrugWord.word).where(
            DrugWord.is_ingredient, DrugWord.word.in_([term.candidates[0] for term in terms])
        )
    ).all()
    return (min(indexes, key=lambda index: _get_specificity_key(terms[index], ingredient_words)),)


def _get_specificity_key(term: Term, ingredient_words: Sequence[str]) -> tuple[int, ...]:
    is_form_word = term.product_count == 0
    is_inexact = term.candidates[0] != term.typed_word
    is_ingredient = term.candidates[0] in ingredient_words
    return is_form_word, term.is_corrected, is_inexact, not is_ingredient, term.product_count


def _format_filter(index: int) -> str:
    return f"words && CAST(:candidates_{index} AS text[])"


@cache
def _build_page_statement(
    term_count: int, required_indexes: tuple[int, ...], is_amount_only: bool, has_category: bool
) -> Executable:
    conditions = [_format_filter(index) for index in required_indexes]
    if is_amount_only:
        conditions.append("amounts @> CAST(:amounts AS text[])")
    if has_category:
        conditions.append("category = :category")
    term_scores = [
        template.format(index=index)
        for index in range(term_count)
        for template in (_MATCH_SCORE, _BEST_CANDIDATE_SCORE)
    ]
    sql = _PAGE_SQL.format(
        columns=", ".join(Drug.__table__.columns.keys()),
        condition=" AND ".join(conditions) or "true",
        score=" + ".join([*term_scores, _AMOUNT_SCORE, _FIRST_WORD_SCORE]) if term_count else "0",
        order="score DESC, sort_index" if term_count else "sort_index",
    )
    return select(Drug).from_statement(text(sql).columns(*Drug.__table__.columns))


def _format_correction(terms: list[Term]) -> str | None:
    if not any(term.is_corrected for term in terms):
        return None
    return " ".join(term.candidates[0] if term.is_corrected else term.typed_word for term in terms)
