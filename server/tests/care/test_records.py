import uuid
from datetime import UTC, datetime

import pytest

from ringwell.models.medical_record import MedicalRecord
from ringwell.models.notification import Notification
from tests.care.helpers import list_stored_files, list_work_kinds, post_record, upload_image
from tests.factories.accounts import ProfileFactory
from tests.factories.care import ImageFactory, MedicalRecordFactory
from tests.support.clients import create_client
from tests.support.database import count_rows, count_statements


def test_record_keeps_the_order_of_its_photos(client):
    image_ids = [upload_image(client).json["id"] for _ in range(3)][::-1]

    record = post_record(client, imageIds=image_ids, title=" Blood test ").json

    assert [image["id"] for image in record["images"]] == image_ids
    assert (record["title"], record["staffSummary"]) == ("Blood test", None)


def test_repeated_request_returns_the_first_record(client):
    fields = {"id": str(uuid.uuid4()), "imageIds": [upload_image(client).json["id"]]}

    responses = [post_record(client, **fields) for _ in range(2)]

    assert [response.json["id"] for response in responses] == [fields["id"]] * 2
    assert count_rows(MedicalRecord) == 1


@pytest.mark.parametrize(("time_zone", "expected_status"), [("Asia/Tokyo", 201), ("UTC", 422)])
def test_future_date_is_judged_in_the_patients_zone(app, time_machine, time_zone, expected_status):
    time_machine.move_to(datetime(2026, 3, 1, 20, tzinfo=UTC))
    client = create_client(ProfileFactory(time_zone=time_zone))

    assert post_record(client, date="2026-03-02").status_code == expected_status


def test_refused_record_leaves_its_photos_usable(client):
    image_ids = [upload_image(client).json["id"]]

    refusal = post_record(client, date="2999-01-01", imageIds=image_ids).json

    assert "future" in refusal["details"]["fields"]["date"]
    assert post_record(client, imageIds=image_ids).status_code == 201


def test_record_needs_a_photo(client):
    body = {"type": "lab", "date": "2025-03-02", "imageIds": []}

    assert client.post("/records", json=body).json["message"] == "Please add from 1 to 10 photos."


def test_another_patients_image_cannot_be_attached(client):
    image = ImageFactory(user_id=ProfileFactory().id)

    assert post_record(client, imageIds=[str(image.id)]).json["code"] == "image_missing"
    assert count_rows(MedicalRecord) == 0


def test_list_is_ordered_by_date_and_filtered_by_type(client):
    for record_type, date in [
        ("lab", "2025-01-01"),
        ("other", "2025-02-01"),
        ("lab", "2025-03-01"),
    ]:
        post_record(client, type=record_type, date=date)

    records = client.get("/records?type=lab").json["items"]

    assert [record["date"] for record in records] == ["2025-03-01", "2025-01-01"]


def test_list_statement_count_does_not_grow(client, patient):
    MedicalRecordFactory(user_id=patient.id)
    initial_count = count_statements(client, "/records")

    MedicalRecordFactory.create_batch(25, user_id=patient.id)

    assert count_statements(client, "/records") == initial_count


def test_deleting_a_record_removes_its_files_and_ends_its_urls(client, settings):
    record = post_record(client).json

    assert client.delete(f"/records/{record['id']}").status_code == 204

    assert list_stored_files(settings) == []
    assert client.get(record["imageUrls"][0]).status_code == 404


def put_summary(manager_client, record_id):
    manager_client.put(f"/staff/records/{record_id}/summary", json={"summary": "All filed."})


def test_patient_reads_the_managers_summary(client, manager_client):
    record_id = post_record(client).json["id"]

    put_summary(manager_client, record_id)

    assert client.get(f"/records/{record_id}").json["staffSummary"] == "All filed."


def test_repeated_summary_notifies_once(client, manager_client):
    record_id = post_record(client).json["id"]

    for _ in range(2):
        put_summary(manager_client, record_id)

    assert count_rows(Notification, kind="record_summary") == 1


def test_summary_removes_the_record_from_the_work_queue(client, manager_client):
    record_id = post_record(client).json["id"]
    assert list_work_kinds(manager_client) == ["unsummarized_record"]

    put_summary(manager_client, record_id)

    assert list_work_kinds(manager_client) == []
