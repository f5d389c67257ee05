"""Classifies a chat message into the topics that the built-in answers cover.

A message has topics only if every word in it is known here. Any other word may be a symptom, a date
or a second request, and the message then goes to staff rather than being half answered.
"""

import re
from enum import StrEnum

from ringwell.text_matching import SpellingCorrector


class Topic(StrEnum):
    ALERT = "alert"
    SLEEP = "sleep"
    HEART_RATE = "heart_rate"
    BLOOD_OXYGEN = "blood_oxygen"
    FOLLOW_UP = "follow_up"
    RING = "ring"
    OVERVIEW = "overview"
    THANKS = "thanks"
    GREETING = "greeting"


def _parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


_KEYWORDS = {
    Topic.ALERT: _parse_words("alert alerts alarm warning"),
    Topic.SLEEP: _parse_words("sleep slept asleep"),
    Topic.HEART_RATE: _parse_words("heart pulse heartrate heartbeat bpm hr"),
    Topic.BLOOD_OXYGEN: _parse_words("oxygen saturation sats"),
    Topic.FOLLOW_UP: _parse_words("follow followup appointment"),
    Topic.RING: _parse_words(
        "sync syncing synced synching synched battery connected working charge charged charging"
    ),
    Topic.OVERVIEW: _parse_words("doing readings numbers vitals"),
}
# Words that are understood only beside their topic: "why" is answered for an alert, not for sleep.
_CONTEXT_WORDS = {
    Topic.ALERT: _parse_words(
        "why get got this that mean means caused triggered happened last night morning low high "
        "blood oxygen heart rate pressure sugar glucose sent send"
    ),
    Topic.SLEEP: _parse_words("last night long much many hours get got well enough deep"),
    Topic.HEART_RATE: _parse_words("rate beat high low"),
    Topic.BLOOD_OXYGEN: _parse_words("blood level levels low"),
    Topic.FOLLOW_UP: _parse_words("up next call"),
    Topic.RING: _parse_words("why not isnt last level much left still need properly"),
    Topic.OVERVIEW: frozenset(),
}
_QUESTION_WORDS = _parse_words(
    "how hows what whats when whens did is was are does do has have please tell show explain check"
)
# Without one of these, a question is general ("what is a normal pulse?").
_PERSONAL_WORDS = _parse_words("i my me this that the any battery")
_SMALL_TALK = {
    Topic.THANKS: _parse_words("thanks thank thx"),
    Topic.GREETING: _parse_words("hello hi hey morning afternoon evening"),
}
_SMALL_TALK_WORDS = _parse_words("good you very much so there great ok okay").union(
    *_SMALL_TALK.values()
)
_FILLER_WORDS = _parse_words(
    "a about alright am an and current currently fine for good hello hey hi it latest look looking "
    "normal now of ok okay pls reading right ring thank thanks there today you"
)
_COMMON_WORDS = _QUESTION_WORDS | _PERSONAL_WORDS | _FILLER_WORDS
# Known words can still ask for something that the answers do not contain.
_INSTRUCTION_REQUEST = re.compile(r"\b(how do i|what am i|what do i)\b")
_PAST_TENSE = "was|did|asleep|(high|low) today"
_UNSUPPORTED_QUESTIONS = {
    Topic.ALERT: re.compile(r"\b(high (blood )?oxygen|low blood pressure)\b"),
    # The latest heart rate says nothing about an earlier time, or about the heart itself.
    Topic.HEART_RATE: re.compile(rf"\b({_PAST_TENSE}|heart(?! rate| beat))\b"),
    Topic.BLOOD_OXYGEN: re.compile(rf"\b({_PAST_TENSE})\b"),
    Topic.FOLLOW_UP: re.compile(r"\b(was|did|about|for)\b"),
    Topic.OVERVIEW: re.compile(r"\b(was|did)\b"),
}
_ALERT_KIND_PREFIXES = {
    "oxygen": "spo2",
    "heart": "hr",
    "pressure": "bp",
    "sugar": "glucose",
    "glucose": "glucose",
}

_CORRECTOR = SpellingCorrector(
    _COMMON_WORDS.union(_SMALL_TALK_WORDS, *_KEYWORDS.values(), *_CONTEXT_WORDS.values())
)


def _split_question(question: str) -> list[str]:
    text = " ".join(word for word in _CORRECTOR.correct_words(question) if word != ".")
    # "Can you" only makes a question polite, whereas "can I" asks for advice or a booking.
    return re.sub(r"\b(can|could) you\b", "please", text).split()


def _is_supported(question: str, topics: list[Topic]) -> bool:
    patterns = [pattern for topic, pattern in _UNSUPPORTED_QUESTIONS.items() if topic in topics]
    return not any(pattern.search(question) for pattern in (_INSTRUCTION_REQUEST, *patterns))


def detect_topics(question: str) -> list[Topic]:
    """Return the topics of `question`, or an empty list unless all of it is understood."""
    words = _split_question(question)
    word_set = set(words)
    if word_set <= _SMALL_TALK_WORDS:
        return [topic for topic, keywords in _SMALL_TALK.items() if word_set & keywords][:1]

    opening_word = next(word for word in words if word not in _SMALL_TALK_WORDS)
    is_question = "?" in question or opening_word in _QUESTION_WORDS | {"why"}
    topics = [topic for topic, keywords in _KEYWORDS.items() if word_set & keywords]
    known_words = _COMMON_WORDS.union(
        *(_KEYWORDS[topic] | _CONTEXT_WORDS[topic] for topic in topics)
    )
    if not (is_question and word_set & _PERSONAL_WORDS and word_set <= known_words):
        return []
    # "Why did I get a heart rate alert?" asks about the alert only.
    if Topic.ALERT in topics:
        topics = [Topic.ALERT]
    topics = [topic for topic in topics if topic is not Topic.OVERVIEW] or topics
    return topics if _is_supported(" ".join(words), topics) else []


def list_named_alert_kinds(question: str) -> list[str]:
    """Return the prefixes of the alert kinds whose quantity `question` names."""
    words = _CORRECTOR.correct_words(question)
    return [_ALERT_KIND_PREFIXES[word] for word in words if word in _ALERT_KIND_PREFIXES]
