import uuid
from typing import Any

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.clock import get_now
from ringwell.models.drug import Drug
from ringwell.models.order import Order
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.checkout import (
    CartSchema,
    CheckoutPreviewSchema,
    OrderInputSchema,
    UsablePrescriptionSchema,
)
from ringwell.schemas.drug import DrugSchema
from ringwell.schemas.idempotency import IdempotencyHeaderSchema
from ringwell.schemas.order import OrderSchema, OrderSummarySchema
from ringwell.services import checkout, orders, prescription_usage

blueprint = Blueprint("orders", __name__)


@blueprint.post("/checkout-previews")
@require_patient
@blueprint.arguments(CartSchema)
@blueprint.response(200, CheckoutPreviewSchema)
def preview_checkout(cart: dict[str, Any]) -> checkout.CheckoutPreview:
    """Price a cart, choose its prescription, and name what blocks it. Nothing is stored."""
    return checkout.preview_checkout(get_current_profile(), cart, get_now())


@blueprint.post("/orders")
@require_patient
@blueprint.arguments(OrderInputSchema)
@blueprint.arguments(IdempotencyHeaderSchema, location="headers")
@blueprint.response(201, OrderSchema)
def create_order(body: dict[str, Any], headers: dict[str, str | None]) -> Order:
    """Create an unpaid order. A blocked cart is a 409 with `details.blocks`."""
    user_id = get_current_profile().id
    return checkout.create_order(user_id, body, headers["idempotency_key"], get_now())


@blueprint.get("/orders")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(OrderSummarySchema))
def list_orders(query: PageQuery) -> Page[Order]:
    """List orders, newest first."""
    return orders.list_orders(get_current_profile().id, query)


@blueprint.get("/orders/<uuid:order_id>")
@require_patient
@blueprint.response(200, OrderSchema)
def get_order(order_id: uuid.UUID) -> Order:
    """Return an order with its address and the time of each step."""
    return get_owned(Order, order_id)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@require_patient
@blueprint.response(200, OrderSchema)
def cancel_order(order_id: uuid.UUID) -> Order:
    """Cancel an order that is not packed yet, with a refund if it is paid."""
    return orders.cancel_order(get_owned(Order, order_id), get_now())


@blueprint.get("/ordered-drugs")
@require_patient
@blueprint.response(200, create_page_schema(DrugSchema))
def list_ordered_drugs() -> Page[Drug]:
    """List the recently delivered medicines that are still for sale."""
    return Page(orders.list_ordered_drugs(get_current_profile().id), None)


@blueprint.get("/usable-prescriptions")
@require_patient
@blueprint.response(200, create_page_schema(UsablePrescriptionSchema))
def list_usable_prescriptions() -> Page[prescription_usage.PrescriptionBalance]:
    """List the valid prescriptions that have something left to order."""
    user_id = get_current_profile().id
    return Page(prescription_usage.list_usable_prescriptions(user_id, get_now()), None)
