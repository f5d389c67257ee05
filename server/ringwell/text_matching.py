"""Phrase matching that tolerates the spelling, case and punctuation of typed messages."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from typing import Generic, TypeVar

from rapidfuzz import process
from rapidfuzz.distance import OSA

Label = TypeVar("Label")

# Spellings that are too short, or too far from the word, for the edit distance to resolve.
_REPLACEMENTS = {
    "breth": "breath", "breathin": "breathing", "breave": "breathe",
    "cannot": "cant", "canot": "cant", "cnt": "cant", "chst": "chest", "hart": "heart",
    "herts": "hurts", "hurtin": "hurting", "kil": "kill", "meds": "medicines", "n": "and",
    "nite": "night", "num": "numb", "o2": "oxygen", "pane": "pain",
    "payn": "pain", "pian": "pain", "pils": "pills", "spo2": "oxygen", "tite": "tight",
    "u": "you", "wanna": "want to", "gonna": "going to", "wat": "what", "y": "why",
}  # fmt: skip

# English words within the edit distance of a pattern word. They are never corrected.
_PROTECTED_WORDS = frozenset(
    """
    alter bread breadth breach cheat cheek chess crest drooling dropping facts feint fitted
    heard hears heaven hearts herbs hunts light might night paint painted painting pants parsed
    paused plain right saint sheep sight slept speed spells steep stoke store strike strode sweep
    swell tablet table tables taint there these those wreath bring doing thing things would could
    should where while still spain drain again chain least month
    """.split()  # noqa: SIM905
)


def _split_words(text: str) -> list[str]:
    folded = unicodedata.normalize("NFKC", text).casefold()
    folded = re.sub(r"['’‘`]", "", folded)
    folded = re.sub(r"([a-z])\1{2,}", r"\1\1", folded)
    folded = re.sub(r"\bcan not\b", "cant", folded)
    tokens = re.findall(r"\w+|[.,;:!?\n]+", folded)
    return [_REPLACEMENTS.get(token, token) if token[0].isalnum() else "." for token in tokens]


class SpellingCorrector:
    """Corrects words to the nearest word of a small `vocabulary`."""

    def __init__(self, vocabulary: Iterable[str]) -> None:
        self._vocabulary = sorted(set(vocabulary))

    def correct_words(self, text: str) -> list[str]:
        """Return the lower-case words of `text`, with "." at each clause boundary."""
        return [self._correct_word(word) for word in _split_words(text)]

    def _correct_word(self, word: str) -> str:
        if len(word) < 5 or word in _PROTECTED_WORDS:
            return word
        # Typing errors rarely change the first letter; real words at distance 1 often do.
        candidates = [candidate for candidate in self._vocabulary if candidate[0] == word[0]]
        best = process.extractOne(
            word, candidates, scorer=OSA.distance, score_cutoff=1 if len(word) < 8 else 2
        )
        return best[0] if best else word


class PhraseMatcher(Generic[Label]):
    """Labels a text by regular expressions, after correcting its words to the patterns' words.

    Patterns are written over lower-case words without apostrophes, separated by single spaces.
    """

    def __init__(self, patterns_by_label: Mapping[Label, list[str]]) -> None:
        self._expressions = [
            (label, re.compile(rf"\b(?:{pattern})\b"))
            for label, patterns in patterns_by_label.items()
            for pattern in patterns
        ]
        sources = " ".join(expression.pattern for _, expression in self._expressions)
        self._corrector = SpellingCorrector(re.findall(r"(?<!\\)[a-z]{4,}", sources))

    def find_matches(self, text: str) -> list[tuple[Label, re.Match[str]]]:
        """Return every match in `text`, in the order in which the patterns were declared."""
        corrected = " ".join(self._corrector.correct_words(text))
        return [
            (label, match)
            for label, expression in self._expressions
            for match in expression.finditer(corrected)
        ]

    def find_labels(self, text: str) -> list[Label]:
        """Return the distinct labels that match `text`, in declaration order."""
        return list(dict.fromkeys(label for label, _ in self.find_matches(text)))
