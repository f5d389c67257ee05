import pytest

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.audit import AuditAction, AuditEntry
from ringwell.models.notification import Notification
from ringwell.models.order import OrderState
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import DrugFactory, OrderFactory, OtcDrugFactory
from tests.support.clients import connect_socket, list_events
from tests.support.database import count_rows


def take_steps(pharmacist, order_id, *steps):
    return [pharmacist.post(f"/staff/orders/{order_id}/{step}") for step in steps][-1]


def test_queue_has_the_open_orders_first_paid_first(pharmacist, patient):
    states = [OrderState.PACKED, OrderState.UNPAID, OrderState.PAID, OrderState.DELIVERED]
    for state in states:
        OrderFactory(user_id=patient.id, state=state)

    assert [o["state"] for o in pharmacist.get("/staff/orders").json["items"]] == ["packed", "paid"]


def test_queue_filters_by_state(pharmacist, patient):
    OrderFactory(user_id=patient.id, state=OrderState.PACKED)

    assert pharmacist.get("/staff/orders?state=paid").json["items"] == []


def test_unpaid_order_is_not_found(pharmacist, patient):
    assert pharmacist.get(f"/staff/orders/{OrderFactory(user_id=patient.id).id}").status_code == 404


def test_record_has_the_prescription_address_and_allergies(pharmacist, shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug)
    shopper.client.patch("/me", json={"allergies": ["Penicillin"]})

    record = pharmacist.get(f"/staff/orders/{shopper.buy_cart({drug: 1})}").json

    assert record["prescription"]["items"][0]["dose"] == "One tablet each morning"
    assert record["order"]["address"]["city"] == "Springfield"
    assert record["allergies"] == ["Penicillin"]


def test_reading_and_changing_an_order_are_audited(pharmacist, patient):
    order = OrderFactory(user_id=patient.id, state=OrderState.PAID)

    pharmacist.get(f"/staff/orders/{order.id}")
    take_steps(pharmacist, order.id, "pack")

    assert [count_rows(AuditEntry, action=a, resource_id=order.id) for a in AuditAction] == [1, 1]


def test_each_step_reaches_the_patient_live(pharmacist, shopper):
    order_id = shopper.buy_cart({OtcDrugFactory(): 1})
    socket = connect_socket(shopper.client.token)

    take_steps(pharmacist, order_id, "pack", "ship", "deliver")

    states = [event["state"] for event in list_events(socket, "order:state")]
    assert states == ["packed", "shipped", "delivered"]
    assert count_rows(Notification, kind="order") == 2


@pytest.mark.parametrize("steps", [["ship"], ["deliver"], ["pack", "pack"]])
def test_step_out_of_order_is_refused(pharmacist, patient, steps):
    order = OrderFactory(user_id=patient.id, state=OrderState.PAID)

    assert take_steps(pharmacist, order.id, *steps).json["code"] == "wrong_order_state"


def test_revoked_prescription_blocks_packing(pharmacist, shopper):
    drug = DrugFactory()
    prescription = PrescriptionFactory(user_id=shopper.user_id, drug=drug)
    order_id = shopper.buy_cart({drug: 1})
    prescription.revoked_at = get_now()
    db.session.commit()

    assert take_steps(pharmacist, order_id, "pack").json["code"] == "prescription_revoked"


@pytest.mark.parametrize(("steps", "expected_stock"), [(["pack"], 5), (["pack", "ship"], 4)])
def test_cancelling_refunds_and_restocks_what_has_not_shipped(
    pharmacist, shopper, gateways, steps, expected_stock
):
    drug = OtcDrugFactory(stock=5)
    order_id = shopper.buy_cart({drug: 1})
    take_steps(pharmacist, order_id, *steps)

    pharmacist.post(f"/staff/orders/{order_id}/cancel", json={"reason": "Damaged."})

    assert shopper.get_order(order_id)["cancellationReason"] == "Damaged."
    assert (gateways.payment.compute_net_amount(), drug.stock) == (0, expected_stock)


@pytest.mark.parametrize(
    ("changes", "expected_values"),
    [
        ({"stock": 3}, (360, 3)),
        ({"stockDelta": -4}, (360, 6)),
        ({"price": 400}, (400, 10)),
        ({"price": None}, (None, 10)),
    ],
)
def test_price_and_stock_are_updated(pharmacist, changes, expected_values):
    drug = OtcDrugFactory(price=360, stock=10)

    pharmacist.patch(f"/staff/drugs/{drug.id}", json=changes)

    assert (drug.price, drug.stock) == expected_values


@pytest.mark.parametrize(
    "changes", [{"stockDelta": -11}, {"price": 0}, {"stock": 1, "stockDelta": 1}]
)
def test_invalid_update_is_refused(pharmacist, changes):
    drug = OtcDrugFactory(stock=10)

    assert pharmacist.patch(f"/staff/drugs/{drug.id}", json=changes).status_code == 422
