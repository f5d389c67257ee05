"""The credits ledger. A database trigger refuses updates and direct deletes."""

import enum
import uuid

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, OwnedMixin


class CreditReason(enum.StrEnum):
    SIGNUP = "signup"
    CONSULT = "consult"
    ORDER = "order"
    REFUND = "refund"


class CreditRefKind(enum.StrEnum):
    CONSULTATION = "consultation"
    ORDER = "order"


class CreditEntry(OwnedMixin, Base):
    __tablename__ = "credit_entry"
    __table_args__ = (
        CheckConstraint("delta <> 0", name="delta_not_zero"),
        # One signup grant per account; one charge and one refund per consultation or order.
        UniqueConstraint("user_id", "reason", "ref_id", postgresql_nulls_not_distinct=True),
        Index(None, "user_id", "at", "id"),
    )

    delta: Mapped[int]
    reason: Mapped[CreditReason]
    description: Mapped[str]
    ref_kind: Mapped[CreditRefKind | None]
    ref_id: Mapped[uuid.UUID | None]
    at: Mapped[CreatedAt]
