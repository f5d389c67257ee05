import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from celery import shared_task

from ringwell.extensions import db
from ringwell.jobs import QueueName, enqueue_task, periodic_job
from ringwell.services import report_explanations, report_generation

BATCH_SIZE = 100
BATCH_EXPLANATION_BUDGET = timedelta(seconds=5)
RETRY_EXPLANATION_BUDGET = timedelta(seconds=40)


def process_batch(user_ids: Sequence[uuid.UUID], now: datetime) -> None:
    report_generation.generate_reports_for_users(user_ids, now)
    report_explanations.explain_due_reports(now, BATCH_EXPLANATION_BUDGET, user_ids)


@shared_task(name="generate_report_batch")
def generate_report_batch(user_ids: list[str], now: str) -> None:
    process_batch([uuid.UUID(user_id) for user_id in user_ids], datetime.fromisoformat(now))


@periodic_job(timedelta(minutes=2), QueueName.REPORTS)
def generate_reports(now: datetime) -> None:
    """Process the first batch of due patients here, and hand the others to the workers."""
    user_ids = report_generation.list_due_user_ids(now)
    for offset in range(BATCH_SIZE, len(user_ids), BATCH_SIZE):
        batch = [str(user_id) for user_id in user_ids[offset : offset + BATCH_SIZE]]
        enqueue_task("generate_report_batch", batch, now.isoformat())
    db.session.commit()
    process_batch(user_ids[:BATCH_SIZE], now)


@periodic_job(timedelta(minutes=1), QueueName.REPORTS)
def retry_report_explanations(now: datetime) -> None:
    report_explanations.explain_due_reports(now, RETRY_EXPLANATION_BUDGET)
