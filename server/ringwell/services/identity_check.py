"""The second sign-in check of a dormant account, whose number a carrier may have reassigned."""

import re
import unicodedata
import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from ringwell.clock import get_now
from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.models.auth import AuthSession
from ringwell.models.profile import Profile
from ringwell.services.sessions import revoke_sessions
from ringwell.services.share_grants import delete_grants

DORMANCY_PERIOD = timedelta(days=90)
FAILURE_WINDOW = timedelta(hours=24)
MAX_FAILURE_COUNT = 5
NAME_TITLES = frozenset({"dr", "miss", "mr", "mrs", "ms", "prof"})


def is_dormant(profile: Profile) -> bool:
    return profile.last_active_at < get_now() - DORMANCY_PERIOD


def split_name(name: str) -> list[str]:
    """Return the words of `name` without titles, letter case, accents and apostrophes."""
    decomposed = unicodedata.normalize("NFKD", name).casefold()
    folded = "".join(
        character
        for character in decomposed
        if unicodedata.category(character) not in ("Mn", "Cf") and character not in "'’"
    )
    words = re.findall(r"[^\s.,-]+", folded)
    return [word for word in words if word not in NAME_TITLES] or words


def matches_profile(profile: Profile, first_name: str, birth_year: int | None) -> bool:
    # Only the first typed word counts, so that one attempt cannot try several names.
    typed_words = split_name(first_name)[:1]
    is_name_correct = any(word in split_name(profile.name or "") for word in typed_words)
    return is_name_correct and profile.birth_year in (None, birth_year)


def count_recent_failures(profile: Profile) -> int:
    failed_at = profile.last_identity_failure_at
    is_recent = failed_at is not None and failed_at > get_now() - FAILURE_WINDOW
    return profile.identity_failure_count if is_recent else 0


def check_identity(profile: Profile, first_name: str | None, birth_year: int | None) -> None:
    """End the older sessions if the answers match, or commit a failure. Lock the phone first."""
    if first_name is None:
        message = "This account has not been used for a while. Please confirm that it is yours."
        details = {"needsBirthYear": profile.birth_year is not None}
        raise ApiError(403, "identity_check_required", message, details)

    failure_count = count_recent_failures(profile)
    if failure_count >= MAX_FAILURE_COUNT:
        message = "That was too many wrong answers. Please try again in 24 hours."
        raise ApiError(429, "too_many_attempts", message)
    if not matches_profile(profile, first_name, birth_year):
        profile.identity_failure_count = failure_count + 1
        profile.last_identity_failure_at = get_now()
        db.session.commit()
        message = "That does not match the account. Enter what you gave when you signed up."
        raise ApiError(400, "wrong_identity", message)
    revoke_sessions(AuthSession.user_id == profile.id)


def revoke_sessions_and_grants(profile: Profile) -> None:
    """Leave the next holder of the number only its pending invites, in the caller's transaction."""
    revoke_sessions(AuthSession.user_id == profile.id)
    delete_grants(profile, keeps_received_invites=True)


def release_phone(profile: Profile) -> None:
    """Free the number for a new account, in the caller's transaction. The data is kept."""
    profile.is_phone_released = True
    revoke_sessions_and_grants(profile)
    db.session.flush()


def list_released_profiles() -> Sequence[Profile]:
    statement = select(Profile).filter_by(is_phone_released=True).order_by(Profile.phone)
    return db.session.scalars(statement).all()


def find_released_profile(user_id: uuid.UUID) -> Profile | None:
    return db.session.scalar(select(Profile).filter_by(id=user_id, is_phone_released=True))


def assign_phone(profile: Profile, phone: str) -> None:
    """Give the released account `profile` the unused number `phone`."""
    profile.phone = phone
    profile.is_phone_released = False
    profile.identity_failure_count = 0
    db.session.commit()
