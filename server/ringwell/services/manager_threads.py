"""The order of a manager chat's messages, and whether the patient is waiting for staff."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.care_team_notice import NoticeReason
from ringwell.models.manager_chat import ManagerMessage, ManagerThread
from ringwell.schemas.manager_chat import ManagerMessageSchema
from ringwell.services.care_team_notices import notify_care_team
from ringwell.services.events import emit_to_user
from ringwell.services.working_hours import get_working_hours

THREAD_PATH = "/manager-messages"
# Further red flags within this interval do not text the on-call number again.
URGENT_NOTICE_INTERVAL = timedelta(minutes=5)
URGENT_REMINDER_INTERVAL = timedelta(hours=1)

message_schema = ManagerMessageSchema()


def lock_thread(user_id: uuid.UUID) -> ManagerThread:
    """Return the patient's thread, created if necessary and locked until the transaction ends."""
    return db.session.scalars(
        insert(ManagerThread)
        .values(user_id=user_id)
        .on_conflict_do_update(index_elements=[ManagerThread.user_id], set_={"user_id": user_id})
        .returning(ManagerThread),
        execution_options={"populate_existing": True},
    ).one()


def append_message(thread: ManagerThread, message: ManagerMessage, now: datetime) -> None:
    """Add `message` as the newest of the locked `thread`, and emit it after the commit."""
    message.user_id = thread.user_id
    # The clocks of two servers can differ, and `at` must still increase.
    previous_at = thread.last_message_at
    message.at = max(now, previous_at + timedelta(microseconds=1)) if previous_at else now
    thread.last_message_at = message.at
    db.session.add(message)
    db.session.flush()
    payload = {"threadPath": THREAD_PATH, "message": message_schema.dump(message)}
    emit_to_user(thread.user_id, "message:new", payload)


def request_staff_reply(thread: ManagerThread, now: datetime) -> datetime:
    """Put the thread in the work queue and return its deadline. An earlier deadline stands."""
    if thread.reply_due_at is None:
        thread.waiting_since = now
        thread.reply_due_at = get_working_hours().compute_reply_deadline(now)
    return thread.reply_due_at


def mark_urgent(thread: ManagerThread, reason: NoticeReason, now: datetime) -> None:
    request_staff_reply(thread, now)
    thread.urgent_reason = reason
    notified_at = thread.urgent_notified_at
    if notified_at is None or now - notified_at >= URGENT_NOTICE_INTERVAL:
        thread.urgent_notified_at = now
        notify_care_team(thread.user_id, reason)


def report_urgent_complaint(user_id: uuid.UUID) -> None:
    """Ask a health manager to contact a patient whose consultation text has a red flag."""
    mark_urgent(lock_thread(user_id), NoticeReason.URGENT_COMPLAINT, get_now())


def clear_staff_request(thread: ManagerThread) -> None:
    thread.waiting_since = thread.reply_due_at = thread.overdue_notified_at = None
    thread.urgent_reason = thread.urgent_notified_at = None
    thread.has_health_concern = False


def report_waiting_threads(now: datetime) -> None:
    """Report each overdue reply once, and each unanswered urgent chat again every hour."""
    needs_reminder = ManagerThread.urgent_notified_at <= now - URGENT_REMINDER_INTERVAL
    is_newly_overdue = (ManagerThread.reply_due_at < now) & (
        ManagerThread.overdue_notified_at.is_(None)
    )
    is_due = ManagerThread.reply_due_at.is_not(None) & (needs_reminder | is_newly_overdue)

    def report_thread(user_id: uuid.UUID) -> None:
        row = db.session.execute(
            select(ManagerThread, needs_reminder, is_newly_overdue)
            .where(ManagerThread.user_id == user_id, is_due)
            .with_for_update(skip_locked=True)
            .execution_options(populate_existing=True)
        ).one_or_none()
        if row is None:
            return
        thread, should_remind, is_overdue = row
        if should_remind:
            mark_urgent(thread, thread.urgent_reason or NoticeReason.URGENT_CHAT, now)
        if is_overdue:
            thread.overdue_notified_at = now
            notify_care_team(user_id, NoticeReason.OVERDUE_REPLY)

    process_rows(db.session.scalars(select(ManagerThread.user_id).where(is_due)), report_thread)
