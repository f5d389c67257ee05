import uuid

from ringwell.access import (
    get_current_profile,
    get_current_session,
    require_patient,
)
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.privacy import (
    SignedInPhoneSchema,
)
from ringwell.services import sessions

blueprint = Blueprint("sessions", __name__)


@blueprint.get("/me/sessions")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(SignedInPhoneSchema))
def list_signed_in_phones(query: PageQuery) -> Page[sessions.SignedInPhone]:
    """List the phones that are signed in to this account, newest first."""
    return sessions.list_signed_in_phones(get_current_session(), query)


@blueprint.delete("/me/sessions/<uuid:session_id>")
@require_patient
@blueprint.response(204)
def sign_out_phone(session_id: uuid.UUID) -> None:
    """Sign one of the account's phones out."""
    sessions.end_own_session(get_current_profile(), session_id)
