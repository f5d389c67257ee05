"""One-time codes. The limits live in PostgreSQL, so they hold across processes and outages."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update

from ringwell.clock import get_now
from ringwell.config import get_settings
from ringwell.encryption import compute_keyed_hash
from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.locks import acquire_advisory_lock
from ringwell.models.auth import CodeFailure, CodePurpose, OneTimeCode
from ringwell.services.sms import send_sms

CODE_LIFETIME = timedelta(minutes=10)
SEND_WINDOW = timedelta(hours=1)
FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5

SMS_TEMPLATES = {
    CodePurpose.SIGN_IN: "{code} is your Ringwell code.",
    CodePurpose.STAFF_SIGN_IN: "{code} is your Ringwell staff code.",
    CodePurpose.DELETE_ACCOUNT: "{code} is the code to delete your Ringwell account.",
}
SMS_SUFFIX = " It works for 10 minutes. Do not tell it to anyone."


def lock_phone(phone: str) -> str:
    """Serialise code operations for `phone` until the transaction ends, and return its hash."""
    phone_hash = compute_keyed_hash(phone)
    acquire_advisory_lock(phone_hash)
    return phone_hash


def count_recent_rows(
    model: type[OneTimeCode] | type[CodeFailure], phone_hash: str, window: timedelta
) -> int:
    statement = select(func.count()).where(
        model.phone_hash == phone_hash, model.created_at > get_now() - window
    )
    return db.session.scalars(statement).one()


def issue_code(phone: str, purpose: CodePurpose, *, should_send: bool = True) -> None:
    """Replace the phone's code. With `should_send` false the limits apply but no SMS goes out."""
    phone_hash = lock_phone(phone)
    sent_count = count_recent_rows(OneTimeCode, phone_hash, SEND_WINDOW)
    if sent_count >= get_settings().codes_per_phone_per_hour:
        message = "We have sent several codes to this number. Please try again in an hour."
        raise ApiError(429, "too_many_codes", message)

    db.session.execute(
        update(OneTimeCode)
        .filter_by(phone_hash=phone_hash, purpose=purpose)
        .values(is_usable=False)
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = compute_keyed_hash(phone + code)
    db.session.add(OneTimeCode(phone_hash=phone_hash, purpose=purpose, code_hash=code_hash))
    if should_send:
        text = SMS_TEMPLATES[purpose].format(code=code) + SMS_SUFFIX
        send_sms(phone, text, validity=CODE_LIFETIME)
    db.session.commit()


def verify_code(phone: str, code: str, *purposes: CodePurpose) -> OneTimeCode:
    """Lock `phone` and return its usable `code` of one of `purposes`, or commit a failure."""
    phone_hash = lock_phone(phone)
    if count_recent_rows(CodeFailure, phone_hash, FAILURE_WINDOW) >= MAX_FAILURE_COUNT:
        message = "That was too many wrong codes. Please try again in 15 minutes."
        raise ApiError(429, "too_many_attempts", message)

    stored_code = db.session.scalar(
        select(OneTimeCode)
        .filter_by(
            phone_hash=phone_hash, code_hash=compute_keyed_hash(phone + code), is_usable=True
        )
        .where(
            OneTimeCode.purpose.in_(purposes), OneTimeCode.created_at > get_now() - CODE_LIFETIME
        )
    )
    if stored_code is None:
        db.session.add(CodeFailure(phone_hash=phone_hash))
        db.session.commit()
        message = "That code is wrong or too old. Check our newest text, or ask for a new code."
        raise ApiError(400, "wrong_code", message)
    return stored_code


def consume_code(phone: str, code: str, *purposes: CodePurpose) -> None:
    """Verify `code`, and mark it as used in the caller's transaction."""
    verify_code(phone, code, *purposes).is_usable = False


def delete_old_codes(now: datetime) -> None:
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.created_at < now - SEND_WINDOW))
    db.session.execute(delete(CodeFailure).where(CodeFailure.created_at < now - FAILURE_WINDOW))
    db.session.commit()


def delete_codes(phone: str) -> None:
    phone_hash = compute_keyed_hash(phone)
    db.session.execute(delete(OneTimeCode).filter_by(phone_hash=phone_hash))
    db.session.execute(delete(CodeFailure).filter_by(phone_hash=phone_hash))
