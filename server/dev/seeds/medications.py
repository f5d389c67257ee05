"""Two medicines with 25 days of doses. Amlodipine runs out in five days."""

import uuid
from datetime import datetime, time, timedelta

from dev.demo_catalog import get_demo_drug
from dev.seeding import patient_seed
from dev.seeds.doctors import get_doctor
from dev.seeds.pharmacy import DEFAULT_SAMPLE_DOSE, SAMPLE_DOSES
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.local_time import get_local_date, get_local_instant, list_dates
from ringwell.models.drug import Drug
from ringwell.models.medication import (
    DoseRecord,
    DoseStatus,
    DoseTime,
    DoseUnit,
    Medication,
    Schedule,
)
from ringwell.models.profile import Profile
from ringwell.services.medications.supply import set_supply

HISTORY_PERIOD = timedelta(days=25)
# A dose this recent is left unanswered, so that the screen has one to take.
ANSWER_DELAY = timedelta(hours=2)
SKIPPED_DAY_OFFSET = timedelta(days=3)


def add_medication(
    profile: Profile, drug: Drug, hours: list[int], supply_units: int, now: datetime
) -> None:
    today = get_local_date(now, profile.time_zone)
    first_date = today - HISTORY_PERIOD
    dose_times = [DoseTime(uuid.uuid4(), time(hour), 1, first_date) for hour in hours]
    medication = Medication(
        id=uuid.uuid4(),
        user_id=profile.id,
        drug=drug,
        doctor=get_doctor("Dr. Ada Okafor"),
        name=drug.display_name,
        active_ingredients=drug.active_ingredients,
        instructions=SAMPLE_DOSES.get(drug.name, DEFAULT_SAMPLE_DOSE),
        unit=DoseUnit.TABLET,
        schedules=[Schedule(first_date, True, list(range(1, 8)), dose_times)],
        created_at=now - HISTORY_PERIOD + timedelta(minutes=len(hours)),
    )
    set_supply(medication, supply_units, profile.time_zone, now)
    db.session.add(medication)
    db.session.flush()
    for day in list_dates(first_date, today):
        for index, dose_time in enumerate(dose_times):
            due_at = get_local_instant(day, dose_time.time, profile.time_zone)
            is_skipped = index > 0 and day == today - SKIPPED_DAY_OFFSET
            if due_at < now - ANSWER_DELAY:
                record = DoseRecord(
                    medication_id=medication.id,
                    dose_time_id=dose_time.id,
                    date=day,
                    user_id=profile.id,
                    time=dose_time.time,
                    units=dose_time.units,
                    status=DoseStatus.SKIPPED if is_skipped else DoseStatus.TAKEN,
                    recorded_at=due_at + timedelta(minutes=6),
                )
                db.session.add(record)


@patient_seed("medications", order=70)
def seed_medications(profile: Profile) -> None:
    now = get_now()
    add_medication(profile, get_demo_drug("Amlodipine", "5 mg"), [8], 4, now)
    add_medication(profile, get_demo_drug("Metformin", "500 mg", "60 tablets"), [12, 19], 70, now)
