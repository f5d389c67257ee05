"""The allow-lists of lexicon.toml, which include the regular inflections of each word."""

from ringwell.text_rules.syntax import read_definition

MIN_STEM_LENGTH = 3

_SUFFIXES = ("s", "es", "ed", "ing", "er", "est", "ly")


def _list_stems(word: str) -> list[str]:
    """Return each stem that `word` could be an inflection of. Most results are not English."""
    stems = []
    for base in (word.removesuffix(suffix) for suffix in _SUFFIXES if word.endswith(suffix)):
        stems += [base, f"{base}e"]
        if base[-1:] == base[-2:-1]:
            stems.append(base[:-1])
        if base.endswith("i"):
            stems.append(f"{base[:-1]}y")
    return [stem for stem in stems if len(stem) >= MIN_STEM_LENGTH]


class WordList:
    """Contains the whitespace-separated words of `texts`, and their inflections."""

    def __init__(self, *texts: str) -> None:
        self._words = frozenset(word for text in texts for word in text.split())

    def __contains__(self, word: str) -> bool:
        return word in self._words or not self._words.isdisjoint(_list_stems(word))


_LEXICON = read_definition("lexicon")

QUESTION_WORDS = WordList(_LEXICON["question"])
EVERYDAY_WORDS = WordList(_LEXICON["question"], _LEXICON["everyday"])
