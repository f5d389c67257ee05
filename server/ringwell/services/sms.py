"""Text messages, stored until the gateway accepts them so that a lost task loses none."""

import uuid
from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, select, update

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.gateways.sms import SmsRejectedError, SmsUnavailableError
from ringwell.jobs import enqueue_task, process_rows
from ringwell.models.sms import PendingSms

DEFAULT_VALIDITY = timedelta(hours=24)
RETRY_INTERVAL = timedelta(seconds=30)
RETRY_TIME_BUDGET = timedelta(seconds=10)

logger = structlog.get_logger()


def send_sms(
    phone: str,
    text: str,
    *,
    user_id: uuid.UUID | None = None,
    validity: timedelta = DEFAULT_VALIDITY,
) -> None:
    """Send `text` when the caller commits. Deleting the account `user_id` cancels it."""
    message = PendingSms(
        id=uuid.uuid4(), user_id=user_id, phone=phone, text=text, expires_at=get_now() + validity
    )
    db.session.add(message)
    enqueue_task("deliver_sms", str(message.id))


def claim_message(message_id: uuid.UUID, now: datetime) -> PendingSms | None:
    """Postpone the next attempt and return the message, unless another worker has done so."""
    message = db.session.scalar(
        update(PendingSms)
        .where(
            PendingSms.id == message_id,
            PendingSms.next_attempt_at <= now,
            PendingSms.expires_at > now,
        )
        .values(next_attempt_at=now + RETRY_INTERVAL)
        .returning(PendingSms)
    )
    db.session.commit()
    return message


def deliver_message(message_id: uuid.UUID, now: datetime) -> None:
    message = claim_message(message_id, now)
    if message is None:
        return
    try:
        get_gateways().sms.send_message(message.phone, message.text, message.expires_at - now)
    except SmsUnavailableError as error:
        logger.warning("sms_postponed", sms_id=str(message_id), reason=str(error))
        return
    except SmsRejectedError as error:
        logger.error("sms_rejected", sms_id=str(message_id), reason=str(error))
    db.session.execute(delete(PendingSms).filter_by(id=message_id))
    db.session.commit()


def retry_pending_messages(now: datetime) -> None:
    """Deliver in this process, so that an unresponsive gateway occupies only one worker."""
    db.session.execute(delete(PendingSms).where(PendingSms.expires_at <= now))
    db.session.commit()
    message_ids = db.session.scalars(
        select(PendingSms.id)
        .where(PendingSms.next_attempt_at <= now)
        .order_by(PendingSms.next_attempt_at)
    )
    process_rows(
        message_ids, lambda message_id: deliver_message(message_id, now), RETRY_TIME_BUDGET
    )
