"""Detection of wording that may describe an emergency, in chat messages and complaints.

The patterns favour recall: a false positive shows advice, a false negative delays help.
"""

import re
from enum import StrEnum

from ringwell.text_matching import PhraseMatcher


class RedFlag(StrEnum):
    SELF_HARM = "self_harm"
    OVERDOSE = "overdose"
    CHEST_PAIN = "chest_pain"
    BREATHLESSNESS = "breathlessness"
    STROKE = "stroke"
    FAINTING = "fainting"


# Up to six words of the same clause.
_GAP = r"(?: \w+){0,6}? "
_PAIN = (
    "(pain|pains|painful|hurt|hurts|hurting|ache|aches|aching|tight|tightness|pressure|heavy"
    "|heaviness|crushing|crushed|squeezing|squeezed|burning|burns|discomfort|stabbing|sore|killing"
    "|fire|vice|vise|clenching|gripping|cramp|cramping|twinge|twinges|agony|pressing)"
)
_UNABLE = "(cant|couldnt|unable to|not able to|barely|hardly|struggling to|struggle to|hard to)"
_DIFFICULTY = "(trouble|difficulty|difficult|problem|problems|hard time|struggling|stopped)"
_LIMB = "(arm|arms|leg|legs|side|face|hand)"
_MEDICINE = (
    "(pills|tablets|medicine|medicines|medication|insulin|painkillers|doses|capsules|paracetamol"
    "|tylenol|aspirin|ibuprofen)"
)
_TAKEN = "(took|taken|swallowed|injected|had|ate)"

_MATCHER = PhraseMatcher(
    {
        RedFlag.SELF_HARM: [
            "suicide|suicidal|self harm|selfharm|self harming",
            "(cant|dont want to) (go on|carry on|keep going)(?! (holiday|vacation|the|a))",
            "(no|see the|whats the) point (anymore|any more|of living|in anything)",
            "nothing to live for|wish i (wasnt|werent) (here|alive|around)|dont want to be around",
            "want (it|it all|everything|this) to (end|be over)",
            "(and|to|could|would) (never|not) wake up",
            "tired of (living|life)",
            "(kill|killing|harm|harming|hang|hanging) (myself|my self)",
            "(to|of|about|might|will|been) (hurt|hurting|cut|cutting) (myself|my self)",
            "(end|ending|take|taking) (my life|my own life)|(end|ending) it all",
            "(want to|wish i could|ready to|like to) (just )?(die|be dead)",
            "(wish i was|wish i were|better off) dead|better off without me",
            "(dont|do not|no longer) want to (live|be alive|be here|wake up|go on)",
            "no (reason|point) (to|in) (live|living|going on)|(not|isnt) worth living",
        ],
        RedFlag.OVERDOSE: [
            "overdose|overdosed|overdosing|over dose|over dosed|poisoned",
            f"doubled up{_GAP}{_MEDICINE}|(took|taken|swallowed) (loads|lots|a lot|a bunch) of"
            f"{_GAP}{_MEDICINE}",
            rf"{_TAKEN} (twice|(\d|two|three|four|five) times) (my|the|as much)",
            f"(took|taken|injected){_GAP}(wrong|extra){_GAP}({_MEDICINE}|dose)",
            f"(took|taken|injected){_GAP}{_MEDICINE}{_GAP}(twice(?! a day| daily)|tomorrows)",
            f"{_TAKEN}{_GAP}(too|to) (many|much){_GAP}{_MEDICINE}",
            "(took|taken|swallowed|injected) (way |far )?(too|to) (many|much)(?! time)",
            f"{_TAKEN}{_GAP}(whole|entire|full) (bottle|pack|packet|box|strip)",
            f"{_TAKEN}{_GAP}(double|triple) (dose|my)",
            rf"(took|taken|swallowed) (\d\d|handful of|a handful of){_GAP}{_MEDICINE}",
            f"all{_GAP}{_MEDICINE} at once",
            f"{_MEDICINE} twice by (mistake|accident)",
        ],
        RedFlag.CHEST_PAIN: [
            f"(chest|chests){_GAP}{_PAIN}",
            f"{_PAIN}{_GAP}chest",
            "chestpain|chestpains|heart attack|heartattack|cardiac arrest",
            "heart (really )?(hurts|is hurting|pain|pains)",
            f"{_PAIN}{_GAP}(cold sweat|cold sweats|clammy)|crushing (feeling|pain|weight)",
            f"(squeezing|crushing|stabbing|pressure on){_GAP}heart(?! rate)|angina attack",
            f"{_PAIN}{_GAP}(breastbone|breast bone|sternum)",
            "(pain|pains) (in|around|near) (my|the) heart",
            f"(elephant|weight|band|sitting){_GAP}chest",
            f"(pain|ache){_GAP}(down|into|to) (my )?(left arm|jaw)",
        ],
        RedFlag.BREATHLESSNESS: [
            f"{_UNABLE}{_GAP}(breathe|breath|air)",
            f"out of puff|breathing{_GAP}(shallow|rapid|ragged)",
            f"wheezing|so winded|very winded|{_UNABLE} finish{_GAP}(sentence|sentences)",
            "(sob|puffed) (on|at|when|with)|(feel|feels) like (im )?drowning|panting",
            f"{_DIFFICULTY}( with| to)?( my)? (breathing|breathe|breath)",
            "(short|shortness|out) (of )?breath|(short|out) of breathe",
            "breathless|breathlessness|gasping|suffocating|choking|not breathing|isnt breathing",
            "breathing (is |has |feels )?(\\w+ )?(hard|difficult|bad|worse|laboured|labored)",
            "(fighting|struggling) for (air|breath)|not (getting )?enough air",
            f"lips{_GAP}blue|blue lips|throat{_GAP}(closing|swelling)",
        ],
        RedFlag.STROKE: [
            "(having|had|is it|is this|its|be|maybe) (a |another )?(mini )?stroke(?! of luck)",
            f"(face|mouth|smile){_GAP}(droop|drooping|drooped|droopy|dropping|dropped|lopsided)",
            "(drooping|droopy) (face|mouth)|slurred|slurring|paralysed|paralyzed",
            f"slurry|face{_GAP}fallen|(arm|leg) (has )?stopped working",
            f"(face|mouth|smile){_GAP}(crooked|twisted|uneven|sagging|wonky|dead)",
            f"(lost|losing|no) (the |all )?(feeling|strength|use){_GAP}{_LIMB}",
            "(talks|talking|speaking) (funny|strange|strangely|nonsense|gibberish)",
            f"(lost|losing){_GAP}(sight|vision|speech)|cant see out of|{_LIMB} wont move",
            f"{_UNABLE}(| \\w+) (move|lift|feel|raise){_GAP}{_LIMB}",
            f"(arm|side|face){_GAP}(numb|weak|limp)",
            f"(numb|numbness|weakness){_GAP}(arm|side|face)",
            f"({_UNABLE}|{_DIFFICULTY}) (speak|speaking|talk properly|get my words out)",
            f"(words|speech){_GAP}(jumbled|garbled|muddled|coming out wrong)",
            f"(sudden|suddenly){_GAP}(blind|vision|cant see|confused)|worst headache",
        ],
        RedFlag.FAINTING: [
            "fainted|fainting|(feel|feeling|felt|to|might|will|gone|nearly)( very| so)? faint",
            "(pass|passed|passing|past|black|blacked|blacking) out|blackout|blackouts",
            "collapsed|collapsing|unconscious|unresponsive|lost consciousness|keeled over",
            "seizure|wont wake up|cant wake (him|her)",
            "out cold",
            "(everything|all|vision) (went|going|goes|gone) (black|dark)|not responding to me",
            f"(woke up|came to|came round|found (him|her|myself)){_GAP}(floor|ground)",
        ],
    }
)

