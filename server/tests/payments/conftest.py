import pytest

from tests.factories.consult import ConsultationFactory
from tests.fakes.hyperswitch import FakeHyperswitch
from tests.fakes.serving import serve_fake


@pytest.fixture
def consultation(patient):
    """An unpaid consultation with a fee of 1800 cents."""
    return ConsultationFactory(user_id=patient.id)


@pytest.fixture
def hyperswitch():
    with serve_fake(FakeHyperswitch()) as fake:
        yield fake
