from datetime import UTC, datetime, timedelta, timezone

import pytest

from ringwell.models.reading import Reading
from tests.factories.accounts import ProfileFactory
from tests.support.clients import create_client
from tests.support.database import count_rows, record_statements
from tests.support.readings import HOUR, MINUTE, NOW, build_reading, build_series

VALID_READING = build_reading("hr", 72, NOW - MINUTE)


def get_counts(result):
    return result["storedCount"], result["duplicateCount"], result["droppedCount"]


def test_a_resent_batch_is_stored_once(ring):
    readings = build_series("hr", [70, 71, 72])

    assert get_counts(ring.upload_readings(readings)) == (3, 0, 0)
    assert get_counts(ring.upload_readings(readings)) == (0, 3, 0)


def test_the_same_instant_in_another_offset_is_a_duplicate(ring):
    local_time = NOW.astimezone(timezone(2 * HOUR))

    result = ring.upload_readings([build_reading("hr", 72, at) for at in (NOW, local_time)])

    assert get_counts(result) == (1, 1, 0)


@pytest.mark.parametrize(
    "reading",
    [
        build_reading("hr", 29, NOW),
        build_reading("hr", 221, NOW),
        build_reading("spo2", 69, NOW),
        build_reading("spo2", 101, NOW),
        build_reading("hr", 72, NOW + 2 * HOUR),
        build_reading("hr", 72, NOW, NOW - MINUTE),
        build_reading("hr", 72, NOW - 2 * HOUR, NOW),
        build_reading("hr", 72, datetime(1, 1, 1, tzinfo=UTC)),
        build_reading("sleep", 60, NOW - HOUR, NOW),
        build_reading("sleep", 60, NOW - timedelta(days=2), NOW, sleepStage="light"),
    ],
)
def test_an_implausible_reading_is_dropped_and_the_rest_is_stored(ring, reading):
    assert get_counts(ring.upload_readings([reading, VALID_READING])) == (1, 0, 1)


def test_readings_at_the_plausible_bounds_are_stored(ring):
    readings = build_series("hr", [30, 220]) + build_series("spo2", [70, 100], NOW + 5 * MINUTE)

    assert get_counts(ring.upload_readings(readings)) == (4, 0, 0)


@pytest.mark.parametrize(
    "readings",
    [
        [VALID_READING] * 501,
        [VALID_READING, VALID_READING | {"kind": "steps"}],
        [VALID_READING, VALID_READING | {"startAt": "2026-03-10T13:00:00"}],
        [VALID_READING, VALID_READING | {"value": "72"}],
    ],
    ids=["over 500", "unknown kind", "no offset", "text value"],
)
def test_a_malformed_batch_is_refused_whole(ring, readings):
    response = ring.post_batch(readings)

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")
    assert count_rows(Reading) == 0


@pytest.mark.parametrize("body", [b"", b"{", b'{"deviceId": "\xff"}', b'{"a":' + b"[" * 100_000])
def test_a_body_that_is_not_json_is_refused(client, body):
    assert client.post("/readings", data=body, content_type="application/json").status_code == 422


def test_an_empty_batch_records_a_sync(ring):
    ring.upload_readings([], battery=64)

    assert ring.get_vitals()["ring"] == {"lastSyncAt": NOW.isoformat(), "battery": 64}


def test_a_batch_without_a_battery_level_keeps_the_last_one(ring):
    ring.upload_readings([], battery=64)
    ring.upload_readings([VALID_READING])

    assert ring.get_vitals()["ring"]["battery"] == 64


def test_readings_queued_before_unpairing_are_accepted(client, ring):
    client.delete(f"/devices/{ring.device_id}")

    assert get_counts(ring.upload_readings([VALID_READING])) == (1, 0, 0)


def test_another_patients_device_is_not_found(ring):
    ring.client = create_client(ProfileFactory())

    assert ring.post_batch([VALID_READING]).status_code == 404


def test_a_normal_batch_takes_two_statements_after_authentication(ring):
    readings = build_series("hr", [72] * 500, NOW - 500 * MINUTE, MINUTE)

    with record_statements() as statements:
        ring.upload_readings(readings)

    assert len(statements) == 1 + 2
