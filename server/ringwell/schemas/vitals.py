"""The latest ring values. Family viewers receive these too, so no field derives from an alert."""

import enum

from marshmallow import fields

from ringwell.schemas.base import ResponseSchema
from ringwell.schemas.trends import UsualRangeSchema


class ValueStatus(enum.StrEnum):
    IN_RANGE = "in_range"
    HIGH = "high"
    LOW = "low"
    # A heart rate above the limit during activity.
    ACTIVE = "active"


class RingSyncSchema(ResponseSchema):
    last_sync_at = fields.DateTime(allow_none=True)
    battery = fields.Integer(allow_none=True)


class LatestValueSchema(ResponseSchema):
    value = fields.Float()
    at = fields.DateTime()
    status = fields.Enum(ValueStatus, by_value=True)
    sparkline = fields.List(
        fields.Float(allow_none=True),
        metadata={"description": "The last 24 hours, oldest first; null is an hour without data"},
    )


class StageMinutesSchema(ResponseSchema):
    awake = fields.Float()
    light = fields.Float()
    deep = fields.Float()
    rem = fields.Float()


class SleepSummarySchema(ResponseSchema):
    start_at = fields.DateTime()
    end_at = fields.DateTime()
    minutes_asleep = fields.Float()
    stage_minutes = fields.Nested(StageMinutesSchema)


class VitalsSchema(ResponseSchema):
    ring = fields.Nested(RingSyncSchema, allow_none=True)
    hr = fields.Nested(LatestValueSchema, allow_none=True)
    spo2 = fields.Nested(LatestValueSchema, allow_none=True)
    last_night = fields.Nested(SleepSummarySchema, allow_none=True)
    naps = fields.Nested(SleepSummarySchema, many=True)
    usual_sleep = fields.Nested(UsualRangeSchema, allow_none=True)
