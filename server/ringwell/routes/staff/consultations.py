import uuid
from typing import Any, cast

from ringwell.access import get_current_staff, require_staff
from ringwell.clock import get_now
from ringwell.models.audit import AuditAction, AuditResource
from ringwell.models.consultation import Consultation, ConsultMessage, ConsultSender
from ringwell.models.doctor import Doctor
from ringwell.models.prescription import Prescription
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.consultations import (
    ConsultMessageSchema,
    DoctorConsultationSchema,
    DoctorQueueItemSchema,
    DoctorQueueQuerySchema,
    DoctorReplySchema,
)
from ringwell.schemas.doctors import DoctorSchema, DoctorUpdateSchema
from ringwell.schemas.idempotency import IdempotencyHeaderSchema
from ringwell.schemas.prescriptions import PrescriptionInputSchema, PrescriptionSchema
from ringwell.services import (
    consultation_messages,
    consultations,
    doctor_queue,
    doctors,
    prescriptions,
)
from ringwell.services.audit import add_audit_entry, record_list_read, record_read

blueprint = Blueprint("staff_consultations", __name__, url_prefix="/staff")
require_doctor = require_staff(StaffRole.DOCTOR)


def get_consultation_for_read(consultation_id: uuid.UUID) -> Consultation:
    consultation = doctor_queue.get_consultation(get_current_staff().id, consultation_id)
    record_read(consultation.user_id, AuditResource.CONSULTATION, consultation.id)
    return consultation


def audit_change(user_id: uuid.UUID, consultation_id: uuid.UUID) -> None:
    add_audit_entry(user_id, AuditAction.CHANGE, AuditResource.CONSULTATION, consultation_id)


def get_consultation_for_change(consultation_id: uuid.UUID) -> Consultation:
    consultation = doctor_queue.get_consultation(get_current_staff().id, consultation_id)
    audit_change(consultation.user_id, consultation.id)
    return consultation


def get_prescription_for_change(prescription_id: uuid.UUID) -> Prescription:
    prescription = doctor_queue.get_prescription(get_current_staff().id, prescription_id)
    audit_change(prescription.user_id, prescription.consultation_id)
    return prescription


@blueprint.patch("/doctor")
@require_doctor
@blueprint.arguments(DoctorUpdateSchema)
@blueprint.response(200, DoctorSchema)
def update_doctor(body: dict[str, bool]) -> Doctor:
    """Set the signed-in doctor's online state."""
    doctor = doctors.get_doctor(get_current_staff().id)
    doctors.set_online(doctor, body["online"])
    return doctor


@blueprint.get("/consultations")
@require_doctor
@blueprint.arguments(DoctorQueueQuerySchema, location="query")
@blueprint.response(200, create_page_schema(DoctorQueueItemSchema))
def list_doctor_queue(query: dict[str, Any]) -> Page[Consultation]:
    """List open consultations, urgent and oldest first; or closed ones, newest first."""
    list_page = (
        doctor_queue.list_closed_consultations
        if query["is_closed"]
        else doctor_queue.list_open_consultations
    )
    page = list_page(get_current_staff().id, cast(PageQuery, query))
    record_list_read([item.user_id for item in page.items], AuditResource.CONSULTATION)
    return page


@blueprint.get("/consultations/<uuid:consultation_id>")
@require_doctor
@blueprint.response(200, DoctorConsultationSchema)
def get_doctor_consultation(consultation_id: uuid.UUID) -> Consultation:
    """Return the complaint, the attached records and the prescriptions."""
    return get_consultation_for_read(consultation_id)


@blueprint.get("/consultations/<uuid:consultation_id>/messages")
@require_doctor
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ConsultMessageSchema))
def list_doctor_messages(query: PageQuery, consultation_id: uuid.UUID) -> Page[ConsultMessage]:
    """List the messages, newest first."""
    return consultation_messages.list_messages(get_consultation_for_read(consultation_id), query)


@blueprint.post("/consultations/<uuid:consultation_id>/messages")
@require_doctor
@blueprint.arguments(DoctorReplySchema)
@blueprint.response(201, ConsultMessageSchema)
def send_doctor_reply(body: dict[str, Any], consultation_id: uuid.UUID) -> ConsultMessage:
    """Reply to the patient. The first reply makes the consultation active."""
    consultation = get_consultation_for_change(consultation_id)
    message_id = body.get("id") or uuid.uuid4()
    return consultation_messages.send_message(
        consultation, ConsultSender.DOCTOR, message_id, body["text"]
    )


@blueprint.post("/consultations/<uuid:consultation_id>/close")
@require_doctor
@blueprint.response(200, DoctorQueueItemSchema)
def close_doctor_consultation(consultation_id: uuid.UUID) -> Consultation:
    """Close an active consultation."""
    consultation = get_consultation_for_change(consultation_id)
    consultations.close_consultation(consultation, get_now(), by_doctor=True)
    return consultation


@blueprint.post("/consultations/<uuid:consultation_id>/prescriptions")
@require_doctor
@blueprint.arguments(PrescriptionInputSchema)
@blueprint.arguments(IdempotencyHeaderSchema, location="headers")
@blueprint.response(201, PrescriptionSchema)
def issue_prescription(
    body: dict[str, Any], headers: dict[str, Any], consultation_id: uuid.UUID
) -> Prescription:
    """Issue a prescription during an active consultation. It expires after three days."""
    consultation = get_consultation_for_change(consultation_id)
    return prescriptions.issue_prescription(
        consultation, body["items"], headers["idempotency_key"], get_now()
    )


@blueprint.post("/prescriptions/<uuid:prescription_id>/revoke")
@require_doctor
@blueprint.response(200, PrescriptionSchema)
def revoke_prescription(prescription_id: uuid.UUID) -> Prescription:
    """Revoke a prescription, which blocks ordering and packing, and notify the patient."""
    prescription = get_prescription_for_change(prescription_id)
    prescriptions.revoke_prescription(prescription, get_now())
    return prescription


@blueprint.post("/prescriptions/<uuid:prescription_id>/reissue")
@require_doctor
@blueprint.response(201, PrescriptionSchema)
def reissue_prescription(prescription_id: uuid.UUID) -> Prescription:
    """Issue a copy of an unused, expired prescription, without a fee."""
    prescription = get_prescription_for_change(prescription_id)
    return prescriptions.reissue_prescription(prescription, get_now())
