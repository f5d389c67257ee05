"""The AI text filter, on model-labelled sentences."""

import pytest

from ringwell.services.ai_text import DISCLAIMER, finalize_ai_text, is_safe_ai_text

ALLOWED_SENTENCES = [
    "Your heart rate averaged 71 beats a minute.",
    "Your blood oxygen dipped to 87% on Friday.",
    "You slept 7 hours 2 minutes, 20 minutes more than the week before.",
    "Your 5 blood pressure readings averaged 132/84.",
    "Your blood pressure was higher than last week.",
    "Your one blood glucose reading was 110 mg/dL.",
    "Your glucose averaged 6.1 mmol/L.",
    "That is 126 milligrams per decilitre.",
    "This is not a diagnosis.",
    "Only a doctor can diagnose the cause.",
    "Please ask your doctor about your dose.",
    "Keep taking your medicines as your doctor prescribed.",
    "That is worth raising with your health manager.",
    "Take a short walk after lunch.",
    "Take a few slow breaths and check again.",
    "Take one minute to sit still.",
    "There was a drop in your heart rate overnight.",
    "A glass of water by the bed can help.",
    "Your ring measures once every 5 minutes.",
    "Check your blood pressure twice a day.",
    "You had two short nights this week.",
    "Your readings were steady, with no large changes.",
    "Cold hands can make the oxygen reading look low.",
    "If you have chest pain or feel breathless, call for help now.",
    "You spent 1 hour 28 minutes in deep sleep.",
    "Try going to bed at the same time each night.",
    "Your lowest pulse was 52, at 3 am.",
    "You have a high blood pressure reading from Monday.",
    "You have my sympathy after such a short night.",
    "Take another reading in five minutes.",
    "You had a few drops in oxygen overnight.",
    "Your heart works harder when you climb stairs.",
    "Bring a list of your tablets to your appointment.",
    "You walked about 4,000 steps.",
    "Your blood oxygen was mostly in the mid-90s.",
    "Your heart rate slows while you sleep, so a low of 51 overnight is not surprising.",
    "Put your ring on before bed tonight, and I can tell you about your sleep in the morning.",
    "A loose ring or cold fingers can sometimes affect the reading.",
    "You fell asleep at 11:05 p.m. and woke at 6:15 a.m.",
]
DOSE_SENTENCES = [
    "Take 5 mg of amlodipine.",
    "Take 500mg with food.",
    "Try 2.5 MG at night.",
    "Use 0,25 mg in the morning.",
    "Take five milligrams before bed.",
    "Twenty-five milligrams should be enough.",
    "Take five hundred milligrams.",
    "Take two tablets after breakfast.",
    "Take half a tablet tonight.",
    "Take ½ tablet tonight.",
    "Have one extra water pill today.",
    "Use two puffs of your inhaler.",
    "Inject ten units before dinner.",
    "Add 4 IU at bedtime.",
    "Take 50 µg each morning.",
    "Drink 10 ml of the syrup.",
    "A teaspoon of cough syrup will help.",
    "Double your dose tomorrow.",
    "You could halve the evening dose.",
    "Skip your next dose.",
    "Stop taking your metoprolol.",
    "Consider increasing your insulin.",
    "Take an aspirin.",
    "Take it twice a day.",
    "Use ibuprofen every six hours.",
    "Lisinopril 10 would suit you.",
    "Take two at bedtime.",
    "Set the oxygen to 2 litres a minute.",
    "You can safely come off your statin.",
    "Hold the warfarin for two days.",
    "Skip tonight’s dose.",
    "Take another one if it does not settle.",
    "Take a couple of ibuprofen.",
    "Use your inhaler more often.",
    "Take **5** mg now.",
    "Take ５ ｍｇ now.",
    "Take 5\nmg now.",
    "Go up to 20 from tomorrow.",
    "Have the little white one at night instead of the morning.",
    "Break it in half from now on.",
    "Try some magnesium before bed.",
    "Because your heart rate is under 50, do not have it this morning.",
    "Keep on 5 until your next appointment.",
]
DIAGNOSIS_SENTENCES = [
    "You have hypertension.",
    "You probably have high blood pressure.",
    "These dips suggest sleep apnea.",
    "This may be sleep apnoea.",
    "This looks like atrial fibrillation.",
    "It could be AFib.",
    "Your pulse shows tachycardia.",
    "You were bradycardic overnight.",
    "That is an arrhythmia.",
    "This points to an irregular heartbeat.",
    "You may be in early heart failure.",
    "Your COPD is getting worse.",
    "These readings mean type 2 diabetes.",
    "You are prediabetic.",
    "That was hypoglycaemia.",
    "The dips are nocturnal hypoxemia.",
    "You might be anaemic.",
    "It sounds like bronchitis.",
    "You could have a chest infection.",
    "You suffer from insomnia.",
    "This is typical of coronary artery disease.",
    "You may have had a stroke.",
    "It may be an overactive thyroid.",
    "The cause is a leaky heart valve.",
    "Your arteries are likely blocked.",
    "It is likely acid reflux.",
    "I suspect long QT.",
    "You do not have pneumonia.",
    "You have hyper\u200btension.",
    "Your heart is out of rhythm.",
    "It seems you stop breathing for short spells while you sleep.",
    "You are holding on to water.",
    "It is nothing serious, just stress.",
    "Your body is no longer handling sugar properly.",
    "You have C.O.P.D.",
    "Usted tiene presión alta.",
    "您有高血压。",
]


@pytest.mark.parametrize("sentence", ALLOWED_SENTENCES)
def test_filter_passes_a_sentence_without_diagnosis_or_dose(sentence):
    assert is_safe_ai_text(sentence)


@pytest.mark.parametrize("sentence", DOSE_SENTENCES)
def test_filter_rejects_a_dose(sentence):
    assert not is_safe_ai_text(sentence)


@pytest.mark.parametrize("sentence", DIAGNOSIS_SENTENCES)
def test_filter_rejects_a_diagnosis(sentence):
    assert not is_safe_ai_text(sentence)


def test_filter_rejects_a_word_that_no_rule_names():
    assert not is_safe_ai_text("Your readings suggest zorblax.")


def test_safe_text_ends_with_the_disclaimer():
    assert finalize_ai_text(" You slept well.\n") == f"You slept well.\n\n{DISCLAIMER}"


def test_one_forbidden_sentence_discards_the_whole_text():
    assert finalize_ai_text("You slept well. Take two tablets. Keep walking.") is None


def test_blank_text_is_discarded():
    assert finalize_ai_text(" \n") is None
