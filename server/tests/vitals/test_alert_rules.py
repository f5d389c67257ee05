from datetime import timedelta

import pytest

from ringwell.extensions import db
from ringwell.services.alert_limits import set_alert_limits
from tests.factories.accounts import StaffMemberFactory
from tests.support.readings import HOUR, MINUTE, NOW, RingClient, build_reading, build_series

SECOND = timedelta(seconds=1)


def list_alert_kinds(ring):
    return [alert["kind"] for alert in ring.list_alerts()]


@pytest.mark.parametrize(
    ("kind", "values", "interval", "expected_kinds"),
    [
        ("hr", [121, 121, 121], 5 * MINUTE, ["hr_high"]),
        ("hr", [121, 121, 121], 6 * MINUTE, ["hr_high"]),
        ("hr", [121, 121, 121], 6 * MINUTE + SECOND, []),
        ("hr", [121, 121, 121], 5 * MINUTE - SECOND, []),
        ("hr", [121, 120, 121], 5 * MINUTE, []),
        ("hr", [44, 44, 44], 5 * MINUTE, ["hr_low"]),
        ("hr", [45, 45, 45], 5 * MINUTE, []),
        ("hr", [44, 44], 10 * MINUTE, []),
        ("hr", [44, 130, 44], 5 * MINUTE, []),
        ("spo2", [88, 88, 88], SECOND, ["spo2_low"]),
        ("spo2", [89, 89, 89], 2 * HOUR, ["spo2_low"]),
        ("spo2", [89, 89, 89], 2 * HOUR + SECOND, []),
        ("spo2", [88, 88, 88], 24 * HOUR, []),
        ("spo2", [90, 90, 90], MINUTE, []),
        ("spo2", [96, 88, 97, 88, 88, 96], MINUTE, []),
    ],
)
def test_an_alert_needs_a_whole_episode(ring, kind, values, interval, expected_kinds):
    ring.upload_series(kind, values, NOW - len(values) * interval, interval)

    assert list_alert_kinds(ring) == expected_kinds


def test_sensor_warm_up_values_raise_no_alert(ring):
    ring.upload_series("hr", [44, 44, 84, 82], interval=11 * SECOND)

    assert list_alert_kinds(ring) == []
    assert ring.get_vitals()["hr"]["value"] == 82


def test_an_active_reading_ends_a_high_heart_rate_run(ring):
    readings = build_series("hr", [130] * 5)
    readings[2]["isActive"] = True

    ring.upload_readings(readings)

    assert list_alert_kinds(ring) == []


def test_an_active_reading_does_not_end_a_low_heart_rate_run(ring):
    ring.upload_readings([reading | {"isActive": True} for reading in build_series("hr", [40] * 3)])

    assert list_alert_kinds(ring) == ["hr_low"]


def test_the_span_runs_to_the_end_of_the_last_reading(ring):
    times = [NOW - 10 * MINUTE, NOW - 5 * MINUTE]

    ring.upload_readings([build_reading("hr", 130, at, at + 5 * MINUTE) for at in times])

    assert list_alert_kinds(ring) == ["hr_high"]


def test_a_dropped_reading_does_not_end_a_run(ring):
    ring.upload_series("spo2", [88, 88, 127, 88])

    assert list_alert_kinds(ring) == ["spo2_low"]


def test_a_dropped_reading_does_not_count_toward_a_run(ring):
    ring.upload_series("spo2", [88, 88, 60])

    assert list_alert_kinds(ring) == []


def test_a_run_continues_across_a_change_of_ring(client, ring):
    readings = build_series("spo2", [88, 88, 88])
    ring.upload_readings(readings[:2])

    RingClient(client, "new-ring").upload_readings(readings[2:])

    assert list_alert_kinds(ring) == ["spo2_low"]


def test_a_late_reading_does_not_retract_an_alert(ring, low_oxygen_alert):
    ring.upload_series("spo2", [97], NOW - HOUR + MINUTE)

    assert ring.list_alerts() == [low_oxygen_alert]


def test_an_alert_carries_the_measurement_time_and_the_extreme_value(ring):
    (alert,) = ring.upload_series("spo2", [96, 89, 86, 88, 95], NOW - 11 * HOUR)["alerts"]

    assert (alert["value"], alert["limit"], alert["state"]) == (86, 90, "open")
    assert alert["at"] == (NOW - 11 * HOUR + 5 * MINUTE).isoformat()


@pytest.mark.parametrize(("value", "expected_kinds"), [(88, []), (87, ["spo2_low"])])
def test_the_rules_use_the_patients_own_limits(patient, ring, value, expected_kinds):
    set_alert_limits(patient.id, StaffMemberFactory(), spo2_low=88, hr_high=120, hr_low=45)
    db.session.commit()

    ring.upload_series("spo2", [value] * 3)

    assert list_alert_kinds(ring) == expected_kinds


def test_the_patient_sees_who_set_her_limits(client, patient):
    doctor = StaffMemberFactory(name="Dr. Ada Okafor")
    assert client.get("/alert-limits").json["setByName"] is None

    set_alert_limits(patient.id, doctor, spo2_low=88, hr_high=110, hr_low=40)
    db.session.commit()

    assert client.get("/alert-limits").json == {
        "spo2Low": 88,
        "hrHigh": 110,
        "hrLow": 40,
        "setByName": "Dr. Ada Okafor",
        "setAt": NOW.isoformat(),
    }
