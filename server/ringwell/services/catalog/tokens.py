"""Splits queries and catalogue text into the same words and amounts."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal

MAX_QUERY_WORD_COUNT = 8

_NUMBER = r"(?:[1-9]\d{0,2}(?:,\d{3})+(?!\d)|\d+[.,]\d+|(?<!\w)\.\d+|\d+)"
_UNIT = r"(?:%|(?:milligrams?|micrograms?|grams?|mgs?|mcg|μg|ug|gm?|ml|meq|iu|units?)(?![^\W\d_]))"
# The digits of "B12" and "D3" belong to the word.
_AMOUNT = re.compile(rf"(?<!\b[a-z])(?<!\b[a-z]\d)({_NUMBER})\s*({_UNIT})?")
_CONCENTRATION = re.compile(rf"({_NUMBER})\s*({_UNIT})\s*/\s*({_NUMBER})?\s*(?:g|ml)\b")
_DENOMINATOR = re.compile(rf"/\s*(?:{_NUMBER})?\s*(?:g|ml|h|d|min)\b")
_THOUSANDS = re.compile(r"[1-9]\d{0,2}(?:,\d{3})+")
_WORD = re.compile(r"\b[a-z]\d{1,2}\b|[^\W\d_]+")
_APOSTROPHE = re.compile(r"['’`]")

_MILLIGRAMS_PER_UNIT = {
    **dict.fromkeys(("g", "gm", "gram", "grams"), Decimal(1000)),
    **dict.fromkeys(("mg", "mgs", "milligram", "milligrams"), Decimal(1)),
    **dict.fromkeys(("mcg", "μg", "ug", "microgram", "micrograms"), Decimal("0.001")),
}
_STOP_WORDS = frozenset(
    ("and", "for", "mcg", "mg", "ml", "my", "of", "pill", "pills", "the", "usp", "with")
)
_SYNONYMS = {
    **dict.fromkeys(("tab", "tabs", "tablets"), "tablet"),
    **dict.fromkeys(("caps", "capsules"), "capsule"),
    **dict.fromkeys(("er", "xl", "xr"), "extended"),
    "drop": "drops",
    "eyes": "eye",
    "hcl": "hydrochloride",
    "hctz": "hydrochlorothiazide",
    "inhalation": "inhaler",
    "ophthalmic": "eye",
    "otic": "ear",
    "paracetamol": "acetaminophen",
    "patches": "patch",
    "salbutamol": "albuterol",
    "vit": "vitamin",
}


@dataclass(frozen=True)
class ParsedQuery:
    words: list[str]
    amounts: list[str]


def parse_query(query: str) -> ParsedQuery:
    """Split "Metformin ER 1,000mg" into the words metformin, extended and the amount 1000mg."""
    text = _DENOMINATOR.sub(" ", _normalize_text(query))
    amounts = [_format_amount(number, unit) for number, unit in _AMOUNT.findall(text)]
    words = extract_words(_AMOUNT.sub(" ", text))
    return ParsedQuery(words[:MAX_QUERY_WORD_COUNT], amounts)


def extract_words(text: str) -> list[str]:
    """Return the distinct searchable words of `text`, in order."""
    words = _WORD.findall(_normalize_text(text))
    return list(dict.fromkeys(_SYNONYMS.get(w, w) for w in words if w not in _STOP_WORDS))


def extract_amounts(strength: str) -> list[str]:
    """Return every spelling under which a query can ask for `strength`.

    "10 mg/g" gives "10", "10mg" and "1%". Denominators are left out, so that
    "prednisone 5" does not match "1 mg/5 mL".
    """
    text = _normalize_text(strength)
    amounts = []
    for number, unit in _AMOUNT.findall(_DENOMINATOR.sub(" ", text)):
        amounts += [_format_amount(number, ""), _format_amount(number, unit)]
    for number, unit, denominator in _CONCENTRATION.findall(text):
        divisor = _parse_number(denominator or "1")
        if unit in _MILLIGRAMS_PER_UNIT and divisor:
            percentage = _parse_number(number) * _MILLIGRAMS_PER_UNIT[unit] / divisor / 10
            amounts += [f"{percentage.normalize():f}%"]
    return list(dict.fromkeys(amounts))


def parse_amounts(text: str) -> list[Decimal]:
    """Return the amounts in `text` for sorting, with masses in milligrams."""
    return [
        _parse_number(number) * _MILLIGRAMS_PER_UNIT.get(unit, 1)
        for number, unit in _AMOUNT.findall(_normalize_text(text))
    ]


def _normalize_text(text: str) -> str:
    if not text.isascii():
        decomposed = unicodedata.normalize("NFKD", text)
        text = "".join(c for c in decomposed if unicodedata.category(c) not in ("Mn", "Cf"))
    return _APOSTROPHE.sub("", text.casefold())


def _parse_number(number: str) -> Decimal:
    return Decimal(number.replace(",", "" if _THOUSANDS.fullmatch(number) else "."))


def _format_amount(number: str, unit: str) -> str:
    value = _parse_number(number)
    if unit in _MILLIGRAMS_PER_UNIT:
        return f"{(value * _MILLIGRAMS_PER_UNIT[unit]).normalize():f}mg"
    return f"{value.normalize():f}{'%' if unit == '%' else ''}"
