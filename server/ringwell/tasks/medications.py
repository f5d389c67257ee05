from datetime import datetime, timedelta

from ringwell.jobs import periodic_job
from ringwell.services.medications import notices


@periodic_job(timedelta(minutes=15))
def notify_low_supplies(now: datetime) -> None:
    notices.notify_low_supplies(now)


@periodic_job(timedelta(minutes=15))
def notify_expiring_prescriptions(now: datetime) -> None:
    notices.notify_expiring_prescriptions(now)
