"""Requests and files that the care tests share."""

import uuid
from io import BytesIO

from PIL import Image


def encode_image(image_format="JPEG", size=(60, 40), image=None, **options):
    output = BytesIO()
    (image or Image.new("RGB", size, "teal")).save(output, image_format, **options)
    return output.getvalue()


def upload_image(client, content=None, file_name="lab.jpg"):
    content = encode_image() if content is None else content
    return client.post("/images", data={"file": (BytesIO(content), file_name)})


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]


def post_record(client, **fields):
    image_ids = fields.get("imageIds") or [upload_image(client).json["id"]]
    body = {"type": "lab", "date": "2025-03-02", "imageIds": image_ids}
    return client.post("/records", json=body | fields)


def send_message(client, text, **fields):
    return client.post("/manager-messages", json={"id": str(uuid.uuid4()), "text": text} | fields)


def list_messages(client):
    """Return the first page of the chat, oldest first."""
    return client.get("/manager-messages").json["items"][::-1]


def ask_question(client, text, **fields):
    """Send `text` and return the AI's reply."""
    assert send_message(client, text, **fields).status_code == 201
    return list_messages(client)[-1]


def send_staff_reply(manager_client, patient, **fields):
    body = {"text": "How are you now?"} | fields
    return manager_client.post(f"/staff/patients/{patient.id}/messages", json=body)


def list_work_kinds(manager_client):
    return [item["kind"] for item in manager_client.get("/staff/work-queue").json["items"]]
