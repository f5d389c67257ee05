from datetime import timedelta
from functools import partial

import pytest

from ringwell.clock import get_now
from ringwell.models.share_grant import ShareGrant
from tests.factories.accounts import ProfileFactory
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.jobs import run_concurrently, run_job

VIEWER_PHONE = "+447700900123"


def send_invite(client, phone=VIEWER_PHONE, scopes=("vitals",)):
    return client.post("/share-grants", json={"viewerPhone": phone, "scopes": scopes})


def list_states(client):
    return [grant["state"] for grant in client.get("/share-grants").json["items"]]


@pytest.fixture
def sign_in_viewer(anonymous_client, gateways):
    def sign_in():
        phone = "+44 07700 900123"
        anonymous_client.post("/auth/code", json={"phone": phone})
        code = gateways.sms.messages[-1].text[:6]
        anonymous_client.post("/auth/verify", json={"phone": phone, "code": code})

    return sign_in


def test_invite_is_texted_with_the_owners_name(client, gateways):
    send_invite(client)

    [text] = gateways.sms.list_texts(VIEWER_PHONE)
    assert "Ruth Adler" in text


def test_invite_stays_pending_until_the_phone_signs_in(client, sign_in_viewer):
    send_invite(client)
    states_before_sign_in = list_states(client)

    sign_in_viewer()

    assert (states_before_sign_in, list_states(client)) == (["pending"], ["accepted"])


def test_signed_in_viewer_accepts_by_opening_the_app(client):
    viewer_client = create_client(ProfileFactory(phone=VIEWER_PHONE))
    send_invite(client)

    viewer_client.get("/shared-patients")

    assert list_states(client) == ["accepted"]


def test_owner_is_notified_of_who_accepted(client, sign_in_viewer):
    send_invite(client)

    sign_in_viewer()

    [notification] = client.get("/notifications").json["items"]
    assert "+44 7700 900123" in notification["body"]


def test_invite_cannot_be_accepted_after_30_days(client, patient, sign_in_viewer, time_machine):
    send_invite(client)
    time_machine.move_to(get_now() + timedelta(days=30, seconds=1))

    sign_in_viewer()

    assert count_rows(ShareGrant, state="accepted") == 0


def test_job_marks_an_old_invite_expired(client):
    send_invite(client)

    run_job("expire_invites", get_now() + timedelta(days=30))

    assert list_states(client) == ["expired"]


def test_expired_invite_can_be_sent_again(client):
    send_invite(client)
    run_job("expire_invites", get_now() + timedelta(days=30))

    send_invite(client)

    assert list_states(client) == ["pending"]


def test_revoked_invite_is_not_accepted(client, sign_in_viewer):
    client.delete(f"/share-grants/{send_invite(client).json['id']}")

    sign_in_viewer()

    assert count_rows(ShareGrant, state="accepted") == 0


def test_same_number_in_another_spelling_creates_no_second_grant(client):
    send_invite(client)

    response = send_invite(client, "+44 (0)7700 900 123")

    assert (response.status_code, count_rows(ShareGrant)) == (409, 1)


def test_concurrent_invites_create_one_grant(patient):
    responses = run_concurrently([partial(send_invite, create_client(patient)) for _ in range(3)])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_inviting_oneself_is_refused(client, patient):
    assert "your own number" in send_invite(client, patient.phone).json["message"]


def test_invite_without_a_scope_is_refused(client):
    assert "at least one" in send_invite(client, scopes=[]).json["message"]


def test_records_are_not_a_scope(client):
    assert send_invite(client, scopes=["records"]).status_code == 422


def test_invites_are_rate_limited(client, settings):
    settings.invite_rate_limit = "1 per day"
    send_invite(client)

    assert send_invite(client, "+12025550171").status_code == 429
