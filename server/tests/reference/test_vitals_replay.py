"""Replays the recordings in `$REFERENCE_DATA_DIR/vitals` through the API."""

import csv
from collections import Counter
from datetime import timedelta
from random import Random

import pytest

from ringwell.clock import get_now
from ringwell.local_time import get_day_start
from ringwell.models.alert import AlertEpisode
from ringwell.schemas.readings import MAX_BATCH_SIZE
from ringwell.services.sleep import list_sleep_periods
from tests.support.database import count_rows
from tests.support.readings import RingClient, build_reading
from tests.support.reference_data import get_reference_directory

START_DATE = get_now().date() - timedelta(days=40)


def load_recording(file_name):
    start_at = get_day_start(START_DATE, "UTC")
    path = get_reference_directory("vitals") / file_name
    with path.open(newline="") as stream:
        return [
            build_reading(
                row["kind"],
                float(row["value"]),
                start_at + timedelta(seconds=float(row["start_offset_s"])),
                start_at + timedelta(seconds=float(row["end_offset_s"])),
                sleepStage=row["sleep_stage"] or None,
            )
            for row in csv.DictReader(stream)
        ]


def split_in_order(readings):
    indexes = range(0, len(readings), MAX_BATCH_SIZE)
    return [readings[index : index + MAX_BATCH_SIZE] for index in indexes]


def split_reversed(readings):
    return split_in_order(readings[::-1])


def split_randomly(readings):
    random = Random(1)
    max_size = min(MAX_BATCH_SIZE, len(readings) // 10)
    batches, index = [], 0
    while index < len(readings):
        batches.append(readings[index : index + random.randint(1, max_size)])
        index += len(batches[-1])
    return batches


@pytest.fixture
def ring(client):
    return RingClient(client)


@pytest.fixture(params=[split_in_order, split_reversed, split_randomly])
def replay_recording(request, ring):
    """Return a function that uploads a recording and returns the number of dropped readings."""

    def upload_recording(file_name):
        readings = load_recording(file_name)
        totals = Counter()
        for batch in request.param(readings):
            result = ring.upload_readings(batch)
            totals.update(stored=result["storedCount"], dropped=result["droppedCount"])
        assert totals.total() == len(readings)
        return totals["dropped"]

    return upload_recording


def list_all_sleep_periods(patient):
    return list_sleep_periods(patient.id, "UTC", START_DATE, get_now().date())


def test_a_normal_recording_raises_no_alert_and_drops_one_reading(ring, replay_recording):
    dropped_count = replay_recording("mimic_s00001_normal_32h.csv")

    assert (dropped_count, ring.list_alerts()) == (1, [])


def test_a_dip_of_two_readings_raises_no_alert(ring, replay_recording):
    replay_recording("bidmc_22_brief_dip.csv")

    assert ring.list_alerts() == []


def test_sustained_low_oxygen_raises_one_alert(ring, replay_recording):
    replay_recording("bidmc_32_low_spo2.csv")

    assert [(alert["kind"], alert["value"]) for alert in ring.list_alerts()] == [("spo2_low", 83)]
    assert (count_rows(AlertEpisode), ring.count_notifications()) == (1, 1)


def test_a_month_has_nine_high_heart_rate_episodes_and_31_sleep_periods(
    patient, ring, replay_recording
):
    replay_recording("fitbit_b_31_days.csv")

    assert [alert["kind"] for alert in ring.list_alerts()] == ["hr_high"]
    assert (count_rows(AlertEpisode), len(list_all_sleep_periods(patient))) == (9, 31)


def test_a_laboratory_night_has_its_scored_stage_totals(patient, replay_recording):
    replay_recording("walch_8686948_hypnogram.csv")

    (night,) = list_all_sleep_periods(patient)
    assert night.stage_minutes == {"light": 288, "deep": 85.5, "rem": 79.5, "awake": 24.5}
    assert night.minutes_asleep == 453
