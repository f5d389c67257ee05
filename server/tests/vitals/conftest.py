import pytest

from tests.factories.accounts import ShareGrantFactory
from tests.support.clients import create_client
from tests.support.readings import NOW, RingClient


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def ring(client):
    return RingClient(client)


@pytest.fixture
def low_oxygen_alert(ring):
    """An open alert from three readings of 88 that began an hour before `NOW`."""
    return ring.upload_series("spo2", [88, 88, 88])["alerts"][0]


@pytest.fixture
def grant(patient):
    return ShareGrantFactory(owner=patient)


@pytest.fixture
def viewer_client(grant):
    return create_client(grant.viewer)
