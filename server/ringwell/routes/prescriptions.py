import uuid

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.models.prescription import Prescription
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.prescriptions import PrescriptionSchema
from ringwell.services import prescriptions

blueprint = Blueprint("prescriptions", __name__)


@blueprint.get("/prescriptions")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(PrescriptionSchema))
def list_prescriptions(query: PageQuery) -> Page[Prescription]:
    """List the patient's prescriptions, newest first."""
    return prescriptions.list_prescriptions(get_current_profile().id, query)


@blueprint.get("/prescriptions/<uuid:prescription_id>")
@require_patient
@blueprint.response(200, PrescriptionSchema)
def get_prescription(prescription_id: uuid.UUID) -> Prescription:
    """Return one prescription."""
    return get_owned(Prescription, prescription_id)
