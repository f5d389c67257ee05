"""Medical records: added and deleted by the patient, summarised by a health manager."""

import datetime as dt
import uuid
from collections.abc import Sequence
from typing import Any, cast

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ringwell.access import get_owned
from ringwell.clock import get_now
from ringwell.errors import InvalidInputError
from ringwell.extensions import db
from ringwell.local_time import get_local_date
from ringwell.models.image import Image
from ringwell.models.medical_record import MedicalRecord, RecordType
from ringwell.models.profile import Profile
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services import images
from ringwell.services.events import emit_to_user
from ringwell.services.notifications import notify_user

EARLIEST_RECORD_DATE = dt.date(1900, 1, 1)


def validate_record_date(record_date: dt.date, time_zone: str) -> None:
    if record_date > get_local_date(get_now(), time_zone):
        raise InvalidInputError({"date": "That date is in the future. Please check it."})
    if record_date < EARLIEST_RECORD_DATE:
        raise InvalidInputError({"date": "That date is too long ago. Please check the year."})


def create_record(
    profile: Profile,
    *,
    type: RecordType,
    date: dt.date,
    image_ids: Sequence[uuid.UUID],
    title: str | None = None,
    id: uuid.UUID | None = None,
) -> MedicalRecord:
    """Create the record, or return the existing one when the request is a repeat of `id`."""
    validate_record_date(date, profile.time_zone)
    record_id = id or uuid.uuid4()
    inserted_id = db.session.scalar(
        insert(MedicalRecord)
        .values(id=record_id, user_id=profile.id, type=type, date=date, title=title or None)
        .on_conflict_do_nothing()
        .returning(MedicalRecord.id)
    )
    if inserted_id is None:
        return get_owned(MedicalRecord, record_id)
    for page_index, image in enumerate(images.attach_images(profile.id, image_ids)):
        image.record_id = record_id
        image.page_index = page_index
    db.session.commit()
    return db.session.get_one(MedicalRecord, record_id)


def list_records(user_id: uuid.UUID, query: dict[str, Any]) -> Page[MedicalRecord]:
    """Return a page of records, latest date first, of `query["type"]` if that is set."""
    statement = select(MedicalRecord).filter_by(user_id=user_id)
    if query["type"] is not None:
        statement = statement.filter_by(type=query["type"])
    sort_columns = (MedicalRecord.date, MedicalRecord.created_at, MedicalRecord.id)
    return fetch_page(statement, cast(PageQuery, query), sort_columns)


def delete_record(record: MedicalRecord) -> None:
    images.delete_images(Image.record_id == record.id)
    db.session.delete(record)
    db.session.commit()


def summarize_record(record: MedicalRecord, summary: str) -> MedicalRecord:
    if summary != record.staff_summary:
        record.staff_summary = summary
        record.summarized_at = get_now()
        emit_to_user(record.user_id, "record:update", {"recordId": str(record.id)})
        notify_user(
            record.user_id,
            kind="record_summary",
            title="Your record has a summary",
            body="Your health manager has read your record. Open Ringwell to see the summary.",
            data={"recordId": str(record.id)},
        )
    db.session.commit()
    return record
