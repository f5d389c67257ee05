"""Active ingredients without their salts, so that two products can be compared."""

import re

_SEPARATOR = re.compile(r"/|\+|;|&|\band\b|\bwith\b")
_PARENTHESES = re.compile(r"\(.*?\)")
_WORD = re.compile(r"[^\W\d_][\w-]*")

# Salts, esters, hydrates and qualifiers that follow the name of the active moiety.
_MODIFIERS = frozenset(
    """
    acetate acetonide anhydrous aspartate axetil benzoate besilate besylate bisulfate bitartrate
    bromide butyrate calcium carbonate chloride cilexetil citrate cypionate diacetate dibasic
    dihydrate dihydrochloride dimesylate dinitrate dipivoxil dipotassium dipropionate disodium
    enanthate erbumine etabonate etexilate form fumarate furoate gluconate hcl hemifumarate
    hemihydrate hemi-pentahydrate heptahydrate hyclate hydrate hydrobromide hydrochloride
    hydroxide lactate magnesium malate maleate mandelate medoxomil mesylate mofetil monobasic
    monohydrate mononitrate nitrate olamine oxalate oxide pamoate phosphate potassium probutate
    propanediol propionate sodium succinate sulfate tartrate tosylate trifenatate trihydrate
    tromethamine unspecified valerate xinafoate zinc
    """.split()  # noqa: SIM905
)
_SYNONYMS = {
    "acetylsalicylic acid": "aspirin",
    "divalproex": "valproic acid",
    "hctz": "hydrochlorothiazide",
    "paracetamol": "acetaminophen",
    "salbutamol": "albuterol",
    "valproate": "valproic acid",
}


def parse_active_ingredients(generic_name: str) -> list[str]:
    """Return the distinct active moieties in `generic_name`, in order.

    "losartan potassium / hydrochlorothiazide" gives ["losartan", "hydrochlorothiazide"].
    """
    substances = _SEPARATOR.split(_PARENTHESES.sub(" ", generic_name.casefold()))
    moieties = (_remove_modifiers(substance) for substance in substances)
    return list(dict.fromkeys(moiety for moiety in moieties if moiety))


def _remove_modifiers(substance: str) -> str:
    words = _WORD.findall(substance)
    # Sodium is the counter-ion in "sodium fluoride", and the name of nothing on its own.
    kept_count = 2 if words[:1] == ["sodium"] else 1
    moiety = " ".join(
        words[:kept_count] + [word for word in words[kept_count:] if word not in _MODIFIERS]
    )
    return _SYNONYMS.get(moiety, moiety)
