from datetime import timedelta

from ringwell.clock import get_now
from ringwell.extensions import db, mail
from ringwell.services.alert_notifications import notify_alert
from tests.care.helpers import send_message, send_staff_reply
from tests.factories.vitals import AlertFactory
from tests.support.jobs import run_job


def test_red_flag_mails_and_texts_without_health_data(client, settings, gateways, sent_mail):
    send_message(client, "I have chest pain")

    [message] = sent_mail
    assert message.recipients == [settings.care_team_email]
    assert "Urgent chat message from Ruth Adler" in message.body
    assert "chest" not in message.body
    assert gateways.sms.list_texts(settings.on_call_number) == [
        "Ringwell: Urgent chat message from Ruth Adler. Open the work queue."
    ]


def test_burst_of_red_flags_texts_once(client, settings, gateways):
    for text in ("chest pain", "cant breathe"):
        send_message(client, text)

    assert len(gateways.sms.list_texts(settings.on_call_number)) == 1


def test_unanswered_urgent_chat_is_reported_again_after_an_hour(client, settings, gateways):
    send_message(client, "chest pain")

    for _ in range(2):
        run_job("escalate_manager_chats", get_now() + timedelta(minutes=61))

    assert len(gateways.sms.list_texts(settings.on_call_number)) == 2


def test_new_alert_mails_and_texts(patient, settings, gateways, sent_mail):
    notify_alert(AlertFactory(user_id=patient.id), get_now())
    db.session.commit()

    assert [message.subject for message in sent_mail] == ["Ringwell: urgent work"]
    assert gateways.sms.list_texts(settings.on_call_number) == [
        "Ringwell: New alert for Ruth Adler. Open the work queue."
    ]


def test_overdue_reply_is_mailed_once_and_not_texted(client, gateways, sent_mail):
    send_message(client, "My ankles are swollen")

    for _ in range(2):
        run_job("escalate_manager_chats", get_now() + timedelta(days=5))

    assert [message.subject for message in sent_mail] == ["Ringwell: overdue work"]
    assert gateways.sms.messages == []


def test_answered_chat_is_never_overdue(client, manager_client, patient, sent_mail):
    send_message(client, "My ankles are swollen")
    send_staff_reply(manager_client, patient)

    run_job("escalate_manager_chats", get_now() + timedelta(days=5))

    assert sent_mail == []


def test_mail_is_sent_once_after_an_smtp_failure(client, sent_mail, monkeypatch, time_machine):
    def refuse_connection(message):
        raise ConnectionRefusedError

    with monkeypatch.context() as patch:
        patch.setattr(mail, "send", refuse_connection)
        assert send_message(client, "chest pain").status_code == 201

    for _ in range(2):
        time_machine.move_to(get_now() + timedelta(minutes=2))
        run_job("retry_care_team_mail")

    assert len(sent_mail) == 1
