import uuid

import pytest

from tests.factories.accounts import ShareGrantFactory
from tests.support.clients import create_client


@pytest.fixture
def send_message(patient):
    viewer_client = create_client(ShareGrantFactory(owner=patient).viewer)
    path = f"/shared-patients/{patient.id}/encouragements"
    return lambda text, **body: viewer_client.post(path, json={"text": text, **body})


def test_patient_reads_the_message_with_its_sender(client, send_message):
    send_message("Proud of you!")

    [message] = client.get("/encouragements").json["items"]
    assert (message["senderName"], message["text"]) == ("Anna Adler", "Proud of you!")


def test_newest_message_is_on_home(client, send_message):
    send_message("Proud of you!")
    send_message("Call me when you can")

    assert client.get("/home").json["encouragement"]["text"] == "Call me when you can"


def test_resend_notifies_once(client, send_message):
    message_id = str(uuid.uuid4())

    send_message("Proud of you!", id=message_id)
    send_message("Proud of you!", id=message_id)

    assert len(client.get("/notifications").json["items"]) == 1


@pytest.mark.parametrize("text", ["  ", "x" * 141])
def test_empty_or_overlong_message_is_refused(send_message, text):
    assert send_message(text).status_code == 422


def test_messages_are_rate_limited(send_message, settings):
    settings.encouragement_rate_limit = "1 per hour"
    send_message("Proud of you!")

    assert send_message("Proud of you!").status_code == 429
