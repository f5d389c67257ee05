import enum
from datetime import date

from marshmallow import fields, validate

from ringwell.calendar_periods import PeriodKind
from ringwell.measure_statistics import Change
from ringwell.models.reading import SleepStage
from ringwell.schemas.base import RequestSchema, ResponseSchema

DATE_MESSAGE = "The date must be a real date from 2000 to 2099, written like 2026-03-08."


class TrendKind(enum.StrEnum):
    HR = "hr"
    SPO2 = "spo2"
    SLEEP = "sleep"
    BLOOD_PRESSURE = "blood_pressure"
    GLUCOSE = "glucose"


class TrendQuerySchema(RequestSchema):
    kind = fields.Enum(TrendKind, by_value=True, required=True)
    range = fields.Enum(PeriodKind, by_value=True, required=True)
    local_date = fields.Date(
        data_key="date",
        load_default=None,
        validate=validate.Range(date(2000, 1, 1), date(2099, 12, 31), error=DATE_MESSAGE),
        error_messages={"invalid": DATE_MESSAGE},
        metadata={"description": "Any local date in the period. Default: the patient's today"},
    )


class StatisticsSchema(ResponseSchema):
    min = fields.Float()
    avg = fields.Float()
    max = fields.Float()
    count = fields.Integer(metadata={"description": "Readings; for sleep, nights"})
    previous_avg = fields.Float(allow_none=True)
    # A report stores its statistics as JSON, where this is a plain string.
    change = fields.String(
        allow_none=True, validate=validate.OneOf([item.value for item in Change])
    )


class TrendPointSchema(ResponseSchema):
    at = fields.DateTime(metadata={"description": "First reading; for a whole day, local noon"})
    min = fields.Float()
    avg = fields.Float()
    max = fields.Float()
    secondary_avg = fields.Float(allow_none=True, metadata={"description": "Diastolic pressure"})


class UsualRangeSchema(ResponseSchema):
    min = fields.Float()
    max = fields.Float()


class SharedTrendLimitsSchema(ResponseSchema):
    low = fields.Float(allow_none=True)
    high = fields.Float(allow_none=True)


class TrendLimitsSchema(SharedTrendLimitsSchema):
    set_by_name = fields.String(allow_none=True, metadata={"description": "Null for the defaults"})


class TrendSleepSegmentSchema(ResponseSchema):
    stage = fields.Enum(SleepStage, by_value=True)
    start_at = fields.DateTime()
    end_at = fields.DateTime()


class TrendSleepPeriodSchema(ResponseSchema):
    start_at = fields.DateTime()
    end_at = fields.DateTime()
    is_nap = fields.Boolean()
    minutes_asleep = fields.Float()
    stage_minutes = fields.Dict(fields.Enum(SleepStage, by_value=True), fields.Float())
    segments = fields.Nested(TrendSleepSegmentSchema, many=True)


class SharedTrendSchema(ResponseSchema):
    """A viewer's trend. It never names the doctor who set the limits."""

    kind = fields.Enum(TrendKind, by_value=True)
    range = fields.Enum(PeriodKind, by_value=True, attribute="period.kind")
    first_date = fields.Date(data_key="from", attribute="period.first_date")
    last_date = fields.Date(data_key="to", attribute="period.last_date")
    time_zone = fields.String()
    start_at = fields.DateTime()
    end_at = fields.DateTime()
    unit = fields.String()
    points = fields.Nested(TrendPointSchema, many=True)
    stats = fields.Nested(StatisticsSchema, allow_none=True)
    secondary_stats = fields.Nested(StatisticsSchema, allow_none=True)
    usual_range = fields.Nested(UsualRangeSchema, allow_none=True)
    limits = fields.Nested(
        SharedTrendLimitsSchema,
        allow_none=True,
        metadata={"description": "Null without the alerts scope"},
    )
    sleep_periods = fields.Nested(TrendSleepPeriodSchema, many=True)
    latest_date = fields.Date(
        allow_none=True, metadata={"description": "For an empty period: the last date with data"}
    )


class TrendSchema(SharedTrendSchema):
    """One measure over one calendar period."""

    limits = fields.Nested(TrendLimitsSchema, allow_none=True)
