from datetime import UTC, datetime

import pytest

from tests.medications.support import MedicineList

MONDAY_MORNING = datetime(2027, 3, 1, 7, tzinfo=UTC)


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(MONDAY_MORNING, tick=False)


@pytest.fixture
def medicines(frozen_clock, client):
    assert client.patch("/me", json={"timeZone": "UTC"}).status_code == 200
    return MedicineList(client)
