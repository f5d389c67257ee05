"""A doctor's change of a patient's alert limits."""

from ringwell.extensions import db
from ringwell.models.alert_limits import AlertLimits
from ringwell.models.audit import AuditAction, AuditResource
from ringwell.models.consultation import Consultation, ConsultationState
from ringwell.services.alert_limits import set_alert_limits
from ringwell.services.audit import add_audit_entry
from ringwell.services.consultation_state import check_state, lock_consultation
from ringwell.services.notifications import notify_user


def set_limits_in_consultation(consultation: Consultation, **limits: int) -> AlertLimits:
    """Replace the limits during an active consultation, audit that, and notify the patient."""
    check_state(lock_consultation(consultation.id), ConsultationState.ACTIVE)
    user_id, doctor = consultation.user_id, consultation.doctor
    alert_limits = set_alert_limits(user_id, doctor.staff_member, **limits)
    add_audit_entry(user_id, AuditAction.CHANGE, AuditResource.ALERT_LIMITS, consultation.id)
    notify_user(
        user_id,
        kind="alert_limits",
        title=f"{doctor.name} has changed your alert limits",
        body="Tap to see when your ring will alert you.",
    )
    db.session.commit()
    return alert_limits
