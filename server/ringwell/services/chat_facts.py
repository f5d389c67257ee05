"""Collects the patient's own data for a manager chat answer."""

from datetime import datetime, timedelta

from sqlalchemy import select

from ringwell.extensions import db
from ringwell.gateways.chat_facts import AlertFacts, ChatFacts, NightFacts, ReadingFacts, RingFacts
from ringwell.local_time import get_local_date
from ringwell.models.alert import Alert, AlertKind, AlertState
from ringwell.models.device import Device
from ringwell.models.profile import Profile
from ringwell.models.reading import SleepStage
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.follow_ups import find_next_follow_up
from ringwell.services.vitals import LatestValue, Vitals, get_vitals
from ringwell.wording import format_clock_time, format_day_and_time

# A ring logs at least hourly, and a phone in the background can take some time to sync.
RECENT_SYNC_AGE = timedelta(hours=3)


def build_chat_facts(profile: Profile, attached_alert: Alert | None, now: datetime) -> ChatFacts:
    vitals = get_vitals(profile, get_alert_limits(profile.id), now)
    alert = attached_alert or db.session.scalar(
        select(Alert).filter_by(user_id=profile.id).order_by(Alert.notified_at.desc()).limit(1)
    )
    unhandled_alerts = select(Alert).where(
        Alert.user_id == profile.id, Alert.state != AlertState.HANDLED, Alert.withdrawn_at.is_(None)
    )
    follow_up = find_next_follow_up(profile.id, now)
    return ChatFacts(
        heart_rate_bpm=_build_reading_facts(vitals.hr, profile, now),
        blood_oxygen_percent=_build_reading_facts(vitals.spo2, profile, now),
        last_night=_build_night_facts(vitals, profile),
        paired_ring=_build_ring_facts(vitals.ring, profile, now) if vitals.ring else None,
        alert=_build_alert_facts(alert, vitals, profile, now) if alert else None,
        is_alert_attached=attached_alert is not None,
        has_unhandled_alert=bool(db.session.scalar(select(unhandled_alerts.exists()))),
        next_follow_up=(
            format_day_and_time(follow_up.due_at, profile.zone, now) if follow_up else None
        ),
    )


def _build_reading_facts(
    latest: LatestValue | None, profile: Profile, now: datetime
) -> ReadingFacts | None:
    if latest is None:
        return None
    today = get_local_date(now, profile.time_zone)
    return ReadingFacts(
        value=latest.value,
        measured=format_day_and_time(latest.at, profile.zone, now),
        status=latest.status.value,
        is_from_today=get_local_date(latest.at, profile.time_zone) >= today,
    )


def _build_night_facts(vitals: Vitals, profile: Profile) -> NightFacts | None:
    night = vitals.last_night
    if night is None:
        return None
    return NightFacts(
        minutes_asleep=night.minutes_asleep,
        deep_minutes=night.stage_minutes[SleepStage.DEEP],
        awake_minutes=night.stage_minutes[SleepStage.AWAKE],
        fell_asleep=format_clock_time(night.start_at, profile.zone),
        woke_up=format_clock_time(night.end_at, profile.zone),
        usual_minutes_asleep=vitals.usual_sleep.median_minutes if vitals.usual_sleep else None,
    )


def _build_ring_facts(ring: Device, profile: Profile, now: datetime) -> RingFacts:
    def is_recent(instant: datetime | None) -> bool:
        return instant is not None and now - instant <= RECENT_SYNC_AGE

    return RingFacts(
        last_synced=(
            format_day_and_time(ring.last_sync_at, profile.zone, now) if ring.last_sync_at else None
        ),
        is_sync_recent=is_recent(ring.last_sync_at),
        has_recent_reading=is_recent(ring.last_reading_at),
        battery_percent=ring.battery,
    )


def _build_alert_facts(alert: Alert, vitals: Vitals, profile: Profile, now: datetime) -> AlertFacts:
    latest = {
        AlertKind.HR_HIGH: vitals.hr,
        AlertKind.HR_LOW: vitals.hr,
        AlertKind.SPO2_LOW: vitals.spo2,
    }.get(alert.kind)
    later_value = latest if latest and latest.at > alert.end_at else None
    return AlertFacts(
        kind=alert.kind.value,
        value=alert.value,
        diastolic_value=alert.secondary_value,
        limit=alert.limit,
        began=format_day_and_time(alert.at, profile.zone, now),
        later_reading=_build_reading_facts(later_value, profile, now),
        is_withdrawn=alert.withdrawn_at is not None,
    )
