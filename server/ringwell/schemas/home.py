from marshmallow import fields

from ringwell.models.share_grant import Scope
from ringwell.schemas.alert_limits import AlertLimitValuesSchema
from ringwell.schemas.alerts import AlertSchema, SharedAlertSchema
from ringwell.schemas.base import CamelCaseSchema, ResponseSchema
from ringwell.schemas.family import EncouragementSchema
from ringwell.schemas.follow_ups import FollowUpSummarySchema
from ringwell.schemas.vitals import VitalsSchema


class HomeSchema(ResponseSchema):
    credit_balance = fields.Integer()
    vitals = fields.Nested(VitalsSchema)
    alert_limits = fields.Nested(AlertLimitValuesSchema)
    open_alerts = fields.Nested(AlertSchema, many=True)
    next_follow_up = fields.Nested(FollowUpSummarySchema, allow_none=True)
    unread_message_count = fields.Integer()
    encouragement = fields.Nested(EncouragementSchema, allow_none=True)


class SharedHomeSchema(CamelCaseSchema):
    """A viewer's dashboard. `vitals` and `openAlerts` are present only with their scopes."""

    owner_id = fields.UUID(required=True)
    name = fields.String(required=True)
    phone = fields.String(required=True)
    time_zone = fields.String(required=True)
    scopes = fields.List(fields.Enum(Scope, by_value=True), required=True)
    vitals = fields.Nested(VitalsSchema)
    open_alerts = fields.Nested(SharedAlertSchema, many=True)
