"""The AI's reply to each patient message: fixed advice, an answer, or a hand-off to staff."""

import uuid
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select

from ringwell.clock import get_now
from ringwell.config import get_settings
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.gateways.ai import AiGatewayError
from ringwell.jobs import process_rows
from ringwell.models.care_team_notice import NoticeReason
from ringwell.models.manager_chat import ManagerMessage, ManagerSender, ManagerThread, ReplyKind
from ringwell.models.profile import Profile
from ringwell.services import manager_threads
from ringwell.services.ai_text import DISCLAIMER, is_safe_ai_text
from ringwell.services.chat_facts import build_chat_facts
from ringwell.services.clinical_questions import ClinicalQuestion, detect_clinical_question
from ringwell.services.red_flags import build_emergency_advice, build_warning_signs, detect_red_flag
from ringwell.services.routine_messages import is_answerable_message, is_routine_message
from ringwell.services.working_hours import get_working_hours
from ringwell.wording import format_day_and_time

# A message that has had no AI reply for this long lost its task, and goes to staff.
AI_REPLY_TIMEOUT = timedelta(minutes=2)

REFERRALS = {
    ClinicalQuestion.DOSE: (
        "Only a doctor can advise on which medicine to take, or how much. You can ask one in a "
        "consultation. Until then, please follow your prescription."
    ),
    ClinicalQuestion.DIAGNOSIS: (
        "Only a doctor can tell you what is causing this. You can ask one in a consultation."
    ),
}

logger = structlog.get_logger()


def _append_reply(thread: ManagerThread, kind: ReplyKind, text: str, now: datetime) -> None:
    reply = ManagerMessage(sender=ManagerSender.AI, reply_kind=kind, text=f"{text}\n\n{DISCLAIMER}")
    manager_threads.append_message(thread, reply, now)


def _build_emergency_reminder() -> str:
    """Return the advice that accompanies a routine hand-off, since detection can miss."""
    return (
        "If you or someone with you is very unwell, hurt or in danger, do not wait for a reply: "
        f"call {get_settings().emergency_number} now."
    )


def _hand_off_to_staff(thread: ManagerThread, now: datetime) -> str:
    """Put `thread` in the work queue, and return the text that tells the patient so."""
    reply_due_at = manager_threads.request_staff_reply(thread, now)
    sentences = ["I have passed this to your health manager."]
    if not get_working_hours().is_on_duty(now):
        sentences.append("Nobody is on duty right now.")
    if reply_due_at > now:
        zone = db.session.get_one(Profile, thread.user_id).zone
        deadline = format_day_and_time(reply_due_at, zone, now).removeprefix("on ")
        sentences.append(f"You can expect a reply by {deadline}.")
    else:
        sentences.append("I’m sorry, their reply is later than we promised.")
    return " ".join(sentences)


def append_fixed_reply(thread: ManagerThread, text: str, now: datetime) -> bool:
    """Reply without a model unless `text` is routine. Return whether a reply was appended."""
    emergency_number = get_settings().emergency_number
    if red_flag := detect_red_flag(text):
        manager_threads.mark_urgent(thread, NoticeReason.URGENT_CHAT, now)
        advice = build_emergency_advice(red_flag, emergency_number)
        _append_reply(thread, ReplyKind.EMERGENCY, f"{advice} I have told your care team.", now)
        return True

    clinical_question = detect_clinical_question(text)
    if clinical_question is None and is_routine_message(text):
        return False
    thread.has_health_concern = True
    paragraphs = [_hand_off_to_staff(thread, now), build_warning_signs(emergency_number)]
    if clinical_question:
        paragraphs.insert(0, REFERRALS[clinical_question])
    kind = ReplyKind.REFERRAL if clinical_question else ReplyKind.CAUTION
    _append_reply(thread, kind, "\n\n".join(paragraphs), now)
    return True


def _request_answer(profile: Profile, message: ManagerMessage) -> str | None:
    """Return the gateway's answer, or None if it has none, fails, or the filter discards it."""
    if message.image_id is not None or not is_answerable_message(message.text):
        return None
    facts = build_chat_facts(profile, message.alert, get_now())
    # Ends the transaction, so that no connection is held while a model runs.
    db.session.commit()
    try:
        answer = get_gateways().ai.answer_question(message.text, facts)
    except AiGatewayError as error:
        logger.warning("ai_answer_failed", reason=str(error))
        return None
    return answer.strip() if answer and answer.strip() and is_safe_ai_text(answer) else None


def _store_reply(
    user_id: uuid.UUID, message_id: uuid.UUID, answer: str | None, now: datetime
) -> None:
    thread = manager_threads.lock_thread(user_id)
    message = db.session.get_one(ManagerMessage, message_id, populate_existing=True)
    if message.needs_ai_reply:
        message.needs_ai_reply = False
        paragraphs = [answer] if answer else []
        # "Ask manager" on an alert reaches a person even when the AI can explain the alert.
        if answer is None or message.alert_id is not None:
            paragraphs += [_hand_off_to_staff(thread, now), _build_emergency_reminder()]
        kind = ReplyKind.ANSWER if answer else ReplyKind.HANDOFF
        _append_reply(thread, kind, "\n\n".join(paragraphs), now)
    db.session.commit()


def reply_to_message(message_id: uuid.UUID) -> None:
    """Answer the message or hand it to staff, unless that has already happened."""
    message = db.session.get(ManagerMessage, message_id)
    if message is not None and message.needs_ai_reply:
        profile = db.session.get_one(Profile, message.user_id)
        _store_reply(profile.id, message_id, _request_answer(profile, message), get_now())


def hand_off_unanswered_messages(now: datetime) -> None:
    def hand_off_message(message_id: uuid.UUID) -> None:
        user_id = db.session.get_one(ManagerMessage, message_id).user_id
        _store_reply(user_id, message_id, None, now)

    message_ids = db.session.scalars(
        select(ManagerMessage.id)
        .where(ManagerMessage.needs_ai_reply, ManagerMessage.at < now - AI_REPLY_TIMEOUT)
        .order_by(ManagerMessage.at)
    )
    process_rows(message_ids, hand_off_message)
