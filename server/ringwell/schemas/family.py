from marshmallow import fields, validate

from ringwell.models.share_grant import GrantState, Scope
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText, PhoneNumber

NO_SCOPE_MESSAGE = "Please choose at least one thing to share."


class ShareScopesSchema(RequestSchema):
    scopes = fields.List(
        fields.Enum(Scope, by_value=True),
        required=True,
        validate=validate.Length(min=1, error=NO_SCOPE_MESSAGE),
        error_messages={"required": NO_SCOPE_MESSAGE},
    )


class InviteSchema(ShareScopesSchema):
    viewer_phone = PhoneNumber(required=True)


def create_scopes_field() -> fields.List[str]:
    return fields.List(fields.String(validate=validate.OneOf([scope.value for scope in Scope])))


class ShareGrantSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    viewer_phone = fields.String()
    viewer_id = fields.UUID(allow_none=True)
    viewer_name = fields.String(attribute="viewer.name", allow_none=True, dump_default=None)
    scopes = create_scopes_field()
    state = fields.Enum(GrantState, by_value=True)
    invited_at = fields.DateTime()
    accepted_at = fields.DateTime(allow_none=True)


class SharedPatientSchema(ResponseSchema):
    owner_id = fields.UUID()
    name = fields.String()
    time_zone = fields.String()
    scopes = create_scopes_field()
    last_reading_at = fields.DateTime(
        allow_none=True, metadata={"description": "Null without the vitals scope"}
    )
    open_alert_count = fields.Integer(
        allow_none=True, metadata={"description": "Null without the alerts scope"}
    )
    acknowledged_alert_count = fields.Integer(
        allow_none=True, metadata={"description": "Null without the alerts scope"}
    )


class EncouragementInputSchema(RequestSchema):
    id = fields.UUID(load_default=None, metadata={"description": "Makes a resend harmless"})
    text = CleanText(max_length=140, required=True)


class EncouragementSchema(ResponseSchema):
    id = fields.UUID()
    sender_id = fields.UUID()
    sender_name = fields.String(attribute="sender.display_name")
    text = fields.String()
    at = fields.DateTime()
