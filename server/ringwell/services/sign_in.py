"""Signing in to the app by phone and code."""

from dataclasses import dataclass

from ringwell.models.auth import CodePurpose
from ringwell.models.profile import Profile
from ringwell.services.codes import consume_code
from ringwell.services.profiles import create_profile, find_profile
from ringwell.services.sessions import start_session
from ringwell.services.share_grants import accept_invites


@dataclass(frozen=True)
class SignIn:
    token: str
    profile: Profile


def sign_in_patient(
    phone: str, code: str, device_name: str | None, time_zone: str | None
) -> SignIn:
    """Start a session. The first sign-in of `phone` creates its profile and signup credits."""
    consume_code(phone, code, CodePurpose.SIGN_IN)
    profile = find_profile(phone) or create_profile(phone)
    if time_zone is not None:
        profile.time_zone = time_zone
    accept_invites(profile)
    return SignIn(start_session(profile, device_name), profile)
