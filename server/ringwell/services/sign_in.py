"""Signing in to the app by phone and code."""

from dataclasses import dataclass

from ringwell.clock import get_now
from ringwell.models.auth import CodePurpose
from ringwell.models.profile import Profile
from ringwell.services.codes import verify_code
from ringwell.services.identity_check import (
    check_identity,
    is_dormant,
    release_phone,
    revoke_sessions_and_grants,
)
from ringwell.services.profiles import create_profile, find_profile
from ringwell.services.sessions import start_session
from ringwell.services.share_grants import accept_invites


@dataclass(frozen=True)
class SignIn:
    token: str
    profile: Profile


def sign_in_patient(
    phone: str,
    code: str,
    device_name: str | None,
    time_zone: str | None,
    first_name: str | None,
    birth_year: int | None,
    is_new_holder: bool,
) -> SignIn:
    """Start a session. The first sign-in of `phone` creates its profile and signup credits.

    `first_name`, `birth_year` and `is_new_holder` apply only to a dormant account. A refusal of
    the identity check leaves `code` usable, so that the request can be repeated with answers.
    """
    stored_code = verify_code(phone, code, CodePurpose.SIGN_IN)
    profile = find_profile(phone) or create_profile(phone)
    if is_dormant(profile):
        if not profile.is_onboarded:
            # There is no name to check, but signing in may have accepted an invite.
            revoke_sessions_and_grants(profile)
        elif is_new_holder:
            release_phone(profile)
            profile = create_profile(phone)
        else:
            check_identity(profile, first_name, birth_year)
    stored_code.is_usable = False
    profile.last_active_at = get_now()
    if time_zone is not None:
        profile.time_zone = time_zone
    accept_invites(profile)
    return SignIn(start_session(profile, device_name), profile)
