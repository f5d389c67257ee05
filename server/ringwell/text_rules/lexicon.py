"""The allow-lists of lexicon.toml, with the regular inflections of each word."""

from ringwell.text_rules.syntax import read_definition

MIN_INFLECTED_LENGTH = 3

_SUFFIXES = ("s", "es", "ed", "ing", "er", "est", "ly")


def _list_inflections(word: str) -> list[str]:
    """Return `word` and each suffix on each spelling of its stem. Most results are not English."""
    if len(word) < MIN_INFLECTED_LENGTH:
        return [word]
    stems = {word, word.removesuffix("e"), word + word[-1]}
    if word.endswith("y"):
        stems.add(f"{word[:-1]}i")
    return [word, *(stem + suffix for stem in stems for suffix in _SUFFIXES)]


def inflect_words(text: str) -> frozenset[str]:
    return frozenset(form for word in text.split() for form in _list_inflections(word))


_LEXICON = read_definition("lexicon")

QUESTION_WORDS = inflect_words(_LEXICON["question"])
EVERYDAY_WORDS = QUESTION_WORDS | inflect_words(_LEXICON["everyday"])
