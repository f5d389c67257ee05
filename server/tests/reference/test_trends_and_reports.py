"""Compares trends and reports of real recordings with statistics computed from their rows."""

from collections import defaultdict
from datetime import datetime, timedelta
from statistics import fmean
from zoneinfo import ZoneInfo

import pytest

from tests.reference.test_vitals_replay import START_DATE, load_recording, split_in_order
from tests.reports.support import (
    generate_reports,
    get_extremes,
    get_trend,
    list_reports,
    set_time_zone,
)
from tests.support.readings import RingClient

# Every row of the recordings starts and ends on a multiple of this.
SLOT = timedelta(seconds=30)
SLOTS_PER_MINUTE = 2


def upload_recording(client, file_name):
    ring, readings = RingClient(client), load_recording(file_name)
    for batch in split_in_order(readings):
        ring.upload_readings(batch)
    return readings


def list_slots(reading):
    start_at, end_at = (datetime.fromisoformat(reading[key]) for key in ("startAt", "endAt"))
    return [start_at + index * SLOT for index in range((end_at - start_at) // SLOT)]


def group_heart_rates(readings, zone):
    values_by_date = defaultdict(list)
    for reading in readings:
        if reading["kind"] == "hr":
            local_date = datetime.fromisoformat(reading["startAt"]).astimezone(zone).date()
            values_by_date[local_date.isoformat()].append(reading["value"])
    return values_by_date


def group_nights(readings, zone):
    """Return the minutes asleep in the longest period of each date, counted slot by slot."""
    periods = []
    for reading in readings:
        for slot in list_slots(reading) if reading["kind"] == "sleep" else []:
            if not periods or slot - periods[-1][-1][0] > timedelta(minutes=60):
                periods.append([])
            periods[-1].append((slot, reading["sleepStage"] != "awake"))
    nights = {}
    for period in sorted(periods, key=lambda slots: slots[-1][0] - slots[0][0]):
        local_date = (period[-1][0] + SLOT).astimezone(zone).date()
        nights[local_date.isoformat()] = [
            sum(is_asleep for _, is_asleep in period) / SLOTS_PER_MINUTE
        ]
    return nights


def count_covered_slots(readings, zone):
    counts = defaultdict(int)
    for slot in {slot for reading in readings for slot in list_slots(reading)}:
        counts[slot.astimezone(zone).date().isoformat()] += 1
    return counts


def select_period(values_by_date, period):
    return [value for day, value in values_by_date.items() if period["from"] <= day <= period["to"]]


def assert_statistics(stats, values_by_date, period):
    values = [value for day_values in select_period(values_by_date, period) for value in day_values]
    if values:
        expected = (min(values), fmean(values), max(values))
        assert get_extremes(stats) == pytest.approx(expected, abs=0.0051), period["from"]
    else:
        assert stats is None


@pytest.mark.parametrize("time_zone", ["UTC", "Asia/Kolkata"])
def test_a_month_of_trends_and_reports_matches_an_independent_calculation(client, time_zone):
    set_time_zone(client, time_zone)
    readings, zone = upload_recording(client, "fitbit_b_31_days.csv"), ZoneInfo(time_zone)
    expected = {"hr": group_heart_rates(readings, zone), "sleep": group_nights(readings, zone)}
    covered_slots = count_covered_slots(readings, zone)

    generate_reports()

    reports = list_reports(client)
    assert {report["period"] for report in reports} == {"day", "week", "month"}
    assert sum(report["hasEnoughData"] for report in reports) >= 31 + 4
    for report in reports:
        slot_count = sum(select_period(covered_slots, report))
        assert report["wearMinutes"] == slot_count // SLOTS_PER_MINUTE
        for kind, values_by_date in expected.items():
            trend = get_trend(client, kind, report["period"], report["from"])
            assert len(trend["points"]) <= 300
            assert_statistics(trend["stats"], values_by_date, report)
            if report["hasEnoughData"]:
                assert_statistics(report["stats"][kind], values_by_date, report)


def test_a_laboratory_night_is_453_minutes_in_its_trend_and_its_report(client):
    upload_recording(client, "walch_8686948_hypnogram.csv")

    generate_reports()

    assert get_trend(client, "sleep", "day", START_DATE.isoformat())["stats"]["avg"] == 453
    assert list_reports(client, "day")[0]["stats"]["sleep"]["avg"] == 453
