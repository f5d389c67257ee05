"""Walks every operation with each kind of caller that it must refuse."""

import pytest

from ringwell.models.staff import StaffRole
from tests.access.operations import collect_ids, collect_statuses, list_operations
from tests.factories.accounts import StaffMemberFactory
from tests.support.clients import create_client

ANONYMOUS_PATHS = (
    "/auth/code",
    "/auth/verify",
    "/config",
    "/exports/{token}",
    "/health",
    "/images/{image_id}/{variant}",
    "/payment-return",
    "/payment-webhook",
    "/staff/auth/code",
    "/staff/auth/verify",
)
ALL_STAFF_PREFIXES = ("/auth/renew", "/auth/sign-out", "/staff/me")
PREFIXES_BY_ROLE = {
    StaffRole.MANAGER: (
        "/staff/alerts",
        "/staff/follow-ups",
        "/staff/patients",
        "/staff/records",
        "/staff/work-queue",
    ),
    StaffRole.DOCTOR: (
        "/staff/consultations",
        "/staff/doctor",
        "/staff/drugs",
        "/staff/prescriptions",
    ),
    StaffRole.PHARMACIST: ("/staff/drugs", "/staff/orders"),
}


@pytest.fixture
def protected_operations(app):
    return [operation for operation in list_operations() if operation.path not in ANONYMOUS_PATHS]


def test_request_without_a_token_is_a_401(protected_operations, anonymous_client):
    statuses = collect_statuses(protected_operations, anonymous_client)

    assert statuses == {401: collect_ids(protected_operations)}


def test_patient_reaches_no_staff_route(protected_operations, client):
    operations = [op for op in protected_operations if op.path.startswith("/staff/")]

    assert collect_statuses(operations, client) == {403: collect_ids(operations)}


@pytest.mark.parametrize("role", StaffRole)
def test_staff_reach_no_route_outside_their_role(protected_operations, role):
    allowed_prefixes = ALL_STAFF_PREFIXES + PREFIXES_BY_ROLE[role]
    operations = [op for op in protected_operations if not op.path.startswith(allowed_prefixes)]

    statuses = collect_statuses(operations, create_client(StaffMemberFactory(role=role)))

    assert statuses == {403: collect_ids(operations)}
