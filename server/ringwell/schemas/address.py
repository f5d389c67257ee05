from marshmallow import fields

from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText, PhoneNumber


class AddressInputSchema(RequestSchema):
    recipient = CleanText(max_length=100, required=True)
    phone = PhoneNumber(required=True)
    line = CleanText(max_length=200, required=True)
    city = CleanText(max_length=100, required=True)
    postcode = CleanText(max_length=20, allow_empty=True, load_default="")
    delivery_note = CleanText(max_length=300, allow_empty=True, load_default="")
    is_default = fields.Boolean()


class DeliveryAddressSchema(ResponseSchema):
    recipient = fields.String()
    phone = fields.String()
    line = fields.String()
    city = fields.String()
    postcode = fields.String()
    delivery_note = fields.String()


class AddressSchema(DeliveryAddressSchema):
    id = fields.UUID()
    is_default = fields.Boolean()
