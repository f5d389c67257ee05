import uuid

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.calendar_periods import PeriodKind
from ringwell.models.report import Report
from ringwell.models.share_grant import Scope
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.reports import (
    ReportDetailSchema,
    ReportQuerySchema,
    ReportSchema,
    ReportShareSchema,
    SharedReportDetailSchema,
)
from ringwell.services import reports
from ringwell.services.audit import authorize_viewer_read

blueprint = Blueprint("reports", __name__)


class ReportQuery(PageQuery):
    period: PeriodKind | None


@blueprint.get("/reports")
@require_patient
@blueprint.arguments(ReportQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ReportSchema))
def list_reports(query: ReportQuery) -> Page[Report]:
    """List reports by the end of their period, newest first."""
    return reports.list_reports(get_current_profile().id, query["period"], query)


@blueprint.get("/reports/<uuid:report_id>")
@require_patient
@blueprint.response(200, ReportDetailSchema)
def get_report(report_id: uuid.UUID) -> reports.ReportDetail:
    """Return a report with the alerts of its period."""
    return reports.get_report_detail(get_current_profile().id, report_id, includes_alerts=True)


@blueprint.post("/reports/<uuid:report_id>/share")
@require_patient
@blueprint.response(200, ReportShareSchema)
def share_report(report_id: uuid.UUID) -> dict[str, list[str]]:
    """Notify the viewers who have the reports scope; 409 `no_report_viewers` without any."""
    report = get_owned(Report, report_id, for_update=True)
    return {"viewer_names": reports.share_report(get_current_profile(), report)}


@blueprint.get("/shared-patients/<uuid:owner_id>/reports")
@require_patient
@blueprint.arguments(ReportQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ReportSchema))
def list_shared_reports(query: ReportQuery, owner_id: uuid.UUID) -> Page[Report]:
    """List a relative's reports. Needs the reports scope."""
    authorize_viewer_read(owner_id, Scope.REPORTS)
    return reports.list_reports(owner_id, query["period"], query)


@blueprint.get("/shared-patients/<uuid:owner_id>/reports/<uuid:report_id>")
@require_patient
@blueprint.response(200, SharedReportDetailSchema)
def get_shared_report(owner_id: uuid.UUID, report_id: uuid.UUID) -> reports.ReportDetail:
    """Return a relative's report. Needs the reports scope, and the alerts scope for its alerts."""
    grant = authorize_viewer_read(owner_id, Scope.REPORTS)
    includes_alerts = Scope.ALERTS in grant.scopes
    return reports.get_report_detail(owner_id, report_id, includes_alerts=includes_alerts)
