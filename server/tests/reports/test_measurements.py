"""Entering, checking, editing and deleting blood pressure and glucose readings."""

import json
import uuid
from pathlib import Path

import pytest

from ringwell.models.measurement import Measurement
from tests.factories.accounts import ProfileFactory, ShareGrantFactory
from tests.reports.support import NOW, post_blood_pressure, post_glucose
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.readings import HOUR

# The app repeats the checks, and is tested against the same cases.
CASES = json.loads((Path(__file__).parents[3] / "test/measurementCases.json").read_text())


def list_measurements(client, kind="blood_pressure"):
    return client.get(f"/measurements?kind={kind}").json["items"]


def list_alert_kinds(client):
    return [alert["kind"] for alert in client.get("/alerts").json["items"]]


def put_blood_pressure(client, measurement, systolic, diastolic, **fields):
    body = {"kind": "blood_pressure", "systolic": systolic, "diastolic": diastolic, **fields}
    return client.put(f"/measurements/{measurement['id']}", json=body)


def test_readings_are_listed_newest_first(client):
    post_blood_pressure(client, 130, 85)
    post_blood_pressure(client, 120, 80, measuredAt=(NOW - HOUR).isoformat())

    assert [item["systolic"] for item in list_measurements(client)] == [130, 120]


@pytest.mark.parametrize("typed_value", [6.1, "6.1", "6,1", " 6,1 ", "٦.١"])
def test_glucose_takes_a_decimal_point_or_comma(client, typed_value):
    assert post_glucose(client, typed_value, "mmol/L").json["glucose"] == 6.1


def test_a_resend_with_the_same_id_stores_one_reading_and_alerts_once(client):
    measurement_id = str(uuid.uuid4())

    post_blood_pressure(client, 190, 100, id=measurement_id)
    post_blood_pressure(client, 190, 100, id=measurement_id)

    assert count_rows(Measurement) == len(client.get("/notifications").json["items"]) == 1


@pytest.mark.parametrize("case", CASES["questioned"])
def test_a_probable_mistake_gets_a_question_and_is_not_stored(client, case):
    response = client.post("/measurements", json=case["body"])

    assert response.status_code == 422
    assert response.json == {
        "code": "measurement_question",
        "message": case["message"],
        "details": {"suggestion": case["suggestion"], "canConfirm": case["canConfirm"]},
    }
    assert (count_rows(Measurement), list_alert_kinds(client)) == (0, [])


@pytest.mark.parametrize("case", CASES["invalid"])
def test_an_implausible_value_is_refused_with_a_message_for_its_field(client, case):
    response = client.post("/measurements", json=case["body"])

    assert response.status_code == 422
    assert response.json["details"]["fields"] == {case["field"]: case["message"]}


@pytest.mark.parametrize(
    ("body", "invalid_field"),
    [
        ({"kind": "blood_pressure", "systolic": 13.5, "diastolic": 80}, "systolic"),
        ({"kind": "blood_pressure", "systolic": 130}, "diastolic"),
        ({"kind": "blood_pressure", "systolic": 130, "diastolic": 80, "glucose": 99}, "glucose"),
        ({"kind": "glucose", "glucose": 99}, "glucoseUnit"),
        ({"kind": "glucose", "glucose": -5, "glucoseUnit": "mg/dL"}, "glucose"),
        ({"kind": "glucose", "glucose": "nan", "glucoseUnit": "mg/dL"}, "glucose"),
        ({"kind": "glucose", "glucose": "high", "glucoseUnit": "mg/dL"}, "glucose"),
        ({"kind": "glucose", "measuredAt": "2026-03-09T15:00:00Z"}, "measuredAt"),
        ({"kind": "glucose", "measuredAt": "2026-03-09T09:00:00"}, "measuredAt"),
        ({"kind": "weight"}, "kind"),
    ],
)
def test_invalid_input_names_its_field(client, body, invalid_field):
    response = client.post("/measurements", json=body)

    assert (response.status_code, list(response.json["details"]["fields"])) == (
        422,
        [invalid_field],
    )


@pytest.mark.parametrize("case", CASES["accepted"])
def test_only_a_dangerous_reading_raises_its_own_alert(client, case):
    assert client.post("/measurements", json=case["body"]).status_code == 201
    assert list_alert_kinds(client) == ([case["alertKind"]] if case["alertKind"] else [])


def test_the_alert_reaches_family_with_the_alerts_scope(client, patient):
    viewer_client = create_client(ShareGrantFactory(owner=patient).viewer)

    post_blood_pressure(client, 190, 100)

    assert [item["kind"] for item in viewer_client.get("/notifications").json["items"]] == ["alert"]


def test_an_edit_replaces_the_values_and_keeps_the_time(client):
    saved = post_blood_pressure(client, 130, 85, measuredAt=(NOW - HOUR).isoformat()).json

    put_blood_pressure(client, saved, 135, 88)

    assert list_measurements(client) == [saved | {"systolic": 135, "diastolic": 88}]


def test_an_edit_to_a_dangerous_value_alerts(client):
    put_blood_pressure(client, post_blood_pressure(client, 130, 85).json, 190, 85)

    assert list_alert_kinds(client) == ["bp_high"]


def test_an_edit_with_swapped_values_changes_nothing(client):
    saved = post_blood_pressure(client, 130, 85).json

    put_blood_pressure(client, saved, 85, 130)

    assert list_measurements(client) == [saved]


def test_an_edit_cannot_change_the_kind(client):
    assert put_blood_pressure(client, post_glucose(client, 99).json, 130, 85).status_code == 422


def test_a_deleted_reading_leaves_the_list(client):
    saved = post_blood_pressure(client, 130, 85).json

    assert client.delete(f"/measurements/{saved['id']}").status_code == 204

    assert list_measurements(client) == []


def test_another_patient_cannot_change_a_reading(client):
    saved = post_blood_pressure(client, 130, 85).json
    stranger = create_client(ProfileFactory())

    responses = [
        put_blood_pressure(stranger, saved, 140, 90),
        post_blood_pressure(stranger, 140, 90, id=saved["id"]),
        stranger.delete(f"/measurements/{saved['id']}"),
    ]

    assert {response.status_code for response in responses} == {404}
    assert list_measurements(client) == [saved]
