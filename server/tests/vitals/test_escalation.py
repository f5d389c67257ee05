from functools import partial

import pytest

from ringwell.extensions import db
from ringwell.models.alert import Alert
from ringwell.models.share_grant import GrantState
from ringwell.services.alerts import mark_alert_handled
from tests.factories.accounts import ShareGrantFactory, StaffMemberFactory
from tests.reports.support import post_blood_pressure
from tests.support.jobs import run_concurrently, run_job
from tests.support.readings import HOUR, MINUTE, NOW

DUE_AT = NOW + 10 * MINUTE


@pytest.fixture
def escalate_alerts(gateways, settings):
    """Return a function that runs the job and lists every SMS recipient but the care team."""

    def run_escalation(now=DUE_AT):
        run_job("escalate_alerts", now)
        phones = [message.phone for message in gateways.sms.messages]
        return sorted(phone for phone in phones if phone != settings.on_call_number)

    return run_escalation


@pytest.mark.usefixtures("low_oxygen_alert")
def test_the_sms_goes_once_after_ten_minutes(patient, grant, escalate_alerts):
    expected_phones = sorted([patient.phone, grant.viewer.phone])

    assert escalate_alerts(DUE_AT - MINUTE) == []
    assert escalate_alerts(DUE_AT) == expected_phones
    assert escalate_alerts(DUE_AT + HOUR) == expected_phones


@pytest.mark.usefixtures("low_oxygen_alert")
def test_no_sms_goes_to_a_released_number(patient, escalate_alerts):
    patient.is_phone_released = True
    db.session.commit()

    assert escalate_alerts() == []


@pytest.mark.usefixtures("low_oxygen_alert")
def test_concurrent_jobs_send_one_sms(patient, escalate_alerts):
    run_concurrently([partial(run_job, "escalate_alerts", DUE_AT)] * 3)

    assert escalate_alerts().count(patient.phone) == 1


@pytest.mark.usefixtures("low_oxygen_alert", "grant")
def test_the_sms_names_the_patient_and_has_no_health_value(gateways, escalate_alerts):
    escalate_alerts()

    assert {message.text for message in gateways.sms.messages} == {
        "Alert for Ruth Adler. A reading needs attention. Open Ringwell to see it.",
        "Ringwell: New alert for Ruth Adler. Open the work queue.",
    }


def test_a_viewer_who_has_seen_the_alert_gets_no_sms(
    patient, grant, viewer_client, low_oxygen_alert, escalate_alerts
):
    viewer_client.post(f"/shared-patients/{patient.id}/alerts/{low_oxygen_alert['id']}/seen")

    assert grant.viewer.phone not in escalate_alerts()


def test_a_reopened_alert_is_texted_to_a_viewer_who_saw_it_earlier(
    patient, grant, viewer_client, ring, low_oxygen_alert, escalate_alerts
):
    viewer_client.post(f"/shared-patients/{patient.id}/alerts/{low_oxygen_alert['id']}/seen")
    ring.acknowledge_open_alert()

    ring.upload_series("spo2", [80], NOW)

    assert grant.viewer.phone in escalate_alerts()


@pytest.mark.usefixtures("low_oxygen_alert")
@pytest.mark.parametrize("fields", [{"scopes": ["vitals"]}, {"state": GrantState.REVOKED}])
def test_a_viewer_without_access_to_alerts_gets_no_sms(patient, fields, escalate_alerts):
    grant = ShareGrantFactory(owner=patient, **fields)

    assert grant.viewer.phone not in escalate_alerts()


def test_a_handled_alert_sends_no_sms(low_oxygen_alert, escalate_alerts):
    mark_alert_handled(db.session.get(Alert, low_oxygen_alert["id"]), StaffMemberFactory())
    db.session.commit()

    assert escalate_alerts() == []


@pytest.mark.usefixtures("low_oxygen_alert")
@pytest.mark.parametrize(("latest_value", "expects_sms"), [(96, False), (88, True)])
def test_an_acknowledged_alert_is_texted_unless_the_reading_has_recovered(
    ring, grant, escalate_alerts, latest_value, expects_sms
):
    ring.acknowledge_open_alert()
    ring.upload_series("spo2", [latest_value], NOW)

    assert (grant.viewer.phone in escalate_alerts()) == expects_sms


def test_an_episode_that_ended_over_24_hours_ago_sends_no_sms(ring, escalate_alerts):
    ring.upload_series("spo2", [88, 88, 88], NOW - 25 * HOUR)

    assert escalate_alerts() == []


@pytest.mark.usefixtures("ring")
def test_a_no_data_alert_is_texted_but_not_to_the_on_call_number(
    patient, gateways, escalate_alerts
):
    run_job("raise_no_data_alerts", NOW + 24 * HOUR)

    escalate_alerts(DUE_AT + 24 * HOUR)

    assert [message.phone for message in gateways.sms.messages] == [patient.phone]


@pytest.mark.parametrize(("latest_systolic", "expects_sms"), [(150, False), (182, True)])
def test_an_acknowledged_blood_pressure_alert_is_texted_unless_a_later_reading_is_lower(
    client, patient, ring, escalate_alerts, latest_systolic, expects_sms
):
    post_blood_pressure(client, 190, 100, measuredAt=(NOW - MINUTE).isoformat())
    post_blood_pressure(client, latest_systolic, 90)
    ring.acknowledge_open_alert()

    assert (patient.phone in escalate_alerts()) == expects_sms


@pytest.mark.usefixtures("low_oxygen_alert")
def test_a_new_alert_texts_the_on_call_number_once(gateways, settings):
    assert [message.phone for message in gateways.sms.messages] == [settings.on_call_number]
