"""What editing or deleting a reading does to the alert that it raised."""

import pytest

from ringwell.models.share_grant import Scope
from tests.factories.accounts import ShareGrantFactory, StaffMemberFactory
from tests.reports.support import (
    DAY,
    NOW,
    generate_reports,
    list_reports,
    post_blood_pressure,
    post_glucose,
    upload_heart_rate,
)
from tests.support.clients import connect_socket, create_client, list_events
from tests.support.jobs import run_job
from tests.support.readings import HOUR, MINUTE


@pytest.fixture
def mistyped(client):
    """A reading of 231/85, which has raised an alert."""
    return post_blood_pressure(client, 231, 85).json


@pytest.fixture
def manager_client():
    return create_client(StaffMemberFactory())


def correct_systolic(client, measurement, systolic, **fields):
    response = post_blood_pressure(client, systolic, 85, id=measurement["id"], **fields)
    assert response.status_code == 201


def delete_measurement(client, measurement):
    assert client.delete(f"/measurements/{measurement['id']}").status_code == 204


def list_alerts(client):
    return client.get("/alerts").json["items"]


def get_only_alert(client):
    (alert,) = list_alerts(client)
    return client.get(f"/alerts/{alert['id']}").json


def list_corrections(alert):
    return [(item["previousValue"], item["value"]) for item in alert["corrections"]]


def count_notifications(client):
    return len(client.get("/notifications").json["items"])


def test_a_correction_to_a_safe_value_withdraws_the_alert(client, mistyped):
    correct_systolic(client, mistyped, 131)

    assert get_only_alert(client)["withdrawnAt"] == NOW.isoformat()
    assert client.get("/home").json["openAlerts"] == []


def test_deleting_the_reading_withdraws_the_alert(client, mistyped):
    delete_measurement(client, mistyped)

    alert = get_only_alert(client)
    assert (alert["withdrawnAt"], list_corrections(alert)) == (NOW.isoformat(), [(231, None)])


def test_staff_keep_a_withdrawn_alert_in_their_queue_with_each_correction(
    client, manager_client, mistyped, time_machine
):
    correct_systolic(client, mistyped, 213)
    time_machine.shift(MINUTE)
    correct_systolic(client, mistyped, 131)

    (work_item,) = manager_client.get("/staff/work-queue").json["items"]
    alert = manager_client.get(f"/staff/alerts/{work_item['resourceId']}").json
    assert list_corrections(alert) == [(231, 213), (213, 131)]


def test_a_handled_alert_stays_handled_when_it_is_withdrawn(client, manager_client, mistyped):
    manager_client.post(f"/staff/alerts/{get_only_alert(client)['id']}/handle")

    delete_measurement(client, mistyped)

    alert = get_only_alert(client)
    assert (alert["state"], alert["withdrawnAt"]) == ("handled", NOW.isoformat())


def test_a_withdrawn_alert_sends_no_sms(client, patient, gateways, mistyped):
    delete_measurement(client, mistyped)

    run_job("escalate_alerts", NOW + 10 * MINUTE)

    assert patient.phone not in [message.phone for message in gateways.sms.messages]


def test_a_correction_that_is_still_dangerous_changes_the_open_alert(client, mistyped):
    correct_systolic(client, mistyped, 191)

    alert = get_only_alert(client)
    assert (alert["state"], alert["value"], alert["withdrawnAt"]) == ("open", 191, None)
    assert count_notifications(client) == 1


@pytest.mark.parametrize(("systolic", "expected_state"), [(230, "acknowledged"), (232, "open")])
def test_only_a_worse_correction_reopens_an_acknowledged_alert(
    client, mistyped, systolic, expected_state
):
    client.post(f"/alerts/{get_only_alert(client)['id']}/acknowledge")

    correct_systolic(client, mistyped, systolic)

    alert = get_only_alert(client)
    assert (alert["state"], alert["value"]) == (expected_state, systolic)


@pytest.mark.parametrize(("diastolic", "expected_state"), [(119, "handled"), (120, "open")])
def test_a_diastolic_pressure_corrected_to_its_limit_reopens_the_alert(
    client, manager_client, mistyped, diastolic, expected_state
):
    manager_client.post(f"/staff/alerts/{get_only_alert(client)['id']}/handle")

    post_blood_pressure(client, 200, diastolic, id=mistyped["id"])

    assert get_only_alert(client)["state"] == expected_state


