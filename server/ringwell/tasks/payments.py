import uuid
from datetime import datetime, timedelta

from celery import shared_task

from ringwell.clock import get_now
from ringwell.jobs import QueueName, periodic_job
from ringwell.services import payment_reconciliation, refunds


@shared_task(name="send_refund")
def send_refund(payment_id: str) -> None:
    refunds.send_refund(uuid.UUID(payment_id), get_now())


@periodic_job(timedelta(seconds=30), QueueName.GATEWAYS)
def reconcile_payments(now: datetime) -> None:
    payment_reconciliation.reconcile_payments(now)


@periodic_job(timedelta(minutes=1), QueueName.GATEWAYS)
def retry_refunds(now: datetime) -> None:
    refunds.send_unconfirmed_refunds(now)
