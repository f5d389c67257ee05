import uuid

import pytest

from ringwell.clock import get_now
from ringwell.models.consultation import Consultation
from ringwell.services.staff_accounts import set_staff_enabled
from tests.factories.accounts import ProfileFactory
from tests.factories.care import MedicalRecordFactory
from tests.factories.consult import ConsultationFactory, DoctorFactory
from tests.support.clients import create_client
from tests.support.database import count_rows, count_statements


@pytest.fixture
def open_consultation(client, doctor):
    body = {"doctorId": str(doctor.id), "complaint": "My ankles are swollen."}
    return lambda **fields: client.post("/consultations", json=body | fields)


def test_doctors_of_an_area_are_listed_online_first(client):
    offline_doctor = DoctorFactory(online=False)
    online_doctor = DoctorFactory()
    DoctorFactory(areas=["lungs"])

    items = client.get("/doctors?area=heart").json["items"]

    assert [item["id"] for item in items] == [str(online_doctor.id), str(offline_doctor.id)]


def test_disabled_doctor_is_not_listed(client, doctor):
    set_staff_enabled(doctor.staff_member, False)

    assert client.get("/doctors").json["items"] == []


def test_disabled_doctor_cannot_be_consulted(doctor, open_consultation):
    set_staff_enabled(doctor.staff_member, False)

    assert open_consultation().json["code"] == "doctor_unavailable"


def test_new_consultation_is_unpaid_at_the_doctors_fee(patient, open_consultation):
    record_ids = [str(MedicalRecordFactory(user_id=patient.id).id)]

    consultation = open_consultation(recordIds=record_ids).json

    assert (consultation["state"], consultation["fee"]) == ("unpaid", 1800)
    assert (consultation["recordIds"], consultation["includeHealthSummary"]) == (record_ids, True)


def test_another_persons_record_cannot_be_attached(open_consultation):
    record = MedicalRecordFactory(user_id=ProfileFactory().id)

    assert open_consultation(recordIds=[str(record.id)]).status_code == 404
    assert count_rows(Consultation) == 0


@pytest.mark.parametrize("fields", [{"fee": 1}, {"complaint": "  "}, {"complaint": "a" * 2001}])
def test_client_fee_or_unusable_complaint_is_refused(open_consultation, fields):
    assert open_consultation(**fields).status_code == 422


def test_red_flag_complaint_gets_advice_before_payment(open_consultation):
    consultation = open_consultation(complaint="I have chest pain").json

    assert consultation["state"] == "unpaid"
    assert "Call 911 now" in consultation["emergencyAdvice"]


def test_red_flag_complaint_texts_the_on_call_number(open_consultation, gateways, settings):
    open_consultation(complaint="I have chest pain")

    assert len(gateways.sms.list_texts(settings.on_call_number)) == 1


@pytest.mark.parametrize(("is_ongoing", "expected"), [("true", "active"), ("false", "closed")])
def test_list_separates_ongoing_and_past(client, create_consultation, is_ongoing, expected):
    create_consultation("active")
    create_consultation("closed", closed_at=get_now())

    items = client.get(f"/consultations?isOngoing={is_ongoing}").json["items"]

    assert [item["state"] for item in items] == [expected]


def test_list_statement_count_does_not_grow(client, patient):
    ConsultationFactory(user_id=patient.id)
    initial_count = count_statements(client, "/consultations")

    ConsultationFactory.create_batch(5, user_id=patient.id)

    assert count_statements(client, "/consultations") == initial_count


@pytest.mark.parametrize(
    ("state", "action", "status", "final_state"),
    [
        ("unpaid", "cancel", 200, "cancelled"),
        ("active", "cancel", 409, "active"),
        ("closed", "cancel", 409, "closed"),
        ("unpaid", "close", 409, "unpaid"),
        ("waiting", "close", 409, "waiting"),
        ("active", "close", 200, "closed"),
    ],
)
def test_patient_cancels_or_closes_only_in_the_allowed_states(
    client, create_consultation, state, action, status, final_state
):
    consultation = create_consultation(state)

    assert client.post(f"/consultations/{consultation.id}/{action}").status_code == status
    assert consultation.state == final_state


def test_another_persons_consultation_is_not_found(create_consultation):
    path = f"/consultations/{create_consultation('active').id}"
    other_client = create_client(ProfileFactory())
    message = {"id": str(uuid.uuid4()), "text": "Hello"}

    responses = [
        other_client.get(path),
        other_client.get(f"{path}/messages"),
        other_client.post(f"{path}/messages", json=message),
        *(other_client.post(f"{path}/{action}") for action in ("cancel", "close", "read")),
    ]

    assert {response.status_code for response in responses} == {404}
