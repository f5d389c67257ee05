from datetime import datetime, timedelta

from ringwell.jobs import periodic_job
from ringwell.services import alert_escalation, no_data_alerts


@periodic_job(timedelta(minutes=5))
def raise_no_data_alerts(now: datetime) -> None:
    no_data_alerts.raise_no_data_alerts(now)


@periodic_job(timedelta(seconds=30))
def escalate_alerts(now: datetime) -> None:
    alert_escalation.escalate_alerts(now)


@periodic_job(timedelta(minutes=1))
def send_deferred_alert_notifications(now: datetime) -> None:
    alert_escalation.send_deferred_notifications(now)