def test_a_worse_correction_joins_another_open_alert(client, mistyped, time_machine):
    client.post(f"/alerts/{get_only_alert(client)['id']}/acknowledge")
    time_machine.shift(MINUTE)
    post_blood_pressure(client, 185, 85, measuredAt=(NOW - HOUR).isoformat())

    correct_systolic(client, mistyped, 240)

    open_alert, first_alert = list_alerts(client)
    assert (open_alert["state"], open_alert["value"]) == ("open", 240)
    assert first_alert["withdrawnAt"] is not None


def test_a_corrected_time_moves_the_alert(client, mistyped):
    correct_systolic(client, mistyped, 231, measuredAt=(NOW - HOUR).isoformat())

    alert = get_only_alert(client)
    assert (alert["at"], alert["corrections"]) == ((NOW - HOUR).isoformat(), [])


@pytest.mark.parametrize("elapsed", [0 * MINUTE, 5 * MINUTE])
def test_the_alert_stays_open_for_its_other_reading(client, time_machine, elapsed):
    post_blood_pressure(client, 185, 85)
    time_machine.shift(elapsed)

    delete_measurement(client, post_blood_pressure(client, 231, 85).json)

    alert = get_only_alert(client)
    assert (alert["state"], alert["value"], alert["withdrawnAt"]) == ("open", 185, None)


def test_a_deleted_reading_cancels_its_deferred_notification(client, time_machine):
    post_blood_pressure(client, 185, 85)
    time_machine.shift(5 * MINUTE)
    delete_measurement(client, post_blood_pressure(client, 231, 85).json)

    run_job("send_deferred_alert_notifications", NOW + HOUR)

    assert count_notifications(client) == 1


def test_a_corrected_unit_replaces_a_low_alert_with_a_high_one(client):
    saved = post_glucose(client, 25, isConfirmed=True).json

    post_glucose(client, 25, "mmol/L", id=saved["id"])

    is_withdrawn_by_kind = {
        alert["kind"]: bool(alert["withdrawnAt"]) for alert in list_alerts(client)
    }
    assert is_withdrawn_by_kind == {"glucose_low": True, "glucose_high": False}


def test_a_withdrawn_reading_alerts_again_when_it_is_changed_back(client, mistyped):
    correct_systolic(client, mistyped, 131)

    correct_systolic(client, mistyped, 231)

    assert [alert["value"] for alert in client.get("/home").json["openAlerts"]] == [231]


def test_family_is_sent_the_withdrawal(client, patient, mistyped):
    socket = connect_socket(create_client(ShareGrantFactory(owner=patient).viewer).token)

    delete_measurement(client, mistyped)

    (alert,) = list_events(socket, "alert:updated")
    assert alert["withdrawnAt"] == NOW.isoformat()


def test_family_does_not_count_a_withdrawn_alert(client, patient, mistyped):
    viewer_client = create_client(ShareGrantFactory(owner=patient).viewer)

    delete_measurement(client, mistyped)

    (summary,) = viewer_client.get("/shared-patients").json["items"]
    assert (summary["openAlertCount"], summary["acknowledgedAlertCount"]) == (0, 0)


def test_the_corrected_value_needs_the_vitals_scope(client, patient, mistyped):
    viewer_client = create_client(ShareGrantFactory(owner=patient, scopes=[Scope.ALERTS]).viewer)
    correct_systolic(client, mistyped, 131)

    path = f"/shared-patients/{patient.id}/alerts/{get_only_alert(client)['id']}"
    (correction,) = viewer_client.get(path).json["corrections"]

    assert [correction[key] for key in ("isDeletion", "value", "secondaryValue")] == [
        False,
        None,
        None,
    ]


def test_a_report_omits_a_withdrawn_alert(client, ring):
    upload_heart_rate(ring, "2026-03-08")
    saved = post_blood_pressure(client, 231, 85, measuredAt=(NOW - DAY).isoformat()).json
    generate_reports()

    delete_measurement(client, saved)

    assert client.get(f"/reports/{list_reports(client, 'day')[0]['id']}").json["alerts"] == []


def test_the_health_summary_omits_a_withdrawn_alert(client, mistyped):
    correct_systolic(client, mistyped, 131)

    sections = client.get("/health-summary").json["sections"]

    assert [section["entries"] for section in sections if section["key"] == "alerts"] == [[]]
