"""The filter and the disclaimer that every AI text passes, whichever gateway wrote it.

The filter matches English vocabulary. It prefers discarding a harmless text to passing a harmful
one, and it never edits a text.
"""

import re
import unicodedata

DISCLAIMER = (
    "For reference only. This is not a diagnosis or a basis for treatment, "
    "and it does not replace seeing a doctor."
)

_QUANTITY = (
    r"(?:\d+(?:[.,⁄/]\d+)?|\b(?:an?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve"
    r"|\w+teen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand"
    r"|half|quarter|another|extra|second|couple of|few|more)\b)"
)
_DOSE_UNIT = (
    r"(?:(?:mg|milligram(?:me)?s?)(?!\s*(?:/|per)\s*(?:dl|decilit))|mcg|μg|ug|microgram(?:me)?s?"
    r"|g|gram(?:me)?s?|ml|millilit(?:re|er)s?|cc|iu|meq|(?:international )?units?"
    r"|l/min|lit(?:re|er)s? (?:of oxygen|(?:a|per) minute)|tab(?:let)?s?|pills?|cap(?:sule)?s?"
    r"|puffs?|inhalations?|sprays?|drops(?! in (?:your )?(?:blood|oxygen|heart))"
    r"|patch(?:es)?|sachets?|injections?|shots?|doses?"
    r"|(?:tea|table)spoon(?:ful)?s?|tsp|tbsp)"
)
_MEDICINE = (
    r"(?:dos(?:e|es|age)|medic(?:ine|ation)s?|meds|drugs?|tablets?|pills?|capsules?|inhalers?"
    r"|injections?|supplements?|diuretics?|blockers?|thinners?|inhibitors?|statins?|steroids?"
    r"|antibiotics?|antihistamines?|antacids?|laxatives?|painkillers?|insulin|aspirins?|melatonin"
    r"|paracetamol|acetaminophen|tylenol|advil|naproxen|warfarin|digoxin|codeine|morphine|gtn"
    r"|nitro\w*|\w+(?:pril|olol|sartan|statin|dipine|semide|thiazide|cillin|mycin|azole|terol|amol"
    r"|sone|olone|formin|profen|xaban|grel|gliptin|flozin|glutide|azepam|oxine|pentin|actone))"
)
# Verbs that start, stop or change a treatment.
_CHANGE_VERB = (
    r"(?:(?:doubl|tripl|halv|increas|decreas|reduc|rais|lower|skip|stop|paus|cut|up|hold|withhold"
    r"|omit|discontinu|quit|drop|taper|wean|split|switch|swap|start|restart|begin|resum|delay)"
    r"(?:e|ing|ping|ting)?|(?:come|coming|go|going|leave|stay|ease|back) off"
    r"|(?:leave|miss) out|bump)"
)
_ORGAN = (
    r"(?:heart(?! rate)|valves?|arter(?:y|ies)|veins?|vessels?|lungs?|airways?|kidneys?|liver"
    r"|thyroid|pancreas|brain|nerves?|circulation)"
)
_DEFECT = (
    r"(?:fail\w*|weak\w*|leak\w*|block\w*|clog\w*|narrow\w*|harden\w*|enlarged|damage\w*|fluid"
    r"|water on|skipping|trapped|pinched|(?:over|under)active"
    r"|inflam\w+|strain\w*|scar(?:red|ring)|collaps\w+|poor|faulty|problems?|trouble"
    r"|(?:not|isn['’]t|aren['’]t) (?:working|pumping))"
)
_DOSE_PATTERNS = (
    rf"{_QUANTITY}[\s-]*{_DOSE_UNIT}\b",
    rf"{_QUANTITY} (?:\w+ ){{0,2}}(?:tablets?|pills?|capsules?|puffs?|aspirins?)\b",
    rf"\b{_CHANGE_VERB} (?:[\w'’-]+ ){{0,3}}{_MEDICINE}\b",
    rf"\b{_MEDICINE} (?:\w+ ){{1,3}}(?:doubled|halved|increased|reduced|lowered|raised|stopped)\b",
    r"\b(?:stop|quit) taking\b|\btake (?:another|an extra|a second|one more|two more)"
    r"(?: one| half)?(?! (?!if|when|after|at|in|now|tonight)\w)",
    rf"\b(?:take|try|use|have|chew|swallow|inject|put|place|add) (?:{_QUANTITY}|some) "
    rf"(?:\w+ )?(?:of )?{_MEDICINE}\b",
    rf"\b{_MEDICINE} (?:more|less) (?:often|frequently)\b|\d (?:once|twice) daily\b",
    rf"\b(?:take|taking|{_MEDICINE}) (?:\w+ ){{0,3}}"
    r"(?:(?:once|twice|\w+ times) (?:a day|per day|daily)|every \w+ hours)\b",
    rf"\b{_MEDICINE} (?:of |to |is )?\d",
    r"\btake (?:one|two|three|half|\d) "
    r"(?:at|before|after|with|in the|every|each|tonight|tomorrow|today|now|instead)\b",
    rf"\btake (?:your |the )?{_MEDICINE} (?:with|at|before|after|in the)\b",
    r"\b(?:spray|inhaler) (?:once|twice|\w+ times)\b",
)
_DIAGNOSIS_PATTERNS = (
    # Word endings that mark a medical condition; "diagnosis" and "prognosis" name none.
    r"\b(?!diagnosis|prognosis)\w{2,}(?:itis|a?emi[ac]|osis|pathy|cardi[ac]|oma)\b"
    r"(?<!empathy)(?<!sympathy)(?<!aroma)(?<!academic)",
    r"\b(?:(?:pre-?)?(?:hyper|hypo)\w+|(?:pre-?)?diabet\w+|\w+rhythmias?|\w+pno?eas?)\b",
    r"\b(?:diseases?|disorders?|syndromes?|infections?|deficiency|insufficiency|cancers?"
    r"|tumou?rs?|asthma\w*|copd|emphysema|pneumonia|influenza|flu|covid\S*|sepsis|embolism"
    r"|angina|a-?fib|fibrillation|flutter|infarction|aneurysm|strokes?|insomnia|narcolepsy"
    r"|dementia|alzheimer\S*|parkinson\S*|epilepsy|depression|o?edema|obesity|gout|dehydration"
    r"|(?:heart|kidney|renal|liver|respiratory) (?:failure|attack|block|murmur|condition)"
    r"|(?:panic|anxiety) attacks?|blood clots?|(?:over|under)active thyroid|chf|osa"
    r"|reflux|gerd|ulcers?|hernia|migraines?|vertigo|shingles|virus|viral|uti|tia|dvt|seizures?"
    r"|allerg(?:y|ic)|dehydrated|depressed|obese|infected|common cold|restless legs"
    r"|af|hypo|sciatica|lupus|eczema|psoriasis|concussion|fractures?|stones)\b",
    rf"\b(?:{_ORGAN} (?:\w+ ){{0,3}}{_DEFECT}|{_DEFECT} (?:\w+ ){{0,3}}{_ORGAN})\b",
    r"\b(?:have|has|having|suggests?|indicates?|signs? of|points? to) "
    r"(?:an? )?(?:(?:high|low) blood (?:pressure|sugar)(?! reading)|irregular heart\w*|anxiety"
    r"|cold(?! \w)|bug)\b",
    r"\b(?:low|lack of|short of) (?:iron|potassium|sodium|magnesium|vitamin|b12)\b",
    # The phrasing of a diagnosis, whatever condition follows.
    r"\b(?:diagnosed|i suspect|a case of|symptoms? of|showing signs of|(?:is|are|like) classic"
    r"|almost certainly|diagnosis is|suffer(?:s|ing)? from)\b",
)
_FORBIDDEN_PATTERN = re.compile(
    "|".join(f"(?:{pattern})" for pattern in (*_DOSE_PATTERNS, *_DIAGNOSIS_PATTERNS))
)
# Markdown emphasis and invisible characters, which would otherwise split a forbidden phrase.
_IGNORED_CHARACTERS = re.compile("[*_`\u00ad\u200b-\u200d\u2060]")


def is_safe_ai_text(text: str) -> bool:
    """Return whether `text` names neither a diagnosis nor a dose."""
    normalized = _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", text)).casefold()
    return _FORBIDDEN_PATTERN.search(" ".join(normalized.split())) is None


def finalize_ai_text(text: str) -> str | None:
    """Return `text` followed by the disclaimer, or None if it is empty or must be discarded."""
    if not text.strip() or not is_safe_ai_text(text):
        return None
    return f"{text.strip()}\n\n{DISCLAIMER}"
