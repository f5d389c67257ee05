import uuid
from typing import Any

from ringwell.access import require_staff
from ringwell.models.audit import AuditResource
from ringwell.models.medical_record import MedicalRecord
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.records import (
    MedicalRecordQuerySchema,
    MedicalRecordSchema,
    RecordSummaryInputSchema,
)
from ringwell.services import managed_patients, records

blueprint = Blueprint("staff_records", __name__, url_prefix="/staff")


@blueprint.get("/patients/<uuid:patient_id>/records")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(MedicalRecordQuerySchema, location="query")
@blueprint.response(200, create_page_schema(MedicalRecordSchema))
def list_patient_records(query: dict[str, Any], patient_id: uuid.UUID) -> Page[MedicalRecord]:
    """List a patient's medical records."""
    managed_patients.get_patient_for_read(patient_id, AuditResource.RECORDS)
    return records.list_records(patient_id, query)


@blueprint.get("/records/<uuid:record_id>")
@require_staff(StaffRole.MANAGER)
@blueprint.response(200, MedicalRecordSchema)
def get_patient_record(record_id: uuid.UUID) -> MedicalRecord:
    """Return a record with signed URLs of its photos."""
    return managed_patients.get_resource_for_read(MedicalRecord, record_id, AuditResource.RECORDS)


@blueprint.put("/records/<uuid:record_id>/summary")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(RecordSummaryInputSchema)
@blueprint.response(200, MedicalRecordSchema)
def summarize_record(body: dict[str, str], record_id: uuid.UUID) -> MedicalRecord:
    """Write or replace a record's summary, and notify the patient."""
    record = managed_patients.get_resource_for_change(
        MedicalRecord, record_id, AuditResource.RECORDS
    )
    return records.summarize_record(record, body["summary"])
