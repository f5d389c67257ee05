import uuid
from datetime import datetime, timedelta

from celery import shared_task

from ringwell.clock import get_now
from ringwell.jobs import periodic_job
from ringwell.services import sms


@shared_task(name="deliver_sms")
def deliver_sms(message_id: str) -> None:
    sms.deliver_message(uuid.UUID(message_id), get_now())


@periodic_job(timedelta(seconds=30))
def retry_pending_sms(now: datetime) -> None:
    sms.retry_pending_messages(now)
