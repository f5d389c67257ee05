"""Detection of questions about a dose or a diagnosis, which only a doctor may answer."""

from enum import StrEnum

from ringwell.text_matching import PhraseMatcher


class ClinicalQuestion(StrEnum):
    DOSE = "dose"
    DIAGNOSIS = "diagnosis"


_GAP = r"(?: \w+){0,4}? "
_MAY_I = "(should i|can i|could i|may i|do i|shall i|ok to|okay to|safe to|ok if i)"
_MEDICINE = (
    "(pill|pills|tablet|tablets|medicine|medicines|medication|medications|insulin|inhaler|aspirin"
    r"|ibuprofen|paracetamol|tylenol|warfarin|\w+(formin|pril|olol|sartan|statin|dipine|semide))"
)
_CONDITION = (
    "(apnea|apnoea|afib|fibrillation|arrhythmia|diabetes|diabetic|cancer|copd|asthma|pneumonia"
    "|covid|disease|failure|infection|hypertension|anemia|anaemia|dementia|insomnia|depression"
    "|tachycardia|bradycardia|angina|condition|disorder)"
)

_MATCHER = PhraseMatcher(
    {
        ClinicalQuestion.DOSE: [
            r"dose|doses|dosage|dosing|mg|mcg|milligrams|\d+(mg|mcg|ml)",
            f"how (much|many|often){_GAP}(take|inject|units|{_MEDICINE})",
            f"{_MAY_I} (take|stop|skip|double|halve|increase|reduce|lower|change|mix|start)"
            f"{_GAP}{_MEDICINE}",
            f"{_MAY_I} (stop taking|take (more|less|another|extra|two|half))",
            f"(what|which){_GAP}{_MEDICINE}{_GAP}take|what (should|can) i take",
        ],
        ClinicalQuestion.DIAGNOSIS: [
            "diagnose|diagnosis|(whats|what is) wrong with me",
            "what (illness|disease|condition) (do i|have i|is)",
            "(do i have|have i got|could i have|might i have|am i|is (it|this|that)"
            f"|(could|might|can) (it|this|that) be|mean i have|sign of){_GAP}{_CONDITION}",
        ],
    }
)


def detect_clinical_question(text: str) -> ClinicalQuestion | None:
    """Return the kind of clinical question in `text`, or None."""
    return next(iter(_MATCHER.find_labels(text)), None)
