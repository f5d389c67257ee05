"""Taken, skipped and undone doses."""

import uuid
from datetime import date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from ringwell.errors import InvalidInputError
from ringwell.extensions import db
from ringwell.local_time import get_local_date
from ringwell.models.medication import DoseRecord, DoseStatus, DoseTime, Medication
from ringwell.services.events import emit_to_user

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
) -> DoseRecord:
    """Keep one row per dose, with the `status` of the latest `recorded_at`, and return it."""
    first_date = get_local_date(medication.created_at, time_zone) - DATE_TOLERANCE
    if not first_date <= date <= get_local_date(now, time_zone) + DATE_TOLERANCE:
        raise InvalidInputError({"date": "There is no dose on that day."})
    dose_time = _find_dose_time(medication, dose_time_id, date)
    key = {"medication_id": medication.id, "dose_time_id": dose_time_id, "date": date}
    clamped_recorded_at = min(max(recorded_at, medication.created_at), now)
    answer = {"status": status, "recorded_at": clamped_recorded_at}
    db.session.execute(
        insert(DoseRecord)
        .values(
            **key, **answer, user_id=medication.user_id, time=dose_time.time, units=dose_time.units
        )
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


def _find_dose_time(medication: Medication, dose_time_id: uuid.UUID, day: date) -> DoseTime:
    """Return the dose time as it was on `day`, or else its nearest later version."""
    schedules = medication.schedules
    earlier = [schedule for schedule in reversed(schedules) if schedule.first_date <= day]
    for schedule in [*earlier, *schedules]:
        for dose_time in schedule.dose_times:
            if dose_time.id == dose_time_id:
                return dose_time
    raise InvalidInputError({"doseTimeId": "That dose is not on this medicine's schedule."})
