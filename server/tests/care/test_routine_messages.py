"""The messages are model-labelled and written the way patients type."""

import pytest

from ringwell.services.routine_messages import is_answerable_message, is_routine_message


@pytest.mark.parametrize(
    "text",
    [
        "Where is my order, it was due Tuesday",
        "how do i charge the ring",
        "the ring is too tight on my left hand",
        "please can we move the call to Thursday afternoon",
        "Thank you Grace, that was very kind",
        "My tablets havent come",
        "ok, will do",
    ],
)
def test_message_about_the_service_is_routine(text):
    assert is_routine_message(text)


@pytest.mark.parametrize(
    "text",
    [
        "Where is my order? My waterworks are a bit stingy",
        "thanks, but the new tablets give me wind",
        "my pulse is very slow",
        "having trouble getting off to sleep",
        "mum keeps re-taking her pills",
        "cancel the appointment, nobody needs me",
        "been taking four when the label says one",
    ],
)
def test_complaint_beside_a_routine_subject_is_not_routine(text):
    assert not is_routine_message(text)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "😢",
        "hello it is happening again",
        "that is everything sorted out now, thank you",
        "no puedo respirar, mi ring dice ochenta",
    ],
)
def test_unrecognized_message_is_not_routine(text):
    assert not is_routine_message(text)


@pytest.mark.parametrize("text", ["how did i sleep after the wedding", "why was my oxygen 87"])
def test_question_with_another_word_or_a_number_is_not_answerable(text):
    assert not is_answerable_message(text)
