"""Validation of an uploaded image and its conversion to upright JPEG without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from ringwell.errors import ApiError

register_heif_opener()

MAX_IMAGE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# 3,000 pixels keep the small print of a photographed page readable.
FULL_SIZE = (3000, 3000)
THUMBNAIL_SIZE = (640, 640)
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ProcessedImage:
    full_jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


def process_image(content: bytes) -> ProcessedImage:
    """Convert `content`, typed by its bytes. Raises ApiError with the cause of a refusal."""
    if len(content) > MAX_IMAGE_BYTES:
        raise build_too_large_error()
    try:
        image = _decode_image(content)
    except UnidentifiedImageError as error:
        raise ApiError(
            422,
            "image_unsupported",
            "This file is not a photo we can read. Please take a new photo or choose another.",
        ) from error
    except Image.DecompressionBombError as error:
        raise ApiError(
            422,
            "image_too_many_pixels",
            "This photo has more than 50 megapixels. Please choose a smaller one.",
        ) from error
    # The decoders report truncated or corrupt data with any of these types.
    except (OSError, EOFError, ValueError, SyntaxError, RuntimeError) as error:
        raise ApiError(
            422,
            "image_damaged",
            "This photo is damaged or incomplete. Please take or choose it again.",
        ) from error
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return ProcessedImage(
        full_jpeg=_encode_jpeg(image),
        thumbnail_jpeg=_encode_jpeg(thumbnail),
        width=image.width,
        height=image.height,
    )


def build_too_large_error() -> ApiError:
    return ApiError(
        413, "image_too_large", "This photo is larger than 15 MB. Please choose a smaller one."
    )


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far, so this refusal allocates no pixel buffer.
        pixel_count = source.width * source.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"pixel_count {pixel_count} > {MAX_PIXEL_COUNT}")
        source.thumbnail(FULL_SIZE)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image inherits no EXIF, XMP or comment, and gives transparent pixels a white background.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    return flattened


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
