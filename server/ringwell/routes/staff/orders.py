import uuid
from typing import Any

from ringwell.access import require_staff
from ringwell.clock import get_now
from ringwell.models.order import Order
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.order import (
    DispensingRecordSchema,
    OrderQueueQuerySchema,
    OrderRefundSchema,
    QueuedOrderSchema,
)
from ringwell.services import fulfillment

blueprint = Blueprint("staff_orders", __name__, url_prefix="/staff")
require_pharmacist = require_staff(StaffRole.PHARMACIST)


@blueprint.get("/orders")
@require_pharmacist
@blueprint.arguments(OrderQueueQuerySchema, location="query")
@blueprint.response(200, create_page_schema(QueuedOrderSchema))
def list_order_queue(query: dict[str, Any]) -> Page[Order]:
    """List the paid, packed and shipped orders, the first paid first."""
    page_query = PageQuery(cursor=query["cursor"], limit=query["limit"])
    return fulfillment.list_open_orders(query["state"], page_query)


@blueprint.get("/orders/<uuid:order_id>")
@require_pharmacist
@blueprint.response(200, DispensingRecordSchema)
def get_dispensing_record(order_id: uuid.UUID) -> fulfillment.DispensingRecord:
    """Return a paid order with its prescription, and the patient's allergies and medicines."""
    return fulfillment.read_dispensing_record(order_id)


@blueprint.post("/orders/<uuid:order_id>/pack")
@require_pharmacist
@blueprint.response(200, QueuedOrderSchema)
def pack_order(order_id: uuid.UUID) -> Order:
    """Mark a paid order as packed, unless its prescription was revoked."""
    return fulfillment.pack_order(order_id, get_now())


@blueprint.post("/orders/<uuid:order_id>/ship")
@require_pharmacist
@blueprint.response(200, QueuedOrderSchema)
def ship_order(order_id: uuid.UUID) -> Order:
    """Mark a packed order as shipped, unless its prescription was revoked."""
    return fulfillment.ship_order(order_id, get_now())


@blueprint.post("/orders/<uuid:order_id>/deliver")
@require_pharmacist
@blueprint.response(200, QueuedOrderSchema)
def deliver_order(order_id: uuid.UUID) -> Order:
    """Mark a shipped order as delivered."""
    return fulfillment.deliver_order(order_id, get_now())


@blueprint.post("/orders/<uuid:order_id>/cancel")
@require_pharmacist
@blueprint.arguments(OrderRefundSchema)
@blueprint.response(200, QueuedOrderSchema)
def refund_order(body: dict[str, str], order_id: uuid.UUID) -> Order:
    """Cancel an undelivered order with a full refund."""
    return fulfillment.refund_order(order_id, body["reason"], get_now())
