from datetime import datetime, timedelta

from celery import shared_task

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.jobs import QueueName, enqueue_task, periodic_job
from ringwell.services import care_team_notices

# The socket timeout bounds each SMTP command, and this bounds the whole exchange.
MAIL_TIME_LIMIT_SECONDS = 30


@shared_task(
    name="mail_care_team",
    soft_time_limit=MAIL_TIME_LIMIT_SECONDS,
    time_limit=MAIL_TIME_LIMIT_SECONDS + 10,
)
def mail_care_team() -> None:
    care_team_notices.mail_pending_notices(get_now())


@periodic_job(timedelta(minutes=1), QueueName.GATEWAYS)
def retry_care_team_mail(now: datetime) -> None:
    enqueue_task("mail_care_team")
    db.session.commit()
