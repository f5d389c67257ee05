import uuid
from typing import Any

from ringwell.access import get_current_staff, require_staff
from ringwell.clock import get_now
from ringwell.models.alert import Alert
from ringwell.models.audit import AuditResource
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffRole
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.alerts import AlertDetailSchema, AlertQuerySchema, AlertSchema
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.trends import TrendQuerySchema, TrendSchema
from ringwell.schemas.vitals import VitalsSchema
from ringwell.schemas.work_queue import (
    PatientQuerySchema,
    PatientSchema,
    WorkItemSchema,
    WorkQueueQuerySchema,
)
from ringwell.services import alert_details, alerts, managed_patients, work_queue
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.audit import record_list_read
from ringwell.services.trends import Trend, build_trend
from ringwell.services.vitals import Vitals, get_vitals

blueprint = Blueprint("staff_patients", __name__, url_prefix="/staff")


@blueprint.get("/work-queue")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(WorkQueueQuerySchema, location="query")
@blueprint.response(200, create_page_schema(WorkItemSchema))
def list_work_items(query: dict[str, Any]) -> Page[dict[str, Any]]:
    """List the managers' work, by priority and then oldest first."""
    page = work_queue.list_work_items(query, get_now())
    record_list_read([item["patient_id"] for item in page.items], AuditResource.PROFILE)
    return page


@blueprint.get("/patients")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(PatientQuerySchema, location="query")
@blueprint.response(200, create_page_schema(PatientSchema))
def list_patients(query: dict[str, Any]) -> Page[Profile]:
    """List patients, newest first, or find one by phone number."""
    return managed_patients.list_patients(query)


@blueprint.get("/patients/<uuid:patient_id>")
@require_staff(StaffRole.MANAGER)
@blueprint.response(200, PatientSchema)
def get_patient(patient_id: uuid.UUID) -> Profile:
    """Return a patient's profile."""
    return managed_patients.get_patient_for_read(patient_id, AuditResource.PROFILE)


@blueprint.get("/patients/<uuid:patient_id>/vitals")
@require_staff(StaffRole.MANAGER)
@blueprint.response(200, VitalsSchema)
def get_patient_vitals(patient_id: uuid.UUID) -> Vitals:
    """Return a patient's latest values and last night's sleep."""
    patient = managed_patients.get_patient_for_read(patient_id, AuditResource.VITALS)
    return get_vitals(patient, get_alert_limits(patient_id), get_now())


@blueprint.get("/patients/<uuid:patient_id>/trends")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(TrendQuerySchema, location="query")
@blueprint.response(200, TrendSchema)
def get_patient_trend(query: dict[str, Any], patient_id: uuid.UUID) -> Trend:
    """Return one of a patient's measures over a calendar day, week or month."""
    patient = managed_patients.get_patient_for_read(patient_id, AuditResource.VITALS)
    return build_trend(patient, query["kind"], query["range"], query["local_date"])


@blueprint.get("/patients/<uuid:patient_id>/alerts")
@require_staff(StaffRole.MANAGER)
@blueprint.arguments(AlertQuerySchema, location="query")
@blueprint.response(200, create_page_schema(AlertSchema))
def list_patient_alerts(query: alerts.AlertQuery, patient_id: uuid.UUID) -> Page[Alert]:
    """List a patient's alerts."""
    managed_patients.get_patient_for_read(patient_id, AuditResource.ALERTS)
    return alerts.list_alerts(patient_id, query)


@blueprint.get("/alerts/<uuid:alert_id>")
@require_staff(StaffRole.MANAGER)
@blueprint.response(200, AlertDetailSchema)
def get_patient_alert(alert_id: uuid.UUID) -> dict[str, Any]:
    """Return an alert with its chart and the latest reading since."""
    alert = managed_patients.get_resource_for_read(Alert, alert_id, AuditResource.ALERTS)
    return alert_details.build_alert_detail(alert)


@blueprint.post("/alerts/<uuid:alert_id>/handle")
@require_staff(StaffRole.MANAGER)
@blueprint.response(200, AlertSchema)
def handle_alert(alert_id: uuid.UUID) -> Alert:
    """Mark an alert handled, which takes it out of the work queue."""
    # Alerts have their own lock, which must be taken before any row lock.
    alert = managed_patients.get_resource_for_change(
        Alert, alert_id, AuditResource.ALERTS, for_update=False
    )
    return alerts.handle_alert(alert, get_current_staff())
