import pytest
from sqlalchemy import update

from ringwell.extensions import db
from ringwell.models.device import Device
from ringwell.models.report import Report
from ringwell.services import report_generation
from ringwell.tasks import reports as report_tasks
from tests.factories.accounts import ProfileFactory
from tests.reports.support import (
    DAY,
    NOW,
    generate_reports,
    get_extremes,
    list_periods,
    list_reports,
    parse_instant,
    set_time_zone,
    upload_heart_rate,
)
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.jobs import run_concurrently
from tests.support.readings import HOUR, RingClient, build_sleep


def list_notification_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]


def set_pairing_date(date):
    db.session.execute(update(Device).values(paired_at=parse_instant(f"{date}T00:00")))
    db.session.commit()


def create_patient_with_data():
    client = create_client(ProfileFactory())
    upload_heart_rate(RingClient(client), "2026-03-08")
    return client


@pytest.mark.parametrize(
    ("time_zone", "offset"),
    [("UTC", "+00:00"), ("Asia/Kolkata", "+05:30"), ("America/New_York", "-04:00")],
)
def test_yesterdays_report_appears_at_eight_local_time(client, ring, time_zone, offset):
    set_time_zone(client, time_zone)
    upload_heart_rate(ring, "2026-03-08")

    generate_reports(f"2026-03-09T07:59{offset}")
    assert list_reports(client, "day") == []

    generate_reports(f"2026-03-09T08:00{offset}")
    assert [report["to"] for report in list_reports(client, "day")] == ["2026-03-08"]


def test_monday_adds_last_weeks_report(client, ring):
    upload_heart_rate(ring, "2026-03-08")

    generate_reports()

    assert list_periods(client) == [
        ("week", "2026-03-02", "2026-03-08"),
        ("day", "2026-03-08", "2026-03-08"),
    ]


def test_the_first_of_the_month_adds_last_months_report(client, ring):
    upload_heart_rate(ring, "2026-02-28")

    generate_reports("2026-03-01T08:00")

    assert list_periods(client) == [
        ("month", "2026-02-01", "2026-02-28"),
        ("day", "2026-02-28", "2026-02-28"),
    ]


def test_a_second_run_changes_nothing(client, ring):
    set_pairing_date("2026-03-08")
    upload_heart_rate(ring, "2026-03-08")
    generate_reports()
    first_reports = list_reports(client)

    generate_reports()

    assert list_reports(client) == first_reports
    assert list_notification_titles(client) == ["Your weekly report is ready"]


def test_concurrent_workers_create_each_report_once(client, patient, ring):
    set_pairing_date("2026-03-08")
    upload_heart_rate(ring, "2026-03-08")
    user_id = patient.id

    run_concurrently([lambda: report_generation.generate_user_reports(user_id, NOW)] * 3)

    assert (count_rows(Report), len(list_notification_titles(client))) == (2, 1)


def test_a_run_after_downtime_catches_up_with_one_notification(client, ring):
    set_pairing_date("2026-03-03")
    for date in ("2026-03-03", "2026-03-04", "2026-03-05"):
        upload_heart_rate(ring, date)
    generate_reports("2026-03-03T08:00")

    generate_reports("2026-03-06T08:00")

    assert [last_date for _, _, last_date in list_periods(client)] == [
        "2026-03-05",
        "2026-03-04",
        "2026-03-03",
    ]
    assert list_notification_titles(client) == ["Your daily report is ready"]


def test_late_readings_rebuild_every_report_of_their_date(client, ring):
    upload_heart_rate(ring, "2026-03-08", value=60)
    generate_reports()
    report_ids = [report["id"] for report in list_reports(client)]

    upload_heart_rate(ring, "2026-03-08", value=80, time="16:00")
    generate_reports()

    reports = list_reports(client)
    assert [report["id"] for report in reports] == report_ids
    assert {get_extremes(report["stats"]["hr"]) for report in reports} == {(60, 70, 80)}
    assert all("averaged 70" in report["aiText"] for report in reports)


def test_late_readings_update_the_next_periods_comparison(client, ring):
    upload_heart_rate(ring, "2026-03-08", value=70)
    generate_reports()

    upload_heart_rate(ring, "2026-03-07", value=60)
    generate_reports()

    assert list_reports(client, "day")[0]["stats"]["hr"]["previousAvg"] == 60


def test_todays_readings_leave_the_patient_out_of_the_next_run(ring):
    generate_reports()

    ring.upload_series("hr", [70], NOW - HOUR)

    assert report_generation.list_due_user_ids(NOW) == []


@pytest.mark.parametrize(("sample_count", "has_enough_data"), [(71, False), (72, True)])
def test_a_report_needs_six_hours_of_data(client, ring, sample_count, has_enough_data):
    upload_heart_rate(ring, "2026-03-08", sample_count=sample_count)

    generate_reports()

    (report,) = list_reports(client, "day")
    assert report["hasEnoughData"] is has_enough_data
    assert bool(report["stats"]["hr"]) is bool(report["aiText"]) is has_enough_data


def test_overlapping_readings_count_once_toward_wear_time(client, ring):
    start_at = parse_instant("2026-03-08T09:00")
    upload_heart_rate(ring, "2026-03-08", sample_count=36)
    ring.upload_series("spo2", [97] * 36, start_at)
    ring.upload_readings([build_sleep("light", start_at + 2 * HOUR, start_at + 4 * HOUR)])

    generate_reports()

    assert list_reports(client, "day")[0]["wearMinutes"] == 4 * 60


def test_a_report_from_before_pairing_is_not_announced(client, ring):
    upload_heart_rate(ring, "2026-03-08")

    generate_reports()

    assert (count_rows(Report), list_notification_titles(client)) == (2, [])


def test_a_report_is_announced_when_a_late_sync_completes_it(client, ring):
    set_pairing_date("2026-03-08")
    upload_heart_rate(ring, "2026-03-08", sample_count=10)
    generate_reports()
    assert list_notification_titles(client) == []

    upload_heart_rate(ring, "2026-03-08")
    generate_reports()

    assert list_notification_titles(client) == ["Your weekly report is ready"]


def test_a_paired_ring_that_was_not_worn_gives_a_report_without_data(client, ring):
    generate_reports((NOW + DAY).isoformat())

    (report,) = list_reports(client)
    assert (report["to"], report["hasEnoughData"]) == ("2026-03-09", False)


def test_an_account_without_a_ring_or_readings_gets_no_reports(client):
    generate_reports()

    assert list_reports(client) == []


def test_patients_beyond_the_first_batch_are_processed_by_tasks(app, monkeypatch):
    monkeypatch.setattr(report_tasks, "BATCH_SIZE", 2)
    clients = [create_patient_with_data() for _ in range(5)]

    generate_reports()

    assert all(list_reports(client, "day")[0]["aiText"] for client in clients)


def test_a_missing_patient_does_not_stop_the_batch(client, patient, ring, suppressed_errors):
    upload_heart_rate(ring, "2026-03-08")

    report_generation.generate_reports_for_users([ring.device_id, patient.id], NOW)

    assert len(list_reports(client)) == 2
    assert suppressed_errors.pop().kwargs == {"row_id": ring.device_id}
