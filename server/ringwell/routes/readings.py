from flask import request

from ringwell.access import get_current_profile, require_patient
from ringwell.clock import get_now
from ringwell.openapi import Blueprint
from ringwell.schemas.readings import UploadResultSchema, build_batch_json_schema, decode_batch
from ringwell.services import readings

blueprint = Blueprint("readings", __name__)

REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": build_batch_json_schema()}},
}


@blueprint.post("/readings")
@require_patient
@blueprint.doc(requestBody=REQUEST_BODY)
@blueprint.response(200, UploadResultSchema)
def upload_readings() -> readings.UploadResult:
    """Store a batch and apply the alert rules. Duplicates are ignored, so a resend is harmless."""
    batch = decode_batch(request.get_data())
    return readings.store_batch(get_current_profile().id, batch, get_now())
