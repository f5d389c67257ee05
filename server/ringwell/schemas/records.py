from marshmallow import fields, validate

from ringwell.models.medical_record import RecordType
from ringwell.schemas.base import PageQuerySchema, RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText
from ringwell.schemas.images import ImageSchema

MAX_RECORD_IMAGE_COUNT = 10


class MedicalRecordSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(RecordType, by_value=True)
    date = fields.Date()
    title = fields.String(allow_none=True)
    images = fields.Nested(ImageSchema, many=True)
    image_urls = fields.List(fields.String())
    staff_summary = fields.String(allow_none=True)
    summarized_at = fields.DateTime(allow_none=True)
    created_at = fields.DateTime()


class MedicalRecordInputSchema(RequestSchema):
    id = fields.UUID(metadata={"description": "A repeat with the same id returns the first record"})
    type = fields.Enum(RecordType, by_value=True, required=True)
    date = fields.Date(required=True)
    title = CleanText(max_length=80, allow_empty=True, load_default=None)
    image_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=validate.Length(
            1, MAX_RECORD_IMAGE_COUNT, error="Please add from {min} to {max} photos."
        ),
    )


class MedicalRecordQuerySchema(PageQuerySchema):
    type = fields.Enum(RecordType, by_value=True, load_default=None)


class RecordSummaryInputSchema(RequestSchema):
    summary = CleanText(max_length=4000, is_multiline=True, required=True)
