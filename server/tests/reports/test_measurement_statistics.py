"""Blood pressure and glucose in trends, reports, the health summary and the export."""

import io
from zipfile import ZipFile

from ringwell.models.measurement import MeasurementKind
from ringwell.services.export_archive import ExportArchive
from ringwell.services.exports.reports import write_export
from ringwell.services.measurement_series import summarize_measurements
from tests.reports.support import (
    DAY,
    NOW,
    generate_reports,
    get_extremes,
    get_trend,
    list_reports,
    post_blood_pressure,
    post_glucose,
    upload_heart_rate,
)

SUNDAY_MORNING = "2026-03-08T08:00:00Z"
SUNDAY_EVENING = "2026-03-08T20:00:00Z"


def test_a_day_trend_has_a_point_for_each_reading_of_that_day(client):
    post_blood_pressure(client, 150, 95, measuredAt="2026-03-07T08:00:00Z")
    post_blood_pressure(client, 130, 80, measuredAt=SUNDAY_MORNING)
    post_blood_pressure(client, 140, 90, measuredAt=SUNDAY_EVENING)

    trend = get_trend(client, "blood_pressure", "day", "2026-03-08")

    points = [(point["avg"], point["secondaryAvg"]) for point in trend["points"]]
    assert points == [(130, 80), (140, 90)]
    assert get_extremes(trend["secondaryStats"]) == (80, 85, 90)


def test_mixed_units_are_converted_to_the_latest_readings_unit(client):
    post_glucose(client, 90, "mg/dL", measuredAt=SUNDAY_MORNING)
    post_glucose(client, 7, "mmol/L", measuredAt=SUNDAY_EVENING)

    trend = get_trend(client, "glucose", "month")

    assert (trend["unit"], get_extremes(trend["stats"])) == ("mmol/L", (5, 6, 7))
    assert (trend["limits"]["low"], trend["limits"]["high"]) == (3, 22.2)


def test_a_report_explains_manual_readings(client, ring):
    upload_heart_rate(ring, "2026-03-08")
    post_blood_pressure(client, 130, 80, measuredAt=SUNDAY_MORNING)
    post_blood_pressure(client, 140, 90, measuredAt=SUNDAY_EVENING)

    generate_reports()

    assert "2 blood pressure readings averaged 135/85" in list_reports(client)[0]["aiText"]


def test_a_patient_without_a_ring_gets_reports_of_her_manual_readings(client):
    post_glucose(client, 6.1, "mmol/L", measuredAt=SUNDAY_MORNING)

    generate_reports()

    (report,) = list_reports(client, "week")
    assert (report["stats"]["glucose"]["avg"], report["glucoseUnit"]) == (6.1, "mmol/L")


def test_moving_a_reading_to_today_removes_it_from_its_old_report(client, ring):
    upload_heart_rate(ring, "2026-03-08")
    saved = post_glucose(client, 110, measuredAt=SUNDAY_MORNING).json
    generate_reports()

    post_glucose(client, 110, id=saved["id"], measuredAt=NOW.isoformat())
    generate_reports()

    assert [report["stats"]["glucose"] for report in list_reports(client)] == [None, None]


def test_deleting_the_only_reading_of_a_period_deletes_its_reports(client):
    saved = post_glucose(client, 110, measuredAt=SUNDAY_MORNING).json
    generate_reports()

    client.delete(f"/measurements/{saved['id']}")
    generate_reports()

    assert list_reports(client) == []


def test_the_summary_covers_thirty_days(client, patient):
    post_blood_pressure(client, 170, 100, measuredAt=(NOW - 30 * DAY).isoformat())
    post_blood_pressure(client, 140, 90, measuredAt=(NOW - 29 * DAY).isoformat())
    post_blood_pressure(client, 130, 80)

    summary = summarize_measurements(patient, MeasurementKind.BLOOD_PRESSURE, NOW)

    assert (summary.latest.systolic, summary.primary.avg, summary.secondary.avg) == (130, 135, 85)


def test_the_export_holds_readings_and_reports(client, patient):
    post_glucose(client, 6.1, "mmol/L", measuredAt=SUNDAY_MORNING)
    generate_reports()

    with ZipFile(io.BytesIO(), "w") as zip_file:
        write_export(ExportArchive(zip_file), patient)

        assert b"glucose,,,6.1,mmol/L" in zip_file.read("blood-pressure-and-glucose.csv")
        assert b'"period": "week"' in zip_file.read("reports.json")
