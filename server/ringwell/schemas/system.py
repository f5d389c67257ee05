from marshmallow import fields

from ringwell.models.profile import PRIVACY_NOTICE_VERSION
from ringwell.schemas.base import ResponseSchema


class HealthSchema(ResponseSchema):
    status = fields.String()
    beat_last_ran_at = fields.DateTime(allow_none=True)


class ConfigSchema(ResponseSchema):
    currency = fields.String()
    default_phone_region = fields.String()
    emergency_number = fields.String()
    support_number = fields.String()
    privacy_notice_version = fields.Integer(dump_default=PRIVACY_NOTICE_VERSION)
