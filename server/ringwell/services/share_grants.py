"""The life cycle of a share grant: invite, acceptance, change of scopes, expiry and revocation."""

import uuid
from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, exists, select, update
from sqlalchemy.orm import joinedload

from ringwell.clock import get_now
from ringwell.errors import ApiError, InvalidInputError, NotFoundError
from ringwell.extensions import db
from ringwell.models.notification import Notification
from ringwell.models.profile import Profile
from ringwell.models.share_grant import GrantState, Scope, ShareGrant
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.phones import format_phone
from ringwell.services.events import emit_to_user
from ringwell.services.notifications import notify_user
from ringwell.services.profiles import find_profile, lock_profile
from ringwell.services.sms import send_sms

INVITE_LIFETIME = timedelta(days=30)

HAS_PENDING_INVITE = select(
    exists().where(
        ShareGrant.viewer_phone == bindparam("phone"), ShareGrant.state == GrantState.PENDING
    )
)


def sort_scopes(scopes: Collection[Scope]) -> list[str]:
    return [scope.value for scope in Scope if scope in scopes]


def announce_grant_change(grant: ShareGrant) -> None:
    """Make both accounts' phones discard and refetch what depends on `grant`."""
    for user_id in (grant.owner_id, grant.viewer_id):
        if user_id is not None:
            emit_to_user(user_id, "grant:changed", {"ownerId": str(grant.owner_id)})


def delete_viewer_notifications(grant: ShareGrant) -> None:
    """Remove notifications about the owner that the viewer's phone may not have fetched yet."""
    db.session.execute(
        delete(Notification).filter_by(user_id=grant.viewer_id, subject_id=grant.owner_id)
    )


def list_grants(owner: Profile, query: PageQuery) -> Page[ShareGrant]:
    statement = (
        select(ShareGrant)
        .options(joinedload(ShareGrant.viewer))
        .where(ShareGrant.owner_id == owner.id, ShareGrant.state != GrantState.REVOKED)
    )
    return fetch_page(statement, query, (ShareGrant.invited_at, ShareGrant.id))


def lock_grant(owner_id: uuid.UUID, grant_id: uuid.UUID) -> ShareGrant:
    grant = db.session.get(ShareGrant, grant_id, with_for_update=True, populate_existing=True)
    if grant is None or grant.owner_id != owner_id:
        raise NotFoundError
    return grant


def invite_viewer(owner: Profile, viewer_phone: str, scopes: Collection[Scope]) -> ShareGrant:
    """Create a pending grant, or renew an expired one, and text the invitation."""
    if viewer_phone == owner.phone:
        raise InvalidInputError({"viewerPhone": "That is your own number. Please enter theirs."})
    lock_profile(owner.id)
    grant = db.session.scalar(
        select(ShareGrant)
        .filter_by(owner_id=owner.id, viewer_phone=viewer_phone)
        .where(ShareGrant.state != GrantState.REVOKED)
    )
    if grant is None:
        grant = ShareGrant(owner_id=owner.id, viewer_phone=viewer_phone)
        db.session.add(grant)
    elif grant.state != GrantState.EXPIRED:
        message = f"You have already invited {format_phone(viewer_phone)}."
        raise ApiError(409, "already_invited", message, {"fields": {"viewerPhone": message}})

    grant.state = GrantState.PENDING
    grant.scopes = sort_scopes(scopes)
    grant.invited_at = get_now()
    text = (
        f"You are invited to follow {owner.display_name} on Ringwell. "
        "Sign in to the Ringwell app with this phone number within 30 days."
    )
    send_sms(viewer_phone, text, user_id=owner.id)
    # An app that is open on that phone accepts at once.
    if (viewer := find_profile(viewer_phone)) is not None:
        emit_to_user(viewer.id, "grant:changed", {"ownerId": str(owner.id)})
    db.session.commit()
    return grant


def accept_invites(viewer: Profile) -> None:
    """Accept the unexpired invites to `viewer`'s phone, in the caller's transaction."""
    if not db.session.scalar(HAS_PENDING_INVITE, {"phone": viewer.phone}):
        return
    now = get_now()
    accepted_grants = db.session.scalars(
        update(ShareGrant)
        .filter_by(viewer_phone=viewer.phone, state=GrantState.PENDING)
        .where(ShareGrant.invited_at > now - INVITE_LIFETIME)
        .values(state=GrantState.ACCEPTED, viewer_id=viewer.id, accepted_at=now)
        .returning(ShareGrant)
    ).all()
    phone = format_phone(viewer.phone)
    viewer_label = f"{viewer.name} ({phone})" if viewer.name else phone
    for grant in accepted_grants:
        announce_grant_change(grant)
        notify_user(
            grant.owner_id,
            kind="grant_accepted",
            title="Your invitation was accepted",
            body=f"{viewer_label} can now see what you chose to share.",
            subject_id=viewer.id,
        )


def change_scopes(owner: Profile, grant_id: uuid.UUID, scopes: Collection[Scope]) -> ShareGrant:
    grant = lock_grant(owner.id, grant_id)
    if grant.state == GrantState.REVOKED:
        raise ApiError(409, "grant_ended", "You no longer share with this person.")
    if not set(grant.scopes) <= set(scopes):
        delete_viewer_notifications(grant)
    grant.scopes = sort_scopes(scopes)
    announce_grant_change(grant)
    db.session.commit()
    return grant


def revoke_grant(owner_id: uuid.UUID, grant_id: uuid.UUID) -> None:
    """End the grant, whether its owner revokes it or its viewer leaves."""
    grant = lock_grant(owner_id, grant_id)
    if grant.state != GrantState.REVOKED:
        grant.state = GrantState.REVOKED
        delete_viewer_notifications(grant)
        announce_grant_change(grant)
    db.session.commit()


def leave_grant(grant: ShareGrant, viewer: Profile) -> None:
    """Revoke `grant` for its viewer, and notify the owner, who may rely on being followed."""
    notify_user(
        grant.owner_id,
        kind="grant_left",
        title="Family sharing has changed",
        body=f"Sharing with {viewer.display_name} has ended, at their request.",
        subject_id=viewer.id,
    )
    revoke_grant(grant.owner_id, grant.id)


def expire_invites(now: datetime) -> None:
    db.session.execute(
        update(ShareGrant)
        .filter_by(state=GrantState.PENDING)
        .where(ShareGrant.invited_at <= now - INVITE_LIFETIME)
        .values(state=GrantState.EXPIRED)
    )
    db.session.commit()


def delete_grants(profile: Profile, *, keeps_received_invites: bool = False) -> None:
    """Delete the grants from and to `profile`, invites included, in the caller's transaction."""
    is_received = ShareGrant.viewer_phone == profile.phone
    if keeps_received_invites:
        is_received &= ShareGrant.state != GrantState.PENDING
    is_involved = (ShareGrant.owner_id == profile.id) | is_received
    for grant in db.session.scalars(delete(ShareGrant).where(is_involved).returning(ShareGrant)):
        if grant.state != GrantState.REVOKED:
            announce_grant_change(grant)
