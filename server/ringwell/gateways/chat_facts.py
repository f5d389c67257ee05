"""The input of a manager chat answer."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ChatFacts:
    """What the gateway may know about the patient: no name, phone number or identifier."""

    latest_heart_rate_bpm: float | None = None
    latest_blood_oxygen_percent: float | None = None
    last_night_sleep_minutes: float | None = None
