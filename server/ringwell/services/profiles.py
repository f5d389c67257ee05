"""Creating and changing an app account."""

import uuid
from typing import Any

from sqlalchemy import select

from ringwell.extensions import db
from ringwell.locks import lock_row
from ringwell.models.profile import Consent, Profile
from ringwell.services.credits import grant_signup_credits


def find_profile(phone: str) -> Profile | None:
    return db.session.scalar(select(Profile).filter_by(phone=phone, is_phone_released=False))


def lock_profile(user_id: uuid.UUID) -> Profile:
    return lock_row(Profile, user_id)


def create_profile(phone: str) -> Profile:
    profile = Profile(phone=phone)
    db.session.add(profile)
    db.session.flush()
    grant_signup_credits(profile.id)
    return profile


def remove_repeated_entries(entries: list[str]) -> list[str]:
    """Return `entries` in order, keeping the first spelling of those that differ only in case."""
    first_spellings: dict[str, str] = {}
    for entry in entries:
        first_spellings.setdefault(entry.casefold(), entry)
    return list(first_spellings.values())


def update_profile(profile: Profile, changes: dict[str, Any]) -> Profile:
    for name, value in changes.items():
        setattr(profile, name, remove_repeated_entries(value) if isinstance(value, list) else value)
    db.session.commit()
    return profile


def record_consent(profile: Profile, notice_version: int) -> Profile:
    if profile.accepted_notice_version != notice_version:
        profile.accepted_notice_version = notice_version
        db.session.add(Consent(user_id=profile.id, notice_version=notice_version))
        db.session.commit()
    return profile
