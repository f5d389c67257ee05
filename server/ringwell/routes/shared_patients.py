import uuid

from ringwell.access import get_current_profile, get_viewer_grant, require_patient
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.family import SharedPatientSchema
from ringwell.services import share_grants, shared_patients

blueprint = Blueprint("shared_patients", __name__)


@blueprint.get("/shared-patients")
@require_patient
@blueprint.response(200, create_page_schema(SharedPatientSchema))
def list_shared_patients() -> Page[shared_patients.SharedPatient]:
    """List everyone who shares with the caller. The app calls it on opening, to accept invites."""
    return shared_patients.list_shared_patients(get_current_profile())


@blueprint.delete("/shared-patients/<uuid:owner_id>")
@require_patient
@blueprint.response(204)
def leave_shared_patient(owner_id: uuid.UUID) -> None:
    """Stop following a patient."""
    share_grants.leave_grant(get_viewer_grant(owner_id), get_current_profile())
