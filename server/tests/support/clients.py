"""HTTP and Socket.IO clients for tests."""

import contextvars

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from ringwell.extensions import db, socketio
from ringwell.services.sessions import start_session


def run_in_empty_context(function, *args, **kwargs):
    """Run `function` without the test's application context, and so without its session."""
    return contextvars.Context().run(function, *args, **kwargs)


class ApiClient(FlaskClient):
    """Gives each request its own database session, so that a missing commit fails the test."""

    token = None

    def open(self, *args, **kwargs):
        response = run_in_empty_context(super().open, *args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def create_client(account=None):
    """Return a client that is signed in as the Profile or StaffMember `account`, if given."""
    client = current_app.test_client()
    if account is not None:
        client.token = start_session(account)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    return client


def connect_socket(token):
    app = current_app._get_current_object()
    return run_in_empty_context(socketio.test_client, app, auth={"token": token})


def list_events(socket, event_name):
    """Return the payloads of `event_name`, and discard everything received so far."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]
