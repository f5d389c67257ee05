from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ringwell.models.reading import SleepStage
from ringwell.services.sleep import SleepSegment, build_sleep_periods, list_sleep_periods
from tests.support.readings import HOUR, MINUTE, NOW, build_sleep


def build_segment(start_minute, minute_count, stage=SleepStage.LIGHT):
    start_at = NOW + start_minute * MINUTE
    return SleepSegment(stage, start_at, start_at + minute_count * MINUTE)


segments_strategy = st.lists(
    st.builds(build_segment, st.integers(0, 900), st.integers(1, 120), st.sampled_from(SleepStage))
)


@pytest.mark.parametrize(("gap_minutes", "expected_count"), [(59, 1), (60, 2)])
def test_segments_less_than_an_hour_apart_form_one_period(gap_minutes, expected_count):
    segments = [build_segment(0, 30), build_segment(30 + gap_minutes, 30)]

    assert len(build_sleep_periods(segments, "UTC")) == expected_count


@given(segments_strategy)
def test_each_recorded_minute_is_counted_once(segments):
    recorded_minutes = {
        segment.start_at + index * MINUTE
        for segment in segments
        for index in range((segment.end_at - segment.start_at) // MINUTE)
    }

    periods = build_sleep_periods(segments, "UTC")

    assert sum(sum(period.stage_minutes.values()) for period in periods) == len(recorded_minutes)


@given(segments_strategy)
def test_periods_do_not_depend_on_the_order_of_segments(segments):
    assert build_sleep_periods(segments, "UTC") == build_sleep_periods(segments[::-1], "UTC")


def test_a_period_that_crosses_midnight_belongs_only_to_the_day_it_ends(patient, ring):
    midnight = NOW - 14 * HOUR
    ring.upload_readings(
        [
            build_sleep("light", midnight - 2 * HOUR, midnight - 10 * MINUTE),
            build_sleep("deep", midnight + 10 * MINUTE, midnight + 6 * HOUR),
        ]
    )

    assert list_sleep_periods(patient.id, "UTC", date(2026, 3, 9), date(2026, 3, 9)) == []
    (period,) = list_sleep_periods(patient.id, "UTC", date(2026, 3, 10), date(2026, 3, 10))
    assert period.minutes_asleep == 460
