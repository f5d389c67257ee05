"""Each request of a race runs on its own thread and database connection."""

from collections import Counter
from functools import partial

from ringwell.models.order import Order, OrderState
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import DrugFactory, OtcDrugFactory
from tests.support.database import count_rows
from tests.support.jobs import run_concurrently
from tests.support.shopper import Shopper


def pay_concurrently(purchases):
    """Create an order for each `(shopper, cart)`, then pay all of them at once."""
    payments = [partial(buyer.post_payment, buyer.create_order(cart)) for buyer, cart in purchases]
    return Counter(response.status_code for response in run_concurrently(payments))


def test_twenty_buyers_of_the_last_unit_give_one_paid_order(gateways):
    drug = OtcDrugFactory(stock=1, price=360)

    status_counts = pay_concurrently([(Shopper(ProfileFactory()), {drug: 1}) for _ in range(20)])

    assert status_counts == {201: 1, 409: 19}
    assert (count_rows(Order, state=OrderState.PAID), drug.stock) == (1, 0)
    assert gateways.payment.compute_net_amount() == 360


def test_parallel_orders_never_exceed_a_prescription(shopper):
    drug = DrugFactory(stock=100)
    PrescriptionFactory(user_id=shopper.user_id, drug=drug, qty=3)

    status_counts = pay_concurrently([(shopper, {drug: 1})] * 12)

    assert status_counts == {201: 3, 409: 9}
    assert (count_rows(Order, state=OrderState.PAID), drug.stock) == (3, 97)


def test_carts_in_opposite_order_do_not_deadlock(app):
    drugs = OtcDrugFactory.create_batch(4, stock=10)
    carts = [dict.fromkeys(drugs, 1), dict.fromkeys(reversed(drugs), 1)] * 5

    status_counts = pay_concurrently([(Shopper(ProfileFactory()), cart) for cart in carts])

    assert status_counts == {201: 10}
    assert [drug.stock for drug in drugs] == [0] * 4


def test_cancelling_and_packing_exclude_each_other(shopper, pharmacist):
    order_id = shopper.buy_cart({OtcDrugFactory(): 1})

    responses = run_concurrently(
        [
            partial(shopper.cancel_order, order_id),
            partial(pharmacist.post, f"/staff/orders/{order_id}/pack"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
