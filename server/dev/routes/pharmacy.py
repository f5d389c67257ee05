"""Sets up checkout cases: a prescription, a changed price, a short stock."""

import uuid
from typing import Any

from flask import Blueprint, request

from dev.seeds.pharmacy import add_sample_prescription
from dev.simulation import create_staff_client
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffRole
from ringwell.services.catalog.drugs import get_drug

blueprint = Blueprint("pharmacy", __name__)


@blueprint.post("/prescriptions")
def create_prescription() -> dict[str, str]:
    """Prescribe `{items: [{drugId, qty}]}` to `{userId}`, from a closed consultation."""
    body = request.get_json()
    profile = db.session.get_one(Profile, uuid.UUID(body["userId"]))
    quantities = {get_drug(uuid.UUID(item["drugId"])): item["qty"] for item in body["items"]}
    prescription = add_sample_prescription(profile, quantities, get_now())
    db.session.commit()
    return {"id": str(prescription.id)}


@blueprint.post("/drugs/<uuid:drug_id>")
def update_drug(drug_id: uuid.UUID) -> Any:
    """Send the body to `PATCH /staff/drugs/{id}` as the pharmacist."""
    client = create_staff_client(StaffRole.PHARMACIST)
    return client.send_request("PATCH", f"/staff/drugs/{drug_id}", request.get_json())
