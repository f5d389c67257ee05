"""Normalises the spelling, case and punctuation of typed messages."""

import re
import unicodedata
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

# Spellings that are too short, or too far from the word, for the edit distance to resolve.
_REPLACEMENTS = {
    "breth": "breath", "breathin": "breathing", "breave": "breathe", "breeth": "breathe",
    "breef": "breathe", "blud": "blood", "sezure": "seizure", "tung": "tongue", "cnat": "cant",
    "headake": "headache", "enuff": "enough", "geting": "getting",
    "cheast": "chest", "chets": "chest", "droping": "drooping", "elefant": "elephant",
    "cannot": "cant", "canot": "cant", "cnt": "cant", "chst": "chest", "hart": "heart",
    "herts": "hurts", "hurtin": "hurting", "kil": "kill", "meds": "medicines", "n": "and",
    "nite": "night", "num": "numb", "o2": "oxygen", "pane": "pain",
    "payn": "pain", "pian": "pain", "pils": "pills", "spo2": "oxygen", "tite": "tight",
    "u": "you", "wanna": "want to", "gonna": "going to", "wat": "what", "y": "why",
    "aint": "isnt", "cannae": "cant", "canna": "cant", "carnt": "cant", "cudnt": "couldnt",
    "dinnae": "dont", "dnt": "dont", "doesnae": "doesnt", "isnae": "isnt", "willnae": "wont",
    "wnt": "wont", "nae": "no", "oot": "out", "doon": "down", "heid": "head", "hed": "head",
    "brth": "breath", "breve": "breathe", "breeve": "breathe", "cest": "chest", "ches": "chest",
    "dizy": "dizzy", "fase": "face", "flor": "floor", "hert": "hurt", "lft": "left",
    "rite": "right", "slep": "sleep", "tabs": "tablets", "tonite": "tonight", "tuk": "took",
    "pls": "please", "plz": "please", "hlp": "help", "hepl": "help", "wiv": "with",
    "summat": "something", "meself": "myself", "maself": "myself", "mesen": "myself", "dye": "die",
    "nowt": "nothing",
}  # fmt: skip

# English words within the edit distance of a pattern word. They are never corrected.
_PROTECTED_WORDS = frozenset(
    """
    alter bread breadth breach cheat cheek chess crest drooling dropping facts feint fitted
    heard hears heaven hearts herbs hunts light might night paint painted painting pants parsed
    paused plain right saint sheep sight slept speed spells steep stoke store strike strode sweep
    swell tablet table tables taint there these those wreath bring doing thing things would could
    should where while still spain drain again chain least month
    attach beast bloom blond breached breeding blending causes change changed confined consumed
    cooking correctly crashing delicious diagnostic diameter doses dripping dying hunting injection
    injections inspection intention meals medicare meditation overcome pleasure property purse
    selling shortest situation smelling spelling spent spend think threat three timed tires tried
    worries
    """.split()  # noqa: SIM905
)


def _split_words(text: str) -> list[str]:
    folded = unicodedata.normalize("NFKC", text).casefold()
    folded = re.sub(r"['’‘`]", "", folded)
    folded = re.sub(r"([a-z])\1{2,}", r"\1\1", folded)
    folded = re.sub(r"\bcan not\b", "cant", folded)
    folded = re.sub(r"\b(cant|my|chest)(?=breat|chest|heart|pain|hurt|tight)", r"\1 ", folded)
    tokens = re.findall(r"\d+\.\d+|[^\W_]+|[.,;:!?\n]+", folded)
    return [_REPLACEMENTS.get(token, token) if token[0].isalnum() else "." for token in tokens]


class SpellingCorrector:
    """Corrects words to the nearest word of a small `vocabulary`, except for `known_words`."""

    def __init__(self, vocabulary: Iterable[str], known_words: Iterable[str] = ()) -> None:
        self._vocabulary = sorted(set(vocabulary))
        self._known_words = _PROTECTED_WORDS.union(self._vocabulary, known_words)

    def correct_words(self, text: str) -> list[str]:
        """Return the lower-case words of `text`, with "." at each clause boundary."""
        return [self._correct_word(word) for word in _split_words(text)]

    def _correct_word(self, word: str) -> str:
        if len(word) < 5 or word in self._known_words:
            return word
        if word.endswith("in") and f"{word}g" in self._known_words:
            return f"{word}g"
        # Typing errors rarely change the first letter; real words at distance 1 often do.
        candidates = [candidate for candidate in self._vocabulary if candidate[0] == word[0]]
        # The suffix does not count: "checking" is at distance 2 from "choking".
        max_distance = 1 if len(word.removesuffix("ing")) < 8 else 2
        best = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_distance)
        return best[0] if best else word
