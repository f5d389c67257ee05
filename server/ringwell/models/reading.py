"""One heart-rate or SpO2 sample, or one run of one sleep stage."""

import enum
import uuid
from datetime import datetime, timedelta

from sqlalchemy import BindParameter, ColumnElement, ForeignKey, any_, func, select
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.device import Device

MAX_SAMPLE_DURATION = timedelta(hours=1)
MAX_SLEEP_DURATION = timedelta(hours=24)


class ReadingKind(enum.StrEnum):
    HR = "hr"
    SPO2 = "spo2"
    SLEEP = "sleep"


class SleepStage(enum.StrEnum):
    AWAKE = "awake"
    LIGHT = "light"
    DEEP = "deep"
    REM = "rem"


READING_UNITS = {ReadingKind.HR: "bpm", ReadingKind.SPO2: "%", ReadingKind.SLEEP: "min"}


class Reading(Base):
    """The primary key is the only index and `device_id` the only foreign key, for upload speed."""

    __tablename__ = "reading"

    device_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("device.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[ReadingKind] = mapped_column(primary_key=True)
    start_at: Mapped[datetime] = mapped_column(primary_key=True)
    end_at: Mapped[datetime]
    id: Mapped[uuid.UUID] = mapped_column(server_default=func.gen_random_uuid())
    user_id: Mapped[uuid.UUID]
    value: Mapped[float]
    sleep_stage: Mapped[SleepStage | None]
    is_active: Mapped[bool | None]

    @classmethod
    def belongs_to(cls, user_id: uuid.UUID | BindParameter[uuid.UUID]) -> ColumnElement[bool]:
        """Return a filter on the patient's devices. Filtering on `user_id` scans the table."""
        device_ids = select(Device.id).where(Device.user_id == user_id).scalar_subquery()
        return cls.device_id == any_(func.array(device_ids))
