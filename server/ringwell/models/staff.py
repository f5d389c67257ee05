"""A member of the care team, who works in a console outside the app."""

import enum

from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, UuidKey


class StaffRole(enum.StrEnum):
    MANAGER = "manager"
    DOCTOR = "doctor"
    PHARMACIST = "pharmacist"


class StaffMember(Base):
    __tablename__ = "staff_member"

    id: Mapped[UuidKey]
    phone: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[StaffRole]
    is_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]
