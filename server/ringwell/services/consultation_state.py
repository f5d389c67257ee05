"""Locks a consultation, changes its state, and notifies the patient's phones."""

import uuid
from datetime import datetime

from ringwell.errors import ApiError
from ringwell.locks import lock_row
from ringwell.models.consultation import Consultation, ConsultationState
from ringwell.services.events import emit_to_user
from ringwell.services.manager_threads import report_urgent_complaint
from ringwell.services.notifications import notify_user
from ringwell.services.red_flags import detect_red_flag

FINAL_STATES = (ConsultationState.CLOSED, ConsultationState.CANCELLED, ConsultationState.REFUNDED)

STATE_CONFLICT_MESSAGES = {
    ConsultationState.UNPAID: "This consultation has not been paid for yet.",
    ConsultationState.WAITING: "The doctor has not replied yet.",
    ConsultationState.ACTIVE: "The doctor has already replied.",
    ConsultationState.CLOSED: "This consultation is closed.",
    ConsultationState.CANCELLED: "This consultation was cancelled.",
    ConsultationState.REFUNDED: "This consultation was refunded.",
}


def lock_consultation(consultation_id: uuid.UUID) -> Consultation:
    return lock_row(Consultation, consultation_id)


def check_state(consultation: Consultation, *allowed_states: ConsultationState) -> None:
    if consultation.state not in allowed_states:
        state = consultation.state
        raise ApiError(409, f"consultation_{state}", STATE_CONFLICT_MESSAGES[state])


def set_state(consultation: Consultation, state: ConsultationState, now: datetime) -> None:
    consultation.state = state
    if state in FINAL_STATES:
        consultation.closed_at = now
    emit_change(consultation)


def record_red_flag(consultation: Consultation, text: str) -> None:
    """Mark the consultation urgent if the patient's `text` has red-flag wording."""
    red_flag = detect_red_flag(text)
    if red_flag is not None:
        if not consultation.is_urgent:
            report_urgent_complaint(consultation.user_id)
        consultation.red_flag = red_flag


def emit_change(consultation: Consultation) -> None:
    payload = {"id": str(consultation.id), "state": consultation.state.value}
    emit_to_user(consultation.user_id, "consultation:changed", payload)


def notify_patient(consultation: Consultation, title: str, body: str) -> None:
    data = {"consultationId": str(consultation.id)}
    notify_user(consultation.user_id, kind="consultation", title=title, body=body, data=data)


def announce_doctor_update(consultation: Consultation, title: str, now: datetime) -> None:
    """Notify the patient, and count the update as unread until she opens the consultation."""
    if consultation.unread_since is None:
        consultation.unread_since = now
        consultation.is_unread_announced = False
    notify_patient(consultation, title, "Tap to open your consultation.")
    emit_change(consultation)
