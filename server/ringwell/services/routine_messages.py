"""Recognition of routine chat messages. A message that is not recognised may be an emergency."""

from ringwell.services.clinical_questions import mentions_symptom
from ringwell.text_rules import RuleSet
from ringwell.text_rules.lexicon import QUESTION_WORDS

# Allows for a name or a place.
MAX_UNKNOWN_WORD_COUNT = 2

_TOPIC_RULES = RuleSet("routine_topics")


def _list_words(text: str) -> list[str]:
    return [word for word in _TOPIC_RULES.corrector.correct_words(text) if word != "."]


def is_routine_message(text: str) -> bool:
    """Return whether `text` has a routine subject, no complaint, and few unknown words."""
    unknown_word_count = sum(
        word.isalpha() and not _TOPIC_RULES.is_known_word(word) for word in _list_words(text)
    )
    return (
        unknown_word_count <= MAX_UNKNOWN_WORD_COUNT
        and _TOPIC_RULES.find_label(text) is not None
        and not mentions_symptom(text)
    )


def is_answerable_message(text: str) -> bool:
    """Return whether `text` has only the words of a question about the patient's own data.

    Any other word or number may report something that an in-range reading would seem to dismiss.
    """
    return all(word in QUESTION_WORDS for word in _list_words(text))
