"""The life cycle of uploaded images: store, attach, read and delete."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, insert, select
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from ringwell.encryption import decrypt_bytes, encrypt_bytes
from ringwell.errors import ApiError, NotFoundError
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.jobs import enqueue_task, process_rows
from ringwell.models.image import Image, ImageVariant, PendingImageDeletion
from ringwell.services.image_processing import MAX_IMAGE_BYTES, process_image

UNATTACHED_RETENTION = timedelta(days=3)
MAX_NAME_LENGTH = 100


def get_storage_name(image_id: uuid.UUID, variant: ImageVariant) -> str:
    return f"{image_id.hex}-{variant}"


def store_image(user_id: uuid.UUID, upload: FileStorage) -> Image:
    """Validate, convert and store `upload` as an unattached image."""
    processed = process_image(upload.stream.read(MAX_IMAGE_BYTES + 1))
    image = Image(
        user_id=user_id,
        original_name=secure_filename(upload.filename or "")[:MAX_NAME_LENGTH],
        width=processed.width,
        height=processed.height,
    )
    db.session.add(image)
    # The row is committed first, so that the clean-up job finds the files of a failed write.
    db.session.commit()
    for variant, content in (
        (ImageVariant.FULL, processed.full_jpeg),
        (ImageVariant.THUMBNAIL, processed.thumbnail_jpeg),
    ):
        name = get_storage_name(image.id, variant)
        get_gateways().storage.write_file(name, encrypt_bytes(content))
    return image


def attach_images(user_id: uuid.UUID, image_ids: Sequence[uuid.UUID]) -> list[Image]:
    """Claim `user_id`'s unattached images in the caller's transaction, in `image_ids` order."""
    images_by_id = {
        image.id: image
        for image in db.session.scalars(
            select(Image)
            .where(Image.id.in_(image_ids), Image.user_id == user_id, ~Image.is_attached)
            .order_by(Image.id)
            .with_for_update()
        )
    }
    if len(images_by_id) != len(image_ids):
        raise ApiError(422, "image_missing", "We could not find that photo. Please add it again.")
    for image in images_by_id.values():
        image.is_attached = True
    return [images_by_id[image_id] for image_id in image_ids]


def read_image(image_id: uuid.UUID, variant: ImageVariant) -> bytes:
    """Return the JPEG bytes. The caller has authorised the read."""
    if db.session.get(Image, image_id) is None:
        raise NotFoundError
    try:
        return decrypt_bytes(get_gateways().storage.read_file(get_storage_name(image_id, variant)))
    except FileNotFoundError as error:
        raise NotFoundError from error


def delete_images(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows in the caller's transaction, and their files after it commits."""
    image_ids = db.session.scalars(delete(Image).where(*conditions).returning(Image.id)).all()
    if image_ids:
        db.session.execute(
            insert(PendingImageDeletion), [{"image_id": image_id} for image_id in image_ids]
        )
        enqueue_task("delete_image_files")


def delete_user_files(user_id: uuid.UUID) -> None:
    """Delete every file of the account. Call it before deleting the profile, then commit."""
    delete_images(Image.user_id == user_id)


def delete_unattached_images(now: datetime) -> None:
    delete_images(~Image.is_attached, Image.created_at < now - UNATTACHED_RETENTION)
    db.session.commit()


def delete_pending_files() -> None:
    def delete_files(image_id: uuid.UUID) -> None:
        for variant in ImageVariant:
            get_gateways().storage.delete_file(get_storage_name(image_id, variant))
        db.session.execute(delete(PendingImageDeletion).filter_by(image_id=image_id))

    process_rows(db.session.scalars(select(PendingImageDeletion.image_id)), delete_files)
