import uuid
from typing import Any

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.models.medical_record import MedicalRecord
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.records import (
    MedicalRecordInputSchema,
    MedicalRecordQuerySchema,
    MedicalRecordSchema,
)
from ringwell.services import records

blueprint = Blueprint("records", __name__)


@blueprint.get("/records")
@require_patient
@blueprint.arguments(MedicalRecordQuerySchema, location="query")
@blueprint.response(200, create_page_schema(MedicalRecordSchema))
def list_records(query: dict[str, Any]) -> Page[MedicalRecord]:
    """List the patient's medical records, latest date first."""
    return records.list_records(get_current_profile().id, query)


@blueprint.post("/records")
@require_patient
@blueprint.arguments(MedicalRecordInputSchema)
@blueprint.response(201, MedicalRecordSchema)
def create_record(body: dict[str, Any]) -> MedicalRecord:
    """Create a record from uploaded images."""
    return records.create_record(get_current_profile(), **body)


@blueprint.get("/records/<uuid:record_id>")
@require_patient
@blueprint.response(200, MedicalRecordSchema)
def get_record(record_id: uuid.UUID) -> MedicalRecord:
    """Return one record."""
    return get_owned(MedicalRecord, record_id)


@blueprint.delete("/records/<uuid:record_id>")
@require_patient
@blueprint.response(204)
def delete_record(record_id: uuid.UUID) -> None:
    """Delete a record with its photos and summary."""
    records.delete_record(get_owned(MedicalRecord, record_id, for_update=True))
