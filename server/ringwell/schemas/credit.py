from marshmallow import fields

from ringwell.models.credit import CreditReason, CreditRefKind
from ringwell.schemas.base import ResponseSchema


class CreditEntrySchema(ResponseSchema):
    id = fields.UUID()
    delta = fields.Integer()
    reason = fields.Enum(CreditReason, by_value=True)
    description = fields.String()
    ref_kind = fields.Enum(CreditRefKind, by_value=True, allow_none=True)
    ref_id = fields.UUID(allow_none=True)
    at = fields.DateTime()
