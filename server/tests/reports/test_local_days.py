"""Trends and reports follow the patient's calendar, whatever the length of a day."""

from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ringwell.calendar_periods import PeriodKind, get_period
from tests.factories.accounts import ShareGrantFactory
from tests.reports.support import (
    generate_reports,
    get_trend,
    list_reports,
    parse_instant,
    set_time_zone,
)
from tests.support.clients import create_client
from tests.support.readings import HOUR, RingClient, build_sleep

DAYS_OF_UNUSUAL_BOUNDS = [
    pytest.param("America/New_York", "2026-03-08T00:00-05:00", 23, id="23-hour day"),
    pytest.param("America/New_York", "2025-11-02T00:00-04:00", 25, id="25-hour day"),
    pytest.param("Asia/Kolkata", "2026-03-05T00:00+05:30", 24, id="half-hour zone"),
]


def upload_sleep(ring, *segments):
    ring.upload_readings(
        [
            build_sleep(stage, parse_instant(f"2026-03-{start}"), parse_instant(f"2026-03-{end}"))
            for stage, start, end in segments
        ]
    )


def upload_day_with_margins(ring, midnight, hour_count):
    """Upload 70 every five minutes through the day, and 100 in the hours before and after it."""
    values = [100] * 12 + [70] * 12 * hour_count + [100] * 12
    ring.upload_series("hr", values, parse_instant(midnight) - HOUR)


@pytest.mark.parametrize(("time_zone", "midnight", "hour_count"), DAYS_OF_UNUSUAL_BOUNDS)
def test_a_day_trend_covers_exactly_the_local_day(client, ring, time_zone, midnight, hour_count):
    set_time_zone(client, time_zone)
    upload_day_with_margins(ring, midnight, hour_count)

    trend = get_trend(client, "hr", "day", midnight[:10])

    assert (trend["stats"]["max"], trend["stats"]["count"]) == (70, 12 * hour_count)
    assert len(trend["points"]) == 4 * hour_count


@pytest.mark.parametrize(("time_zone", "midnight", "hour_count"), DAYS_OF_UNUSUAL_BOUNDS)
def test_a_daily_report_covers_exactly_the_local_day(client, ring, time_zone, midnight, hour_count):
    set_time_zone(client, time_zone)
    upload_day_with_margins(ring, midnight, hour_count)

    generate_reports()

    (report,) = [item for item in list_reports(client, "day") if item["to"] == midnight[:10]]
    assert (report["stats"]["hr"]["max"], report["wearMinutes"]) == (70, 60 * hour_count)


def test_a_viewer_in_london_sees_a_shanghai_reading_on_its_shanghai_date(client, patient, ring):
    set_time_zone(client, "Asia/Shanghai")
    ring.upload_series("hr", [70], parse_instant("2026-03-01T16:30"))
    grant = ShareGrantFactory(owner=patient, viewer__time_zone="Europe/London")
    viewer_client, path_prefix = create_client(grant.viewer), f"/shared-patients/{patient.id}"

    point_counts = [
        len(get_trend(viewer_client, "hr", "day", day, path_prefix)["points"])
        for day in ("2026-03-01", "2026-03-02")
    ]

    assert point_counts == [0, 1]


def test_last_night_excludes_the_end_of_the_night_before(patient, time_machine):
    time_machine.move_to(parse_instant("2026-03-09T08:25"), tick=False)
    client = create_client(patient)
    upload_sleep(
        RingClient(client), ("light", "07T23:00", "08T08:40"), ("light", "08T23:30", "09T08:16")
    )

    assert get_trend(client, "sleep", "day")["stats"]["avg"] == 8 * 60 + 46


def test_a_nap_is_listed_apart_from_the_night(client, ring):
    upload_sleep(
        ring,
        ("light", "07T22:30", "08T02:00"),
        ("awake", "08T02:00", "08T02:30"),
        ("deep", "08T02:30", "08T06:30"),
        ("light", "08T13:00", "08T13:40"),
    )

    trend = get_trend(client, "sleep", "day", "2026-03-08")

    assert trend["stats"]["avg"] == 7 * 60 + 30
    periods = [(period["isNap"], period["minutesAsleep"]) for period in trend["sleepPeriods"]]
    assert periods == [(False, 450), (True, 40)]


def test_report_sleep_statistics_are_minutes_per_night_without_naps(client, ring):
    upload_sleep(
        ring,
        ("light", "06T23:00", "07T05:00"),
        ("light", "07T22:00", "08T06:00"),
        ("light", "08T13:00", "08T13:40"),
    )

    generate_reports()

    sleep = list_reports(client, "week")[0]["stats"]["sleep"]
    assert (sleep["min"], sleep["avg"], sleep["max"], sleep["count"]) == (360, 420, 480, 2)


@given(st.sampled_from(PeriodKind), st.dates(date(2000, 2, 1), date(2099, 12, 1)))
def test_periods_tile_the_calendar(kind, local_date):
    period = get_period(kind, local_date)

    assert local_date in period.dates
    assert period.previous.last_date + timedelta(days=1) == period.first_date
