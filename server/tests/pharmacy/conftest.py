import pytest

from ringwell.models.staff import StaffRole
from tests.factories.accounts import StaffMemberFactory
from tests.support.clients import create_client
from tests.support.shopper import Shopper


@pytest.fixture
def shopper(patient):
    return Shopper(patient)


@pytest.fixture
def pharmacist(app):
    return create_client(StaffMemberFactory(role=StaffRole.PHARMACIST))
