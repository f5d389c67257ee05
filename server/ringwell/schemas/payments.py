from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from ringwell.models.payment import PaymentState
from ringwell.schemas.base import RequestSchema, ResponseSchema

MAX_PRICE = 2**31 - 1


class PaymentCreateSchema(RequestSchema):
    consultation_id = fields.UUID()
    order_id = fields.UUID()
    apply_credits = fields.Boolean(load_default=False)

    @validates_schema
    def validate_payable(self, body: dict[str, Any], **_: Any) -> None:
        if ("consultation_id" in body) == ("order_id" in body):
            raise ValidationError("Choose one consultation or one order to pay for.")


class PaymentSchema(ResponseSchema):
    id = fields.UUID()
    consultation_id = fields.UUID(allow_none=True)
    order_id = fields.UUID(allow_none=True)
    state = fields.Enum(PaymentState, by_value=True)
    amount = fields.Integer(metadata={"description": "The money charged, in cents"})
    credits_used = fields.Integer()
    checkout_url = fields.String(allow_none=True)
    created_at = fields.DateTime()
    expires_at = fields.DateTime()


class PaymentQuoteQuerySchema(RequestSchema):
    price = fields.Integer(
        required=True, validate=validate.Range(0, MAX_PRICE, error="That price is out of range.")
    )


class PaymentQuoteSchema(ResponseSchema):
    usable_credits = fields.Integer()
