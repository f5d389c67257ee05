import uuid
from dataclasses import replace
from typing import Any

from ringwell.access import get_current_profile, require_patient
from ringwell.models.share_grant import Scope
from ringwell.openapi import Blueprint
from ringwell.schemas.trends import SharedTrendSchema, TrendQuerySchema, TrendSchema
from ringwell.services.audit import authorize_viewer_read
from ringwell.services.trends import Trend, build_trend

blueprint = Blueprint("trends", __name__)


@blueprint.get("/trends")
@require_patient
@blueprint.arguments(TrendQuerySchema, location="query")
@blueprint.response(200, TrendSchema)
def get_trend(query: dict[str, Any]) -> Trend:
    """Return one measure over a calendar day, week or month."""
    return build_trend(get_current_profile(), query["kind"], query["range"], query["local_date"])


@blueprint.get("/shared-patients/<uuid:owner_id>/trends")
@require_patient
@blueprint.arguments(TrendQuerySchema, location="query")
@blueprint.response(200, SharedTrendSchema)
def get_shared_trend(query: dict[str, Any], owner_id: uuid.UUID) -> Trend:
    """Return a relative's trend. Needs the vitals scope, and the alerts scope for its limits."""
    grant = authorize_viewer_read(owner_id, Scope.VITALS)
    trend = build_trend(grant.owner, query["kind"], query["range"], query["local_date"])
    return trend if Scope.ALERTS in grant.scopes else replace(trend, limits=None)
