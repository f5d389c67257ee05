import uuid
from typing import Any

from ringwell.access import get_current_profile, get_viewer_grant, require_patient
from ringwell.clock import get_now
from ringwell.openapi import Blueprint
from ringwell.schemas.home import HomeSchema, SharedHomeSchema
from ringwell.services import home
from ringwell.services.audit import list_status_targets, record_reads

blueprint = Blueprint("home", __name__)


@blueprint.get("/home")
@require_patient
@blueprint.response(200, HomeSchema)
def get_home() -> dict[str, Any]:
    """Get everything on Home."""
    return home.build_home(get_current_profile(), get_now())


@blueprint.get("/shared-patients/<uuid:owner_id>/home")
@require_patient
@blueprint.response(200, SharedHomeSchema)
def get_shared_home(owner_id: uuid.UUID) -> dict[str, Any]:
    """Get a patient's dashboard for a viewer with any accepted grant."""
    grant = get_viewer_grant(owner_id)
    record_reads(list_status_targets(owner_id, grant.scopes))
    return home.build_shared_home(grant, get_now())
