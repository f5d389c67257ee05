"""Relates a patient's medicines to the catalogue."""

import re
from itertools import pairwise

from sqlalchemy import func, select

from ringwell.extensions import db
from ringwell.models.drug import Drug
from ringwell.models.medication import DoseUnit, Medication
from ringwell.services.catalog.terms import MIN_CORRECTED_LENGTH, Term, resolve_terms
from ringwell.services.catalog.tokens import parse_query

# Only packs that count single doses. The size of "1 inhaler" or "1 bottle" is unknown.
_COUNTED_PACK = re.compile(
    r"(\d+) ?(tablet|capsule|patch|ml|dose|puff)(?:e?s| bottle)?", re.IGNORECASE
)


def parse_pack(drug: Drug) -> tuple[int, DoseUnit] | None:
    """Return `(30, DoseUnit.TABLET)` for "30 tablets", or None for a pack without a count."""
    match = _COUNTED_PACK.fullmatch(drug.pack)
    return (int(match[1]), DoseUnit(match[2].lower())) if match else None


def is_same_product(medication: Medication, drug: Drug) -> bool:
    """Return whether `drug` refills `medication`: the same name, strength and form."""
    if medication.drug is not None:
        return medication.drug.product_key == drug.product_key
    return parse_query(medication.name) == parse_query(drug.display_name)


def find_ingredients(name: str) -> list[str]:
    """Return the ingredients that a typed `name` spells out or has by brand, else the name."""
    typed_words = parse_query(name).words
    if not typed_words:
        return [name.casefold()]
    words = [_get_catalog_spelling(term) for term in resolve_terms(typed_words)]
    phrases = [*words, *map(" ".join, pairwise(words))]
    ingredient_lists = db.session.scalars(
        select(Drug.active_ingredients).where(Drug.active_ingredients.overlap(phrases)).distinct()
    )
    known_ingredients = {name for ingredients in ingredient_lists for name in ingredients}
    ingredients = [phrase for phrase in phrases if phrase in known_ingredients]
    if not any(ingredient.split()[0] == words[0] for ingredient in ingredients):
        ingredients += find_brand_ingredients(words)
    return list(dict.fromkeys(ingredients)) or [" ".join(typed_words)]


def _get_catalog_spelling(term: Term) -> str:
    """Return the correction or the only completion of `term`, else the typed word."""
    is_unambiguous = len(term.candidates) == 1 and len(term.typed_word) >= MIN_CORRECTED_LENGTH
    return term.candidates[0] if is_unambiguous else term.typed_word


def find_brand_ingredients(words: list[str]) -> list[str]:
    """Return the ingredients of the brand that `words` spell, else of one with their first word."""
    brand_name = func.lower(Drug.brand_name)
    ingredients = db.session.scalar(
        select(Drug.active_ingredients)
        .where(func.split_part(brand_name, " ", 1) == words[0])
        .order_by(brand_name != " ".join(words), func.cardinality(Drug.active_ingredients))
        .limit(1)
    )
    return ingredients or []
