from marshmallow import fields

from ringwell.models.alert import AlertKind, AlertState
from ringwell.schemas.base import PageQuerySchema, ResponseSchema


class AlertQuerySchema(PageQuerySchema):
    state = fields.Enum(AlertState, by_value=True, load_default=None)


class AlertFieldsSchema(ResponseSchema):
    """The fields that both the patient and a viewer with the alerts scope receive."""

    id = fields.UUID()
    kind = fields.Enum(AlertKind, by_value=True)
    state = fields.Enum(AlertState, by_value=True)
    value = fields.Float(metadata={"description": "The most extreme value; hours for no_data"})
    secondary_value = fields.Float(allow_none=True, metadata={"description": "Diastolic pressure"})
    limit = fields.Integer(allow_none=True)
    at = fields.DateTime(metadata={"description": "When the most recent episode began"})
    end_at = fields.DateTime()
    notified_at = fields.DateTime()
    acknowledged_at = fields.DateTime(allow_none=True)
    handled_at = fields.DateTime(allow_none=True)
    withdrawn_at = fields.DateTime(
        allow_none=True,
        metadata={"description": "Set when `value` is void: its reading was corrected or deleted"},
    )


class AlertSchema(AlertFieldsSchema):
    user_id = fields.UUID()


class SharedAlertSchema(AlertFieldsSchema):
    owner_id = fields.UUID(attribute="user_id")


class AlertChartPointSchema(ResponseSchema):
    at = fields.DateTime()
    value = fields.Float()
    min = fields.Float()
    max = fields.Float()


class AlertEpisodeSchema(ResponseSchema):
    at = fields.DateTime(attribute="start_at")
    end_at = fields.DateTime()
    value = fields.Float()
    secondary_value = fields.Float(allow_none=True)


class AlertCorrectionSchema(ResponseSchema):
    corrected_at = fields.DateTime()
    is_deletion = fields.Boolean()
    previous_value = fields.Float()
    previous_secondary_value = fields.Float(allow_none=True)
    value = fields.Float(
        allow_none=True,
        metadata={"description": "Null for a deletion, and for a viewer without the vitals scope"},
    )
    secondary_value = fields.Float(allow_none=True)


class ExportedAlertCorrectionSchema(AlertCorrectionSchema):
    alert_id = fields.UUID()


class AlertLatestReadingSchema(ResponseSchema):
    at = fields.DateTime()
    is_in_range = fields.Boolean()
    value = fields.Float(
        allow_none=True, metadata={"description": "Null for a viewer without the vitals scope"}
    )
    secondary_value = fields.Float(allow_none=True)


class AlertViewerSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    seen_at = fields.DateTime(allow_none=True)


class AlertContextSchema(ResponseSchema):
    points = fields.Nested(AlertChartPointSchema, many=True)
    latest = fields.Nested(AlertLatestReadingSchema, allow_none=True)
    earlier_episodes = fields.Nested(AlertEpisodeSchema, many=True)
    corrections = fields.Nested(AlertCorrectionSchema, many=True)
    viewers = fields.Nested(AlertViewerSchema, many=True)
    patient_seen_at = fields.DateTime(allow_none=True)
    handled_by_name = fields.String(allow_none=True)


class AlertDetailSchema(AlertSchema, AlertContextSchema):
    pass


class SharedAlertDetailSchema(SharedAlertSchema, AlertContextSchema):
    pass
