import pytest

from ringwell.extensions import db
from ringwell.models.alert import Alert
from ringwell.services.alerts import mark_alert_handled
from tests.factories.accounts import ProfileFactory, ShareGrantFactory, StaffMemberFactory
from tests.factories.vitals import AlertFactory
from tests.support.clients import connect_socket, create_client, list_events
from tests.support.readings import NOW

IDENTITY_FIELDS = {"ownerId", "name", "phone", "timeZone", "scopes"}


def create_viewer_client(patient, scopes):
    return create_client(ShareGrantFactory(owner=patient, scopes=scopes).viewer)


@pytest.mark.usefixtures("low_oxygen_alert")
@pytest.mark.parametrize(
    ("scopes", "expected_fields"),
    [
        (["reports"], set()),
        (["vitals"], {"vitals"}),
        (["alerts"], {"openAlerts"}),
        (["vitals", "alerts"], {"vitals", "openAlerts"}),
    ],
)
def test_the_shared_home_has_only_the_fields_of_its_scopes(patient, scopes, expected_fields):
    home = create_viewer_client(patient, scopes).get(f"/shared-patients/{patient.id}/home").json

    assert set(home) == IDENTITY_FIELDS | expected_fields


@pytest.mark.parametrize(("scopes", "expected_count"), [(["alerts"], 1), (["vitals"], 0)])
def test_only_a_viewer_with_the_alerts_scope_is_notified(patient, ring, scopes, expected_count):
    viewer_client = create_viewer_client(patient, scopes)
    socket = connect_socket(viewer_client.token)

    ring.upload_series("spo2", [88, 88, 88])

    assert len(list_events(socket, "alert:new")) == expected_count
    assert len(viewer_client.get("/notifications").json["items"]) == expected_count


def test_a_viewers_notification_names_the_patient_and_has_no_health_value(
    patient, viewer_client, low_oxygen_alert
):
    (notification,) = viewer_client.get("/notifications").json["items"]

    assert notification["title"] == "Alert for Ruth Adler"
    assert notification["body"] == "A reading needs attention. Open Ringwell to see it."
    assert notification["data"] == {"alertId": low_oxygen_alert["id"], "ownerId": str(patient.id)}


def test_the_alerts_scope_alone_reveals_no_other_reading(patient, ring, low_oxygen_alert):
    ring.upload_series("spo2", [97], NOW)
    viewer_client = create_viewer_client(patient, ["alerts"])

    detail = viewer_client.get(
        f"/shared-patients/{patient.id}/alerts/{low_oxygen_alert['id']}"
    ).json

    assert detail["points"] == []
    assert (detail["latest"]["value"], detail["latest"]["isInRange"]) == (None, True)


def test_a_grant_does_not_reach_another_patients_alert(patient, viewer_client):
    path = f"/shared-patients/{patient.id}/alerts/{AlertFactory(user_id=ProfileFactory().id).id}"

    assert viewer_client.get(path).status_code == 404
    assert viewer_client.post(f"{path}/seen").status_code == 404


def test_a_viewer_cannot_acknowledge(viewer_client, low_oxygen_alert):
    assert viewer_client.post(f"/alerts/{low_oxygen_alert['id']}/acknowledge").status_code == 404


def test_both_sides_see_who_has_responded(client, patient, viewer_client, low_oxygen_alert):
    path = f"/alerts/{low_oxygen_alert['id']}"
    shared_path = f"/shared-patients/{patient.id}{path}"
    viewer_client.post(f"{shared_path}/seen")
    client.post(f"{path}/seen")
    client.post(f"{path}/acknowledge")
    mark_alert_handled(db.session.get(Alert, low_oxygen_alert["id"]), StaffMemberFactory())
    db.session.commit()

    for detail in (client.get(path).json, viewer_client.get(shared_path).json):
        (viewer,) = detail["viewers"]
        assert (viewer["name"], viewer["seenAt"]) == ("Anna Adler", NOW.isoformat())
        assert detail["patientSeenAt"] == detail["acknowledgedAt"] == NOW.isoformat()
        assert detail["handledByName"] == "Grace Whitfield"


@pytest.mark.usefixtures("low_oxygen_alert")
def test_an_acknowledgement_reaches_the_viewer_live(ring, viewer_client):
    socket = connect_socket(viewer_client.token)

    ring.acknowledge_open_alert()

    assert [alert["state"] for alert in list_events(socket, "alert:updated")] == ["acknowledged"]


def test_a_viewer_who_joined_after_the_notification_is_not_listed_as_notified(
    client, patient, low_oxygen_alert
):
    ShareGrantFactory(owner=patient)

    assert client.get(f"/alerts/{low_oxygen_alert['id']}").json["viewers"] == []
