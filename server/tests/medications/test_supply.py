from datetime import timedelta

import pytest

from ringwell.models.order import OrderState
from ringwell.models.staff import StaffRole
from tests.factories.accounts import StaffMemberFactory
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import DrugFactory, OrderFactory, OtcDrugFactory
from tests.support.clients import create_client
from tests.support.jobs import run_job


def ship_order(patient, drug, **fields):
    return OrderFactory(user_id=patient.id, drug=drug, state=OrderState.SHIPPED, **fields)


def mark_delivered(order):
    pharmacist_client = create_client(StaffMemberFactory(role=StaffRole.PHARMACIST))
    pharmacist_client.post(f"/staff/orders/{order.id}/deliver")


def deliver_order(patient, drug, **fields):
    order = ship_order(patient, drug, **fields)
    mark_delivered(order)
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
    order = ship_order(patient, OtcDrugFactory(pack="90 tablets"), qty=2)

    mark_delivered(order)
    mark_delivered(order)

    assert get_supply(medicines) == 183


def test_count_during_shipping_asks_whether_it_includes_the_delivery(medicines, patient):
    drug = OtcDrugFactory()
    medication = medicines.add_medication(drug, supplyUnits=3)
    ship_order(patient, drug)

    response = medicines.put_supply(medication, 33)

    assert (response.status_code, response.json["code"]) == (409, "delivery_in_transit")
    assert get_supply(medicines) == 3


def test_count_of_another_medicine_during_shipping_does_not_ask(medicines, patient):
    medication = medicines.add_medication()
    ship_order(patient, OtcDrugFactory())

    assert medicines.put_supply(medication, 33).status_code == 200


@pytest.mark.parametrize(("includes_delivery", "expected_units"), [(True, 33), (False, 63)])
def test_delivery_tops_up_only_a_count_that_excludes_it(
    medicines, patient, includes_delivery, expected_units
):
    drug = OtcDrugFactory()
    medication = medicines.add_medication(drug, supplyUnits=3)
    order = ship_order(patient, drug)
    medicines.put_supply(medication, 33, includesDelivery=includes_delivery)

    mark_delivered(order)

    assert get_supply(medicines) == expected_units


def test_delivery_counted_in_a_new_medicine_is_not_added_again(medicines, patient):
    drug = OtcDrugFactory()
    order = ship_order(patient, drug)
    medicines.add_medication(drug, supplyUnits=30, includesDelivery=True)

    mark_delivered(order)

    assert get_supply(medicines) == 30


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
    ship_order(patient, drug)
    time_machine.shift(timedelta(hours=5))

    run_job("notify_low_supplies")

    assert medicines.count_notifications("low_supply") == 0
