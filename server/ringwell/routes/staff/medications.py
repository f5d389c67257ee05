import uuid

from ringwell.access import require_staff
from ringwell.clock import get_now
from ringwell.models.audit import AuditResource
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.schemas.medications import MedicationListSchema
from ringwell.services.managed_patients import get_patient_for_read
from ringwell.services.medications.queries import MedicationList, build_medication_list

blueprint = Blueprint("staff_medications", __name__, url_prefix="/staff")


@blueprint.get("/patients/<uuid:patient_id>/medications")
@require_staff(StaffRole.MANAGER)
@blueprint.response(200, MedicationListSchema)
def list_patient_medications(patient_id: uuid.UUID) -> MedicationList:
    """Return a patient's medicines and the dose records of the last week."""
    patient = get_patient_for_read(patient_id, AuditResource.MEDICINES)
    return build_medication_list(patient, get_now())
