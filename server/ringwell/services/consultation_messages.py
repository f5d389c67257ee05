"""The chat of a consultation, and reminders of what the patient has not read."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import select, update

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.consultation import (
    OPEN_STATES,
    Consultation,
    ConsultationState,
    ConsultMessage,
    ConsultSender,
)
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.schemas.consultations import ConsultMessageSchema
from ringwell.services.consultation_state import (
    announce_doctor_update,
    check_state,
    emit_change,
    lock_consultation,
    record_red_flag,
    set_state,
)
from ringwell.services.events import emit_to_user
from ringwell.services.images import attach_images
from ringwell.services.sms import send_sms

UNREAD_SMS_DELAY = timedelta(minutes=30)


def list_messages(consultation: Consultation, query: PageQuery) -> Page[ConsultMessage]:
    statement = select(ConsultMessage).filter_by(consultation_id=consultation.id)
    return fetch_page(statement, query, (ConsultMessage.at, ConsultMessage.id))


def send_message(
    consultation: Consultation,
    sender: ConsultSender,
    message_id: uuid.UUID,
    text: str,
    image_id: uuid.UUID | None = None,
) -> ConsultMessage:
    """Add a message to an open consultation. A repeated `message_id` returns the first one."""
    lock_consultation(consultation.id)
    message = db.session.get(ConsultMessage, (consultation.id, message_id))
    if message is not None:
        return message
    check_state(consultation, *OPEN_STATES)

    image = attach_images(consultation.user_id, [image_id])[0] if image_id else None
    message = ConsultMessage(
        consultation_id=consultation.id,
        id=message_id,
        sender=sender,
        text=text,
        image=image,
        # Read under the lock, so that the order of `at` is the order of the commits.
        at=get_now(),
    )
    db.session.add(message)
    payload = {
        "threadPath": f"/consultations/{consultation.id}/messages",
        "message": ConsultMessageSchema().dump(message),
    }
    emit_to_user(consultation.user_id, "message:new", payload)
    if sender is ConsultSender.DOCTOR:
        _record_doctor_reply(consultation, message.at)
    else:
        _record_patient_message(consultation, text)
    db.session.commit()
    return message


def mark_updates_read(consultation: Consultation) -> None:
    lock_consultation(consultation.id).unread_since = None
    db.session.commit()


def announce_unread_updates(now: datetime) -> None:
    """Send one SMS per consultation whose reply or prescription is unread after the delay."""
    is_due = (
        Consultation.unread_since <= now - UNREAD_SMS_DELAY
    ) & ~Consultation.is_unread_announced

    def announce_update(consultation_id: uuid.UUID) -> None:
        consultation = db.session.scalar(
            update(Consultation)
            .where(Consultation.id == consultation_id, is_due)
            .values(is_unread_announced=True)
            .returning(Consultation)
        )
        if consultation is not None and (phone := consultation.patient.current_phone):
            patient = consultation.patient
            text = (
                f"Ringwell: {consultation.doctor.name} has written to {patient.display_name}. "
                "Open the Consult tab in the app to read it."
            )
            send_sms(phone, text, user_id=patient.id)

    process_rows(db.session.scalars(select(Consultation.id).where(is_due)), announce_update)


def _record_doctor_reply(consultation: Consultation, now: datetime) -> None:
    consultation.last_reply_at = now
    consultation.needs_reply = False
    consultation.red_flag = None
    if consultation.state is ConsultationState.WAITING:
        set_state(consultation, ConsultationState.ACTIVE, now)
    announce_doctor_update(consultation, f"{consultation.doctor.name} has replied", now)


def _record_patient_message(consultation: Consultation, text: str) -> None:
    consultation.needs_reply = True
    record_red_flag(consultation, text)
    if consultation.is_urgent:
        emit_change(consultation)
