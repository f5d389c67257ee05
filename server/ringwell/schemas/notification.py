from typing import get_args

from marshmallow import fields, validate

from ringwell.models.notification import NotificationChannel, NotificationKind
from ringwell.schemas.base import ResponseSchema


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.String(
        validate=validate.OneOf(get_args(NotificationKind)),
        metadata={"description": "Selects the screen that a tap opens"},
    )
    channel = fields.Enum(NotificationChannel, by_value=True)
    title = fields.String()
    body = fields.String()
    data = fields.Dict(keys=fields.String(), values=fields.String())
    created_at = fields.DateTime()
