from datetime import datetime, timedelta

from ringwell.jobs import periodic_job
from ringwell.services import orders


@periodic_job(timedelta(minutes=15))
def cancel_stale_orders(now: datetime) -> None:
    orders.cancel_stale_orders(now)
