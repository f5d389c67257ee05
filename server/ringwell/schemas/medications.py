from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from ringwell.models.medication import (
    MAX_DOSE_TIME_COUNT,
    MAX_DOSE_UNITS,
    MAX_INTERVAL_DAY_COUNT,
    MAX_SUPPLY_UNITS,
    MIN_DOSE_UNITS,
    DoseStatus,
    DoseUnit,
    MedicationState,
)
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.drug import DrugSchema
from ringwell.schemas.fields import CleanText

RANGE_MESSAGE = "Please enter a number from {min} to {max}."
SUPPLY_RANGE = validate.Range(0, MAX_SUPPLY_UNITS, error=RANGE_MESSAGE)
RENEWAL_KINDS = ("ordered", "cart", "consulting", "consultation", "doctors", "search")


def create_time_field(**kwargs: Any) -> fields.Time:
    metadata = {
        "description": "Local wall-clock time",
        "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$",
    }
    return fields.Time("%H:%M", metadata=metadata, **kwargs)


def create_includes_delivery_field() -> fields.Boolean:
    metadata = {"description": "The patient's answer to a 409 `delivery_in_transit`"}
    return fields.Boolean(load_default=None, metadata=metadata)


class DoseTimeSchema(ResponseSchema):
    id = fields.UUID()
    time = create_time_field()
    units = fields.Float()
    first_date = fields.Date()


class RecurrenceSchema(ResponseSchema):
    interval_days = fields.Integer()
    start_date = fields.Date()


class ScheduleSchema(ResponseSchema):
    first_date = fields.Date()
    is_active = fields.Boolean()
    weekdays = fields.List(fields.Integer(), metadata={"description": "Monday is 1, Sunday is 7"})
    dose_times = fields.Nested(DoseTimeSchema, many=True)
    recurrence = fields.Nested(
        RecurrenceSchema, allow_none=True, metadata={"description": "Replaces `weekdays`"}
    )


class MedicationSchema(ResponseSchema):
    id = fields.UUID(attribute="medication.id")
    drug_id = fields.UUID(attribute="medication.drug_id", allow_none=True)
    name = fields.String(attribute="medication.name")
    instructions = fields.String(attribute="medication.instructions")
    doctor_name = fields.String(
        allow_none=True, metadata={"description": "Set when `instructions` are a doctor's words"}
    )
    needs_review = fields.Boolean(attribute="medication.needs_review")
    is_prescription_revoked = fields.Boolean(
        attribute="medication.is_prescription_revoked",
        metadata={"description": "The doctor revoked the prescription of `instructions`"},
    )
    unit = fields.Enum(DoseUnit, by_value=True, attribute="medication.unit")
    state = fields.Enum(MedicationState, by_value=True, attribute="medication.state")
    schedules = fields.Nested(
        ScheduleSchema, many=True, metadata={"description": "Oldest first; the last is current"}
    )
    supply_units = fields.Float(allow_none=True)
    runs_out_on = fields.Date(
        attribute="medication.runs_out_on",
        allow_none=True,
        metadata={"description": "The date of the first dose that the supply does not cover"},
    )


class DoseRecordSchema(ResponseSchema):
    medication_id = fields.UUID()
    dose_time_id = fields.UUID()
    date = fields.Date()
    time = create_time_field()
    units = fields.Float()
    status = fields.Enum(DoseStatus, by_value=True)
    recorded_at = fields.DateTime()
    taken_at = fields.DateTime(allow_none=True)


class MedicationListSchema(ResponseSchema):
    items = fields.Nested(MedicationSchema, many=True)
    dose_records = fields.Nested(DoseRecordSchema, many=True)


class DoseTimeInputSchema(RequestSchema):
    time = create_time_field(required=True)
    units = fields.Float(
        required=True, validate=validate.Range(MIN_DOSE_UNITS, MAX_DOSE_UNITS, error=RANGE_MESSAGE)
    )


