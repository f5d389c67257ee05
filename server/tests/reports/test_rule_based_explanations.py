from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from ringwell.gateways.ai import ReportFacts
from ringwell.gateways.rule_based_explanations import explain_report
from ringwell.measure_statistics import Change, MeasureStatistics
from ringwell.services.ai_text import is_safe_ai_text

MONDAY = date(2026, 1, 5)
FRIDAY = date(2026, 1, 9)
SUNDAY = date(2026, 1, 11)


def build_measure(minimum, average, maximum, previous_avg=None, change=None, count=7):
    return MeasureStatistics(minimum, average, maximum, FRIDAY, SUNDAY, count, previous_avg, change)


def explain_facts(period="week", blood_oxygen_low_limit=90, **measures):
    return explain_report(
        ReportFacts(period, MONDAY, SUNDAY, 45, 120, blood_oxygen_low_limit, **measures)
    )


def test_steady_heart_rate_is_compared_with_the_previous_week():
    assert explain_facts(heart_rate_bpm=build_measure(51, 70.5, 108, 70, Change.STEADY)) == (
        "Your heart rate averaged 71 beats a minute, about the same as the week before. "
        "It stayed between 51 and 108."
    )


def test_changed_average_states_the_difference():
    text = explain_facts(heart_rate_bpm=build_measure(51, 71, 108, 77, Change.LOWER))

    assert "6 beats lower than the week before" in text


def test_nothing_is_compared_without_a_previous_period():
    assert "before" not in explain_facts(heart_rate_bpm=build_measure(51, 71, 108))


def test_heart_rate_beyond_both_limits_names_both_days():
    text = explain_facts(heart_rate_bpm=build_measure(41, 71, 140))

    assert "rose to 140 on Sunday" in text
    assert "fell to 41 on Friday" in text


def test_oxygen_dip_in_a_month_names_the_date():
    text = explain_facts("month", blood_oxygen_percent=build_measure(87, 96, 99))

    assert "It dipped to 87% on 9 January, and that is worth raising" in text


def test_oxygen_inside_a_personal_limit_is_not_called_a_dip():
    text = explain_facts(blood_oxygen_low_limit=86, blood_oxygen_percent=build_measure(87, 91, 94))

    assert text == "Your blood oxygen averaged 91%. No reading was under 87%."


def test_sleep_states_the_change_and_the_shortest_night():
    assert explain_facts(
        sleep_minutes_per_night=build_measure(301, 414, 468, 394, Change.HIGHER)
    ) == (
        "You slept 6 hours 54 minutes a night on average, 20 minutes more than the week before. "
        "Your shortest night, 5 hours 1 minute, ended on Friday."
    )


def test_single_manual_reading_is_not_called_an_average():
    text = explain_facts(glucose=build_measure(6.1, 6.1, 6.1, count=1), glucose_unit="mmol/L")

    assert text == "Your one blood glucose reading was 6.1 mmol/L."


@st.composite
def generate_measure(draw):
    values = st.integers(20, 700)
    minimum, average, maximum = sorted(draw(st.tuples(values, values, values)))
    previous_avg = draw(st.none() | values)
    change = previous_avg and draw(st.sampled_from(Change))
    return build_measure(minimum, average, maximum, previous_avg, change, draw(st.integers(1, 3)))


@settings(max_examples=60)
@given(st.sampled_from(["day", "week", "month"]), generate_measure())
def test_every_explanation_passes_the_filter(period, measure):
    text = explain_facts(
        period,
        heart_rate_bpm=measure,
        blood_oxygen_percent=measure,
        sleep_minutes_per_night=measure,
        systolic_mmhg=measure,
        diastolic_mmhg=measure,
        glucose=measure,
        glucose_unit="mg/dL",
    )

    assert is_safe_ai_text(text)
