import uuid
from typing import Any

from ringwell.access import get_current_profile, require_patient
from ringwell.models.address import Address
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.address import AddressInputSchema, AddressSchema
from ringwell.schemas.base import create_page_schema
from ringwell.services import addresses

blueprint = Blueprint("addresses", __name__)


@blueprint.get("/addresses")
@require_patient
@blueprint.response(200, create_page_schema(AddressSchema))
def list_addresses() -> Page[Address]:
    """List the whole address book, the default address first."""
    return Page(addresses.list_addresses(get_current_profile().id), None)


@blueprint.post("/addresses")
@require_patient
@blueprint.arguments(AddressInputSchema)
@blueprint.response(201, AddressSchema)
def create_address(body: dict[str, Any]) -> Address:
    """Add an address. The first one becomes the default."""
    return addresses.create_address(get_current_profile().id, body)


@blueprint.put("/addresses/<uuid:address_id>")
@require_patient
@blueprint.arguments(AddressInputSchema)
@blueprint.response(200, AddressSchema)
def update_address(body: dict[str, Any], address_id: uuid.UUID) -> Address:
    """Replace an address. Existing orders keep their copy."""
    return addresses.update_address(get_current_profile().id, address_id, body)


@blueprint.delete("/addresses/<uuid:address_id>")
@require_patient
@blueprint.response(204)
def delete_address(address_id: uuid.UUID) -> None:
    """Delete an address. Existing orders keep their copy."""
    addresses.delete_address(get_current_profile().id, address_id)