class RecurrenceInputSchema(RequestSchema):
    interval_days = fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(2, MAX_INTERVAL_DAY_COUNT, error=RANGE_MESSAGE),
    )
    start_date = fields.Date(required=True)


def validate_distinct_times(dose_times: list[dict[str, Any]]) -> None:
    if len({dose_time["time"] for dose_time in dose_times}) < len(dose_times):
        raise ValidationError("Two doses have the same time. Please change or remove one.")


class MedicationUpdateSchema(RequestSchema):
    name = CleanText(max_length=120, metadata={"description": "Ignored for a catalogue item"})
    instructions = CleanText(
        max_length=300,
        allow_empty=True,
        metadata={"description": "Ignored when a doctor wrote the instructions"},
    )
    unit = fields.Enum(DoseUnit, by_value=True, required=True)
    weekdays = fields.List(
        fields.Integer(strict=True, validate=validate.Range(1, 7)),
        required=True,
        validate=validate.Length(1, 7, error="Please choose at least one day."),
    )
    dose_times = fields.List(
        fields.Nested(DoseTimeInputSchema),
        required=True,
        validate=[
            validate.Length(max=MAX_DOSE_TIME_COUNT, error="Please use at most {max} times a day."),
            validate_distinct_times,
        ],
        metadata={"description": "Empty for a medicine that is taken only when needed"},
    )
    recurrence = fields.Nested(
        RecurrenceInputSchema, load_default=None, metadata={"description": "Replaces `weekdays`"}
    )
    same_ingredient_action = fields.String(
        load_default=None,
        validate=validate.OneOf(["replace", "keep"]),
        metadata={"description": "The patient's answer to a 409 `same_ingredient`"},
    )


class MedicationInputSchema(MedicationUpdateSchema):
    drug_id = fields.UUID(load_default=None)
    prescription_id = fields.UUID(load_default=None)
    supply_units = fields.Float(load_default=None, validate=SUPPLY_RANGE)
    includes_delivery = create_includes_delivery_field()

    @validates_schema
    def validate_name(self, body: dict[str, Any], **kwargs: Any) -> None:
        if body["drug_id"] is None and "name" not in body:
            raise ValidationError("Please enter the name of the medicine.", "name")


class MedicationStateSchema(RequestSchema):
    state = fields.Enum(MedicationState, by_value=True, required=True)


class MedicationSupplySchema(RequestSchema):
    supply_units = fields.Float(required=True, allow_none=True, validate=SUPPLY_RANGE)
    includes_delivery = create_includes_delivery_field()


class DoseRecordInputSchema(RequestSchema):
    dose_time_id = fields.UUID(required=True)
    date = fields.Date(required=True)
    status = fields.Enum(DoseStatus, by_value=True, required=True)
    recorded_at = fields.AwareDateTime(required=True)
    taken_at = fields.AwareDateTime(
        load_default=None, metadata={"description": "Ignored unless `status` is taken"}
    )


class MedicationDraftSchema(ResponseSchema):
    drug_id = fields.UUID()
    prescription_id = fields.UUID(allow_none=True)
    name = fields.String()
    instructions = fields.String()
    doctor_name = fields.String(allow_none=True)
    unit = fields.Enum(DoseUnit, by_value=True, allow_none=True)
    supply_units = fields.Float(allow_none=True)
    is_listed = fields.Boolean(metadata={"description": "The product is a current medicine"})


class RenewalSchema(ResponseSchema):
    kind = fields.String(validate=validate.OneOf(RENEWAL_KINDS))
    order_id = fields.UUID(allow_none=True)
    drug = fields.Nested(DrugSchema, allow_none=True)
    qty = fields.Integer()
    consultation_id = fields.UUID(allow_none=True)
    doctor_id = fields.UUID(attribute="doctor.id", allow_none=True, dump_default=None)
    doctor_name = fields.String(attribute="doctor.name", allow_none=True, dump_default=None)
    complaint = fields.String(allow_none=True)
