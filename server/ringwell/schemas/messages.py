"""The message shape that the manager chat and consultations share."""

from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText
from ringwell.schemas.images import ImageSchema

MAX_MESSAGE_LENGTH = 2000


class MessageInputSchema(RequestSchema):
    id = fields.UUID(
        required=True, metadata={"description": "Chosen by the client, so a resend is harmless"}
    )
    text = CleanText(
        max_length=MAX_MESSAGE_LENGTH, allow_empty=True, is_multiline=True, load_default=""
    )
    image_id = fields.UUID(load_default=None)

    @validates_schema
    def validate_content(self, data: dict[str, Any], **_: Any) -> None:
        if not data["text"] and data["image_id"] is None:
            raise ValidationError("Please write a message or add a photo.", "text")


class MessageSchema(ResponseSchema):
    """Subclasses add `sender`, whose value for the patient's own messages is "patient"."""

    id = fields.UUID()
    text = fields.String()
    image = fields.Nested(ImageSchema, allow_none=True)
    image_url = fields.String(attribute="image.url", allow_none=True, dump_default=None)
    at = fields.DateTime()
