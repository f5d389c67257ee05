"""A text message that the gateway has not yet accepted."""

import uuid
from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, UuidKey, create_profile_foreign_key


class PendingSms(Base):
    __tablename__ = "pending_sms"

    id: Mapped[UuidKey]
    # The account whose deletion cancels the message.
    user_id: Mapped[uuid.UUID | None] = mapped_column(create_profile_foreign_key(), index=True)
    phone: Mapped[str] = mapped_column(EncryptedText)
    text: Mapped[str] = mapped_column(EncryptedText)
    next_attempt_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
