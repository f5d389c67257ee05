from datetime import timedelta

import pytest
from sqlalchemy import text

from ringwell.clock import get_now
from ringwell.models.audit import AuditEntry
from ringwell.services import audit
from tests.factories.accounts import ShareGrantFactory, StaffMemberFactory
from tests.support.clients import create_client
from tests.support.database import count_rows


@pytest.fixture
def view_dashboard(patient):
    viewer_client = create_client(ShareGrantFactory(owner=patient, scopes=["vitals"]).viewer)
    return lambda: viewer_client.get(f"/shared-patients/{patient.id}/home")


def list_entries(client):
    entries = client.get("/me/access-log").json["items"]
    return [(entry["actorName"], entry["actorRole"], entry["resource"]) for entry in entries]


def test_viewer_read_is_listed(client, view_dashboard):
    view_dashboard()

    assert list_entries(client) == [("Anna Adler", "family", "vitals")]


def test_staff_read_is_listed(client, patient):
    create_client(StaffMemberFactory()).get(f"/staff/patients/{patient.id}")

    assert list_entries(client) == [("Grace Whitfield", "manager", "profile")]


def test_repeat_within_an_hour_is_stored_but_listed_once(client, view_dashboard):
    view_dashboard()
    view_dashboard()

    assert (count_rows(AuditEntry), len(list_entries(client))) == (2, 1)


def test_read_after_an_hour_is_listed_again(client, view_dashboard, time_machine):
    view_dashboard()
    time_machine.move_to(get_now() + timedelta(minutes=61))
    view_dashboard()

    assert len(list_entries(client)) == 2


def test_data_is_withheld_when_the_entry_cannot_be_stored(app, view_dashboard, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(audit, "INSERT_ENTRIES", text("SELECT 1 / 0"))

    response = view_dashboard()

    assert (response.status_code, "vitals" in response.json) == (500, False)
