"""A patient's permission for one phone number to view some of her data."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, UuidKey, create_profile_foreign_key
from ringwell.models.profile import Profile


class Scope(enum.StrEnum):
    VITALS = "vitals"
    ALERTS = "alerts"
    REPORTS = "reports"


class GrantState(enum.StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    EXPIRED = "expired"
    REVOKED = "revoked"


class ShareGrant(Base):
    __tablename__ = "share_grant"
    __table_args__ = (
        Index(
            "uq_share_grant_unrevoked",
            "owner_id",
            "viewer_phone",
            unique=True,
            postgresql_where=text("state <> 'revoked'"),
        ),
    )

    id: Mapped[UuidKey]
    owner_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key(), index=True)
    viewer_phone: Mapped[str] = mapped_column(index=True)
    viewer_id: Mapped[uuid.UUID | None] = mapped_column(create_profile_foreign_key(), index=True)
    scopes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    state: Mapped[GrantState] = mapped_column(default=GrantState.PENDING)
    invited_at: Mapped[CreatedAt]
    accepted_at: Mapped[datetime | None]

    owner: Mapped[Profile] = relationship(foreign_keys=[owner_id])
    viewer: Mapped[Profile | None] = relationship(foreign_keys=[viewer_id])
