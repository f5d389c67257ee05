"""Reading and sharing reports."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import func, select

from ringwell.access import list_viewer_ids
from ringwell.calendar_periods import PeriodKind
from ringwell.clock import get_now
from ringwell.errors import ApiError, require_found
from ringwell.extensions import db
from ringwell.local_time import get_day_bounds
from ringwell.models.alert import Alert, AlertEpisode, AlertKind
from ringwell.models.profile import Profile
from ringwell.models.report import Report
from ringwell.models.share_grant import Scope
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.notifications import notify_user

REPORT_NAMES = {
    PeriodKind.DAY: "daily report",
    PeriodKind.WEEK: "weekly report",
    PeriodKind.MONTH: "monthly report",
}
MAX_LISTED_ALERTS = 100
# Sharing the same report again within this interval notifies nobody.
SHARE_REPEAT_INTERVAL = timedelta(minutes=1)


class ReportAlert(NamedTuple):
    alert_id: uuid.UUID
    kind: AlertKind
    at: datetime
    value: float
    secondary_value: float | None


@dataclass(frozen=True)
class ReportDetail:
    """A report with the alerts of its period. `alerts` is None if the reader may not see them."""

    report: Report
    alerts: list[ReportAlert] | None

    def __getattr__(self, name: str) -> object:
        return getattr(self.report, name)


def list_reports(user_id: uuid.UUID, period: PeriodKind | None, query: PageQuery) -> Page[Report]:
    statement = select(Report).filter_by(user_id=user_id)
    if period is not None:
        statement = statement.filter_by(period=period)
    return fetch_page(statement, query, (Report.last_date, Report.period))


def get_report_detail(
    user_id: uuid.UUID, report_id: uuid.UUID, *, includes_alerts: bool
) -> ReportDetail:
    report = require_found(
        db.session.scalar(select(Report).filter_by(id=report_id, user_id=user_id))
    )
    return ReportDetail(report, _list_period_alerts(report) if includes_alerts else None)


def share_report(owner: Profile, report: Report) -> list[str]:
    """Notify the viewers who have the reports scope, and return their names."""
    viewer_ids = list_viewer_ids(owner.id, Scope.REPORTS)
    if not viewer_ids:
        raise ApiError(409, "no_report_viewers", "Nobody in your family can see your reports yet.")
    now = get_now()
    if report.shared_at is None or now - report.shared_at >= SHARE_REPEAT_INTERVAL:
        report.shared_at = now
        for viewer_id in viewer_ids:
            notify_user(
                viewer_id,
                kind="report",
                title=f"A report from {owner.display_name}",
                body=f"Tap to read the {REPORT_NAMES[report.period]}.",
                data={"reportId": str(report.id), "ownerId": str(owner.id)},
                subject_id=owner.id,
            )
    viewers = db.session.scalars(select(Profile).where(Profile.id.in_(viewer_ids))).all()
    db.session.commit()
    return sorted(viewer.display_name for viewer in viewers)


def _list_period_alerts(report: Report) -> list[ReportAlert]:
    """List episodes, because an alert's own columns describe only its most recent one."""
    start_at, end_at = get_day_bounds(report.first_date, report.last_date, report.time_zone)
    # A no_data alert has no episode row.
    at = func.coalesce(AlertEpisode.start_at, Alert.at)
    rows = db.session.execute(
        select(
            Alert.id,
            Alert.kind,
            at,
            func.coalesce(AlertEpisode.value, Alert.value),
            AlertEpisode.secondary_value,
        )
        .outerjoin(AlertEpisode)
        .where(
            Alert.user_id == report.user_id,
            Alert.withdrawn_at.is_(None),
            at >= start_at,
            at < end_at,
        )
        .order_by(at)
        .limit(MAX_LISTED_ALERTS)
    )
    return [ReportAlert._make(row) for row in rows]
