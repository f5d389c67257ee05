import uuid
from datetime import datetime, timedelta

from celery import shared_task

from ringwell.jobs import periodic_job
from ringwell.services import chat_replies, manager_threads


@shared_task(name="reply_to_manager_message")
def reply_to_manager_message(message_id: str) -> None:
    chat_replies.reply_to_message(uuid.UUID(message_id))


@periodic_job(timedelta(minutes=1))
def escalate_manager_chats(now: datetime) -> None:
    chat_replies.hand_off_unanswered_messages(now)
    manager_threads.report_waiting_threads(now)
