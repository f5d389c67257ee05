from marshmallow import fields

from ringwell.schemas.base import ResponseSchema


class HealthSummaryEntrySchema(ResponseSchema):
    label = fields.String()
    value = fields.String(allow_none=True)
    detail = fields.String(allow_none=True)


class HealthSummarySectionSchema(ResponseSchema):
    key = fields.String()
    title = fields.String()
    entries = fields.Nested(HealthSummaryEntrySchema, many=True)
    empty_text = fields.String()


class HealthSummarySchema(ResponseSchema):
    patient_name = fields.String()
    patient_details = fields.String()
    first_date = fields.Date(data_key="from")
    last_date = fields.Date(data_key="to")
    sections = fields.Nested(HealthSummarySectionSchema, many=True)
