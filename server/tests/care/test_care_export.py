import json
from io import BytesIO
from zipfile import ZipFile

from ringwell.services.export_archive import ExportArchive
from ringwell.services.exports.care import write_export
from tests.care.helpers import post_record, send_message


def test_export_holds_the_chat_the_records_and_their_photos(client, patient):
    send_message(client, "My ankles are swollen")
    image_id = post_record(client).json["images"][0]["id"]

    with ZipFile(BytesIO(), "w") as zip_file:
        write_export(ExportArchive(zip_file), patient)

        assert json.loads(zip_file.read("manager-chat.json"))[0]["text"] == "My ankles are swollen"
        assert json.loads(zip_file.read("records.json"))[0]["images"] == [
            {"id": image_id, "width": 60, "height": 40}
        ]
        assert zip_file.read(f"photos/{image_id}-lab.jpg").startswith(b"\xff\xd8")
