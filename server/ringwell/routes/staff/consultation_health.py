import uuid

from ringwell.access import get_current_staff, require_staff
from ringwell.clock import get_now
from ringwell.models.alert_limits import AlertLimits
from ringwell.models.audit import AuditResource
from ringwell.models.consultation import ConsultationState
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.schemas.alert_limits import AlertLimitsSchema, AlertLimitsUpdateSchema
from ringwell.schemas.health_summary import HealthSummarySchema
from ringwell.services import doctor_queue
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.audit import record_read
from ringwell.services.consultation_state import check_state
from ringwell.services.doctor_alert_limits import set_limits_in_consultation
from ringwell.services.health_summary.builder import build_consultation_summary
from ringwell.services.health_summary.document import HealthSummary

blueprint = Blueprint("staff_consultation_health", __name__, url_prefix="/staff/consultations")


@blueprint.get("/<uuid:consultation_id>/health-summary")
@require_staff(StaffRole.DOCTOR)
@blueprint.response(200, HealthSummarySchema)
def get_consultation_health_summary(consultation_id: uuid.UUID) -> HealthSummary:
    """Return the patient's health summary, if she attached it and the consultation is open."""
    consultation = doctor_queue.get_consultation(get_current_staff().id, consultation_id)
    summary = build_consultation_summary(consultation, get_now())
    record_read(consultation.user_id, AuditResource.VITALS, consultation.id)
    return summary


@blueprint.get("/<uuid:consultation_id>/alert-limits")
@require_staff(StaffRole.DOCTOR)
@blueprint.response(200, AlertLimitsSchema)
def get_consultation_alert_limits(consultation_id: uuid.UUID) -> AlertLimits:
    """Return the patient's alert limits during an active consultation."""
    consultation = doctor_queue.get_consultation(get_current_staff().id, consultation_id)
    check_state(consultation, ConsultationState.ACTIVE)
    record_read(consultation.user_id, AuditResource.ALERT_LIMITS, consultation.id)
    return get_alert_limits(consultation.user_id)


@blueprint.put("/<uuid:consultation_id>/alert-limits")
@require_staff(StaffRole.DOCTOR)
@blueprint.arguments(AlertLimitsUpdateSchema)
@blueprint.response(200, AlertLimitsSchema)
def set_consultation_alert_limits(body: dict[str, int], consultation_id: uuid.UUID) -> AlertLimits:
    """Set the patient's alert limits during an active consultation."""
    consultation = doctor_queue.get_consultation(get_current_staff().id, consultation_id)
    return set_limits_in_consultation(consultation, **body)
