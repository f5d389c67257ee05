from pathlib import PurePath
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import undefer

from ringwell.extensions import db
from ringwell.models.follow_up import FollowUp
from ringwell.models.image import Image, ImageVariant
from ringwell.models.manager_chat import ManagerMessage
from ringwell.models.medical_record import MedicalRecord
from ringwell.models.profile import Profile
from ringwell.schemas.follow_ups import FollowUpSchema
from ringwell.schemas.manager_chat import ManagerMessageSchema
from ringwell.schemas.records import MedicalRecordSchema
from ringwell.services.export_archive import ExportArchive
from ringwell.services.images import read_image


def _exclude_urls(field_name: str) -> list[str]:
    # Signed URLs expire. Each file name under photos/ starts with the image's id instead.
    return [f"{field_name}.url", f"{field_name}.thumbnail_url"]


def write_export(archive: ExportArchive, profile: Profile) -> None:
    def list_rows(model: Any, sort_column: Any) -> Any:
        return db.session.scalars(select(model).filter_by(user_id=profile.id).order_by(sort_column))

    message_schema = ManagerMessageSchema(many=True, exclude=["image_url", *_exclude_urls("image")])
    archive.add_json(
        "manager-chat.json", message_schema.dump(list_rows(ManagerMessage, ManagerMessage.at))
    )
    record_schema = MedicalRecordSchema(many=True, exclude=["image_urls", *_exclude_urls("images")])
    archive.add_json(
        "records.json", record_schema.dump(list_rows(MedicalRecord, MedicalRecord.date))
    )
    archive.add_json(
        "follow-ups.json", FollowUpSchema(many=True).dump(list_rows(FollowUp, FollowUp.due_at))
    )

    images = db.session.scalars(
        select(Image)
        .options(undefer(Image.original_name))
        .filter_by(user_id=profile.id, is_attached=True)
    )
    for image in images.all():
        path = f"photos/{image.id}-{PurePath(image.original_name).stem or 'photo'}.jpg"
        archive.add_image(path, read_image(image.id, ImageVariant.FULL))
