import csv
import io
import json
from datetime import timedelta
from zipfile import ZipFile

import pytest

from ringwell.clock import get_now
from ringwell.services.export_archive import escape_formula
from tests.factories.accounts import ProfileFactory, ShareGrantFactory
from tests.factories.vitals import DeviceFactory, ReadingFactory
from tests.reports.support import post_blood_pressure
from tests.support.clients import create_client
from tests.support.sample_patient import create_complete_patient


def download_export(client):
    with create_client().get(client.post("/me/export").json["url"]) as response:
        return ZipFile(io.BytesIO(response.data))


def read_csv(archive, path):
    return list(csv.DictReader(io.StringIO(archive.read(path).decode("utf-8-sig"))))


def test_every_section_of_a_complete_account_has_content(app):
    archive = download_export(create_client(create_complete_patient()))

    paths = archive.namelist()
    assert [p for p in paths if p.endswith(".json") and not json.loads(archive.read(p))] == []
    assert [p for p in paths if p.endswith(".csv") and not read_csv(archive, p)] == []
    assert any(path.endswith(".jpg") for path in paths)


def test_export_holds_only_her_own_readings(client, patient):
    ReadingFactory(device=DeviceFactory(user_id=patient.id), value=71)
    ReadingFactory(device=DeviceFactory(user_id=ProfileFactory().id), value=99)

    rows = read_csv(download_export(client), "readings.csv")

    assert [float(row["value"]) for row in rows] == [71]


def test_export_holds_only_her_own_alert_corrections(client):
    for owner_client in (client, create_client(ProfileFactory())):
        measurement = post_blood_pressure(owner_client, 231, 85).json
        post_blood_pressure(owner_client, 131, 85, id=measurement["id"])

    archive = download_export(client)

    [alert] = json.loads(archive.read("alerts.json"))
    [correction] = json.loads(archive.read("alert-corrections.json"))
    assert correction["alertId"] == alert["id"]
    assert (correction["previousValue"], correction["value"]) == (231, 131)


def test_viewers_name_cannot_become_a_formula(client, patient):
    grant = ShareGrantFactory(owner=patient, viewer__name="=1+1", scopes=["vitals"])
    create_client(grant.viewer).get(f"/shared-patients/{patient.id}/home")

    [row] = read_csv(download_export(client), "access-log.csv")

    assert row["name"] == "'=1+1"


@pytest.mark.parametrize("text", ["=A1", "+1", "-1", "@SUM(A1)", "\t=A1", "  =A1"])
def test_formula_prefix_is_escaped(text):
    assert escape_formula(text) == f"'{text}"


def test_link_expires(client, anonymous_client, time_machine):
    url = client.post("/me/export").json["url"]
    time_machine.move_to(get_now() + timedelta(minutes=6))

    assert anonymous_client.get(url).status_code == 404


def test_link_stops_working_after_sign_out(client, anonymous_client):
    url = client.post("/me/export").json["url"]
    client.post("/auth/sign-out")

    assert anonymous_client.get(url).status_code == 404
