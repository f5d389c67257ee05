"""Rule-based report explanations: one paragraph for each measure that has data."""

from datetime import date

from ringwell.gateways.ai import ReportFacts
from ringwell.measure_statistics import Change, MeasureStatistics
from ringwell.wording import format_count, format_duration, format_number, round_half_up

SHORT_SLEEP_MINUTES = 6 * 60

FOLLOW_UP_ADVICE = "that is worth raising with your health manager."


def explain_report(facts: ReportFacts) -> str:
    paragraphs = [
        _describe_heart_rate(facts),
        _describe_blood_oxygen(facts),
        _describe_sleep(facts),
        _describe_blood_pressure(facts),
        _describe_glucose(facts),
    ]
    return "\n\n".join(" ".join(filter(None, sentences)) for sentences in paragraphs if sentences)


def _describe_heart_rate(facts: ReportFacts) -> list[str]:
    heart_rate = facts.heart_rate_bpm
    if heart_rate is None:
        return []
    comparison = _compare_averages(facts, heart_rate, "beat")
    sentences = [
        f"Your heart rate averaged {format_number(heart_rate.avg)} beats a minute{comparison}."
    ]
    if heart_rate.max > facts.heart_rate_high_limit:
        sentences.append(
            f"It rose to {format_number(heart_rate.max)}{_format_day(facts, heart_rate.max_date)}. "
            f"Activity can do that; if you were resting, {FOLLOW_UP_ADVICE}"
        )
    if heart_rate.min < facts.heart_rate_low_limit:
        sentences.append(
            f"It fell to {format_number(heart_rate.min)}{_format_day(facts, heart_rate.min_date)}, "
            f"and {FOLLOW_UP_ADVICE}"
        )
    if len(sentences) == 1 and heart_rate.min < heart_rate.max:
        sentences.append(
            f"It stayed between {format_number(heart_rate.min)} "
            f"and {format_number(heart_rate.max)}."
        )
    return sentences


def _describe_blood_oxygen(facts: ReportFacts) -> list[str]:
    oxygen = facts.blood_oxygen_percent
    if oxygen is None:
        return []
    comparison = _compare_averages(facts, oxygen, "point")
    lowest = f"{format_number(oxygen.min)}%"
    return [
        f"Your blood oxygen averaged {format_number(oxygen.avg)}%{comparison}.",
        f"It dipped to {lowest}{_format_day(facts, oxygen.min_date)}, and {FOLLOW_UP_ADVICE}"
        if oxygen.min < facts.blood_oxygen_low_limit
        else f"No reading was under {lowest}.",
    ]


def _describe_sleep(facts: ReportFacts) -> list[str]:
    sleep = facts.sleep_minutes_per_night
    if sleep is None:
        return []
    comparison = ""
    if sleep.previous_avg is not None:
        difference = round_half_up(sleep.avg) - round_half_up(sleep.previous_avg)
        previous_period = (
            "the night before" if facts.period == "day" else _format_previous_period(facts)
        )
        if sleep.change == Change.STEADY:
            comparison = f", about the same as {previous_period}"
        else:
            direction = "more" if difference > 0 else "less"
            comparison = f", {format_duration(abs(difference))} {direction} than {previous_period}"

    if sleep.count == 1:
        night = "" if facts.period == "day" else " on the one night recorded"
        return [f"You slept {format_duration(sleep.avg)}{night}{comparison}."]
    sentences = [f"You slept {format_duration(sleep.avg)} a night on average{comparison}."]
    if sleep.min < SHORT_SLEEP_MINUTES:
        sentences.append(
            f"Your shortest night, {format_duration(sleep.min)}, "
            f"ended{_format_day(facts, sleep.min_date)}."
        )
    return sentences


def _describe_blood_pressure(facts: ReportFacts) -> list[str]:
    systolic, diastolic = facts.systolic_mmhg, facts.diastolic_mmhg
    if systolic is None or diastolic is None:
        return []
    average = f"{format_number(systolic.avg)}/{format_number(diastolic.avg)}"
    sentences = [_describe_manual_average("blood pressure", systolic.count, average)]
    if systolic.previous_avg is not None and diastolic.previous_avg is not None:
        previous = f"{format_number(systolic.previous_avg)}/{format_number(diastolic.previous_avg)}"
        sentences.append(f"The average was {previous} {_format_previous_period(facts)}.")
    if systolic.count > 1:
        sentences.append(
            f"The highest top number was {format_number(systolic.max)}"
            f"{_format_day(facts, systolic.max_date)}."
        )
    return sentences


def _describe_glucose(facts: ReportFacts) -> list[str]:
    glucose = facts.glucose
    if glucose is None:
        return []
    decimal_places = 1 if facts.glucose_unit == "mmol/L" else 0
    average = f"{format_number(glucose.avg, decimal_places)} {facts.glucose_unit}"
    sentences = [_describe_manual_average("blood glucose", glucose.count, average)]
    if glucose.previous_avg is not None:
        previous = format_number(glucose.previous_avg, decimal_places)
        sentences.append(f"The average was {previous} {_format_previous_period(facts)}.")
    if glucose.min < glucose.max:
        sentences.append(
            f"Your readings ranged from {format_number(glucose.min, decimal_places)} "
            f"to {format_number(glucose.max, decimal_places)}."
        )
    return sentences


def _describe_manual_average(measure_name: str, reading_count: int, average: str) -> str:
    if reading_count == 1:
        return f"Your one {measure_name} reading was {average}."
    return f"Your {reading_count} {measure_name} readings averaged {average}."


def _compare_averages(facts: ReportFacts, measure: MeasureStatistics, unit: str) -> str:
    """Return a clause that compares the rounded averages, or "" without a previous period."""
    if measure.previous_avg is None:
        return ""
    if measure.change == Change.STEADY:
        return f", about the same as {_format_previous_period(facts)}"
    difference = abs(round_half_up(measure.avg) - round_half_up(measure.previous_avg))
    return (
        f", {format_count(difference, unit)} {measure.change} than {_format_previous_period(facts)}"
    )


def _format_previous_period(facts: ReportFacts) -> str:
    return f"the {facts.period} before"


def _format_day(facts: ReportFacts, day: date) -> str:
    """Return " on Friday" or " on 8 January", or "" in a daily report."""
    if facts.period == "day":
        return ""
    return f" on {day:%A}" if facts.period == "week" else f" on {day.day} {day:%B}"
