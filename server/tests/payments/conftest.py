import pytest

from tests.factories.consult import ConsultationFactory
from tests.fakes.hyperswitch import run_fake_hyperswitch


@pytest.fixture
def consultation(patient):
    """An unpaid consultation with a fee of 1800 cents."""
    return ConsultationFactory(user_id=patient.id)


@pytest.fixture
def hyperswitch():
    with run_fake_hyperswitch() as fake:
        yield fake
