from marshmallow import fields

from ringwell.models.staff import StaffRole
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText, PhoneNumber, SixDigitCode, TimeZoneName
from ringwell.schemas.profile import ProfileSchema


class CodeRequestSchema(RequestSchema):
    phone = PhoneNumber(required=True)


class CodeSentSchema(ResponseSchema):
    phone = fields.String(metadata={"description": "The number in E.164"})


class CodeVerificationSchema(CodeRequestSchema):
    code = SixDigitCode(required=True)
    device_name = CleanText(max_length=80, load_default=None)


class SignInRequestSchema(CodeVerificationSchema):
    time_zone = TimeZoneName(load_default=None)
    first_name = CleanText(max_length=80, load_default=None)
    birth_year = fields.Integer(strict=True, load_default=None)
    is_new_holder = fields.Boolean(load_default=False)


class TokenSchema(ResponseSchema):
    token = fields.String()


class SignInSchema(TokenSchema):
    profile = fields.Nested(ProfileSchema)


class StaffMemberSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    role = fields.Enum(StaffRole, by_value=True)


class StaffSignInSchema(TokenSchema):
    staff_member = fields.Nested(StaffMemberSchema)
