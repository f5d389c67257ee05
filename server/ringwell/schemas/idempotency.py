from marshmallow import fields, validate

from ringwell.schemas.base import RequestSchema


class IdempotencyHeaderSchema(RequestSchema):
    idempotency_key = fields.String(
        data_key="Idempotency-Key",
        load_default=None,
        validate=validate.Regexp(
            r"^[!-~]{1,128}$", error="The Idempotency-Key must be 1 to 128 printable characters."
        ),
        metadata={"description": "A repeat with the same key returns the first result"},
    )
