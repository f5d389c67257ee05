"""A smart ring. Unpairing keeps the row, since its readings reference it."""

from datetime import datetime

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, OwnedMixin


class Device(OwnedMixin, Base):
    __tablename__ = "device"
    __table_args__ = (
        UniqueConstraint("user_id", "ble_id"),
        Index(
            "uq_device_paired", "user_id", unique=True, postgresql_where=text("unpaired_at IS NULL")
        ),
    )

    ble_id: Mapped[str]
    model: Mapped[str]
    name: Mapped[str | None]
    paired_at: Mapped[CreatedAt]
    unpaired_at: Mapped[datetime | None]
    battery: Mapped[int | None]
    last_sync_at: Mapped[datetime | None]
    # The measurement time of the newest reading uploaded since `paired_at`.
    last_reading_at: Mapped[datetime | None]
    # True from a `no_data` alert until fresh data arrives, so that one outage raises one alert.
    has_no_data_alert: Mapped[bool] = mapped_column(default=False)
    # The earliest measurement time uploaded since the report job last cleared this column.
    reports_stale_from: Mapped[datetime | None]
