"""The consultations that a doctor may read: their own, once paid and unless refunded."""

import uuid

from sqlalchemy import Select, select

from ringwell.errors import NotFoundError, require_found
from ringwell.extensions import db
from ringwell.models.consultation import OPEN_STATES, Consultation, ConsultationState
from ringwell.models.prescription import Prescription
from ringwell.pagination import Page, PageQuery, fetch_page

READABLE_STATES = (*OPEN_STATES, ConsultationState.CLOSED)


def select_readable_consultations(doctor_id: uuid.UUID) -> Select[Consultation]:
    return select(Consultation).where(
        Consultation.doctor_id == doctor_id, Consultation.state.in_(READABLE_STATES)
    )


def list_open_consultations(doctor_id: uuid.UUID, query: PageQuery) -> Page[Consultation]:
    """Return the open consultations: urgent ones first, then oldest first."""
    statement = select_readable_consultations(doctor_id).where(Consultation.state.in_(OPEN_STATES))
    sort_columns = (Consultation.is_routine, Consultation.opened_at, Consultation.id)
    return fetch_page(statement, query, sort_columns, is_descending=False)


def list_closed_consultations(doctor_id: uuid.UUID, query: PageQuery) -> Page[Consultation]:
    statement = select_readable_consultations(doctor_id).filter_by(state=ConsultationState.CLOSED)
    return fetch_page(statement, query, (Consultation.opened_at, Consultation.id))


def get_consultation(doctor_id: uuid.UUID, consultation_id: uuid.UUID) -> Consultation:
    return require_found(
        db.session.scalar(select_readable_consultations(doctor_id).filter_by(id=consultation_id))
    )


def get_prescription(doctor_id: uuid.UUID, prescription_id: uuid.UUID) -> Prescription:
    prescription = db.session.get(Prescription, prescription_id)
    if prescription is None or prescription.doctor_id != doctor_id:
        raise NotFoundError
    return prescription
