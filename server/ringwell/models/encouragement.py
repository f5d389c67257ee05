"""A short message from a family viewer to the patient."""

import uuid

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin, create_profile_foreign_key
from ringwell.models.profile import Profile


class Encouragement(OwnedMixin, Base):
    __tablename__ = "encouragement"
    __table_args__ = (Index(None, "user_id", "at", "id"),)

    sender_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key(), index=True)
    text: Mapped[str] = mapped_column(EncryptedText)
    at: Mapped[CreatedAt]

    sender: Mapped[Profile] = relationship(foreign_keys=[sender_id], lazy="joined", innerjoin=True)
