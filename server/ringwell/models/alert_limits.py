"""The limits that a doctor has set for one patient."""

import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import create_profile_foreign_key
from ringwell.models.staff import StaffMember

DEFAULT_LIMITS = {"spo2_low": 90, "hr_high": 120, "hr_low": 45}
ALLOWED_RANGES = {"spo2_low": (85, 94), "hr_high": (100, 150), "hr_low": (35, 55)}


class AlertLimits(Base):
    """A value equal to a limit is in range. A patient without a row has `DEFAULT_LIMITS`."""

    __tablename__ = "alert_limits"

    user_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key(), primary_key=True)
    spo2_low: Mapped[int]
    hr_high: Mapped[int]
    hr_low: Mapped[int]
    set_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("staff_member.id", ondelete="SET NULL")
    )
    set_at: Mapped[datetime | None]

    set_by: Mapped[StaffMember | None] = relationship()
