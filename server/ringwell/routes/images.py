import uuid
from typing import Any

from flask import Response, request
from werkzeug.datastructures import FileStorage

from ringwell.access import allow_anonymous, get_current_profile, get_owned, require_patient
from ringwell.config import get_settings
from ringwell.errors import ApiError
from ringwell.extensions import limiter
from ringwell.models.image import Image, ImageVariant
from ringwell.openapi import Blueprint
from ringwell.schemas.images import ImageSchema, ImageUploadSchema, SignatureQuerySchema
from ringwell.services import images
from ringwell.services.image_processing import MAX_IMAGE_BYTES, build_too_large_error
from ringwell.signed_urls import is_valid_signature

# Allows for the multipart boundaries and headers around the file.
MAX_UPLOAD_BYTES = MAX_IMAGE_BYTES + 64 * 1024

blueprint = Blueprint("images", __name__)


@blueprint.before_request
def apply_upload_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES
    if (request.content_length or 0) > MAX_UPLOAD_BYTES:
        raise build_too_large_error()


@blueprint.post("/images")
@require_patient
@limiter.limit(lambda: get_settings().upload_rate_limit)
@blueprint.arguments(ImageUploadSchema, location="files")
@blueprint.response(201, ImageSchema)
def upload_image(files: dict[str, FileStorage]) -> Image:
    """Store a JPEG, PNG, WebP or HEIC photo of at most 15 MB and 50 megapixels."""
    return images.store_image(get_current_profile().id, files["file"])


@blueprint.get("/images/<uuid:image_id>")
@require_patient
@blueprint.response(200, ImageSchema)
def get_image(image_id: uuid.UUID) -> Image:
    """Return the image with new signed URLs."""
    return get_owned(Image, image_id)


@blueprint.get("/images/<uuid:image_id>/<any(full, thumbnail):variant>")
@allow_anonymous
@blueprint.arguments(SignatureQuerySchema, location="query")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def download_image(query: dict[str, Any], image_id: uuid.UUID, variant: str) -> Response:
    """Return the JPEG behind a signed URL."""
    if not is_valid_signature(request.path, **query):
        raise ApiError(403, "link_invalid", "This photo link has expired. Please open it again.")
    return Response(images.read_image(image_id, ImageVariant(variant)), mimetype="image/jpeg")
