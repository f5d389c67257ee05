from functools import partial

from ringwell.models.device import Device
from ringwell.models.reading import Reading
from tests.factories.accounts import ProfileFactory
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.jobs import run_concurrently


def pair_ring(client, ble_id, name=None):
    return client.post("/devices", json={"bleId": ble_id, "model": "Colmi R02", "name": name})


def list_device_ids(client):
    return [device["id"] for device in client.get("/devices").json["items"]]


def test_pairing_a_second_ring_unpairs_the_first(client):
    pair_ring(client, "first")
    second_id = pair_ring(client, "second").json["id"]

    assert list_device_ids(client) == [second_id]


def test_pairing_makes_a_viewer_only_account_a_patient(client):
    client.patch("/me", json={"isViewerOnly": True})

    pair_ring(client, "first")

    assert client.get("/me").json["isViewerOnly"] is False


def test_unpairing_keeps_the_readings(client, ring):
    ring.upload_series("hr", [72])

    assert client.delete(f"/devices/{ring.device_id}").status_code == 204
    assert list_device_ids(client) == []
    assert count_rows(Reading) == 1


def test_pairing_the_same_ring_again_reuses_its_row(client):
    device_id = pair_ring(client, "first").json["id"]
    client.delete(f"/devices/{device_id}")

    pair_ring(client, "first")

    assert list_device_ids(client) == [device_id]


def test_a_ring_with_a_new_ble_id_is_matched_by_name(client):
    device_id = pair_ring(client, "old-phone", name="R02_4C1A").json["id"]

    device = pair_ring(client, "new-phone", name="R02_4C1A").json

    assert (device["id"], device["bleId"]) == (device_id, "new-phone")


def test_a_ring_is_not_matched_across_accounts(client):
    other_id = pair_ring(create_client(ProfileFactory()), "shared", name="R02_4C1A").json["id"]

    assert pair_ring(client, "shared", name="R02_4C1A").json["id"] != other_id


def test_another_patients_ring_cannot_be_unpaired(ring):
    response = create_client(ProfileFactory()).delete(f"/devices/{ring.device_id}")

    assert response.status_code == 404


def test_concurrent_pairing_leaves_one_paired_ring(patient):
    responses = run_concurrently(
        [partial(pair_ring, create_client(patient), f"ring-{index % 2}") for index in range(4)]
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert (count_rows(Device), count_rows(Device, unpaired_at=None)) == (2, 1)
