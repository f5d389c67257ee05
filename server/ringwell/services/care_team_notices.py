"""Notifies the care team of urgent and overdue work. The texts carry no health values."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from flask_mail import Message
from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from ringwell.config import get_settings
from ringwell.extensions import db, mail
from ringwell.jobs import enqueue_task
from ringwell.models.care_team_notice import CareTeamNotice, NoticeReason
from ringwell.models.profile import Profile
from ringwell.services.sms import send_sms

# Longer than the mail task's time limit, so that two attempts never overlap.
RETRY_INTERVAL = timedelta(minutes=1)

DESCRIPTIONS = {
    NoticeReason.URGENT_CHAT: "Urgent chat message from {name}",
    NoticeReason.URGENT_COMPLAINT: "Urgent consultation complaint from {name}",
    NoticeReason.NEW_ALERT: "New alert for {name}",
    NoticeReason.OVERDUE_REPLY: "Overdue reply to {name}",
}


def describe_work(reason: NoticeReason, profile: Profile) -> str:
    return DESCRIPTIONS[reason].format(name=profile.display_name)


def notify_care_team(user_id: uuid.UUID, reason: NoticeReason) -> None:
    """Mail the care team when the caller commits; urgent work also texts the on-call number."""
    db.session.add(CareTeamNotice(user_id=user_id, reason=reason))
    if reason.is_urgent:
        description = describe_work(reason, db.session.get_one(Profile, user_id))
        text = f"Ringwell: {description}. Open the work queue."
        send_sms(get_settings().on_call_number, text, user_id=user_id)
    enqueue_task("mail_care_team")


def build_mail(notices: Sequence[CareTeamNotice]) -> Message:
    is_urgent = any(notice.reason.is_urgent for notice in notices)
    lines = [
        f"- {describe_work(notice.reason, notice.profile)} (patient {notice.user_id})"
        for notice in notices
    ]
    return Message(
        subject=f"Ringwell: {'urgent' if is_urgent else 'overdue'} work",
        recipients=[get_settings().care_team_email],
        body="\n".join([*lines, "", "Open the work queue in the staff console."]),
    )


def mail_pending_notices(now: datetime) -> None:
    """Send all due notices in one mail. After a failure they are due again in RETRY_INTERVAL."""
    notices = db.session.scalars(
        select(CareTeamNotice)
        .options(selectinload(CareTeamNotice.profile))
        .where(CareTeamNotice.next_attempt_at <= now)
        .order_by(CareTeamNotice.next_attempt_at)
        .with_for_update(skip_locked=True)
    ).all()
    if not notices:
        return
    for notice in notices:
        notice.next_attempt_at = now + RETRY_INTERVAL
    # Commits first, so that no lock is held during the SMTP exchange.
    db.session.commit()
    mail.send(build_mail(notices))
    notice_ids = [notice.id for notice in notices]
    db.session.execute(delete(CareTeamNotice).where(CareTeamNotice.id.in_(notice_ids)))
    db.session.commit()
