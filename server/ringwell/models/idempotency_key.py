"""The record that an `Idempotency-Key` has created a row."""

import uuid

from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, create_profile_foreign_key


class IdempotencyKey(Base):
    __tablename__ = "idempotency_key"

    user_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key(), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    resource_id: Mapped[uuid.UUID]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
