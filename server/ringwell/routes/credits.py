from ringwell.access import get_current_profile, require_patient
from ringwell.models.credit import CreditEntry
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.credit import CreditEntrySchema
from ringwell.services import credits

blueprint = Blueprint("credits", __name__)


@blueprint.get("/credits")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(CreditEntrySchema))
def list_credit_entries(query: PageQuery) -> Page[CreditEntry]:
    """List the credits ledger, newest first."""
    return credits.list_credit_entries(get_current_profile(), query)
