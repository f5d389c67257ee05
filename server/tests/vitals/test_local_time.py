from datetime import UTC, date, datetime, time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ringwell.local_time import get_day_bounds, get_local_date, get_local_instant
from tests.support.readings import HOUR

TIME_ZONES = ["America/New_York", "America/Santiago", "Asia/Kathmandu", "Australia/Lord_Howe"]


def test_an_evening_in_utc_is_the_next_day_in_shanghai():
    instant = datetime(2026, 3, 1, 16, 30, tzinfo=UTC)

    assert get_local_date(instant, "Asia/Shanghai") == date(2026, 3, 2)


@pytest.mark.parametrize(
    ("local_date", "expected_hours"), [(date(2026, 3, 8), 23), (date(2026, 11, 1), 25)]
)
def test_a_day_with_a_clock_change_is_not_24_hours(local_date, expected_hours):
    start_at, end_at = get_day_bounds(local_date, local_date, "America/New_York")

    assert end_at - start_at == expected_hours * HOUR


def test_a_skipped_time_moves_forward():
    instant = get_local_instant(date(2026, 3, 8), time(2, 30), "America/New_York")

    assert instant == datetime(2026, 3, 8, 7, 30, tzinfo=UTC)


@given(st.integers(1_700_000_000, 1_900_000_000), st.sampled_from(TIME_ZONES))
def test_an_instant_lies_within_the_bounds_of_its_local_date(timestamp, time_zone):
    instant = datetime.fromtimestamp(timestamp, UTC)
    local_date = get_local_date(instant, time_zone)

    start_at, end_at = get_day_bounds(local_date, local_date, time_zone)

    assert start_at <= instant < end_at
