"""Detection of messages that need a person: dose and diagnosis questions, and symptoms."""

from enum import StrEnum

from ringwell.text_rules import RuleSet


class ClinicalQuestion(StrEnum):
    DOSE = "dose"
    DIAGNOSIS = "diagnosis"


_QUESTION_RULES = RuleSet("clinical_questions")
_SYMPTOM_RULES = RuleSet("symptoms")


def detect_clinical_question(text: str) -> ClinicalQuestion | None:
    """Return the kind of clinical question in `text`, or None."""
    label = _QUESTION_RULES.find_label(text)
    return ClinicalQuestion(label) if label else None


def mentions_symptom(text: str) -> bool:
    """Return whether `text` names a symptom or says how the patient feels."""
    return _SYMPTOM_RULES.find_label(text) is not None
