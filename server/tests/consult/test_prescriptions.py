from datetime import datetime, timedelta

import pytest

from ringwell.clock import get_now
from ringwell.models.order import OrderState
from ringwell.models.prescription import Prescription
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import DoctorFactory, PrescriptionFactory
from tests.factories.pharmacy import DrugFactory, OrderFactory
from tests.support.clients import create_client
from tests.support.database import count_rows


def build_item(drug, **fields):
    return {"drugId": str(drug.id), "dose": "½ tablet at night", "qty": 2, **fields}


@pytest.fixture
def prescribe(doctor_client):
    return lambda consultation, items, headers=None: doctor_client.post(
        f"/staff/consultations/{consultation.id}/prescriptions",
        json={"items": items},
        headers=headers,
    )


@pytest.fixture
def create_prescription(patient, create_consultation):
    return lambda days_ago=0, **fields: PrescriptionFactory(
        user_id=patient.id,
        consultation=create_consultation("closed"),
        issued_at=get_now() - timedelta(days=days_ago),
        **fields,
    )


def test_patient_sees_the_prescription_in_the_doctors_words(client, create_consultation, prescribe):
    consultation = create_consultation("active")

    prescribe(consultation, [build_item(DrugFactory())])

    detail = client.get(f"/consultations/{consultation.id}").json
    (item,) = detail["prescriptions"][0]["items"]
    assert (item["displayName"], item["dose"]) == ("Amlodipine 5 mg", "½ tablet at night")
    assert detail["hasUnread"] is True


def test_prescription_expires_after_three_days(create_consultation, prescribe):
    prescription = prescribe(create_consultation("active"), [build_item(DrugFactory())]).json

    issued_at = datetime.fromisoformat(prescription["issuedAt"])
    assert datetime.fromisoformat(prescription["expiresAt"]) - issued_at == timedelta(days=3)


def test_repeated_key_issues_one_prescription(create_consultation, prescribe):
    consultation, items = create_consultation("active"), [build_item(DrugFactory())]

    for _ in range(2):
        prescribe(consultation, items, {"Idempotency-Key": "same"})

    assert count_rows(Prescription) == 1


@pytest.mark.parametrize("state", ["waiting", "closed"])
def test_prescribing_needs_an_active_consultation(create_consultation, prescribe, state):
    assert prescribe(create_consultation(state), [build_item(DrugFactory())]).status_code == 409


@pytest.mark.parametrize("drug_fields", [{"is_controlled": True}, {"price": None}])
def test_drug_that_is_not_sold_cannot_be_prescribed(create_consultation, prescribe, drug_fields):
    response = prescribe(create_consultation("active"), [build_item(DrugFactory(**drug_fields))])

    assert response.json["details"]["fields"] == {
        "items.0.drugId": "This medicine is not for sale."
    }


def test_drug_cannot_be_listed_twice(create_consultation, prescribe):
    response = prescribe(create_consultation("active"), [build_item(DrugFactory())] * 2)

    assert response.json["message"] == "List each medicine once."


def test_revoking_notifies_the_patient_once(client, doctor_client, create_prescription):
    prescription = create_prescription()

    for _ in range(2):
        doctor_client.post(f"/staff/prescriptions/{prescription.id}/revoke")

    assert client.get(f"/prescriptions/{prescription.id}").json["status"] == "revoked"
    assert len(client.get("/notifications").json["items"]) == 1


def test_expired_prescription_is_reissued_once(client, doctor_client, create_prescription):
    path = f"/staff/prescriptions/{create_prescription(days_ago=4).id}/reissue"

    statuses = [doctor_client.post(path).status_code for _ in range(2)]

    new_prescription, old_prescription = client.get("/prescriptions").json["items"]
    assert statuses == [201, 409]
    assert (new_prescription["status"], old_prescription["status"]) == ("valid", "expired")
    assert new_prescription["items"] == old_prescription["items"]


@pytest.mark.parametrize(("days_ago", "is_revoked"), [(1, False), (4, True)])
def test_valid_or_revoked_prescription_is_not_reissued(
    doctor_client, create_prescription, days_ago, is_revoked
):
    prescription = create_prescription(days_ago, revoked_at=get_now() if is_revoked else None)

    assert doctor_client.post(f"/staff/prescriptions/{prescription.id}/reissue").status_code == 409


def test_used_prescription_is_not_reissued(patient, doctor_client, create_prescription):
    prescription = create_prescription(days_ago=4)
    OrderFactory(
        user_id=patient.id,
        drug=prescription.items[0].drug,
        prescription_id=prescription.id,
        state=OrderState.PAID,
        is_reserved=True,
    )

    response = doctor_client.post(f"/staff/prescriptions/{prescription.id}/reissue")

    assert response.json["code"] == "prescription_used"


def test_prescription_is_hidden_from_other_patients_and_doctors(create_prescription):
    path = f"/prescriptions/{create_prescription().id}"

    assert create_client(ProfileFactory()).get(path).status_code == 404
    assert (
        create_client(DoctorFactory().staff_member).post(f"/staff{path}/revoke").status_code == 404
    )
