import uuid
from typing import Any, cast

from ringwell.access import require_patient
from ringwell.models.doctor import Doctor
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.doctors import DoctorQuerySchema, DoctorSchema
from ringwell.services import doctors

blueprint = Blueprint("doctors", __name__)


@blueprint.get("/doctors")
@require_patient
@blueprint.arguments(DoctorQuerySchema, location="query")
@blueprint.response(200, create_page_schema(DoctorSchema))
def list_doctors(query: dict[str, Any]) -> Page[Doctor]:
    """List the doctors who take consultations, those online first."""
    return doctors.list_doctors(query["area"], cast(PageQuery, query))


@blueprint.get("/doctors/<uuid:doctor_id>")
@require_patient
@blueprint.response(200, DoctorSchema)
def get_doctor(doctor_id: uuid.UUID) -> Doctor:
    """Return one doctor, also one who no longer takes consultations."""
    return doctors.get_doctor(doctor_id)
