from datetime import timedelta

import pytest

from ringwell.models.order import OrderState
from ringwell.models.staff import StaffRole
from tests.factories.accounts import StaffMemberFactory
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import DrugFactory, OrderFactory, OtcDrugFactory
from tests.support.clients import create_client
from tests.support.jobs import run_job


def deliver_order(patient, drug, attempt_count=1, **fields):
    order = OrderFactory(user_id=patient.id, drug=drug, state=OrderState.SHIPPED, **fields)
    pharmacist_client = create_client(StaffMemberFactory(role=StaffRole.PHARMACIST))
    for _ in range(attempt_count):
        pharmacist_client.post(f"/staff/orders/{order.id}/deliver")
    return order


def get_supply(medicines):
    [medication] = medicines.list_medications()
    return medication["supplyUnits"]


@pytest.mark.parametrize(
    ("fields", "expected_date"),
    [
        ({"supplyUnits": 0}, "2027-03-01"),
        ({"supplyUnits": 30}, "2027-03-31"),
        ({"supplyUnits": 5, "times": ["08:00", "20:00"]}, "2027-03-03"),
        ({"supplyUnits": 7, "units": 0.5}, "2027-03-15"),
        ({"supplyUnits": 0.7, "units": 0.1}, "2027-03-08"),
        ({"supplyUnits": 4, "weekdays": [3]}, "2027-03-31"),
        ({"supplyUnits": 4, "times": []}, None),
    ],
)
def test_supply_runs_out_at_the_first_uncovered_dose(medicines, fields, expected_date):
    assert medicines.add_medication(**fields)["runsOutOn"] == expected_date


def test_supply_counts_down_only_while_active(medicines, time_machine):
    medication = medicines.add_medication(supplyUnits=30)
    time_machine.shift(timedelta(days=10))
    medicines.put_state(medication, "paused")
    time_machine.shift(timedelta(days=5))
    medicines.put_state(medication, "active")
    time_machine.shift(timedelta(days=1))

    assert get_supply(medicines) == 19


def test_delivery_of_another_pack_size_tops_up_once(medicines, patient):
    medicines.add_medication(OtcDrugFactory(), supplyUnits=3)

    deliver_order(patient, OtcDrugFactory(pack="90 tablets"), attempt_count=2, qty=2)

    assert get_supply(medicines) == 183


def test_delivery_of_another_strength_does_not_top_up(medicines, patient):
    medicines.add_medication(OtcDrugFactory(), supplyUnits=3)

    deliver_order(patient, OtcDrugFactory(strength="325 mg"))

    assert get_supply(medicines) == 3


def test_delivery_tops_up_a_typed_medicine_of_the_same_name(medicines, patient):
    medicines.add_medication(name="aspirin 81mg")

    deliver_order(patient, OtcDrugFactory())

    assert get_supply(medicines) == 30


def test_pack_without_a_count_makes_the_supply_unknown(medicines, patient):
    drug = OtcDrugFactory(pack="1 inhaler")
    medicines.add_medication(drug, unit="puff", supplyUnits=3)

    deliver_order(patient, drug)

    assert get_supply(medicines) is None


def test_delivery_with_new_instructions_asks_for_a_review(medicines, patient):
    drug = DrugFactory()
    medicines.add_medication(drug, instructions="Half a tablet")

    deliver_order(
        patient, drug, prescription_id=PrescriptionFactory(user_id=patient.id, drug=drug).id
    )

    [medication] = medicines.list_medications()
    assert (medication["instructions"], medication["needsReview"]) == (
        "One tablet each morning",
        True,
    )


@pytest.mark.parametrize(("day_count", "expected_units"), [(0, 60), (10, None)])
def test_only_a_fresh_delivery_fills_in_the_supply(
    client, patient, time_machine, day_count, expected_units
):
    order = deliver_order(patient, OtcDrugFactory(), qty=2)
    time_machine.shift(timedelta(days=day_count))

    [draft] = client.get(f"/orders/{order.id}/medication-drafts").json["items"]

    assert draft["supplyUnits"] == expected_units


def test_pack_in_millilitres_leaves_the_unit_to_the_patient(client, patient):
    order = deliver_order(patient, OtcDrugFactory(pack="10 mL"))

    [draft] = client.get(f"/orders/{order.id}/medication-drafts").json["items"]

    assert (draft["unit"], draft["supplyUnits"]) == (None, None)


def test_low_supply_notifies_once_in_the_daytime_from_seven_days(medicines, time_machine):
    medicines.add_medication(supplyUnits=8)
    notification_counts = []

    for hour_count in (5, 15, 7, 1):
        time_machine.shift(timedelta(hours=hour_count))
        run_job("notify_low_supplies")
        notification_counts.append(medicines.count_notifications("low_supply"))

    assert notification_counts == [0, 0, 1, 1]


def test_low_supply_with_an_open_order_does_not_notify(medicines, patient, time_machine):
    drug = OtcDrugFactory()
    medicines.add_medication(drug, supplyUnits=2)
    OrderFactory(user_id=patient.id, drug=drug, state=OrderState.SHIPPED)
    time_machine.shift(timedelta(hours=5))

    run_job("notify_low_supplies")

    assert medicines.count_notifications("low_supply") == 0
