import uuid
from typing import Any

from ringwell.access import get_current_profile, get_viewer_grant, require_patient
from ringwell.models.alert import Alert
from ringwell.models.share_grant import Scope
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.alerts import AlertQuerySchema, SharedAlertDetailSchema, SharedAlertSchema
from ringwell.schemas.base import create_page_schema
from ringwell.services import alert_details, alerts
from ringwell.services.audit import authorize_viewer_read

blueprint = Blueprint("shared_alerts", __name__)


@blueprint.get("/shared-patients/<uuid:owner_id>/alerts")
@require_patient
@blueprint.arguments(AlertQuerySchema, location="query")
@blueprint.response(200, create_page_schema(SharedAlertSchema))
def list_shared_alerts(query: alerts.AlertQuery, owner_id: uuid.UUID) -> Page[Alert]:
    """List a patient's alerts for a viewer with the alerts scope."""
    authorize_viewer_read(owner_id, Scope.ALERTS)
    return alerts.list_alerts(owner_id, query)


@blueprint.get("/shared-patients/<uuid:owner_id>/alerts/<uuid:alert_id>")
@require_patient
@blueprint.response(200, SharedAlertDetailSchema)
def get_shared_alert(owner_id: uuid.UUID, alert_id: uuid.UUID) -> dict[str, Any]:
    """Get a patient's alert. Its chart and the latest value also need the vitals scope."""
    grant = authorize_viewer_read(owner_id, Scope.ALERTS)
    return alert_details.build_alert_detail(
        alerts.get_alert(owner_id, alert_id), includes_vitals=Scope.VITALS in grant.scopes
    )


@blueprint.post("/shared-patients/<uuid:owner_id>/alerts/<uuid:alert_id>/seen")
@require_patient
@blueprint.response(204)
def mark_shared_alert_seen(owner_id: uuid.UUID, alert_id: uuid.UUID) -> None:
    """Record that the viewer has opened the alert, which cancels her SMS for it."""
    get_viewer_grant(owner_id, Scope.ALERTS)
    alerts.mark_alert_seen(alerts.get_alert(owner_id, alert_id), get_current_profile().id)
