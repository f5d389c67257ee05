from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.image import PendingImageDeletion
from ringwell.services.images import delete_user_files
from tests.care.helpers import encode_image, list_stored_files, post_record, upload_image
from tests.support.database import count_rows
from tests.support.jobs import run_job


def download_image(client, url):
    response = client.get(url)
    assert response.mimetype == "image/jpeg"
    return Image.open(BytesIO(response.data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_served_as_jpeg_without_a_token(client, anonymous_client, image_format):
    image = upload_image(client, encode_image(image_format)).json

    assert download_image(anonymous_client, image["url"]).size == (60, 40)


def test_heic_named_jpg_is_converted(client):
    image = upload_image(client, encode_image("HEIF"), "lab.jpg").json

    assert download_image(client, image["url"]).format == "JPEG"


def test_rotated_photo_with_location_is_stored_upright_without_metadata(client):
    source = Image.new("RGB", (60, 40), "white")
    source.paste("black", (0, 0, 30, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40.0, 42.0, 46.0)}
    content = encode_image(image=source, exif=exif, comment="14 Maple Court", xmp=b"<x>home</x>")

    image = upload_image(client, content).json

    for url in (image["url"], image["thumbnailUrl"]):
        stored = download_image(client, url)
        assert stored.size == (40, 60)
        assert stored.convert("L").getpixel((20, 10)) < 20
        assert not {"exif", "xmp", "comment"} & stored.info.keys()


def test_transparent_pixels_become_white(client):
    content = encode_image("PNG", image=Image.new("RGBA", (8, 8), (0, 0, 0, 0)))

    image = upload_image(client, content).json

    assert download_image(client, image["url"]).getpixel((4, 4)) == (255, 255, 255)


def test_large_photo_is_scaled_down(client):
    image = upload_image(client, encode_image(size=(4000, 400))).json

    assert (image["width"], image["height"]) == (3000, 300)
    assert download_image(client, image["thumbnailUrl"]).size == (640, 64)


def truncate_image(image_format):
    content = encode_image(image_format, image=Image.effect_noise((300, 300), 60).convert("RGB"))
    return content[: len(content) * 2 // 3]


@pytest.mark.parametrize(
    ("create_content", "expected_code"),
    [
        pytest.param(lambda: b"%PDF-1.7", "image_unsupported", id="not an image"),
        pytest.param(lambda: b"", "image_unsupported", id="empty"),
        pytest.param(lambda: encode_image("GIF"), "image_unsupported", id="other format"),
        pytest.param(lambda: truncate_image("JPEG"), "image_damaged", id="truncated JPEG"),
        pytest.param(lambda: truncate_image("PNG"), "image_damaged", id="truncated PNG"),
        pytest.param(lambda: truncate_image("WEBP"), "image_damaged", id="truncated WebP"),
        pytest.param(lambda: truncate_image("HEIF"), "image_damaged", id="truncated HEIC"),
        pytest.param(lambda: bytes(15 * 2**20 + 1), "image_too_large", id="one byte too large"),
        pytest.param(lambda: bytes(16 * 2**20), "image_too_large", id="body too large"),
        pytest.param(
            lambda: encode_image("PNG", image=Image.new("1", (7100, 7100))),
            "image_too_many_pixels",
            id="over 50 megapixels",
        ),
    ],
)
def test_bad_file_is_refused_with_its_cause(client, settings, create_content, expected_code):
    response = upload_image(client, create_content())

    assert response.json["code"] == expected_code
    assert list_stored_files(settings) == []


def test_upload_without_a_file_is_refused(client):
    assert client.post("/images").json["message"] == "Please choose a photo."


def test_files_are_encrypted_under_generated_names(client, settings):
    upload_image(client, file_name="../../ruth adler lab.jpg")

    paths = list_stored_files(settings)
    assert len(paths) == 2
    assert not any(b"JFIF" in path.read_bytes() or "ruth" in path.name for path in paths)


def test_expired_url_is_refused(client, time_machine):
    url = upload_image(client).json["url"]

    time_machine.move_to(get_now() + timedelta(minutes=31))

    assert client.get(url).status_code == 403


@pytest.mark.parametrize(
    "alter_url",
    [
        pytest.param(lambda url: url.replace("expires=", "expires=9"), id="expiry"),
        pytest.param(lambda url: url.replace("/full", "/thumbnail"), id="variant"),
        pytest.param(lambda url: url + "é", id="signature"),
        pytest.param(lambda url: url.partition("?")[0], id="no signature"),
    ],
)
def test_altered_url_is_refused(client, alter_url):
    assert client.get(alter_url(upload_image(client).json["url"])).status_code == 403


def test_signature_does_not_open_another_image(client):
    first, second = upload_image(client).json, upload_image(client).json

    assert client.get(first["url"].replace(first["id"], second["id"])).status_code == 403


def test_clean_up_deletes_only_old_unattached_images(client, settings):
    attached_id = post_record(client).json["images"][0]["id"]
    unattached_id = upload_image(client).json["id"]

    run_job("clean_up_images", get_now() + timedelta(days=4))

    assert client.get(f"/images/{attached_id}").status_code == 200
    assert client.get(f"/images/{unattached_id}").status_code == 404
    assert len(list_stored_files(settings)) == 2


def test_job_deletes_files_after_a_failed_deletion(
    client, patient, settings, gateways, monkeypatch, suppressed_errors
):
    post_record(client)

    def raise_disk_error(name):
        raise OSError

    with monkeypatch.context() as patch:
        patch.setattr(gateways.storage, "delete_file", raise_disk_error)
        delete_user_files(patient.id)
        db.session.commit()
    assert count_rows(PendingImageDeletion) == 1
    assert suppressed_errors.pop().args == ("job_row_failed",)

    run_job("clean_up_images")

    assert list_stored_files(settings) == []
