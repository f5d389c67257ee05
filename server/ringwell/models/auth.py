"""One-time codes, sessions and their sockets."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, UuidKey, create_profile_foreign_key
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffMember


class CodePurpose(enum.StrEnum):
    SIGN_IN = "sign_in"
    STAFF_SIGN_IN = "staff_sign_in"
    DELETE_ACCOUNT = "delete_account"


class OneTimeCode(Base):
    """The phone and the code are stored as keyed hashes only."""

    __tablename__ = "one_time_code"

    id: Mapped[UuidKey]
    phone_hash: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    is_usable: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]


class CodeFailure(Base):
    """One wrong code. It is separate from the code, so that a new code keeps the count."""

    __tablename__ = "code_failure"

    id: Mapped[UuidKey]
    phone_hash: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class AuthSession(Base):
    """One signed-in phone or console. Deleting the row revokes its tokens."""

    __tablename__ = "auth_session"
    __table_args__ = (CheckConstraint("num_nonnulls(user_id, staff_id) = 1", name="one_account"),)

    id: Mapped[UuidKey]
    user_id: Mapped[uuid.UUID | None] = mapped_column(create_profile_foreign_key(), index=True)
    staff_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("staff_member.id", ondelete="CASCADE"), index=True
    )
    device_name: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    last_active_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    profile: Mapped[Profile | None] = relationship()
    staff_member: Mapped[StaffMember | None] = relationship()


class SocketConnection(Base):
    """An open socket, recorded so that any process can close it when its session ends."""

    __tablename__ = "socket_connection"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("auth_session.id", ondelete="CASCADE"), index=True
    )
