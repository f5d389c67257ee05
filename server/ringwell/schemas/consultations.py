from marshmallow import fields, validate

from ringwell.models.consultation import ConsultationState, ConsultSender
from ringwell.schemas.base import PageQuerySchema, RequestSchema, ResponseSchema
from ringwell.schemas.doctors import DoctorSchema
from ringwell.schemas.fields import CleanText
from ringwell.schemas.messages import MAX_MESSAGE_LENGTH, MessageSchema
from ringwell.schemas.payments import PaymentSchema
from ringwell.schemas.prescriptions import PrescriptionSchema
from ringwell.schemas.records import MedicalRecordSchema

MAX_RECORD_COUNT = 10


class ConsultationInputSchema(RequestSchema):
    doctor_id = fields.UUID(required=True)
    complaint = CleanText(max_length=MAX_MESSAGE_LENGTH, is_multiline=True, required=True)
    record_ids = fields.List(
        fields.UUID(),
        load_default=list,
        validate=validate.Length(max=MAX_RECORD_COUNT, error="Attach at most {max} records."),
    )
    include_health_summary = fields.Boolean(load_default=True)


class ConsultationQuerySchema(PageQuerySchema):
    is_ongoing = fields.Boolean(
        load_default=None, metadata={"description": "Unpaid, waiting or active"}
    )


class ConsultationSummarySchema(ResponseSchema):
    id = fields.UUID()
    doctor_id = fields.UUID()
    doctor = fields.Nested(DoctorSchema)
    complaint = fields.String()
    fee = fields.Integer()
    credits_used = fields.Integer()
    payment_id = fields.UUID(allow_none=True)
    state = fields.Enum(ConsultationState, by_value=True)
    has_unread = fields.Boolean()
    opened_at = fields.DateTime()
    paid_at = fields.DateTime(allow_none=True)
    refund_due_at = fields.DateTime(allow_none=True)
    last_reply_at = fields.DateTime(allow_none=True)
    closed_at = fields.DateTime(allow_none=True)


class RefundSchema(ResponseSchema):
    amount = fields.Integer()
    confirmed_at = fields.DateTime(allow_none=True)


class ConsultationSchema(ConsultationSummarySchema):
    record_ids = fields.List(fields.UUID())
    include_health_summary = fields.Boolean()
    prescriptions = fields.Nested(PrescriptionSchema, many=True)
    pending_payment = fields.Nested(PaymentSchema, allow_none=True)
    refund = fields.Nested(RefundSchema, allow_none=True)
    emergency_advice = fields.String(
        allow_none=True, metadata={"description": "Fixed advice for red-flag wording"}
    )


class ConsultMessageSchema(MessageSchema):
    consultation_id = fields.UUID()
    sender = fields.Enum(ConsultSender, by_value=True)


class DoctorReplySchema(RequestSchema):
    id = fields.UUID(metadata={"description": "A repeat with the same id is harmless"})
    text = CleanText(max_length=MAX_MESSAGE_LENGTH, is_multiline=True, required=True)


class DoctorQueueQuerySchema(PageQuerySchema):
    is_closed = fields.Boolean(load_default=False)


class DoctorQueueItemSchema(ResponseSchema):
    id = fields.UUID()
    patient_id = fields.UUID(attribute="user_id")
    state = fields.Enum(ConsultationState, by_value=True)
    is_urgent = fields.Boolean()
    needs_reply = fields.Boolean()
    paid_at = fields.DateTime()
    refund_due_at = fields.DateTime(allow_none=True)
    closed_at = fields.DateTime(allow_none=True)


class DoctorConsultationSchema(DoctorQueueItemSchema):
    patient_name = fields.String(attribute="patient.display_name")
    complaint = fields.String()
    include_health_summary = fields.Boolean()
    records = fields.Nested(MedicalRecordSchema, many=True)
    prescriptions = fields.Nested(PrescriptionSchema, many=True)
