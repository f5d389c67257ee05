from marshmallow import ValidationError, fields, validate

from ringwell.clock import get_now
from ringwell.models.profile import PRIVACY_NOTICE_VERSION, DisplayMode, Sex
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText, TimeZoneName

MAX_AGE_YEARS = 120
validate_list_length = validate.Length(max=30, error="Please list at most {max}.")


def validate_birth_year(birth_year: int) -> None:
    current_year = get_now().year
    earliest_year = current_year - MAX_AGE_YEARS
    if not earliest_year <= birth_year <= current_year:
        raise ValidationError(f"Please enter a birth year from {earliest_year} to {current_year}.")


class ProfileSchema(ResponseSchema):
    id = fields.UUID()
    phone = fields.String()
    name = fields.String(allow_none=True)
    birth_year = fields.Integer(allow_none=True)
    sex = fields.Enum(Sex, by_value=True, allow_none=True)
    conditions = fields.List(fields.String())
    allergies = fields.List(fields.String())
    display_mode = fields.Enum(DisplayMode, by_value=True)
    time_zone = fields.String()
    is_viewer_only = fields.Boolean()
    is_onboarded = fields.Boolean()
    needs_consent = fields.Boolean()
    credit_balance = fields.Integer()
    created_at = fields.DateTime()


class ProfileUpdateSchema(RequestSchema):
    name = CleanText(max_length=80)
    birth_year = fields.Integer(strict=True, allow_none=True, validate=validate_birth_year)
    sex = fields.Enum(Sex, by_value=True, allow_none=True)
    conditions = fields.List(CleanText(max_length=80), validate=validate_list_length)
    allergies = fields.List(CleanText(max_length=80), validate=validate_list_length)
    display_mode = fields.Enum(DisplayMode, by_value=True)
    time_zone = TimeZoneName()
    is_viewer_only = fields.Boolean()


class ConsentInputSchema(RequestSchema):
    notice_version = fields.Integer(
        required=True,
        validate=validate.Equal(
            PRIVACY_NOTICE_VERSION,
            error="Our privacy notice has changed. Please update Ringwell to read the new one.",
        ),
    )
