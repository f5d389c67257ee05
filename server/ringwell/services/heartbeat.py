"""Shows that beat and a worker are both running."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ringwell.extensions import db
from ringwell.models.heartbeat import Heartbeat

BEAT = "beat"


def record_beat_run(now: datetime) -> None:
    db.session.execute(
        insert(Heartbeat)
        .values(process_name=BEAT, at=now)
        .on_conflict_do_update(index_elements=[Heartbeat.process_name], set_={"at": now})
    )
    db.session.commit()


def get_last_beat_run() -> datetime | None:
    return db.session.scalar(select(Heartbeat.at).filter_by(process_name=BEAT))
