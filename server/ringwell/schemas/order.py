from marshmallow import fields, validate

from ringwell.models.order import OPEN_STATES, OrderState
from ringwell.schemas.address import DeliveryAddressSchema
from ringwell.schemas.base import PageQuerySchema, RequestSchema, ResponseSchema
from ringwell.schemas.checkout import SharedIngredientSchema
from ringwell.schemas.drug import DrugDetailSchema, DrugSchema
from ringwell.schemas.fields import CleanText
from ringwell.schemas.payments import PaymentSchema
from ringwell.schemas.prescriptions import PrescriptionSchema


class OrderLineSummarySchema(ResponseSchema):
    drug_id = fields.UUID()
    display_name = fields.String(attribute="drug.display_name")
    qty = fields.Integer()
    price = fields.Integer(metadata={"description": "Of one pack, when the order was created"})


class OrderItemSchema(OrderLineSummarySchema):
    drug = fields.Nested(DrugSchema)


class OrderSummarySchema(ResponseSchema):
    id = fields.UUID()
    state = fields.Enum(OrderState, by_value=True)
    items = fields.Nested(OrderLineSummarySchema, many=True)
    subtotal = fields.Integer()
    credits_used = fields.Integer()
    total = fields.Integer()
    created_at = fields.DateTime()


class OrderSchema(OrderSummarySchema):
    items = fields.Nested(OrderItemSchema, many=True)
    prescription_id = fields.UUID(allow_none=True)
    address_id = fields.UUID(allow_none=True)
    address = fields.Nested(DeliveryAddressSchema, allow_none=True)
    payment_id = fields.UUID(allow_none=True)
    pending_payment = fields.Nested(PaymentSchema, allow_none=True)
    can_cancel = fields.Boolean()
    cancellation_reason = fields.String(allow_none=True)
    paid_at = fields.DateTime(allow_none=True)
    packed_at = fields.DateTime(allow_none=True)
    shipped_at = fields.DateTime(allow_none=True)
    delivered_at = fields.DateTime(allow_none=True)
    cancelled_at = fields.DateTime(allow_none=True)


class OrderQueueQuerySchema(PageQuerySchema):
    state = fields.String(load_default=None, validate=validate.OneOf([*map(str, OPEN_STATES)]))


class QueuedOrderSchema(ResponseSchema):
    id = fields.UUID()
    state = fields.Enum(OrderState, by_value=True)
    paid_at = fields.DateTime()


class DispensingItemSchema(OrderItemSchema):
    drug = fields.Nested(DrugDetailSchema)


class DispensingOrderSchema(OrderSchema):
    items = fields.Nested(DispensingItemSchema, many=True)


class DispensingRecordSchema(ResponseSchema):
    order = fields.Nested(DispensingOrderSchema)
    prescription = fields.Nested(PrescriptionSchema, allow_none=True)
    allergies = fields.List(fields.String())
    current_medicine_names = fields.List(fields.String())
    shared_ingredients = fields.Nested(SharedIngredientSchema, many=True)


class OrderRefundSchema(RequestSchema):
    reason = CleanText(
        max_length=300, required=True, metadata={"description": "The patient reads it"}
    )
