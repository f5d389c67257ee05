from datetime import datetime, timedelta

from ringwell.jobs import periodic_job
from ringwell.services import share_grants


@periodic_job(timedelta(minutes=5))
def expire_invites(now: datetime) -> None:
    share_grants.expire_invites(now)
