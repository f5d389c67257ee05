"""Sends and reads manager chat messages, for the patient and for staff."""

import uuid
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import bindparam, exists, func, select

from ringwell.clock import get_now
from ringwell.config import get_settings
from ringwell.errors import ApiError, require_found
from ringwell.extensions import db
from ringwell.jobs import enqueue_task
from ringwell.models.manager_chat import ManagerMessage, ManagerSender, ManagerThread
from ringwell.models.staff import StaffMember
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services import alerts, chat_replies, images, manager_threads
from ringwell.services.notifications import notify_user
from ringwell.services.working_hours import get_working_hours

MAX_UNREAD_COUNT = 100

_read_at = (
    select(ManagerThread.read_at)
    .where(ManagerThread.user_id == bindparam("user_id"))
    .scalar_subquery()
)
COUNT_UNREAD_MESSAGES = select(func.count()).select_from(
    select(ManagerMessage.id)
    .where(
        ManagerMessage.user_id == bindparam("user_id"),
        ManagerMessage.at > func.coalesce(_read_at, datetime.fromtimestamp(0, UTC)),
        ManagerMessage.sender != ManagerSender.PATIENT,
    )
    # The order makes the planner use the index, although it cannot estimate `_read_at`.
    .order_by(ManagerMessage.at)
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)


def list_messages(user_id: uuid.UUID, query: PageQuery) -> Page[ManagerMessage]:
    return fetch_page(
        select(ManagerMessage).filter_by(user_id=user_id), query, (ManagerMessage.at,)
    )


def count_unread_messages(user_id: uuid.UUID) -> int:
    return db.session.execute(COUNT_UNREAD_MESSAGES, {"user_id": user_id}).scalar_one()


def get_chat_status(user_id: uuid.UUID) -> dict[str, Any]:
    thread = db.session.get(ManagerThread, user_id)
    return {
        "unread_count": count_unread_messages(user_id),
        "is_staff_on_duty": get_working_hours().is_on_duty(get_now()),
        "reply_due_at": thread.reply_due_at if thread else None,
    }


def _get_message_time(user_id: uuid.UUID, message_id: uuid.UUID) -> datetime:
    return require_found(
        db.session.scalar(select(ManagerMessage.at).filter_by(id=message_id, user_id=user_id))
    )


def mark_messages_read(user_id: uuid.UUID, message_id: uuid.UUID) -> None:
    """Mark `message_id` and all earlier messages as read by the patient."""
    at = _get_message_time(user_id, message_id)
    thread = manager_threads.lock_thread(user_id)
    thread.read_at = max(at, thread.read_at or at)
    db.session.commit()


def _find_resent_message(
    thread: ManagerThread, message_id: uuid.UUID | None, sender: ManagerSender
) -> ManagerMessage | None:
    message = db.session.get(ManagerMessage, message_id) if message_id else None
    if message is not None and (message.user_id, message.sender) != (thread.user_id, sender):
        raise ApiError(409, "id_in_use", "We could not send this message. Please write it again.")
    return message


def send_patient_message(
    user_id: uuid.UUID,
    *,
    id: uuid.UUID,
    text: str,
    image_id: uuid.UUID | None = None,
    alert_id: uuid.UUID | None = None,
) -> ManagerMessage:
    """Store the message once per `id`, and have the AI reply to it."""
    thread = manager_threads.lock_thread(user_id)
    if resent_message := _find_resent_message(thread, id, ManagerSender.PATIENT):
        db.session.commit()
        return resent_message

    now = get_now()
    # A reply to a health manager reaches her, whatever the AI makes of it.
    if thread.last_message_at and thread.last_message_at == thread.last_staff_message_at:
        manager_threads.request_staff_reply(thread, now)
    message = ManagerMessage(
        id=id,
        sender=ManagerSender.PATIENT,
        text=text,
        image=images.attach_images(user_id, [image_id])[0] if image_id else None,
        alert=alerts.get_alert(user_id, alert_id) if alert_id else None,
    )
    manager_threads.append_message(thread, message, now)
    message.needs_ai_reply = not chat_replies.append_fixed_reply(thread, text, now)

    # A model server can take seconds, which would hold back the patient's next message.
    is_reply_deferred = get_settings().ai_base_url is not None
    if message.needs_ai_reply and is_reply_deferred:
        enqueue_task("reply_to_manager_message", str(id))
    db.session.commit()
    if not is_reply_deferred:
        chat_replies.reply_to_message(id)
    return message


def _resolve_thread(thread: ManagerThread, last_read_message_id: uuid.UUID | None) -> None:
    has_unread_message = last_read_message_id is not None and db.session.scalar(
        select(
            exists().where(
                ManagerMessage.user_id == thread.user_id,
                ManagerMessage.sender == ManagerSender.PATIENT,
                ManagerMessage.at > _get_message_time(thread.user_id, last_read_message_id),
            )
        )
    )
    if not has_unread_message:
        manager_threads.clear_staff_request(thread)


def resolve_chat(user_id: uuid.UUID, last_read_message_id: uuid.UUID | None) -> None:
    """Take the chat out of the work queue without a reply."""
    _resolve_thread(manager_threads.lock_thread(user_id), last_read_message_id)
    db.session.commit()


def send_staff_message(
    user_id: uuid.UUID,
    staff_member: StaffMember,
    *,
    text: str,
    id: uuid.UUID | None = None,
    last_read_message_id: uuid.UUID | None = None,
) -> ManagerMessage:
    """Store the reply once per `id`, take the chat out of the work queue and notify the patient."""
    thread = manager_threads.lock_thread(user_id)
    message = _find_resent_message(thread, id, ManagerSender.STAFF)
    if message is None:
        _resolve_thread(thread, last_read_message_id)
        message = ManagerMessage(
            id=id or uuid.uuid4(), sender=ManagerSender.STAFF, text=text, staff_member=staff_member
        )
        manager_threads.append_message(thread, message, get_now())
        thread.last_staff_message_at = message.at
        notify_user(
            user_id,
            kind="manager_message",
            title="Message from your health manager",
            body="Open Ringwell to read it.",
        )
    db.session.commit()
    return message
