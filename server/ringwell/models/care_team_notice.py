"""A notice of urgent or overdue work that has not been mailed to the care team yet."""

import enum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, OwnedMixin
from ringwell.models.profile import Profile


class NoticeReason(enum.StrEnum):
    URGENT_CHAT = "urgent_chat"
    URGENT_COMPLAINT = "urgent_complaint"
    NEW_ALERT = "new_alert"
    OVERDUE_REPLY = "overdue_reply"

    @property
    def is_urgent(self) -> bool:
        return self is not NoticeReason.OVERDUE_REPLY


class CareTeamNotice(OwnedMixin, Base):
    __tablename__ = "care_team_notice"
    __table_args__ = (Index(None, "user_id"),)

    reason: Mapped[NoticeReason]
    next_attempt_at: Mapped[CreatedAt]

    profile: Mapped[Profile] = relationship()
