"""A health manager's access to patients. Every function here writes an audit entry."""

import uuid
from typing import Any, TypeVar, cast

from sqlalchemy import bindparam, select

from ringwell.errors import require_found
from ringwell.extensions import db
from ringwell.models.audit import AuditAction, AuditResource
from ringwell.models.base import OwnedMixin
from ringwell.models.profile import Profile
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.audit import add_audit_entry, record_list_read, record_read

Resource = TypeVar("Resource", bound=OwnedMixin)

SELECT_PATIENT = select(Profile).where(Profile.id == bindparam("patient_id"))


def _get_patient(patient_id: uuid.UUID) -> Profile:
    return require_found(db.session.scalar(SELECT_PATIENT, {"patient_id": patient_id}))


def get_patient_for_read(patient_id: uuid.UUID, resource: AuditResource) -> Profile:
    patient = _get_patient(patient_id)
    record_read(patient_id, resource)
    return patient


def get_patient_for_change(patient_id: uuid.UUID, resource: AuditResource) -> Profile:
    """Return the patient. The audit entry is committed with the caller's change."""
    patient = _get_patient(patient_id)
    add_audit_entry(patient_id, AuditAction.CHANGE, resource)
    return patient


def get_resource_for_read(
    model: type[Resource], resource_id: uuid.UUID, resource: AuditResource
) -> Resource:
    row = require_found(db.session.get(model, resource_id))
    record_read(row.user_id, resource, resource_id)
    return row


def get_resource_for_change(
    model: type[Resource],
    resource_id: uuid.UUID,
    resource: AuditResource,
    *,
    for_update: bool = True,
) -> Resource:
    """Return the row. The audit entry is committed with the caller's change."""
    row = require_found(db.session.get(model, resource_id, with_for_update=for_update or None))
    add_audit_entry(row.user_id, AuditAction.CHANGE, resource, resource_id)
    return row


def list_patients(query: dict[str, Any]) -> Page[Profile]:
    """Return onboarded patients, newest first, without accounts that only follow a relative."""
    statement = select(Profile).where(Profile.name.is_not(None), ~Profile.is_viewer_only)
    if query["phone"] is not None:
        statement = statement.filter_by(phone=query["phone"], is_phone_released=False)
    page = fetch_page(statement, cast(PageQuery, query), (Profile.created_at, Profile.id))
    record_list_read([patient.id for patient in page.items], AuditResource.PROFILE)
    return page
