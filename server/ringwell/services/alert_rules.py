"""Applies the heart-rate and SpO2 rules to an upload, inside its transaction."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.alert import Alert
from ringwell.models.alert_limits import AlertLimits
from ringwell.models.reading import Reading, ReadingKind
from ringwell.schemas.readings import UploadedReading
from ringwell.services.alert_episodes import record_episode
from ringwell.services.alerts import lock_alerts
from ringwell.services.episode_detection import (
    Episode,
    EpisodeRule,
    Sample,
    build_episode_rules,
    find_episodes,
)


def apply_alert_rules(
    user_id: uuid.UUID, limits: AlertLimits, readings: Sequence[UploadedReading], now: datetime
) -> list[Alert]:
    """Record the episodes that contain any of the stored `readings`; return the alerts notified.

    An in-range reading cannot create an episode, so a normal batch runs no statement.
    """
    notified_alerts = []
    for reading_kind, rules in build_episode_rules(limits).items():
        same_kind_readings = [reading for reading in readings if reading.kind is reading_kind]
        values = {reading.value for reading in same_kind_readings}
        for rule in rules:
            if not any(rule.is_beyond_limit(value, is_active=False) for value in values):
                continue
            abnormal_times = [
                reading.start_at
                for reading in same_kind_readings
                if rule.is_beyond_limit(reading.value, reading.is_active)
            ]
            if not abnormal_times:
                continue
            # Of two concurrent uploads, the one that gets the lock second reads the rows of both.
            lock_alerts(user_id)
            episodes = _find_episodes_around(user_id, reading_kind, rule, abnormal_times)
            # The newest episode goes first, so that it is the one that the notification carries.
            for episode in reversed(episodes):
                if alert := record_episode(user_id, rule.alert_kind, episode, now, rule.limit):
                    notified_alerts.append(alert)
    return notified_alerts


def _find_episodes_around(
    user_id: uuid.UUID, reading_kind: ReadingKind, rule: EpisodeRule, times: Sequence[datetime]
) -> list[Episode]:
    rows = db.session.execute(
        select(Reading.value, Reading.start_at, Reading.end_at, Reading.is_active)
        .where(
            Reading.belongs_to(user_id),
            Reading.kind == reading_kind,
            Reading.start_at >= min(times) - rule.context_duration,
            Reading.start_at <= max(times) + rule.context_duration,
        )
        .order_by(Reading.start_at, Reading.device_id)
    )
    return [
        episode
        for episode in find_episodes(rule, map(Sample._make, rows.all()))
        if any(episode.start_at <= time <= episode.end_at for time in times)
    ]
