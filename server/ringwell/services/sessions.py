"""Sessions: their tokens, their sockets and their end."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, delete, select

from ringwell.after_commit import run_after_commit
from ringwell.clock import get_now
from ringwell.errors import NotFoundError
from ringwell.extensions import db, socketio
from ringwell.models.auth import AuthSession, SocketConnection
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffMember
from ringwell.pagination import Page, PageQuery, fetch_page

SESSION_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class SignedInPhone:
    id: uuid.UUID
    device_name: str | None
    is_current: bool
    created_at: datetime
    last_active_at: datetime


def create_token(auth_session: AuthSession) -> str:
    return str(create_access_token(str(auth_session.id), expires_delta=SESSION_LIFETIME))


def start_session(account: Profile | StaffMember, device_name: str | None = None) -> str:
    """Commit a new session for `account`, and return its token."""
    auth_session = AuthSession(
        user_id=account.id if isinstance(account, Profile) else None,
        staff_id=account.id if isinstance(account, StaffMember) else None,
        device_name=device_name,
        expires_at=get_now() + SESSION_LIFETIME,
    )
    db.session.add(auth_session)
    db.session.commit()
    return create_token(auth_session)


def renew_session(auth_session: AuthSession) -> str:
    auth_session.last_active_at = get_now()
    auth_session.expires_at = get_now() + SESSION_LIFETIME
    if auth_session.profile is not None:
        auth_session.profile.last_active_at = get_now()
    db.session.commit()
    return create_token(auth_session)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, and close their sockets after the commit."""
    for socket_id in db.session.scalars(
        select(SocketConnection.socket_id).join(AuthSession).where(condition)
    ):
        run_after_commit(partial(socketio.server.disconnect, socket_id, namespace="/"))
    db.session.execute(delete(AuthSession).where(condition))


def end_session(auth_session: AuthSession) -> None:
    revoke_sessions(AuthSession.id == auth_session.id)
    db.session.commit()


def end_expired_sessions(now: datetime) -> None:
    revoke_sessions(AuthSession.expires_at <= now)
    db.session.commit()


def record_socket(auth_session: AuthSession, socket_id: str) -> None:
    auth_session.last_active_at = get_now()
    db.session.add(SocketConnection(socket_id=socket_id, session_id=auth_session.id))
    db.session.commit()


def remove_socket(socket_id: str) -> None:
    # `revoke_sessions` reaches this from an after-commit callback, where the session is unusable.
    with db.engine.begin() as connection:
        connection.execute(delete(SocketConnection).filter_by(socket_id=socket_id))


def list_signed_in_phones(current_session: AuthSession, query: PageQuery) -> Page[SignedInPhone]:
    statement = select(AuthSession).where(
        AuthSession.user_id == current_session.user_id, AuthSession.expires_at > get_now()
    )
    page = fetch_page(statement, query, (AuthSession.created_at, AuthSession.id))
    phones = [
        SignedInPhone(
            id=auth_session.id,
            device_name=auth_session.device_name,
            is_current=auth_session.id == current_session.id,
            created_at=auth_session.created_at,
            last_active_at=auth_session.last_active_at,
        )
        for auth_session in page.items
    ]
    return Page(phones, page.next_cursor)


def end_own_session(profile: Profile, session_id: uuid.UUID) -> None:
    auth_session = db.session.get(AuthSession, session_id)
    if auth_session is None or auth_session.user_id != profile.id:
        raise NotFoundError
    end_session(auth_session)
