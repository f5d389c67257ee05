"""Socket.IO connections. Clients only listen; each joins the room of its session."""

from flask import request
from flask_socketio import ConnectionRefusedError, join_room

from ringwell.access import authenticate_token
from ringwell.errors import ApiError
from ringwell.extensions import socketio
from ringwell.services import sessions


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        auth_session = authenticate_token(str(token))
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from None
    if auth_session.user_id is None:
        raise ConnectionRefusedError("forbidden")
    join_room(str(auth_session.id))
    sessions.record_socket(auth_session, get_socket_id())


def handle_disconnect(_reason: object = None) -> None:
    sessions.remove_socket(get_socket_id())


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
