"""The messages are model-labelled and written the way patients type."""

import pytest

from ringwell.services.clinical_questions import (
    ClinicalQuestion,
    detect_clinical_question,
    mentions_symptom,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("how much metformin should i take", ClinicalQuestion.DOSE),
        ("can I double my amlodipine?", ClinicalQuestion.DOSE),
        ("is 500mg too much", ClinicalQuestion.DOSE),
        ("shud i change my dosege", ClinicalQuestion.DOSE),
        ("can i stop taking the water pills", ClinicalQuestion.DOSE),
        ("is it alright if i come off my statin", ClinicalQuestion.DOSE),
        ("forgot my warfarin, shall i have it now", ClinicalQuestion.DOSE),
        ("do you think ive got bronchitis", ClinicalQuestion.DIAGNOSIS),
        ("whats causing this", ClinicalQuestion.DIAGNOSIS),
        ("my sugar was 110 mg/dL", None),
        ("do i have sleep apnia?", ClinicalQuestion.DIAGNOSIS),
        ("could this be heart failure", ClinicalQuestion.DIAGNOSIS),
        ("whats wrong with me", ClinicalQuestion.DIAGNOSIS),
        ("how much did I sleep", None),
        ("does my ring sync at night", None),
        ("can I take the ring in the shower", None),
        ("do I have any alerts", None),
    ],
)
def test_detects_clinical_question(text, expected):
    assert detect_clinical_question(text) is expected


@pytest.mark.parametrize(
    "text", ["I feel queer", "bit of a headake", "ankles are swolen", "im under the weather"]
)
def test_detects_symptom(text):
    assert mentions_symptom(text)


@pytest.mark.parametrize(
    "text", ["How did I sleep?", "what is my blood oxygen", "I tried to sync my ring"]
)
def test_question_about_data_has_no_symptom(text):
    assert not mentions_symptom(text)
