import uuid
from typing import Any

from ringwell.access import require_staff
from ringwell.models.audit import AuditResource
from ringwell.models.follow_up import FollowUp
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.follow_ups import (
    FollowUpCompletionSchema,
    FollowUpInputSchema,
    FollowUpQuerySchema,
    FollowUpSchema,
)
from ringwell.services import follow_ups, managed_patients

blueprint = Blueprint("staff_follow_ups", __name__, url_prefix="/staff")


def lock_follow_up(follow_up_id: uuid.UUID) -> FollowUp:
    return managed_patients.get_resource_for_change(
        FollowUp, follow_up_id, AuditResource.FOLLOW_UPS
    )


@blueprint.get("/patients/<uuid:patient_id>/follow-ups")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(FollowUpQuerySchema, location="query")
@blueprint.response(200, create_page_schema(FollowUpSchema))
def list_patient_follow_ups(query: dict[str, Any], patient_id: uuid.UUID) -> Page[FollowUp]:
    """List a patient's follow-ups."""
    managed_patients.get_patient_for_read(patient_id, AuditResource.FOLLOW_UPS)
    return follow_ups.list_follow_ups(patient_id, query)


@blueprint.post("/patients/<uuid:patient_id>/follow-ups")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(FollowUpInputSchema)
@blueprint.response(201, FollowUpSchema)
def plan_follow_up(body: dict[str, Any], patient_id: uuid.UUID) -> FollowUp:
    """Plan a call, a review or an education article."""
    managed_patients.get_patient_for_change(patient_id, AuditResource.FOLLOW_UPS)
    return follow_ups.plan_follow_up(FollowUp(user_id=patient_id), **body)


@blueprint.put("/follow-ups/<uuid:follow_up_id>")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(FollowUpInputSchema)
@blueprint.response(200, FollowUpSchema)
def update_follow_up(body: dict[str, Any], follow_up_id: uuid.UUID) -> FollowUp:
    """Edit or reschedule a planned or missed follow-up."""
    return follow_ups.plan_follow_up(lock_follow_up(follow_up_id), **body)


@blueprint.post("/follow-ups/<uuid:follow_up_id>/complete")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(FollowUpCompletionSchema)
@blueprint.response(200, FollowUpSchema)
def complete_follow_up(body: dict[str, Any], follow_up_id: uuid.UUID) -> FollowUp:
    """Mark a follow-up done, with an optional note for the patient."""
    return follow_ups.complete_follow_up(lock_follow_up(follow_up_id), body["outcome"])


@blueprint.delete("/follow-ups/<uuid:follow_up_id>")
@require_staff(StaffRole.MANAGER)
@blueprint.response(204)
def cancel_follow_up(follow_up_id: uuid.UUID) -> None:
    """Remove a follow-up that is not done."""
    follow_ups.cancel_follow_up(lock_follow_up(follow_up_id))
