"""The messages are model-labelled and written the way patients type."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ringwell.gateways.chat_facts import AlertFacts, ChatFacts, NightFacts, ReadingFacts, RingFacts
from ringwell.gateways.question_topics import Topic, detect_topics
from ringwell.gateways.rule_based_answers import ALERT_TEMPLATES, STATUS_SENTENCES, answer_question
from ringwell.services.ai_text import is_safe_ai_text
from ringwell.services.routine_messages import is_answerable_message, is_routine_message

TOPICS_BY_QUESTION = {
    "How did I sleep?": [Topic.SLEEP],
    "hi, how long did i slep last nite": [Topic.SLEEP],
    "Why did I get an alert last night?": [Topic.ALERT],
    "y did i get this oxygen alret": [Topic.ALERT],
    "is my ring synking": [Topic.RING],
    "How much battery is left?": [Topic.RING],
    "can you tell me my oxygen level": [Topic.BLOOD_OXYGEN],
    "why is my ring not syncing": [Topic.RING],
    "whats my pulse": [Topic.HEART_RATE],
    "what is my heart rate and oxygen?": [Topic.HEART_RATE, Topic.BLOOD_OXYGEN],
    "How are my readings?": [Topic.OVERVIEW],
    "how are my oxygen readings": [Topic.BLOOD_OXYGEN],
    "When is my next follow-up?": [Topic.FOLLOW_UP],
    "Thank you so much!": [Topic.THANKS],
    "Good morning": [Topic.GREETING],
}

NUMBERS = st.integers(0, 600)
TIMES = st.sampled_from(["today at 3:05 am", "yesterday at 12:00 pm", "on Monday 4 May at 9:00 am"])
READINGS = st.none() | st.builds(
    ReadingFacts, NUMBERS, TIMES, st.sampled_from(list(STATUS_SENTENCES)), st.booleans()
)
NIGHTS = st.builds(
    NightFacts, NUMBERS, NUMBERS, NUMBERS, st.just("11:00 pm"), st.just("6:02 am"), NUMBERS
)
RINGS = st.builds(RingFacts, st.none() | TIMES, st.booleans(), st.booleans(), st.integers(0, 100))
ALERTS = st.builds(
    AlertFacts, st.sampled_from(list(ALERT_TEMPLATES)), NUMBERS, NUMBERS, NUMBERS, TIMES, READINGS
)
FACTS = st.builds(
    ChatFacts, READINGS, READINGS, NIGHTS, RINGS, ALERTS, st.booleans(), st.booleans(), TIMES
)


@pytest.mark.parametrize(("question", "expected"), TOPICS_BY_QUESTION.items())
def test_detects_topics(question, expected):
    assert detect_topics(question) == expected


@pytest.mark.parametrize("question", TOPICS_BY_QUESTION)
def test_answer_without_any_data_passes_the_filter(question):
    assert is_safe_ai_text(answer_question(question, ChatFacts()))


@pytest.mark.parametrize(
    "question",
    ["How are my readings?", "Why the alert?", "Is my ring syncing?", "When is my follow-up?"],
)
@settings(max_examples=60, derandomize=True, deadline=None)
@given(facts=FACTS)
def test_every_answer_passes_the_filter(question, facts):
    assert is_safe_ai_text(answer_question(question, facts))


@pytest.mark.parametrize("question", TOPICS_BY_QUESTION)
def test_question_with_a_built_in_answer_reaches_the_gateway(question):
    assert is_routine_message(question)
    assert is_answerable_message(question)


@pytest.mark.parametrize(
    "text",
    [
        "No, I slept through.",
        "I slept well",
        "How did I sleep? Also my leg is swollen",
        "How did I sleep on Tuesday?",
        "How can I sleep?",
        "why is my heart rate high?",
        "why is my oxygen low",
        "What is a normal heart rate?",
        "my heart is racing",
        "is my heart ok?",
        "was my oxygen low today",
        "what was my pulse when i was asleep",
        "how do i charge my ring",
        "is this alert serious",
        "when was my appointment",
        "Can you call me?",
        "Can I have an appointment?",
        "How are you doing?",
        "ok",
        "?",
        "👍",
        "¿Cómo dormí?",
    ],
)
def test_message_that_is_not_fully_understood_has_no_answer(text):
    assert answer_question(text, ChatFacts()) is None
