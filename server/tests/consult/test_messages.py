import uuid
from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.extensions import db
from tests.factories.accounts import ProfileFactory
from tests.factories.care import ImageFactory
from tests.support.clients import connect_socket, list_events
from tests.support.jobs import run_job


def send_message(client, consultation, **fields):
    body = {"id": str(uuid.uuid4()), "text": "Thank you", **fields}
    return client.post(f"/consultations/{consultation.id}/messages", json=body)


def send_reply(doctor_client, consultation):
    path = f"/staff/consultations/{consultation.id}/messages"
    return doctor_client.post(path, json={"text": "How is your blood pressure?"})


def run_unread_job(minutes_later):
    run_job("announce_unread_consultations", get_now() + timedelta(minutes=minutes_later))


def test_first_reply_makes_the_consultation_active(doctor_client, create_consultation):
    consultation = create_consultation("waiting")

    send_reply(doctor_client, consultation)

    assert consultation.state == "active"


def test_patients_message_leaves_the_consultation_waiting(client, create_consultation):
    consultation = create_consultation("waiting")

    assert send_message(client, consultation).status_code == 201
    assert consultation.state == "waiting"


def test_reply_reaches_the_patients_socket(client, doctor_client, create_consultation):
    consultation = create_consultation("waiting")
    socket = connect_socket(client.token)

    reply = send_reply(doctor_client, consultation).json

    thread_path = f"/consultations/{consultation.id}/messages"
    assert list_events(socket, "message:new") == [{"threadPath": thread_path, "message": reply}]


def test_resent_message_is_stored_once_even_after_closing(client, create_consultation):
    consultation = create_consultation("active")
    message = send_message(client, consultation).json
    client.post(f"/consultations/{consultation.id}/close")

    assert send_message(client, consultation, id=message["id"]).json == message
    assert client.get(f"/consultations/{consultation.id}/messages").json["items"] == [message]


@pytest.mark.parametrize("state", ["unpaid", "closed", "cancelled", "refunded"])
def test_chat_is_read_only_unless_open(client, create_consultation, state):
    assert send_message(client, create_consultation(state)).json["code"] == f"consultation_{state}"


def test_message_carries_the_patients_photo(client, patient, create_consultation):
    image_id = str(ImageFactory(user_id=patient.id).id)

    message = send_message(client, create_consultation("active"), text="", imageId=image_id).json

    assert message["image"]["id"] == image_id


def test_another_persons_photo_is_refused(client, create_consultation):
    image_id = str(ImageFactory(user_id=ProfileFactory().id).id)

    assert send_message(client, create_consultation("active"), imageId=image_id).status_code == 422


def test_red_flag_message_shows_advice_until_the_doctor_replies(
    client, doctor_client, create_consultation
):
    consultation = create_consultation("active")
    path = f"/consultations/{consultation.id}"
    send_message(client, consultation, text="I can't breathe")
    assert "911" in client.get(path).json["emergencyAdvice"]

    send_reply(doctor_client, consultation)

    assert client.get(path).json["emergencyAdvice"] is None


def test_unread_replies_are_announced_by_one_sms_after_30_minutes(
    patient, doctor_client, create_consultation, gateways
):
    consultation = create_consultation("waiting")
    send_reply(doctor_client, consultation)
    send_reply(doctor_client, consultation)
    run_unread_job(minutes_later=29)
    assert gateways.sms.list_texts(patient.phone) == []

    run_unread_job(minutes_later=30)
    run_unread_job(minutes_later=31)

    (text,) = gateways.sms.list_texts(patient.phone)
    assert "Dr. Ada Okafor" in text
    assert "blood pressure" not in text


def test_reply_is_not_announced_to_a_released_number(
    patient, doctor_client, create_consultation, gateways
):
    send_reply(doctor_client, create_consultation("waiting"))
    patient.is_phone_released = True
    db.session.commit()

    run_unread_job(minutes_later=30)

    assert gateways.sms.list_texts(patient.phone) == []


def test_read_reply_is_not_announced(client, patient, doctor_client, create_consultation, gateways):
    consultation = create_consultation("waiting")
    send_reply(doctor_client, consultation)
    client.post(f"/consultations/{consultation.id}/read")

    run_unread_job(minutes_later=30)

    assert gateways.sms.list_texts(patient.phone) == []
