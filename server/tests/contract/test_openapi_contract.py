"""Schemathesis sends valid and invalid requests to every operation, on a fully seeded database."""

from types import SimpleNamespace

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance
from sqlalchemy import select

from dev.gateways import create_fake_gateways
from dev.openapi import OPENAPI_PATH
from dev.settings import ACCOUNTS
from ringwell.extensions import db
from ringwell.models.consultation import Consultation
from ringwell.models.drug import Drug
from ringwell.models.staff import StaffMember
from ringwell.schemas.base import convert_to_camel_case
from ringwell.services.profiles import find_profile
from ringwell.services.sessions import start_session
from tests.fakes.serving import serve_fake
from tests.support.sample_patient import create_complete_patient, find_resource_ids

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def server(migrated_app, tmp_path_factory):
    """The application on a loopback port, with accounts by principal and ids of real rows."""
    app_settings = migrated_app.extensions["settings"]
    app_settings.storage_directory = tmp_path_factory.mktemp("files")
    migrated_app.extensions["gateways"] = create_fake_gateways(app_settings)
    with migrated_app.app_context():
        patient = create_complete_patient()
        resource_ids = find_resource_ids(patient)
        doctor = db.session.get(Consultation, resource_ids["consultation_id"]).doctor
        resource_ids |= {
            "doctor_id": doctor.id,
            "drug_id": db.session.scalars(select(Drug.id).limit(1)).one(),
            "patient_id": patient.id,
        }
        accounts = {member.role: member for member in db.session.scalars(select(StaffMember))}
        accounts |= {
            "doctor": doctor.staff_member,
            "patient": patient,
            "viewer": find_profile(ACCOUNTS["viewer"]["phone"]),
        }
        fixture = SimpleNamespace(app=migrated_app, accounts=accounts, resource_ids=resource_ids)
        with serve_fake(fixture):
            yield fixture


def create_headers(server, case):
    principals = case.operation.definition.raw["x-access"]
    principal = "viewer" if "{owner_id}" in case.path else principals[0]
    if principal == "anonymous":
        return {}
    return {"Authorization": f"Bearer {start_session(server.accounts[principal])}"}


def use_real_ids(server, case):
    """Replace the generated ids, which name no row, so that the request gets past the 404."""
    for name in case.path_parameters.keys() & server.resource_ids.keys():
        case.path_parameters[name] = str(server.resource_ids[name])
    if isinstance(case.body, dict):
        for name, resource_id in server.resource_ids.items():
            if isinstance(case.body.get(key := convert_to_camel_case(name)), str):
                case.body[key] = str(resource_id)


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_no_server_error_and_matches_its_schema(server, case):
    use_real_ids(server, case)

    case.call_and_validate(base_url=server.url, headers=create_headers(server, case), checks=CHECKS)
