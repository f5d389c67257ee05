from datetime import datetime, timedelta

from ringwell.jobs import periodic_job
from ringwell.services import consultation_messages, consultations


@periodic_job(timedelta(minutes=1))
def refund_unanswered_consultations(now: datetime) -> None:
    consultations.refund_unanswered_consultations(now)


@periodic_job(timedelta(minutes=1))
def announce_unread_consultations(now: datetime) -> None:
    consultation_messages.announce_unread_updates(now)
