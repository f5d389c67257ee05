from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from ringwell.services.working_hours import WorkingHours

NEW_YORK = ZoneInfo("America/New_York")
WORKING_HOURS = WorkingHours(NEW_YORK, frozenset({1, 2, 3, 4, 5}), start_hour=8, end_hour=20)


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=NEW_YORK)


@pytest.mark.parametrize(
    ("sent_at", "expected"),
    [
        pytest.param("2026-03-03 07:00", "2026-03-03 19:00", id="same working day"),
        pytest.param("2026-03-03 22:00", "2026-03-04 10:00", id="overnight"),
        pytest.param("2026-03-03 14:00", "2026-03-04 09:00", id="deadline outside a shift"),
        pytest.param("2026-02-27 23:00", "2026-03-02 11:00", id="Friday night"),
        pytest.param("2026-03-07 10:00", "2026-03-09 12:00", id="weekend with a clock change"),
    ],
)
def test_reply_deadline_counts_twelve_hours_of_working_days(sent_at, expected):
    deadline = WORKING_HOURS.compute_reply_deadline(parse_local_time(sent_at))

    assert deadline == parse_local_time(expected)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2026-03-03 07:59", False),
        ("2026-03-03 08:00", True),
        ("2026-03-03 20:00", False),
        ("2026-03-07 12:00", False),
    ],
)
def test_staff_are_on_duty_only_during_a_shift(now, expected):
    assert WORKING_HOURS.is_on_duty(parse_local_time(now)) is expected
