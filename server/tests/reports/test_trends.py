from datetime import timedelta

import pytest

from ringwell.extensions import db
from ringwell.services.alert_limits import set_alert_limits
from tests.factories.accounts import ProfileFactory, StaffMemberFactory
from tests.reports.support import DAY, NOW, get_extremes, get_trend, parse_instant
from tests.support.clients import create_client
from tests.support.database import count_statements
from tests.support.readings import HOUR, MINUTE, RingClient, build_reading, build_series


def upload_one_reading_a_day(ring, values):
    ring.upload_readings(build_series("hr", values, NOW - (len(values) - 1) * DAY, DAY))


def test_statistics_weigh_every_reading_equally(client, ring):
    ring.upload_series("hr", [60, 60, 60], parse_instant("2026-03-02T09:00"))
    ring.upload_series("hr", [100], parse_instant("2026-03-03T09:00"))

    trend = get_trend(client, "hr", "week", "2026-03-04")

    assert get_extremes(trend["stats"]) == (60, 70, 100)
    assert [point["avg"] for point in trend["points"]] == [60, 100]


def test_a_bucket_keeps_a_brief_dip(client, ring):
    ring.upload_series("spo2", [97, 85, 97], NOW - HOUR, MINUTE)

    (point,) = get_trend(client, "spo2", "day")["points"]

    assert get_extremes(point) == (85, 93, 97)


@pytest.mark.parametrize(
    ("range_name", "expected_bounds"),
    [
        ("day", ("2026-02-28", "2026-02-28")),
        ("week", ("2026-02-23", "2026-03-01")),
        ("month", ("2026-02-01", "2026-02-28")),
    ],
)
def test_a_date_selects_its_calendar_period(client, range_name, expected_bounds):
    trend = get_trend(client, "hr", range_name, "2026-02-28")

    assert (trend["from"], trend["to"]) == expected_bounds


@pytest.mark.parametrize(
    ("current_value", "expected_change"), [(72, "steady"), (73, "higher"), (67, "lower")]
)
def test_the_average_is_compared_with_the_previous_period(
    client, ring, current_value, expected_change
):
    upload_one_reading_a_day(ring, [70, current_value])

    stats = get_trend(client, "hr", "day")["stats"]

    assert (stats["previousAvg"], stats["change"]) == (70, expected_change)


def test_six_days_give_no_usual_range(client, ring):
    upload_one_reading_a_day(ring, [70] * 6)

    assert get_trend(client, "hr", "day")["usualRange"] is None


def test_seven_days_give_a_usual_range_that_ignores_an_outlier(client, ring):
    ring.upload_readings(build_series("hr", [55] * 7, NOW - 6 * DAY - HOUR, DAY))
    upload_one_reading_a_day(ring, [95, 95, 95, 170, 95, 95, 95])

    assert get_trend(client, "hr", "day")["usualRange"] == {"min": 55, "max": 95}


def test_limits_are_the_defaults_until_a_doctor_sets_them(client):
    assert get_trend(client, "hr", "day")["limits"] == {"low": 45, "high": 120, "setByName": None}


def test_personal_limits_name_the_doctor(client, patient):
    doctor = StaffMemberFactory(name="Dr. Ada Okafor", role="doctor")
    set_alert_limits(patient.id, doctor, spo2_low=88, hr_high=120, hr_low=45)
    db.session.commit()

    limits = get_trend(client, "spo2", "day")["limits"]

    assert limits == {"low": 88, "high": None, "setByName": "Dr. Ada Okafor"}


@pytest.mark.parametrize("kind", ["hr", "spo2", "sleep", "blood_pressure", "glucose"])
def test_a_period_without_data_has_no_statistics(client, kind):
    trend = get_trend(client, kind, "month")

    assert (trend["points"], trend["stats"], trend["latestDate"]) == ([], None, None)


def test_an_empty_period_names_the_last_date_with_data(client, ring):
    ring.upload_series("hr", [70], parse_instant("2026-01-15T09:00"))

    assert get_trend(client, "hr", "week")["latestDate"] == "2026-01-15"


def test_readings_of_an_earlier_ring_are_included(client, ring):
    ring.upload_series("hr", [60], NOW - 2 * HOUR)
    RingClient(client, ble_id="ring-2").upload_series("hr", [80], NOW - HOUR)

    assert get_extremes(get_trend(client, "hr", "day")["stats"]) == (60, 70, 80)


def test_another_patients_readings_are_excluded(client):
    RingClient(create_client(ProfileFactory())).upload_series("hr", [70], NOW - HOUR)

    assert get_trend(client, "hr", "day")["stats"] is None


def test_a_reading_two_hours_in_the_future_is_not_charted(client, ring):
    ring.upload_readings([build_reading("hr", 70, NOW), build_reading("hr", 99, NOW + 2 * HOUR)])

    assert [point["avg"] for point in get_trend(client, "hr", "day")["points"]] == [70]


def test_statement_count_does_not_grow_with_the_history(client, ring):
    ring.upload_series("hr", [70], NOW - HOUR)
    initial_count = count_statements(client, "/trends?kind=hr&range=month")

    ring.upload_series("hr", [70] * 400, NOW - 40 * DAY, timedelta(hours=2))

    assert count_statements(client, "/trends?kind=hr&range=month") == initial_count


@pytest.mark.parametrize(
    ("query", "expected_message"),
    [
        ("kind=steps&range=day", "The kind must be one of: hr, spo2, sleep"),
        ("kind=hr&range=year", "The range must be one of: day, week, month."),
        ("range=day", "Please enter the kind."),
        ("kind=hr&range=day&date=2026-02-30", "The date must be a real date"),
        ("kind=hr&range=day&date=yesterday", "The date must be a real date"),
        ("kind=hr&range=week&date=0001-01-01", "The date must be a real date"),
        ("kind=hr&range=month&date=9999-12-31", "The date must be a real date"),
    ],
)
def test_an_invalid_query_is_refused_with_its_cause(client, query, expected_message):
    response = client.get(f"/trends?{query}")

    assert response.status_code == 422
    assert response.json["message"].startswith(expected_message)
