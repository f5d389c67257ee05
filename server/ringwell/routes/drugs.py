import uuid
from typing import Any

from ringwell.access import get_current_profile, require_patient
from ringwell.clock import get_now
from ringwell.models.drug_index import DrugCategory
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.drug import (
    DrugCategorySchema,
    DrugSearchPageSchema,
    DrugSearchQuerySchema,
    DrugWithPacksSchema,
)
from ringwell.services.catalog import drugs, search
from ringwell.services.prescription_usage import list_prescribed_drug_ids

blueprint = Blueprint("drugs", __name__)


@blueprint.get("/drugs")
@require_patient
@blueprint.arguments(DrugSearchQuerySchema, location="query")
@blueprint.response(200, DrugSearchPageSchema)
def search_drugs(query: dict[str, Any]) -> search.SearchResult:
    """Search or browse the catalogue, one item per product."""
    prescribed_ids = list_prescribed_drug_ids(get_current_profile().id, get_now())
    return search.search_drugs(**query, preferred_drug_ids=prescribed_ids)


@blueprint.get("/drugs/<uuid:drug_id>")
@require_patient
@blueprint.response(200, DrugWithPacksSchema)
def get_drug(drug_id: uuid.UUID) -> dict[str, Any]:
    """Return an item and the pack sizes of its product."""
    drug = drugs.get_drug(drug_id)
    prescribed_ids = list_prescribed_drug_ids(get_current_profile().id, get_now())
    return {"drug": drug, "packs": drugs.list_packs(drug, prescribed_ids)}


@blueprint.get("/drug-categories")
@require_patient
@blueprint.response(200, create_page_schema(DrugCategorySchema))
def list_drug_categories() -> Page[DrugCategory]:
    """List the catalogue's categories by name."""
    return Page(drugs.list_categories(), None)
