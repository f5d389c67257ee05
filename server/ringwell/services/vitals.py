"""The latest ring values of a patient. Nothing here reads an alert."""

import uuid
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlalchemy import DateTime, Integer, bindparam, case, cast, func, select, true, union_all

from ringwell.extensions import db
from ringwell.local_time import get_local_date
from ringwell.models.alert_limits import AlertLimits
from ringwell.models.device import Device
from ringwell.models.profile import Profile
from ringwell.models.reading import Reading, ReadingKind
from ringwell.schemas.vitals import ValueStatus
from ringwell.services.devices import find_paired_device
from ringwell.services.episode_detection import build_episode_rules
from ringwell.services.sleep import SleepPeriod, list_sleep_periods
from ringwell.usual_sleep import USUAL_SLEEP_WINDOW, UsualSleep, compute_usual_sleep

SAMPLED_KINDS = (ReadingKind.HR, ReadingKind.SPO2)
SPARKLINE_HOUR_COUNT = 24

# One index probe per device and kind, however long the history is.
_newest_readings = union_all(
    *(
        select(Reading.kind, Reading.value, Reading.start_at, Reading.is_active)
        .where(Reading.device_id == Device.id, Reading.kind == kind)
        .order_by(Reading.start_at.desc())
        .limit(1)
        .correlate(Device)
        for kind in SAMPLED_KINDS
    )
).lateral()
SELECT_NEWEST_READINGS = (
    select(_newest_readings)
    .join_from(Device, _newest_readings, true())
    .where(Device.user_id == bindparam("user_id"))
    .order_by(_newest_readings.c.start_at)
)

_since = bindparam("since", type_=DateTime(timezone=True))
_hour_index = cast(
    func.floor(func.date_part("epoch", Reading.start_at - _since) / 3600), Integer
).label("hour_index")
# SpO2 takes the minimum of each hour, so that a dip stays visible.
_hour_value = case(
    (Reading.kind == ReadingKind.SPO2, func.min(Reading.value)), else_=func.avg(Reading.value)
)
SELECT_HOURLY_VALUES = (
    select(Reading.kind, _hour_index, _hour_value)
    .where(
        Reading.belongs_to(bindparam("user_id")),
        Reading.kind.in_(SAMPLED_KINDS),
        Reading.start_at >= _since,
    )
    .group_by(Reading.kind, "hour_index")
)


@dataclass
class LatestValue:
    value: float
    at: datetime
    status: ValueStatus
    sparkline: list[float | None] = field(default_factory=lambda: [None] * SPARKLINE_HOUR_COUNT)


@dataclass(frozen=True)
class Vitals:
    ring: Device | None
    hr: LatestValue | None
    spo2: LatestValue | None
    last_night: SleepPeriod | None
    naps: list[SleepPeriod]
    usual_sleep: UsualSleep | None


def get_vitals(profile: Profile, limits: AlertLimits, now: datetime) -> Vitals:
    latest_values = get_latest_values(profile.id, limits)
    _populate_sparklines(profile.id, latest_values, now)

    today = get_local_date(now, profile.time_zone)
    first_date = today - USUAL_SLEEP_WINDOW
    periods = list_sleep_periods(profile.id, profile.time_zone, first_date, today)
    nights = {period.local_date: period for period in periods if not period.is_nap}
    minutes_by_date = {night_date: night.minutes_asleep for night_date, night in nights.items()}

    return Vitals(
        ring=find_paired_device(profile.id),
        hr=latest_values.get(ReadingKind.HR),
        spo2=latest_values.get(ReadingKind.SPO2),
        last_night=nights.get(today),
        naps=[period for period in periods if period.is_nap and period.local_date == today],
        usual_sleep=compute_usual_sleep(minutes_by_date, today),
    )


def get_latest_values(user_id: uuid.UUID, limits: AlertLimits) -> dict[ReadingKind, LatestValue]:
    """Return the newest heart rate and SpO2 across the patient's rings, with empty sparklines."""
    rows = db.session.execute(SELECT_NEWEST_READINGS, {"user_id": user_id})
    return {
        kind: LatestValue(value, start_at, get_value_status(kind, value, is_active, limits))
        for kind, value, start_at, is_active in rows
    }


def get_value_status(
    kind: ReadingKind, value: float, is_active: bool | None, limits: AlertLimits
) -> ValueStatus:
    for rule in build_episode_rules(limits)[kind]:
        if rule.is_beyond_limit(value, is_active):
            return ValueStatus.LOW if rule.is_lower_limit else ValueStatus.HIGH
        if rule.is_beyond_limit(value, is_active=False):
            return ValueStatus.ACTIVE
    return ValueStatus.IN_RANGE


def _populate_sparklines(
    user_id: uuid.UUID, latest_values: dict[ReadingKind, LatestValue], now: datetime
) -> None:
    since = now - timedelta(hours=SPARKLINE_HOUR_COUNT)
    rows = db.session.execute(SELECT_HOURLY_VALUES, {"user_id": user_id, "since": since})
    for kind, hour_index, value in rows:
        # A concurrent first upload can add a kind, and a reading can be slightly in the future.
        if kind in latest_values and hour_index < SPARKLINE_HOUR_COUNT:
            latest_values[kind].sparkline[hour_index] = round(value, 1)
