"""Records what the signed-in viewer or staff member reads or changes."""

import uuid
from datetime import timedelta

from sqlalchemy import exists, insert, select
from sqlalchemy.orm import joinedload

from ringwell.access import get_current_session, get_viewer_grant
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.audit import AuditAction, AuditEntry, AuditResource
from ringwell.models.profile import Profile
from ringwell.models.share_grant import Scope, ShareGrant
from ringwell.pagination import Page, PageQuery, paginate

REPEAT_WINDOW = timedelta(hours=1)


def add_audit_entry(
    user_id: uuid.UUID,
    action: AuditAction,
    resource: AuditResource,
    resource_id: uuid.UUID | None = None,
) -> None:
    """Record the access to `user_id`'s data in the caller's transaction."""
    actor = get_current_session()
    identity = {
        "user_id": user_id,
        "viewer_id": actor.user_id,
        "staff_id": actor.staff_id,
        "action": action,
        "resource": resource,
    }
    is_repeat = exists(
        select(AuditEntry.id)
        .filter_by(**identity)
        .where(~AuditEntry.is_repeat, AuditEntry.at > get_now() - REPEAT_WINDOW)
    )
    db.session.execute(
        insert(AuditEntry).values(**identity, resource_id=resource_id, is_repeat=is_repeat)
    )


def record_read(
    user_id: uuid.UUID, resource: AuditResource, resource_id: uuid.UUID | None = None
) -> None:
    """Commit the entry for a read, before the data leaves the server."""
    add_audit_entry(user_id, AuditAction.READ, resource, resource_id)
    db.session.commit()


def authorize_viewer_read(owner_id: uuid.UUID, scope: Scope) -> ShareGrant:
    """Check that the current account may read `scope` of `owner_id`, and record the read."""
    grant = get_viewer_grant(owner_id, scope)
    record_read(owner_id, AuditResource(scope))
    return grant


def list_audit_entries(profile: Profile, query: PageQuery) -> Page[AuditEntry]:
    statement = (
        select(AuditEntry)
        .options(joinedload(AuditEntry.viewer), joinedload(AuditEntry.staff_member))
        .where(AuditEntry.user_id == profile.id, ~AuditEntry.is_repeat)
    )
    return paginate(statement, query, (AuditEntry.at, AuditEntry.id))
