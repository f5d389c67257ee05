"""Deleting an account. Rows about the person cascade from her profile."""

from sqlalchemy import delete

from ringwell.clock import get_now
from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.models.auth import AuthSession, CodePurpose
from ringwell.models.profile import Profile
from ringwell.services.codes import consume_code, delete_codes, issue_code
from ringwell.services.consultations import refund_waiting_consultations
from ringwell.services.images import delete_user_files
from ringwell.services.orders import anonymize_orders, has_order_in_transit
from ringwell.services.payments import anonymize_payments, has_pending_payment
from ringwell.services.profiles import lock_profile
from ringwell.services.sessions import revoke_sessions
from ringwell.services.share_grants import delete_grants


def check_account_deletable(profile: Profile) -> None:
    if has_order_in_transit(profile.id):
        message = "An order is on its way to you. You can delete your account once it has arrived."
        raise ApiError(409, "order_in_transit", message)
    if has_pending_payment(profile.id):
        message = "A payment is still in progress. Finish or cancel it, then try again."
        raise ApiError(409, "payment_pending", message)


def issue_deletion_code(profile: Profile) -> None:
    check_account_deletable(profile)
    issue_code(profile.phone, CodePurpose.DELETE_ACCOUNT)


def delete_account(profile: Profile, code: str) -> None:
    """Refund and delete in one transaction. The refunds reach the gateway after the commit."""
    now = get_now()
    consume_code(profile.phone, code, CodePurpose.DELETE_ACCOUNT, CodePurpose.SIGN_IN)
    lock_profile(profile.id)
    check_account_deletable(profile)

    revoke_sessions(AuthSession.user_id == profile.id)
    refund_waiting_consultations(profile.id, now)
    anonymize_orders(profile.id, now)
    anonymize_payments(profile.id)
    delete_user_files(profile.id)
    delete_grants(profile)
    delete_codes(profile.phone)
    db.session.execute(delete(Profile).filter_by(id=profile.id))
    db.session.commit()
