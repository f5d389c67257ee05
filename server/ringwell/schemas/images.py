from flask_smorest.fields import Upload
from marshmallow import fields

from ringwell.schemas.base import RequestSchema, ResponseSchema


class ImageSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String(metadata={"description": "Signed; valid for 15 to 30 minutes"})
    thumbnail_url = fields.String()
    width = fields.Integer()
    height = fields.Integer()


class ImageUploadSchema(RequestSchema):
    file = Upload(required=True, error_messages={"required": "Please choose a photo."})


class SignatureQuerySchema(RequestSchema):
    expires = fields.Integer(load_default=0)
    signature = fields.String(load_default="")
