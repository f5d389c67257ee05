"""Kills parts of the stack under load, then checks that nothing confirmed was lost or doubled."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.production_stack.polling import wait_until
from ringwell.clock import get_now
from tests.production.load import PatientLoad

PATIENT_COUNT = 4
RECOVERY_TIMEOUT_SECONDS = 300


def kill_api_worker(deployment):
    workers = deployment.stack.processes["api"].list_workers()
    max(workers, key=lambda worker: len(worker.net_connections())).kill()


def kill_celery_worker(deployment):
    deployment.stack.processes["worker"].list_workers()[0].kill()


def kill_realtime_workers(deployment):
    for worker in deployment.stack.processes["realtime"].list_workers():
        worker.kill()


def stop_redis(deployment):
    deployment.stack.processes["redis"].kill_group()


def start_redis(deployment):
    deployment.stack.start_service("redis")


def cut_database_connections(deployment):
    deployment.query_database(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )


FAULTS = (
    kill_api_worker,
    kill_celery_worker,
    stop_redis,
    start_redis,
    cut_database_connections,
    kill_realtime_workers,
    cut_database_connections,
)


def wait_for_two_more_rounds(loads, futures):
    expected_counts = [load.round_count + 2 for load in loads]

    def has_progressed():
        for future in futures:
            if future.done():
                future.result()
                raise AssertionError("The load reached MAX_ROUND_COUNT before the last fault")
        return all(load.round_count >= n for load, n in zip(loads, expected_counts, strict=True))

    wait_until(has_progressed, "the load to progress")


@pytest.fixture(scope="module")
def loads(deployment):
    loads = [PatientLoad(deployment) for _ in range(PATIENT_COUNT)]
    stop_event = threading.Event()
    try:
        with ThreadPoolExecutor(PATIENT_COUNT) as executor:
            futures = [executor.submit(load.run_rounds, stop_event) for load in loads]
            try:
                for inject_fault in FAULTS:
                    wait_for_two_more_rounds(loads, futures)
                    inject_fault(deployment)
                wait_for_two_more_rounds(loads, futures)
            finally:
                stop_event.set()
            for future in futures:
                future.result()
        yield loads
    finally:
        for load in loads:
            load.socket.shutdown()


def query_by_patient(deployment, loads, statement):
    values_by_id = {str(user_id): value for user_id, value in deployment.query_database(statement)}
    return [values_by_id.get(load.id) for load in loads]


def test_each_confirmed_reading_is_stored_once(deployment, loads):
    statement = "SELECT user_id, count(*) FROM reading GROUP BY user_id"

    stored_counts = query_by_patient(deployment, loads, statement)

    assert stored_counts == [load.confirmed_reading_count for load in loads]


def test_each_episode_is_alerted_once(deployment, loads):
    statement = """
        SELECT user_id, count(*) FROM alert_episode JOIN alert ON alert.id = alert_id
        WHERE kind = 'spo2_low' GROUP BY user_id
    """

    assert query_by_patient(deployment, loads, statement) == [load.round_count for load in loads]


def test_ledger_sums_to_the_balance_and_matches_the_payments(deployment, loads):
    statement = """
        SELECT id, ARRAY[
            credit_balance,
            (SELECT sum(delta) FROM credit_entry WHERE user_id = profile.id),
            (SELECT 100 - coalesce(sum(credits_used), 0) FROM payment
                WHERE user_id = profile.id AND state = 'succeeded')
        ] FROM profile
    """

    distinct_amounts = [len(set(row)) for row in query_by_patient(deployment, loads, statement)]

    assert distinct_amounts == [1] * PATIENT_COUNT


@pytest.mark.usefixtures("loads")
def test_gateway_ends_up_with_exactly_the_money_that_we_kept(deployment):
    statement = "SELECT count(*) = 0 FROM refund WHERE confirmed_at IS NULL"
    wait_until(
        lambda: deployment.query_database(statement)[0][0], "the refunds", RECOVERY_TIMEOUT_SECONDS
    )

    gateway = deployment.hyperswitch
    charged = sum(payment["amount_received"] or 0 for payment in gateway.payments.values())
    refunded = sum(refund["amount"] for refund in gateway.refunds.values())
    [(kept,)] = deployment.query_database(
        "SELECT sum(amount) FROM payment WHERE state = 'succeeded'"
    )
    assert charged - refunded == kept


def test_sockets_reconnect_and_receive_new_alerts(loads):
    for load in loads:
        events = load.socket.events
        wait_until(lambda events=events: events.count("connect") > 1, "a reconnection")
        events.clear()

        load.patient.post(
            "/measurements", {"kind": "glucose", "glucose": 45, "glucoseUnit": "mg/dL"}
        )

        assert wait_until(lambda events=events: "alert:new" in events, "alert:new")


@pytest.mark.usefixtures("loads")
def test_beat_and_workers_run_again(deployment):
    statement = f"SELECT at > '{get_now().isoformat()}' FROM heartbeat"

    assert wait_until(lambda: deployment.query_database(statement) == [(True,)], "a beat run")
