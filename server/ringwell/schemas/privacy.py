from marshmallow import fields, validate

from ringwell.models.audit import AuditAction, AuditResource
from ringwell.models.staff import StaffRole
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import SixDigitCode

ACTOR_ROLES = ["family", *(role.value for role in StaffRole)]


class AccessLogEntrySchema(ResponseSchema):
    id = fields.UUID()
    actor_name = fields.String()
    actor_role = fields.String(validate=validate.OneOf(ACTOR_ROLES))
    action = fields.Enum(AuditAction, by_value=True)
    resource = fields.Enum(AuditResource, by_value=True)
    at = fields.DateTime()


class SignedInPhoneSchema(ResponseSchema):
    id = fields.UUID()
    device_name = fields.String(allow_none=True)
    is_current = fields.Boolean()
    created_at = fields.DateTime()
    last_active_at = fields.DateTime()


class ExportLinkSchema(ResponseSchema):
    url = fields.String(metadata={"description": "Downloads a ZIP file, for five minutes"})


class AccountDeletionSchema(RequestSchema):
    code = SixDigitCode(required=True)
