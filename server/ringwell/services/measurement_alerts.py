"""Updates a blood pressure or glucose alert when its readings change. Nothing here commits."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.alert import Alert, AlertCorrection, AlertEpisode, AlertState
from ringwell.models.measurement import GlucoseUnit, Measurement
from ringwell.services.alert_episodes import copy_episode, raise_alert, should_reopen
from ringwell.services.alert_notifications import emit_alert_event
from ringwell.services.alerts import lock_alerts, withdraw_alert
from ringwell.services.measurement_checks import DIASTOLIC_ALERT_LIMIT, get_alert_kind


def record_saved_measurement(measurement: Measurement) -> None:
    """Raise, correct or withdraw the alert of a new or edited `measurement`."""
    lock_alerts(measurement.user_id)
    kind = get_alert_kind(measurement)
    episode = _find_episode(measurement)
    if episode is not None:
        _record_correction(episode, *measurement.get_values(GlucoseUnit.MG_DL))
        if episode.alert.kind == kind:
            _correct_episode(episode, measurement)
            return
        _remove_episode(episode)
    if kind is not None:
        episode = AlertEpisode(measurement_id=measurement.id)
        _copy_measurement(episode, measurement)
        raise_alert(measurement.user_id, kind, episode, get_now())


def record_deleted_measurement(measurement: Measurement) -> None:
    """Take `measurement` out of its alert. Call this before the row is deleted."""
    lock_alerts(measurement.user_id)
    episode = _find_episode(measurement)
    if episode is not None:
        _record_correction(episode, None, None)
        _remove_episode(episode)


def _find_episode(measurement: Measurement) -> AlertEpisode | None:
    return db.session.scalar(
        select(AlertEpisode)
        .options(joinedload(AlertEpisode.alert))
        .filter_by(measurement_id=measurement.id)
        .execution_options(populate_existing=True)
    )


def _record_correction(
    episode: AlertEpisode, value: float | None, secondary_value: float | None
) -> None:
    if (value, secondary_value) != (episode.value, episode.secondary_value):
        db.session.add(
            AlertCorrection(
                alert_id=episode.alert_id,
                previous_value=episode.value,
                previous_secondary_value=episode.secondary_value,
                value=value,
                secondary_value=secondary_value,
            )
        )


def _copy_measurement(episode: AlertEpisode, measurement: Measurement) -> None:
    episode.start_at = episode.end_at = measurement.measured_at
    episode.value, episode.secondary_value = measurement.get_values(GlucoseUnit.MG_DL)


def _correct_episode(episode: AlertEpisode, measurement: Measurement) -> None:
    alert = episode.alert
    previous_diastolic = episode.secondary_value
    _copy_measurement(episode, measurement)
    if should_reopen(episode) or _should_reopen_for_diastolic(episode, previous_diastolic):
        # This reopens `alert`, or moves the episode to another alert that is open.
        raise_alert(alert.user_id, alert.kind, episode, get_now())
        if episode.alert is alert:
            return
    _refresh_alert(alert)


def _should_reopen_for_diastolic(episode: AlertEpisode, previous_diastolic: float | None) -> bool:
    """Return whether the diastolic pressure rose, and is at its limit or above."""
    diastolic = episode.secondary_value
    if episode.alert.state == AlertState.OPEN or diastolic is None or previous_diastolic is None:
        return False
    return diastolic > previous_diastolic and diastolic >= DIASTOLIC_ALERT_LIMIT


def _remove_episode(episode: AlertEpisode) -> None:
    alert = episode.alert
    db.session.delete(episode)
    _refresh_alert(alert)


def _refresh_alert(alert: Alert) -> None:
    """Show the most recent episode of `alert`, or withdraw it if it has none."""
    latest_episode = db.session.scalar(
        select(AlertEpisode)
        .filter_by(alert_id=alert.id)
        .order_by(AlertEpisode.end_at.desc())
        .limit(1)
    )
    if latest_episode is None:
        withdraw_alert(alert)
        return
    copy_episode(alert, latest_episode)
    if latest_episode.end_at <= alert.notified_at:
        alert.has_deferred_notification = False
    emit_alert_event(alert)
