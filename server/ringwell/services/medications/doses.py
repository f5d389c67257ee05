"""Taken, skipped and undone doses."""

import uuid
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ringwell.errors import InvalidInputError
from ringwell.extensions import db
from ringwell.local_time import get_local_date
from ringwell.models.medication import DoseRecord, DoseStatus, DoseTime, Medication
from ringwell.services.events import emit_to_user
from ringwell.services.medications.queries import list_dose_records
from ringwell.services.medications.schedules import get_wall_clock, iterate_due_doses

# The phone's date can differ from the profile's until a new time zone is saved.
DATE_TOLERANCE = timedelta(days=1)


def record_dose(
    medication: Medication,
    time_zone: str,
    now: datetime,
    *,
    dose_time_id: uuid.UUID,
    date: date,
    status: DoseStatus,
    recorded_at: datetime,
    taken_at: datetime | None,
) -> DoseRecord:
    """Keep one row per dose, with the `status` of the latest `recorded_at`, and return it."""
    first_date = get_local_date(medication.created_at, time_zone) - DATE_TOLERANCE
    if not first_date <= date <= get_local_date(now, time_zone) + DATE_TOLERANCE:
        raise InvalidInputError({"date": "There is no dose on that day."})
    dose_time = _find_dose_time(medication, dose_time_id, date)
    key = {"medication_id": medication.id, "dose_time_id": dose_time_id, "date": date}
    clamped_recorded_at = min(max(recorded_at, medication.created_at), now)
    clamped_taken_at = min(max(taken_at or now, medication.created_at), clamped_recorded_at)
    answer = {
        "status": status,
        "recorded_at": clamped_recorded_at,
        "taken_at": clamped_taken_at if status is DoseStatus.TAKEN else None,
        "time": dose_time.time,
        "units": dose_time.units,
    }
    db.session.execute(
        insert(DoseRecord)
        .values(**key, **answer, user_id=medication.user_id)
        .on_conflict_do_update(
            index_elements=list(key),
            set_=answer,
            where=DoseRecord.recorded_at <= clamped_recorded_at,
        )
    )
    record = db.session.get_one(DoseRecord, key, populate_existing=True)
    emit_to_user(medication.user_id, "medication:update", {})
    db.session.commit()
    return record


def count_predecessor_doses(medication: Medication, time_zone: str, now: datetime) -> int:
    """Return the most doses taken today of a stopped medicine with a shared ingredient.

    A dose that was due and has no answer counts, since it may have been taken.
    """
    today = get_local_date(now, time_zone)
    predecessors = db.session.execute(
        select(Medication, Medication.stopped_at).where(
            Medication.user_id == medication.user_id,
            Medication.stopped_at > now - DATE_TOLERANCE,
            Medication.active_ingredients.overlap(medication.active_ingredients),
        )
    ).all()
    records = list_dose_records(medication.user_id, today)
    dose_counts = []
    for predecessor, stopped_at in predecessors:
        # The last schedule is the stop itself, which has no doses.
        due_doses = iterate_due_doses(
            predecessor.schedules[:-1], today, get_wall_clock(stopped_at or now, time_zone)
        )
        statuses = dict.fromkeys(due_doses, DoseStatus.TAKEN) | {
            (record.dose_time_id, record.date): record.status
            for record in records
            if record.medication_id == predecessor.id and record.status is not DoseStatus.UNDONE
        }
        dose_counts.append(list(statuses.values()).count(DoseStatus.TAKEN))
    return max(dose_counts, default=0)


def _find_dose_time(medication: Medication, dose_time_id: uuid.UUID, day: date) -> DoseTime:
    """Return the dose time as it was on `day`, or else its nearest later version."""
    schedules = medication.schedules
    earlier = [schedule for schedule in reversed(schedules) if schedule.first_date <= day]
    for schedule in [*earlier, *schedules]:
        for dose_time in schedule.dose_times:
            if dose_time.id == dose_time_id:
                return dose_time
    raise InvalidInputError({"doseTimeId": "That dose is not on this medicine's schedule."})
