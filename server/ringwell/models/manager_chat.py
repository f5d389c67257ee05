"""The patient's one conversation with the AI and the health managers."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.alert import Alert
from ringwell.models.base import EncryptedText, OwnedMixin, create_profile_foreign_key
from ringwell.models.care_team_notice import NoticeReason
from ringwell.models.image import Image
from ringwell.models.staff import StaffMember


class ManagerSender(enum.StrEnum):
    PATIENT = "patient"
    AI = "ai"
    STAFF = "staff"


class ReplyKind(enum.StrEnum):
    ANSWER = "answer"
    EMERGENCY = "emergency"
    CAUTION = "caution"
    REFERRAL = "referral"
    HANDOFF = "handoff"


class ManagerThread(Base):
    """The state of the conversation. Its row lock serialises the conversation's writes."""

    __tablename__ = "manager_thread"
    __table_args__ = (
        Index(None, "reply_due_at", postgresql_where=text("reply_due_at IS NOT NULL")),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key(), primary_key=True)
    last_message_at: Mapped[datetime | None]
    # The `at` of the newest message that the patient has seen.
    read_at: Mapped[datetime | None]
    last_staff_message_at: Mapped[datetime | None]
    # The next six are set while the patient waits for staff, and cleared together.
    waiting_since: Mapped[datetime | None]
    reply_due_at: Mapped[datetime | None]
    overdue_notified_at: Mapped[datetime | None]
    has_health_concern: Mapped[bool] = mapped_column(server_default=false())
    urgent_reason: Mapped[NoticeReason | None]
    urgent_notified_at: Mapped[datetime | None]


class ManagerMessage(OwnedMixin, Base):
    __tablename__ = "manager_message"
    __table_args__ = (
        # `at` increases strictly within a thread, so it alone orders the messages.
        Index(None, "user_id", "at", unique=True),
        Index("ix_manager_message_unanswered", "at", postgresql_where=text("needs_ai_reply")),
    )

    sender: Mapped[ManagerSender]
    text: Mapped[str] = mapped_column(EncryptedText)
    image_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("image.id", ondelete="SET NULL"), index=True
    )
    alert_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("alert.id", ondelete="SET NULL"), index=True
    )
    staff_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("staff_member.id"))
    # Set on AI messages only.
    reply_kind: Mapped[ReplyKind | None]
    needs_ai_reply: Mapped[bool] = mapped_column(default=False)
    at: Mapped[datetime]

    image: Mapped[Image | None] = relationship(lazy="joined")
    alert: Mapped[Alert | None] = relationship(lazy="joined")
    staff_member: Mapped[StaffMember | None] = relationship(lazy="joined")
