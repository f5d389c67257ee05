"""Realistic ring readings for demo accounts. The same arguments give the same readings."""

import json
import math
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random

from dev.settings import REPOSITORY_ROOT
from ringwell.local_time import get_day_bounds, get_local_date, get_local_instant, list_dates
from ringwell.models.reading import ReadingKind, SleepStage
from ringwell.schemas.readings import UploadedReading

HEART_RATE_INTERVAL = timedelta(minutes=5)
SPO2_INTERVAL = timedelta(hours=1)
SLEEP_CYCLE_COUNT = 5
EARLIEST_BEDTIME_MINUTE = 22 * 60 + 25
CHARGING_INTERVAL_DAYS = 5
SIMULATED_NIGHT_PATH = REPOSITORY_ROOT / "dev" / "simulatedNight.json"


def generate_readings(now: datetime, time_zone: str, day_count: int) -> list[UploadedReading]:
    """Return `day_count` days of in-range readings that end at or before `now`."""
    today = get_local_date(now, time_zone)
    simulated_night = json.loads(SIMULATED_NIGHT_PATH.read_text("utf-8"))
    readings: list[UploadedReading] = []
    for local_date in list_dates(today - timedelta(days=day_count), today):
        random = Random(local_date.toordinal())
        bedtime_minute, stages = _plan_night(random)
        # The ring simulator uploads its own most recent nights, which must not overlap others.
        if (today - local_date).days < simulated_night["nightCount"]:
            bedtime_minute, stages = simulated_night["bedtimeMinute"], simulated_night["stages"]
        night = list(_generate_night(local_date, time_zone, bedtime_minute, stages))
        readings += night
        readings += _generate_samples(local_date, time_zone, night[-1].end_at, random)
    return [reading for reading in readings if reading.end_at <= now]


def _plan_night(random: Random) -> tuple[int, list[tuple[str, int]]]:
    """Return the bedtime as a minute of the day, and the stages: deep sleep early, REM late."""
    bedtime_minute = EARLIEST_BEDTIME_MINUTE + random.randint(0, 50)
    stages: list[tuple[str, int]] = []
    for cycle_index in range(SLEEP_CYCLE_COUNT):
        stages += [
            (SleepStage.LIGHT, random.randint(18, 36)),
            (SleepStage.DEEP, random.randint(28, 42) - 8 * cycle_index),
            (SleepStage.LIGHT, random.randint(12, 28)),
            (SleepStage.REM, random.randint(6, 16) + 4 * cycle_index),
            (SleepStage.AWAKE, random.choice([0, 0, 4, 7, 12])),
        ]
    return bedtime_minute, stages


def _generate_night(
    local_date: date, time_zone: str, bedtime_minute: int, stages: list[tuple[str, int]]
) -> Iterator[UploadedReading]:
    """Yield the night that ends on `local_date`."""
    bedtime = time(bedtime_minute // 60, bedtime_minute % 60)
    start_at = get_local_instant(local_date - timedelta(days=1), bedtime, time_zone)
    for stage, minutes in stages:
        if minutes > 0:
            end_at = start_at + timedelta(minutes=minutes)
            yield UploadedReading(ReadingKind.SLEEP, minutes, start_at, end_at, SleepStage(stage))
            start_at = end_at


def _generate_samples(
    local_date: date, time_zone: str, wake_at: datetime, random: Random
) -> Iterator[UploadedReading]:
    """Yield one day of heart rate and SpO2, with a morning walk and an occasional charging gap."""
    day_start, day_end = get_day_bounds(local_date, local_date, time_zone)
    wake_hour = (wake_at - day_start) / timedelta(hours=1)
    walk_hour = random.uniform(9.5, 11)
    is_charging_day = local_date.toordinal() % CHARGING_INTERVAL_DAYS == 0
    daily_offset = random.gauss(0, 1.8)
    drift = 0.0
    for index in range((day_end - day_start) // HEART_RATE_INTERVAL):
        elapsed = index * HEART_RATE_INTERVAL
        hour = elapsed / timedelta(hours=1)
        if is_charging_day and 14 <= hour < 15.5:
            continue
        at = day_start + elapsed
        # Wakefulness is 0 during sleep and 1 during the day, with smooth transitions.
        wakefulness = _get_sigmoid(3 * (hour - wake_hour)) * _get_sigmoid(2 * (22.3 - hour))
        walk_intensity = math.exp(-(((hour - walk_hour) / 0.45) ** 2))
        drift = 0.8 * drift + random.gauss(0, 0.9 + 1.3 * wakefulness)
        heart_rate = 58 + daily_offset + 16 * wakefulness + 24 * walk_intensity + drift
        heart_rate = min(max(round(heart_rate), 49), 112)
        yield UploadedReading(ReadingKind.HR, heart_rate, at, at, is_active=walk_intensity > 0.4)
        if not elapsed % SPO2_INTERVAL:
            spo2 = min(max(round(random.gauss(95.2 + 1.6 * wakefulness, 0.8)), 93), 99)
            yield UploadedReading(ReadingKind.SPO2, spo2, at, at)


def _get_sigmoid(value: float) -> float:
    return 1 / (1 + math.exp(-value))
