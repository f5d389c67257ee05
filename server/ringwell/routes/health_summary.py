import io

from flask import Response, send_file

from ringwell.access import get_current_profile, require_patient
from ringwell.clock import get_now
from ringwell.openapi import Blueprint
from ringwell.schemas.health_summary import HealthSummarySchema
from ringwell.services.health_summary.builder import build_health_summary
from ringwell.services.health_summary.document import HealthSummary
from ringwell.services.health_summary.pdf import render_pdf

blueprint = Blueprint("health_summary", __name__)


@blueprint.get("/health-summary")
@require_patient
@blueprint.response(200, HealthSummarySchema)
def get_health_summary() -> HealthSummary:
    """Return the summary that a doctor receives with a consultation."""
    return build_health_summary(get_current_profile(), get_now())


@blueprint.get("/health-summary/pdf")
@require_patient
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/pdf")
def get_health_summary_pdf() -> Response:
    """Return the same summary as a one-page PDF."""
    content = render_pdf(build_health_summary(get_current_profile(), get_now()))
    return send_file(io.BytesIO(content), as_attachment=True, download_name="health-summary.pdf")
