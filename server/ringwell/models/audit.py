"""The record of what viewers and staff did with a patient's data. It holds ids only."""

import enum
import uuid

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, OwnedMixin, create_profile_foreign_key
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffMember


class AuditAction(enum.StrEnum):
    READ = "read"
    CHANGE = "change"


class AuditResource(enum.StrEnum):
    PROFILE = "profile"
    VITALS = "vitals"
    ALERTS = "alerts"
    ALERT_LIMITS = "alert_limits"
    REPORTS = "reports"
    MANAGER_CHAT = "manager_chat"
    RECORDS = "records"
    FOLLOW_UPS = "follow_ups"
    MEDICINES = "medicines"
    CONSULTATION = "consultation"
    ORDER = "order"


class AuditEntry(OwnedMixin, Base):
    __tablename__ = "audit_entry"
    __table_args__ = (
        Index(None, "user_id"),
        Index(
            "ix_audit_entry_shown", "user_id", "at", "id", postgresql_where=text("NOT is_repeat")
        ),
    )

    viewer_id: Mapped[uuid.UUID | None] = mapped_column(create_profile_foreign_key(), index=True)
    staff_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("staff_member.id"))
    action: Mapped[AuditAction]
    resource: Mapped[AuditResource]
    resource_id: Mapped[uuid.UUID | None]
    # The same person did the same within the last hour. The patient's list leaves these out.
    is_repeat: Mapped[bool]
    at: Mapped[CreatedAt]

    viewer: Mapped[Profile | None] = relationship(foreign_keys=[viewer_id])
    staff_member: Mapped[StaffMember | None] = relationship()

    @property
    def actor_name(self) -> str:
        if self.staff_member is not None:
            return self.staff_member.name
        return self.viewer.display_name if self.viewer else ""

    @property
    def actor_role(self) -> str:
        return self.staff_member.role if self.staff_member else "family"
