import uuid
from typing import Any

from ringwell.access import get_current_profile, require_patient
from ringwell.config import get_settings
from ringwell.extensions import limiter
from ringwell.models.share_grant import ShareGrant
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.family import InviteSchema, ShareGrantSchema, ShareScopesSchema
from ringwell.services import share_grants

blueprint = Blueprint("share_grants", __name__)


@blueprint.get("/share-grants")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ShareGrantSchema))
def list_share_grants(query: PageQuery) -> Page[ShareGrant]:
    """List the patient's pending, accepted and expired invites, newest first."""
    return share_grants.list_grants(get_current_profile(), query)


@blueprint.post("/share-grants")
@require_patient
@limiter.limit(
    lambda: get_settings().invite_rate_limit,
    # A mistyped number sends no SMS, so it does not count.
    deduct_when=lambda response: response.status_code == 201,
)
@blueprint.arguments(InviteSchema)
@blueprint.response(201, ShareGrantSchema)
def create_share_grant(body: dict[str, Any]) -> ShareGrant:
    """Invite a phone number by SMS."""
    return share_grants.invite_viewer(get_current_profile(), **body)


@blueprint.patch("/share-grants/<uuid:grant_id>")
@require_patient
@blueprint.arguments(ShareScopesSchema)
@blueprint.response(200, ShareGrantSchema)
def update_share_grant(body: dict[str, Any], grant_id: uuid.UUID) -> ShareGrant:
    """Replace the grant's scopes."""
    return share_grants.change_scopes(get_current_profile(), grant_id, body["scopes"])


@blueprint.delete("/share-grants/<uuid:grant_id>")
@require_patient
@blueprint.response(204)
def revoke_share_grant(grant_id: uuid.UUID) -> None:
    """End the viewer's access at once."""
    share_grants.revoke_grant(get_current_profile().id, grant_id)
