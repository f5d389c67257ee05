from marshmallow import fields

from ringwell.calendar_periods import PeriodKind
from ringwell.models.alert import AlertKind
from ringwell.models.measurement import GlucoseUnit
from ringwell.schemas.base import PageQuerySchema, ResponseSchema
from ringwell.schemas.trends import StatisticsSchema


class ReportQuerySchema(PageQuerySchema):
    period = fields.Enum(PeriodKind, by_value=True, load_default=None)


class ReportStatisticsSchema(ResponseSchema):
    hr = fields.Nested(StatisticsSchema, allow_none=True)
    spo2 = fields.Nested(StatisticsSchema, allow_none=True)
    sleep = fields.Nested(StatisticsSchema, allow_none=True)
    systolic = fields.Nested(StatisticsSchema, allow_none=True)
    diastolic = fields.Nested(StatisticsSchema, allow_none=True)
    glucose = fields.Nested(StatisticsSchema, allow_none=True)


class ReportSchema(ResponseSchema):
    """Viewers receive this too, so no field may be derived from alerts."""

    id = fields.UUID()
    period = fields.Enum(PeriodKind, by_value=True)
    first_date = fields.Date(data_key="from")
    last_date = fields.Date(data_key="to")
    time_zone = fields.String()
    wear_minutes = fields.Integer()
    has_enough_data = fields.Boolean()
    stats = fields.Nested(ReportStatisticsSchema)
    glucose_unit = fields.Enum(GlucoseUnit, by_value=True, allow_none=True)
    ai_text = fields.String(metadata={"description": "Ends with the disclaimer, or is empty"})
    is_explanation_pending = fields.Boolean()
    created_at = fields.DateTime()


class ReportAlertSchema(ResponseSchema):
    """One episode. An alert that stayed open across several episodes appears once for each."""

    alert_id = fields.UUID()
    kind = fields.Enum(AlertKind, by_value=True)
    at = fields.DateTime()
    value = fields.Float()
    secondary_value = fields.Float(allow_none=True)


class ReportDetailSchema(ReportSchema):
    alerts = fields.Nested(ReportAlertSchema, many=True)


class SharedReportDetailSchema(ReportSchema):
    alerts = fields.Nested(
        ReportAlertSchema,
        many=True,
        allow_none=True,
        metadata={"description": "Null without the alerts scope"},
    )


class ReportShareSchema(ResponseSchema):
    viewer_names = fields.List(fields.String())
