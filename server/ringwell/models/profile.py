"""An app account: a patient, a family viewer, or both."""

import enum
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, Index, Text, false, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, OwnedMixin, UuidKey

PRIVACY_NOTICE_VERSION = 1


class Sex(enum.StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"


class DisplayMode(enum.StrEnum):
    STANDARD = "standard"
    LARGE = "large"


class Profile(Base):
    __tablename__ = "profile"
    __table_args__ = (
        CheckConstraint("credit_balance >= 0", name="credit_balance_not_negative"),
        Index(None, "created_at", "id"),
        Index(None, "phone", unique=True, postgresql_where=text("NOT is_phone_released")),
    )

    id: Mapped[UuidKey]
    phone: Mapped[str]
    # True once a new holder of `phone` has started another account.
    is_phone_released: Mapped[bool] = mapped_column(default=False, server_default=false())
    name: Mapped[str | None]
    birth_year: Mapped[int | None]
    sex: Mapped[Sex | None]
    conditions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    allergies: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    display_mode: Mapped[DisplayMode] = mapped_column(default=DisplayMode.STANDARD)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    is_viewer_only: Mapped[bool] = mapped_column(default=False)
    accepted_notice_version: Mapped[int | None]
    credit_balance: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    # The last sign-in or token renewal. Unlike a session row, it outlives the session.
    last_active_at: Mapped[CreatedAt] = mapped_column(server_default=func.now())
    identity_failure_count: Mapped[int] = mapped_column(default=0, server_default="0")
    last_identity_failure_at: Mapped[datetime | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def current_phone(self) -> str | None:
        """The number that reaches this person, or None once it belongs to a new holder."""
        return None if self.is_phone_released else self.phone

    @property
    def display_name(self) -> str:
        """The name to show to other people, also before onboarding."""
        return self.name or f"the number ending in {self.phone[-4:]}"

    @property
    def needs_consent(self) -> bool:
        return self.accepted_notice_version != PRIVACY_NOTICE_VERSION

    @property
    def is_onboarded(self) -> bool:
        return self.name is not None


class Consent(OwnedMixin, Base):
    """One acceptance of one version of the privacy notice."""

    __tablename__ = "consent"
    __table_args__ = (Index(None, "user_id"),)

    notice_version: Mapped[int]
    accepted_at: Mapped[CreatedAt]
