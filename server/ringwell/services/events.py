"""Socket.IO events to the app."""

import uuid
from typing import Any

from ringwell.access import list_socket_rooms
from ringwell.after_commit import run_after_commit
from ringwell.extensions import socketio


def emit_to_user(user_id: uuid.UUID, event_name: str, payload: dict[str, Any]) -> None:
    """Send the JSON-ready `payload` to the account's signed-in phones after the commit."""
    rooms = list_socket_rooms(user_id)
    # An empty `to` would broadcast to everyone.
    if rooms:
        run_after_commit(lambda: socketio.emit(event_name, payload, to=rooms))
