"""Resolves the words of a query against the catalogue's vocabulary.

A word that the catalogue knows, whole or as a prefix, is never corrected: similar names
are different medicines.
"""

from collections import defaultdict
from dataclasses import dataclass
from itertools import pairwise

from rapidfuzz.distance import OSA
from sqlalchemy import text

from ringwell.extensions import db

MAX_WORD_LENGTH = 40
MIN_CORRECTED_LENGTH = 4
MIN_SPLIT_PART_LENGTH = 3
# A misspelt prefix ("amloda") ranks between whole words at the same and the next edit distance.
PREFIX_PENALTY = 0.6

_KNOWN_WORDS_SQL = text("""
    SELECT word, product_count FROM drug_word WHERE word = ANY(CAST(:words AS text[]))
    UNION
    SELECT completion.* FROM unnest(CAST(:prefixes AS text[])) AS prefix, LATERAL (
        SELECT word, product_count FROM drug_word
        WHERE word >= prefix COLLATE "C" AND word < (prefix || chr(1114111)) COLLATE "C"
        ORDER BY product_count DESC, word LIMIT 30
    ) AS completion
""")
# Trigrams miss typos in short words, so the word's one-edit variants are looked up as well.
_SIMILAR_WORDS_SQL = text("""
    SELECT word, product_count FROM drug_word WHERE word = ANY(CAST(:variants AS text[]))
    UNION
    SELECT neighbor.* FROM unnest(CAST(:words AS text[])) AS typed, LATERAL (
        SELECT word, product_count FROM drug_word WHERE word % typed
        ORDER BY similarity(word, typed) DESC, word LIMIT 20
    ) AS neighbor
""")
_MAX_VARIANT_WORD_LENGTH = 8


@dataclass(frozen=True)
class Term:
    """One word of a query, and the catalogue words that it stands for, best first."""

    typed_word: str
    candidates: list[str]
    product_count: int
    is_corrected: bool = False


def resolve_terms(words: list[str]) -> list[Term]:
    """Return the terms of `words`. A word that resembles nothing has no candidates."""
    vocabulary = _load_known_words(words)
    terms = [_match_word(word, vocabulary) for word in _join_words(words, vocabulary)]
    unknown_words = [
        term.typed_word
        for term in terms
        if not term.candidates and MIN_CORRECTED_LENGTH <= len(term.typed_word) <= MAX_WORD_LENGTH
    ]
    if not unknown_words:
        return terms
    similar_words = _load_similar_words(unknown_words)
    corrections = {word: _correct_word(word, vocabulary, similar_words) for word in unknown_words}
    return [corrected for term in terms for corrected in corrections.get(term.typed_word) or [term]]


def _load_known_words(words: list[str]) -> dict[str, int]:
    joined_words = ["".join(pair) for pair in pairwise(words)]
    parts = [part for word in words for split in _list_splits(word) for part in split]
    parameters = {"words": words + joined_words + parts, "prefixes": words}
    return dict(db.session.execute(_KNOWN_WORDS_SQL, parameters).all())


def _load_similar_words(words: list[str]) -> dict[str, int]:
    short_words = (word for word in words if len(word) <= _MAX_VARIANT_WORD_LENGTH)
    variants = [variant for word in short_words for variant in _list_variants(word)]
    parameters = {"words": words, "variants": variants}
    return dict(db.session.execute(_SIMILAR_WORDS_SQL, parameters).all())


def _list_splits(word: str) -> list[tuple[str, str]]:
    if len(word) > MAX_WORD_LENGTH:
        return []
    indexes = range(MIN_SPLIT_PART_LENGTH, len(word) - MIN_SPLIT_PART_LENGTH + 1)
    return [(word[:index], word[index:]) for index in indexes]


def _list_variants(word: str) -> set[str]:
    """Return the transpositions and deletions of `word`, and its vowel substitutions."""
    variants = set()
    for index, letter in enumerate(word):
        head, tail = word[:index], word[index + 1 :]
        variants |= {head + tail, head + tail[:1] + letter + tail[1:]}
        replacements = "aeiouy" if letter in "aeiouy" else "csxz" if letter in "csxz" else ""
        variants |= {head + replacement + tail for replacement in replacements}
    return variants


def _join_words(words: list[str], vocabulary: dict[str, int]) -> list[str]:
    """Join neighbors that form a known word, as in "hydro chlorothiazide"."""
    joined_words: list[str] = []
    for word in words:
        if joined_words and joined_words[-1] + word in vocabulary:
            joined_words[-1] += word
        else:
            joined_words.append(word)
    return joined_words


def _match_word(word: str, vocabulary: dict[str, int]) -> Term:
    candidates = sorted(
        (known for known in vocabulary if known.startswith(word)),
        key=lambda known: (known != word, -vocabulary[known], known),
    )
    return Term(word, candidates, sum(vocabulary[known] for known in candidates))


def _correct_word(
    word: str, vocabulary: dict[str, int], similar_words: dict[str, int]
) -> list[Term]:
    """Return the nearest spelling of `word`, or its two parts, as in "insulinglargine"."""
    words_by_distance = defaultdict(list)
    for similar_word in similar_words:
        words_by_distance[_measure_distance(word, similar_word)].append(similar_word)
    distance = min(words_by_distance, default=len(word))

    if distance > 1:
        for parts in _list_splits(word):
            if all(part in vocabulary for part in parts):
                return [Term(part, [part], vocabulary[part]) for part in parts]
    if distance > _get_max_distance(word):
        return []
    nearest_word = min(words_by_distance[distance], key=lambda w: (-similar_words[w], w))
    return [Term(word, [nearest_word], similar_words[nearest_word], is_corrected=True)]


def _measure_distance(word: str, known_word: str) -> float:
    prefix_distance = OSA.distance(word, known_word[: len(word)]) + PREFIX_PENALTY
    return min(OSA.distance(word, known_word), prefix_distance)


def _get_max_distance(word: str) -> float:
    return 1 if len(word) <= 5 else 2 if len(word) <= 8 else 3
