"""Opening, cancelling, closing and refunding consultations."""

import uuid
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime

from sqlalchemy import select

from ringwell.config import get_settings
from ringwell.errors import NotFoundError
from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.consultation import REPLY_TIMEOUT, Consultation, ConsultationState
from ringwell.models.medical_record import MedicalRecord
from ringwell.models.payment import Payment, Refund
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.consultation_state import (
    check_state,
    lock_consultation,
    notify_patient,
    record_red_flag,
    set_state,
)
from ringwell.services.doctors import check_doctor_available, get_doctor
from ringwell.services.idempotency import create_once
from ringwell.services.payment_settlement import abandon_pending_payment
from ringwell.services.payments import find_pending_payment
from ringwell.services.profiles import lock_profile
from ringwell.services.red_flags import RedFlag, build_emergency_advice
from ringwell.services.refunds import refund_payment


@dataclass(frozen=True)
class ConsultationRequest:
    doctor_id: uuid.UUID
    complaint: str
    record_ids: Sequence[uuid.UUID] = ()
    include_health_summary: bool = True


@dataclass(frozen=True)
class ConsultationDetail:
    """A consultation with its derived fields. Other attributes are read from `consultation`."""

    consultation: Consultation
    pending_payment: Payment | None
    refund: Refund | None
    emergency_advice: str | None

    def __getattr__(self, name: str) -> object:
        return getattr(self.consultation, name)


def create_consultation(
    user_id: uuid.UUID, request: ConsultationRequest, idempotency_key: str | None, now: datetime
) -> Consultation:
    consultation = create_once(
        Consultation,
        user_id,
        idempotency_key,
        asdict(request),
        create=lambda: _build_consultation(user_id, request, now),
    )
    db.session.commit()
    return consultation


def get_emergency_advice(consultation: Consultation) -> str | None:
    if consultation.red_flag is None or consultation.closed_at is not None:
        return None
    return build_emergency_advice(RedFlag(consultation.red_flag), get_settings().emergency_number)


def describe_consultation(consultation: Consultation) -> ConsultationDetail:
    is_unpaid = consultation.state is ConsultationState.UNPAID
    is_refunded = consultation.state is ConsultationState.REFUNDED
    return ConsultationDetail(
        consultation,
        pending_payment=find_pending_payment(consultation.id) if is_unpaid else None,
        refund=db.session.get(Refund, consultation.payment_id) if is_refunded else None,
        emergency_advice=get_emergency_advice(consultation),
    )


def list_consultations(
    user_id: uuid.UUID, is_ongoing: bool | None, query: PageQuery
) -> Page[Consultation]:
    statement = select(Consultation).filter_by(user_id=user_id)
    if is_ongoing is not None:
        statement = statement.where(Consultation.closed_at.is_(None) == is_ongoing)
    return fetch_page(statement, query, (Consultation.opened_at, Consultation.id))


def cancel_consultation(consultation: Consultation, now: datetime) -> None:
    """Cancel an unpaid consultation, or refund a waiting one. A repeat changes nothing."""
    lock_profile(consultation.user_id)
    lock_consultation(consultation.id)
    if consultation.state is ConsultationState.UNPAID:
        abandon_pending_payment(consultation.id)
        set_state(consultation, ConsultationState.CANCELLED, now)
    elif consultation.state is ConsultationState.WAITING:
        _refund_consultation(consultation, now)
    check_state(consultation, ConsultationState.CANCELLED, ConsultationState.REFUNDED)
    db.session.commit()


def close_consultation(consultation: Consultation, now: datetime, *, by_doctor: bool) -> None:
    """Close an active consultation. A repeat changes nothing."""
    lock_consultation(consultation.id)
    if consultation.state is ConsultationState.ACTIVE:
        set_state(consultation, ConsultationState.CLOSED, now)
        if by_doctor:
            title = f"{consultation.doctor.name} has finished your consultation"
            notify_patient(consultation, title, "You can read it again at any time.")
    check_state(consultation, ConsultationState.CLOSED)
    db.session.commit()


def refund_unanswered_consultations(now: datetime) -> None:
    """Refund each consultation that has waited `REPLY_TIMEOUT`."""

    def refund_if_waiting(consultation_id: uuid.UUID) -> None:
        lock_profile(db.session.get_one(Consultation, consultation_id).user_id)
        consultation = lock_consultation(consultation_id)
        # The doctor's first reply takes the same lock, so only one of the two happens.
        if consultation.state is ConsultationState.WAITING:
            _refund_consultation(consultation, now)
            body = f"We are sorry that {consultation.doctor.name} could not reply in time."
            notify_patient(consultation, "Your consultation was refunded", body)

    due_ids = db.session.scalars(
        select(Consultation.id).where(
            Consultation.state == ConsultationState.WAITING,
            Consultation.paid_at <= now - REPLY_TIMEOUT,
        )
    )
    process_rows(due_ids, refund_if_waiting)


def refund_waiting_consultations(user_id: uuid.UUID, now: datetime) -> None:
    """Refund all of an account's waiting consultations. Needs its profile lock; does not commit."""
    waiting_ids = db.session.scalars(
        select(Consultation.id).filter_by(user_id=user_id, state=ConsultationState.WAITING)
    ).all()
    for consultation in map(lock_consultation, waiting_ids):
        if consultation.state is ConsultationState.WAITING:
            _refund_consultation(consultation, now)
    db.session.flush()


def _refund_consultation(consultation: Consultation, now: datetime) -> None:
    refund_payment(consultation.payment_id, now)
    set_state(consultation, ConsultationState.REFUNDED, now)


def _build_consultation(
    user_id: uuid.UUID, request: ConsultationRequest, now: datetime
) -> Consultation:
    doctor = get_doctor(request.doctor_id)
    check_doctor_available(doctor)
    records = db.session.scalars(
        select(MedicalRecord)
        .where(MedicalRecord.id.in_(request.record_ids), MedicalRecord.user_id == user_id)
        .with_for_update(read=True, key_share=True)
    ).all()
    if len(records) != len(set(request.record_ids)):
        raise NotFoundError
    consultation = Consultation(
        user_id=user_id,
        doctor=doctor,
        complaint=request.complaint,
        records=list(records),
        include_health_summary=request.include_health_summary,
        fee=doctor.fee,
        opened_at=now,
    )
    record_red_flag(consultation, request.complaint)
    return consultation
