"""The care team's working hours and the deadline for a staff reply."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from ringwell.config import get_settings

REPLY_WINDOW = timedelta(hours=12)


@dataclass(frozen=True)
class WorkingHours:
    """`weekdays` holds ISO weekday numbers (Monday is 1); `end_hour` is exclusive."""

    time_zone: ZoneInfo
    weekdays: frozenset[int]
    start_hour: int
    end_hour: int

    def is_on_duty(self, now: datetime) -> bool:
        return self.get_next_duty_start(now) == now

    def get_next_duty_start(self, now: datetime) -> datetime:
        """Return `now` during a shift, otherwise the start of the next shift."""
        day = now.astimezone(self.time_zone).date()
        while day.isoweekday() not in self.weekdays or now >= self._get_instant(day, self.end_hour):
            day += timedelta(days=1)
        return max(now, self._get_instant(day, self.start_hour))

    def compute_reply_deadline(self, sent_at: datetime) -> datetime:
        """Return the time by which staff answer a message sent at `sent_at`.

        Only hours of working days count toward REPLY_WINDOW. A deadline outside a shift moves to
        one hour into the next shift, so that it is never a time at which nobody can reply.
        """
        remaining = REPLY_WINDOW
        cursor = sent_at
        while True:
            day = cursor.astimezone(self.time_zone).date()
            day_end = self._get_instant(day, 24)
            if day.isoweekday() in self.weekdays:
                if cursor + remaining <= day_end:
                    break
                remaining -= day_end - cursor
            cursor = day_end
        deadline = cursor + remaining
        if self.is_on_duty(deadline):
            return deadline
        return self.get_next_duty_start(deadline) + timedelta(hours=1)

    def _get_instant(self, day: date, hour: int) -> datetime:
        midnight = datetime.combine(day, time(), self.time_zone)
        return (midnight + timedelta(hours=hour)).astimezone(UTC)


def get_working_hours() -> WorkingHours:
    settings = get_settings()
    return WorkingHours(
        settings.care_team_time_zone,
        settings.care_team_weekdays,
        settings.care_team_start_hour,
        settings.care_team_end_hour,
    )
