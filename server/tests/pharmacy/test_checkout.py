import uuid
from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.models.order import Order
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import AddressFactory, DrugFactory, OtcDrugFactory
from tests.support.database import count_rows
from tests.support.shopper import list_items


def list_blocks(preview):
    return [(block["cause"], block["remedy"], block["maxQty"]) for block in preview["blocks"]]


def test_prescription_only_drug_is_blocked_without_a_prescription(shopper):
    response = shopper.post_order({DrugFactory(): 1})

    assert (response.status_code, response.json["code"]) == (409, "checkout_blocked")
    assert response.json["message"] == "Amlodipine 5 mg needs a prescription."
    assert list_blocks(response.json["details"]) == [("prescription_required", "consult_doctor", 0)]


def test_matching_prescription_is_chosen(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=DrugFactory(name="Metformin"))
    prescription = PrescriptionFactory(user_id=shopper.user_id, drug=drug)

    assert shopper.post_order({drug: 1}).json["prescriptionId"] == str(prescription.id)


def test_prescription_that_covers_the_quantity_is_preferred(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug, qty=1)
    larger_prescription = PrescriptionFactory(user_id=shopper.user_id, drug=drug, qty=3)

    assert shopper.preview_cart({drug: 2})["prescription"]["id"] == str(larger_prescription.id)


@pytest.mark.parametrize(
    ("drug_fields", "expected_block"),
    [
        ({"stock": 2}, ("low_stock", "lower_qty", 2)),
        ({"stock": 0}, ("out_of_stock", "remove", 0)),
        ({"price": None}, ("unavailable", "remove", 0)),
        ({"is_controlled": True, "rx_only": True}, ("controlled", "remove", 0)),
    ],
)
def test_supply_problem_names_its_cause_and_remedy(shopper, drug_fields, expected_block):
    assert list_blocks(shopper.preview_cart({OtcDrugFactory(**drug_fields): 3})) == [expected_block]


def test_every_blocked_item_is_named(shopper):
    response = shopper.post_order({DrugFactory(): 1, OtcDrugFactory(stock=1): 2})

    assert response.json["message"] == (
        "Amlodipine 5 mg needs a prescription. We have only 1 pack of Aspirin 81 mg in stock."
    )


def test_prescription_expires_after_three_days(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug, issued_at=get_now() - timedelta(days=3))

    assert shopper.preview_cart({drug: 1})["blocks"][0]["cause"] == "prescription_expired"


def test_revoked_prescription_blocks(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug, revoked_at=get_now())

    assert shopper.preview_cart({drug: 1})["blocks"][0]["cause"] == "prescription_revoked"


def test_prescription_quantity_is_cumulative(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug, qty=3)
    shopper.buy_cart({drug: 2})

    assert list_blocks(shopper.preview_cart({drug: 2})) == [
        ("prescription_exceeded", "lower_qty", 1)
    ]


def test_used_up_prescription_is_no_longer_offered(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug)
    shopper.buy_cart({drug: 1})

    assert shopper.client.get("/usable-prescriptions").json["items"] == []


def test_cart_that_needs_two_prescriptions_is_ordered_one_at_a_time(shopper):
    first_drug, second_drug = DrugFactory(), DrugFactory(name="Metformin")
    PrescriptionFactory(user_id=shopper.user_id, drug=first_drug)
    PrescriptionFactory(user_id=shopper.user_id, drug=second_drug)

    preview = shopper.preview_cart({first_drug: 1, second_drug: 1})

    assert list_blocks(preview) == [("other_prescription", "order_separately", 0)]
    assert preview["blocks"][0]["drugId"] == str(second_drug.id)


def test_other_pack_of_a_prescribed_product_offers_the_prescribed_one(shopper):
    prescribed_pack = DrugFactory(pack="30 tablets")
    PrescriptionFactory(user_id=shopper.user_id, drug=prescribed_pack)

    [block] = shopper.preview_cart({DrugFactory(pack="90 tablets"): 1})["blocks"]

    assert (block["remedy"], block["replacement"]["id"]) == ("replace", str(prescribed_pack.id))


def test_repeated_lines_are_merged_before_the_prescription_is_checked(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug, qty=1)

    response = shopper.post_order({}, items=list_items({drug: 1}) * 2)

    assert response.json["details"]["blocks"][0]["cause"] == "prescription_exceeded"


@pytest.mark.parametrize("quantities", [[], [0], [-1], [2, -1], [10**12], [99, 1], [1.5], ["1"]])
def test_invalid_quantities_are_refused(shopper, quantities):
    drug_id = str(OtcDrugFactory().id)
    items = [{"drugId": drug_id, "qty": qty} for qty in quantities]

    assert shopper.post_order({}, items=items).status_code == 422


def test_unknown_drug_is_refused(shopper):
    assert (
        shopper.post_order({}, items=[{"drugId": str(uuid.uuid4()), "qty": 1}]).status_code == 422
    )


def test_subtotal_past_the_limit_is_refused(shopper):
    assert shopper.post_order({OtcDrugFactory(price=10_000_000): 2}).status_code == 422


def test_another_persons_prescription_is_not_found(shopper):
    drug = DrugFactory()
    prescription = PrescriptionFactory(user_id=ProfileFactory().id, drug=drug)

    assert shopper.post_order({drug: 1}, prescriptionId=str(prescription.id)).status_code == 404


def test_another_persons_address_is_not_found(shopper):
    address = AddressFactory(user_id=ProfileFactory().id)

    assert shopper.post_order({OtcDrugFactory(): 1}, addressId=str(address.id)).status_code == 404


def test_preview_reports_a_changed_price(client):
    item = {"drugId": str(OtcDrugFactory(price=400).id), "qty": 2, "seenPrice": 360}

    preview = client.post("/checkout-previews", json={"items": [item]}).json

    assert (preview["items"][0]["previousPrice"], preview["subtotal"]) == (360, 800)


def test_order_is_refused_at_another_subtotal_than_the_patient_saw(shopper):
    response = shopper.post_order({OtcDrugFactory(price=400): 1}, expectedSubtotal=360)

    assert response.json["code"] == "price_changed"


def test_repeated_idempotency_key_creates_one_order(shopper):
    cart, headers = {OtcDrugFactory(): 1}, {"Idempotency-Key": "checkout-1"}

    order_ids = {shopper.post_order(cart, headers).json["id"] for _ in range(2)}

    assert (len(order_ids), count_rows(Order)) == (1, 1)
