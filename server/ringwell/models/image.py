"""Uploaded photos. The encrypted JPEG files are in the storage gateway."""

import enum
import uuid
from functools import cached_property

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin
from ringwell.signed_urls import create_signed_url


class ImageVariant(enum.StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class Image(OwnedMixin, Base):
    __tablename__ = "image"
    __table_args__ = (
        Index(None, "user_id"),
        Index("ix_image_unattached", "created_at", postgresql_where=text("NOT is_attached")),
    )

    # The sanitised name of the upload. Only the data export uses it.
    original_name: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    width: Mapped[int]
    height: Mapped[int]
    # An image belongs to one record or one message. An unattached one is deleted by a job.
    is_attached: Mapped[bool] = mapped_column(default=False)
    record_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("medical_record.id", ondelete="CASCADE"), index=True
    )
    page_index: Mapped[int | None]
    created_at: Mapped[CreatedAt]

    # Cached, since a response holds it twice. An instance lives for one request.
    @cached_property
    def url(self) -> str:
        return create_signed_url(f"/images/{self.id}/{ImageVariant.FULL}")

    @property
    def thumbnail_url(self) -> str:
        return create_signed_url(f"/images/{self.id}/{ImageVariant.THUMBNAIL}")


class PendingImageDeletion(Base):
    """The id of a deleted image, kept until its files are gone."""

    __tablename__ = "pending_image_deletion"

    image_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
