from datetime import timedelta

from dev.gateways.payment import PaymentMode
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.order import Order, OrderAddress, OrderState
from ringwell.services import orders
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import ADDRESS_FIELDS, DrugFactory, OrderFactory, OtcDrugFactory
from tests.support.clients import connect_socket, list_events
from tests.support.database import count_rows, count_statements
from tests.support.jobs import run_job


def test_payment_takes_the_stock_and_records_the_credits(shopper):
    drug = OtcDrugFactory(price=360, stock=5)

    order = shopper.get_order(shopper.buy_cart({drug: 2}, apply_credits=True))

    assert (order["state"], order["creditsUsed"], order["total"]) == ("paid", 100, 620)
    assert drug.stock == 3


def test_unpaid_order_holds_no_stock(shopper):
    drug = OtcDrugFactory(stock=5)

    shopper.create_order({drug: 2})

    assert drug.stock == 5


def test_declined_payment_releases_the_stock_and_the_prescription(shopper, gateways):
    drug = DrugFactory(stock=1)
    PrescriptionFactory(user_id=shopper.user_id, drug=drug)
    gateways.payment.mode = PaymentMode.DECLINE

    shopper.post_payment(shopper.create_order({drug: 1}))

    assert shopper.preview_cart({drug: 1})["blocks"] == []


def test_prescription_expiry_is_checked_again_at_payment(shopper, time_machine):
    drug = DrugFactory()
    prescription = PrescriptionFactory(user_id=shopper.user_id, drug=drug)
    order_id = shopper.create_order({drug: 1})
    time_machine.move_to(prescription.expires_at)

    response = shopper.post_payment(order_id)

    assert response.json["details"]["blocks"][0]["cause"] == "prescription_expired"


def test_order_keeps_its_price(shopper, pharmacist):
    drug = OtcDrugFactory(price=360)
    order_id = shopper.create_order({drug: 1})
    pharmacist.patch(f"/staff/drugs/{drug.id}", json={"price": 900})

    assert shopper.post_payment(order_id).json["amount"] == 360


def test_order_keeps_its_address(shopper):
    order_id = shopper.buy_cart({OtcDrugFactory(): 1})

    shopper.client.delete(f"/addresses/{shopper.address_id}")

    assert shopper.get_order(order_id)["address"]["line"] == ADDRESS_FIELDS["line"]


def test_payment_emits_the_order_state(shopper):
    socket = connect_socket(shopper.client.token)

    order_id = shopper.buy_cart({OtcDrugFactory(): 1})

    assert list_events(socket, "order:state") == [{"orderId": order_id, "state": "paid"}]


def test_cancelling_twice_returns_money_credits_and_stock_once(shopper, patient, gateways):
    drug = OtcDrugFactory(stock=5)
    order_id = shopper.buy_cart({drug: 2}, apply_credits=True)

    states = [shopper.cancel_order(order_id).json["state"] for _ in range(2)]

    assert states == ["refunded", "refunded"]
    assert (gateways.payment.compute_net_amount(), patient.credit_balance, drug.stock) == (
        0,
        100,
        5,
    )


def test_refund_releases_the_prescription_quantity(shopper):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug, qty=2)

    shopper.cancel_order(shopper.buy_cart({drug: 2}))

    [prescription] = shopper.client.get("/usable-prescriptions").json["items"]
    assert prescription["items"][0]["remainingQty"] == 2


def test_order_shows_its_pending_payment(shopper, gateways):
    gateways.payment.mode = PaymentMode.PENDING
    order_id = shopper.create_order({OtcDrugFactory(): 1})

    payment = shopper.post_payment(order_id).json

    assert shopper.get_order(order_id)["pendingPayment"] == payment


def test_cancelling_during_a_pending_payment_releases_the_stock(shopper, gateways):
    drug = OtcDrugFactory(stock=5)
    gateways.payment.mode = PaymentMode.PENDING
    order_id = shopper.create_order({drug: 2})
    shopper.post_payment(order_id)

    assert (shopper.cancel_order(order_id).json["state"], drug.stock) == ("cancelled", 5)


def test_cancelled_order_cannot_be_paid(shopper):
    order_id = shopper.create_order({OtcDrugFactory(): 1})
    shopper.cancel_order(order_id)

    assert shopper.post_payment(order_id).json["code"] == "order_not_payable"


def test_packed_order_cannot_be_cancelled(shopper):
    order = OrderFactory(user_id=shopper.user_id, state=OrderState.PACKED)

    assert shopper.cancel_order(order.id).json["code"] == "order_already_packed"


def test_another_persons_order_cannot_be_paid(shopper):
    order = OrderFactory(user_id=ProfileFactory().id)

    assert shopper.post_payment(str(order.id)).status_code == 404


def test_another_persons_order_cannot_be_cancelled(shopper):
    assert shopper.cancel_order(OrderFactory(user_id=ProfileFactory().id).id).status_code == 404


def test_order_left_unpaid_for_a_day_is_cancelled(shopper):
    cart = {OtcDrugFactory(): 1}
    order_ids = [shopper.create_order(cart), shopper.buy_cart(cart)]

    run_job("cancel_stale_orders", get_now() + timedelta(hours=25))

    assert [shopper.get_order(order_id)["state"] for order_id in order_ids] == ["cancelled", "paid"]


def test_buy_again_lists_each_delivered_drug_once(client, patient):
    drug = OtcDrugFactory()
    OrderFactory.create_batch(2, user_id=patient.id, drug=drug, state=OrderState.DELIVERED)
    OrderFactory(user_id=patient.id, state=OrderState.REFUNDED)

    assert [item["id"] for item in client.get("/ordered-drugs").json["items"]] == [str(drug.id)]


def test_list_statement_count_does_not_grow(client, patient):
    OrderFactory(user_id=patient.id)
    initial_count = count_statements(client, "/orders")

    OrderFactory.create_batch(5, user_id=patient.id)

    assert count_statements(client, "/orders") == initial_count


def test_shipped_order_is_in_transit(patient):
    OrderFactory(user_id=patient.id, state=OrderState.SHIPPED)

    assert orders.has_order_in_transit(patient.id)


def test_anonymizing_refunds_an_unpacked_order_and_strips_its_buyer(shopper, gateways):
    drug = DrugFactory()
    PrescriptionFactory(user_id=shopper.user_id, drug=drug)
    shopper.buy_cart({drug: 1})

    orders.anonymize_orders(shopper.user_id, get_now())
    db.session.commit()

    anonymous_fields = {"user_id": None, "prescription_id": None, "address_id": None}
    assert count_rows(Order, state=OrderState.REFUNDED, **anonymous_fields) == 1
    assert (count_rows(OrderAddress), gateways.payment.compute_net_amount()) == (0, 0)
