import uuid
from typing import Any, cast

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.clock import get_now
from ringwell.models.consultation import Consultation, ConsultMessage, ConsultSender
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.consultations import (
    ConsultationInputSchema,
    ConsultationQuerySchema,
    ConsultationSchema,
    ConsultationSummarySchema,
    ConsultMessageSchema,
)
from ringwell.schemas.idempotency import IdempotencyHeaderSchema
from ringwell.schemas.messages import MessageInputSchema
from ringwell.services import consultation_messages, consultations
from ringwell.services.consultations import ConsultationDetail, describe_consultation

blueprint = Blueprint("consultations", __name__)


@blueprint.post("/consultations")
@require_patient
@blueprint.arguments(ConsultationInputSchema)
@blueprint.arguments(IdempotencyHeaderSchema, location="headers")
@blueprint.response(201, ConsultationSchema)
def create_consultation(body: dict[str, Any], headers: dict[str, Any]) -> ConsultationDetail:
    """Open an unpaid consultation at the doctor's current fee."""
    consultation = consultations.create_consultation(
        get_current_profile().id,
        consultations.ConsultationRequest(**body),
        headers["idempotency_key"],
        get_now(),
    )
    return describe_consultation(consultation)


@blueprint.get("/consultations")
@require_patient
@blueprint.arguments(ConsultationQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ConsultationSummarySchema))
def list_consultations(query: dict[str, Any]) -> Page[Consultation]:
    """List the patient's consultations, newest first."""
    user_id = get_current_profile().id
    return consultations.list_consultations(user_id, query["is_ongoing"], cast(PageQuery, query))


@blueprint.get("/consultations/<uuid:consultation_id>")
@require_patient
@blueprint.response(200, ConsultationSchema)
def get_consultation(consultation_id: uuid.UUID) -> ConsultationDetail:
    """Return one consultation with its prescriptions."""
    return describe_consultation(get_owned(Consultation, consultation_id))


@blueprint.post("/consultations/<uuid:consultation_id>/cancel")
@require_patient
@blueprint.response(200, ConsultationSchema)
def cancel_consultation(consultation_id: uuid.UUID) -> ConsultationDetail:
    """Cancel an unpaid consultation, or refund one that the doctor has not answered."""
    consultation = get_owned(Consultation, consultation_id)
    consultations.cancel_consultation(consultation, get_now())
    return describe_consultation(consultation)


@blueprint.post("/consultations/<uuid:consultation_id>/close")
@require_patient
@blueprint.response(200, ConsultationSchema)
def close_consultation(consultation_id: uuid.UUID) -> ConsultationDetail:
    """Close an active consultation, which makes it read-only."""
    consultation = get_owned(Consultation, consultation_id)
    consultations.close_consultation(consultation, get_now(), by_doctor=False)
    return describe_consultation(consultation)


@blueprint.post("/consultations/<uuid:consultation_id>/read")
@require_patient
@blueprint.response(204)
def mark_consultation_read(consultation_id: uuid.UUID) -> None:
    """Record that the patient has seen the replies and prescriptions so far."""
    consultation_messages.mark_updates_read(get_owned(Consultation, consultation_id))


@blueprint.get("/consultations/<uuid:consultation_id>/messages")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ConsultMessageSchema))
def list_consult_messages(query: PageQuery, consultation_id: uuid.UUID) -> Page[ConsultMessage]:
    """List the messages, newest first."""
    return consultation_messages.list_messages(get_owned(Consultation, consultation_id), query)


@blueprint.post("/consultations/<uuid:consultation_id>/messages")
@require_patient
@blueprint.arguments(MessageInputSchema)
@blueprint.response(201, ConsultMessageSchema)
def send_consult_message(body: dict[str, Any], consultation_id: uuid.UUID) -> ConsultMessage:
    """Write to the doctor of a waiting or active consultation."""
    consultation = get_owned(Consultation, consultation_id)
    return consultation_messages.send_message(
        consultation, ConsultSender.PATIENT, body["id"], body["text"], body["image_id"]
    )
