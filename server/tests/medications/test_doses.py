from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.models.staff import StaffRole
from tests.factories.accounts import ShareGrantFactory, StaffMemberFactory
from tests.support.clients import create_client
from tests.support.database import record_statements
from tests.support.jobs import run_concurrently


def get_summary_entries(client):
    sections = client.get("/health-summary").json["sections"]
    return next(section["entries"] for section in sections if section["key"] == "medicines")


def test_concurrent_repeats_record_one_dose(medicines):
    medication = medicines.add_medication()

    responses = run_concurrently([lambda: medicines.put_dose_record(medication)] * 3)

    assert {response.status_code for response in responses} == {200}
    assert medicines.list_dose_statuses() == ["taken"]


def test_delayed_request_does_not_reverse_a_later_undo(medicines, time_machine):
    medication = medicines.add_medication()
    taken_at = get_now().isoformat()
    time_machine.shift(60)
    medicines.put_dose_record(medication, "undone")

    assert medicines.put_dose_record(medication, recordedAt=taken_at).json["status"] == "undone"


def test_phone_with_a_fast_clock_does_not_block_later_answers(medicines, time_machine):
    medication = medicines.add_medication()
    medicines.put_dose_record(medication, recordedAt="2030-01-01T00:00:00Z")
    time_machine.shift(60)

    assert medicines.put_dose_record(medication, "skipped").json["status"] == "skipped"


@pytest.mark.parametrize(
    ("fields", "expected_taken_at"),
    [
        ({"takenAt": "2027-03-01T08:00:00Z"}, "2027-03-01T08:00:00+00:00"),
        ({"takenAt": "2030-01-01T08:00:00Z"}, "2027-03-01T19:00:00+00:00"),
        ({}, "2027-03-01T19:00:00+00:00"),
        ({"status": "skipped", "takenAt": "2027-03-01T08:00:00Z"}, None),
    ],
)
def test_taken_at_is_never_after_the_answer(medicines, time_machine, fields, expected_taken_at):
    medication = medicines.add_medication()
    time_machine.shift(timedelta(hours=12))

    assert medicines.put_dose_record(medication, **fields).json["takenAt"] == expected_taken_at


def test_dose_queued_before_a_stop_is_recorded(medicines):
    medication = medicines.add_medication()
    medicines.put_state(medication, "stopped")

    assert medicines.put_dose_record(medication).status_code == 200


@pytest.mark.parametrize("date", ["0001-01-01", "2027-03-05"])
def test_dose_outside_the_medicines_dates_is_refused(medicines, date):
    assert medicines.put_dose_record(medicines.add_medication(), date=date).status_code == 422


def test_summary_counts_doses_without_paused_days(medicines, client, time_machine):
    medication = medicines.add_medication(instructions="With water")
    medicines.put_dose_record(medication)
    time_machine.shift(timedelta(days=1))
    medicines.put_dose_record(medication, "skipped")
    time_machine.shift(timedelta(days=2))
    medicines.put_state(medication, "paused")
    time_machine.shift(timedelta(days=5))

    assert get_summary_entries(client) == [
        {
            "label": "Amlodipine 5 mg",
            "value": "With water",
            "detail": "Paused · 1 tablet at 8:00 am · 1 of 3 doses marked as taken, 1 skipped",
        }
    ]


def test_manager_read_is_audited(medicines, client, patient):
    medicines.add_medication()
    manager_client = create_client(StaffMemberFactory(role=StaffRole.MANAGER))

    response = manager_client.get(f"/staff/patients/{patient.id}/medications")

    assert [item["name"] for item in response.json["items"]] == ["Amlodipine 5 mg"]
    assert "medicines" in client.get("/me/access-log").text


def test_viewer_with_every_scope_sees_no_medicine(medicines, patient):
    medicines.add_medication(supplyUnits=1)
    grant = ShareGrantFactory(owner=patient, scopes=["vitals", "alerts", "reports"])
    viewer_client = create_client(grant.viewer)

    paths = ["/medications", "/notifications", f"/shared-patients/{patient.id}/home"]

    assert [path for path in paths if "Amlodipine" in viewer_client.get(path).text] == []


def test_list_statement_count_does_not_grow(medicines):
    medicines.add_medication()
    with record_statements() as statements_with_one:
        medicines.list_medications()
    for name in ("Aspirin", "Metformin", "Ramipril"):
        medicines.put_dose_record(medicines.add_medication(name=name))

    with record_statements() as statements_with_four:
        medicines.list_medications()

    assert len(statements_with_four) == len(statements_with_one)


def test_dose_taken_after_an_undo_and_an_edit_has_the_new_amount(medicines):
    medication = medicines.add_medication()
    medicines.put_dose_record(medication, "undone")
    medicines.put_medication(medication, times=["09:00"], units=2)

    record = medicines.put_dose_record(medication).json

    assert (record["time"], record["units"]) == ("09:00", 2)
