from datetime import UTC, datetime, timedelta

import pytest

from ringwell.clock import get_now
from ringwell.models.alert import AlertKind, AlertState
from ringwell.models.reading import ReadingKind, SleepStage
from ringwell.services import manager_chat
from ringwell.services.ai_text import DISCLAIMER
from tests.care.helpers import (
    ask_question,
    list_messages,
    list_work_kinds,
    send_message,
    send_staff_reply,
    upload_image,
)
from tests.factories.vitals import AlertFactory, DeviceFactory, ReadingFactory
from tests.support.jobs import run_job

# A Tuesday, at 9:00 in the care team's zone.
NOW = datetime(2026, 3, 3, 14, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
def ring(patient):
    return DeviceFactory(user_id=patient.id, last_sync_at=NOW, last_reading_at=NOW, battery=15)


def test_sleep_is_answered_from_last_night_with_the_disclaimer(client, manager_client, ring):
    start_at = NOW - timedelta(hours=15)
    ReadingFactory(
        device=ring,
        kind=ReadingKind.SLEEP,
        sleep_stage=SleepStage.LIGHT,
        value=422,
        start_at=start_at,
        end_at=start_at + timedelta(minutes=422),
    )

    reply = ask_question(client, "how did i sleep")

    expected = "You slept 7 hours 2 minutes last night, between 11:00 pm and 6:02 am."
    assert (reply["sender"], reply["text"]) == ("ai", f"{expected}\n\n{DISCLAIMER}")
    assert list_work_kinds(manager_client) == []


def test_ring_question_gives_the_sync_time_and_the_battery(client, ring):
    reply_text = ask_question(client, "is my ring syncing?")["text"]

    assert "last synced today at 2:00 pm" in reply_text
    assert "15%, so please charge it" in reply_text


def test_reading_from_before_today_is_not_called_in_range(client, ring):
    ReadingFactory(device=ring, start_at=NOW - timedelta(days=1))

    reply_text = ask_question(client, "Is my heart rate ok?")["text"]

    assert "72 beats a minute, yesterday at 2:00 pm" in reply_text
    assert "within" not in reply_text


def test_attached_alert_is_explained_and_handed_to_staff(client, manager_client, patient, ring):
    alert = AlertFactory(user_id=patient.id, at=NOW - timedelta(hours=11))
    ReadingFactory(device=ring, kind=ReadingKind.SPO2, value=96)

    reply_text = ask_question(client, "Why did I get this alert?", alertId=str(alert.id))["text"]

    assert "starting today at 3:00 am. The lowest reading was 87%" in reply_text
    assert "latest reading was 96%" in reply_text
    assert "pending_reply" in list_work_kinds(manager_client)


def test_withdrawn_alert_is_explained_without_its_value(client, patient):
    alert = AlertFactory(user_id=patient.id, kind=AlertKind.BP_HIGH, value=231, withdrawn_at=NOW)

    reply_text = ask_question(client, "Why did I get this alert?", alertId=str(alert.id))["text"]

    assert "no longer applies" in reply_text
    assert "231" not in reply_text


@pytest.mark.parametrize("kind", AlertKind)
def test_explanation_of_each_alert_kind_passes_the_filter(client, patient, kind):
    AlertFactory(user_id=patient.id, kind=kind, secondary_value=100)

    assert ask_question(client, "why did i get an alert")["replyKind"] == "answer"


def test_question_about_another_kind_of_alert_goes_to_staff(client, patient):
    AlertFactory(user_id=patient.id, kind=AlertKind.SPO2_LOW)

    assert ask_question(client, "why did i get a heart alert?")["replyKind"] == "handoff"


def test_unknown_question_goes_to_staff_with_the_reply_time(client, manager_client):
    reply_text = ask_question(client, "Where is my order?")["text"]

    assert "reply by tomorrow at 2:00 pm" in reply_text
    assert "Nobody is on duty" not in reply_text
    assert list_work_kinds(manager_client) == ["pending_reply"]


def test_handoff_at_the_weekend_says_that_nobody_is_on_duty(client, time_machine):
    time_machine.move_to(NOW + timedelta(days=4))

    reply_text = ask_question(client, "Where is my order?")["text"]

    assert "Nobody is on duty right now. You can expect a reply by Monday 9 March" in reply_text


def test_red_flag_gets_emergency_advice_while_the_gateway_fails(client, manager_client, gateways):
    gateways.ai.is_failing = True

    reply = ask_question(client, "how did i sleep? also chest pian")

    assert reply["replyKind"] == "emergency"
    assert "Call 911 now" in reply["text"]
    assert list_work_kinds(manager_client) == ["urgent_chat"]


@pytest.mark.parametrize("text", ["Where is my order?", "can i double my metformin", "knee hurts"])
def test_every_reply_that_waits_for_staff_names_the_emergency_number(client, text):
    assert "do not wait for a reply: call 911 now" in ask_question(client, text)["text"]


@pytest.mark.parametrize("text", ["My ankles are swollen", "the walls are melting", "¿Ayuda?"])
def test_complaint_or_unrecognized_text_gets_the_warning_signs(client, manager_client, text):
    reply = ask_question(client, text)

    assert reply["replyKind"] == "caution"
    assert "chest pain, trouble breathing" in reply["text"]
    assert list_work_kinds(manager_client) == ["health_concern"]


def test_health_concern_keeps_its_rank_after_a_routine_message(client, manager_client):
    send_message(client, "My ankles are swollen")
    send_message(client, "Where is my order?")

    assert list_work_kinds(manager_client) == ["health_concern"]


def test_staff_reply_clears_the_health_concern(client, manager_client, patient):
    send_message(client, "My ankles are swollen")
    send_staff_reply(manager_client, patient)
    send_message(client, "Where is my order?")

    assert list_work_kinds(manager_client) == ["pending_reply"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I feel dizzy, is my pulse ok?", "caution"),
        ("is my pulse ok? the walls are moving", "handoff"),
    ],
)
def test_question_with_a_remark_never_reaches_the_gateway(
    client, gateways, monkeypatch, text, expected
):
    monkeypatch.setattr(gateways.ai, "answer_question", lambda *_: "Your readings look fine.")

    assert ask_question(client, text)["replyKind"] == expected


