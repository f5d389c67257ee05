from typing import Any

from marshmallow import ValidationError, fields, validate

from ringwell.models.prescription import PrescriptionStatus
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText

MAX_ITEM_COUNT = 20
MAX_PACK_COUNT = 99


class PrescriptionItemSchema(ResponseSchema):
    drug_id = fields.UUID()
    name = fields.String(attribute="drug.name")
    strength = fields.String(attribute="drug.strength")
    display_name = fields.String(attribute="drug.display_name")
    pack = fields.String(attribute="drug.pack_label")
    dose = fields.String(metadata={"description": "The doctor's words, unchanged"})
    qty = fields.Integer(metadata={"description": "The number of packs"})


class PrescriptionSchema(ResponseSchema):
    id = fields.UUID()
    consultation_id = fields.UUID()
    doctor_id = fields.UUID()
    doctor_name = fields.String()
    status = fields.Enum(PrescriptionStatus, by_value=True)
    items = fields.Nested(PrescriptionItemSchema, many=True)
    issued_at = fields.DateTime()
    expires_at = fields.DateTime()
    reissued_at = fields.DateTime(allow_none=True)


class PrescriptionItemInputSchema(RequestSchema):
    drug_id = fields.UUID(required=True)
    dose = CleanText(max_length=300, required=True)
    qty = fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(1, MAX_PACK_COUNT, error="Prescribe from {min} to {max} packs."),
    )


def validate_distinct_drugs(items: list[dict[str, Any]]) -> None:
    if len({item["drug_id"] for item in items}) < len(items):
        raise ValidationError("List each medicine once.")


class PrescriptionInputSchema(RequestSchema):
    items = fields.List(
        fields.Nested(PrescriptionItemInputSchema),
        required=True,
        validate=[
            validate.Length(1, MAX_ITEM_COUNT, error="List from {min} to {max} medicines."),
            validate_distinct_drugs,
        ],
    )
