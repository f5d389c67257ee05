import pytest

from dev.seeds.vitals import seed_low_oxygen_alert, seed_readings
from ringwell.extensions import db
from tests.support.clients import create_client
from tests.support.database import count_statements
from tests.support.readings import HOUR, MINUTE, NOW, RingClient, build_reading, build_sleep

MIDNIGHT = NOW - 14 * HOUR


def test_a_new_patient_has_no_values(client):
    home = client.get("/home").json

    assert (home["creditBalance"], home["openAlerts"]) == (100, [])
    assert not any(home["vitals"].values())


@pytest.mark.parametrize(
    ("reading", "expected_status"),
    [
        (build_reading("hr", 120, NOW), "in_range"),
        (build_reading("hr", 121, NOW), "high"),
        (build_reading("hr", 121, NOW, isActive=True), "active"),
        (build_reading("hr", 44, NOW), "low"),
        (build_reading("spo2", 90, NOW), "in_range"),
        (build_reading("spo2", 89, NOW), "low"),
    ],
)
def test_the_latest_value_has_a_status(ring, reading, expected_status):
    ring.upload_readings([reading])

    assert ring.get_vitals()[reading["kind"]]["status"] == expected_status


def test_a_reading_from_the_future_is_never_the_latest(ring):
    ring.upload_series("hr", [72, 99], NOW, interval=2 * HOUR)

    assert ring.get_vitals()["hr"]["value"] == 72


def test_the_latest_value_is_the_newest_across_rings(client, ring):
    ring.upload_series("hr", [72], NOW)
    RingClient(client, "new-ring").upload_series("hr", [99], NOW - HOUR)

    assert ring.get_vitals()["hr"]["value"] == 72


def test_the_sparkline_keeps_gaps_and_an_oxygen_dip(ring):
    ring.upload_series("spo2", [97, 88, 97], NOW - 3 * HOUR)
    ring.upload_series("spo2", [96], NOW - MINUTE)

    assert ring.get_vitals()["spo2"]["sparkline"] == [None] * 21 + [88, None, 96]


def test_last_night_excludes_time_awake_and_naps(ring):
    ring.upload_readings(
        [
            build_sleep("light", MIDNIGHT - 90 * MINUTE, MIDNIGHT + 2 * HOUR),
            build_sleep("awake", MIDNIGHT + 2 * HOUR, MIDNIGHT + 150 * MINUTE),
            build_sleep("deep", MIDNIGHT + 150 * MINUTE, MIDNIGHT + 390 * MINUTE),
            build_sleep("light", MIDNIGHT + 13 * HOUR, MIDNIGHT + 13 * HOUR + 40 * MINUTE),
        ]
    )

    vitals = ring.get_vitals()

    assert vitals["lastNight"]["minutesAsleep"] == 450
    assert vitals["lastNight"]["stageMinutes"] == {"awake": 30, "light": 210, "deep": 240, "rem": 0}
    assert [nap["minutesAsleep"] for nap in vitals["naps"]] == [40]


def test_last_night_does_not_include_the_end_of_the_previous_night(patient, time_machine):
    time_machine.move_to(MIDNIGHT + 8 * HOUR + 25 * MINUTE)
    ring = RingClient(create_client(patient))
    ring.upload_readings(
        [
            build_sleep("light", MIDNIGHT - 25 * HOUR, MIDNIGHT - 16 * HOUR + 40 * MINUTE),
            build_sleep("light", MIDNIGHT - 30 * MINUTE, MIDNIGHT + 8 * HOUR + 16 * MINUTE),
        ]
    )

    assert ring.get_vitals()["lastNight"]["minutesAsleep"] == 8 * 60 + 46


@pytest.mark.parametrize(("time_zone", "is_today"), [("UTC", True), ("Pacific/Auckland", False)])
def test_last_night_follows_the_patients_time_zone(patient, ring, time_zone, is_today):
    patient.time_zone = time_zone
    db.session.commit()

    ring.upload_readings([build_sleep("light", MIDNIGHT, MIDNIGHT + 7 * HOUR)])

    assert (ring.get_vitals()["lastNight"] is not None) == is_today


def test_the_seeds_populate_home_and_raise_only_the_oxygen_alert(client, patient):
    seed_readings(patient)
    seed_low_oxygen_alert(patient)

    home = client.get("/home").json

    assert [(alert["kind"], alert["value"]) for alert in home["openAlerts"]] == [("spo2_low", 87)]
    assert home["vitals"]["hr"]["at"] > (NOW - HOUR).isoformat()


def test_home_and_the_sleep_trend_agree_on_usual_sleep(client, patient):
    seed_readings(patient)

    usual_sleep = client.get("/home").json["vitals"]["usualSleep"]

    assert 5 * 60 < usual_sleep["min"] < usual_sleep["max"] < 9 * 60
    assert client.get("/trends?kind=sleep&range=day").json["usualRange"] == usual_sleep


def test_the_statement_count_does_not_grow_with_history(client, ring):
    initial_count = count_statements(client, "/home")

    ring.upload_series("hr", [72] * 500, NOW - 500 * HOUR, HOUR)

    assert count_statements(client, "/home") == initial_count
