"""Records what the signed-in viewer or staff member reads or changes."""

import uuid
from collections.abc import Iterable, Sequence
from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple

from flask import Response, after_this_request
from sqlalchemy import select, text
from sqlalchemy.orm import joinedload

from ringwell.access import get_current_session, get_viewer_grant
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.audit import AuditAction, AuditEntry, AuditResource
from ringwell.models.profile import Profile
from ringwell.models.share_grant import Scope, ShareGrant
from ringwell.pagination import Page, PageQuery, fetch_page

REPEAT_WINDOW = timedelta(hours=1)

# One statement for any number of entries, since a list route audits every patient on its page.
INSERT_ENTRIES = text(
    """
    INSERT INTO audit_entry
        (id, user_id, viewer_id, staff_id, action, resource, resource_id, at, is_repeat)
    SELECT gen_random_uuid(), target.user_id, :viewer_id, :staff_id, :action, target.resource,
        target.resource_id, :now, EXISTS (
            SELECT FROM audit_entry AS earlier
            WHERE earlier.user_id = target.user_id AND NOT earlier.is_repeat
                AND earlier.at > :window_start
                AND coalesce(earlier.viewer_id, earlier.staff_id) = :actor_id
                AND earlier.action = CAST(:action AS varchar) AND earlier.resource = target.resource
        )
    FROM unnest(
        CAST(:user_ids AS uuid[]), CAST(:resources AS text[]), CAST(:resource_ids AS uuid[])
    ) AS target(user_id, resource, resource_id)
    """
)


class AuditTarget(NamedTuple):
    user_id: uuid.UUID
    resource: AuditResource
    resource_id: uuid.UUID | None = None


def add_audit_entries(action: AuditAction, targets: Sequence[AuditTarget]) -> None:
    """Record the access to each of `targets` in the caller's transaction."""
    if not targets:
        return
    actor = get_current_session()
    now = get_now()
    parameters = {
        "viewer_id": actor.user_id,
        "staff_id": actor.staff_id,
        "actor_id": actor.user_id or actor.staff_id,
        "action": action.value,
        "now": now,
        "window_start": now - REPEAT_WINDOW,
        "user_ids": [target.user_id for target in targets],
        "resources": [target.resource.value for target in targets],
        "resource_ids": [target.resource_id for target in targets],
    }
    db.session.execute(INSERT_ENTRIES, parameters)


def add_audit_entry(
    user_id: uuid.UUID,
    action: AuditAction,
    resource: AuditResource,
    resource_id: uuid.UUID | None = None,
) -> None:
    add_audit_entries(action, [AuditTarget(user_id, resource, resource_id)])


def record_reads(targets: Sequence[AuditTarget]) -> None:
    """Commit the entries for a read after the view succeeds, before the data leaves the server.

    The read and its entries then share one transaction. If the commit fails, the response is a 500.
    """

    @after_this_request
    def commit_entries(response: Response) -> Response:
        if response.status_code < HTTPStatus.BAD_REQUEST:
            add_audit_entries(AuditAction.READ, targets)
            db.session.commit()
        return response


def record_read(
    user_id: uuid.UUID, resource: AuditResource, resource_id: uuid.UUID | None = None
) -> None:
    record_reads([AuditTarget(user_id, resource, resource_id)])


def record_list_read(user_ids: Iterable[uuid.UUID | None], resource: AuditResource) -> None:
    """Record one read per patient on a list page. The row of a deleted account has no patient."""
    unique_ids = sorted({user_id for user_id in user_ids if user_id is not None})
    record_reads([AuditTarget(user_id, resource) for user_id in unique_ids])


def list_status_targets(owner_id: uuid.UUID, scopes: Sequence[str]) -> list[AuditTarget]:
    """Return what a viewer with `scopes` reads on `owner_id`'s dashboard or status row."""
    shown_scopes = [scope for scope in (Scope.VITALS, Scope.ALERTS) if scope in scopes]
    resources = [AuditResource(scope) for scope in shown_scopes] or [AuditResource.PROFILE]
    return [AuditTarget(owner_id, resource) for resource in resources]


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
    return fetch_page(statement, query, (AuditEntry.at, AuditEntry.id))
