import uuid
from typing import Any

from ringwell.access import get_current_profile, get_viewer_grant, require_patient
from ringwell.config import get_settings
from ringwell.extensions import limiter
from ringwell.models.encouragement import Encouragement
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.family import EncouragementInputSchema, EncouragementSchema
from ringwell.services import encouragements

blueprint = Blueprint("encouragements", __name__)


@blueprint.get("/encouragements")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(EncouragementSchema))
def list_encouragements(query: PageQuery) -> Page[Encouragement]:
    """List the messages that the patient received, newest first."""
    return encouragements.list_encouragements(get_current_profile(), query)


@blueprint.post("/shared-patients/<uuid:owner_id>/encouragements")
@require_patient
@limiter.limit(lambda: get_settings().encouragement_rate_limit)
@blueprint.arguments(EncouragementInputSchema)
@blueprint.response(201, EncouragementSchema)
def send_encouragement(body: dict[str, Any], owner_id: uuid.UUID) -> Encouragement:
    """Send a short message to a patient who shares with the caller."""
    grant = get_viewer_grant(owner_id)
    return encouragements.send_encouragement(
        get_current_profile(), grant.owner_id, body["text"], body["id"] or uuid.uuid4()
    )
