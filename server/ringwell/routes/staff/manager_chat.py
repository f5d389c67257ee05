import uuid
from typing import Any

from ringwell.access import get_current_staff, require_staff
from ringwell.models.audit import AuditResource
from ringwell.models.manager_chat import ManagerMessage
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.manager_chat import (
    ChatResolutionSchema,
    ManagerMessageSchema,
    StaffReplyInputSchema,
)
from ringwell.services import managed_patients, manager_chat

blueprint = Blueprint("staff_manager_chat", __name__, url_prefix="/staff")


@blueprint.get("/patients/<uuid:patient_id>/messages")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ManagerMessageSchema))
def list_patient_messages(query: PageQuery, patient_id: uuid.UUID) -> Page[ManagerMessage]:
    """List a patient's manager chat, newest first."""
    managed_patients.get_patient_for_read(patient_id, AuditResource.MANAGER_CHAT)
    return manager_chat.list_messages(patient_id, query)


@blueprint.post("/patients/<uuid:patient_id>/messages")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(StaffReplyInputSchema)
@blueprint.response(201, ManagerMessageSchema)
def reply_to_patient(body: dict[str, Any], patient_id: uuid.UUID) -> ManagerMessage:
    """Write to a patient, which takes the chat out of the work queue."""
    managed_patients.get_patient_for_change(patient_id, AuditResource.MANAGER_CHAT)
    return manager_chat.send_staff_message(patient_id, get_current_staff(), **body)


@blueprint.post("/patients/<uuid:patient_id>/messages/resolve")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(ChatResolutionSchema)
@blueprint.response(204)
def resolve_patient_chat(body: dict[str, Any], patient_id: uuid.UUID) -> None:
    """Take a chat out of the work queue without a reply, for example after a phone call."""
    managed_patients.get_patient_for_change(patient_id, AuditResource.MANAGER_CHAT)
    manager_chat.resolve_chat(patient_id, **body)
