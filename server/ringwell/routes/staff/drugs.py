import uuid
from typing import Any

from ringwell.access import require_staff
from ringwell.models.drug import Drug
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.schemas.drug import (
    DrugDetailSchema,
    DrugSearchPageSchema,
    DrugSearchQuerySchema,
    DrugUpdateSchema,
    DrugWithPacksSchema,
)
from ringwell.services.catalog import drugs, search

blueprint = Blueprint("staff_drugs", __name__, url_prefix="/staff")


@blueprint.get("/drugs")
@require_staff(StaffRole.DOCTOR, StaffRole.PHARMACIST)
@blueprint.arguments(DrugSearchQuerySchema, location="query")
@blueprint.response(200, DrugSearchPageSchema)
def search_staff_drugs(query: dict[str, Any]) -> search.SearchResult:
    """Search the catalogue, one item per product."""
    return search.search_drugs(**query)


@blueprint.get("/drugs/<uuid:drug_id>")
@require_staff(StaffRole.DOCTOR, StaffRole.PHARMACIST)
@blueprint.response(200, DrugWithPacksSchema)
def get_staff_drug(drug_id: uuid.UUID) -> dict[str, Any]:
    """Return an item and every pack of its product, from every supplier."""
    drug = drugs.get_drug(drug_id)
    return {"drug": drug, "packs": drugs.list_product_items(drug)}


@blueprint.patch("/drugs/<uuid:drug_id>")
@require_staff(StaffRole.PHARMACIST)
@blueprint.arguments(DrugUpdateSchema)
@blueprint.response(200, DrugDetailSchema)
def update_drug(changes: dict[str, Any], drug_id: uuid.UUID) -> Drug:
    """Change the stock or the price. Existing orders keep their prices."""
    return drugs.update_drug(drug_id, changes)
