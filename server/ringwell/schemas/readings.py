"""The upload body uses msgspec, since marshmallow alone would take as long as the INSERT."""

import uuid
from datetime import datetime
from typing import Annotated, Any

import msgspec
from marshmallow import fields

from ringwell.errors import ApiError
from ringwell.models.reading import ReadingKind, SleepStage
from ringwell.schemas.alerts import AlertSchema
from ringwell.schemas.base import ResponseSchema

MAX_BATCH_SIZE = 500

Timestamp = Annotated[datetime, msgspec.Meta(tz=True)]


class UploadedReading(msgspec.Struct, rename="camel"):
    kind: ReadingKind
    value: float
    start_at: Timestamp
    end_at: Timestamp
    sleep_stage: SleepStage | None = None
    is_active: bool | None = None


class ReadingBatch(msgspec.Struct, rename="camel"):
    device_id: uuid.UUID
    readings: Annotated[list[UploadedReading], msgspec.Meta(max_length=MAX_BATCH_SIZE)]
    battery: Annotated[int, msgspec.Meta(ge=0, le=100)] | None = None


class UploadResultSchema(ResponseSchema):
    stored_count = fields.Integer()
    duplicate_count = fields.Integer()
    dropped_count = fields.Integer()
    alerts = fields.Nested(
        AlertSchema, many=True, metadata={"description": "The alerts that this batch notified"}
    )


batch_decoder = msgspec.json.Decoder(ReadingBatch)


def decode_batch(body: bytes) -> ReadingBatch:
    try:
        return batch_decoder.decode(body)
    except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
        raise ApiError(
            422,
            "invalid_input",
            f"We could not read these readings. Send at most {MAX_BATCH_SIZE} at a time, "
            "each with a known kind and a time zone offset.",
            {"reason": str(error)},
        ) from error


def build_batch_json_schema() -> Any:
    """Return the JSON Schema of `ReadingBatch` with its references inlined."""
    (root,), components = msgspec.json.schema_components([ReadingBatch], ref_template="{name}")

    def inline_references(node: Any) -> Any:
        if isinstance(node, list):
            return [inline_references(item) for item in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(components[node["$ref"]])
        return {key: inline_references(value) for key, value in node.items()}

    return inline_references(root)
