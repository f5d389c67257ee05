from ringwell.access import (
    get_current_profile,
    require_patient,
)
from ringwell.models.audit import AuditEntry
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.privacy import (
    AccessLogEntrySchema,
)
from ringwell.services import audit

blueprint = Blueprint("access_log", __name__)


@blueprint.get("/me/access-log")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(AccessLogEntrySchema))
def list_access_log(query: PageQuery) -> Page[AuditEntry]:
    """List who viewed or changed the patient's data. Repeats within an hour appear once."""
    return audit.list_audit_entries(get_current_profile(), query)
