"""Rule-based answers to manager chat questions, from the patient's own data only."""

from collections.abc import Callable

from ringwell.gateways.chat_facts import AlertFacts, ChatFacts, ReadingFacts
from ringwell.gateways.question_topics import Topic, detect_topics, list_named_alert_kinds
from ringwell.usual_sleep import USUAL_SLEEP_TOLERANCE_MINUTES
from ringwell.wording import format_duration, format_number

LOW_BATTERY_PERCENT = 20
BEATS = " beats a minute"
SYNC_ADVICE = "Check that the ring is charged, on your finger and near your phone."
UNHANDLED_ALERT_NOTICE = (
    "You also have an alert that your care team has not closed yet. You can find it under Alerts."
)
WITHDRAWN_ALERT_TEXT = "You changed or deleted that reading, so the alert no longer applies."
READING_TOPICS = frozenset({Topic.HEART_RATE, Topic.BLOOD_OXYGEN, Topic.OVERVIEW})

STATUS_SENTENCES = {
    "in_range": "That is within your alert limits.",
    "high": "That is above your alert limit.",
    "low": "That is below your alert limit.",
    "active": "You were active at the time, which raises it.",
}
ALERT_TEMPLATES = {
    "spo2_low": "Your ring read your blood oxygen under {limit}% at least three times in a row, "
    "starting {began}. The lowest reading was {value}%.",
    "hr_high": "Your resting heart rate stayed above {limit} for 10 minutes or more, "
    "starting {began}. It reached {value} beats a minute.",
    "hr_low": "Your heart rate stayed below {limit} for 10 minutes or more, "
    "starting {began}. It fell to {value} beats a minute.",
    "no_data": f"We received nothing new from your ring for a day or more. {SYNC_ADVICE}",
    "bp_high": "The blood pressure you measured {began} was {value}/{diastolic_value}, "
    "which is above the alert limit.",
    "glucose_low": "The blood glucose you measured {began} was below the alert limit.",
    "glucose_high": "The blood glucose you measured {began} was above the alert limit.",
}


def answer_question(question: str, facts: ChatFacts) -> str | None:
    """Return an answer to `question`, or None to hand it to staff."""
    topics = detect_topics(question)
    if Topic.ALERT in topics and facts.alert and not _matches_alert(question, facts.alert):
        return None
    paragraphs = [_DESCRIBERS[topic](facts) for topic in topics]
    # An in-range latest reading must not hide an earlier episode.
    if facts.has_unhandled_alert and READING_TOPICS.intersection(topics):
        paragraphs.append(UNHANDLED_ALERT_NOTICE)
    return "\n\n".join(paragraphs) or None


def _matches_alert(question: str, alert: AlertFacts) -> bool:
    return all(alert.kind.startswith(prefix) for prefix in list_named_alert_kinds(question))


def _describe_alert(facts: ChatFacts) -> str:
    alert = facts.alert
    if alert is None:
        return "You have not had any alerts."
    template = WITHDRAWN_ALERT_TEXT if alert.is_withdrawn else ALERT_TEMPLATES[alert.kind]
    cause = template.format(
        limit=alert.limit,
        began=alert.began,
        value=format_number(alert.value),
        diastolic_value=format_number(alert.diastolic_value or 0),
    )
    if not facts.is_alert_attached:
        cause = f"About your most recent alert: {cause[0].lower()}{cause[1:]}"
    if alert.later_reading is None:
        return cause
    unit = "%" if alert.kind == "spo2_low" else BEATS
    return f"{cause} {_describe_reading('reading', unit, alert.later_reading)}"


def _describe_reading(name: str, unit: str, reading: ReadingFacts | None) -> str:
    if reading is None:
        return f"I have no {name} readings from your ring yet."
    sentence = f"Your latest {name} was {format_number(reading.value)}{unit}, {reading.measured}."
    if not reading.is_from_today:
        return f"{sentence} There is none from today, so I can’t say how it is now."
    return f"{sentence} {STATUS_SENTENCES[reading.status]}"


def _describe_heart_rate(facts: ChatFacts) -> str:
    return _describe_reading("heart rate", BEATS, facts.heart_rate_bpm)


def _describe_blood_oxygen(facts: ChatFacts) -> str:
    return _describe_reading("blood oxygen", "%", facts.blood_oxygen_percent)


def _describe_sleep(facts: ChatFacts) -> str:
    night = facts.last_night
    if night is None:
        return (
            "I have no sleep data for last night. It appears when you wear your ring overnight "
            "and it syncs in the morning."
        )
    sentences = [
        f"You slept {format_duration(night.minutes_asleep)} last night, "
        f"between {night.fell_asleep} and {night.woke_up}."
    ]
    if night.usual_minutes_asleep is not None:
        difference = night.minutes_asleep - night.usual_minutes_asleep
        direction = "more" if difference > 0 else "less"
        sentences.append(
            "That is about your usual."
            if abs(difference) <= USUAL_SLEEP_TOLERANCE_MINUTES
            else f"That is {format_duration(abs(difference))} {direction} than your usual."
        )
    if night.deep_minutes:
        sentences.append(f"Deep sleep made up {format_duration(night.deep_minutes)}.")
    if night.awake_minutes:
        sentences.append(f"You were awake for {format_duration(night.awake_minutes)}.")
    return " ".join(sentences)


def _describe_ring(facts: ChatFacts) -> str:
    ring = facts.paired_ring
    if ring is None:
        return "No ring is paired with your account. You can pair one from the Home screen."
    if ring.last_synced is None:
        return f"Your ring is paired but has not synced yet. {SYNC_ADVICE}"
    sentences = [f"Your ring last synced {ring.last_synced}."]
    if not ring.is_sync_recent:
        sentences.append(f"That is a while ago. {SYNC_ADVICE}")
    elif not ring.has_recent_reading:
        sentences.append(f"It has sent no new readings for a while. {SYNC_ADVICE}")
    if ring.battery_percent is not None:
        advice = ", so please charge it" if ring.battery_percent <= LOW_BATTERY_PERCENT else ""
        sentences.append(f"Its battery was at {ring.battery_percent}%{advice}.")
    return " ".join(sentences)


def _describe_follow_up(facts: ChatFacts) -> str:
    if facts.next_follow_up is None:
        return "You have no follow-up planned. Write here if you would like one."
    return f"Your next follow-up is {facts.next_follow_up}. You can find it under Follow-ups."


def _describe_overview(facts: ChatFacts) -> str:
    describers = (_describe_heart_rate, _describe_blood_oxygen, _describe_sleep)
    return "\n\n".join(describe(facts) for describe in describers)


_DESCRIBERS: dict[Topic, Callable[[ChatFacts], str]] = {
    Topic.ALERT: _describe_alert,
    Topic.SLEEP: _describe_sleep,
    Topic.HEART_RATE: _describe_heart_rate,
    Topic.BLOOD_OXYGEN: _describe_blood_oxygen,
    Topic.FOLLOW_UP: _describe_follow_up,
    Topic.RING: _describe_ring,
    Topic.OVERVIEW: _describe_overview,
    Topic.THANKS: lambda _: "You’re welcome. Write here whenever you need us.",
    Topic.GREETING: lambda _: (
        "Hello. You can ask me about your sleep, your readings, your alerts or your ring. "
        "I pass anything else to your health manager."
    ),
}
