"""What patients see of a staff member who takes consultations."""

import enum
import uuid

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.staff import StaffMember


class ConditionArea(enum.StrEnum):
    HEART = "heart"
    BLOOD_PRESSURE = "blood_pressure"
    DIABETES = "diabetes"
    LUNGS = "lungs"
    JOINTS = "joints"
    GENERAL = "general"


class Doctor(Base):
    __tablename__ = "doctor"
    __table_args__ = (CheckConstraint("fee > 0", name="fee_positive"),)

    id: Mapped[uuid.UUID] = mapped_column(ForeignKey("staff_member.id"), primary_key=True)
    title: Mapped[str]
    areas: Mapped[list[str]] = mapped_column(ARRAY(Text))
    fee: Mapped[int]
    online: Mapped[bool] = mapped_column(default=False)

    staff_member: Mapped[StaffMember] = relationship(lazy="joined", innerjoin=True)

    @property
    def name(self) -> str:
        return self.staff_member.name

    @property
    def is_available(self) -> bool:
        return self.staff_member.is_enabled
