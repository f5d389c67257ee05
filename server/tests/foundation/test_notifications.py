from datetime import timedelta

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.services.notifications import notify_user
from tests.support.clients import connect_socket, create_client, list_events


def send_notification(patient):
    notify_user(patient.id, kind="report", title="Your report", body="Open Ringwell to read it.")
    db.session.commit()


def test_socket_and_list_carry_the_same_notification(client, patient):
    socket = connect_socket(client.token)

    send_notification(patient)

    [event] = list_events(socket, "notification:new")
    assert client.get("/notifications").json["items"] == [event]


def test_new_phone_is_not_shown_earlier_notifications(patient):
    send_notification(patient)

    assert create_client(patient).get("/notifications").json["items"] == []


def test_notification_is_not_listed_after_three_days(client, patient, time_machine):
    send_notification(patient)
    time_machine.move_to(get_now() + timedelta(days=3, seconds=1))

    assert client.get("/notifications").json["items"] == []
