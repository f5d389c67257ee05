"""Turns episodes into alerts: raising, updating, reopening and notifying. Nothing here commits."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from ringwell.extensions import db
from ringwell.models.alert import Alert, AlertEpisode, AlertKind, AlertState
from ringwell.services.alert_notifications import REPEAT_INTERVAL, emit_alert_event, notify_alert
from ringwell.services.episode_detection import Episode

# An acknowledged or handled episode reopens when its value gets worse by this much.
REOPENING_MARGINS = {AlertKind.SPO2_LOW: 5, AlertKind.HR_HIGH: 20, AlertKind.HR_LOW: 5}
# The margin of a reading entered by hand, which changes only when the patient corrects it.
MEASUREMENT_REOPENING_MARGIN = 1


def record_episode(
    user_id: uuid.UUID, kind: AlertKind, episode: Episode, now: datetime, limit: int | None = None
) -> Alert | None:
    """Record `episode` under `lock_alerts`, and return its alert if that sent a notification."""
    known_episodes = _list_overlapping_episodes(user_id, kind, episode)
    if known_episodes:
        stored = _merge_episodes(kind, known_episodes, episode)
        if not should_reopen(stored):
            _copy_episode_if_newest(stored.alert, stored, limit)
            emit_alert_event(stored.alert)
            return None
    else:
        stored = AlertEpisode(
            start_at=episode.start_at,
            end_at=episode.end_at,
            value=episode.value,
            secondary_value=episode.secondary_value,
        )
    return raise_alert(user_id, kind, stored, now, limit)


def raise_alert(
    user_id: uuid.UUID,
    kind: AlertKind,
    stored: AlertEpisode,
    now: datetime,
    limit: int | None = None,
) -> Alert | None:
    """Add `stored` to the open alert of `kind`, or else reopen its own alert or create one.

    Return the alert if that sent a notification.
    """
    open_alert = _find_open_alert(user_id, kind)
    if open_alert is not None:
        return _add_to_open_alert(open_alert, stored, limit, now)

    alert = stored.alert or Alert(user_id=user_id, kind=kind)
    alert.state = AlertState.OPEN
    alert.acknowledged_at = alert.handled_at = alert.handled_by_id = None
    copy_episode(alert, stored, limit)
    _attach_episode(alert, stored)
    notify_alert(alert, now)
    return alert


def _add_to_open_alert(
    alert: Alert, stored: AlertEpisode, limit: int | None, now: datetime
) -> Alert | None:
    _attach_episode(alert, stored)
    _copy_episode_if_newest(alert, stored, limit)
    if now - alert.notified_at >= REPEAT_INTERVAL:
        notify_alert(alert, now)
        return alert
    if stored.end_at > alert.notified_at:
        alert.has_deferred_notification = True
    emit_alert_event(alert)
    return None


def _list_overlapping_episodes(
    user_id: uuid.UUID, kind: AlertKind, episode: Episode
) -> Sequence[AlertEpisode]:
    """Return the stored episodes that overlap `episode`: the open alert's, then the newest."""
    return db.session.scalars(
        select(AlertEpisode)
        .join(Alert)
        .options(contains_eager(AlertEpisode.alert))
        .where(
            Alert.user_id == user_id,
            Alert.kind == kind,
            AlertEpisode.end_at >= episode.start_at,
            AlertEpisode.start_at <= episode.end_at,
        )
        .order_by(Alert.state != AlertState.OPEN, AlertEpisode.end_at.desc())
        .execution_options(populate_existing=True)
    ).all()


def _find_open_alert(user_id: uuid.UUID, kind: AlertKind) -> Alert | None:
    return db.session.scalar(
        select(Alert)
        .filter_by(user_id=user_id, kind=kind, state=AlertState.OPEN)
        .execution_options(populate_existing=True)
    )


def _merge_episodes(
    kind: AlertKind, known_episodes: Sequence[AlertEpisode], episode: Episode
) -> AlertEpisode:
    """Extend the first of `known_episodes` over `episode` and the others, which are deleted."""
    stored, *other_episodes = known_episodes
    parts: list[AlertEpisode | Episode] = [episode, *known_episodes]
    stored.start_at = min(part.start_at for part in parts)
    stored.end_at = max(part.end_at for part in parts)
    worst_part = max(parts, key=lambda part: kind.get_excess(part.value, 0))
    stored.value, stored.secondary_value = worst_part.value, worst_part.secondary_value

    baselines = [
        known.acknowledged_value for known in known_episodes if known.acknowledged_value is not None
    ]
    stored.acknowledged_value = kind.get_extreme(baselines) if baselines else None
    for other_episode in other_episodes:
        db.session.delete(other_episode)
    return stored


def should_reopen(stored: AlertEpisode) -> bool:
    """Return whether `stored` has worsened by its margin since its alert left the open state."""
    if stored.alert.state == AlertState.OPEN or stored.acknowledged_value is None:
        return False
    kind = stored.alert.kind
    margin = REOPENING_MARGINS.get(kind, MEASUREMENT_REOPENING_MARGIN)
    return kind.get_excess(stored.value, stored.acknowledged_value) >= margin


def _attach_episode(alert: Alert, stored: AlertEpisode) -> None:
    stored.alert = alert
    db.session.add(stored)
    db.session.flush()


def _copy_episode_if_newest(alert: Alert, stored: AlertEpisode, limit: int | None) -> None:
    """Copy `stored` to `alert`, unless the alert already shows a more recent episode."""
    if stored.end_at >= alert.at:
        copy_episode(alert, stored, limit)


def copy_episode(alert: Alert, stored: AlertEpisode, limit: int | None = None) -> None:
    alert.at, alert.end_at = stored.start_at, stored.end_at
    alert.value, alert.secondary_value = stored.value, stored.secondary_value
    alert.limit = limit
