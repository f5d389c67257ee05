from typing import Any

from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.consultation import Consultation, ConsultMessage
from ringwell.models.payment import Payment
from ringwell.models.profile import Profile
from ringwell.schemas.consultations import ConsultationSchema, ConsultMessageSchema
from ringwell.schemas.payments import PaymentSchema
from ringwell.services.consultations import describe_consultation
from ringwell.services.export_archive import ExportArchive


def dump_consultation(consultation: Consultation) -> dict[str, Any]:
    messages = db.session.scalars(
        select(ConsultMessage)
        .filter_by(consultation_id=consultation.id)
        .order_by(ConsultMessage.at)
    )
    message_schema = ConsultMessageSchema(
        many=True, only=("id", "sender", "text", "image.id", "at")
    )
    consultation_schema = ConsultationSchema(exclude=("pending_payment", "emergency_advice"))
    return {
        **consultation_schema.dump(describe_consultation(consultation)),
        "messages": message_schema.dump(messages),
    }


def write_export(archive: ExportArchive, profile: Profile) -> None:
    consultations = db.session.scalars(
        select(Consultation).filter_by(user_id=profile.id).order_by(Consultation.opened_at)
    ).all()
    archive.add_json("consultations.json", [dump_consultation(item) for item in consultations])

    payments = db.session.scalars(
        select(Payment).filter_by(user_id=profile.id).order_by(Payment.created_at)
    )
    payment_schema = PaymentSchema(many=True, exclude=("checkout_url",))
    archive.add_json("payments.json", payment_schema.dump(payments))
