from flask import Response, send_file

from ringwell.access import (
    allow_anonymous,
    get_current_session,
    require_patient,
)
from ringwell.config import get_settings
from ringwell.extensions import limiter
from ringwell.openapi import Blueprint
from ringwell.schemas.privacy import (
    ExportLinkSchema,
)
from ringwell.services import data_export

blueprint = Blueprint("exports", __name__)


@blueprint.post("/me/export")
@require_patient
@limiter.limit(lambda: get_settings().export_rate_limit)
@blueprint.response(200, ExportLinkSchema)
def create_export_link() -> dict[str, str]:
    """Return a short-lived link to a ZIP file of all the account's data."""
    return {"url": data_export.create_export_url(get_current_session())}


@blueprint.get("/exports/<token>")
@allow_anonymous
@limiter.limit(lambda: get_settings().export_rate_limit)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/zip")
def download_export(token: str) -> Response:
    """Download the export that `token` signs."""
    stream = data_export.build_export(data_export.authenticate_export_token(token))
    response = send_file(stream, "application/zip", True, "ringwell-export.zip")
    response.cache_control.no_store = True
    return response
