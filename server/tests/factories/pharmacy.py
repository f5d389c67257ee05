import factory

from ringwell.clock import get_now
from ringwell.models.address import Address
from ringwell.models.drug import Drug
from ringwell.models.order import Order, OrderAddress, OrderItem, OrderState
from ringwell.services.catalog.importer import compute_product_key
from ringwell.services.catalog.ingredients import parse_active_ingredients
from tests.factories.base import BaseFactory

ADDRESS_FIELDS = {
    "recipient": "Ruth Adler",
    "phone": "+12025550101",
    "line": "14 Maple Court",
    "city": "Springfield",
}


class DrugFactory(BaseFactory):
    """A prescription-only drug in stock. Search finds it after `rebuild_search_index`."""

    class Meta:
        model = Drug

    sku = factory.Sequence(lambda index: f"SKU-{index:05}")
    name = "Amlodipine"
    generic_name = factory.LazyAttribute(lambda drug: drug.name.lower())
    active_ingredients = factory.LazyAttribute(lambda d: parse_active_ingredients(d.generic_name))
    strength = "5 mg"
    dosage_form = "tablet"
    pack = "30 tablets"
    rx_only = True
    is_controlled = False
    category = "Heart & blood pressure"
    price = 420
    stock = 100

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        return super()._create(model_class, product_key=compute_product_key(kwargs), **kwargs)


class OtcDrugFactory(DrugFactory):
    name = "Aspirin"
    strength = "81 mg"
    rx_only = False
    price = 360


class AddressFactory(BaseFactory):
    """Pass `user_id`."""

    class Meta:
        model = Address

    recipient = ADDRESS_FIELDS["recipient"]
    phone = ADDRESS_FIELDS["phone"]
    line = ADDRESS_FIELDS["line"]
    city = ADDRESS_FIELDS["city"]


class OrderFactory(BaseFactory):
    """An unpaid order for `qty` packs of `drug`, created without any check. Pass `user_id`."""

    class Meta:
        model = Order

    class Params:
        drug = factory.SubFactory(OtcDrugFactory)
        qty = 1

    state = OrderState.UNPAID
    items = factory.LazyAttribute(
        lambda order: [
            OrderItem(drug=order.drug, line_index=0, qty=order.qty, price=order.drug.price)
        ]
    )
    address = factory.LazyFunction(lambda: OrderAddress(**ADDRESS_FIELDS))
    subtotal = factory.LazyAttribute(lambda order: order.drug.price * order.qty)
    total = factory.SelfAttribute("subtotal")
    paid_at = factory.LazyAttribute(
        lambda order: None if order.state == OrderState.UNPAID else get_now()
    )
