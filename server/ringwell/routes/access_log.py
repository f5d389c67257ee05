import uuid

from flask import Response, send_file

from ringwell.access import (
    allow_anonymous,
    get_current_profile,
    get_current_session,
    require_patient,
)
from ringwell.config import get_settings
from ringwell.extensions import limiter
from ringwell.models.audit import AuditEntry
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.privacy import (
    AccessLogEntrySchema,
    AccountDeletionSchema,
    ExportLinkSchema,
    SignedInPhoneSchema,
)
from ringwell.services import account_deletion, audit, data_export, sessions

blueprint = Blueprint("privacy", __name__)


@blueprint.get("/me/access-log")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(AccessLogEntrySchema))
def list_access_log(query: PageQuery) -> Page[AuditEntry]:
    """List who viewed or changed the patient's data. Repeats within an hour appear once."""
    return audit.list_audit_entries(get_current_profile(), query)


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


@blueprint.post("/me/export")
@require_patient
@limiter.limit(lambda: get_settings().export_rate_limit)
@blueprint.response(200, ExportLinkSchema)
def create_export_link() -> dict[str, str]:
    """Return a short-lived link to a ZIP file of all the account's data."""
    return {"url": data_export.create_export_url(get_current_session())}


@blueprint.get("/exports/<token>")
@allow_anonymous
@limiter.limit(lambda: get_settings().export_rate_limit)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/zip")
def download_export(token: str) -> Response:
    """Download the export that `token` signs."""
    stream = data_export.build_export(data_export.authenticate_export_token(token))
    response = send_file(stream, "application/zip", True, "ringwell-export.zip")
    response.cache_control.no_store = True
    return response


@blueprint.post("/me/deletion-code")
@require_patient
@blueprint.response(204)
def request_deletion_code() -> None:
    """Text the code that confirms deletion. A 409 names what blocks the deletion."""
    account_deletion.issue_deletion_code(get_current_profile())


@blueprint.delete("/me")
@require_patient
@blueprint.arguments(AccountDeletionSchema)
@blueprint.response(204)
def delete_account(body: dict[str, str]) -> None:
    """Refund what is refundable, then delete everything about the account."""
    account_deletion.delete_account(get_current_profile(), body["code"])
