"""A doctor's prescription, which allows ordering its quantities until it expires."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, joinedload, mapped_column, relationship

from ringwell.clock import get_now
from ringwell.extensions import Base
from ringwell.models.base import EncryptedText, OwnedMixin
from ringwell.models.doctor import Doctor
from ringwell.models.drug import Drug


class PrescriptionStatus(enum.StrEnum):
    VALID = "valid"
    EXPIRED = "expired"
    REVOKED = "revoked"


class PrescriptionItem(Base):
    __tablename__ = "prescription_item"
    __table_args__ = (CheckConstraint("qty > 0", name="qty_positive"),)

    prescription_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("prescription.id", ondelete="CASCADE"), primary_key=True
    )
    drug_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("drug.id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(default=0)
    dose: Mapped[str] = mapped_column(EncryptedText)
    # The number of packs.
    qty: Mapped[int]

    drug: Mapped[Drug] = relationship(lazy="joined", innerjoin=True)


class Prescription(OwnedMixin, Base):
    __tablename__ = "prescription"
    __table_args__ = (Index(None, "user_id", "issued_at", "id"),)

    consultation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("consultation.id", ondelete="CASCADE"), index=True
    )
    doctor_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("doctor.id"))
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    expiry_notified_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    reissued_at: Mapped[datetime | None]

    doctor: Mapped[Doctor] = relationship(lazy="selectin")
    items: Mapped[list[PrescriptionItem]] = relationship(
        lazy="selectin", order_by=PrescriptionItem.line_index, passive_deletes="all"
    )

    @property
    def doctor_name(self) -> str:
        return self.doctor.name

    @property
    def status(self) -> PrescriptionStatus:
        return self.get_status(get_now())

    def get_status(self, now: datetime) -> PrescriptionStatus:
        if self.revoked_at is not None:
            return PrescriptionStatus.REVOKED
        return PrescriptionStatus.VALID if now < self.expires_at else PrescriptionStatus.EXPIRED


# Loads a prescription in one statement. A locking read cannot use these joins.
JOIN_DOCTOR_AND_ITEMS = (
    joinedload(Prescription.doctor, innerjoin=True),
    joinedload(Prescription.items),
)
