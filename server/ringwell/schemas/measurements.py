from datetime import UTC, datetime
from typing import Any

from marshmallow import ValidationError, fields, validates, validates_schema

from ringwell.clock import MAX_CLOCK_SKEW, get_now
from ringwell.models.measurement import GlucoseUnit, MealTiming, MeasurementKind
from ringwell.schemas.base import PageQuerySchema, RequestSchema, ResponseSchema

EARLIEST_MEASURED_AT = datetime(2000, 1, 1, tzinfo=UTC)

REQUIRED_FIELD_MESSAGES = {
    MeasurementKind.BLOOD_PRESSURE: {
        "systolic": "Please enter the top number.",
        "diastolic": "Please enter the bottom number.",
    },
    MeasurementKind.GLUCOSE: {
        "glucose": "Please enter the number on your meter.",
        "glucose_unit": "Please choose mg/dL or mmol/L.",
    },
}
OPTIONAL_FIELDS = {MeasurementKind.BLOOD_PRESSURE: [], MeasurementKind.GLUCOSE: ["meal_timing"]}


class TypedNumber(fields.Float):
    """A JSON number, or its text with a decimal point or comma."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            value = value.replace(",", ".")
        return super()._deserialize(value, attr, data, **kwargs)


class WholeNumber(TypedNumber):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        number = super()._deserialize(value, attr, data, **kwargs)
        if not number.is_integer():
            raise ValidationError("Please enter a whole number, such as 120.")
        return int(number)


class MeasurementInputSchema(RequestSchema):
    kind = fields.Enum(MeasurementKind, by_value=True, required=True)
    measured_at = fields.AwareDateTime(load_default=None, metadata={"description": "Default: now"})
    systolic = WholeNumber(load_default=None)
    diastolic = WholeNumber(load_default=None)
    glucose = TypedNumber(load_default=None)
    glucose_unit = fields.Enum(GlucoseUnit, by_value=True, load_default=None)
    meal_timing = fields.Enum(MealTiming, by_value=True, load_default=None)
    is_confirmed = fields.Boolean(
        load_default=False, metadata={"description": "The answer to a `canConfirm` question"}
    )

    @validates("measured_at")
    def validate_measured_at(self, measured_at: datetime | None, **_: Any) -> None:
        if measured_at is None:
            return
        if measured_at > get_now() + MAX_CLOCK_SKEW:
            raise ValidationError("That time is in the future. Please check it.")
        if measured_at < EARLIEST_MEASURED_AT:
            raise ValidationError("That date is too long ago. Please check it.")

    @validates_schema
    def validate_fields_of_kind(self, data: dict[str, Any], **_: Any) -> None:
        for kind, required_messages in REQUIRED_FIELD_MESSAGES.items():
            for name in [*required_messages, *OPTIONAL_FIELDS[kind]]:
                if kind != data["kind"] and data[name] is not None:
                    raise ValidationError("That does not belong to this kind of reading.", name)
                if kind == data["kind"] and data[name] is None and name in required_messages:
                    raise ValidationError(required_messages[name], name)


class NewMeasurementSchema(MeasurementInputSchema):
    id = fields.UUID(
        load_default=None, metadata={"description": "Chosen by the client, to make a resend safe"}
    )


class MeasurementQuerySchema(PageQuerySchema):
    kind = fields.Enum(MeasurementKind, by_value=True, required=True)


class MeasurementSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(MeasurementKind, by_value=True)
    measured_at = fields.DateTime()
    systolic = fields.Integer(allow_none=True)
    diastolic = fields.Integer(allow_none=True)
    glucose = fields.Float(allow_none=True)
    glucose_unit = fields.Enum(GlucoseUnit, by_value=True, allow_none=True)
    meal_timing = fields.Enum(MealTiming, by_value=True, allow_none=True)
