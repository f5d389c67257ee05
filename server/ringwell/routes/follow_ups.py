import uuid
from typing import Any

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.models.follow_up import FollowUp
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.follow_ups import FollowUpQuerySchema, FollowUpSchema
from ringwell.services import follow_ups

blueprint = Blueprint("follow_ups", __name__)


@blueprint.get("/follow-ups")
@require_patient
@blueprint.arguments(FollowUpQuerySchema, location="query")
@blueprint.response(200, create_page_schema(FollowUpSchema))
def list_follow_ups(query: dict[str, Any]) -> Page[FollowUp]:
    """List the patient's follow-ups and education articles."""
    return follow_ups.list_follow_ups(get_current_profile().id, query)


@blueprint.get("/follow-ups/<uuid:follow_up_id>")
@require_patient
@blueprint.response(200, FollowUpSchema)
def get_follow_up(follow_up_id: uuid.UUID) -> FollowUp:
    """Return one follow-up."""
    return get_owned(FollowUp, follow_up_id)


@blueprint.post("/follow-ups/<uuid:follow_up_id>/read")
@require_patient
@blueprint.response(200, FollowUpSchema)
def mark_article_read(follow_up_id: uuid.UUID) -> FollowUp:
    """Mark an education article as done."""
    return follow_ups.mark_article_read(get_owned(FollowUp, follow_up_id, for_update=True))
