import uuid
from functools import partial

import pytest
from sqlalchemy import text

from ringwell.extensions import db
from ringwell.models.manager_chat import ManagerMessage
from tests.care.helpers import list_messages, send_message, send_staff_reply, upload_image
from tests.factories.accounts import ProfileFactory
from tests.factories.vitals import AlertFactory
from tests.support.clients import connect_socket, create_client, list_events
from tests.support.database import count_rows, record_statements
from tests.support.jobs import run_concurrently


def test_resent_message_is_stored_and_answered_once(client):
    message_id = str(uuid.uuid4())

    responses = [send_message(client, "Hello", id=message_id) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert [message["sender"] for message in list_messages(client)] == ["patient", "ai"]


def test_concurrent_resends_store_one_message(patient):
    send = partial(send_message, text="Hello", id=str(uuid.uuid4()))

    responses = run_concurrently([partial(send, create_client(patient)) for _ in range(4)])

    assert {response.status_code for response in responses} == {201}
    assert count_rows(ManagerMessage) == 2


def test_id_of_another_patients_message_reveals_nothing(client):
    other_message = send_message(create_client(ProfileFactory()), "Private").json

    response = send_message(client, "Hello", id=other_message["id"])

    assert response.status_code == 409
    assert "Private" not in response.text


@pytest.mark.parametrize(
    ("message_text", "expected_cause"),
    [("", "write a message"), (" \n ", "write a message"), ("a" * 2001, "too long")],
)
def test_empty_or_overlong_message_is_refused(client, message_text, expected_cause):
    response = send_message(client, message_text)

    assert response.status_code == 422
    assert expected_cause in response.json["message"]


def test_photo_needs_no_text(client):
    image_id = upload_image(client).json["id"]

    message = send_message(client, "", imageId=image_id).json

    assert client.get(message["imageUrl"]).mimetype == "image/jpeg"


def test_another_patients_alert_cannot_be_attached(client):
    alert = AlertFactory(user_id=ProfileFactory().id)

    assert send_message(client, "Why?", alertId=str(alert.id)).status_code == 404


def test_text_is_encrypted_at_rest(client):
    send_message(client, "My ankles are swollen")

    stored_texts = db.session.scalars(text("SELECT text FROM manager_message")).all()

    assert stored_texts
    assert not any(b"swollen" in stored_text for stored_text in stored_texts)


def test_staff_reply_arrives_live_with_its_role(client, manager_client, patient):
    socket = connect_socket(client.token)

    send_staff_reply(manager_client, patient)

    [event] = list_events(socket, "message:new")
    assert event["threadPath"] == "/manager-messages"
    assert event["message"]["staffMember"] == {"name": "Grace Whitfield", "role": "manager"}


def test_read_marker_leaves_later_messages_unread(client, manager_client, patient):
    first_id = send_staff_reply(manager_client, patient).json["id"]
    send_staff_reply(manager_client, patient)
    assert client.get("/manager-chat").json["unreadCount"] == 2

    client.post("/manager-chat/read", json={"messageId": first_id})

    assert client.get("/home").json["unreadMessageCount"] == 1


def test_pages_keep_the_order_of_messages_sent_in_the_same_instant(client, time_machine):
    time_machine.move_to(client.get("/me").json["createdAt"], tick=False)
    for number in range(3):
        send_message(client, f"Note {number}")

    first_page = client.get("/manager-messages?limit=3").json
    second_page = client.get(f"/manager-messages?limit=3&cursor={first_page['nextCursor']}").json

    messages = first_page["items"] + second_page["items"]
    assert [message["text"] for message in messages[1::2]] == ["Note 2", "Note 1", "Note 0"]
    assert second_page["nextCursor"] is None


def test_list_statement_count_does_not_depend_on_the_message_count(client, manager_client, patient):
    statement_counts = []
    for round_count in (1, 5):
        for _ in range(round_count):
            send_message(client, "", imageId=upload_image(client).json["id"])
            send_staff_reply(manager_client, patient)
        with record_statements() as statements:
            client.get("/manager-messages")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
