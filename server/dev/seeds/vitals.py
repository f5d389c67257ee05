"""A paired ring with five weeks of readings, and one overnight low-oxygen alert."""

from datetime import time, timedelta

from sqlalchemy import update

from dev.seeding import patient_seed
from dev.synthetic_readings import generate_readings
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.local_time import get_local_date, get_local_instant
from ringwell.models.alert import Alert, AlertKind
from ringwell.models.device import Device
from ringwell.models.profile import Profile
from ringwell.models.reading import ReadingKind
from ringwell.schemas.readings import ReadingBatch, UploadedReading
from ringwell.services.devices import pair_device
from ringwell.services.readings import store_batch

HISTORY_DAY_COUNT = 35
BATTERY_PERCENT = 82
DIP_START_TIME = time(3, 5)
DIP_INTERVAL = timedelta(minutes=5)
DIP_VALUES = (95, 94, 93, 89, 87, 88, 92, 94, 95)


def pair_simulated_ring(profile: Profile) -> Device:
    return pair_device(profile.id, ble_id="sim-r02-4c1a", model="Colmi R02", name="R02_4C1A")


@patient_seed("vitals", order=10)
def seed_readings(profile: Profile) -> None:
    now = get_now()
    device = pair_simulated_ring(profile)
    device.paired_at = now - timedelta(days=HISTORY_DAY_COUNT + 1)
    readings = generate_readings(now, profile.time_zone, HISTORY_DAY_COUNT)
    store_batch(profile.id, ReadingBatch(device.id, readings, BATTERY_PERCENT), now)


@patient_seed("alert", order=11)
def seed_low_oxygen_alert(profile: Profile) -> None:
    now = get_now()
    night_date = get_local_date(now, profile.time_zone)
    start_at = get_local_instant(night_date, DIP_START_TIME, profile.time_zone)
    if start_at + len(DIP_VALUES) * DIP_INTERVAL > now:
        start_at -= timedelta(days=1)
    times = [start_at + index * DIP_INTERVAL for index in range(len(DIP_VALUES))]
    readings = [
        UploadedReading(ReadingKind.SPO2, value, at, at)
        for value, at in zip(DIP_VALUES, times, strict=True)
    ]
    store_batch(profile.id, ReadingBatch(pair_simulated_ring(profile).id, readings), now)
    # Dated at the seed's own time, the notification would suppress the next one for an hour.
    db.session.execute(
        update(Alert)
        .filter_by(user_id=profile.id, kind=AlertKind.SPO2_LOW)
        .values(notified_at=times[-1])
    )
