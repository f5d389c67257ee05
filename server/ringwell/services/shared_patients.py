"""A viewer's list of the people who share with her, each with a status limited to its scopes."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ScalarSelect, bindparam, func, select

from ringwell.extensions import db
from ringwell.models.alert import Alert, AlertState
from ringwell.models.device import Device
from ringwell.models.profile import Profile
from ringwell.models.share_grant import GrantState, Scope, ShareGrant
from ringwell.pagination import Page
from ringwell.services.audit import list_status_targets, record_reads
from ringwell.services.share_grants import accept_invites


@dataclass(frozen=True)
class SharedPatient:
    owner_id: uuid.UUID
    name: str
    time_zone: str
    scopes: list[str]
    last_reading_at: datetime | None
    open_alert_count: int | None
    acknowledged_alert_count: int | None


def select_alert_count(state: AlertState) -> ScalarSelect[int]:
    condition = (
        (Alert.user_id == Profile.id) & (Alert.state == state) & Alert.withdrawn_at.is_(None)
    )
    return select(func.count()).where(condition).scalar_subquery()


SELECT_SHARED_PATIENTS = (
    select(
        Profile,
        ShareGrant.scopes,
        select(func.max(Device.last_reading_at))
        .where(Device.user_id == Profile.id)
        .scalar_subquery(),
        select_alert_count(AlertState.OPEN),
        select_alert_count(AlertState.ACKNOWLEDGED),
    )
    .join(ShareGrant, ShareGrant.owner_id == Profile.id)
    .where(ShareGrant.viewer_id == bindparam("viewer_id"), ShareGrant.state == GrantState.ACCEPTED)
    .order_by(Profile.name, Profile.id)
)


def list_shared_patients(viewer: Profile) -> Page[SharedPatient]:
    """Accept the viewer's pending invites, then return everyone she follows, as one page."""
    accept_invites(viewer)
    rows = db.session.execute(SELECT_SHARED_PATIENTS, {"viewer_id": viewer.id})
    patients = [
        SharedPatient(
            owner_id=owner.id,
            name=owner.display_name,
            time_zone=owner.time_zone,
            scopes=scopes,
            last_reading_at=last_reading_at if Scope.VITALS in scopes else None,
            open_alert_count=open_count if Scope.ALERTS in scopes else None,
            acknowledged_alert_count=acknowledged_count if Scope.ALERTS in scopes else None,
        )
        for owner, scopes, last_reading_at, open_count, acknowledged_count in rows
    ]
    record_reads(
        [
            target
            for patient in patients
            for target in list_status_targets(patient.owner_id, patient.scopes)
        ]
    )
    return Page(patients, None)
