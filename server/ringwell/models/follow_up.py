"""A call, review or education article that a health manager planned for the patient."""

import enum
from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import EncryptedText, OwnedMixin


class FollowUpKind(enum.StrEnum):
    CALL = "call"
    EDUCATION = "education"
    REVIEW = "review"


class FollowUpState(enum.StrEnum):
    PLANNED = "planned"
    DONE = "done"
    MISSED = "missed"


class FollowUp(OwnedMixin, Base):
    __tablename__ = "follow_up"
    __table_args__ = (
        Index(None, "user_id", "due_at", "id"),
        Index("ix_follow_up_planned", "due_at", postgresql_where=text("state = 'planned'")),
    )

    kind: Mapped[FollowUpKind]
    state: Mapped[FollowUpState] = mapped_column(default=FollowUpState.PLANNED)
    due_at: Mapped[datetime]
    title: Mapped[str] = mapped_column(EncryptedText)
    # Markdown.
    body: Mapped[str] = mapped_column(EncryptedText)
    # The manager's note on completion, which the patient sees.
    outcome: Mapped[str | None] = mapped_column(EncryptedText)
    completed_at: Mapped[datetime | None]
