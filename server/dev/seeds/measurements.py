"""Sample blood pressure and glucose readings."""

from datetime import time, timedelta
from random import Random

from dev.seeding import patient_seed
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.local_time import get_local_date, get_local_instant, list_dates
from ringwell.models.measurement import GlucoseUnit, MealTiming, Measurement, MeasurementKind
from ringwell.models.profile import Profile

DAY_COUNT = 40


@patient_seed("measurements", order=30)
def seed_measurements(profile: Profile) -> None:
    now = get_now()
    today = get_local_date(now, profile.time_zone)
    for local_date in list_dates(today - timedelta(days=DAY_COUNT), today):
        random = Random(local_date.toordinal())
        morning = get_local_instant(local_date, time(7, random.randint(5, 50)), profile.time_zone)
        measurements = [
            Measurement(
                kind=MeasurementKind.BLOOD_PRESSURE,
                measured_at=morning,
                systolic=round(random.gauss(133, 6)),
                diastolic=round(random.gauss(82, 3)),
            ),
            Measurement(
                kind=MeasurementKind.GLUCOSE,
                measured_at=morning + timedelta(minutes=4),
                glucose=round(random.gauss(116, 9)),
                glucose_unit=GlucoseUnit.MG_DL,
                meal_timing=MealTiming.BEFORE_MEAL,
            ),
            Measurement(
                kind=MeasurementKind.GLUCOSE,
                measured_at=morning + timedelta(hours=12),
                glucose=round(random.gauss(152, 14)),
                glucose_unit=GlucoseUnit.MG_DL,
                meal_timing=MealTiming.AFTER_MEAL,
            ),
        ]
        for measurement in measurements:
            if measurement.measured_at <= now:
                measurement.user_id = profile.id
                db.session.add(measurement)
