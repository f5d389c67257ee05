"""The filter and the disclaimer that every AI text passes, whichever gateway wrote it.

No list can hold every diagnosis or medicine, so the filter is an allow-list: an unknown word
discards the text. Its data is in `text_rules/ai_text.toml`. It never edits a text.
"""

import re
import unicodedata

from ringwell.text_rules.lexicon import EVERYDAY_WORDS, WordList
from ringwell.text_rules.syntax import Rule, compile_pattern, read_definition

DISCLAIMER = (
    "For reference only. This is not a diagnosis or a basis for treatment, "
    "and it does not replace seeing a doctor."
)

_DEFINITION = read_definition("ai_text")
_RESTRICTED_WORDS = WordList(_DEFINITION["restricted_words"])
_EXTRA_WORDS = WordList(_DEFINITION["extra_words"])
_PERMITTED_PHRASES = [compile_pattern(rule) for rule in _DEFINITION["permitted_phrases"]]
_FORBIDDEN_RULES = [Rule(rule) for rule in _DEFINITION["forbidden"]]
_INSTRUCTION = compile_pattern(_DEFINITION["instruction"])
_SUBJECT = compile_pattern(_DEFINITION["subject"])

# Apostrophes, Markdown emphasis and invisible characters, which would otherwise split a word.
_IGNORED_CHARACTERS = re.compile("['’*_`\u00ad\u200b-\u200d\u2060]")


def _split_sentences(text: str) -> list[str]:
    """Return each sentence as space-separated lower-case words, integers and commas."""
    folded = _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", text)).casefold()
    folded = re.sub(r"(?<=\d)[.,:/](?=\d)", "", folded).replace("%", " percent ")
    folded = re.sub(r"\b([ap])\.m\b", r"\1m", folded)
    return [
        " ".join(re.findall(r"\d+|[^\W\d]+|,", sentence)) for sentence in re.split("[.!?]", folded)
    ]


def _is_allowed_word(word: str) -> bool:
    return (word in EVERYDAY_WORDS or word in _EXTRA_WORDS) and word not in _RESTRICTED_WORDS


def _has_only_allowed_words(sentence: str) -> bool:
    for phrase in _PERMITTED_PHRASES:
        sentence = phrase.sub("_", sentence)
    return all(_is_allowed_word(word) for word in sentence.split() if word.isalpha())


def _is_safe_sentence(sentence: str) -> bool:
    # "Go up to 20" and "leave it out tonight" are doses, although they name no medicine.
    lacks_subject = _INSTRUCTION.search(sentence) and not _SUBJECT.search(sentence)
    return (
        _has_only_allowed_words(sentence)
        and not lacks_subject
        and not any(rule.matches(sentence) for rule in _FORBIDDEN_RULES)
    )


def is_safe_ai_text(text: str) -> bool:
    """Return whether every sentence of `text` is recognised as free of diagnoses and doses."""
    return all(_is_safe_sentence(sentence) for sentence in _split_sentences(text))


def finalize_ai_text(text: str) -> str | None:
    """Return `text` followed by the disclaimer, or None if it is empty or must be discarded."""
    if not text.strip() or not is_safe_ai_text(text):
        return None
    return f"{text.strip()}\n\n{DISCLAIMER}"
