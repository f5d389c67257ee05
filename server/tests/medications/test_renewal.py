from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.models.consultation import ConsultationState
from ringwell.models.order import OrderState
from tests.factories.consult import ConsultationFactory, PrescriptionFactory
from tests.factories.pharmacy import DrugFactory, OrderFactory, OtcDrugFactory
from tests.support.jobs import run_job
from tests.support.shopper import Shopper


@pytest.fixture
def drug(app):
    return DrugFactory()


@pytest.fixture
def expired_prescription(patient, drug):
    issued_at = get_now() - timedelta(days=30)
    return PrescriptionFactory(user_id=patient.id, drug=drug, issued_at=issued_at)


def test_expired_prescription_renews_with_its_doctor(medicines, drug, expired_prescription):
    renewal = medicines.get_renewal(medicines.add_medication(drug))

    assert renewal["kind"] == "consultation"
    assert renewal["doctorId"] == str(expired_prescription.doctor_id)
    assert "Amlodipine 5 mg" in renewal["complaint"]


def test_open_consultation_is_not_paid_for_again(medicines, patient, drug, expired_prescription):
    consultation = ConsultationFactory(
        user_id=patient.id, doctor=expired_prescription.doctor, state=ConsultationState.WAITING
    )

    renewal = medicines.get_renewal(medicines.add_medication(drug))

    assert renewal["consultationId"] == str(consultation.id)


def test_valid_prescription_fills_the_cart(medicines, patient, drug):
    PrescriptionFactory(user_id=patient.id, drug=drug, qty=2)

    renewal = medicines.get_renewal(medicines.add_medication(drug))

    assert (renewal["kind"], renewal["drug"]["id"], renewal["qty"]) == ("cart", str(drug.id), 2)


def test_over_the_counter_medicine_renews_with_a_pack_in_stock(medicines):
    pack_in_stock = OtcDrugFactory(pack="90 tablets")

    renewal = medicines.get_renewal(medicines.add_medication(OtcDrugFactory(stock=0)))

    assert (renewal["kind"], renewal["drug"]["id"]) == ("cart", str(pack_in_stock.id))


def test_ordered_refill_is_tracked(medicines, patient, drug):
    order = OrderFactory(user_id=patient.id, drug=drug, state=OrderState.PAID)

    assert medicines.get_renewal(medicines.add_medication(drug))["orderId"] == str(order.id)


def test_medicine_without_a_prescriber_offers_the_doctors(medicines, drug):
    renewal = medicines.get_renewal(medicines.add_medication(drug))

    assert (renewal["kind"], renewal["doctorId"]) == ("doctors", None)


def test_unused_prescription_notifies_once_a_day_before_expiry(medicines, patient, time_machine):
    PrescriptionFactory(user_id=patient.id)
    notification_counts = []

    for hour_count in (47, 2, 1):
        time_machine.shift(timedelta(hours=hour_count))
        run_job("notify_expiring_prescriptions")
        notification_counts.append(medicines.count_notifications("prescription_expiry"))

    assert notification_counts == [0, 1, 1]


def test_used_prescription_does_not_notify(medicines, patient, drug, time_machine):
    PrescriptionFactory(user_id=patient.id, drug=drug)
    Shopper(patient).buy_cart({drug: 1})
    time_machine.shift(timedelta(hours=50))

    run_job("notify_expiring_prescriptions")

    assert medicines.count_notifications("prescription_expiry") == 0


def test_checkout_warns_about_a_current_medicine_of_another_name(medicines, patient):
    drug = OtcDrugFactory(name="Acetaminophen", strength="500 mg")
    medicines.add_medication(OtcDrugFactory(name="Tylenol", generic_name="acetaminophen"))

    [warning] = Shopper(patient).preview_cart({drug: 1})["sharedIngredients"]

    assert warning["currentMedicineNames"] == ["Tylenol 81 mg"]
