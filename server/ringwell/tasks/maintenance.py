from datetime import datetime, timedelta

from ringwell.jobs import periodic_job
from ringwell.services import codes, heartbeat, idempotency, notifications, sessions


@periodic_job(timedelta(seconds=10))
def record_beat_run(now: datetime) -> None:
    heartbeat.record_beat_run(now)


@periodic_job(timedelta(minutes=5))
def delete_expired_rows(now: datetime) -> None:
    sessions.end_expired_sessions(now)
    codes.delete_old_codes(now)
    notifications.delete_old_notifications(now)
    idempotency.delete_expired_keys(now)
