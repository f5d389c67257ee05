"""A medical document that the patient photographed, with the health manager's summary."""

import datetime as dt
import enum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin
from ringwell.models.image import Image


class RecordType(enum.StrEnum):
    LAB = "lab"
    IMAGING = "imaging"
    DISCHARGE = "discharge"
    PRESCRIPTION = "prescription"
    OTHER = "other"


class MedicalRecord(OwnedMixin, Base):
    __tablename__ = "medical_record"
    __table_args__ = (
        Index(None, "user_id", "date", "created_at", "id"),
        Index(
            "ix_medical_record_unsummarized",
            "created_at",
            postgresql_where=text("summarized_at IS NULL"),
        ),
    )

    type: Mapped[RecordType]
    date: Mapped[dt.date]
    title: Mapped[str | None] = mapped_column(EncryptedText)
    staff_summary: Mapped[str | None] = mapped_column(EncryptedText)
    summarized_at: Mapped[dt.datetime | None]
    created_at: Mapped[CreatedAt]

    images: Mapped[list[Image]] = relationship(
        order_by=Image.page_index, lazy="selectin", passive_deletes="all"
    )

    @property
    def image_urls(self) -> list[str]:
        return [image.url for image in self.images]
