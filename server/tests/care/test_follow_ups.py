from datetime import timedelta

import pytest

from ringwell.clock import get_now
from tests.support.jobs import run_job


def build_body(due_in=timedelta(days=1), **fields):
    due_at = (get_now() + due_in).isoformat()
    return {"kind": "call", "dueAt": due_at, "title": "Follow-up call"} | fields


@pytest.fixture
def plan_follow_up(manager_client, patient):
    path = f"/staff/patients/{patient.id}/follow-ups"
    return lambda **fields: manager_client.post(path, json=build_body(**fields))


def list_values(client, key, query=""):
    return [item[key] for item in client.get(f"/follow-ups{query}").json["items"]]


def test_planned_items_are_listed_soonest_first(client, plan_follow_up):
    plan_follow_up(title="Later", due_in=timedelta(days=5))
    plan_follow_up(title="Sooner")

    assert list_values(client, "title", "?isPlanned=true") == ["Sooner", "Later"]
    assert list_values(client, "title", "?isPlanned=false") == []


def test_home_shows_the_next_planned_item(client, manager_client, plan_follow_up):
    plan_follow_up(title="Third", due_in=timedelta(days=3))
    plan_follow_up(title="Second", due_in=timedelta(days=2))
    first_id = plan_follow_up(title="First").json["id"]

    manager_client.post(f"/staff/follow-ups/{first_id}/complete", json={})

    assert client.get("/home").json["nextFollowUp"]["title"] == "Second"


@pytest.mark.parametrize(("minutes_late", "expected"), [(59, "planned"), (61, "missed")])
def test_item_is_missed_an_hour_after_its_time(client, plan_follow_up, minutes_late, expected):
    plan_follow_up()

    run_job("mark_missed_follow_ups", get_now() + timedelta(days=1, minutes=minutes_late))

    assert list_values(client, "state") == [expected]


def test_completed_item_keeps_its_outcome_and_is_never_missed(
    client, manager_client, plan_follow_up
):
    path = f"/staff/follow-ups/{plan_follow_up().json['id']}/complete"
    manager_client.post(path, json={"outcome": "All is well."})

    run_job("mark_missed_follow_ups", get_now() + timedelta(days=9))

    assert list_values(client, "state") == ["done"]
    assert list_values(client, "outcome") == ["All is well."]


def test_rescheduling_plans_a_missed_item_again(client, manager_client, plan_follow_up):
    follow_up_id = plan_follow_up().json["id"]
    run_job("mark_missed_follow_ups", get_now() + timedelta(days=2))

    manager_client.put(f"/staff/follow-ups/{follow_up_id}", json=build_body(timedelta(days=7)))

    assert list_values(client, "state") == ["planned"]


def test_cancelled_item_is_removed(client, manager_client, plan_follow_up):
    manager_client.delete(f"/staff/follow-ups/{plan_follow_up().json['id']}")

    assert list_values(client, "id") == []


def test_done_item_cannot_be_cancelled(manager_client, plan_follow_up):
    path = f"/staff/follow-ups/{plan_follow_up().json['id']}"
    manager_client.post(f"{path}/complete", json={})

    assert manager_client.delete(path).status_code == 409


@pytest.mark.parametrize(("kind", "expected"), [("education", "done"), ("call", "planned")])
def test_patient_completes_only_articles(client, plan_follow_up, kind, expected):
    follow_up_id = plan_follow_up(kind=kind, body="Eat less salt.").json["id"]

    client.post(f"/follow-ups/{follow_up_id}/read")

    assert list_values(client, "state") == [expected]


@pytest.mark.parametrize(
    "due_at", ["2020-01-01T10:00:00Z", "9999-12-31T23:59:59-12:00", "2030-01-01T10:00"]
)
def test_unusable_time_is_refused(plan_follow_up, due_at):
    assert "dueAt" in plan_follow_up(dueAt=due_at).json["details"]["fields"]


@pytest.mark.parametrize(
    ("body", "expected_cause"),
    [
        ("", "write the article"),
        ("Some <b>bold</b> text", "HTML"),
        ("![chart](https://example.com/chart.png)", "images"),
        ("[More](http://example.com)", "https"),
        ("[Call](tel:5550100)", "https"),
        ("[More][1]\n\n[1]: http://example.com", "https"),
        ("<http://example.com>", "https"),
    ],
)
def test_article_that_the_app_would_not_render_is_refused(plan_follow_up, body, expected_cause):
    assert expected_cause in plan_follow_up(kind="education", body=body).json["message"]


def test_article_may_hold_https_links_and_comparisons(plan_follow_up):
    body = "Aim for <130 and >90. [More]( https://example.com) <https://example.com>"

    assert plan_follow_up(kind="education", body=body).json["body"] == body
