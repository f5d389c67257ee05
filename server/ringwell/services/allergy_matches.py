"""Compares active ingredients with a patient's allergies, by name only."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz.distance import OSA

from ringwell.models.drug import Drug
from ringwell.services.catalog.tokens import extract_words
from ringwell.services.medications.matching import find_brand_ingredients

# Each pattern matches the names of one drug class and of its members.
_DRUG_CLASSES = [
    re.compile(pattern)
    for pattern in (
        r"pcn|\w+cill?ins?",
        r"sul(?:f|ph)(?:a(?!te)\w*|onamides?)",
        r"ce(?:f|ph)\w+",
        r"ace|\w+pril",
        r"(?!nystatin)\w*statins?",
        r"nsaids?|aspirin|celecoxib|etodolac|indomethacin|ketorolac|nabumetone|naproxen|sulindac"
        r"|\w*inflammator(?:y|ies)|\w+(?:fenac|oxicam|profen)",
    )
]
# First words that identify no substance, as in "vitamin d" and "sodium fluoride".
_GENERIC_WORDS = frozenset(("sodium", "vitamin"))
# Words that name no medicine. Several also start a brand, as in "Milk of Magnesia".
_IGNORED_WORDS = frozenset(
    ("allergic", "allergies", "allergy", "anti", "milk", "no", "rash", "severe", "to")
)


@dataclass(frozen=True)
class AllergyMatch:
    allergy: str
    ingredient: str
    item_name: str


def find_allergy_matches(drugs: Sequence[Drug], allergies: Sequence[str]) -> list[AllergyMatch]:
    """Return each ingredient of `drugs` that an allergy names by substance, brand or drug class."""
    words_by_allergy = {allergy: _list_allergen_words(allergy) for allergy in allergies}
    return [
        AllergyMatch(allergy, ingredient, drug.display_name)
        for drug in drugs
        for ingredient in drug.active_ingredients
        for allergy, words in words_by_allergy.items()
        if _names_ingredient(words, ingredient)
    ]


def _list_allergen_words(allergy: str) -> list[str]:
    """Return the words of `allergy`, and the ingredients of the brand that it starts with."""
    words = [word for word in extract_words(allergy) if word not in _IGNORED_WORDS]
    brand_ingredients = find_brand_ingredients(words) if words else []
    return words + extract_words(" ".join(brand_ingredients))


def _names_ingredient(allergen_words: list[str], ingredient: str) -> bool:
    ingredient_words = extract_words(ingredient)
    if _GENERIC_WORDS.intersection(ingredient_words[:1]):
        return set(ingredient_words) <= set(allergen_words)
    return any(_is_related(word, name) for word in allergen_words for name in ingredient_words[:1])


def _is_related(allergen_word: str, name: str) -> bool:
    """Return whether `allergen_word` is `name`, a misspelling of it, or in its drug class."""
    max_distance = 0 if len(name) < 6 else 1 if len(name) < 9 else 2
    return OSA.distance(allergen_word, name) <= max_distance or any(
        pattern.fullmatch(allergen_word) and pattern.fullmatch(name) for pattern in _DRUG_CLASSES
    )
