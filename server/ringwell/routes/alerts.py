import uuid
from typing import Any

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.models.alert import Alert
from ringwell.models.alert_limits import AlertLimits
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.alert_limits import AlertLimitsSchema
from ringwell.schemas.alerts import AlertDetailSchema, AlertQuerySchema, AlertSchema
from ringwell.schemas.base import create_page_schema
from ringwell.services import alert_details, alert_limits, alerts

blueprint = Blueprint("alerts", __name__)


@blueprint.get("/alerts")
@require_patient
@blueprint.arguments(AlertQuerySchema, location="query")
@blueprint.response(200, create_page_schema(AlertSchema))
def list_alerts(query: alerts.AlertQuery) -> Page[Alert]:
    """List alerts, the most recently notified first."""
    return alerts.list_alerts(get_current_profile().id, query)


@blueprint.get("/alerts/<uuid:alert_id>")
@require_patient
@blueprint.response(200, AlertDetailSchema)
def get_alert(alert_id: uuid.UUID) -> dict[str, Any]:
    """Get an alert with its chart, the latest reading since, and who has seen it."""
    return alert_details.build_alert_detail(get_owned(Alert, alert_id))


@blueprint.post("/alerts/<uuid:alert_id>/acknowledge")
@require_patient
@blueprint.response(200, AlertSchema)
def acknowledge_alert(alert_id: uuid.UUID) -> Alert:
    """Acknowledge an open alert. Repeating the request changes nothing."""
    return alerts.acknowledge_alert(get_owned(Alert, alert_id))


@blueprint.post("/alerts/<uuid:alert_id>/seen")
@require_patient
@blueprint.response(204)
def mark_alert_seen(alert_id: uuid.UUID) -> None:
    """Record that the patient has opened the alert."""
    alerts.mark_alert_seen(get_owned(Alert, alert_id), get_current_profile().id)


@blueprint.get("/alert-limits")
@require_patient
@blueprint.response(200, AlertLimitsSchema)
def get_alert_limits() -> AlertLimits:
    """Get the limits that raise alerts, and the doctor who set them."""
    return alert_limits.get_alert_limits(get_current_profile().id)
