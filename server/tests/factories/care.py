from datetime import date

import factory

from ringwell.models.image import Image
from ringwell.models.medical_record import MedicalRecord, RecordType
from tests.factories.base import BaseFactory


class ImageFactory(BaseFactory):
    """An unattached image row without files. Pass `user_id`."""

    class Meta:
        model = Image

    original_name = "photo.jpg"
    width = 800
    height = 600


class MedicalRecordFactory(BaseFactory):
    """A record with one image row. Pass `user_id`."""

    class Meta:
        model = MedicalRecord

    type = RecordType.LAB
    date = date(2026, 3, 2)
    images = factory.LazyAttribute(
        lambda record: [ImageFactory.build(user_id=record.user_id, is_attached=True, page_index=0)]
    )
