import uuid
from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.alert import AlertState
from ringwell.models.audit import AuditAction, AuditEntry
from ringwell.services.manager_threads import report_urgent_complaint
from tests.care.helpers import list_messages, list_work_kinds, send_message, send_staff_reply
from tests.factories.accounts import ProfileFactory
from tests.factories.care import MedicalRecordFactory
from tests.factories.vitals import AlertFactory
from tests.support.clients import create_client
from tests.support.database import count_rows


def test_queue_pages_through_all_work_by_priority(client, manager_client, patient, time_machine):
    MedicalRecordFactory(user_id=patient.id)
    send_message(client, "Where is my order?")
    time_machine.move_to(get_now() + timedelta(days=5))
    send_message(create_client(ProfileFactory()), "Can you call me?")
    send_message(create_client(ProfileFactory()), "My knee is stiff")
    AlertFactory(user_id=patient.id)
    report_urgent_complaint(ProfileFactory().id)
    db.session.commit()
    send_message(create_client(ProfileFactory()), "chest pain")

    first_page = manager_client.get("/staff/work-queue?limit=3").json
    second_page = manager_client.get(f"/staff/work-queue?cursor={first_page['nextCursor']}").json

    assert [item["kind"] for item in first_page["items"] + second_page["items"]] == [
        "urgent_chat",
        "urgent_complaint",
        "open_alert",
        "health_concern",
        "overdue_reply",
        "pending_reply",
        "unsummarized_record",
    ]


def test_queue_is_filtered_by_kind_and_patient(manager_client, patient):
    MedicalRecordFactory(user_id=patient.id)
    alert = AlertFactory(user_id=patient.id)
    AlertFactory(user_id=ProfileFactory().id)

    page = manager_client.get(f"/staff/work-queue?kind=open_alert&patientId={patient.id}").json

    assert [item["resourceId"] for item in page["items"]] == [str(alert.id)]


def test_acknowledged_alert_stays_in_the_queue_until_handled(client, manager_client, patient):
    alert = AlertFactory(user_id=patient.id, state=AlertState.ACKNOWLEDGED)
    assert list_work_kinds(manager_client) == ["open_alert"]

    manager_client.post(f"/staff/alerts/{alert.id}/handle")

    assert list_work_kinds(manager_client) == []
    assert client.get(f"/alerts/{alert.id}").json["handledByName"] == "Grace Whitfield"


def test_reply_takes_an_urgent_chat_out_of_the_queue(client, manager_client, patient):
    message_id = send_message(client, "chest pain").json["id"]

    send_staff_reply(manager_client, patient, lastReadMessageId=message_id)

    assert list_work_kinds(manager_client) == []


def test_message_that_the_manager_has_not_read_stays_in_the_queue(client, manager_client, patient):
    first_id = send_message(client, "My ankles are swollen").json["id"]
    send_message(client, "chest pain")

    send_staff_reply(manager_client, patient, lastReadMessageId=first_id)

    assert list_work_kinds(manager_client) == ["urgent_chat"]


def test_chat_is_resolved_without_a_reply(client, manager_client, patient):
    send_message(client, "My ankles are swollen")

    manager_client.post(f"/staff/patients/{patient.id}/messages/resolve", json={})

    assert list_work_kinds(manager_client) == []


def test_resent_reply_is_stored_once(client, manager_client, patient):
    message_id = str(uuid.uuid4())

    for _ in range(2):
        send_staff_reply(manager_client, patient, id=message_id)

    assert len(list_messages(client)) == 1


def test_patient_is_found_by_any_spelling_of_her_number(manager_client, patient):
    ProfileFactory()

    page = manager_client.get("/staff/patients", query_string={"phone": patient.phone[2:]}).json

    assert [item["id"] for item in page["items"]] == [str(patient.id)]
    assert "creditBalance" not in page["items"][0]


@pytest.mark.parametrize(
    ("path", "resource"),
    [
        ("/work-queue", "profile"),
        ("/patients", "profile"),
        ("/patients/{patient_id}", "profile"),
        ("/patients/{patient_id}/vitals", "vitals"),
        ("/patients/{patient_id}/trends?kind=hr&range=day", "vitals"),
        ("/patients/{patient_id}/alerts", "alerts"),
        ("/patients/{patient_id}/messages", "manager_chat"),
        ("/patients/{patient_id}/records", "records"),
        ("/patients/{patient_id}/follow-ups", "follow_ups"),
        ("/alerts/{alert_id}", "alerts"),
        ("/records/{record_id}", "records"),
    ],
)
def test_read_is_audited(manager_client, manager, patient, path, resource):
    ids = {
        "patient_id": patient.id,
        "alert_id": AlertFactory(user_id=patient.id).id,
        "record_id": MedicalRecordFactory(user_id=patient.id).id,
    }

    assert manager_client.get(f"/staff{path.format(**ids)}").status_code == 200

    entry = {"user_id": patient.id, "staff_id": manager.id, "action": AuditAction.READ}
    assert count_rows(AuditEntry, resource=resource, **entry) == 1
