"""The input of a manager chat answer. Times are already worded in the patient's time zone."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ReadingFacts:
    value: float
    measured: str
    # "in_range", "high", "low", or "active" for a high heart rate during activity.
    status: str
    is_from_today: bool


@dataclass(frozen=True)
class NightFacts:
    minutes_asleep: float
    deep_minutes: float
    awake_minutes: float
    fell_asleep: str
    woke_up: str
    usual_minutes_asleep: float | None


@dataclass(frozen=True)
class RingFacts:
    last_synced: str | None
    is_sync_recent: bool
    has_recent_reading: bool
    battery_percent: int | None


@dataclass(frozen=True)
class AlertFacts:
    kind: str
    # The most extreme reading: systolic for "bp_high", hours for "no_data", mg/dL for glucose.
    value: float
    diastolic_value: float | None
    limit: int | None
    began: str
    # The newest reading of the same quantity, if it is later than the episode.
    later_reading: ReadingFacts | None
    # The patient corrected or deleted the reading, so `value` is void.
    is_withdrawn: bool


@dataclass(frozen=True)
class ChatFacts:
    """What the gateway may know about the patient: no name, phone number or identifier."""

    heart_rate_bpm: ReadingFacts | None = None
    blood_oxygen_percent: ReadingFacts | None = None
    last_night: NightFacts | None = None
    paired_ring: RingFacts | None = None
    # The attached alert, or else the patient's most recent one.
    alert: AlertFacts | None = None
    is_alert_attached: bool = False
    has_unhandled_alert: bool = False
    next_follow_up: str | None = None
