import pytest

from ringwell.extensions import mail
from tests.factories.accounts import StaffMemberFactory
from tests.support.clients import create_client


@pytest.fixture
def manager(app):
    return StaffMemberFactory()


@pytest.fixture
def manager_client(manager):
    return create_client(manager)


@pytest.fixture
def sent_mail(app):
    with mail.record_messages() as messages:
        yield messages
