from datetime import datetime, timedelta

from ringwell.jobs import periodic_job
from ringwell.services import follow_ups


@periodic_job(timedelta(minutes=5))
def mark_missed_follow_ups(now: datetime) -> None:
    follow_ups.mark_missed_follow_ups(now)
