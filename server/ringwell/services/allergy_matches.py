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
        r"sul(?:f|ph)(?:a(?!te)\w*|onamides?|[eu]r)",
        r"ce(?:f|ph)\w+",
        r"ace|\w{2,}pril",
        r"(?!nystatin)\w*statins?",
        r"nsaids?|aspirin|celecoxib|diflunisal|etodolac|indomethacin|ketorolac|nabumetone|naproxen"
        r"|oxaprozin|salsalate|sulindac|tolmetin|\w*inflammator(?:y|ies)|\w*salicylates?"
        r"|\w+(?:fenac|fenamate|fenamic|oxicam|profen)",
    )
]
# First words that identify no substance, as in "vitamin d" and "sodium fluoride".
_GENERIC_WORDS = frozenset(("sodium", "vitamin"))
# Words that name no medicine. Several also start a brand, as in "Milk of Magnesia".
_IGNORED_WORDS = frozenset(
    ("allergic", "allergies", "allergy", "anti", "milk", "no", "rash", "severe")
)
# What can precede a name, as in "Latex, Advil and Aleve" and "a bad reaction to Advil".
_NAME_SEPARATOR = re.compile(r"[,;:/&+(]|\b(?:and|or|to|from|with)\b", re.IGNORECASE)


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
    """Return the words of `allergy`, and the ingredients of each brand that it lists."""
    allergen_words = []
    for name in _NAME_SEPARATOR.split(allergy):
        words = [word for word in extract_words(name) if word not in _IGNORED_WORDS]
        allergen_words += words
        if words:
            allergen_words += extract_words(" ".join(find_brand_ingredients(words)))
    return allergen_words


def _names_ingredient(allergen_words: list[str], ingredient: str) -> bool:
    ingredient_words = extract_words(ingredient)
    if _GENERIC_WORDS.intersection(ingredient_words[:1]):
        return set(ingredient_words) <= set(allergen_words)
    if _find_drug_classes(allergen_words) & _find_drug_classes(ingredient_words):
        return True
    # Only the first word identifies the substance: "folic acid" is not "valproic acid".
    return any(
        _is_same_name(word, name) for word in allergen_words for name in ingredient_words[:1]
    )


def _find_drug_classes(words: list[str]) -> set[re.Pattern[str]]:
    return {pattern for pattern in _DRUG_CLASSES if any(map(pattern.fullmatch, words))}


def _is_same_name(allergen_word: str, name: str) -> bool:
    """Return whether `allergen_word` is `name` or a misspelling of it."""
    max_distance = 0 if len(name) < 6 else 1 if len(name) < 9 else 2
    return OSA.distance(allergen_word, name) <= max_distance
