"""A patient with an address, who orders through the API. A cart maps each Drug to its packs."""

from tests.factories.pharmacy import AddressFactory
from tests.support.clients import create_client


def list_items(cart):
    return [{"drugId": str(drug.id), "qty": qty} for drug, qty in cart.items()]


class Shopper:
    def __init__(self, profile):
        self.user_id = profile.id
        self.client = create_client(profile)
        self.address_id = str(AddressFactory(user_id=profile.id, is_default=True).id)

    def preview_cart(self, cart):
        return self.client.post("/checkout-previews", json={"items": list_items(cart)}).json

    def post_order(self, cart, headers=None, **fields):
        body = {"items": list_items(cart), "addressId": self.address_id, **fields}
        return self.client.post("/orders", json=body, headers=headers)

    def post_payment(self, order_id, apply_credits=False):
        body = {"orderId": order_id, "applyCredits": apply_credits}
        return self.client.post("/payments", json=body)

    def create_order(self, cart):
        response = self.post_order(cart)
        assert response.status_code == 201, response.json
        return response.json["id"]

    def buy_cart(self, cart, apply_credits=False):
        """Create and pay an order, and return its id."""
        order_id = self.create_order(cart)
        assert self.post_payment(order_id, apply_credits).json["state"] == "succeeded"
        return order_id

    def get_order(self, order_id):
        return self.client.get(f"/orders/{order_id}").json

    def cancel_order(self, order_id):
        return self.client.post(f"/orders/{order_id}/cancel")
