from marshmallow import fields, validate

from ringwell.models.alert_limits import ALLOWED_RANGES
from ringwell.schemas.base import RequestSchema, ResponseSchema


class AlertLimitValuesSchema(ResponseSchema):
    spo2_low = fields.Integer()
    hr_high = fields.Integer()
    hr_low = fields.Integer()


class AlertLimitsSchema(AlertLimitValuesSchema):
    set_by_name = fields.String(attribute="set_by.name", allow_none=True, dump_default=None)
    set_at = fields.DateTime(allow_none=True)


def create_limit_field(name: str, label: str) -> fields.Integer:
    message = f"The {label} limit must be from {{min}} to {{max}}."
    return fields.Integer(
        required=True, strict=True, validate=validate.Range(*ALLOWED_RANGES[name], error=message)
    )


class AlertLimitsUpdateSchema(RequestSchema):
    spo2_low = create_limit_field("spo2_low", "blood oxygen")
    hr_high = create_limit_field("hr_high", "high heart rate")
    hr_low = create_limit_field("hr_low", "low heart rate")
