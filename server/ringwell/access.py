"""Who may do what. Every request and every socket event is decided here, denying by default."""

import enum
import uuid
from collections.abc import Callable, Iterable
from typing import Any, TypeVar, cast

import structlog
from flask import current_app, g, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.interfaces import ORMOption

from ringwell.clock import get_now
from ringwell.errors import ApiError, StatusError, require_found
from ringwell.extensions import db
from ringwell.models.auth import AuthSession
from ringwell.models.base import OwnedMixin
from ringwell.models.profile import Profile
from ringwell.models.share_grant import GrantState, Scope, ShareGrant
from ringwell.models.staff import StaffMember, StaffRole

View = TypeVar("View", bound=Callable[..., Any])
Owned = TypeVar("Owned", bound=OwnedMixin)

SELECT_SESSION = (
    select(AuthSession)
    .options(joinedload(AuthSession.profile), joinedload(AuthSession.staff_member))
    .where(AuthSession.id == bindparam("session_id"))
)
SELECT_VIEWER_GRANT = (
    select(ShareGrant)
    .options(joinedload(ShareGrant.owner))
    .filter_by(owner_id=bindparam("owner_id"), viewer_id=bindparam("viewer_id"))
    .order_by(ShareGrant.state != GrantState.ACCEPTED)
    .limit(1)
)


class Principal(enum.StrEnum):
    ANONYMOUS = "anonymous"
    PATIENT = "patient"
    MANAGER = "manager"
    DOCTOR = "doctor"
    PHARMACIST = "pharmacist"


def _set_policy(view: View, principals: Iterable[Principal]) -> View:
    view.access_policy = frozenset(principals)  # type: ignore[attr-defined]
    return view


def get_policy(view: Callable[..., Any]) -> frozenset[Principal] | None:
    return getattr(view, "access_policy", None)


def allow_anonymous(view: View) -> View:
    return _set_policy(view, [Principal.ANONYMOUS])


def require_patient(view: View) -> View:
    """Admit any app account. A family viewer is one too."""
    return _set_policy(view, [Principal.PATIENT])


def require_staff(*roles: StaffRole) -> Callable[[View], View]:
    return lambda view: _set_policy(view, [Principal(role) for role in roles])


def require_session(view: View) -> View:
    """Admit app accounts and all staff."""
    return _set_policy(view, set(Principal) - {Principal.ANONYMOUS})


def find_active_session(session_id: uuid.UUID) -> AuthSession | None:
    auth_session = db.session.scalar(SELECT_SESSION, {"session_id": session_id})
    if auth_session is None or auth_session.expires_at <= get_now():
        return None
    if auth_session.staff_member is not None and not auth_session.staff_member.is_enabled:
        return None
    return auth_session


def authenticate_token(token: str) -> AuthSession:
    """Return the live session that `token` refers to. Any unusable token is a 401."""
    try:
        session_id = uuid.UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException, ValueError) as error:
        raise StatusError(401) from error
    auth_session = find_active_session(session_id)
    if auth_session is None:
        raise StatusError(401)
    return auth_session


def enforce_route_policy() -> None:
    """Authenticate the request and check the view's policy, before any input is parsed."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    policy = get_policy(current_app.view_functions[request.endpoint]) or frozenset()
    if Principal.ANONYMOUS in policy:
        return
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise StatusError(401)
    auth_session = authenticate_token(token)
    structlog.contextvars.bind_contextvars(session_id=str(auth_session.id))
    staff_member = auth_session.staff_member
    if (Principal(staff_member.role) if staff_member else Principal.PATIENT) not in policy:
        raise StatusError(403)
    g.auth_session = auth_session


def get_current_session() -> AuthSession:
    return cast(AuthSession, g.auth_session)


def get_current_profile() -> Profile:
    return cast(Profile, get_current_session().profile)


def get_current_staff() -> StaffMember:
    return cast(StaffMember, get_current_session().staff_member)


def get_owned(
    model: type[Owned], resource_id: uuid.UUID, *options: ORMOption, for_update: bool = False
) -> Owned:
    """Return the current patient's row of `model`. Another person's row is a 404."""
    statement = select(model).filter_by(id=resource_id, user_id=get_current_profile().id)
    statement = statement.options(*options)
    if for_update:
        statement = statement.with_for_update(of=model).execution_options(populate_existing=True)
    return require_found(db.session.scalars(statement).unique().one_or_none())


def get_viewer_grant(owner_id: uuid.UUID, scope: Scope | None = None) -> ShareGrant:
    """Return the accepted grant from `owner_id` to the current account, which has `scope`."""
    parameters = {"owner_id": owner_id, "viewer_id": get_current_profile().id}
    grant = require_found(db.session.scalar(SELECT_VIEWER_GRANT, parameters))
    if grant.state != GrantState.ACCEPTED:
        raise ApiError(403, "grant_revoked", "This person no longer shares with you.")
    if scope is not None and scope not in grant.scopes:
        raise ApiError(403, "scope_missing", f"This person does not share {scope} with you.")
    return grant


def list_viewer_ids(owner_id: uuid.UUID, scope: Scope) -> list[uuid.UUID]:
    """Return the accounts that may receive `owner_id`'s data of `scope` right now."""
    viewer_ids = db.session.scalars(
        select(ShareGrant.viewer_id).where(
            ShareGrant.owner_id == owner_id,
            ShareGrant.state == GrantState.ACCEPTED,
            ShareGrant.scopes.contains([scope]),
        )
    )
    return [viewer_id for viewer_id in viewer_ids if viewer_id is not None]


def list_socket_rooms(user_id: uuid.UUID) -> list[str]:
    """Return the rooms of `user_id`'s live sessions, so that an ended session receives nothing."""
    session_ids = db.session.scalars(
        select(AuthSession.id).where(
            AuthSession.user_id == user_id, AuthSession.expires_at > get_now()
        )
    )
    return [str(session_id) for session_id in session_ids]
