import pytest

from tests.reports.support import NOW
from tests.support.readings import RingClient


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def ring(client):
    """A ring that was paired at `NOW`, so earlier periods get a report only if they have data."""
    return RingClient(client)
