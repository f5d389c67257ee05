import pytest

from ringwell.models.audit import AuditAction, AuditEntry
from ringwell.models.staff import StaffRole
from tests.factories.accounts import StaffMemberFactory
from tests.factories.care import MedicalRecordFactory
from tests.factories.consult import DoctorFactory
from tests.support.clients import create_client
from tests.support.database import count_rows


def test_doctor_sets_the_online_state(client, doctor, doctor_client):
    doctor_client.patch("/staff/doctor", json={"online": False})

    assert client.get(f"/doctors/{doctor.id}").json["online"] is False


def test_queue_pages_through_urgent_and_then_oldest(doctor_client, create_consultation):
    oldest = create_consultation("waiting")
    newer = create_consultation("active")
    urgent = create_consultation("waiting", red_flag="chest_pain")
    create_consultation("unpaid")
    create_consultation("closed")

    first_page = doctor_client.get("/staff/consultations?limit=2").json
    query = {"cursor": first_page["nextCursor"]}
    second_page = doctor_client.get("/staff/consultations", query_string=query).json

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert ids == [str(urgent.id), str(oldest.id), str(newer.id)]


def test_doctor_reads_only_the_attached_records(patient, doctor_client, create_consultation):
    attached_record, _ = MedicalRecordFactory.create_batch(2, user_id=patient.id)
    consultation = create_consultation("waiting", records=[attached_record])

    records = doctor_client.get(f"/staff/consultations/{consultation.id}").json["records"]

    assert [record["id"] for record in records] == [str(attached_record.id)]


def test_doctors_read_is_audited(patient, doctor, doctor_client, create_consultation):
    doctor_client.get(f"/staff/consultations/{create_consultation('waiting').id}")

    filters = {"user_id": patient.id, "staff_id": doctor.id, "action": AuditAction.READ}
    assert count_rows(AuditEntry, **filters) == 1


@pytest.mark.parametrize("state", ["unpaid", "cancelled", "refunded"])
def test_doctor_cannot_read_a_consultation_that_is_not_paid(
    doctor_client, create_consultation, state
):
    path = f"/staff/consultations/{create_consultation(state).id}"

    assert doctor_client.get(path).status_code == 404


def test_doctor_cannot_reach_a_colleagues_consultation(create_consultation):
    path = f"/staff/consultations/{create_consultation('active').id}"
    colleague = create_client(DoctorFactory().staff_member)

    responses = [
        colleague.get(path),
        colleague.get(f"{path}/messages"),
        colleague.get(f"{path}/health-summary"),
        colleague.post(f"{path}/messages", json={"text": "Hello"}),
        colleague.post(f"{path}/close"),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize(("state", "final_state"), [("active", "closed"), ("waiting", "waiting")])
def test_doctor_can_close_only_after_replying(
    doctor_client, create_consultation, state, final_state
):
    consultation = create_consultation(state)

    doctor_client.post(f"/staff/consultations/{consultation.id}/close")

    assert consultation.state == final_state


def test_cli_creates_a_listing(app, client):
    phone = StaffMemberFactory(role=StaffRole.DOCTOR).phone
    options = ["--title=Pulmonologist", "--area=lungs", "--area=general", "--fee=1700"]

    app.test_cli_runner().invoke(args=["doctors", "set", phone, *options])

    (item,) = client.get("/doctors?area=lungs").json["items"]
    assert (item["title"], item["fee"]) == ("Pulmonologist", 1700)


def test_cli_fee_change_keeps_the_rest_and_existing_consultations(app, doctor, create_consultation):
    consultation = create_consultation("unpaid")

    app.test_cli_runner().invoke(args=["doctors", "set", doctor.staff_member.phone, "--fee=2500"])

    output = app.test_cli_runner().invoke(args=["doctors", "list"]).output
    assert "Cardiologist\theart\t2500\tonline" in output
    assert consultation.fee == 1800


@pytest.mark.parametrize(
    ("role", "message"),
    [(StaffRole.MANAGER, "has the role manager"), (StaffRole.DOCTOR, "needs --title")],
)
def test_cli_names_why_it_refuses(app, role, message):
    arguments = ["doctors", "set", StaffMemberFactory(role=role).phone, "--fee=100"]

    assert message in app.test_cli_runner().invoke(args=arguments).output
