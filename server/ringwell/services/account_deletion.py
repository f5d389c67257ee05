"""Deleting an account. Rows about the person cascade from her profile."""

from sqlalchemy import delete

from ringwell.extensions import db
from ringwell.models.auth import AuthSession, CodePurpose
from ringwell.models.profile import Profile
from ringwell.services.codes import consume_code, delete_codes, issue_code
from ringwell.services.profiles import lock_profile
from ringwell.services.sessions import revoke_sessions
from ringwell.services.share_grants import delete_grants


def issue_deletion_code(profile: Profile) -> None:
    issue_code(profile.phone, CodePurpose.DELETE_ACCOUNT)


def delete_account(profile: Profile, code: str) -> None:
    consume_code(profile.phone, code, CodePurpose.DELETE_ACCOUNT)
    lock_profile(profile.id)
    revoke_sessions(AuthSession.user_id == profile.id)
    delete_grants(profile)
    delete_codes(profile.phone)
    db.session.execute(delete(Profile).filter_by(id=profile.id))
    db.session.commit()
