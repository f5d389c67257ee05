import uuid
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from ringwell.models.cart import BlockCause, BlockRemedy
from ringwell.models.order import MAX_LINE_COUNT, MAX_LINE_QTY
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.drug import DrugSchema

QTY_MESSAGE = f"You can order from 1 to {MAX_LINE_QTY} packs of a medicine."


class OrderLineSchema(RequestSchema):
    drug_id = fields.UUID(required=True)
    qty = fields.Integer(
        required=True, strict=True, validate=validate.Range(1, MAX_LINE_QTY, error=QTY_MESSAGE)
    )


class CartLineSchema(OrderLineSchema):
    seen_price = fields.Integer(
        strict=True, allow_none=True, metadata={"description": "Only compared, never charged"}
    )


def create_lines_field(line_schema: type[OrderLineSchema]) -> fields.List[Any]:
    message = "An order can have from {min} to {max} different medicines."
    return fields.List(
        fields.Nested(line_schema),
        required=True,
        validate=validate.Length(1, MAX_LINE_COUNT, error=message),
    )


class CartSchema(RequestSchema):
    items = create_lines_field(CartLineSchema)
    prescription_id = fields.UUID(
        allow_none=True, metadata={"description": "Without it, the best match is chosen"}
    )

    @post_load
    def merge_repeated_lines(self, cart: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        lines: dict[uuid.UUID, dict[str, Any]] = {}
        for item in cart["items"]:
            line = lines.setdefault(item["drug_id"], {**item, "qty": 0})
            line["qty"] += item["qty"]
            if line["qty"] > MAX_LINE_QTY:
                raise ValidationError(QTY_MESSAGE, "items")
        return {**cart, "items": list(lines.values())}


class OrderInputSchema(CartSchema):
    items = create_lines_field(OrderLineSchema)
    address_id = fields.UUID(required=True)
    expected_subtotal = fields.Integer(
        strict=True, metadata={"description": "A different subtotal is a 409 price_changed"}
    )


class BlockSchema(ResponseSchema):
    drug_id = fields.UUID(attribute="drug.id")
    cause = fields.Enum(BlockCause, by_value=True)
    message = fields.String()
    remedy = fields.Enum(BlockRemedy, by_value=True)
    max_qty = fields.Integer(metadata={"description": "Of the drug, or of its replacement"})
    replacement = fields.Nested(DrugSchema, allow_none=True)


class SharedIngredientSchema(ResponseSchema):
    ingredient = fields.String()
    item_names = fields.List(fields.String())
    current_medicine_names = fields.List(fields.String())


class AllergyMatchSchema(ResponseSchema):
    allergy = fields.String(metadata={"description": "As the patient recorded it"})
    ingredient = fields.String()
    item_name = fields.String()


class PreviewLineSchema(ResponseSchema):
    drug = fields.Nested(DrugSchema)
    qty = fields.Integer()
    previous_price = fields.Integer(
        allow_none=True, metadata={"description": "`seenPrice`, if the price has changed"}
    )
    is_prescribed = fields.Boolean()


class PrescriptionReferenceSchema(ResponseSchema):
    id = fields.UUID()
    doctor_name = fields.String()
    expires_at = fields.DateTime()


class CheckoutPreviewSchema(ResponseSchema):
    items = fields.Nested(PreviewLineSchema, many=True)
    blocks = fields.Nested(BlockSchema, many=True)
    allergy_matches = fields.Nested(
        AllergyMatchSchema, many=True, metadata={"description": "By name only, so not exhaustive"}
    )
    shared_ingredients = fields.Nested(SharedIngredientSchema, many=True)
    prescription = fields.Nested(PrescriptionReferenceSchema, allow_none=True)
    subtotal = fields.Integer()


class UsablePrescriptionItemSchema(ResponseSchema):
    drug = fields.Nested(DrugSchema)
    dose = fields.String()
    qty = fields.Integer()
    remaining_qty = fields.Integer()


class UsablePrescriptionSchema(ResponseSchema):
    id = fields.UUID(attribute="prescription.id")
    doctor_name = fields.String(attribute="prescription.doctor_name")
    expires_at = fields.DateTime(attribute="prescription.expires_at")
    items = fields.Nested(UsablePrescriptionItemSchema, many=True)
