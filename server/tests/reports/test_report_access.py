"""Reading reports, as the patient and as a viewer, and sharing them."""

import pytest

from ringwell.models.share_grant import GrantState, Scope
from tests.factories.accounts import ProfileFactory, ShareGrantFactory
from tests.reports.support import (
    NOW,
    generate_reports,
    get_trend,
    list_reports,
    parse_instant,
    upload_heart_rate,
)
from tests.support.clients import create_client
from tests.support.readings import HOUR


@pytest.fixture
def report_path(client, ring):
    """The path of last week's report, a week with one low-oxygen alert."""
    upload_heart_rate(ring, "2026-03-08")
    ring.upload_series("spo2", [88, 87, 88], parse_instant("2026-03-06T03:00"))
    generate_reports()
    return f"/reports/{list_reports(client, 'week')[0]['id']}"


@pytest.fixture
def shared_path(patient):
    return f"/shared-patients/{patient.id}"


@pytest.fixture
def create_viewer_client(patient):
    def create_client_with_grant(*scopes, **fields):
        return create_client(ShareGrantFactory(owner=patient, scopes=list(scopes), **fields).viewer)

    return create_client_with_grant


def list_notifications(client):
    return client.get("/notifications").json["items"]


def test_a_report_lists_the_alerts_of_its_period(client, report_path):
    alerts = client.get(report_path).json["alerts"]

    assert [(alert["kind"], alert["value"]) for alert in alerts] == [("spo2_low", 87)]


def test_an_episode_stays_in_its_report_when_the_open_alert_moves_on(client, ring, report_path):
    ring.upload_series("spo2", [80, 80, 80], NOW - HOUR)

    assert [alert["value"] for alert in client.get(report_path).json["alerts"]] == [87]


def test_pages_cover_every_report_once(client, report_path):
    first_page = client.get("/reports?limit=1").json
    second_page = client.get("/reports", query_string={"cursor": first_page["nextCursor"]}).json

    assert first_page["items"] + second_page["items"] == list_reports(client)


def test_another_patient_cannot_read_or_share_a_report(report_path):
    stranger = create_client(ProfileFactory())

    assert stranger.get(report_path).status_code == 404
    assert stranger.post(f"{report_path}/share").status_code == 404


def test_a_grant_from_one_patient_does_not_open_anothers_report(report_path):
    grant = ShareGrantFactory()

    response = create_client(grant.viewer).get(f"/shared-patients/{grant.owner_id}{report_path}")

    assert response.status_code == 404


def test_a_viewer_without_the_alerts_scope_learns_nothing_of_alerts(
    create_viewer_client, shared_path, report_path
):
    report = create_viewer_client(Scope.REPORTS).get(shared_path + report_path).json

    assert report["alerts"] is None
    assert "87%" in report["aiText"]
    assert "alert" not in report["aiText"].lower()


def test_a_viewer_with_the_alerts_scope_sees_the_reports_alerts(
    create_viewer_client, shared_path, report_path
):
    viewer_client = create_viewer_client(Scope.REPORTS, Scope.ALERTS)

    assert len(viewer_client.get(shared_path + report_path).json["alerts"]) == 1


def test_a_shared_trend_has_no_limits_without_the_alerts_scope(create_viewer_client, shared_path):
    trend = get_trend(create_viewer_client(Scope.VITALS), "hr", "day", path_prefix=shared_path)

    assert trend["limits"] is None


def test_the_alerts_scope_adds_the_limits_but_not_who_set_them(create_viewer_client, shared_path):
    viewer_client = create_viewer_client(Scope.VITALS, Scope.ALERTS)

    trend = get_trend(viewer_client, "hr", "day", path_prefix=shared_path)

    assert trend["limits"] == {"low": 45, "high": 120}


@pytest.mark.parametrize(
    ("path", "required_scope"),
    [
        ("/reports", Scope.REPORTS),
        ("/trends?kind=glucose&range=day", Scope.VITALS),
        ("/measurements?kind=glucose", Scope.VITALS),
    ],
)
def test_each_viewer_route_needs_its_own_scope(
    create_viewer_client, shared_path, path, required_scope
):
    viewer_clients = [
        create_viewer_client(required_scope),
        create_viewer_client(*(set(Scope) - {required_scope})),
        create_viewer_client(required_scope, state=GrantState.REVOKED),
    ]

    status_codes = [client.get(shared_path + path).status_code for client in viewer_clients]

    assert status_codes == [200, 403, 403]


def test_sharing_notifies_only_viewers_with_the_reports_scope(
    client, patient, report_path, create_viewer_client
):
    reports_viewer = create_viewer_client(Scope.REPORTS)
    vitals_viewer = create_viewer_client(Scope.VITALS)

    response = client.post(f"{report_path}/share")

    assert response.json == {"viewerNames": ["Anna Adler"]}
    (notification,) = list_notifications(reports_viewer)
    assert notification["data"] == {"ownerId": str(patient.id), "reportId": report_path[9:]}
    assert list_notifications(vitals_viewer) == []


def test_sharing_twice_in_a_minute_notifies_once(client, report_path, create_viewer_client):
    viewer_client = create_viewer_client(Scope.REPORTS)

    client.post(f"{report_path}/share")
    client.post(f"{report_path}/share")

    assert len(list_notifications(viewer_client)) == 1


def test_sharing_without_a_reports_viewer_is_refused(client, report_path, create_viewer_client):
    create_viewer_client(Scope.VITALS)

    response = client.post(f"{report_path}/share")

    assert (response.status_code, response.json["code"]) == (409, "no_report_viewers")
