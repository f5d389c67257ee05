"""Every combination of scopes against every viewer route and socket event."""

from datetime import timedelta
from itertools import combinations

import pytest
from sqlalchemy import select

from dev.synthetic_readings import generate_readings
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.report import Report
from ringwell.services.readings import insert_readings
from tests.access.operations import ANY_ID, collect_statuses, list_operations
from tests.factories.accounts import ShareGrantFactory
from tests.factories.vitals import AlertFactory, DeviceFactory
from tests.support.clients import connect_socket, create_client
from tests.support.jobs import run_job

SCOPES = ("vitals", "alerts", "reports")
SCOPE_COMBINATIONS = [list(scopes) for size in (1, 2, 3) for scopes in combinations(SCOPES, size)]
# None means that any accepted grant is enough.
SCOPE_BY_OPERATION = {
    "getSharedAlert": "alerts",
    "getSharedHome": None,
    "getSharedReport": "reports",
    "getSharedTrend": "vitals",
    "listSharedAlerts": "alerts",
    "listSharedMeasurements": "vitals",
    "listSharedReports": "reports",
    "markSharedAlertSeen": "alerts",
    "sendEncouragement": None,
}

each_scope_combination = pytest.mark.parametrize("scopes", SCOPE_COMBINATIONS, ids="+".join)


@pytest.fixture
def resource_ids(patient):
    """Ids for the paths: the patient, an alert of hers and a report."""
    now = get_now()
    device = DeviceFactory(user_id=patient.id)
    patient.created_at = device.paired_at = now - timedelta(days=3)
    insert_readings(patient.id, device.id, generate_readings(now, patient.time_zone, 3))
    device.last_reading_at = now
    device.reports_stale_from = patient.created_at
    alert = AlertFactory(user_id=patient.id, at=now - timedelta(days=2))
    run_job("generate_reports")
    report_id = db.session.scalars(select(Report.id).limit(1)).one()
    return {"owner_id": patient.id, "alert_id": alert.id, "report_id": report_id}


def list_viewer_operations():
    return [op for op in list_operations() if op.path.startswith("/shared-patients/{owner_id}/")]


def cause_every_event(client, resource_ids):
    """Act as the patient so that each kind of event is emitted to someone."""
    client.post(f"/alerts/{resource_ids['alert_id']}/acknowledge")
    client.post("/measurements", json={"kind": "glucose", "glucose": 45, "glucoseUnit": "mg/dL"})
    client.post(f"/reports/{resource_ids['report_id']}/share")
    client.post("/manager-messages", json={"id": ANY_ID, "text": "How did I sleep?"})


def list_event_kinds(socket):
    return {
        event["args"][0]["kind"] if event["name"] == "notification:new" else event["name"]
        for event in socket.get_received()
    }


@each_scope_combination
def test_route_answers_only_with_its_scope(patient, resource_ids, scopes):
    viewer_client = create_client(ShareGrantFactory(owner=patient, scopes=scopes).viewer)
    operations = list_viewer_operations()
    expected_refused_ids = {
        operation.id
        for operation in operations
        if SCOPE_BY_OPERATION[operation.id] not in [None, *scopes]
    }

    statuses = collect_statuses(operations, viewer_client, resource_ids)

    assert statuses.pop(403, set()) == expected_refused_ids
    assert set(statuses) <= {200, 201, 204}


@each_scope_combination
def test_summaries_hold_only_the_granted_scopes(patient, resource_ids, scopes):
    viewer_client = create_client(ShareGrantFactory(owner=patient, scopes=scopes).viewer)

    home = viewer_client.get(f"/shared-patients/{patient.id}/home").json
    [summary] = viewer_client.get("/shared-patients").json["items"]

    expected = ("vitals" in scopes, "alerts" in scopes)
    assert ("vitals" in home, "openAlerts" in home) == expected
    assert (summary["lastReadingAt"] is not None, summary["openAlertCount"] is not None) == expected


@each_scope_combination
def test_socket_receives_only_the_granted_scopes(client, patient, resource_ids, scopes):
    viewer = ShareGrantFactory(owner=patient, scopes=scopes).viewer
    socket = connect_socket(create_client(viewer).token)
    kinds_by_scope = {
        "vitals": set(),
        "alerts": {"alert:new", "alert:updated", "alert"},
        "reports": {"report"},
    }

    cause_every_event(client, resource_ids)

    assert list_event_kinds(socket) == set().union(*(kinds_by_scope[scope] for scope in scopes))


def test_open_socket_receives_nothing_after_revocation(client, patient, resource_ids):
    grant = ShareGrantFactory(owner=patient)
    socket = connect_socket(create_client(grant.viewer).token)

    client.delete(f"/share-grants/{grant.id}")
    cause_every_event(client, resource_ids)

    assert list_event_kinds(socket) == {"grant:changed"}


def test_every_route_says_that_the_grant_was_revoked(client, patient, resource_ids):
    grant = ShareGrantFactory(owner=patient)
    viewer_client = create_client(grant.viewer)

    client.delete(f"/share-grants/{grant.id}")

    responses = [op.send_request(viewer_client, resource_ids) for op in list_viewer_operations()]
    assert {(response.status_code, response.json["code"]) for response in responses} == {
        (403, "grant_revoked")
    }


def test_revocation_removes_notifications_not_yet_fetched(client, patient, resource_ids):
    grant = ShareGrantFactory(owner=patient)
    viewer_client = create_client(grant.viewer)
    cause_every_event(client, resource_ids)

    client.delete(f"/share-grants/{grant.id}")

    assert viewer_client.get("/notifications").json["items"] == []


def test_removing_a_scope_takes_effect_at_once(client, patient):
    grant = ShareGrantFactory(owner=patient)

    client.patch(f"/share-grants/{grant.id}", json={"scopes": ["vitals"]})

    assert (
        create_client(grant.viewer).get(f"/shared-patients/{patient.id}/alerts").status_code == 403
    )


def test_viewer_who_leaves_loses_access(patient):
    viewer_client = create_client(ShareGrantFactory(owner=patient).viewer)

    viewer_client.delete(f"/shared-patients/{patient.id}")

    assert viewer_client.get(f"/shared-patients/{patient.id}/home").status_code == 403


def test_new_invite_restores_access_after_revocation(client, patient):
    grant = ShareGrantFactory(owner=patient)
    viewer_client = create_client(grant.viewer)
    client.delete(f"/share-grants/{grant.id}")

    client.post("/share-grants", json={"viewerPhone": grant.viewer_phone, "scopes": ["vitals"]})
    viewer_client.get("/shared-patients")

    assert viewer_client.get(f"/shared-patients/{patient.id}/home").status_code == 200
