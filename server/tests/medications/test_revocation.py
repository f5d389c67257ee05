import pytest

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.order import OrderState
from ringwell.services.medications.deliveries import top_up_supplies
from ringwell.services.prescriptions import revoke_prescription
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import DrugFactory, OrderFactory


@pytest.fixture
def drug(app):
    return DrugFactory()


@pytest.fixture
def prescription(patient, drug):
    return PrescriptionFactory(user_id=patient.id, drug=drug)


@pytest.fixture
def medication(medicines, drug, prescription):
    return medicines.add_medication(drug, prescriptionId=str(prescription.id))


@pytest.fixture
def deliver_prescription(patient, drug):
    def create_delivery(prescription):
        order = OrderFactory(
            user_id=patient.id, drug=drug, state=OrderState.SHIPPED, prescription_id=prescription.id
        )
        top_up_supplies(order, get_now())
        db.session.commit()

    return create_delivery


def list_revocation_flags(medicines):
    return [item["isPrescriptionRevoked"] for item in medicines.list_medications()]


def test_revocation_flags_the_medicine_and_changes_nothing_else(
    medicines, medication, prescription
):
    revoke_prescription(prescription, get_now())

    assert medication["isPrescriptionRevoked"] is False
    assert medicines.list_medications() == [medication | {"isPrescriptionRevoked": True}]


def test_revoking_another_prescription_flags_nothing(medicines, medication, patient, drug):
    revoke_prescription(PrescriptionFactory(user_id=patient.id, drug=drug), get_now())

    assert list_revocation_flags(medicines) == [False]


def test_delivery_of_a_new_prescription_clears_the_flag(
    medicines, medication, prescription, patient, drug, deliver_prescription
):
    revoke_prescription(prescription, get_now())

    deliver_prescription(PrescriptionFactory(user_id=patient.id, drug=drug))

    assert list_revocation_flags(medicines) == [False]


def test_medicine_refilled_from_a_revoked_prescription_is_flagged(
    medicines, prescription, drug, deliver_prescription
):
    medicines.add_medication(drug)
    deliver_prescription(prescription)

    revoke_prescription(prescription, get_now())

    assert list_revocation_flags(medicines) == [True]


def test_renewal_tells_the_doctor_of_the_revocation(medicines, medication, prescription):
    revoke_prescription(prescription, get_now())

    assert "was withdrawn" in medicines.get_renewal(medication)["complaint"]


def test_health_summary_shows_the_revocation(client, medication, prescription):
    revoke_prescription(prescription, get_now())

    assert "Prescription withdrawn" in client.get("/health-summary").text
