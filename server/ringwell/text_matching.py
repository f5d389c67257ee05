"""Normalises the spelling, case and punctuation of typed messages."""

import re
import unicodedata
from collections.abc import Callable, Collection, Iterable
from itertools import groupby
from operator import itemgetter

from rapidfuzz import process
from rapidfuzz.distance import OSA

MIN_CORRECTED_LENGTH = 5
MIN_FALLBACK_LENGTH = 4

# Dialect, and spellings that are too short or too far from the word for the edit distance.
_REPLACEMENTS = {
    "aint": "isnt", "blud": "blood", "breathin": "breathing", "breave": "breathe",
    "breef": "breathe", "breeth": "breathe", "breeve": "breathe", "breff": "breath",
    "breth": "breath", "breve": "breathe", "brth": "breath", "canna": "cant", "cannae": "cant",
    "cannot": "cant", "canot": "cant", "carnt": "cant", "cest": "chest", "cheast": "chest",
    "ches": "chest", "chets": "chest", "chst": "chest", "cnat": "cant", "cnt": "cant",
    "cudnt": "couldnt", "deid": "dead", "dinnae": "dont", "dizy": "dizzy", "dnt": "dont",
    "doesnae": "doesnt", "doon": "down", "droping": "drooping", "dye": "die", "elefant": "elephant",
    "enuff": "enough", "fase": "face", "flor": "floor", "geting": "getting", "gonna": "going to",
    "hart": "heart", "headake": "headache", "hed": "head", "heid": "head", "hepl": "help",
    "hert": "hurt", "herts": "hurts", "hlp": "help", "hurtin": "hurting", "isnae": "isnt",
    "kil": "kill", "lft": "left", "maself": "myself", "meds": "medicines", "meself": "myself",
    "mesen": "myself", "n": "and", "nae": "no", "nite": "night", "nowt": "nothing", "num": "numb",
    "o2": "oxygen", "oot": "out", "owt": "out", "pane": "pain", "payn": "pain", "pian": "pain",
    "pils": "pills", "pls": "please", "plz": "please", "rite": "right", "sezure": "seizure",
    "slep": "sleep", "spo2": "oxygen", "summat": "something", "tabs": "tablets", "tite": "tight",
    "tonite": "tonight", "tuk": "took", "tung": "tongue", "u": "you", "wanna": "want to",
    "wat": "what", "willnae": "wont", "wiv": "with", "y": "why",
}  # fmt: skip

# English words within the edit distance of a pattern word. They are never corrected.
_PROTECTED_WORDS = frozenset(
    """
    again alter attach beast blending blond bloom bowl breach breached bread breadth breeding bring
    causes chain change changed cheat cheek chess concussion confession confined consumed cooking
    correctly could crash crashing crest crust delicious diagnostic diameter doing doses drain
    dripping drooling dropping dying facts feint fitted flour gary gravy haven heard hears hearts
    heaven herbs hunting hunts injection injections inspection intention least light meals medicare
    meditation might month night overcome overdone paint painted painting pants parsed paused plain
    pleasure powder property purse quit right saint selling sheep shore shortest should sight
    situation slept smelling soreness spain speed spelling spells spend spent steak steep still
    stoke store strike strode sweep swell table tables tablet taint tank there these thing things
    think those threat three timed tires tried where while wing worries would wreath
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


def _group_by_initial(words: Iterable[str]) -> dict[str, list[str]]:
    # Typing errors rarely change the first letter; real words at distance 1 often do.
    return {initial: list(group) for initial, group in groupby(sorted(words), key=itemgetter(0))}


def _is_keystroke_error(word: str, candidate: str) -> bool:
    """Return whether an inner letter was dropped, added or transposed, given a distance of 1.

    A changed letter or a different ending usually gives another real word.
    """
    if len(word) == len(candidate):
        return sorted(word) == sorted(candidate)
    return not word.startswith(candidate) and not candidate.startswith(word)


class SpellingCorrector:
    """Corrects words to the nearest word of a small `vocabulary`, unless `is_exempt(word)`.

    Failing that, it corrects one keystroke error to a word of the larger `fallback_vocabulary`.
    """

    def __init__(
        self,
        vocabulary: Collection[str],
        is_exempt: Callable[[str], bool] = lambda _: False,
        fallback_vocabulary: Iterable[str] = (),
    ) -> None:
        self._known_words = _PROTECTED_WORDS.union(vocabulary)
        self._is_exempt = is_exempt
        self._candidates = _group_by_initial(vocabulary)
        self._fallback_candidates = _group_by_initial(
            word for word in fallback_vocabulary if len(word) >= MIN_FALLBACK_LENGTH
        )

    def correct_words(self, text: str) -> list[str]:
        """Return the lower-case words of `text`, with "." at each clause boundary."""
        return [self._correct_word(word) for word in _split_words(text)]

    def _is_known_word(self, word: str) -> bool:
        return word in self._known_words or self._is_exempt(word)

    def _correct_word(self, word: str) -> str:
        if self._is_known_word(word):
            return word
        if word.endswith("in") and self._is_known_word(f"{word}g"):
            return f"{word}g"
        return self._find_nearest(word) or self._find_fallback(word) or word

    def _find_nearest(self, word: str) -> str | None:
        if len(word) < MIN_CORRECTED_LENGTH:
            return None
        # The suffix does not count: "checking" is at distance 2 from "choking".
        max_distance = 1 if len(word.removesuffix("ing")) < 8 else 2
        candidates = self._candidates.get(word[0], [])
        best = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_distance)
        return best[0] if best else None

    def _find_fallback(self, word: str) -> str | None:
        candidates = self._fallback_candidates.get(word[0], [])
        matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=1)
        return next((match for match, _, _ in matches if _is_keystroke_error(word, match)), None)
