import enum

from marshmallow import fields

from ringwell.schemas.base import PageQuerySchema, ResponseSchema
from ringwell.schemas.fields import PhoneNumber
from ringwell.schemas.profile import ProfileSchema


class WorkKind(enum.StrEnum):
    """In order of priority."""

    URGENT_CHAT = "urgent_chat"
    URGENT_COMPLAINT = "urgent_complaint"
    OPEN_ALERT = "open_alert"
    HEALTH_CONCERN = "health_concern"
    OVERDUE_REPLY = "overdue_reply"
    PENDING_REPLY = "pending_reply"
    UNSUMMARIZED_RECORD = "unsummarized_record"


class WorkItemSchema(ResponseSchema):
    kind = fields.Enum(WorkKind, by_value=True)
    patient_id = fields.UUID()
    patient_name = fields.String(allow_none=True)
    resource_id = fields.UUID(metadata={"description": "The alert, the record or the patient"})
    since = fields.DateTime()
    due_at = fields.DateTime(allow_none=True)


class WorkQueueQuerySchema(PageQuerySchema):
    kind = fields.Enum(WorkKind, by_value=True, load_default=None)
    patient_id = fields.UUID(load_default=None)


class PatientQuerySchema(PageQuerySchema):
    phone = PhoneNumber(load_default=None)


class PatientSchema(ProfileSchema):
    """The part of a profile that a health manager reads."""

    phone = fields.String(
        attribute="current_phone",
        allow_none=True,
        metadata={"description": "Null once the number belongs to a new holder"},
    )

    class Meta:
        fields = (
            "id", "phone", "name", "birth_year", "sex", "conditions", "allergies", "time_zone",
            "created_at",
        )  # fmt: skip
