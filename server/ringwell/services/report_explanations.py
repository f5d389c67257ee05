"""Asks the AI gateway to explain reports, and retries failures with backoff."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

import msgspec
import structlog
from sqlalchemy import select, update

from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.gateways.ai import AiGatewayError, ReportFacts
from ringwell.jobs import process_rows
from ringwell.measure_statistics import MeasureStatistics
from ringwell.models.report import Report
from ringwell.services.ai_text import finalize_ai_text
from ringwell.services.alert_limits import get_alert_limits

# The delay after each failed attempt. After the last one the report stays unexplained.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0, 5, 15, 60, 180, 360, 720, 1440, 2880)]
MAX_REPORTS_PER_RUN = 2000

logger = structlog.get_logger()


def explain_due_reports(
    now: datetime, time_budget: timedelta, user_ids: Sequence[uuid.UUID] | None = None
) -> None:
    """Explain due reports, newest first, until `time_budget` is spent."""
    is_due = Report.explanation_due_at <= now

    def explain_if_due(report_id: uuid.UUID) -> None:
        statement = select(Report).where(Report.id == report_id, is_due)
        if report := db.session.scalar(statement.execution_options(populate_existing=True)):
            _explain_report(report, now)

    statement = select(Report.id).where(is_due).order_by(Report.last_date.desc())
    if user_ids is not None:
        statement = statement.where(Report.user_id.in_(user_ids))
    report_ids = db.session.scalars(statement.limit(MAX_REPORTS_PER_RUN))
    process_rows(report_ids, explain_if_due, time_budget)


def _explain_report(report: Report, now: datetime) -> None:
    facts = _build_facts(report)
    # No transaction stays open during the gateway call.
    db.session.commit()
    ai_text = _request_explanation(report.id, facts)

    attempt_count = report.explanation_attempt_count
    should_retry = ai_text is None and attempt_count < len(RETRY_DELAYS)
    db.session.execute(
        update(Report)
        # A report that was rebuilt or explained in the meantime is not changed.
        .where(
            Report.id == report.id,
            Report.stats == report.stats,
            Report.explanation_due_at.is_not(None),
        )
        .values(
            ai_text=ai_text or "",
            explanation_attempt_count=attempt_count + 1,
            explanation_due_at=now + RETRY_DELAYS[attempt_count] if should_retry else None,
        ),
        execution_options={"synchronize_session": False},
    )
    db.session.commit()


def _request_explanation(report_id: uuid.UUID, facts: ReportFacts) -> str | None:
    try:
        ai_text = finalize_ai_text(get_gateways().ai.explain_report(facts))
    except AiGatewayError as error:
        logger.warning("report_explanation_failed", report_id=str(report_id), reason=str(error))
        return None
    if ai_text is None:
        logger.warning("report_explanation_discarded", report_id=str(report_id))
    return ai_text


def _build_facts(report: Report) -> ReportFacts:
    stats = msgspec.convert(report.stats, dict[str, MeasureStatistics | None])
    limits = get_alert_limits(report.user_id)
    return ReportFacts(
        period=report.period,
        first_date=report.first_date,
        last_date=report.last_date,
        heart_rate_low_limit=limits.hr_low,
        heart_rate_high_limit=limits.hr_high,
        blood_oxygen_low_limit=limits.spo2_low,
        heart_rate_bpm=stats["hr"],
        blood_oxygen_percent=stats["spo2"],
        sleep_minutes_per_night=stats["sleep"],
        systolic_mmhg=stats["systolic"],
        diastolic_mmhg=stats["diastolic"],
        glucose=stats["glucose"],
        glucose_unit=report.glucose_unit,
    )