# A denial directly before the phrase ("no chest pain", "I am not short of breath").
_DENIAL = re.compile(
    r"(?<!never )\b(no|not|without|(dont|do not|didnt|did not) (have|feel)|(havent|have not) had"
    r"|havent|wasnt|didnt)( any| more)? $"
)
_INNER_DENIAL = re.compile(r"\b(doesnt|does not|isnt|is not|no longer) (hurt|tight|sore|numb)")
# A comparison after the phrase turns the denial into a report ("not had chest pain this bad").
_COMPARISON = re.compile(r"\b(like this|(this|that|so) (bad|strong)|before|until|till)\b")


def _is_denied(match: re.Match[str]) -> bool:
    if _COMPARISON.search(match.string, match.end()):
        return False
    return bool(_DENIAL.search(match.string[: match.start()]) or _INNER_DENIAL.search(match[0]))


def detect_red_flag(text: str) -> RedFlag | None:
    """Return the first red flag in `text` that is not explicitly denied, or None."""
    matches = _MATCHER.find_matches(text)
    return next((red_flag for red_flag, match in matches if not _is_denied(match)), None)


def build_emergency_advice(red_flag: RedFlag, emergency_number: str) -> str:
    """Return the fixed advice for `red_flag`. No model writes or changes it."""
    if red_flag is RedFlag.SELF_HARM:
        return (
            "I’m sorry you are going through this, and I’m glad you said so. If you might hurt "
            f"yourself, call {emergency_number} now. Please ask someone you trust to stay with you."
        )
    advice = f"This could be an emergency. Call {emergency_number} now. Do not wait for a reply."
    if red_flag is RedFlag.OVERDOSE:
        return f"{advice} Call even if you feel well, and keep the medicine’s packaging with you."
    return f"{advice} Do not drive yourself. If someone is nearby, ask them to stay with you."
