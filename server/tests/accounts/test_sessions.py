from datetime import timedelta

import pytest
from sqlalchemy import update

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.auth import AuthSession
from ringwell.services.events import emit_to_user
from tests.factories.accounts import ProfileFactory, StaffMemberFactory
from tests.support.clients import connect_socket, create_client, list_events


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic abc"])
def test_unusable_token_is_a_401(anonymous_client, header):
    assert anonymous_client.get("/me", headers={"Authorization": header}).status_code == 401


def test_token_expires_after_30_days(client, time_machine):
    time_machine.move_to(get_now() + timedelta(days=30, seconds=1))

    assert client.get("/me").status_code == 401


def test_unexpired_token_of_an_expired_session_is_a_401(client):
    db.session.execute(update(AuthSession).values(expires_at=get_now()))
    db.session.commit()

    assert client.get("/me").status_code == 401


def test_session_of_a_disabled_staff_member_is_a_401(app):
    staff_client = create_client(StaffMemberFactory(is_enabled=False))

    assert staff_client.get("/staff/me").status_code == 401


def test_token_from_a_host_whose_clock_runs_ahead_is_accepted(client, time_machine):
    time_machine.move_to(get_now() - timedelta(seconds=10))

    assert client.get("/me").status_code == 200


def test_renewed_token_outlasts_the_first(client, time_machine):
    time_machine.move_to(get_now() + timedelta(days=29))
    token = client.post("/auth/renew").json["token"]
    time_machine.move_to(get_now() + timedelta(days=29))

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_phones_signed_in(client, patient):
    other_client = create_client(patient)

    client.post("/auth/sign-out")

    assert other_client.get("/me").status_code == 200


def test_sign_out_closes_the_socket(client):
    socket = connect_socket(client.token)

    client.post("/auth/sign-out")

    assert not socket.is_connected()


def test_socket_with_an_unusable_token_is_refused(app):
    assert not connect_socket("a.b.c").is_connected()


def test_socket_with_a_staff_token_is_refused(app):
    assert not connect_socket(create_client(StaffMemberFactory()).token).is_connected()


def test_event_is_sent_only_after_the_commit(client, patient):
    socket = connect_socket(client.token)

    emit_to_user(patient.id, "order:state", {"id": "1"})
    events_before_commit = list_events(socket, "order:state")
    db.session.commit()

    assert (events_before_commit, list_events(socket, "order:state")) == ([], [{"id": "1"}])


def test_rollback_discards_the_event(client, patient):
    socket = connect_socket(client.token)

    emit_to_user(patient.id, "order:state", {"id": "1"})
    db.session.rollback()
    db.session.commit()

    assert list_events(socket, "order:state") == []


def test_event_for_a_signed_out_account_reaches_nobody(client):
    socket = connect_socket(client.token)

    emit_to_user(ProfileFactory().id, "order:state", {"id": "1"})
    db.session.commit()

    assert list_events(socket, "order:state") == []
