from functools import partial

from tests.support.jobs import run_concurrently, run_job
from tests.support.readings import HOUR, MINUTE, NOW

DAY = 24 * HOUR


def list_states(ring):
    return [alert["state"] for alert in ring.list_alerts() if alert["kind"] == "no_data"]


def test_a_ring_without_a_sync_raises_an_alert_after_24_hours(ring):
    run_job("raise_no_data_alerts", NOW + DAY - MINUTE)
    assert list_states(ring) == []

    run_job("raise_no_data_alerts", NOW + DAY)
    assert list_states(ring) == ["open"]


def test_a_ring_that_syncs_without_new_readings_raises_an_alert(ring, time_machine):
    ring.upload_series("hr", [72], NOW)
    time_machine.shift(30 * HOUR)
    ring.upload_series("hr", [72], NOW)

    run_job("raise_no_data_alerts")

    (alert,) = ring.list_alerts()
    assert (alert["kind"], alert["value"], alert["at"]) == ("no_data", 30, NOW.isoformat())
    assert ring.get_vitals()["hr"]["at"] == NOW.isoformat()


def test_one_outage_raises_one_alert_even_after_acknowledgement(ring):
    run_job("raise_no_data_alerts", NOW + DAY)
    ring.acknowledge_open_alert()

    run_job("raise_no_data_alerts", NOW + 3 * DAY)

    assert list_states(ring) == ["acknowledged"]


def test_concurrent_jobs_raise_one_alert(ring):
    run_concurrently([partial(run_job, "raise_no_data_alerts", NOW + DAY)] * 3)

    assert (list_states(ring), ring.count_notifications()) == (["open"], 1)


def test_only_fresh_data_handles_the_alert(ring, time_machine):
    time_machine.shift(2 * DAY)
    run_job("raise_no_data_alerts")

    ring.upload_series("hr", [72], NOW)
    assert list_states(ring) == ["open"]

    ring.upload_series("hr", [72], NOW + 2 * DAY)
    assert list_states(ring) == ["handled"]


def test_a_second_outage_raises_a_second_alert(ring, time_machine):
    time_machine.shift(DAY)
    run_job("raise_no_data_alerts")
    ring.upload_series("hr", [72], NOW + DAY)

    run_job("raise_no_data_alerts", NOW + 2 * DAY)

    assert list_states(ring) == ["open", "handled"]


def test_unpairing_ends_the_outage(client, ring):
    run_job("raise_no_data_alerts", NOW + DAY)

    client.delete(f"/devices/{ring.device_id}")
    run_job("raise_no_data_alerts", NOW + 2 * DAY)

    assert list_states(ring) == ["handled"]


def test_pairing_again_restarts_the_24_hours(client, ring, time_machine):
    ring.upload_series("hr", [72])
    client.delete(f"/devices/{ring.device_id}")
    time_machine.shift(5 * DAY)
    client.post("/devices", json={"bleId": "ring-1", "model": "Colmi R02"})

    run_job("raise_no_data_alerts")

    assert list_states(ring) == []


def test_readings_from_before_pairing_do_not_shorten_the_24_hours(ring):
    ring.upload_series("hr", [72], NOW - 3 * DAY)

    run_job("raise_no_data_alerts", NOW + DAY - MINUTE)

    assert list_states(ring) == []
