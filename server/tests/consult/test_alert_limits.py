import pytest

from ringwell.models.alert_limits import AlertLimits
from ringwell.models.audit import AuditAction, AuditEntry, AuditResource
from tests.factories.consult import DoctorFactory
from tests.support.clients import create_client
from tests.support.database import count_rows

LIMITS = {"spo2Low": 88, "hrHigh": 130, "hrLow": 40}


def put_limits(doctor_client, consultation, **changes):
    path = f"/staff/consultations/{consultation.id}/alert-limits"
    return doctor_client.put(path, json=LIMITS | changes)


def test_patient_sees_the_limits_and_who_set_them(client, doctor_client, create_consultation):
    put_limits(doctor_client, create_consultation("active"))

    limits = client.get("/alert-limits").json

    assert limits.items() >= (LIMITS | {"setByName": "Dr. Ada Okafor"}).items()


def test_change_is_audited_and_announced(client, doctor_client, create_consultation):
    put_limits(doctor_client, create_consultation("active"))

    assert count_rows(AuditEntry, action=AuditAction.CHANGE, resource=AuditResource.ALERT_LIMITS)
    assert [item["kind"] for item in client.get("/notifications").json["items"]] == ["alert_limits"]


@pytest.mark.parametrize("state", ["waiting", "closed"])
def test_limits_need_an_active_consultation(doctor_client, create_consultation, state):
    assert put_limits(doctor_client, create_consultation(state)).status_code == 409
    assert count_rows(AlertLimits) == 0


def test_colleague_cannot_set_the_limits(create_consultation):
    colleague = create_client(DoctorFactory().staff_member)

    assert put_limits(colleague, create_consultation("active")).status_code == 404


@pytest.mark.parametrize("changes", [{"spo2Low": 84}, {"hrHigh": 151}, {"hrLow": 56}])
def test_limit_outside_its_range_is_refused(doctor_client, create_consultation, changes):
    assert put_limits(doctor_client, create_consultation("active"), **changes).status_code == 422
