"""Creates the reports that are due, and rebuilds those whose data has changed.

An upload only records its earliest timestamp on the device row, so it computes no report.
"""

import uuid
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import case, exists, or_, select

from ringwell.calendar_periods import ONE_DAY, CalendarPeriod, list_periods_ending_between
from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.local_time import get_day_bounds, get_day_start, get_local_date
from ringwell.models.device import Device
from ringwell.models.measurement import Measurement
from ringwell.models.profile import Profile
from ringwell.models.report import Report, ReportProgress
from ringwell.services.notifications import notify_user
from ringwell.services.profiles import lock_profile
from ringwell.services.report_contents import ReportContent, ReportSource
from ringwell.services.reports import REPORT_NAMES
from ringwell.services.sleep import PERIOD_SEPARATION

REPORT_TIME = time(8)
MAX_CATCH_UP = timedelta(days=366)


def get_due_date(now: datetime, time_zone: str) -> date:
    """Return the last local date whose report is due at `now`."""
    local_now = now.astimezone(ZoneInfo(time_zone))
    return local_now.date() - (1 if local_now.time() >= REPORT_TIME else 2) * ONE_DAY


def list_due_user_ids(now: datetime) -> Sequence[uuid.UUID]:
    """Return the patients with a period to process, or with changed data in a processed one."""
    time_zones = db.session.scalars(select(Profile.time_zone).distinct())
    due_dates = {time_zone: get_due_date(now, time_zone) for time_zone in time_zones}
    if not due_dates:
        return []
    has_device = exists().where(Device.user_id == Profile.id)
    has_measurement = exists().where(Measurement.user_id == Profile.id)
    return db.session.scalars(
        select(Profile.id)
        .outerjoin(ReportProgress)
        .where(
            or_(
                ReportProgress.user_id.is_(None) & (has_device | has_measurement),
                ReportProgress.generated_through < case(due_dates, value=Profile.time_zone),
                ReportProgress.stale_from < ReportProgress.covered_until,
                has_device.where(Device.reports_stale_from < ReportProgress.covered_until),
            )
        )
    ).all()


def generate_reports_for_users(user_ids: Sequence[uuid.UUID], now: datetime) -> None:
    process_rows(user_ids, lambda user_id: generate_user_reports(user_id, now))


def generate_user_reports(user_id: uuid.UUID, now: datetime) -> None:
    profile = lock_profile(user_id)
    # The lock makes a concurrent upload set its marker after this transaction has cleared it.
    devices = db.session.scalars(
        select(Device)
        .filter_by(user_id=user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    progress = db.session.get(ReportProgress, user_id, populate_existing=True)
    last_date = get_due_date(now, profile.time_zone)
    first_date = last_date - MAX_CATCH_UP
    if progress is None:
        progress = ReportProgress(user_id=user_id)
    else:
        last_date = max(last_date, progress.generated_through)
        first_date = max(first_date, _get_first_pending_date(progress, devices, profile.time_zone))

    if periods := list_periods_ending_between(first_date, last_date):
        _save_reports(profile, devices, periods, now)

    progress.generated_through = last_date
    # Sleep that starts soon after midnight can move a night to the following date.
    progress.covered_until = (
        get_day_start(last_date + ONE_DAY, profile.time_zone) + PERIOD_SEPARATION
    )
    progress.stale_from = None
    for device in devices:
        device.reports_stale_from = None
    db.session.add(progress)
    db.session.commit()


def _get_first_pending_date(
    progress: ReportProgress, devices: Sequence[Device], time_zone: str
) -> date:
    stale_instants = [progress.stale_from, *(device.reports_stale_from for device in devices)]
    stale_dates = [
        get_local_date(instant - PERIOD_SEPARATION, time_zone)
        for instant in stale_instants
        if instant is not None
    ]
    return min([progress.generated_through + ONE_DAY, *stale_dates])


def _save_reports(
    profile: Profile, devices: Sequence[Device], periods: list[CalendarPeriod], now: datetime
) -> None:
    source = ReportSource(profile, periods)
    existing_reports = {
        (report.period, report.last_date): report
        for report in db.session.scalars(
            select(Report)
            .where(Report.user_id == profile.id, Report.last_date >= periods[0].last_date)
            .execution_options(populate_existing=True)
        )
    }
    report_to_announce = None
    for period in periods:
        content = source.compute_content(period)
        report = existing_reports.get((period.kind, period.last_date))
        if not content.has_data and not _was_ring_paired(devices, period, profile.time_zone):
            if report is not None:
                db.session.delete(report)
            continue
        had_enough_data = report is not None and report.has_enough_data
        report = report or _create_report(profile, period, now)
        _update_report(report, content, profile.time_zone, now)
        db.session.add(report)
        is_latest = period.last_date == periods[-1].last_date
        if is_latest and report.has_enough_data and not had_enough_data:
            report_to_announce = report

    # One notification per morning, for the longest period that has just ended.
    # Older history arrives during pairing, which a notification would interrupt.
    if report_to_announce and _was_ring_paired(devices, periods[-1], profile.time_zone):
        notify_user(
            profile.id,
            kind="report",
            title=f"Your {REPORT_NAMES[report_to_announce.period]} is ready",
            body="See how you have been doing.",
            data={"reportId": str(report_to_announce.id)},
        )


def _was_ring_paired(devices: Sequence[Device], period: CalendarPeriod, time_zone: str) -> bool:
    start_at, end_at = get_day_bounds(period.first_date, period.last_date, time_zone)
    return any(
        device.paired_at < end_at and (device.unpaired_at is None or device.unpaired_at > start_at)
        for device in devices
    )


def _create_report(profile: Profile, period: CalendarPeriod, now: datetime) -> Report:
    return Report(
        id=uuid.uuid4(),
        user_id=profile.id,
        period=period.kind,
        first_date=period.first_date,
        last_date=period.last_date,
        created_at=now,
    )


def _update_report(report: Report, content: ReportContent, time_zone: str, now: datetime) -> None:
    """Store `content`. Changed statistics withdraw the explanation and request a new one."""
    report.time_zone = time_zone
    report.wear_minutes = content.wear_minutes
    if (report.stats, report.glucose_unit) != (content.stats, content.glucose_unit):
        report.stats = content.stats
        report.glucose_unit = content.glucose_unit
        report.ai_text = ""
        report.explanation_attempt_count = 0
        report.explanation_due_at = now if report.has_enough_data else None
