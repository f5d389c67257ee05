"""Requests and sample data that the trend, report and measurement tests share."""

from datetime import UTC, datetime, timedelta

from tests.support.jobs import run_job
from tests.support.readings import MINUTE, build_series

# A Monday, the day after daylight saving began in New York.
NOW = datetime(2026, 3, 9, 14, 0, tzinfo=UTC)
DAY = timedelta(days=1)
SIX_HOURS_OF_SAMPLES = 72


def parse_instant(text):
    """Parse an ISO 8601 time, in UTC unless it has an offset."""
    instant = datetime.fromisoformat(text)
    return instant if instant.tzinfo else instant.replace(tzinfo=UTC)


def set_time_zone(client, time_zone):
    assert client.patch("/me", json={"timeZone": time_zone}).status_code == 200


def get_trend(client, kind, range_name, date=None, path_prefix=""):
    query = {"kind": kind, "range": range_name, "date": date}
    response = client.get(f"{path_prefix}/trends", query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def get_extremes(stats):
    return stats["min"], stats["avg"], stats["max"]


def upload_heart_rate(ring, date, value=70, sample_count=SIX_HOURS_OF_SAMPLES, time="09:00"):
    start_at = parse_instant(f"{date}T{time}")
    ring.upload_readings(build_series("hr", [value] * sample_count, start_at, 5 * MINUTE))


def generate_reports(now=None):
    run_job("generate_reports", now and parse_instant(now))


def list_reports(client, period=None):
    return client.get("/reports", query_string={"period": period, "limit": 100}).json["items"]


def list_periods(client):
    return [(report["period"], report["from"], report["to"]) for report in list_reports(client)]


def post_blood_pressure(client, systolic, diastolic, **fields):
    body = {"kind": "blood_pressure", "systolic": systolic, "diastolic": diastolic, **fields}
    return client.post("/measurements", json=body)


def post_glucose(client, glucose, unit="mg/dL", **fields):
    body = {"kind": "glucose", "glucose": glucose, "glucoseUnit": unit, **fields}
    return client.post("/measurements", json=body)
