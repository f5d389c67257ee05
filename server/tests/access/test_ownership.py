"""Walks every operation that names a resource, as people who do not own it."""

from sqlalchemy import select

from dev.settings import ACCOUNTS
from ringwell.extensions import db
from ringwell.services.profiles import find_profile
from tests.access.operations import collect_ids, collect_statuses, list_operations
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import DoctorFactory
from tests.support.clients import create_client
from tests.support.sample_patient import (
    TABLES_BY_PARAMETER,
    create_complete_patient,
    find_resource_ids,
)

PUBLIC_RESOURCE_PATHS = (
    "/doctors/{doctor_id}",
    "/drugs/{drug_id}",
    "/exports/{token}",
    "/images/{image_id}/{variant}",
)
DOCTOR_PREFIXES = ("/staff/consultations/", "/staff/prescriptions/")


def list_private_operations():
    return [
        operation
        for operation in list_operations()
        if "{" in operation.path
        and not operation.path.startswith("/staff/")
        and operation.path not in PUBLIC_RESOURCE_PATHS
    ]


def test_resource_exists_only_for_its_owner(app):
    patient = create_complete_patient()
    resource_ids = find_resource_ids(patient)
    stranger_operations = list_private_operations()
    owner_operations = [op for op in stranger_operations if "{owner_id}" not in op.path]
    operations_by_account = {
        ProfileFactory(): stranger_operations,
        find_profile(ACCOUNTS["viewer"]["phone"]): owner_operations,
        DoctorFactory().staff_member: [
            op for op in list_operations() if op.path.startswith(DOCTOR_PREFIXES)
        ],
    }

    for account, operations in operations_by_account.items():
        statuses = collect_statuses(operations, create_client(account), resource_ids)
        assert statuses == {404: collect_ids(operations)}

    # The same ids are real: the owner is not told 404. Deletions go last.
    owner_operations.sort(key=lambda operation: operation.method == "DELETE")
    assert 404 not in collect_statuses(owner_operations, create_client(patient), resource_ids)


def test_lists_hold_nothing_of_another_patient(app):
    patient = create_complete_patient()
    stranger_client = create_client(ProfileFactory(name="Edith Baum"))
    owned_ids = {
        str(resource_id)
        for table_name in [*TABLES_BY_PARAMETER.values(), "manager_message", "encouragement"]
        for resource_id in db.session.scalars(select(db.metadata.tables[table_name].columns.id))
    } - {stranger_client.get("/me/sessions").json["items"][0]["id"]}

    response_bytes = b"".join(
        operation.send_request(stranger_client).data
        for operation in list_operations()
        if operation.method == "GET" and "{" not in operation.path
    )

    assert [text for text in [*owned_ids, patient.name] if text.encode() in response_bytes] == []
