from marshmallow import fields

from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText


class DevicePairingSchema(RequestSchema):
    ble_id = CleanText(required=True, max_length=128)
    model = CleanText(required=True, max_length=64)
    name = CleanText(load_default=None, max_length=128, allow_empty=True)


class DeviceSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID()
    ble_id = fields.String()
    model = fields.String()
    name = fields.String(allow_none=True)
    paired_at = fields.DateTime()
    last_sync_at = fields.DateTime(allow_none=True)
    battery = fields.Integer(allow_none=True)
