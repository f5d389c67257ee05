"""Current medicines, and how many of their doses the patient marked as taken."""

import calendar
from datetime import date, datetime

from ringwell.models.medication import DoseStatus, DoseUnit, Medication, MedicationState
from ringwell.models.profile import Profile
from ringwell.services.health_summary.document import Entry, Section
from ringwell.services.medications.queries import list_current_medications, list_dose_records
from ringwell.services.medications.schedules import get_wall_clock, iterate_due_doses
from ringwell.wording import format_count, format_time

IRREGULAR_UNIT_NAMES = {DoseUnit.MILLILITRE: ("mL", "mL"), DoseUnit.PATCH: ("patch", "patches")}


def build_medicines_section(profile: Profile, first_date: date, now: datetime) -> Section:
    wall_clock = get_wall_clock(now, profile.time_zone)
    records = list_dose_records(profile.id, first_date)
    entries = []
    for medication in list_current_medications(profile.id):
        statuses = {
            (record.dose_time_id, record.date): record.status
            for record in records
            if record.medication_id == medication.id and record.status is not DoseStatus.UNDONE
        }
        dose_count = len(
            {*iterate_due_doses(medication.schedules, first_date, wall_clock), *statuses}
        )
        details = [
            "Prescription withdrawn" if medication.is_prescription_revoked else None,
            "Paused" if medication.state is MedicationState.PAUSED else None,
            _describe_schedule(medication) if medication.instructions else None,
            _describe_doses(list(statuses.values()), dose_count),
        ]
        value = medication.instructions or _describe_schedule(medication)
        entries.append(Entry(medication.name, value, " · ".join(filter(None, details)) or None))
    return Section("medicines", "Current medicines", entries, "None recorded")


def _describe_doses(statuses: list[DoseStatus], dose_count: int) -> str | None:
    if dose_count == 0:
        return None
    taken_count = statuses.count(DoseStatus.TAKEN)
    text = f"{taken_count} of {format_count(dose_count, 'dose')} marked as taken"
    skipped_count = statuses.count(DoseStatus.SKIPPED)
    return f"{text}, {skipped_count} skipped" if skipped_count else text


def _describe_schedule(medication: Medication) -> str:
    schedule = medication.schedules[-1]
    if not schedule.dose_times:
        return "Only when needed"
    unit = medication.unit
    singular, plural = IRREGULAR_UNIT_NAMES.get(unit, (unit.value, f"{unit.value}s"))
    text = ", ".join(
        f"{dose.units:g} {singular if dose.units == 1 else plural} at {format_time(dose.time)}"
        for dose in schedule.dose_times
    )
    if schedule.recurrence is not None:
        return f"{text}, every {schedule.recurrence.interval_days} days"
    if len(schedule.weekdays) == len(calendar.day_name):
        return text
    return f"{text}, on {', '.join(calendar.day_name[day - 1] for day in schedule.weekdays)}"
