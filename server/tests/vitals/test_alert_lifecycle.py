import pytest

from ringwell.extensions import db
from ringwell.models.alert import Alert
from ringwell.services.alerts import mark_alert_handled
from tests.factories.accounts import StaffMemberFactory
from tests.reports.support import post_blood_pressure
from tests.support.clients import connect_socket, list_events
from tests.support.jobs import run_job
from tests.support.readings import HOUR, MINUTE, NOW, build_series

# When the reading after the three of `low_oxygen_alert` is due.
NEXT_READING_AT = NOW - 45 * MINUTE


def list_states(ring):
    return sorted(alert["state"] for alert in ring.list_alerts())


def handle_alert(alert):
    mark_alert_handled(db.session.get(Alert, alert["id"]), StaffMemberFactory())
    db.session.commit()


def test_a_new_alert_is_emitted_to_the_patient(client, ring):
    socket = connect_socket(client.token)

    result = ring.upload_series("spo2", [88, 88, 88])

    assert list_events(socket, "alert:new") == result["alerts"]


@pytest.mark.usefixtures("low_oxygen_alert")
def test_a_fourth_low_reading_updates_the_alert_without_notifying(ring, time_machine):
    time_machine.shift(2 * HOUR)

    result = ring.upload_series("spo2", [85], NEXT_READING_AT)

    assert result["alerts"] == []
    assert [alert["value"] for alert in ring.list_alerts()] == [85]
    assert ring.count_notifications() == 1


@pytest.mark.usefixtures("low_oxygen_alert")
def test_an_acknowledged_episode_stays_silent_while_it_continues(ring):
    ring.acknowledge_open_alert()

    ring.upload_series("spo2", [88, 87, 88], NEXT_READING_AT)

    assert (list_states(ring), ring.count_notifications()) == (["acknowledged"], 1)


@pytest.mark.usefixtures("low_oxygen_alert")
def test_a_new_episode_after_acknowledgement_raises_a_new_alert(ring):
    ring.acknowledge_open_alert()

    ring.upload_series("spo2", [96, 88, 88, 88], NEXT_READING_AT)

    assert (list_states(ring), ring.count_notifications()) == (["acknowledged", "open"], 2)


@pytest.mark.parametrize(
    ("kind", "first_value", "next_value", "expected_state"),
    [
        ("spo2", 88, 84, "acknowledged"),
        ("spo2", 88, 83, "open"),
        ("hr", 125, 144, "acknowledged"),
        ("hr", 125, 145, "open"),
        ("hr", 42, 38, "acknowledged"),
        ("hr", 42, 37, "open"),
    ],
)
def test_an_acknowledged_alert_reopens_when_it_gets_worse_by_the_margin(
    ring, kind, first_value, next_value, expected_state
):
    ring.upload_series(kind, [first_value] * 3)
    ring.acknowledge_open_alert()

    ring.upload_series(kind, [next_value], NEXT_READING_AT)

    assert list_states(ring) == [expected_state]
    assert ring.count_notifications() == (2 if expected_state == "open" else 1)


@pytest.mark.usefixtures("low_oxygen_alert")
def test_gradual_worsening_counts_from_the_acknowledged_value(ring):
    ring.acknowledge_open_alert()

    for reading in build_series("spo2", [86, 84, 83], NEXT_READING_AT):
        ring.upload_readings([reading])

    assert list_states(ring) == ["open"]


def test_a_handled_alert_reopens_when_its_episode_gets_worse(ring, low_oxygen_alert):
    handle_alert(low_oxygen_alert)

    (alert,) = ring.upload_series("spo2", [80], NEXT_READING_AT)["alerts"]

    assert (alert["id"], alert["state"], alert["handledAt"]) == (
        low_oxygen_alert["id"],
        "open",
        None,
    )


@pytest.mark.usefixtures("low_oxygen_alert")
def test_an_earlier_episode_that_gets_worse_joins_the_open_alert(ring):
    ring.acknowledge_open_alert()
    ring.upload_series("spo2", [96, 88, 88, 88], NEXT_READING_AT)

    ring.upload_series("spo2", [80], NOW - HOUR + MINUTE)

    assert list_states(ring) == ["acknowledged", "open"]


def test_a_new_episode_an_hour_later_notifies_the_open_alert_again(
    ring, low_oxygen_alert, time_machine
):
    time_machine.shift(HOUR)

    (alert,) = ring.upload_series("spo2", [96, 86, 86, 86], NOW)["alerts"]

    assert (alert["id"], alert["value"]) == (low_oxygen_alert["id"], 86)
    assert ring.count_notifications() == 2


@pytest.mark.usefixtures("low_oxygen_alert")
def test_a_new_episode_within_the_hour_is_notified_when_the_hour_ends(ring, time_machine):
    time_machine.shift(30 * MINUTE)
    ring.upload_series("spo2", [96, 86, 86, 86], NOW)

    run_job("send_deferred_alert_notifications", NOW + 59 * MINUTE)
    assert ring.count_notifications() == 1

    run_job("send_deferred_alert_notifications", NOW + HOUR)
    run_job("send_deferred_alert_notifications", NOW + 3 * HOUR)
    assert ring.count_notifications() == 2


def test_an_older_episode_is_listed_under_the_open_alert(client, ring, low_oxygen_alert):
    ring.upload_series("spo2", [82, 82, 82], NOW - 10 * HOUR)

    detail = client.get(f"/alerts/{low_oxygen_alert['id']}").json

    assert detail["at"] == low_oxygen_alert["at"]
    assert [episode["value"] for episode in detail["earlierEpisodes"]] == [82]


def test_acknowledging_a_handled_alert_changes_nothing(client, low_oxygen_alert):
    handle_alert(low_oxygen_alert)

    alert = client.post(f"/alerts/{low_oxygen_alert['id']}/acknowledge").json

    assert (alert["state"], alert["acknowledgedAt"]) == ("handled", None)


def test_the_detail_of_a_past_episode_reports_the_recovery(client, ring):
    (alert,) = ring.upload_series("spo2", [88, 88, 88, 95], NOW - 11 * HOUR)["alerts"]
    ring.upload_series("spo2", [97], NOW)

    detail = client.get(f"/alerts/{alert['id']}").json

    assert [point["value"] for point in detail["points"]] == [88, 88, 88, 95]
    assert (detail["latest"]["value"], detail["latest"]["isInRange"]) == (97, True)


def test_a_blood_pressure_reading_raises_an_alert_of_its_own_kind(client, ring):
    post_blood_pressure(client, 185, 110)

    (alert,) = ring.list_alerts()
    assert (alert["kind"], alert["value"], alert["secondaryValue"]) == ("bp_high", 185, 110)
    assert ring.count_notifications() == 1
