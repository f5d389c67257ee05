"""A paid conversation between a patient and one doctor."""

import enum
import uuid
from datetime import datetime, timedelta

from sqlalchemy import Column, ForeignKey, Index, Table, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin
from ringwell.models.doctor import Doctor
from ringwell.models.image import Image
from ringwell.models.medical_record import MedicalRecord
from ringwell.models.prescription import Prescription
from ringwell.models.profile import Profile

REPLY_TIMEOUT = timedelta(hours=24)


class ConsultationState(enum.StrEnum):
    UNPAID = "unpaid"
    WAITING = "waiting"
    ACTIVE = "active"
    CLOSED = "closed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


# The states in which the chat accepts messages.
OPEN_STATES = (ConsultationState.WAITING, ConsultationState.ACTIVE)

consultation_record = Table(
    "consultation_record",
    Base.metadata,
    Column("consultation_id", ForeignKey("consultation.id", ondelete="CASCADE"), primary_key=True),
    Column("record_id", ForeignKey(MedicalRecord.id, ondelete="CASCADE"), primary_key=True),
    Index(None, "record_id"),
)


class Consultation(OwnedMixin, Base):
    __tablename__ = "consultation"
    __table_args__ = (
        Index(None, "user_id", "opened_at", "id"),
        Index(None, "doctor_id", "state", "opened_at", "id"),
        Index("ix_consultation_waiting", "paid_at", postgresql_where=text("state = 'waiting'")),
        Index(
            "ix_consultation_unannounced",
            "unread_since",
            postgresql_where=text("unread_since IS NOT NULL AND NOT is_unread_announced"),
        ),
    )

    doctor_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("doctor.id"))
    complaint: Mapped[str] = mapped_column(EncryptedText)
    include_health_summary: Mapped[bool] = mapped_column(default=True)
    # The `RedFlag` in what the patient has written since the doctor's last reply.
    red_flag: Mapped[str | None] = mapped_column()
    is_routine: Mapped[bool] = column_property(red_flag.is_(None))
    needs_reply: Mapped[bool] = mapped_column(default=True)
    fee: Mapped[int]
    credits_used: Mapped[int] = mapped_column(default=0)
    # Not a foreign key, because `payment` references this table.
    payment_id: Mapped[uuid.UUID | None]
    state: Mapped[ConsultationState] = mapped_column(default=ConsultationState.UNPAID)
    opened_at: Mapped[CreatedAt]
    paid_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    last_reply_at: Mapped[datetime | None]
    # The time of the oldest reply or prescription that the patient has not seen.
    unread_since: Mapped[datetime | None]
    is_unread_announced: Mapped[bool] = mapped_column(default=False)

    patient: Mapped[Profile] = relationship()
    doctor: Mapped[Doctor] = relationship(lazy="joined", innerjoin=True)
    records: Mapped[list[MedicalRecord]] = relationship(secondary=consultation_record)
    prescriptions: Mapped[list[Prescription]] = relationship(
        order_by=Prescription.issued_at.desc(), viewonly=True
    )

    @property
    def is_open(self) -> bool:
        return self.state in OPEN_STATES

    @property
    def is_urgent(self) -> bool:
        return self.red_flag is not None

    @property
    def has_unread(self) -> bool:
        return self.unread_since is not None

    @property
    def record_ids(self) -> list[uuid.UUID]:
        return [record.id for record in self.records]

    @property
    def refund_due_at(self) -> datetime | None:
        if self.state is ConsultationState.WAITING and self.paid_at is not None:
            return self.paid_at + REPLY_TIMEOUT
        return None


class ConsultSender(enum.StrEnum):
    PATIENT = "patient"
    DOCTOR = "doctor"


class ConsultMessage(Base):
    __tablename__ = "consult_message"
    __table_args__ = (Index(None, "consultation_id", "at", "id"),)

    # The sender chooses `id`, so it is unique only within its consultation.
    consultation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("consultation.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    sender: Mapped[ConsultSender]
    text: Mapped[str] = mapped_column(EncryptedText)
    image_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("image.id", ondelete="SET NULL"), index=True
    )
    at: Mapped[datetime]

    image: Mapped[Image | None] = relationship(lazy="joined")
