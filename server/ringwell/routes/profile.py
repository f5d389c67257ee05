from typing import Any

from ringwell.access import get_current_profile, require_patient
from ringwell.models.profile import Profile
from ringwell.openapi import Blueprint
from ringwell.schemas.profile import ConsentInputSchema, ProfileSchema, ProfileUpdateSchema
from ringwell.services import profiles

blueprint = Blueprint("profile", __name__)


@blueprint.get("/me")
@require_patient
@blueprint.response(200, ProfileSchema)
def get_profile() -> Profile:
    """Return the signed-in account."""
    return get_current_profile()


@blueprint.patch("/me")
@require_patient
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, ProfileSchema)
def update_profile(changes: dict[str, Any]) -> Profile:
    """Change the fields that the body names."""
    return profiles.update_profile(get_current_profile(), changes)


@blueprint.post("/me/consent")
@require_patient
@blueprint.arguments(ConsentInputSchema)
@blueprint.response(200, ProfileSchema)
def record_consent(body: dict[str, int]) -> Profile:
    """Record consent to the current privacy notice."""
    return profiles.record_consent(get_current_profile(), body["notice_version"])
