"""The messages are model-labelled and written the way patients type."""

import pytest

from ringwell.services.clinical_questions import ClinicalQuestion, detect_clinical_question
from ringwell.services.red_flags import RedFlag, build_emergency_advice, detect_red_flag

MESSAGES_BY_RED_FLAG = {
    RedFlag.CHEST_PAIN: [
        "chest pain",
        "i have chest pian since lunch",
        "my chets hurts real bad",
        "CHEST FEELS VERY TIGHT",
        "theres a presure in my chest",
        "think im having a hart atack",
        "feels like an elefant sitting on my chest",
        "pain going down my left arm",
        "chestpain again tonite",
        "crushing feeling and pain in my jaw",
        "heavy feeling under my ribs and cold sweat",
        "feels like someone is squeezing my heart",
        "sharp pain in the middle of my chest",
        "chest is on fire",
        "No fever but my chest is hurting",
        "never had chest pain like this",
        "I havent had chest pain this bad before",
        "ｃｈｅｓｔ ｐａｉｎ",
    ],
    RedFlag.BREATHLESSNESS: [
        "i cant breathe",
        "I can’t breath properly",
        "cant brethe",
        "cnt catch my breth",
        "very short of breath just sitting here",
        "having truble breathing",
        "woke up gaspping",
        "so breathles today",
        "im out of puff just talking",
        "breathing is realy shallow",
        "wheezing bad and inhaler isnt helping",
        "im so winded i cant finish a sentence",
        "sob on stairs and at rest",
        "no chest pain, but I can not get enough air",
        "my lips are turning blue",
    ],
    RedFlag.STROKE: [
        "my face is droping on one side",
        "speach is slured",
        "my right hand and leg stopped working",
        "dads speech is all slurry",
        "one side of my face has fallen",
        "my wifes mouth looks crooked and she talks funny",
        "half my face feels dead",
        "lost feeling in my left arm",
        "cant lift my right arm",
        "left side went numb all of a sudden",
        "am i having a strok",
        "my words are coming out wrong",
        "worst headache of my life",
    ],
    RedFlag.FAINTING: [
        "i fainted in the kitchen",
        "feinted this morning",
        "i went out cold in the bathroom",
        "went dizzy and woke up on the floor",
        "everything went black",
        "i past out for a minute",
        "blacked out when i stood up",
        "feel like im gonna faint",
        "my husband colapsed",
        "he is unconcious",
    ],
    RedFlag.OVERDOSE: [
        "i took too many pills",
        "took to much insulin by mistake",
        "i think i overdosed",
        "swalowed the whole bottle",
        "accidently took a double dose of warfarin",
        "took 20 sleeping tablets",
        "overdoze",
        "i doubled up on my heart pills by accident",
        "took loads of paracetamol",
        "took tonights pills and tomorrows too",
        "i took 3 times my dose",
    ],
    RedFlag.SELF_HARM: [
        "i want to kill myself",
        "i wanna die",
        "i wish i wasnt here",
        "dont want to be around anymore",
        "i dont see the point anymore",
        "i cant go on like this i want it to end",
        "feeling suicidel",
        "thinking about ending it all",
        "I don't want to live anymore",
        "they would be better off without me",
        "been thinking of hurting myslef",
    ],
}

ROUTINE_MESSAGES = [
    "How did I sleep?",
    "why did i get this alert",
    "No chest pain, just tired",
    "I am not short of breath",
    "I don't have any chest pain",
    "my chest doesn't hurt today",
    "No, I slept through.",
    "I painted the chest of drawers",
    "played chess, knee pain after",
    "my chest x-ray is on Friday",
    "my blood pressure was 130 over 80",
    "the breathing exercises help a lot",
    "I took all my pills today",
    "it took too much time to pair the ring",
    "the light on the ring is faint",
    "I cut myself shaving",
    "I can't go on holiday this year",
    "I took my pills twice a day as told",
    "I did not wake up at all last night",
    "my ring battery is about to die",
    "I can't talk right now, call tomorrow",
]


@pytest.mark.parametrize(
    ("text", "expected"),
    [(text, red_flag) for red_flag, texts in MESSAGES_BY_RED_FLAG.items() for text in texts],
)
def test_detects_red_flag(text, expected):
    assert detect_red_flag(text) is expected


@pytest.mark.parametrize("text", ROUTINE_MESSAGES)
def test_routine_message_has_no_red_flag(text):
    assert detect_red_flag(text) is None


@pytest.mark.parametrize("red_flag", RedFlag)
def test_advice_names_the_emergency_number(red_flag):
    assert "112 now" in build_emergency_advice(red_flag, "112")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("how much metformin should i take", ClinicalQuestion.DOSE),
        ("can I double my amlodipine?", ClinicalQuestion.DOSE),
        ("is 500mg too much", ClinicalQuestion.DOSE),
        ("shud i change my dosege", ClinicalQuestion.DOSE),
        ("can i stop taking the water pills", ClinicalQuestion.DOSE),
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
