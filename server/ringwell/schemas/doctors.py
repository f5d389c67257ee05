from marshmallow import fields

from ringwell.models.doctor import ConditionArea
from ringwell.schemas.base import PageQuerySchema, RequestSchema, ResponseSchema


class DoctorSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    title = fields.String()
    areas = fields.List(fields.String(metadata={"enum": [area.value for area in ConditionArea]}))
    fee = fields.Integer()
    online = fields.Boolean()
    is_available = fields.Boolean()


class DoctorQuerySchema(PageQuerySchema):
    area = fields.Enum(ConditionArea, by_value=True, load_default=None)


class DoctorUpdateSchema(RequestSchema):
    online = fields.Boolean(required=True)
