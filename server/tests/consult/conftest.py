import pytest

from ringwell.models.consultation import ConsultationState
from tests.factories.consult import ConsultationFactory, DoctorFactory
from tests.support.clients import create_client


@pytest.fixture
def doctor(app):
    return DoctorFactory()


@pytest.fixture
def doctor_client(doctor):
    return create_client(doctor.staff_member)


@pytest.fixture
def create_consultation(patient, doctor):
    """Return a function that creates a consultation of `patient` with `doctor` in a state."""
    return lambda state, **fields: ConsultationFactory(
        user_id=patient.id, doctor=doctor, state=ConsultationState(state), **fields
    )
