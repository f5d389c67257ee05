"""Detection of wording that may describe an emergency, in chat messages and complaints.

The rules, in `text_rules/red_flags.toml`, favour recall: a false positive shows advice, a false
negative delays help.
"""

from enum import StrEnum

from ringwell.text_rules import RuleSet


class RedFlag(StrEnum):
    SELF_HARM = "self_harm"
    OVERDOSE = "overdose"
    CHEST_PAIN = "chest_pain"
    BREATHLESSNESS = "breathlessness"
    ALLERGIC_REACTION = "allergic_reaction"
    STROKE = "stroke"
    FAINTING = "fainting"
    CONFUSION = "confusion"
    BLEEDING = "bleeding"
    FALL = "fall"
    OTHER = "other"


_RULES = RuleSet("red_flags")

_DEFAULT_INSTRUCTION = "Do not drive yourself. If someone is nearby, ask them to stay with you."
_INSTRUCTIONS = {
    RedFlag.OVERDOSE: "Call even if you feel well, and keep the medicine’s packaging with you.",
    RedFlag.ALLERGIC_REACTION: (
        "If this may be an allergic reaction and you have an adrenaline (epinephrine) pen, use it."
    ),
    RedFlag.FALL: "If you are hurt, do not try to get up. Keep warm, and call out for help.",
}


def detect_red_flag(text: str) -> RedFlag | None:
    """Return the first red flag in `text` that is not explicitly denied, or None."""
    label = _RULES.find_label(text)
    return RedFlag(label) if label else None


def build_emergency_advice(red_flag: RedFlag, emergency_number: str) -> str:
    """Return the fixed advice for `red_flag`. No model writes or changes it."""
    if red_flag is RedFlag.SELF_HARM:
        return (
            "I’m sorry you are going through this, and I’m glad you said so. If you might hurt "
            "yourself, have taken something or feel very unwell, or if someone else is in danger, "
            f"call {emergency_number} now. Please ask someone you trust to stay with you."
        )
    advice = f"This could be an emergency. Call {emergency_number} now. Do not wait for a reply."
    return f"{advice} {_INSTRUCTIONS.get(red_flag, _DEFAULT_INSTRUCTION)}"


def build_warning_signs(emergency_number: str) -> str:
    """Return the fixed advice for a message that has no red flag and is not routine."""
    return (
        "If you or someone with you has chest pain, trouble breathing, a drooping face, a weak arm "
        "or muddled speech, has fainted, taken too much medicine or thought of self-harm, or is "
        f"suddenly very unwell, do not wait for a reply: call {emergency_number} now."
    )