@pytest.mark.parametrize("text", ["Ruth Adler, is my pulse ok?", "is my pulse ok? 202 555 0101"])
def test_name_or_phone_number_never_reaches_the_gateway(client, gateways, monkeypatch, text):
    questions = []
    monkeypatch.setattr(gateways.ai, "answer_question", lambda text, _: questions.append(text))

    ask_question(client, text)

    assert questions == []


def test_unrelated_text_with_an_attached_alert_gets_no_reading(client, patient, ring):
    alert = AlertFactory(user_id=patient.id, at=NOW - timedelta(hours=11))
    ReadingFactory(device=ring, kind=ReadingKind.SPO2, value=96)

    reply = ask_question(client, "My legs are like jelly", alertId=str(alert.id))

    assert reply["replyKind"] == "caution"


@pytest.mark.parametrize(
    ("state", "is_mentioned"), [(AlertState.ACKNOWLEDGED, True), (AlertState.HANDLED, False)]
)
def test_reading_answer_mentions_an_alert_until_it_is_handled(client, patient, state, is_mentioned):
    AlertFactory(user_id=patient.id, state=state)

    reply_text = ask_question(client, "How are my readings?")["text"]

    assert ("You also have an alert" in reply_text) is is_mentioned


def test_dose_question_is_pointed_to_a_consultation(client):
    assert ask_question(client, "can i double my metformin")["replyKind"] == "referral"


def test_gateway_failure_hands_the_question_to_staff(client, gateways):
    gateways.ai.is_failing = True

    assert ask_question(client, "How did I sleep?")["replyKind"] == "handoff"


def test_answer_that_names_a_diagnosis_is_discarded(client, gateways, monkeypatch):
    monkeypatch.setattr(gateways.ai, "answer_question", lambda *_: "You have sleep apnea.")

    reply = ask_question(client, "How did I sleep?")

    assert reply["replyKind"] == "handoff"
    assert "apnea" not in reply["text"]


def test_photo_goes_to_staff(client):
    image_id = upload_image(client).json["id"]

    assert ask_question(client, "Is my ring ok?", imageId=image_id)["replyKind"] == "handoff"


def test_reply_to_a_manager_reaches_her_although_the_ai_answers(client, manager_client, patient):
    send_staff_reply(manager_client, patient)

    assert ask_question(client, "How did I sleep?")["replyKind"] == "answer"
    assert list_work_kinds(manager_client) == ["pending_reply"]


def test_model_server_answers_through_a_task(client, settings):
    settings.ai_base_url = "http://model.invalid"

    assert ask_question(client, "How did I sleep?")["replyKind"] == "answer"


def test_message_whose_task_was_lost_is_handed_off_once(client, settings, monkeypatch):
    settings.ai_base_url = "http://model.invalid"
    monkeypatch.setattr(manager_chat, "enqueue_task", lambda *_: None)
    send_message(client, "How did I sleep?")

    for _ in range(2):
        run_job("escalate_manager_chats", get_now() + timedelta(minutes=3))

    assert [message["replyKind"] for message in list_messages(client)] == [None, "handoff"]
